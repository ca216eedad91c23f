/** The days to come, for Upcoming. */
import { addToGroup } from '../../lib/collections';
import { type Day, daysBetween, shiftDay } from '../dates/days';
import { laterOccurrences } from '../dates/recurrence';
import type { TaskLine } from '../line/taskLine';
import type { Section } from './sections';
import { type SortOrder, sortWithinDay } from './sorting';

/** A task on a day that is not its due day: the day that it starts, or a later occurrence of its repeat. */
export type AgendaLine = TaskLine & { standsFor?: 'start' | 'repeat' };

export interface DayRange {
  from: Day;
  to: Day;
}

export interface Agenda {
  today: Day;
  /** What is due or starts on each day from today on. */
  byDay: Map<Day, AgendaLine[]>;
  repeats: TaskLine[];
}

export const isUpcoming = ({ completed, hidden, due, start }: TaskLine, today: Day) =>
  !completed && !hidden && (due ?? start ?? today) > today;

export function agendaOf(tasks: readonly TaskLine[], today: Day): Agenda {
  const agenda: Agenda = { today, byDay: new Map(), repeats: [] };
  for (const task of tasks) {
    const { completed, hidden, due, start, rec } = task;
    if (completed || hidden || !(due ?? start)) continue;
    if (due && due >= today) addToGroup(agenda.byDay, due, task);
    if (start && start >= today && start !== due)
      addToGroup(agenda.byDay, start, { ...task, standsFor: 'start' });
    if (rec) agenda.repeats.push(task);
  }
  return agenda;
}

/** Repeats go on for ever, so their later occurrences are only ever worked out for a range of days. */
function occurrencesIn({ repeats, today }: Agenda, { from, to }: DayRange): Map<Day, AgendaLine[]> {
  const byDay = new Map<Day, AgendaLine[]>();
  for (const task of repeats) {
    if ((task.due ?? task.start ?? to) >= to) continue;
    const line: AgendaLine = { ...task, standsFor: 'repeat' };
    for (const day of laterOccurrences(task, today, from)) {
      if (day > to) break;
      addToGroup(byDay, day, line);
    }
  }
  return byDay;
}

/** A section for each day from `first` on that has something, and for `chosen` in any case. Titles are left to the screen. */
export function agendaSections(
  agenda: Agenda,
  first: Day,
  chosen: Day | null,
  inView: DayRange,
  order: SortOrder,
): Section<AgendaLine>[] {
  const occurrences = occurrencesIn(agenda, inView);
  return [...new Set([chosen ?? '', ...agenda.byDay.keys(), ...occurrences.keys()])]
    .filter((day) => day >= first)
    .sort()
    .map((day) => {
      const lines = (agenda.byDay.get(day) ?? []).concat(occurrences.get(day) ?? []);
      return {
        key: day,
        title: day,
        lines: day >= inView.from && day <= inView.to ? sortWithinDay(lines, order) : lines,
      };
    });
}

const SCREENFUL = 40;
const MOST_DAYS_IN_VIEW = 62;

/** The days that a screenful of the agenda can span, with `day` at its top. */
export function daysInViewFrom(agenda: Agenda, day: Day): DayRange {
  let to = day;
  for (let rows = 0, days = 0; rows < SCREENFUL && days < MOST_DAYS_IN_VIEW; days++) {
    to = shiftDay(to, 1);
    rows += (agenda.byDay.get(to)?.length ?? 0) + agenda.repeats.length / MOST_DAYS_IN_VIEW;
  }
  // The days just above count too, so that scrolling back finds them filled in.
  return { from: shiftDay(day, -Math.ceil(daysBetween(day, to) / 4)), to };
}

const MOST_DOTS = 3;

/** From 0 to 3 for each of `days`, which are in order. */
export function loadOn(agenda: Agenda, days: readonly Day[]): number[] {
  const listed = (day: Day) => agenda.byDay.get(day)?.length ?? 0;
  const light = days.filter((day) => day >= agenda.today && listed(day) < MOST_DOTS);
  const occurrences = light[0] ? occurrencesIn(agenda, { from: light[0], to: light.at(-1)! }) : null;
  return days.map((day) => Math.min(MOST_DOTS, listed(day) + (occurrences?.get(day)?.length ?? 0)));
}
