import { Platform } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { turnRemindersOn, useReminderPermission } from '../../data/reminderPermission';
import { changeSettings, useSettings } from '../../data/stored/settings';
import { openSheet } from '../../data/sheets';
import { reminders } from '../../device/reminders';
import { AlarmClockIcon, AppWindowIcon, BellIcon, BellOffIcon, ClockIcon } from '../../icons/glyphs';
import { clockLabel } from '../../todotxt/display/labels';
import { Banner } from '../../ui/Banner';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { Choices } from '../../ui/Pill';

const BADGES = [
  ['today', 'Today'],
  ['overdue', 'Overdue'],
  ['off', 'Off'],
] as const;

export function RemindersCard() {
  const region = useCalendar((calendar) => calendar.region);
  const { defaultReminder, badgeSource } = useSettings();
  const { permission, exactAlarms } = useReminderPermission();
  const canTurnOn = permission !== 'denied' || !!reminders.openPermissionPage;
  return (
    <RowCard>
      {permission === 'granted' ? (
        <FieldRow icon={BellIcon} label="Notifications" value="Allowed" valueTone="done" />
      ) : (
        <Banner
          tone="warning"
          icon={BellOffIcon}
          text={`Reminders are off: notifications are not allowed.${canTurnOn ? '' : ' Allow them in your browser’s settings for this site.'}`}
          action={canTurnOn ? { label: 'Turn on', onPress: turnRemindersOn } : undefined}
        />
      )}
      {reminders.exactAlarms && (
        <FieldRow
          icon={AlarmClockIcon}
          label="Exact alarms"
          note={exactAlarms ? undefined : 'Reminders can be an hour late'}
          value={exactAlarms ? 'Allowed' : 'Allow'}
          valueTone={exactAlarms ? 'done' : 'accent'}
          onPress={() => reminders.exactAlarms?.openPage()}
        />
      )}
      <FieldRow
        icon={ClockIcon}
        label="Default time"
        note={Platform.OS === 'web' ? 'Only while this page is open' : undefined}
        value={defaultReminder ? clockLabel(defaultReminder, region) : 'Off'}
        onPress={(press) => openSheet({ kind: 'defaultReminder' }, press)}
      />
      <FieldRow icon={AppWindowIcon} label="Badge">
        <Choices
          label="Badge"
          options={BADGES}
          value={badgeSource}
          onChoose={(source) => changeSettings({ badgeSource: source })}
        />
      </FieldRow>
    </RowCard>
  );
}
