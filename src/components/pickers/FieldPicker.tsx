import { currentDay } from '../../data/calendar';
import { type FieldChoice, closeSheet } from '../../data/sheets';
import { useSettings } from '../../data/stored/settings';
import type { Clock, Day } from '../../todotxt/dates/days';
import { postpone, setDue, setRecurrence, setReminder } from '../../todotxt/dates/scheduleEdits';
import { type LineEdit, priorityWhenOpen, setPriority, setTag } from '../../todotxt/line/lineEdits';
import { parseLine, tagOf } from '../../todotxt/line/taskLine';
import { ClockPicker } from './ClockPicker';
import { DayPicker } from './DayPicker';
import { PriorityPicker } from './PriorityPicker';
import { RepeatPicker } from './RepeatPicker';

/** The picker for one part of a line, wherever that line is being changed. */
export function FieldPicker({ field, raw, postpones, onEdit, onNoDate, onSkip }: FieldChoice) {
  const defaultReminder = useSettings((settings) => settings.defaultReminder);
  const task = parseLine(raw, 0);
  const finish = (edit: LineEdit) => {
    onEdit(edit);
    closeSheet();
  };
  const pickDue = (day: Day | null) => {
    finish((line) => (postpones ? postpone : setDue)(line, day));
    if (!day) onNoDate?.();
  };
  const skip = () => {
    closeSheet();
    onSkip?.();
  };
  const remindAt = (clock: Clock | 'off' | null) => finish((line) => setReminder(line, clock, new Date()));

  switch (field) {
    case 'due':
      return <DayPicker value={task.due} onPick={pickDue} onSkip={onSkip && skip} />;
    case 'start':
      return <DayPicker value={task.start} onPick={(day) => finish((line) => setTag(line, 't', day))} />;
    case 'reminder': {
      const hasOwn = task.reminder || tagOf(task, 'rem');
      const others = [
        ...(task.reminderOff
          ? []
          : [
              {
                label: 'No reminder',
                onPress: () => remindAt(task.due && (defaultReminder || task.reminder) ? 'off' : null),
              },
            ]),
        ...(hasOwn ? [{ label: 'Use default', onPress: () => remindAt(null) }] : []),
      ];
      return <ClockPicker value={task.reminder ?? defaultReminder} onPick={remindAt} others={others} />;
    }
    case 'repeat':
      return (
        <RepeatPicker
          task={task}
          onPick={(rec) => finish((line) => setRecurrence(line, rec, currentDay()))}
        />
      );
    case 'priority':
      return (
        <PriorityPicker
          value={raw ? priorityWhenOpen(raw) : undefined}
          onPick={(priority) => finish((line) => setPriority(line, priority))}
        />
      );
  }
}
