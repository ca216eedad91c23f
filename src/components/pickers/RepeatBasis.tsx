import { useCalendar } from '../../data/calendar';
import { comingDates } from '../../todotxt/dates/recurrence';
import type { Recurrence } from '../../todotxt/dates/repeatRule';
import { setRecurrence } from '../../todotxt/dates/scheduleEdits';
import { dateLabel } from '../../todotxt/display/labels';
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
  const dates = comingDates(parseLine(setRecurrence(raw, rec, today), 0), today).map((day) =>
    dateLabel(day, today, region),
  );
  return (
    <>
      <Choices
        label="Counted"
        options={BASES}
        value={rec.strict}
        onChoose={(strict) => onChange({ ...rec, strict })}
      />
      <Label kind="due" tone="quiet">
        {dates.length ? `Next: ${dates.join(' · ')}` : 'This is the last one'}
      </Label>
    </>
  );
}
