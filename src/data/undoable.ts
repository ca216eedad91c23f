import { MAX_FILE_BYTES } from '../saving/files/fileAccess';
import { encode } from '../saving/files/fileText';
import type { Edit, Effect } from '../todotxt/commands/edits';
import { showToast } from '../ui/toast';
import { releaseRows } from './taskList';
import { saveWithin } from './todoFile';
import { todoWriter } from './writer';

// A character takes at most three bytes, so most edits are cleared without encoding anything.
function outgrowsFile(edits: readonly Edit[]): boolean {
  const added = edits.map(({ raw }) => `${raw ?? ''}\r\n`).join('');
  const text = todoWriter().state.base.text ?? '';
  if ((text.length + added.length) * 3 < MAX_FILE_BYTES) return false;
  const touched = new Set(edits.map(({ id }) => id));
  const replaced = todoWriter().state.lines.filter(({ id }) => touched.has(id));
  const size = (part: string) => encode(part).length;
  return size(text) + size(added) - size(replaced.map(({ raw }) => `${raw}\r\n`).join('')) > MAX_FILE_BYTES;
}

function apply(edits: readonly Edit[]): Effect[] {
  const effects = todoWriter().edit(edits);
  saveWithin();
  return effects;
}

function undo(effects: readonly Effect[]) {
  releaseRows();
  const { edits, changedSince } = todoWriter().reversalOf(effects);
  // All or nothing: half an undo could take a next copy away and leave its task done.
  if (changedSince)
    return showToast({ message: 'Not undone, because it has since changed elsewhere.', failure: true });
  apply(edits);
  showToast(null);
}

/** Every change that the user makes goes through here: it shows at once, is saved soon, and can be undone. */
export function change(edits: readonly Edit[], message: string): Effect[] {
  if (outgrowsFile(edits)) {
    showToast({
      message: `That would take todo.txt over the ${MAX_FILE_BYTES / 1e6} MB limit.`,
      failure: true,
    });
    return [];
  }
  const effects = apply(edits);
  if (effects.length) showToast({ message, undo: () => undo(effects) });
  return effects;
}
