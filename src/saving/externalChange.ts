/** What becomes of a writer's state when todo.txt turns out to hold something new. */
import { subtract, multisetMatcher } from '../lib/collections';
import { type Edit, type Effect, applyEdits } from '../todotxt/commands/edits';
import { type TaskLine, rawsOf } from '../todotxt/line/taskLine';
import { formatOf } from './files/fileText';
import { align } from './merge/align';
import { eachDifference } from './merge/changes';
import { merge } from './merge/merge';
import { keyIgnoringTokens } from './merge/sameTask';
import { type WriterState, joinNotices } from './writerState';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

// So that a huge import does not weigh on every edit for a day.
const MOST_NOTED = 1000;

const isRecent = (time: number | undefined, now: Date) =>
  time !== undefined && now.getTime() - time < ONE_DAY_MS;

/** Notes the tasks that were added, follows them when they are reworded, and forgets the old ones. */
export function noteAdded(addedAt: WriterState['addedAt'], effects: readonly Effect[], now: Date) {
  const noted = effects.slice(-MOST_NOTED).flatMap(({ before, after }): [string, number][] => {
    const time = before ? addedAt[keyIgnoringTokens(before)] : now.getTime();
    return after && time && addedAt[keyIgnoringTokens(after)] !== time
      ? [[keyIgnoringTokens(after), time]]
      : [];
  });
  if (!noted.length) return addedAt;
  return Object.fromEntries(
    [...Object.entries(addedAt), ...noted].filter(([, time]) => isRecent(time, now)).slice(-MOST_NOTED),
  );
}

/**
 * After a write in doubt, the file may stem from the text before it or after it. Each line of the write
 * that shows in the file counts as saved, so that it is not added twice. The others are still owed.
 */
function provenBase({ base, sent }: WriterState, raws: readonly string[]): readonly TaskLine[] {
  if (!sent) return base.lines;
  const found = new Map(align(sent.lines, raws).lines.map((line) => [line.id, line]));
  const proven: Edit[] = [];
  let joined = 0;
  eachDifference(base.lines, sent.lines, (index, was, now) => {
    const line = now && found.get(now.id);
    if (!now || !line) return;
    if (was ? line === now : keyIgnoringTokens(line) === keyIgnoringTokens(now)) {
      proven.push({ id: now.id, raw: now.raw, at: was ? undefined : index + joined++ });
    }
  });
  return applyEdits(base.lines, proven).lines;
}

/** The removed lines that the user is likely to miss. */
function worthOffering(state: WriterState, removed: TaskLine[], archived: readonly TaskLine[], now: Date) {
  const isLeaving = multisetMatcher([...state.pendingUnarchive, ...(state.doneMove?.remove ?? [])]);
  const wasArchived = multisetMatcher(archived.filter(({ raw }) => !isLeaving(raw)).map(keyIgnoringTokens));
  const lost = removed.filter((line) => !wasArchived(keyIgnoringTokens(line)));
  const countOpen = (lines: readonly TaskLine[]) => lines.filter(({ completed }) => !completed).length;
  // After a write in doubt, it may be our own write that cut them off.
  if (!lost.length || state.sent || countOpen(lost) * 2 > countOpen(state.base.lines)) return lost;
  return lost.filter((line) => isRecent(state.addedAt[keyIgnoringTokens(line)], now));
}

/** Lines that they edited while we archived them. These stay in the list, so they have to leave done.txt again. */
function revived({ archiving, pendingUnarchive, base }: WriterState, fresh: readonly TaskLine[]): string[] {
  if (!archiving.length) return [];
  const edits = new Map(fresh.map((line) => [line.id, line]));
  const wasEdited = (line: TaskLine) => {
    const edit = edits.get(line.id);
    // The mere start of a line is what a cut-off write leaves, and no reason to give up the whole one.
    return edit && keyIgnoringTokens(edit) === keyIgnoringTokens(line) && !line.raw.startsWith(edit.raw);
  };
  return rawsOf(base.lines.filter(wasEdited)).filter(multisetMatcher(subtract(archiving, pendingUnarchive)));
}

interface Outside {
  text: string;
  raws: readonly string[];
  /** The last lines of done.txt. */
  archived: readonly TaskLine[];
}

export function applyExternalChange(state: WriterState, { text, raws, archived }: Outside, now: Date) {
  const { lines, theirs, conflicts } = merge(provenBase(state, raws), state.lines, raws, archived);

  // An edit to a line that our own write may have cut off is no proof that the line is safe.
  const doubtful = state.sent?.lines.filter(({ id }) => theirs.edited.has(id)) ?? [];
  const gone = new Set([...theirs.gone, ...doubtful].map(({ id }) => id));
  const surviving = new Set(gone.size ? lines.filter(({ id }) => gone.has(id)) : []);
  const removed = gone.size ? state.lines.filter((line) => gone.has(line.id) && !surviving.has(line)) : [];
  const vanished = rawsOf(worthOffering(state, removed, archived, now));

  let { notices } = state;
  if (notices.vanished.length)
    notices = { ...notices, vanished: subtract(notices.vanished, rawsOf(theirs.fresh)) };
  if (conflicts.length || vanished.length) notices = joinNotices(notices, { conflicts, vanished });

  const pendingUnarchive = state.pendingUnarchive.concat(revived(state, theirs.fresh));
  const base = { text, format: formatOf(text, state.base.format), lines: theirs.lines };
  return {
    state: { ...state, base, sent: null, lines, notices, pendingUnarchive },
    /** How many known lines the file no longer has as they were. */
    displaced: theirs.gone.length + theirs.edited.size,
    offered: vanished.length,
  };
}
