import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { dueTone } from '../../components/list/DueLabel';
import { RepeatBasis } from '../../components/pickers/RepeatBasis';
import { hasPassed, useCalendar } from '../../data/calendar';
import { editDraft } from '../../data/editing';
import { useReminderPermission } from '../../data/reminderPermission';
import { useSettings } from '../../data/settings';
import { type LineField, openSheet } from '../../data/sheets';
import { BellIcon, CalendarIcon, FlagIcon, HourglassIcon, RepeatIcon } from '../../icons/glyphs';
import { ROW_INSET } from '../../theme/layout';
import type { Day } from '../../todotxt/dates/days';
import { clockLabel, fullDateLabel, intervalLabel, nearWord } from '../../todotxt/display/labels';
import { priorityWhenOpen, setPriority, setRecurrence } from '../../todotxt/line/lineEdits';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { Choices } from '../../ui/Pill';

const TOP_PRIORITIES = [null, 'A', 'B', 'C'];
const THE_REST = 'D–Z';

export function FieldCards({ task }: { task: TaskLine }) {
  const { today, region } = useCalendar();
  const defaultReminder = useSettings((settings) => settings.defaultReminder);
  const remindersOff = useReminderPermission(({ permission }) => permission !== 'granted');
  const { raw, due, start, rec, reminder } = task;

  const pick = (field: LineField) => (press: GestureResponderEvent) =>
    openSheet({ kind: 'field', field, raw, onEdit: editDraft }, press);
  const named = (day: Day) =>
    [nearWord(day, today), fullDateLabel(day, today, region)].filter(Boolean).join(' · ');

  const priority = priorityWhenOpen(raw);
  const rest = TOP_PRIORITIES.includes(priority) ? THE_REST : priority;
  const clock = reminder ?? (due && defaultReminder);
  let reminderNote = due && !reminder ? 'Default time' : undefined;
  if (due && remindersOff) reminderNote = 'Reminders are off';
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
              chosen === rest ? pick('priority')(press) : editDraft((line) => setPriority(line, chosen))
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
            value={rec ? intervalLabel(rec) : 'Never'}
            onPress={pick('repeat')}
          />
          {rec && (
            <View style={styles.basis}>
              <RepeatBasis
                raw={raw}
                rec={rec}
                onChange={(changed) => editDraft((line) => setRecurrence(line, changed))}
              />
            </View>
          )}
        </View>
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  basis: { paddingLeft: ROW_INSET, paddingRight: 14, paddingBottom: 10, marginTop: -4 },
});
