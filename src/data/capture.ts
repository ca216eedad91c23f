/** The add field: its focus, and turning its text into tasks. */
import { create } from 'zustand';
import { captureTasks } from '../todotxt/commands/editing';
import { findDatePhrase } from '../todotxt/dates/phrases/findDatePhrase';
import { displayOf } from '../todotxt/display/display';
import { dayInSentence } from '../todotxt/display/labels';
import { phraseLabel } from '../todotxt/display/repeatLabels';
import { mergeLine } from '../todotxt/line/lineMerge';
import type { TaskLine } from '../todotxt/line/taskLine';
import { type Inherited, type TypedText, capturedLines, withText } from '../todotxt/line/typing';
import { TRAILING_TITLES, isForToday, trailingSectionOf } from '../todotxt/views/sections';
import type { TabId } from '../todotxt/views/tabs';
import { showToast, useToast } from '../ui/toast';
import { changeTasks } from './actions/taskActions';
import { currentDay } from './calendar';
import { currentWording } from './feedback';
import { currentList } from './listStates';
import { dispatcher } from './services';
import { NO_CAPTURE, currentCapture, setCapture } from './stored/captureDrafts';
import { useSettings } from './stored/settings';

/** The tab whose add field should take the focus, as soon as it is there to take it. */
export const useCaptureFocus = create<{ wanted: TabId | null }>(() => ({ wanted: null }));

export const focusCapture = (wanted: TabId | null) => useCaptureFocus.setState({ wanted });

export function addCaptured(inherited: Inherited): void {
  const raws = capturedLines(
    currentCapture().typed,
    currentDay(),
    useSettings.getState().addCreationDate,
    inherited,
  );
  const list = currentList();
  if (!raws.length || !dispatcher.dispatch(list, captureTasks(raws))) return;
  if (raws.length === 1) offerPhraseAgain(list.lines.at(-1)!, currentCapture().typed, inherited);
  setCapture(NO_CAPTURE);
}

/** A date in words that was not taken stays as words, and the toast offers it once more. */
function offerPhraseAgain({ id, raw }: TaskLine, typed: TypedText, inherited: Inherited) {
  const { toast } = useToast.getState();
  const { today, region } = currentWording();
  const phrase = findDatePhrase(typed.text.trim(), new Date());
  if (!toast || !phrase) return;
  const [dated = raw] = capturedLines(
    withText(typed, phrase.line, today),
    today,
    useSettings.getState().addCreationDate,
    inherited,
  );
  const onPress = () => changeTasks([id], (current) => mergeLine(raw, dated, current).raw);
  showToast({ ...toast, offer: { label: phraseLabel(phrase, today, region), onPress } });
}

/** For a new task that the tab on screen does not show. */
export function sayWhereItWent(task: TaskLine, tab: TabId, foldedSection?: string): void {
  const { toast } = useToast.getState();
  const { today, region } = currentWording();
  const trailing = trailingSectionOf(task, today);
  const belongsHere =
    tab === 'tasks' ||
    (currentList().record.inToday &&
      (tab === 'today' ? isForToday(task, today) : !!task.due && task.due >= today && !task.hidden));
  let where = ', but your search or filter hides it';
  if (foldedSection) where = ` under ${foldedSection}`;
  else if (!belongsHere && trailing) where = ` to Tasks, under ${TRAILING_TITLES[trailing]}`;
  else if (!belongsHere && task.due) where = ` to Tasks, due ${dayInSentence(task.due, today, region)}`;
  else if (!belongsHere) where = ` to Tasks: ${displayOf(task).warnings[0] ?? 'it has no due date'}`;
  if (toast) showToast({ ...toast, message: toast.message + where });
}
