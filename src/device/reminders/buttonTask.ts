import type { DeviceReminders } from './types';

/** Only Android runs a button with no screen, and only there is expo-task-manager linked. */
export const registerButtonTask: DeviceReminders['register'] = undefined;
