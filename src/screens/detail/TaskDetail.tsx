import { StyleSheet, View } from 'react-native';
import { Warning } from '../../components/Chip';
import { Ring } from '../../components/Ring';
import { ROW } from '../../components/list/TaskBody';
import { useCalendar } from '../../data/calendar';
import { finishEditing, useEditing } from '../../data/editing';
import { LAYOUT } from '../../theme/layout';
import { clip, displayOf } from '../../todotxt/display/display';
import { fullDateLabel } from '../../todotxt/display/labels';
import { parseLine } from '../../todotxt/line/taskLine';
import { expandTypedDays } from '../../todotxt/line/typing';
import { Button, TextButton } from '../../ui/Button';
import { Card, CardSlice } from '../../ui/Card';
import { Label } from '../../ui/Label';
import { Screen, ScreenActions, ScreenScroll, TitleBar } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { TickBox } from '../../ui/TickBox';
import { FieldCards } from './FieldCards';
import { WordsField } from './WordsField';

const LONGEST_RAW_LINE = 5000;

const save = () => finishEditing();
const toggle = () => finishEditing('toggle');

export function TaskDetail({ kind }: { kind: 'page' | 'pane' }) {
  const { today, region } = useCalendar();
  const draft = useEditing((state) => state.draft);
  const task = parseLine(expandTypedDays(draft, today), 0);
  const { completed, creationDate, completionDate } = task;
  const { title, warnings } = displayOf(task);

  const created = creationDate ? `Created ${fullDateLabel(creationDate, today, region)}` : 'No creation date';
  const finished = completionDate ? `Completed ${fullDateLabel(completionDate, today, region)}` : 'Completed';
  const actions = (
    <ScreenActions>
      <Button label="Delete" tone="danger" onPress={() => finishEditing('delete')} style={LAYOUT.grow} />
      <Button solid label={completed ? 'Reopen' : 'Complete'} onPress={toggle} style={styles.main} />
    </ScreenActions>
  );

  return (
    <Screen kind={kind} footer={actions}>
      <TitleBar title="Task" onBack={save}>
        <TextButton label="Save" onPress={save} />
      </TitleBar>
      <ScreenScroll>
        <View style={styles.cards}>
          <CardSlice first last style={ROW.row}>
            <TickBox
              checked={completed}
              aria-label={title || 'Completed'}
              onPress={toggle}
              style={[ROW.ring, styles.ring]}
            >
              <Ring completed={completed} priority={task.priority} />
            </TickBox>
            <WordsField task={parseLine(draft, 0)} />
          </CardSlice>
          <FieldCards task={task} />
        </View>
        <SectionTitle title="In todo.txt" />
        <Card>
          <Label kind="data" selectable>
            {clip(task.raw, LONGEST_RAW_LINE)}
          </Label>
          {warnings.map((text) => (
            <Warning key={text} text={text} />
          ))}
          <Label kind="small" tone="quiet">{`${created} · ${completed ? finished : 'Not completed'}`}</Label>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingVertical: 4 },
  ring: { paddingTop: 17 },
  main: { flexGrow: 2, flexShrink: 1 },
});
