import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { dueTone } from '../../components/list/DueLabel';
import { TOP_PRIORITIES } from '../../components/pickers/PriorityPicker';
import { RepeatBasis } from '../../components/pickers/RepeatBasis';
import { askWhereToMove, changeTasks, skipThisOne } from '../../data/actions/taskActions';
import { hasPassed, useCalendar } from '../../data/calendar';
import { listLabel, useListStates } from '../../data/listStates';
import { useReminderPermission } from '../../data/reminderPermission';
import { openLists } from '../../data/services';
import { type LineField, openSheet } from '../../data/sheets';
import { useSettings } from '../../data/stored/settings';
import {
  AtSignIcon,
  BellIcon,
  CalendarIcon,
  FlagIcon,
  FolderInputIcon,
  HourglassIcon,
  RepeatIcon,
  SkipForwardIcon,
} from '../../icons/glyphs';
import { clip } from '../../lib/text';
import { ROW_INSET } from '../../theme/layout';
import type { Day } from '../../todotxt/dates/days';
import { setRecurrence } from '../../todotxt/dates/scheduleEdits';
import { clockLabel, dateLabel, dayWithDate } from '../../todotxt/display/labels';
import { intervalLabel } from '../../todotxt/display/repeatLabels';
import { type LineEdit, priorityWhenOpen, setPriority } from '../../todotxt/line/lineEdits';
import { type TaskLine, isOpenRepeat, namesOf } from '../../todotxt/line/taskLine';
import { reminderClockOf } from '../../todotxt/views/reminderPlan';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { Choices } from '../../ui/Pill';

const THE_REST = 'D–Z';

export function FieldCards({ task, onMoved }: { task: TaskLine; onMoved(): void }) {
  const { today, region } = useCalendar();
  const defaultReminder = useSettings((settings) => settings.defaultReminder);
  const remindersOff = useReminderPermission(({ permission }) => permission !== 'granted');
  const { id, raw, due, start, rec, reminder } = task;
  const list = useListStates(({ all }) => (all.length > 1 ? openLists.listOf(id) : null));

  const onEdit = (edit: LineEdit) => changeTasks([id], edit);
  const onSkip = isOpenRepeat(task) ? () => skipThisOne([id]) : undefined;
  const pick = (field: LineField) => (press: GestureResponderEvent) =>
    openSheet({ kind: 'field', field, raw, onEdit, onSkip }, press);
  const named = (day: Day) => dayWithDate(day, today, region);

  const priority = priorityWhenOpen(raw);
  const rest = TOP_PRIORITIES.includes(priority) ? THE_REST : priority;
  const clock = reminder ?? reminderClockOf(task, defaultReminder);
  let reminderNote = clock && !reminder ? 'Default time' : undefined;
  if (due && clock && remindersOff) reminderNote = 'Reminders are off';
  if (due && clock && hasPassed(due, clock)) reminderNote = 'This time has passed';

  return (
    <>
      <RowCard>
        <FieldRow icon={FlagIcon} label="Priority">
          <Choices
            label="Priority"
            options={[...TOP_PRIORITIES, rest].map((each) => [each, each ?? 'None'] as const)}
            value={priority}
            onChoose={(chosen, press) =>
              chosen === rest ? pick('priority')(press) : onEdit((line) => setPriority(line, chosen))
            }
          />
        </FieldRow>
        <FieldRow
          icon={CalendarIcon}
          label="Due"
          value={due ? named(due) : 'No date'}
          valueTone={dueTone(task, today)}
          onPress={pick('due')}
        />
        <FieldRow
          icon={BellIcon}
          label="Reminder"
          note={reminderNote}
          value={clock ? clockLabel(clock, region) : 'None'}
          onPress={pick('reminder')}
        />
        <FieldRow
          icon={HourglassIcon}
          label="Starts"
          value={start ? named(start) : 'Any time'}
          onPress={pick('start')}
        />
      </RowCard>
      <RowCard>
        <View>
          <FieldRow
            icon={RepeatIcon}
            label="Repeat"
            note={rec?.until && `Until ${dateLabel(rec.until, today, region)}`}
            value={rec ? intervalLabel(rec) : 'Never'}
            onPress={pick('repeat')}
          />
          {rec && (
            <View style={styles.basis}>
              <RepeatBasis
                raw={raw}
                rec={rec}
                onChange={(changed) => onEdit((line) => setRecurrence(line, changed, today))}
              />
            </View>
          )}
        </View>
        {onSkip && <FieldRow icon={SkipForwardIcon} label="Skip this one" onPress={onSkip} />}
      </RowCard>
      <RowCard>
        <FieldRow
          icon={AtSignIcon}
          label="Names"
          value={clip(namesOf(task).join(' '), 80) || 'None'}
          onPress={(press) => openSheet({ kind: 'names', raws: [raw], onEdit }, press)}
        />
        {list && (
          <FieldRow
            icon={FolderInputIcon}
            label="Move to another list"
            note={`Now in ${listLabel(list)}`}
            onPress={() => askWhereToMove([task], onMoved)}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  basis: { paddingLeft: ROW_INSET, paddingRight: 14, paddingBottom: 10, marginTop: -4 },
});
