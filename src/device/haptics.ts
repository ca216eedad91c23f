import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Devices without a motor reject. */
export const completionHaptic = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});
