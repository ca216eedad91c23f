import { indexById } from '../../lib/collections';
import { type HistoryEntry, formerLines, stepsById, stepsOf } from '../../todotxt/commands/historyEntry';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { align } from '../merge/align';
import { type Ancestor, baseFor } from './copyAncestor';

/**
 * Aligns a conflict copy with every task that the list has had since the two parted. Answers that alignment, and
 * for each task the line against which the copy shows only what is news.
 */
export function alignCopy(
  raws: readonly string[],
  ancestor: Ancestor,
  ours: readonly TaskLine[],
  archived: readonly TaskLine[],
  history: readonly HistoryEntry[],
) {
  const { since, versionsOf } = ancestor;
  const base = new Map(ancestor.lines);
  const current = indexById(ours);
  const everyTask = new Map(base);
  for (const line of [...ours, ...[...stepsById(since).keys()].flatMap(versionsOf)])
    if (!everyTask.has(line.id)) everyTask.set(line.id, line);

  const theirs = align([...everyTask.values()], raws, {
    archived,
    wasShared: (id) => ancestor.lines.has(id),
    rank: ({ id, raw }) => Number(current.get(id)?.raw === raw),
    otherVersions: (id) => [current.get(id) ?? [], formerLines(stepsOf(history, id))].flat(),
  });

  theirs.edited.clear();
  for (const now of theirs.lines) {
    const known = everyTask.get(now.id);
    if (!known) continue;
    const raw =
      known.raw === now.raw ? now.raw : baseFor(now, base.get(now.id), [...versionsOf(now.id), known]);
    const was = raw === now.raw ? now : parseLine(raw, now.id);
    base.set(now.id, was);
    if (was !== now) theirs.edited.set(now.id, { was, now });
  }
  for (const { was, lookalike } of theirs.gone.values()) {
    if (!base.has(was.id)) theirs.gone.delete(was.id);
    else if (lookalike) base.set(was.id, parseLine(baseFor(lookalike, was, versionsOf(was.id)), was.id));
  }
  return { base, theirs };
}
