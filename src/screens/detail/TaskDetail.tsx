import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warning } from '../../components/Chip';
import { Reading } from '../../components/Reading';
import { Ring } from '../../components/Ring';
import { RepairNote } from '../../components/editor/RepairNote';
import { ROW } from '../../components/list/TaskBody';
import { removeTasks, setCompleted } from '../../data/actions/taskActions';
import { useCalendar } from '../../data/calendar';
import { cancelEditing, finishEditing, typeInDraft, useDraft } from '../../data/editing';
import { useDetailTaskId } from '../../data/selection';
import { dispatcher, openLists } from '../../data/services';
import { GitMergeIcon } from '../../icons/glyphs';
import { clip } from '../../lib/text';
import { CONTROL_RADIUS, GUTTER, LAYOUT } from '../../theme/layout';
import { type RefusalReason, refusalForMissing } from '../../todotxt/commands/command';
import { displayOf } from '../../todotxt/display/display';
import { fullDateLabel } from '../../todotxt/display/labels';
import { mergeLine } from '../../todotxt/line/lineMerge';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { editedLines, withLineBreaks } from '../../todotxt/line/typing';
import { Banner } from '../../ui/Banner';
import { Button, TextButton } from '../../ui/Button';
import { Card, CardSlice } from '../../ui/Card';
import { Label } from '../../ui/Label';
import { Screen, ScreenActions, ScreenScroll, TitleBar } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Tap } from '../../ui/Tap';
import { FieldCards } from './FieldCards';
import { WordsField } from './WordsField';
import { type TaskRoute, useRoutedTask } from './useRoutedTask';

const LONGEST_RAW_LINE = 5000;

const WHY_GONE: Partial<Record<RefusalReason, string>> = {
  completedElsewhere: 'This task was completed and archived elsewhere.',
  changedElsewhere: 'This line was changed elsewhere. Go back to see it as it is now.',
  removedElsewhere: 'This task was removed elsewhere.',
};

function GoneBanner({ id }: { id: number }) {
  const list = openLists.listOf(id);
  const text = list && WHY_GONE[refusalForMissing(dispatcher.contextOf(list), id).refusal];
  return !!text && <Banner tone="warning" icon={GitMergeIcon} text={text} style={styles.banner} />;
}

interface FormProps {
  kind: 'page' | 'pane';
  saved: TaskLine;
  isGone: boolean;
  onClose(): void;
}

/** A picker's choice is saved at once. The words are saved by Save, by leaving, or before any other action. */
function TaskForm({ kind, saved, isGone, onClose }: FormProps) {
  const { today, region } = useCalendar();
  const { id } = saved;
  const draft = useDraft((state) =>
    state.draft?.taskId === id && state.draft.place === 'detail' ? state.draft : null,
  );
  const [seenAt, setSeenAt] = useState(Date.now);

  useEffect(() => {
    if (kind !== 'pane') return;
    useDetailTaskId.setState(id);
    return () => useDetailTaskId.setState(null);
  }, [kind, id]);

  const typedLine = draft && editedLines(draft.typed, draft.base, today)[0];
  const task = typedLine ? parseLine(mergeLine(draft.base, typedLine, saved.raw).raw, id) : saved;
  const { completed, creationDate, completionDate } = saved;
  const { title, warnings } = displayOf(task);

  const save = () => finishEditing() && onClose();
  const toggle = () => {
    setCompleted([id], !completed);
    save();
  };
  const remove = () => {
    cancelEditing();
    if (removeTasks([id], seenAt) || isGone) onClose();
    else setSeenAt(Date.now());
  };

  const created = creationDate ? `Created ${fullDateLabel(creationDate, today, region)}` : 'No creation date';
  const finished = completionDate ? `Completed ${fullDateLabel(completionDate, today, region)}` : 'Completed';
  const actions = (
    <ScreenActions>
      <Button label="Delete" tone="danger" onPress={remove} style={LAYOUT.grow} />
      <Button solid label={completed ? 'Reopen' : 'Complete'} onPress={toggle} style={styles.main} />
    </ScreenActions>
  );

  return (
    <Screen
      kind={kind}
      footer={
        <>
          {isGone && <GoneBanner id={id} />}
          {actions}
        </>
      }
    >
      <TitleBar title="Task" onBack={save}>
        <TextButton label="Save" onPress={save} />
      </TitleBar>
      <ScreenScroll>
        <View style={styles.cards}>
          <CardSlice first last>
            <View style={ROW.row}>
              <Tap
                filled
                role="checkbox"
                aria-checked={completed}
                aria-label={title || 'Completed'}
                onPress={toggle}
                style={[ROW.ring, styles.ring]}
              >
                <Ring completed={completed} priority={task.priority} />
              </Tap>
              <WordsField task={saved} typed={draft?.typed} onFinish={save} />
            </View>
            {draft && (
              <RepairNote typed={draft.typed} original={draft.base} saved={task.raw} onChange={typeInDraft} />
            )}
          </CardSlice>
          <FieldCards task={task} onMoved={onClose} />
        </View>
        <SectionTitle title={`In ${openLists.listOf(id)?.name}`} />
        <Card>
          <Label kind="data" selectable>
            {clip(withLineBreaks(task.raw), LONGEST_RAW_LINE)}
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

export function TaskDetail({ kind, ...route }: TaskRoute & Pick<FormProps, 'kind'>) {
  const { task, isGone } = useRoutedTask(route);
  if (task)
    return <TaskForm key={task.id} kind={kind} saved={task} isGone={isGone} onClose={route.onClose} />;
  return (
    <Screen kind={kind}>
      <Reading />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingVertical: 4 },
  ring: { paddingTop: 17 },
  main: { flexGrow: 2, flexShrink: 1 },
  banner: { marginHorizontal: GUTTER, marginTop: 8, borderRadius: CONTROL_RADIUS },
});
