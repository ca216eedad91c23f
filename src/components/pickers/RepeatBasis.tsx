import { useCalendar } from '../../data/calendar';
import { comingDates } from '../../todotxt/dates/recurrence';
import type { Recurrence } from '../../todotxt/dates/spelling';
import { dateLabel } from '../../todotxt/display/labels';
import { setRecurrence } from '../../todotxt/line/lineEdits';
import { parseLine } from '../../todotxt/line/taskLine';
import { Label } from '../../ui/Label';
import { Choices } from '../../ui/Pill';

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
