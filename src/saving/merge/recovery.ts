/** Commands that bring lines back: after an outside change, from a dispute, or from an earlier version. */
import { indexById, multisetMatcher } from '../../lib/collections';
import { type Command, type Dispute, outcomeFor, tasksWithIds } from '../../todotxt/commands/command';
import { copyChainsIn } from '../../todotxt/commands/completion';
import { type Edit, addition, applyEdits } from '../../todotxt/commands/edits';
import { mergeEdits } from '../../todotxt/commands/mergeEdits';
import { shortTitle } from '../../todotxt/display/display';
import { seriesKey } from '../../todotxt/line/nextCopies';
import { type TaskLine, isCompleted, parseLine } from '../../todotxt/line/taskLine';
import { align } from './align';
import { eachDifference } from './changes';
import { type LostChange, redone } from './lostChanges';

/** A repeat has one open line, so a line that would be its second is left out. */
function withoutSecondCopies(edits: readonly Edit[], lines: readonly TaskLine[]): Edit[] {
  const current = indexById(
    tasksWithIds(
      lines,
      edits.map(({ id }) => id),
    ),
  );
  const isOpenRepeat = ({ rec, completed }: TaskLine) => !!rec && !completed;
  const after = applyEdits(
    lines,
    edits.filter(({ id }) => current.has(id)),
  ).lines;
  const hasOpenLine = multisetMatcher(after.filter(isOpenRepeat).map(seriesKey));
  return edits.filter(({ id, raw }) => {
    const line = parseLine(raw ?? '');
    return current.has(id) || !isOpenRepeat(line) || !hasOpenLine(seriesKey(line));
  });
}

export const redoLostChanges =
  (lost: readonly LostChange[]): Command =>
  ({ lines }) => {
    const current = indexById(
      tasksWithIds(
        lines,
        lost.map(({ task }) => task?.id ?? 0),
      ),
    );
    const disputes: Dispute[] = [];
    const wanted = lost.flatMap((change): Edit[] => {
      const { task, raw, lookalike, base } = change;
      const line = task && current.get(task.id);
      if (line) {
        const result = redone(change, line.raw);
        // One task can have lost several changes, one after another.
        if (result) current.set(line.id, parseLine(result, line.id));
        return [{ id: line.id, raw: result }];
      }
      if (task || !raw) return [];
      const ours = addition(raw);
      if (lookalike) disputes.push({ base: base ?? raw, ours, theirs: lookalike.raw, lookalike });
      return [ours];
    });
    const named = lost.map(({ task, raw }) => ({ raw: raw ?? task?.raw ?? '' }));
    return { edits: withoutSecondCopies(wanted, lines), disputes, outcome: outcomeFor('broughtBack', named) };
  };

/** One line from the history or from a version. */
export const bringBackLine =
  (raw: string): Command =>
  ({ lines }) => {
    const edits = withoutSecondCopies([addition(raw)], lines);
    return edits.length
      ? { edits, outcome: outcomeFor('broughtBack', [{ raw }]) }
      : { refusal: 'alreadyThere', title: shortTitle(raw) };
  };

/** `ours` makes one task of a guess, in which our changes win. */
export type DisputeAnswer = 'ours' | 'theirs' | 'both';

export const settleDispute =
  (dispute: Dispute, answer: DisputeAnswer): Command =>
  (context) => {
    const { base, theirs, lookalike } = dispute;
    const current = indexById(tasksWithIds(context.lines, [dispute.ours.id, lookalike?.id ?? 0]));
    const ours = current.get(dispute.ours.id);
    const their = current.get(lookalike?.id ?? 0);
    const chainOf = copyChainsIn(context);
    const outcome = {
      ...outcomeFor('settled', [answer === 'theirs' ? { raw: theirs } : dispute.ours]),
      value: answer,
    };

    if (answer === 'both') return { outcome, edits: lookalike ? [] : [addition(theirs)] };
    if (answer === 'ours') {
      if (!lookalike || !ours) return { outcome, edits: [] };
      const archived = parseLine(theirs);
      const { edits, overruled } = mergeEdits(
        base,
        chainOf(ours),
        chainOf(their ?? archived),
        (line) => line === archived,
      );
      return { outcome, edits, overruled };
    }
    if (!ours)
      return { outcome, edits: lookalike ? [] : withoutSecondCopies([addition(theirs)], context.lines) };
    // Our tick goes with our line, and so does the next copy that it made.
    const copies =
      lookalike || !isCompleted(theirs)
        ? chainOf(ours).filter(({ completed }, place) => place && !completed)
        : [];
    return {
      outcome,
      edits: [
        { id: ours.id, raw: lookalike ? null : theirs },
        ...copies.map(({ id }) => ({ id, raw: null })),
      ],
    };
  };

/** The edits that turn a list into exactly these lines, in this order. */
export function editsToReach(current: readonly TaskLine[], raws: readonly string[]): Edit[] {
  const edits: Edit[] = [];
  let shift = 0;
  eachDifference(current, align(current, raws).lines, (index, was, now) => {
    if (was) edits.push({ id: was.id, raw: now?.raw ?? null });
    else if (now) edits.push({ ...addition(now.raw), at: index + shift });
    shift += Number(!was) - Number(!now);
  });
  return edits;
}

export const restoreLines =
  (raws: readonly string[]): Command =>
  ({ lines }) => ({
    edits: editsToReach(lines, raws),
    outcome: { kind: 'restored', count: raws.length, title: '' },
  });
