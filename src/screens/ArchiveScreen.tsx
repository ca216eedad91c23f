import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../components/Chip';
import { Reading } from '../components/Reading';
import { CardList } from '../components/list/CardList';
import { ROW, TaskBody } from '../components/list/TaskBody';
import { listItems } from '../components/list/listItems';
import { archiveCompleted } from '../data/actions/taskActions';
import { useArranged } from '../data/arrangedTasks';
import { useCalendar } from '../data/calendar';
import { useArchive } from '../data/fileQueries';
import { currentList, useCurrentList, useCurrentListLabel } from '../data/listStates';
import { dispatcher } from '../data/services';
import { useSettings } from '../data/stored/settings';
import { setSearch, useSearch } from '../data/tabView';
import { Icon } from '../icons/Icon';
import { ArchiveIcon, CheckIcon, SearchXIcon } from '../icons/glyphs';
import { toggled } from '../lib/collections';
import { linesOf } from '../saving/files/fileText';
import { GUTTER } from '../theme/layout';
import { addAgain } from '../todotxt/commands/editing';
import { dayHeading } from '../todotxt/display/labels';
import { parseLine } from '../todotxt/line/taskLine';
import {
  type ArchivedLine,
  archiveSections,
  archivedLines,
  findArchived,
} from '../todotxt/views/archiveDays';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { useAfterPaint } from '../ui/afterPaint';
import { useInView, useWhileInView } from '../ui/inView';
import { shieldTaps } from '../ui/underTheFinger';
import { StatusBanner } from './list/Banners';
import { nothingMatches } from './list/NoMatches';
import { QueryTerms } from './list/QueryTerms';
import { TabHeader } from './list/TabHeader';

const ArchivedRow = memo(function ArchivedRow({ raw }: { raw: string }) {
  const onAddAgain = () => {
    dispatcher.dispatch(currentList(), addAgain(raw, useSettings.getState().addCreationDate));
    // The row stays as it is, so a double tap would add it twice.
    shieldTaps();
  };
  return (
    <View style={ROW.row}>
      {/* A bare tick, since a ring would invite a tap. */}
      <View style={ROW.ring}>
        <Icon glyph={CheckIcon} tone="done" />
      </View>
      <TaskBody
        task={parseLine(raw, 0)}
        action={<TextButton small label="Add again" onPress={onAddAgain} style={styles.again} />}
      />
    </View>
  );
});

function Days({ lines, query }: { lines: readonly ArchivedLine[]; query: string }) {
  const { today, region } = useCalendar();
  const [folded, setFolded] = useState<string[]>([]);
  const sections = archiveSections(lines);
  return (
    <CardList
      items={listItems(sections, (key) => !query && folded.includes(key))}
      arrangement={query}
      renderLine={({ raw }) => <ArchivedRow raw={raw} />}
      renderTitle={({ key, title, lines: { length } }) => (
        <SectionTitle
          title={key ? dayHeading(key, today, region) : title}
          count={length}
          folded={folded.includes(key)}
          onFold={query ? undefined : () => setFolded(toggled(folded, key))}
        />
      )}
    />
  );
}

export function ArchiveScreen() {
  const { data, error } = useArchive(useInView());
  const tasks = useWhileInView(useArranged(({ current }) => current));
  const today = useCalendar((calendar) => calendar.today);
  const typed = useSearch(({ archive }) => archive);
  // An archive can be very long, so a key shows in the search field first, and the rows follow.
  const query = useAfterPaint(typed?.trim() ?? '');
  const waiting = tasks.filter(({ completed }) => completed).length;
  // The end of done.txt is known already, and fills the screen while the rest is read.
  const tail = useWhileInView(useCurrentList(({ archiveTail }) => archiveTail?.text));
  const latest = tail && !query ? archivedLines(linesOf(tail)) : undefined;
  const found = data ? findArchived(data, query, today) : latest;
  const count = data && found && (query ? `${found.length} of ` : '') + data.length;
  const fileName = useCurrentList(({ record }) => record.done?.name);
  const hasOtherLists = !!useCurrentListLabel();

  let body = <Reading error={error} />;
  if (found && !error) {
    if (found.length) body = <Days lines={found} query={query} />;
    else if (query)
      body = (
        <EmptyState icon={SearchXIcon} title="No matches" text={nothingMatches(query)}>
          <Button label="Show everything" onPress={() => setSearch('archive', '')} />
        </EmptyState>
      );
    else
      body = (
        <EmptyState
          icon={ArchiveIcon}
          title="Nothing archived yet"
          text={`Archiving moves completed tasks to ${fileName ?? 'a file of their own'}, and they show here.`}
        />
      );
  }

  return (
    <Screen kind="tab" footer={typed !== null && <QueryTerms tab="archive" />}>
      <TabHeader
        tab="archive"
        title="Archive"
        note={[count, hasOtherLists && fileName].filter(Boolean).join(' · ')}
      />
      <StatusBanner />
      <Button
        label="Archive completed now"
        icon={ArchiveIcon}
        onPress={archiveCompleted}
        style={styles.action}
      >
        {waiting > 0 && <Chip type="project" text={String(waiting)} />}
      </Button>
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  again: { marginVertical: -12, marginHorizontal: -8, paddingVertical: 12 },
  action: { marginHorizontal: GUTTER, marginTop: 4 },
});
