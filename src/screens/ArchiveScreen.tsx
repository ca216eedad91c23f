import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../components/Chip';
import { Reading } from '../components/Reading';
import { Ring } from '../components/Ring';
import { CardList } from '../components/list/CardList';
import { ROW, TaskBody } from '../components/list/TaskBody';
import { listItems } from '../components/list/listItems';
import { useCalendar } from '../data/calendar';
import { useArchive } from '../data/otherFiles';
import { archiveNow } from '../data/taskActions';
import { useTaskList } from '../data/taskList';
import { ArchiveIcon } from '../icons/glyphs';
import { toggled } from '../lib/collections';
import { GUTTER } from '../theme/layout';
import { dayHeading } from '../todotxt/display/labels';
import { parseLine } from '../todotxt/line/taskLine';
import { type ArchivedLine, archiveSections } from '../todotxt/views/archiveDays';
import { search } from '../todotxt/views/matching';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, useInView } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { useAfterPaint } from '../ui/afterPaint';
import { NoMatches } from './list/NoMatches';
import { SaveFailure } from './list/Notices';
import { TabHeader } from './list/TabHeader';

const ArchivedRow = memo(function ArchivedRow({ raw }: { raw: string }) {
  return (
    <View style={ROW.row}>
      <View style={ROW.ring}>
        <Ring completed priority={null} />
      </View>
      <TaskBody archived task={parseLine(raw, 0)} />
    </View>
  );
});

function Days({ lines }: { lines: readonly ArchivedLine[] }) {
  const { today, region } = useCalendar();
  const [folded, setFolded] = useState<string[]>([]);
  const sections = archiveSections(lines);
  return (
    <CardList
      items={listItems(sections, (key) => folded.includes(key))}
      arrangement={lines}
      renderLine={({ raw }) => <ArchivedRow raw={raw} />}
      renderTitle={({ key, title, lines: { length } }) => (
        <SectionTitle
          title={key ? dayHeading(key, today, region) : title}
          count={length}
          folded={folded.includes(key)}
          onFold={() => setFolded(toggled(folded, key))}
        />
      )}
    />
  );
}

export function ArchiveScreen() {
  const { data, error } = useArchive(useInView());
  const tasks = useTaskList((state) => state.arranged);
  const [typed, setTyped] = useState('');
  const query = useAfterPaint(typed.trim());
  const waiting = tasks.filter(({ completed }) => completed).length;
  const found = data && search(data.lines, query);

  let body = <Reading error={error} />;
  if (found && !error) {
    if (found.length) body = <Days lines={found} />;
    else if (query) body = <NoMatches query={query} onShowAll={() => setTyped('')} />;
    else
      body = (
        <EmptyState
          icon={ArchiveIcon}
          title="Nothing archived yet"
          text="Archiving moves completed tasks to done.txt, and they show here."
        />
      );
  }

  return (
    <Screen kind="tab">
      <TabHeader title="Archive" note={String(data?.lines.length ?? '')} query={typed} onQuery={setTyped} />
      <SaveFailure />
      <Button label="Archive completed now" icon={ArchiveIcon} onPress={archiveNow} style={styles.action}>
        {waiting > 0 && <Chip type="project" text={String(waiting)} />}
      </Button>
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: GUTTER, marginTop: 4 },
});
