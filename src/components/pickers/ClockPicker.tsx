import { useState } from 'react';
import { useCalendar } from '../../data/calendar';
import { closeSheet } from '../../data/sheets';
import { changeSettings, useSettings } from '../../data/stored/settings';
import { LAYOUT } from '../../theme/layout';
import { type Clock, makeClock } from '../../todotxt/dates/days';
import { clockLabel, hourLabel } from '../../todotxt/display/labels';
import { Button } from '../../ui/Button';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ScreenActions } from '../../ui/Screen';
import type { Action } from '../../ui/SectionTitle';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, step) => [step * 5, makeClock(0, step * 5).slice(2)] as const);

interface Props {
  value: Clock | null;
  onPick(clock: Clock): void;
  /** Answers that are no time, such as Off. */
  others: Action[];
}

export function ClockPicker({ value, onPick, others }: Props) {
  const region = useCalendar((calendar) => calendar.region);
  const [hour, setHour] = useState(Number(value?.slice(0, 2) ?? 9));
  const [minute, setMinute] = useState(Number(value?.slice(3) ?? 0));
  const clock = makeClock(hour, minute);
  const hours = HOURS.map((each) => [each, hourLabel(makeClock(each, 0), region)] as const);
  const columns = hours.some(([, label]) => label.length > 3) ? 4 : 6;
  return (
    <>
      <PickerGroup title="Hour">
        <Choices
          label="Hour"
          columns={columns}
          options={hours}
          value={hour}
          onChoose={(each) => setHour(each)}
        />
      </PickerGroup>
      <PickerGroup title="Minute">
        <Choices
          label="Minute"
          columns={6}
          options={MINUTES}
          value={minute}
          onChoose={(each) => setMinute(each)}
        />
      </PickerGroup>
      <ScreenActions>
        {others.map((other) => (
          <Button key={other.label} {...other} style={LAYOUT.grow} />
        ))}
        <Button
          solid
          label={`Set ${clockLabel(clock, region)}`}
          onPress={() => onPick(clock)}
          style={LAYOUT.grow}
        />
      </ScreenActions>
    </>
  );
}

export function DefaultReminderPicker() {
  const value = useSettings((settings) => settings.defaultReminder);
  const pick = (defaultReminder: Clock | null) => {
    changeSettings({ defaultReminder });
    closeSheet();
  };
  return <ClockPicker value={value} onPick={pick} others={[{ label: 'Off', onPress: () => pick(null) }]} />;
}
