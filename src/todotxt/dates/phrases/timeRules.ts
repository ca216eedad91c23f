/** Words for a time of day. Days are read first, so a `\0` beside a match is a day or a repeat. */
import { type Clock, clockOf, dayOf, makeClock } from '../days';
import { type Meaning, type PhraseRule, phraseRule } from './phraseRule';
import { COUNT, NUMBER, countOf } from './vocabulary';

const AT = '(?:(?:at|@|around|by) )';
const MINUTES = String.raw`(?:[:.]([0-5]\d))?`;
const HALF_DAY = String.raw` ?([ap])(?:m|\.m\.?)`;

function clockAt(hourWord: string, minutes = '0', half?: string): Meaning | 'unclear' {
  const hour = /^0+$/.test(hourWord) ? 0 : countOf(hourWord);
  if (hour > (half ? 12 : 23) || (half && !hour)) return 'unclear';
  if (half) return { clock: makeClock((hour % 12) + (half === 'p' ? 12 : 0), Number(minutes)) };
  return { clock: makeClock(hour, Number(minutes)), isHalfDayOpen: hour <= 12 && !hourWord.startsWith('0') };
}

/** "at 5 Elm Road" and "at 3 for a pound" are no times. */
const endsThere = (after: string) =>
  /^[\s.,!?]*($|[\0\x01]|(on|with|to|about|in the|at night|sharp|until|starting)\b)/.test(after);

/** These cannot be taken for part of a date, so they are read before days are. */
export const SURE_TIME_RULES: PhraseRule[] = [
  phraseRule(`in (half an|${COUNT}) ?(hour|hr|h|minute|min)s?`, ([count = '', unit = ''], { now }) => {
    const then = new Date(
      now.getTime() + (count === 'half an' ? 0.5 : countOf(count)) * (unit.startsWith('h') ? 60 : 1) * 60_000,
    );
    return { day: dayOf(then), clock: clockOf(then) };
  }),
  // Of a span of hours only the start could be kept, and its end would be lost with the words.
  phraseRule(
    String.raw`\d\d?(?:[:.]\d\d)?(?: ?[ap]m)?(?: ?[-–] ?| to | or | and | until | till )\d\d?(?:(?:[:.]\d\d)? ?[ap]m|:\d\d)`,
    () => 'unclear',
  ),
  phraseRule(`${AT}?(${NUMBER})${MINUTES}${HALF_DAY}`, ([hour = '', minutes, half]) =>
    clockAt(hour, minutes, half),
  ),
  phraseRule(`${AT}?(half|quarter) (past|to) (${NUMBER})`, ([part, side, hour = '']) =>
    side === 'past'
      ? clockAt(hour, part === 'half' ? '30' : '15')
      : clockAt(String(countOf(hour) - 1 || 12), '45'),
  ),
  phraseRule(`${AT}?(${NUMBER}) ?o['’]?clock`, ([hour = '']) => clockAt(hour)),
];

export const OTHER_TIME_RULES: PhraseRule[] = [
  phraseRule(`(${AT})?(?:12 )?(noon|midday|midnight)`, ([at, word], { before, after }) =>
    // Midnight is the end of the day that is named, which is the last minute that the day has.
    at || /\0[ ,]*$/.test(before) || /^[ ,]*(on )?\0/.test(after)
      ? { clock: word === 'midnight' ? '23:59' : '12:00' }
      : null,
  ),
  phraseRule(
    String.raw`(${AT})?(\d\d?)([:.])([0-5]\d)`,
    ([at, hour = '', separator, minutes], { before, after }) => {
      const isBesideDay = /\0[ ,]*$/.test(before) || (separator === ':' && /^[ ,]*(on )?\0/.test(after));
      // "John 3:16", "the 9:45 train" and "10.30" for a price.
      const looksLikeOne =
        separator === ':' &&
        (hour.length === 2 || Number(minutes) % 5 === 0) &&
        !/\b(the|ratio|score|verse|scale) $/.test(before);
      return (at && (separator === ':' || endsThere(after))) ||
        (isBesideDay && (looksLikeOne || separator === '.')) ||
        (looksLikeOne && (endsThere(after) || !before.trim()))
        ? clockAt(hour, minutes)
        : null;
    },
  ),
  phraseRule(`(?:at|@) (${NUMBER})`, ([hour = ''], { before, after }) => {
    if (
      /\b(look|looking|priced|set|stop|aim|valued|capped|oven|thermostat) $/.test(before) ||
      countOf(hour) > 23
    )
      return null;
    return endsThere(after) || !before.replace(/[\0\s]/g, '')
      ? clockAt(hour)
      : /\0 $/.test(before)
        ? 'unclear'
        : null;
  }),
  phraseRule('(in the |at )?(morning|afternoon|evening|night)s?', ([lead, part], { before }) =>
    /\0 $/.test(before) || (lead && before.includes('\0'))
      ? { partOfDay: part as Meaning['partOfDay'] }
      : null,
  ),
];

/** The hour of a time given without am or pm. "At 3" means the afternoon, unless the words say otherwise. */
export function settledClock(
  { clock, isHalfDayOpen, partOfDay }: Meaning,
  text: string,
): Clock | undefined | 'unclear' {
  if (!clock) return undefined;
  const hour = Number(clock.slice(0, 2));
  // The small hours of "friday night" belong to Saturday.
  if (partOfDay === 'night' && (hour < 5 || hour === 12)) return 'unclear';
  if (!isHalfDayOpen || hour === 12) return clock;
  if (!partOfDay && /\b(flight|fly|train|ferry|airport|taxi)\b/.test(text)) return 'unclear';
  const isMorning = partOfDay
    ? partOfDay === 'morning'
    : /\b(breakfast|wake|alarm|get up)\b/.test(text) ||
      (hour > 6 && !/\b(dinner|supper|drinks|party|cinema|movie|concert|pub|bed)\b/.test(text));
  return isMorning ? clock : makeClock(hour + 12, Number(clock.slice(3)));
}
