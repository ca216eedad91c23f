/** The one task that is being typed over, in its row or in Task detail. */
import { create } from 'zustand';
import type { Draft } from '../lists/draft';
import type { TaskRef } from '../todotxt/commands/edits';
import { LONGEST_EDITED_LINE, type TypedText } from '../todotxt/line/typing';
import { showToast } from '../ui/toast';
import { findTask } from './listStates';
import { dispatcher, openLists } from './services';

export const useDraft = create<{ draft: Draft | null }>(() => ({ draft: null }));

const listWithDraft = () => openLists.lists.find(({ draft }) => draft.current);

export function mirrorDrafts(): void {
  const publish = () => useDraft.setState({ draft: listWithDraft()?.draft.current ?? null });
  openLists.subscribeToEach(({ draft }) => draft.state, publish);
}

export const tooLongMessage = (limit: number) =>
  `That is too long to edit here. The limit is ${limit / 1000},000 characters.`;

/** False, with a message, for text past the limit. */
export function isWithinLimit(text: string, limit: number): boolean {
  if (text.length > limit) showToast({ message: tooLongMessage(limit), failure: true });
  return text.length <= limit;
}

export function startEditing(task: TaskRef, place: Draft['place'], section?: string): void {
  const open = listWithDraft()?.draft;
  if (open?.current?.taskId === task.id) return open.change({ place, section });
  if (!dispatcher.commitDrafts()) return;
  const live = findTask(task.id) ?? task;
  if (isWithinLimit(live.raw, LONGEST_EDITED_LINE))
    openLists.listOf(task.id)?.draft.open(live, place, section);
}

export const typeInDraft = (typed: TypedText) => listWithDraft()?.draft.change({ typed });

/** For leaving an editor. False if its draft had to stay open. */
export const finishEditing = () => dispatcher.commitDrafts();

/** For Return and Done, which alone delete a task whose line was emptied. */
export function submitDraft(): void {
  const list = listWithDraft();
  if (list) dispatcher.commitDraft(list, true);
}

export const cancelEditing = () => listWithDraft()?.draft.close();
