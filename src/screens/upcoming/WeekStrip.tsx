import { useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { ChevronLeftIcon, ChevronRightIcon } from '../../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import {
  type Day,
  dateOf,
  daysBetween,
  monthOf,
  shiftDay,
  startOfWeek,
  weekdayOf,
  withDate,
} from '../../todotxt/dates/days';
import { LAST_DATE } from '../../todotxt/dates/repeatRule';
import { fullDateLabel, weekdayInitial } from '../../todotxt/display/labels';
import { type Agenda, loadOn } from '../../todotxt/views/agenda';
import { IconButton } from '../../ui/Button';
import { CardSlice } from '../../ui/Card';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { useTabRoom } from '../../ui/tabRoom';
import { shieldTaps } from '../../ui/underTheFinger';

const SWIPE = 24;

interface Props {
  agenda: Agenda;
  chosen: Day;
  onChoose(day: Day): void;
}

function DayCell({
  day,
  load,
  isChosen,
  onChoose,
}: {
  day: Day;
  load: number;
  isChosen: boolean;
  onChoose(day: Day): void;
}) {
  const palette = usePalette();
  const { today, region } = useCalendar();
  const isPast = day < today;
  const face = (
    <View style={[styles.face, isChosen && { backgroundColor: palette.accent }]}>
      <Label
        kind={isPast ? 'pastDay' : 'day'}
        tone={isChosen ? 'onFill' : isPast ? 'quiet' : day === today ? 'accent' : 'text'}
      >
        {dateOf(day)}
      </Label>
      <View style={styles.dots}>
        {Array.from({ length: load }, (_, dot) => (
          <View key={dot} style={[styles.dot, { backgroundColor: palette[isChosen ? 'onFill' : 'ring'] }]} />
        ))}
      </View>
    </View>
  );
  if (isPast)
    return (
      <View aria-hidden style={styles.cell}>
        {face}
      </View>
    );
  return (
    <Tap
      aria-label={fullDateLabel(day, today, region)}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onChoose(day)}
      style={styles.cell}
    >
      {face}
    </Tap>
  );
}

/** The chosen day's week, which pulls down to its month. A swipe or an arrow turns to the next. */
export function WeekStrip({ agenda, chosen, onChoose }: Props) {
  const { edge } = usePalette();
  const { today, region } = useCalendar();
  const hasOwnColumn = useTabRoom() === 'twoColumns';
  const [wantsMonth, setWantsMonth] = useState<boolean>();
  const showsMonth = wantsMonth ?? hasOwnColumn;
  const span = showsMonth ? 'month' : 'week';
  const firstOf = (day: Day) => (showsMonth ? withDate(day, 1) : startOfWeek(day, region.firstWeekday));

  const start = startOfWeek(firstOf(chosen), region.firstWeekday);
  const length = showsMonth ? Math.ceil((daysBetween(start, withDate(chosen, LAST_DATE)) + 1) / 7) * 7 : 7;
  const days = Array.from({ length }, (_, index) => shiftDay(start, index));
  const loads = loadOn(agenda, days);

  const turn = (by: number) => {
    const day = shiftDay(firstOf(chosen), by, showsMonth ? 'm' : 'w');
    onChoose(day < today ? today : day);
  };
  const show = (month: boolean) => {
    setWantsMonth(month);
    shieldTaps();
  };
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.hypot(dx, dy) > SWIPE / 2,
    onPanResponderRelease(_, { dx, dy }) {
      if (Math.abs(dx) > Math.max(SWIPE, Math.abs(dy))) turn(-Math.sign(dx));
      else if (Math.abs(dy) > SWIPE) show(dy > 0);
    },
  });

  const cells = days.map((day, index) =>
    showsMonth && monthOf(day) !== monthOf(chosen) ? (
      <View key={index} style={styles.cell} />
    ) : (
      <DayCell key={index} day={day} load={loads[index] ?? 0} isChosen={day === chosen} onChoose={onChoose} />
    ),
  );
  const arrow = { tone: 'quiet', size: 16, style: styles.control } as const;
  return (
    <View {...panHandlers} style={LAYOUT.shrink}>
      <CardSlice first last style={styles.card}>
        <View aria-hidden style={LAYOUT.row}>
          {days.slice(0, 7).map((day) => (
            <Label key={weekdayOf(day)} kind="weekday" tone="quiet" style={[styles.cell, LAYOUT.centredText]}>
              {weekdayInitial(day, region)}
            </Label>
          ))}
        </View>
        <View style={showsMonth ? styles.month : styles.oneWeek}>
          {Array.from({ length: length / 7 }, (_, week) => (
            <View key={week} style={styles.week}>
              {cells.slice(week * 7, week * 7 + 7)}
            </View>
          ))}
        </View>
        <View style={LAYOUT.row}>
          <IconButton
            {...arrow}
            label={`Previous ${span}`}
            icon={ChevronLeftIcon}
            disabled={firstOf(chosen) <= today}
            onPress={() => turn(-1)}
          />
          <Tap
            aria-label={showsMonth ? 'Show week' : 'Show month'}
            onPress={() => show(!showsMonth)}
            style={[LAYOUT.fill, LAYOUT.centred, styles.control]}
          >
            <View style={[styles.handle, { backgroundColor: edge }]} />
          </Tap>
          <IconButton {...arrow} label={`Next ${span}`} icon={ChevronRightIcon} onPress={() => turn(1)} />
        </View>
      </CardSlice>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a swipe for its own scrolling, or select the numbers.
  card: {
    flexShrink: 1,
    paddingTop: 10,
    paddingHorizontal: 6,
    ...Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  oneWeek: { height: TOUCH },
  // Every month has one height, so that the arrows stay under the finger. On a low screen its weeks close up.
  month: { height: 6 * TOUCH, flexShrink: 1 },
  week: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CONTROL_RADIUS },
  face: {
    minWidth: 36,
    height: TOUCH,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: CONTROL_RADIUS,
  },
  dots: { flexDirection: 'row', gap: 2, height: 4 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  control: { minWidth: '14.28%', minHeight: TOUCH, marginTop: -6 },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
