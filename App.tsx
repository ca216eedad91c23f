import { useLayoutEffect } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Themed } from './src/components/Themed';
import { startApp, useHasStarted } from './src/data/startup';
import { Frame } from './src/device/frame';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { Root } from './src/navigation/Root';

export default function App() {
  // Not in the entry file, which Android also runs just for a widget or a reminder's button.
  useLayoutEffect(startApp, []);
  // Drawing before the settings and the folder are known would flash the wrong colours, or the first launch.
  if (!useHasStarted()) return null;
  return (
    <Frame>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <ErrorBoundary>
            <Root />
          </ErrorBoundary>
        </Themed>
      </SafeAreaProvider>
    </Frame>
  );
}
