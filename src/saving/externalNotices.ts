/** What to offer and ask after an outside change. */
import { subtract } from '../lib/collections';
import { refOf } from '../todotxt/commands/edits';
import { type TaskLine, rawsOf } from '../todotxt/line/taskLine';
import { wordStart } from '../todotxt/line/tokens';
import { type Alignment, align } from './merge/align';
import { type LostChange, findLostChanges } from './merge/lostChanges';
import type { OurWork } from './merge/merge';
import type { WriterContext } from './writerContext';
import { type Notices, joinNotices } from './writerState';

/** A write can be cut off inside a line, and what is left of that line may then be edited elsewhere. */
function cutOffLine(written: readonly TaskLine[], raws: readonly string[]): LostChange[] {
  const { edited, gone } = align(written, raws);
  const last = written.findLast(({ id }) => !gone.has(id) || gone.get(id)?.lookalike);
  const rest = last && (edited.get(last.id)?.now ?? gone.get(last.id)?.lookalike);
  if (!rest || rest.raw.includes(last.raw.slice(wordStart(last.raw, last.raw.length)))) return [];
  return [{ raw: last.raw, base: rest.raw, lookalike: refOf(rest) }];
}

const countOpen = (lines: readonly TaskLine[]) =>
  lines.reduce((count, { completed }) => count + Number(!completed), 0);

export function offersAfter(
  context: WriterContext,
  known: readonly TaskLine[],
  theirs: Alignment,
  work: OurWork,
  archived: readonly TaskLine[],
): LostChange[] {
  const { unconfirmedWrite, notices } = context.state;
  const removed = [...theirs.gone.values()].flatMap(({ was, archivedAs, impliedTick, lookalike }) =>
    (archivedAs ?? impliedTick ?? lookalike) ? [] : was,
  );
  // After a write that may have been cut off, it can be that write which removed them.
  const mayBeCutOff = !!unconfirmedWrite && !context.files.todo.folder.atomic;
  const offered = new Set(notices.lostChanges.flatMap(({ task, raw }) => (task && raw ? task.id : [])));
  const lost = findLostChanges(theirs, {
    recent: context.lastDaysHistory(),
    archived,
    unsaved: work.changed,
    isOffered: (id) => offered.has(id),
    offerAll: mayBeCutOff || countOpen(removed) * 2 > countOpen(known),
  });
  const cutOff = mayBeCutOff ? cutOffLine(unconfirmedWrite.lines, rawsOf(theirs.lines)) : [];
  return lost.concat(cutOff.filter(({ raw }) => !lost.some((change) => change.raw === raw)));
}

/** Adds the news to `notices`, which are those of `earlier` that the outside change has left standing. */
export function withExternalNews(
  earlier: Notices,
  notices: Notices,
  news: Omit<Notices, 'unreadableEdits'>,
): Notices {
  // A card whose line is on offer is needed again once that is brought back.
  const waiting = subtract(earlier.disputes, notices.disputes).filter(
    ({ ours, lookalike }) =>
      lookalike && news.lostChanges.some((lost) => !lost.task && !lost.lookalike && lost.raw === ours.raw),
  );
  const hasNews = news.external || news.disputes.length || news.lostChanges.length;
  return hasNews ? joinNotices(notices, { ...news, disputes: news.disputes.concat(waiting) }) : notices;
}
