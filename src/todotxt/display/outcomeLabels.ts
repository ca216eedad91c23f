/** What a change did, or why it was refused, for toasts and Recent changes. */
import { clip, plural } from '../../lib/text';
import type { Outcome, OutcomeKind, Refusal, RefusalReason } from '../commands/command';
import type { Day } from '../dates/days';
import { shortTitle } from './display';
import { type Region, dateLabel, dayInSentence } from './labels';

export interface Wording {
  today: Day;
  region: Region;
  nameOfList(id: string): string;
}

const SETTLED: Record<string, string> = {
  theirs: 'Used their line for',
  both: 'Kept both lines for',
  ours: 'Made one task of',
};

export function outcomeLabel(
  { kind, count, title, day, value }: Outcome,
  { today, region, nameOfList }: Wording,
): string {
  const what = count === 1 ? title : plural(count, 'task');
  const labels: Record<OutcomeKind, string> = {
    added: `Added ${what}`,
    completed: `Completed ${what}`,
    reopened: `Reopened ${what}`,
    deleted: `Deleted ${what}`,
    edited: `Edited ${what}`,
    dated: day ? `Moved ${what} to ${dayInSentence(day, today, region)}` : `Took the date off ${what}`,
    prioritised: value ? `Gave ${what} priority ${value}` : `Took the priority off ${what}`,
    named: `Refiled ${what}`,
    renamed: `Renamed ${title} to ${value}`,
    skipped: `Skipped ${what}`,
    archived: `Archived ${what}`,
    moved: `Moved ${what} to ${nameOfList(value ?? '')}`,
    received: `Moved ${what} between lists`,
    restored: 'Restored an earlier version',
    broughtBack: count === 1 ? `Brought back ${title}` : `Brought back ${count} changes`,
    merged: `Merged ${plural(count, 'change')} from a conflict copy`,
    settled: `${SETTLED[value ?? '']} ${what}`,
    undone: title ? `Undid the change to ${what}` : 'Undid the change',
    redone: title ? `Redid the change to ${what}` : 'Redid the change',
    external: 'Changed elsewhere',
  };
  return labels[kind];
}

/** What a tick or a skip means for its repeat; empty otherwise. */
export function repeatNote(
  { kind, count, day, wasLast, skippedDays = [] }: Outcome,
  { today, region }: Wording,
): string {
  if (count !== 1 || (kind !== 'completed' && kind !== 'skipped')) return '';
  if (!day) return wasLast ? 'That was the last one' : '';
  const [first, ...others] = skippedDays.map((skipped) => dateLabel(skipped, today, region));
  const skipped = others.length > 1 ? `${first} to ${others.at(-1)}` : [first, ...others].join(' and ');
  return `Next one is due ${dayInSentence(day, today, region)}${first ? `, skipping ${skipped}` : ''}`;
}

export function refusalLabel({ refusal, title }: Refusal): string {
  const task = title || 'That task';
  const labels: Record<RefusalReason, string> = {
    changedElsewhere: `${task} has since changed elsewhere, so it was left as it is.`,
    removedElsewhere: `${task} has since been removed elsewhere, so nothing was changed.`,
    completedElsewhere: `${task} was already completed elsewhere.`,
    archivedElsewhere: `${task} has since been archived elsewhere, so nothing was changed.`,
    changedSince: `${task} has changed since, so it was left as it is.`,
    copyEdited: `Not undone: the next copy of ${task} has been edited since.`,
    noWords: 'Say what is to be done, too.',
    lastOccurrence: `${task} has no later date to skip to.`,
    alreadyThere: `${task} already repeats in your list.`,
    tooLarge: `That would take ${title} over the 20 MB limit.`,
  };
  return labels[refusal];
}

/** Names the first tasks, and counts the rest. */
export function titlesLabel(raws: readonly string[]): string {
  const titles = [...new Set(raws.slice(0, 20).map((raw) => `“${clip(shortTitle(raw), 32)}”`))];
  const others = raws.length > 20 ? raws.length - 2 : titles.length - 2;
  return others > 0 ? `${titles.slice(0, 2).join(', ')} and ${others} more` : titles.join(' and ');
}
