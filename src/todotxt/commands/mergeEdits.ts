import { changedFields } from '../line/fields';
import { mergeTask } from '../line/lineMerge';
import type { TaskLine } from '../line/taskLine';
import type { Dispute } from './command';
import type { Edit } from './edits';

/**
 * The edits that make one task of our lines and theirs. Their lines stay, with our changes merged in, and ours
 * stay only where they have no counterpart. A line that is in the archive is left as it is, and stands for both.
 */
export function mergeEdits(
  base: string,
  ours: readonly TaskLine[],
  theirs: readonly TaskLine[],
  isArchived: (line: TaskLine) => boolean,
) {
  const edits = new Map<number, Edit>(ours.map(({ id }) => [id, { id, raw: null }]));
  const disputes: Dispute[] = [];
  const overruled: string[] = [];
  mergeTask(base, ours, theirs).forEach(({ raw, conflict }, place) => {
    const their = theirs[place];
    const { id } = their ?? ours[place]!;
    const archived = [their, ours[place]].find((line) => line && isArchived(line));
    if (archived) {
      if (changedFields(archived.raw, raw).length) overruled.push(raw);
      // A sync may have taken our line out of the archive, so their done line is not given up for it.
      if (!their?.completed) edits.set(id, { id, raw: null });
      return;
    }
    edits.set(id, { id, raw });
    if (conflict) disputes.push({ base, ours: { id, raw }, theirs: (their ?? theirs.at(-1)!).raw });
  });
  return {
    edits: [...edits.values()],
    disputes,
    overruled: [...overruled, ...disputes.map((dispute) => dispute.theirs)],
  };
}
