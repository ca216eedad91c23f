import { type NotificationTaskPayload, registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { logged } from '../../lib/errorLog';
import { responseOf } from './taps';
import type { DeviceReminders } from './types';

/** Android remembers it across restarts and updates. */
const TASK_NAME = 'reminder-buttons';

/** The task gets each press of a button while the app is closed or behind another. */
export const registerButtonTask: DeviceReminders['register'] = ({ onAction }) => {
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    const response = 'actionIdentifier' in data ? responseOf(data) : null;
    if (response && response.action !== 'open') await onAction(response);
  });
  registerTaskAsync(TASK_NAME).catch(logged('registering the reminders’ buttons'));
};
