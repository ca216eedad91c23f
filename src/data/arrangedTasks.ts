/** What the tabs are arranged from. It trails the lists until the user pauses, so that no row moves under a finger. */
import { create } from 'zustand';
import type { ListState } from '../lists/openList';
import { tasksInToday } from '../lists/syncRemindersAndWidgets';
import { eachDifference } from '../saving/merge/changes';
import { FRESH_STATE } from '../saving/writerState';
import type { TaskLine } from '../todotxt/line/taskLine';
import { useFinger } from '../ui/underTheFinger';
import { useListStates } from './listStates';

export type ArrangedList = Pick<ListState, 'record' | 'lines'>;

interface Arranged {
  lists: readonly ArrangedList[];
  currentId: string;
  /** The current list's tasks. */
  current: readonly TaskLine[];
  /** The tasks of every list that Today covers. */
  inToday: readonly TaskLine[];
  /** What the held rows read by now. */
  changed: ReadonlyMap<number, TaskLine>;
  /** The task that was just added, until its row has flashed. */
  newest: number | null;
}

const NO_CHANGES: Arranged['changed'] = new Map();
const FLASH_WITHIN_MS = 1500;

export const useArranged = create<Arranged>(() => ({
  lists: [],
  currentId: '',
  current: [],
  inToday: [],
  changed: NO_CHANGES,
  newest: null,
}));

function rearrange() {
  const { all, current } = useListStates.getState();
  const { lists, currentId } = useArranged.getState();
  const hasSameLists =
    current?.record.id === currentId &&
    all.length === lists.length &&
    all.every(({ record }, index) => record === lists[index]?.record);
  const linesOfList = ({ status, lines }: ListState) =>
    status.kind === 'loading' ? FRESH_STATE.lines : lines;
  if (!current || (hasSameLists && all.every((list, index) => linesOfList(list) === lists[index]?.lines)))
    return;

  if (hasSameLists && useFinger.getState().isHolding && useArranged.getState().current.length) {
    const changed = new Map<number, TaskLine>();
    all.forEach(({ lines }, index) =>
      eachDifference(lists[index]!.lines, lines, (_, __, now) => now && changed.set(now.id, now)),
    );
    return useArranged.setState({ changed });
  }
  const arranged = all.map((list) => ({ record: list.record, lines: linesOfList(list) }));
  useArranged.setState({
    lists: arranged,
    currentId: current.record.id,
    current: linesOfList(current),
    inToday: tasksInToday(arranged),
    changed: NO_CHANGES,
  });
}

export function keepTasksArranged(): void {
  useListStates.subscribe(rearrange);
  useFinger.subscribe(({ isHolding }) => isHolding || rearrange());
  rearrange();
}

let flashTimer: ReturnType<typeof setTimeout> | undefined;

export function flashRow(id: number): void {
  useArranged.setState({ newest: id });
  clearTimeout(flashTimer);
  flashTimer = setTimeout(() => useArranged.setState({ newest: null }), FLASH_WITHIN_MS);
}
