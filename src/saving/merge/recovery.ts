/** Commands that bring lines back: after an outside change, from a dispute, or from an earlier version. */
import { indexById, multisetMatcher } from '../../lib/collections';
import { type Command, type Dispute, outcomeFor, tasksWithIds } from '../../todotxt/commands/command';
import { copyChainsIn } from '../../todotxt/commands/completion';
import { type Edit, type TaskRef, addition, applyEdits } from '../../todotxt/commands/edits';
import { archivedIn } from '../../todotxt/commands/historyEntry';
import { mergeEdits } from '../../todotxt/commands/mergeEdits';
import { shortTitle } from '../../todotxt/display/display';
import { changedFields, fieldsOf, takeFields } from '../../todotxt/line/fields';
import { keepsAllWords } from '../../todotxt/line/likeness';
import { passEditsOn } from '../../todotxt/line/lineMerge';
import { seriesKey } from '../../todotxt/line/nextCopies';
import { type TaskLine, isCompleted, isOpenRepeat, parseLine } from '../../todotxt/line/taskLine';
import { align } from './align';
import { eachDifference } from './changes';
import { latestIdFinder, withLastingIds } from './lastingIds';
import type { LostChange } from './lostChanges';
import { redone } from './offers';

/** A repeat has one open line, so a line that would be its second is left out. Lines that a card asks about do not count. */
function withoutSecondCopies(
  edits: readonly Edit[],
  lines: readonly TaskLine[],
  disputed?: ReadonlySet<number | undefined>,
): Edit[] {
  const current = indexById(
    tasksWithIds(
      lines,
      edits.map(({ id }) => id),
    ),
  );

  const after = applyEdits(
    lines,
    edits.filter(({ id }) => current.has(id)),
  ).lines;
  const hasOpenLine = multisetMatcher(
    after.filter((line) => isOpenRepeat(line) && !disputed?.has(line.id)).map(seriesKey),
  );
  return edits.filter(({ id, raw }) => {
    const line = parseLine(raw ?? '');
    return current.has(id) || !isOpenRepeat(line) || !hasOpenLine(seriesKey(line));
  });
}

/** The next copy takes the place of an occurrence that came back, so it gets what was typed into that. */
function passedToNextCopy(base: string, returned: TaskLine, lines: readonly TaskLine[]): Edit[] {
  const wordings = [parseLine(base), returned].map((line) => ({ ...line, creationDate: null }));
  const copy = lines.find(
    (line) => isOpenRepeat(line) && wordings.some((wording) => keepsAllWords(wording, line)),
  );
  return copy ? [{ id: copy.id, raw: passEditsOn(base, returned.raw, copy.raw) }] : [];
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
    const wanted = lost.flatMap((change): Edit[] => {
      const { task, raw } = change;
      const line = task && current.get(task.id);
      if (line) {
        const result = redone(change, line.raw);
        // One task can have lost several changes, one after another.
        if (result) current.set(line.id, parseLine(result, line.id));
        return [{ id: line.id, raw: result }];
      }
      return task || !raw ? [] : [addition(raw)];
    });
    for (const { task, raw, base } of lost) {
      const returned = task && raw === null && current.get(task.id);
      if (returned && returned.rec && base)
        wanted.push(...passedToNextCopy(base, returned, applyEdits(lines, wanted).lines));
    }

    const named = lost.map(({ task, raw }) => ({ raw: raw ?? task?.raw ?? '' }));
    return {
      edits: withoutSecondCopies(
        [...indexById(wanted).values()],
        lines,
        new Set(lost.map(({ lookalike }) => lookalike?.id)),
      ),
      outcome: outcomeFor('broughtBack', named),
    };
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

/** Either line may stem from an older one than `base`, so what it merely lacks is no change that it made. */
function baseThatKeepsBoth(base: string, our: TaskLine, their: TaskLine): string {
  const raw = [our.raw, their.raw].reduce(
    (left, side) =>
      takeFields(
        left,
        side,
        changedFields(left, side).filter((field) => !fieldsOf(side).has(field)),
      ),
    base,
  );
  const shorter = keepsAllWords(our, their) ? our : keepsAllWords(their, our) && their;
  return shorter ? takeFields(raw, shorter.raw, ['words']) : raw;
}

/** `ours` makes one task of a guess, in which our changes win. */
export type DisputeAnswer = 'ours' | 'theirs' | 'both';

export const settleDispute =
  (dispute: Dispute, answer: DisputeAnswer): Command =>
  (context) => {
    const { base, theirs, lookalike } = dispute;
    const latestIdOf = latestIdFinder(context.history);
    const inList = (ref?: TaskRef) => tasksWithIds(context.lines, ref ? [latestIdOf(ref.id)] : [])[0];
    const inArchive = (ref: TaskRef) =>
      archivedIn(context.history).find(({ id }) => id === latestIdOf(ref.id));
    const ours = inList(dispute.ours);
    const chainOf = copyChainsIn({ ...context, history: withLastingIds(context.history) });
    const outcome = {
      ...outcomeFor('settled', [answer === 'theirs' ? { raw: theirs } : dispute.ours]),
      value: answer,
    };

    if (answer === 'both') return { outcome, edits: lookalike ? [] : [addition(theirs)] };
    if (answer === 'ours') {
      // Either line may have been archived while the card waited.
      const [our, their] = [dispute.ours, lookalike].map(
        (ref) =>
          ref && (inList(ref) ?? inArchive(ref) ?? (isCompleted(ref.raw) ? parseLine(ref.raw) : undefined)),
      );
      if (!our || !their) return { outcome, edits: [] };
      const isArchived = (line: TaskLine) => !context.lines.includes(line);
      const { edits, overruled, disputes } = mergeEdits(
        baseThatKeepsBoth(base, our, their),
        chainOf(our),
        chainOf(their),
        isArchived,
      );
      // The answer does not cover what has been typed into their line since the card was made.
      return { outcome, edits, overruled, disputes: their.raw === theirs ? [] : disputes };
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
