import { useEffect } from 'react';
import { idsOf, postponeTasks } from '../data/actions/taskActions';
import { useArranged } from '../data/arrangedTasks';
import { useCalendar } from '../data/calendar';
import { useListStates } from '../data/listStates';
import { openLists } from '../data/services';
import { changePrefs, flipSection, useCurrentPrefs } from '../data/stored/listPrefs';
import { countedIn } from '../data/tabView';
import { SunIcon } from '../icons/glyphs';
import { clip } from '../lib/text';
import { displayOf } from '../todotxt/display/display';
import { dayInSentence, fullDateLabel } from '../todotxt/display/labels';
import { OVERDUE, type Section, nextDue, todaySections } from '../todotxt/views/sections';
import { EmptyState } from '../ui/EmptyState';
import { useInView } from '../ui/inView';
import { ListScreen } from './list/ListScreen';
import { useTabContent } from './list/useTabContent';

const actionFor = ({ key, lines }: Section) =>
  key === OVERDUE ? { label: 'Move to today', onPress: () => postponeTasks(idsOf(lines), 0) } : undefined;

function AllClear() {
  const { today, region } = useCalendar();
  const next = nextDue(
    useArranged(({ inToday }) => inToday),
    today,
  );
  const text = next?.due
    ? `Enjoy your day. Next up is “${clip(displayOf(next).title, 80)}”, due ${dayInSentence(next.due, today, region)}.`
    : 'Nothing is due, now or later. Enjoy your day.';
  return <EmptyState icon={SunIcon} tone="done" title="All clear for today" text={text} />;
}

/** A folded Overdue opens again when more tasks become overdue, so that none goes unseen. */
function useOverdueUnfolding(count: number) {
  const isFolded = useCurrentPrefs(({ flippedSections }) => flippedSections.includes(`today ${OVERDUE}`));
  const seen = useCurrentPrefs(({ overdueSeen }) => overdueSeen);
  // Out of view, the count may date from before the lists were read.
  const inView = useInView();
  const isKnown = useListStates(
    ({ all }) => inView && openLists.areAllOpen && all.every(({ status }) => status.kind !== 'loading'),
  );
  useEffect(() => {
    if (!isKnown || count === seen) return;
    if (isFolded && count > seen) flipSection('today', OVERDUE);
    changePrefs(() => ({ overdueSeen: count }));
  }, [isKnown, isFolded, count, seen]);
}

export function TodayScreen() {
  const region = useCalendar((calendar) => calendar.region);
  const content = useTabContent('today');
  const { tasks, found, arrangement, today } = content;
  useOverdueUnfolding(countedIn('today', tasks, today).filter(({ due }) => due && due < today).length);
  return (
    <ListScreen
      content={content}
      sections={todaySections(found, arrangement, today)}
      title="Today"
      note={fullDateLabel(today, today, region)}
      day={today}
      empty={<AllClear />}
      actionFor={actionFor}
    />
  );
}
