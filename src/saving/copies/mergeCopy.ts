/**
 * Merges what a sync tool set aside in a conflict copy: its new tasks, ticks and edits. The ancestor is inferred, and
 * a wrong one must not cost anything. So the merge never unticks or drops words, and a line that the copy lacks goes
 * only if it was archived. What was deleted or archived here stays so.
 */
import { indexById, multisetMatcher, subtract } from '../../lib/collections';
import type { CommandContext, Dispute } from '../../todotxt/commands/command';
import { refOf } from '../../todotxt/commands/edits';
import { archivedIn, formerLines, stepsOf } from '../../todotxt/commands/historyEntry';
import { takeFields } from '../../todotxt/line/fields';
import { keepsAllWords, keyIgnoringStatus, lacksTick } from '../../todotxt/line/likeness';
import { type TaskLine, parseLine, parseLines, rawsOf } from '../../todotxt/line/taskLine';
import type { Alignment } from '../merge/align';
import { withLastingIds } from '../merge/lastingIds';
import { type Merge, type OurWork, mergeAligned } from '../merge/merge';
import { alignCopy } from './alignCopy';
import { type Ancestor, type CopyToMerge, ancestorOf } from './copyAncestor';

export function mergeConflictCopy(
  copy: CopyToMerge,
  archivedByOthers: readonly string[],
  archiveEnd: readonly string[],
  list: Pick<CommandContext, 'lines' | 'history'>,
): Merge {
  const { lines } = list;
  const inList = indexById(lines);
  const history = withLastingIds(list.history);
  const ancestor = ancestorOf(copy, { lines, history });

  // Archived tasks take part as done lines, so that their ticks and next copies are weighed like any others.
  const archivedHere = archivedIn(ancestor.since);
  // Without a history, any line in done.txt may have been archived since.
  const archivedUnseen =
    copy.firstSeen === null ? subtract(archiveEnd, rawsOf(archivedHere)) : archivedByOthers;
  const offList = [...archivedHere, ...parseLines(archivedUnseen)];
  const ours = [...lines, ...offList];

  const archived = withoutRepeatsIn(copy.raws, parseLines(archivedByOthers));
  const { base, theirs } = alignCopy(copy.raws, ancestor, ours, archived, history);
  const work = workBetween(base, ours);
  const { outdated, disputes } = weighRemovedTasks(theirs, ancestor, indexById(ours), inList);
  const guesses = keepLackingTasks(theirs, work, base, inList);
  const merged = mergeAligned(work, ours, theirs, archived);

  const dropped = indexById([...offList, ...outdated]);
  const result = merged.lines
    .filter(({ id }) => !dropped.has(id))
    .map((line) => withTickAndWords(line, inList.get(line.id)));
  return {
    lines: withoutRepeatedChanges(result, [...lines, ...parseLines(archiveEnd)], copy.raws),
    disputes: [...disputes, ...guesses, ...merged.disputes.filter(({ ours: { id } }) => !dropped.has(id))],
    overruled: [...rawsOf(outdated), ...merged.overruled],
  };
}

/** A copy that still holds an occurrence of a repeat is older than its archiving, which then explains nothing. */
function withoutRepeatsIn(copy: readonly string[], archived: readonly TaskLine[]): TaskLine[] {
  const held = new Set(archived.some(({ rec }) => rec) ? parseLines(copy).map(keyIgnoringStatus) : []);
  return archived.filter((line) => !line.rec || !held.has(keyIgnoringStatus(line)));
}

type TasksById = ReadonlyMap<number, TaskLine>;

/** The copy's lines for tasks that are gone here: those that stay out, and cards for those that may live on reworded. */
function weighRemovedTasks(
  theirs: Alignment,
  { since, mayBeRival }: Ancestor,
  ours: TasksById,
  inList: TasksById,
) {
  const outdated: TaskLine[] = [];
  const disputes: Dispute[] = [];
  for (const { was, now } of theirs.edited.values()) {
    const removal = !ours.has(was.id) && stepsOf(since, was.id).at(-1);
    const successor = removal && inList.get(removal.change.lookalike?.id ?? 0);
    if (successor)
      disputes.push({ base: was.raw, ours: refOf(successor), theirs: now.raw, lookalike: refOf(now) });
    else if (removal && !mayBeRival(removal.entry)) outdated.push(now);
  }
  for (const { was, lookalike } of theirs.gone.values())
    if (!inList.has(was.id) && lookalike && keepsAllWords(was, lookalike)) outdated.push(lookalike);

  // A copy made while a card waited holds one task in both of its wordings.
  const outgrown = new Set(
    theirs.lines.flatMap(({ id, raw }) =>
      rawsOf(formerLines(stepsOf(since, id))).filter((former) => former !== raw),
    ),
  );
  const matched = new Set(rawsOf(subtract(theirs.lines, theirs.added)));
  return {
    outdated: outdated.concat(theirs.added.filter(({ raw }) => outgrown.has(raw) && !matched.has(raw))),
    disputes,
  };
}

/** Puts back into `theirs` the tasks that the copy merely lacks. Answers a card for each that has a lookalike there. */
function keepLackingTasks(theirs: Alignment, work: OurWork, base: TasksById, inList: TasksById): Dispute[] {
  return [...theirs.gone.values()].flatMap(({ was, archivedAs, impliedTick, lookalike }) => {
    const hasSuccessor = archivedAs || impliedTick || (lookalike && keepsAllWords(was, lookalike));
    if (hasSuccessor || !inList.has(was.id) || work.changed.has(was.id)) return [];
    theirs.gone.delete(was.id);
    theirs.lines.push(inList.get(was.id)!);
    return lookalike
      ? {
          base: base.get(was.id)!.raw,
          ours: refOf(inList.get(was.id)!),
          theirs: lookalike.raw,
          lookalike: refOf(lookalike),
        }
      : [];
  });
}

function withTickAndWords(line: TaskLine, own: TaskLine | undefined): TaskLine {
  if (!own || own.raw === line.raw) return line;
  const lacksWords = keepsAllWords(line, own) && !keepsAllWords(own, line);
  return parseLine(
    takeFields(line.raw, own.raw, [lacksTick(own, line) ? 'done' : [], lacksWords ? 'words' : []].flat()),
    line.id,
  );
}

/** The other device may have merged the same copy, and given a change to another of several identical lines. */
function withoutRepeatedChanges(
  merged: readonly TaskLine[],
  ours: readonly TaskLine[],
  copy: readonly string[],
): TaskLine[] {
  const own = indexById(ours);
  const changed = indexById(merged.filter(({ id, raw }) => own.get(id)?.raw !== raw));
  const inCopy = new Set(copy);
  const isLacking = multisetMatcher(subtract(copy, rawsOf(ours.filter(({ id }) => !changed.has(id)))));
  return merged.flatMap((line) =>
    changed.has(line.id) && inCopy.has(line.raw) && !isLacking(line.raw) ? (own.get(line.id) ?? []) : line,
  );
}

/** Like `ourWork`, for a base that is in no particular order. */
export function workBetween(base: TasksById, ours: readonly TaskLine[]): OurWork {
  const byId = indexById(ours);
  const changed = [...base.values()].filter(({ id, raw }) => byId.get(id)?.raw !== raw);
  return {
    changed: new Map(changed.map((was) => [was.id, { was, now: byId.get(was.id) ?? null }])),
    added: new Set(ours.filter(({ id }) => !base.has(id))),
  };
}
