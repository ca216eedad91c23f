import { useSettings } from '../../data/settings';
import { type LineField, closeSheet } from '../../data/sheets';
import type { Clock } from '../../todotxt/dates/days';
import {
  type LineEdit,
  priorityWhenOpen,
  setDue,
  setPriority,
  setRecurrence,
  setReminder,
  setTag,
} from '../../todotxt/line/lineEdits';
import { PRIORITIES, parseLine, tagOf } from '../../todotxt/line/taskLine';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ClockPicker } from './ClockPicker';
import { DayPicker } from './DayPicker';
import { RepeatPicker } from './RepeatPicker';

const PRIORITY_OPTIONS = [...PRIORITIES, null].map((priority) => [priority, priority ?? 'None'] as const);

interface Props {
  field: LineField;
  raw: string;
  onEdit(edit: LineEdit): void;
}

/** The picker for one part of a line, wherever that line is being changed. */
export function FieldPicker({ field, raw, onEdit }: Props) {
  const defaultReminder = useSettings((settings) => settings.defaultReminder);
  const task = parseLine(raw, 0);
  const finish = (edit: LineEdit) => {
    onEdit(edit);
    closeSheet();
  };
  const remindAt = (clock: Clock | null) => finish((line) => setReminder(line, clock, new Date()));

  switch (field) {
    case 'due':
      return <DayPicker value={task.due} onPick={(day) => finish((line) => setDue(line, day))} />;
    case 'start':
      return <DayPicker value={task.start} onPick={(day) => finish((line) => setTag(line, 't', day))} />;
    case 'reminder':
      return (
        <ClockPicker
          value={task.reminder ?? defaultReminder}
          onPick={remindAt}
          onRemove={tagOf(task, 'rem') ? () => remindAt(null) : undefined}
        />
      );
    case 'repeat':
      return (
        <RepeatPicker
          task={task}
          onChange={(rec) => onEdit((line) => setRecurrence(line, rec))}
          onPick={(rec) => finish((line) => setRecurrence(line, rec))}
        />
      );
    case 'priority':
      return (
        <PickerGroup>
          <Choices
            label="Priority"
            columns={6}
            options={PRIORITY_OPTIONS}
            value={priorityWhenOpen(raw)}
            onChoose={(priority) => finish((line) => setPriority(line, priority))}
          />
        </PickerGroup>
      );
  }
}
