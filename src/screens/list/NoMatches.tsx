import { StyleSheet, View } from 'react-native';
import { useArchive } from '../../data/fileQueries';
import { showTab } from '../../data/navigation';
import { clearFilters } from '../../data/stored/listPrefs';
import { countedIn, scopeOf, setSearch } from '../../data/tabView';
import { SearchXIcon } from '../../icons/glyphs';
import { clip, plural } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { findArchived } from '../../todotxt/views/archiveDays';
import { findTasks, queryText } from '../../todotxt/views/query';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Label } from '../../ui/Label';
import { useInView } from '../../ui/inView';
import { shieldTaps } from '../../ui/underTheFinger';
import type { TabContent } from './useTabContent';

function countWithoutFilters({ tab, tasks, found, query, today }: TabContent): number {
  const shownOf = (lines: readonly TaskLine[]) =>
    (tab === 'tasks' ? lines : countedIn(tab, lines, today)).length;
  return shownOf(findTasks(tasks, { query, filters: [] }, today)) - shownOf(found);
}

function showUnfiltered(content: TabContent) {
  clearFilters(scopeOf(content));
  shieldTaps();
}

export function HiddenByFilters({ content }: { content: TabContent }) {
  const hidden = countWithoutFilters(content);
  if (!hidden) return null;
  return (
    <View style={[LAYOUT.row, styles.more]}>
      <Label kind="small" tone="quiet" style={LAYOUT.shrink}>{`${hidden} more without the filters.`}</Label>
      <TextButton small label="Show" onPress={() => showUnfiltered(content)} />
    </View>
  );
}

export const nothingMatches = (query: string) => `Nothing here matches “${clip(query, 40)}”.`;

export function NoMatches({ content }: { content: TabContent }) {
  const { tab, query, today } = content;
  const archive = useArchive(useInView()).data ?? [];
  const archived = findArchived(archive, queryText(content), today).length;
  const hidden = countWithoutFilters(content);
  const text = [
    query ? nothingMatches(query) : 'Nothing here passes your filters.',
    hidden && `The filters hide ${plural(hidden, 'task')}.`,
    archived && `${archived} ${archived === 1 ? 'is' : 'are'} in Archive.`,
  ];
  const showAll = () => {
    if (query) setSearch(tab, '');
    showUnfiltered(content);
  };
  const showArchive = () => {
    setSearch('archive', queryText(content));
    showTab('Archive');
  };
  return (
    <EmptyState icon={SearchXIcon} title="No matches" text={text.filter(Boolean).join(' ')}>
      {!!query && hidden > 0 && (
        <Button label="Search without the filters" onPress={() => showUnfiltered(content)} />
      )}
      {archived > 0 && <Button label={`Show ${archived} in Archive`} onPress={showArchive} />}
      <Button label="Show everything" onPress={showAll} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  more: { paddingHorizontal: 18 },
});
