import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../components/list/CardList';
import { listItems } from '../components/list/listItems';
import { useCalendar } from '../data/calendar';
import { useVersions } from '../data/fileQueries';
import { useCurrentList, useCurrentListLabel } from '../data/listStates';
import { HistoryIcon } from '../icons/glyphs';
import { groupBy, toggled } from '../lib/collections';
import { DAYS_KEPT } from '../saving/journal/versions';
import { type HistoryLine, linesOfEntry } from '../saving/merge/historyLines';
import type { HistoryEntry } from '../todotxt/commands/historyEntry';
import { dayOf } from '../todotxt/dates/days';
import { dayHeading } from '../todotxt/display/labels';
import type { Section } from '../todotxt/views/sections';
import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { Screen, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { useWhileInView } from '../ui/inView';
import { EntryRow, LineRow } from './recovery/ChangeRows';
import { Intro } from './recovery/Intro';
import type { PageProps } from './routes';

interface Row {
  id: number;
  entry: HistoryEntry;
  line?: HistoryLine;
}

const WHAT_IS_KEPT = `Every change, made here or elsewhere, stays on this device for ${DAYS_KEPT} days.`;

function sectionsOf(
  history: readonly HistoryEntry[],
  isOpen: (entry: HistoryEntry) => boolean,
): Section<Row>[] {
  const days = groupBy([...history].reverse(), ({ time }) => dayOf(new Date(time)));
  return [...days].map(([day, entries]) => ({
    key: day,
    title: day,
    lines: entries
      .flatMap((entry) =>
        [undefined, ...(isOpen(entry) ? linesOfEntry(entry) : [])].map((line) => ({ entry, line })),
      )
      .map((row, id) => ({ ...row, id })),
  }));
}

export function ChangesScreen({ navigation }: PageProps<'Changes'>) {
  const { today, region } = useCalendar();
  const { lines, history } = useWhileInView(useCurrentList((list) => list));
  const listName = useCurrentListLabel();
  const versions = useVersions().data;
  const [opened, setOpened] = useState<readonly HistoryEntry[]>([]);
  const context = { lines, history, today };

  const footer = (
    <View style={styles.footer}>
      <RowCard>
        <FieldRow
          icon={HistoryIcon}
          label="Earlier versions"
          value={versions && String(versions.length)}
          onPress={() => navigation.navigate('Versions')}
        />
      </RowCard>
      <Intro>{WHAT_IS_KEPT}</Intro>
    </View>
  );
  return (
    <Screen>
      <TitleBar title="Recent changes" note={listName} onBack={navigation.goBack} />
      {history.length ? (
        <CardList
          footer={footer}
          items={listItems(sectionsOf(history, (entry) => opened.includes(entry)))}
          renderTitle={({ key }) => <SectionTitle title={dayHeading(key, today, region)} />}
          renderLine={({ entry, line }) =>
            line ? (
              <LineRow entry={entry} line={line} context={context} />
            ) : (
              <EntryRow
                entry={entry}
                context={context}
                isOpen={opened.includes(entry)}
                onToggle={() => setOpened(toggled(opened, entry))}
              />
            )
          }
        />
      ) : (
        <EmptyState icon={HistoryIcon} title="No changes yet" text={WHAT_IS_KEPT} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 14 },
});
