import { clockOf } from '../todotxt/dates/days';
import { clockLabel } from '../todotxt/display/labels';
import { useCalendar } from './calendar';
import { useTaskList } from './taskList';

/** Such as "Notes · saved 14:02". */
export function useSaveStatus() {
  const region = useCalendar((calendar) => calendar.region);
  const label = useTaskList((state) => state.folder?.label);
  const savedAt = useTaskList((state) => state.savedAt);
  const failing = useTaskList((state) => !!state.saveFailure);
  const saved = savedAt ? `saved ${clockLabel(clockOf(savedAt), region)}` : 'saved';
  return { failing, text: `${label} · ${failing ? 'not saved' : saved}` };
}
