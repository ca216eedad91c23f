/** Turns what the dispatch reports into toasts, haptics and the like. */
import { completionHaptic } from '../device/haptics';
import { logged } from '../lib/errorLog';
import type { DispatchReport } from '../lists/dispatch';
import type { Command, Outcome } from '../todotxt/commands/command';
import { editTasks, skipOccurrences } from '../todotxt/commands/editing';
import { moveSeriesToDue } from '../todotxt/dates/scheduleEdits';
import { type Wording, outcomeLabel, refusalLabel, repeatNote } from '../todotxt/display/outcomeLabels';
import { type Toast, showToast } from '../ui/toast';
import { releaseLayout, shieldTaps } from '../ui/underTheFinger';
import { flashRow } from './arrangedTasks';
import { currentDay, useCalendar } from './calendar';
import { listWithId } from './listStates';
import { showError } from './problems';
import { askIfFirstDate } from './reminderPermission';
import { followRename } from './renaming';
import { dispatcher, openLists } from './services';
import { noteTypedNames } from './stored/suggestionIndex';

export const currentWording = (): Wording => ({
  today: currentDay(),
  region: useCalendar.getState().region,
  nameOfList: (id) => listWithId(id)?.name ?? 'another list',
});

function offerFor({ followUp }: Outcome): Toast['offer'] {
  if (!followUp) return undefined;
  const run = (command: (ids: number[]) => Command) => () =>
    dispatcher.dispatchOnTasks(followUp.ids, command);
  return followUp.kind === 'skipMissed'
    ? { label: 'Skip missed', onPress: run((ids) => skipOccurrences(ids, 'missed')) }
    : { label: 'Move the later ones too', onPress: run((ids) => editTasks(ids, moveSeriesToDue)) };
}

function respondTo(report: DispatchReport) {
  if ('error' in report) return showError(report.error);
  if ('refusal' in report) return showToast({ message: refusalLabel(report), failure: true });

  const { outcome, step } = report;
  const { kind } = outcome;
  const changes = step.flatMap(({ entry }) => entry.changes);
  const wording = currentWording();
  const message = [outcomeLabel(outcome, wording), repeatNote(outcome, wording)].filter(Boolean).join('. ');
  showToast({
    message,
    offer: offerFor(outcome),
    undo: kind === 'undone' ? undefined : () => dispatcher.undo(step),
  });

  step.forEach(followRename);
  if (kind === 'completed') completionHaptic();
  if (kind === 'added' && changes[0]) flashRow(changes[0].id);
  // A ticked row stays where it is, so that the next one can be ticked too. Any other change shows at once.
  if (kind === 'added') releaseLayout();
  else if (kind !== 'completed' && kind !== 'reopened') shieldTaps();
  if (['added', 'edited', 'dated', 'named'].includes(kind)) {
    noteTypedNames(changes);
    askIfFirstDate(changes).catch(logged('asking for notifications'));
  }
}

export function giveFeedback(): void {
  dispatcher.onReport(respondTo);
  // A toast's Undo belongs to the list that it was shown in.
  openLists.state.subscribe(
    (now, before) => now.current !== before.current && before.current && showToast(null),
  );
}
