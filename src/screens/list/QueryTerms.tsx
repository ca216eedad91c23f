import { View } from 'react-native';
import { useKnownNames } from '../../data/stored/suggestionIndex';
import { setSearch, useSearch } from '../../data/tabView';
import { input } from '../../device/input';
import { fold } from '../../todotxt/views/fold';
import { QUERY_TERMS } from '../../todotxt/views/query';
import { suggest } from '../../todotxt/views/suggestions';
import type { TabId } from '../../todotxt/views/tabs';
import { Pill } from '../../ui/Pill';
import { PillStrip } from '../../ui/PillStrip';
import { shieldTaps } from '../../ui/underTheFinger';

const STARTERS = ['not', 'or', 'due:', 'pri:', 'no:project', 'no:context', '+', '@'];

/** The strip above the keyboard that offers the search's terms, or ways to finish the one being typed. */
export function QueryTerms({ tab }: { tab: TabId | 'archive' }) {
  const text = useSearch((search) => search[tab] ?? '');
  const word = /[^\s-]\S*$/.exec(text)?.[0] ?? '';
  const isNameBegun = /^[+@]/.test(word);
  const names = useKnownNames(isNameBegun);
  const finishing = isNameBegun
    ? suggest(word, word.length, names)
    : QUERY_TERMS.filter((term) => word.includes(':') && fold(term).startsWith(fold(word)));
  const endings = finishing.filter((term) => term !== word);

  const insert = (term: string) => {
    const before = endings.length ? text.slice(0, -word.length) : text.replace(/[^\s-]$/, '$& ');
    setSearch(tab, before + (term === 'not' ? '-' : /^[+@]$|:$/.test(term) ? term : `${term} `));
    if (endings.length || /^[+@]$|:$/.test(term)) shieldTaps();
  };
  return (
    <View {...input.keepsFieldFocus}>
      <PillStrip rewindOn={text.length}>
        {(endings.length ? endings : STARTERS).map((term) => (
          <Pill key={term} mono label={term} aria-label={`Insert ${term}`} onPress={() => insert(term)} />
        ))}
      </PillStrip>
    </View>
  );
}
