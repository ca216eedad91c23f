import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import {
  BellIcon,
  CalendarIcon,
  CheckIcon,
  HourglassIcon,
  ListTodoIcon,
  RepeatIcon,
} from '../../icons/glyphs';
import { plural } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import { displayOf } from '../../todotxt/display/display';
import { clockLabel, dayHeading } from '../../todotxt/display/labels';
import { repeatLabel } from '../../todotxt/display/repeatLabels';
import { namesOf, parseLine } from '../../todotxt/line/taskLine';
import { Chip, IconChip, PriorityBadge, Warning } from '../Chip';

const MOST_NAMES = 8;

interface Props {
  /** The lines as they would be saved. */
  raws: string[];
  /** A word that is still being typed, which is too early to show or to warn of. */
  unfinished: string;
}

/** What the typed text means. */
export function LinePreview({ raws, unfinished }: Props) {
  const { today, region } = useCalendar();
  const task = parseLine(raws.length === 1 ? (raws[0] ?? '') : '', 0);
  const { completed, priority, due, reminder, start, rec } = task;
  const chips = [
    raws.length > 1 && <IconChip key="count" icon={ListTodoIcon} text={plural(raws.length, 'task')} />,
    completed && <IconChip key="x" icon={CheckIcon} text="Completed" />,
    priority && <PriorityBadge key="priority" priority={priority} />,
    due && <IconChip key="due" icon={CalendarIcon} text={dayHeading(due, today, region)} />,
    reminder && <IconChip key="rem" icon={BellIcon} text={clockLabel(reminder, region)} />,
    start && <IconChip key="t" icon={HourglassIcon} text={`Starts ${dayHeading(start, today, region)}`} />,
    rec && <IconChip key="rec" icon={RepeatIcon} text={repeatLabel(rec)} />,
    ...[...new Set(namesOf(task))]
      .filter((name) => name !== unfinished)
      .slice(0, MOST_NAMES)
      .map((name) => <Chip key={name} text={name} type={name[0] === '+' ? 'project' : 'context'} />),
    ...(unfinished ? [] : displayOf(task).warnings).map((text) => <Warning key={text} text={text} />),
  ].filter(Boolean);

  return chips.length ? <View style={[LAYOUT.chips, styles.preview]}>{chips}</View> : null;
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: 14, marginTop: -3 },
});
