import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { AgendaScrolling } from '../components/list/TaskSections';
import { useCalendar } from '../data/calendar';
import { useDraft } from '../data/editing';
import { useIsLoaded } from '../data/listStates';
import { currentCapture } from '../data/stored/captureDrafts';
import { CalendarDaysIcon } from '../icons/glyphs';
import { realTiming } from '../lib/timing';
import { type Day, daysBetween, shiftDay } from '../todotxt/dates/days';
import { readDay } from '../todotxt/dates/spelling';
import { dayWithDate, monthLabel } from '../todotxt/display/labels';
import { agendaOf, agendaSections, daysInViewFrom } from '../todotxt/views/agenda';
import type { Section } from '../todotxt/views/sections';
import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { type Action, SectionTitle } from '../ui/SectionTitle';
import { ListScreen } from './list/ListScreen';
import { useTabContent } from './list/useTabContent';
import { WeekStrip } from './upcoming/WeekStrip';

// The list reports its position on the way to a chosen day, and that must not change the choice.
const JUMP_MS = 400;

const NOTHING_AHEAD = (
  <EmptyState
    icon={CalendarDaysIcon}
    title="Nothing coming up"
    text="Tasks that are due after today show here, day by day. Add one below."
  />
);

interface Position {
  chosen: Day;
  /** The agenda begins tomorrow, until today is asked for. */
  showsToday: boolean;
  /** The first of the days for which later occurrences are worked out. It moves in steps, not at every scroll. */
  viewFrom: Day;
  jumpTo: Day | null;
}

function DayTitle({ section, action }: { section: Section; action?: Action }) {
  const { today, region } = useCalendar();
  return (
    <>
      <SectionTitle title={dayWithDate(section.key, today, region)} action={action} />
      {!section.lines.length && (
        <Label kind="small" tone="quiet" style={styles.nothing}>
          Nothing is due.
        </Label>
      )}
    </>
  );
}

/** Tomorrow, unless something was being typed for another day. */
function firstPosition(today: Day): Position {
  const tomorrow = shiftDay(today, 1);
  const { tab, day, typed } = currentCapture();
  const { draft } = useDraft.getState();
  const resumed =
    draft?.place === 'upcoming' ? draft.section : tab === 'upcoming' && typed.text ? day : undefined;
  const chosen = readDay(resumed) ?? tomorrow;
  return {
    chosen,
    showsToday: chosen === today,
    viewFrom: chosen,
    jumpTo: chosen === tomorrow ? null : chosen,
  };
}

export function UpcomingScreen() {
  const region = useCalendar((calendar) => calendar.region);
  const { height } = useWindowDimensions();
  const content = useTabContent('upcoming');
  const { found, arrangement, query, today } = content;
  const [position, setPosition] = useState(() => firstPosition(today));
  const [lastToday, setLastToday] = useState(today);
  if (today !== lastToday) {
    setLastToday(today);
    if (position.chosen <= today) setPosition(firstPosition(today));
  }
  const { jumpTo, viewFrom, showsToday } = position;
  const chosen = position.chosen < today ? today : position.chosen;

  const loaded = useIsLoaded();
  useEffect(() => {
    if (jumpTo && loaded)
      return realTiming.after(JUMP_MS, () => setPosition((now) => ({ ...now, jumpTo: null })));
  }, [jumpTo, loaded]);

  const agenda = useMemo(() => agendaOf(found, today), [found, today]);
  const inView = useMemo(() => daysInViewFrom(agenda, viewFrom), [agenda, viewFrom]);
  const startsToday = showsToday || chosen === today || !!query;
  const sections = useMemo(() => {
    const first = shiftDay(agenda.today, startsToday ? 0 : 1);
    const isEmpty = !agenda.byDay.size && !agenda.repeats.length;
    return isEmpty ? [] : agendaSections(agenda, first, query ? null : viewFrom, inView, arrangement);
  }, [agenda, startsToday, query, viewFrom, inView, arrangement]);

  const choose = (day: Day) =>
    setPosition({ chosen: day, showsToday: showsToday || day === today, viewFrom: day, jumpTo: day });
  const scrolling: AgendaScrolling = {
    jumpTo,
    onTopItem({ section: { key: day } }) {
      if (jumpTo || day === chosen) return;
      const isWellInView =
        day >= viewFrom && daysBetween(viewFrom, day) * 3 < daysBetween(viewFrom, inView.to);
      setPosition({ ...position, chosen: day, viewFrom: isWellInView ? viewFrom : day });
    },
    renderTitle: (section, action) => <DayTitle section={section} action={action} />,
    // Room for the last day to reach the top.
    footer: <View style={{ height: Math.max(0, height - 460) }} />,
  };
  return (
    <ListScreen
      content={content}
      sections={sections}
      title="Upcoming"
      note={monthLabel(chosen, today, region)}
      day={chosen}
      empty={NOTHING_AHEAD}
      calendar={<WeekStrip agenda={agenda} chosen={chosen} onChoose={choose} />}
      agenda={scrolling}
    />
  );
}

const styles = StyleSheet.create({
  nothing: { paddingHorizontal: 18, paddingBottom: 4 },
});
