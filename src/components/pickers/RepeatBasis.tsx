import { useCalendar } from '../../data/calendar';
import { dateLabel } from '../../todotxt/labels';
import { setRecurrence } from '../../todotxt/lineEdits';
import { comingDates } from '../../todotxt/recurrence';
import type { Recurrence } from '../../todotxt/spelling';
import { parseLine } from '../../todotxt/taskLine';
import { Label } from '../Label';
import { Choices } from '../Pill';

const BASES = [
  [true, 'From due date'],
  [false, 'From completion'],
] as const;

interface Props {
  raw: string;
  rec: Recurrence;
  onChange(rec: Recurrence): void;
}

/** What a repeat counts from, and the dates that follow from it. */
export function RepeatBasis({ raw, rec, onChange }: Props) {
  const { today, region } = useCalendar();
  const dates = comingDates(parseLine(setRecurrence(raw, rec), 0), today);
  return (
    <>
      <Choices
        label="Counted"
        options={BASES}
        value={rec.strict}
        onChoose={(strict) => onChange({ ...rec, strict })}
      />
      <Label
        kind="due"
        tone="quiet"
      >{`Next: ${dates.map((day) => dateLabel(day, today, region)).join(' · ')}`}</Label>
    </>
  );
}
