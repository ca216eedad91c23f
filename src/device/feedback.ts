import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, type Animated, Platform } from 'react-native';

export const NATIVE_MOTION = Platform.OS !== 'web';

/** Devices without a motor reject. */
export const completionHaptic = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});

export async function playUnlessReduced(animation: Animated.CompositeAnimation): Promise<void> {
  if (!(await AccessibilityInfo.isReduceMotionEnabled())) animation.start();
}
