import { useCalendar } from '../data/calendar';
import { moveToToday } from '../data/taskActions';
import { useTaskList } from '../data/taskList';
import { SunIcon } from '../icons/glyphs';
import { clip, displayOf } from '../todotxt/display/display';
import { dayInSentence, fullDateLabel } from '../todotxt/display/labels';
import { OVERDUE, type Section, nextDue } from '../todotxt/views/sections';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from './list/ListScreen';

const actionFor = ({ key, lines }: Section) =>
  key === OVERDUE ? { label: 'Move to today', onPress: () => moveToToday(lines) } : undefined;

function AllClear() {
  const { today, region } = useCalendar();
  const next = nextDue(
    useTaskList((state) => state.arranged),
    today,
  );
  const text = next?.due
    ? `Enjoy your day. Next up is “${clip(displayOf(next).title, 80)}”, due ${dayInSentence(next.due, today, region)}.`
    : 'Nothing is due, now or later. Enjoy your day.';
  return <EmptyState icon={SunIcon} tone="done" title="All clear for today" text={text} />;
}

export function TodayScreen() {
  const { today, region } = useCalendar();
  const date = fullDateLabel(today, today, region);
  return <ListScreen list="today" title="Today" note={date} empty={<AllClear />} actionFor={actionFor} />;
}
