import { useLayoutEffect } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Themed } from './src/components/Themed';
import { startApp } from './src/data/startup';
import { useTaskList } from './src/data/taskList';
import { Frame } from './src/device/frame';
import { Root } from './src/navigation/Root';

export default function App() {
  // Not in the entry file, which Android also runs just to draw a widget.
  useLayoutEffect(startApp, []);
  // Drawing before the settings and the folder are known would flash the wrong colours, or the first launch.
  if (!useTaskList((state) => state.started)) return null;
  return (
    <Frame>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <Root />
        </Themed>
      </SafeAreaProvider>
    </Frame>
  );
}
