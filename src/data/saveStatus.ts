import { plural } from '../lib/text';
import type { ListState } from '../lists/openList';
import { changesBetween } from '../saving/merge/changes';
import { clockOf } from '../todotxt/dates/days';
import { type Region, clockLabel } from '../todotxt/display/labels';
import { useCalendar } from './calendar';
import { listWithId, useCurrentList } from './listStates';

export const countUnsaved = ({ savedLines, lines }: Pick<ListState, 'savedLines' | 'lines'>) =>
  changesBetween(savedLines, lines).length;

function statusWords(list: ListState, region: Region): string {
  const { status } = list;
  if (status.kind === 'loading') return 'reading';
  if (status.kind === 'ready')
    return status.savedAt ? `saved ${clockLabel(clockOf(status.savedAt), region)}` : 'saved';
  const unsaved = countUnsaved(list);
  const words = { offline: 'offline', notSaved: 'not saved', unreadable: 'out of reach' }[status.kind];
  return unsaved ? `${words}, ${plural(unsaved, 'edit')} waiting` : words;
}

export const isInTrouble = ({ status: { kind } }: ListState) => kind !== 'ready' && kind !== 'loading';

/** Such as "Notes · saved 14:02". */
export const statusLine = (list: ListState, region: Region) =>
  `${listWithId(list.record.id)?.folders.todo.label} · ${statusWords(list, region)}`;

export function useSaveStatus() {
  const region = useCalendar((calendar) => calendar.region);
  return { failing: useCurrentList(isInTrouble), text: useCurrentList((list) => statusLine(list, region)) };
}
