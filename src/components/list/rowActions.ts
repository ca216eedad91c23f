import type { GestureResponderEvent } from 'react-native';
import { currentDay } from '../../data/calendar';
import { finishEditingFirst } from '../../data/editing';
import { type LineField, openSheet } from '../../data/sheets';
import { deleteTask, editTask } from '../../data/taskActions';
import { CalendarIcon, FlagIcon, type Glyph, SunriseIcon, TrashIcon } from '../../icons/glyphs';
import type { Tone } from '../../theme/palette';
import { shiftDay } from '../../todotxt/dates/days';
import { setDue } from '../../todotxt/line/lineEdits';
import type { TaskLine } from '../../todotxt/line/taskLine';

/** What a swipe reveals, and a screen reader offers. */
export interface RowAction {
  label: string;
  icon: Glyph;
  fill: Tone;
  run(task: TaskLine, press?: GestureResponderEvent): void;
}

const picking =
  (field: LineField): RowAction['run'] =>
  ({ id, raw }, press) =>
    openSheet({ kind: 'field', field, raw, onEdit: (edit) => editTask(id, edit) }, press);

const postpone = ({ id }: TaskLine) => editTask(id, (raw) => setDue(raw, shiftDay(currentDay(), 1)));

export const ROW_ACTIONS: Record<'left' | 'right', RowAction[]> = {
  left: [
    { label: 'Tomorrow', icon: SunriseIcon, fill: 'accent', run: postpone },
    { label: 'Date', icon: CalendarIcon, fill: 'second', run: picking('due') },
  ],
  right: [
    { label: 'Priority', icon: FlagIcon, fill: 'second', run: picking('priority') },
    { label: 'Delete', icon: TrashIcon, fill: 'danger', run: ({ id }) => deleteTask(id) },
  ],
};

export const ALL_ROW_ACTIONS = [...ROW_ACTIONS.left, ...ROW_ACTIONS.right];

export function runRowAction(name: string, task: TaskLine, press?: GestureResponderEvent): void {
  finishEditingFirst(task.id);
  ALL_ROW_ACTIONS.find(({ label }) => label === name)?.run(task, press);
}
