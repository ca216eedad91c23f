/** What becomes of a writer's state when todo.txt turns out to hold something new. */
import { indexById, multisetMatcher } from '../lib/collections';
import { logged } from '../lib/errorLog';
import { runAtOnce, runWithPauses } from '../lib/slices';
import { hashOf } from '../lib/text';
import { outcomeFor } from '../todotxt/commands/command';
import { ARCHIVE, type Edit, type LineChange, applyEdits, refOf } from '../todotxt/commands/edits';
import { formerLines, stepsOf } from '../todotxt/commands/historyEntry';
import { keepsAllWords } from '../todotxt/line/likeness';
import { type TaskLine, parseLines } from '../todotxt/line/taskLine';
import { archiveAfter, watchArchive } from './archiveWatch';
import { offersAfter, withExternalNews } from './externalNotices';
import { formatOf, linesOf } from './files/fileText';
import { type VersionReason, keepVersion } from './journal/versions';
import { type Alignment, align, alignInSlices } from './merge/align';
import { eachDifference, lineChangesBetween } from './merge/changes';
import { cardsForLookalikes } from './merge/lookalikes';
import { matchSurely } from './merge/matching';
import { type Merge, hintsFor, mergeAligned, ourWork } from './merge/merge';
import type { WriterContext } from './writerContext';
import { type WriterState, noticesAfter, stillLeaving } from './writerState';

/**
 * After an unconfirmed write, the file may stem from the text before it or after it. Each line of the write
 * that shows in the file counts as saved, so that it is not added twice. The others are still owed.
 */
function provenBase(
  { base, unconfirmedWrite }: WriterState,
  raws: readonly string[],
  archived: readonly TaskLine[],
): readonly TaskLine[] {
  if (!unconfirmedWrite) return base.lines;
  const { edited, gone } = align(unconfirmedWrite.lines, raws, { archived });
  const proven: Edit[] = [];
  let joined = 0;
  eachDifference(base.lines, unconfirmedWrite.lines, (index, was, now) => {
    if (!now) return;
    const { archivedAs, impliedTick, lookalike } = gone.get(now.id) ?? {};
    const isIntact = !gone.has(now.id) && !edited.has(now.id);
    const leftTrace =
      !gone.has(now.id) || archivedAs || impliedTick || (lookalike && keepsAllWords(now, lookalike));
    if (was ? isIntact : leftTrace)
      proven.push({ id: now.id, raw: now.raw, at: was ? undefined : index + joined++ });
  });
  return proven.length ? applyEdits(base.lines, proven).lines : base.lines;
}

/** A task that we removed, and have brought back since the last save, is still in a file that never saw it go. */
function withTasksTheyKept(
  base: readonly TaskLine[],
  context: WriterContext,
  { added }: Alignment,
): readonly TaskLine[] {
  const back = [...ourWork(base, context.state.lines).added].flatMap(({ id }) =>
    formerLines(stepsOf(context.deps.history.entries, id)),
  );
  const kept = runAtOnce(matchSurely(back, added));
  return kept.size ? base.concat([...indexById(back).values()].filter(({ id }) => kept.has(id))) : base;
}

/** Lines that they edited while we moved them out. These stay in the list, so they have to leave the other file again. */
function calledBack(state: WriterState, { edited }: Alignment): WriterState['pendingRemovals'] {
  if (!state.leaving) return [];
  const { destination } = state.leaving;
  // The mere start of a line is what a cut-off write leaves, and no reason to give up the whole one.
  const raws = [...edited.values()]
    .filter(({ was, now }) => !was.raw.startsWith(now.raw))
    .map(({ was }) => was.raw);
  return raws.filter(multisetMatcher(stillLeaving(state))).map((raw) => ({ destination, raw }));
}

function describeChanges(
  from: readonly TaskLine[],
  { lines, standIns }: Merge,
  { gone }: Alignment,
): LineChange[] {
  const changes = lineChangesBetween(from, lines);
  for (const change of changes) {
    const { archivedAs, impliedTick, lookalike } = (change.after === null && gone.get(change.id)) || {};
    const done = archivedAs ?? impliedTick;
    if (done) change.movedTo = { destination: ARCHIVE, raw: done.raw };
    const successor = lookalike ?? standIns?.get(change.id);
    if (successor) change.lookalike = refOf(successor);
  }
  return changes;
}

/** Whether every known line is still there, as when lines were only added at the end. */
const onlyGrew = (known: readonly TaskLine[], raws: readonly string[]) =>
  known.every(({ raw }, index) => raw === raws[index]);

export async function applyExternalChange(context: WriterContext, text: string): Promise<void> {
  const { store, timing, history } = context.deps;
  const raws = linesOf(text);
  const { unconfirmedWrite, base } = context.state;
  const earlier = unconfirmedWrite ?? base;
  if (!onlyGrew(earlier.lines, raws)) await watchArchive(context).catch(logged('reading the archive'));
  if (earlier.text !== null) await history.load();

  const archived = parseLines(context.state.archive.unexplained.map(({ raw }) => raw));
  const proven = provenBase(context.state, raws, archived);
  const alignWith = (lines: readonly TaskLine[]) => {
    const hints = hintsFor(ourWork(lines, context.state.lines), archived, context.lastDaysHistory());
    return runWithPauses(alignInSlices(lines, raws, hints), timing);
  };
  let theirs = await alignWith(proven);
  const known = withTasksTheyKept(proven, context, theirs);
  if (known !== proven) theirs = await alignWith(known);

  // A version that cannot be kept is no reason to hold up the user's own file.
  const keep = (version: string, reason: VersionReason) =>
    keepVersion(store, version, reason, timing.now()).catch(logged('keeping a version'));
  const displaced = theirs.gone.size + theirs.edited.size;
  const version = displaced && earlier.text ? await keep(earlier.text, 'outside') : null;
  const hasToMerge = () =>
    earlier.text !== null && context.state.lines !== base.lines && displaced + theirs.added.length > 0;
  const external = hasToMerge() ? await keep(text, 'merge') : null;

  function* mergeWithOurs() {
    const { state } = context;
    const work = ourWork(known, state.lines);
    const merged = mergeAligned(work, state.lines, theirs, archived);
    const changes = earlier.text === null ? [] : describeChanges(state.lines, merged, theirs);
    yield;
    const lostChanges = offersAfter(context, known, theirs, work, archived);
    yield;
    const notices = yield* noticesAfter(state.notices, changes, false);
    yield;
    return { ...merged, state, changes, lostChanges, notices };
  }
  // If the user edits during a pause, the merge begins again with that edit.
  let attempt;
  do attempt = await runWithPauses(mergeWithOurs(), timing);
  while (attempt.state !== context.state);

  // Nothing waits from here on, so `state` stays the latest.
  const { state, lines, disputes, overruled, changes, lostChanges, notices } = attempt;
  if (changes.length || overruled.length) {
    const outcome = {
      ...outcomeFor('external', [{ raw: changes[0]?.after ?? changes[0]?.before ?? overruled[0]! }]),
      count: changes.length,
    };
    context.record({ outcome, changes, overruled, version: version ?? undefined });
    disputes.push(...cardsForLookalikes(changes, lines, context.lastDaysHistory()));
  }
  context.update({
    base: { text, format: formatOf(text, base.format), lines: theirs.lines },
    unconfirmedWrite: null,
    overtakenWrite: unconfirmedWrite && proven === base.lines ? hashOf(unconfirmedWrite.text) : null,
    lines,
    notices: withExternalNews(state.notices, notices, { external, disputes, lostChanges }),
    pendingRemovals: state.pendingRemovals.concat(calledBack(state, theirs)),
    archive: archiveAfter(state.archive, earlier.text === null ? { ...theirs, added: [] } : theirs),
  });
}
