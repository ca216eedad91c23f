/** The add field: its focus, and turning its text into tasks. */
import { create } from 'zustand';
import { captureTasks } from '../todotxt/commands/editing';
import { type Day, dayOf } from '../todotxt/dates/days';
import { type DatePhrase, findDatePhrase } from '../todotxt/dates/phrases/findDatePhrase';
import { displayOf } from '../todotxt/display/display';
import { dayInSentence } from '../todotxt/display/labels';
import { phraseLabel } from '../todotxt/display/repeatLabels';
import { mergeLine } from '../todotxt/line/lineMerge';
import { type TaskLine, parseLine, tagOf } from '../todotxt/line/taskLine';
import { type Inherited, type TypedText, capturedLines, withText } from '../todotxt/line/typing';
import { findTasks } from '../todotxt/views/query';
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
import { type TabPlace, countedIn } from './tabView';

/** The tab whose add field should take the focus, as soon as it is there to take it. */
export const useCaptureFocus = create<{ wanted: TabId | null }>(() => ({ wanted: null }));

export const focusCapture = (wanted: TabId | null) => useCaptureFocus.setState({ wanted });

/** Words that name only a time or a repeat go with `day`, the later day that the tab adds to. */
export function datePhraseIn(text: string, day?: Day): DatePhrase | null {
  const now = new Date();
  const phrase = findDatePhrase(text, now);
  if (!phrase || !day || day <= dayOf(now) || tagOf(parseLine(text), 'due')) return phrase;
  return findDatePhrase(`${text.trimEnd()} due:${day}`, now) ?? phrase;
}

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
  const phrase = datePhraseIn(typed.text.trim(), inherited.due);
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

function whereItWent(task: TaskLine, { tab, view }: TabPlace): string {
  const { today, region } = currentWording();
  const trailing = trailingSectionOf(task, today);
  const { name, record } = currentList();
  if (!findTasks([task], view, today).length) return ', but it is not in this view';
  if (tab !== 'tasks' && !record.inToday) return ` to ${name}, which is left out of Today and Upcoming`;
  if (tab === 'tasks' || countedIn(tab, [task], today).length) return ', but your search or filter hides it';
  if (isForToday(task, today)) return ' to Today';
  if (trailing) return ` to Tasks, under ${TRAILING_TITLES[trailing]}`;
  if (task.due) return ` to Tasks, due ${dayInSentence(task.due, today, region)}`;
  return ` to Tasks: ${displayOf(task).warnings[0] ?? 'it has no due date'}`;
}

/** For a new task that the tab on screen does not show. */
export function sayWhereItWent(task: TaskLine, place: TabPlace, foldedSection?: string): void {
  const { toast } = useToast.getState();
  const where = foldedSection ? ` under ${foldedSection}` : whereItWent(task, place);
  if (toast) showToast({ ...toast, message: toast.message + where });
}
