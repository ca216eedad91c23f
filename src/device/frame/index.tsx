/** What surrounds the app's screens: the splash, fonts, system bars, gestures and the keyboard. */
import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { PropsWithChildren } from 'react';
import { Appearance, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { FONT_FILES } from '../../theme/fonts';
import type { ColorMode, Palette, Scheme } from '../../theme/palette';

export async function prepareFrame(): Promise<void> {
  void preventAutoHideAsync();
  // The system's font is better than no tasks.
  await loadAsync(FONT_FILES).catch(() => {});
}

export const hideSplash = () => hide();

export function applySystemColors(colorMode: ColorMode, scheme: Scheme, { page }: Palette): void {
  // The keyboard, the share sheet and the system's pickers follow this.
  Appearance.setColorScheme(colorMode === 'system' ? 'unspecified' : colorMode);
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  setBackgroundColorAsync(page).catch(() => {});
}

export function Frame({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** For a view that starts at the top of the window. */
export const AboveKeyboard = (props: ViewProps) => <KeyboardAvoidingView behavior="padding" {...props} />;

export const reloadApp = () => void reloadAppAsync('The user asked for it');
