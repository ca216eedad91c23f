/** The add field: its half-typed text, and turning that into tasks. */
import { create } from 'zustand';
import { addition } from '../todotxt/commands/edits';
import { plural } from '../todotxt/display/labels';
import type { TaskLine } from '../todotxt/line/taskLine';
import { type Inherited, capturedLines } from '../todotxt/line/typing';
import { hasWords } from '../todotxt/line/words';
import { trailingSectionOf } from '../todotxt/views/sections';
import { showToast, useToast } from '../ui/toast';
import { currentDay } from './calendar';
import { type TabId, useSettings } from './settings';
import { isText, storedState } from './storedState';
import { changeTasks, spokenDay } from './taskActions';
import { useTaskList } from './taskList';
import { isWriterOpen } from './writer';

const FLASH_WITHIN_MS = 1500;

export const useCapture = storedState('capture', { text: '' }, { text: isText });

export const typeInCapture = (text: string) => void useCapture.setState({ text });

/** The list whose add field should take the focus, as soon as it is there to take it. */
export const useCaptureFocus = create<{ wanted: TabId | null }>(() => ({ wanted: null }));

export const focusCapture = (wanted: TabId | null) => useCaptureFocus.setState({ wanted });

let flashTimer: ReturnType<typeof setTimeout> | undefined;

export function addCaptured(inherited: Inherited): void {
  if (!isWriterOpen()) return;
  const { text } = useCapture.getState();
  const raws = capturedLines(text, currentDay(), useSettings.getState().addCreationDate, inherited);
  if (raws.length && !raws.some(hasWords))
    return showToast({ message: 'Say what is to be done, too.', failure: true });
  const [first] = changeTasks(
    raws.map(addition),
    raws.length > 1 ? `Added ${plural(raws.length, 'task')}` : 'Added',
  );
  if (!first) return;
  typeInCapture('');
  useTaskList.setState({ newest: first.id });
  clearTimeout(flashTimer);
  flashTimer = setTimeout(() => useTaskList.setState({ newest: null }), FLASH_WITHIN_MS);
}

/** For a new task that the list on screen does not show. */
export function sayWhereItWent(task: TaskLine, list: TabId, foldedSection?: string): void {
  const { toast } = useToast.getState();
  const today = currentDay();
  const section = foldedSection ?? trailingSectionOf(task, today);
  let where = ', but your search or filter hides it';
  if (section) where = ` under ${section}`;
  else if (list === 'today' && task.due && task.due > today) where = ` to Tasks, due ${spokenDay(task.due)}`;
  if (toast) showToast({ ...toast, message: toast.message + where });
}
