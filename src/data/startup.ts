import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { folders } from '../device/folders';
import { prepareFrame } from '../device/frame';
import { currentDay, followTheClock, refreshRegion } from './calendar';
import { useCapture } from './capture';
import { followEditedTask, resumeEditing, useKeptDraft } from './editing';
import { keepGlancesCurrent } from './glances';
import { withErrorToast } from './problems';
import { queryClient } from './queryClient';
import { lookUpPermission } from './reminderPermission';
import { useSettings } from './settings';
import { useSuggestions } from './suggestionIndex';
import { until, useTaskList } from './taskList';
import { saveNow, workIn } from './todoFile';

function followAppState(setFocused: (focused: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state !== 'active') return void saveNow();
    currentDay();
    refreshRegion();
    lookUpPermission().catch(() => {});
  });
  return () => subscription.remove();
}

const openRememberedFolder = withErrorToast(async () => {
  const folder = await folders.recall();
  if (folder) await Promise.race([workIn(folder, 'same'), until((state) => !!state.folder)]);
});

async function start() {
  const stored = [useSettings, useSuggestions, useCapture, useKeptDraft].map((store) =>
    store.persist.rehydrate(),
  );
  const ready = Promise.all([openRememberedFolder(), prepareFrame(), ...stored]);

  useTaskList.subscribe((now, before) => now.tasks !== before.tasks && followEditedTask());
  focusManager.setEventListener(followAppState);
  queryClient.mount();
  followTheClock();
  keepGlancesCurrent();
  lookUpPermission().catch(() => {});

  await ready;
  useTaskList.setState({ started: true });
  await until(({ loaded }) => loaded);
  await resumeEditing();
}

let starting: Promise<void> | undefined;

export function startApp(): void {
  starting ??= start();
}
