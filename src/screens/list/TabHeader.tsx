import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TabId } from '../../data/settings';
import { openSheet } from '../../data/sheets';
import { input } from '../../device/input';
import { Icon } from '../../icons/Icon';
import { SearchIcon, SettingsIcon, SlidersHorizontalIcon } from '../../icons/glyphs';
import { CONTROL_RADIUS, TOUCH, useIsWide } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { IconButton, TextButton } from '../../ui/Button';
import { TitleBar, useInView } from '../../ui/Screen';
import { usePages } from '../routes';

interface Props {
  title: string;
  note: string;
  /** The list whose view options it offers, if any. */
  list?: TabId;
  query: string;
  onQuery(query: string): void;
}

/** A tab's title and tools, which turn into a search field. */
export function TabHeader({ title, note, list, query, onQuery }: Props) {
  const { card, accent, text, quiet } = usePalette();
  const pages = usePages();
  const wide = useIsWide();
  const inView = useInView();
  const field = useRef<TextInput>(null);
  const [searching, setSearching] = useState(false);

  const stopSearching = () => {
    setSearching(false);
    onQuery('');
  };
  const startSearching = () => {
    setSearching(true);
    field.current?.focus();
  };
  useEffect(() => (inView ? input.onKeys({ '/': startSearching, Escape: stopSearching }) : undefined));

  if (searching) {
    return (
      <TitleBar>
        <View style={[styles.box, { backgroundColor: card, borderColor: accent }]}>
          <Icon glyph={SearchIcon} size={18} />
          <TextInput
            ref={field}
            autoFocus
            aria-label="Search tasks"
            placeholder={`Search ${title}`}
            placeholderTextColor={quiet}
            cursorColor={accent}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={onQuery}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && stopSearching()}
            style={[TYPE.field, styles.field, { color: text }]}
          />
        </View>
        <TextButton label="Cancel" onPress={stopSearching} />
      </TitleBar>
    );
  }
  return (
    <TitleBar title={title} note={note}>
      <IconButton label="Search" icon={SearchIcon} onPress={startSearching} />
      {list && (
        <IconButton
          label="View options"
          icon={SlidersHorizontalIcon}
          onPress={(press) => openSheet({ kind: 'view', list }, press)}
        />
      )}
      {!wide && (
        <IconButton label="Settings" icon={SettingsIcon} onPress={() => pages.navigate('Settings')} />
      )}
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -4,
    marginRight: 4,
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
  },
  field: { flex: 1, minWidth: 0, minHeight: TOUCH - 4, paddingVertical: 0, paddingHorizontal: 10 },
});
