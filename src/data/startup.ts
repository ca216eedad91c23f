/** Start-up, in order. `startCore` is all that a background task needs, and `startApp` adds what screens need. */
import { focusManager } from '@tanstack/query-core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { prepareFrame } from '../device/frame';
import { logged, onLoggedError } from '../lib/errorLog';
import { realTiming } from '../lib/timing';
import { migrateFormat1 } from '../lists/migrateFormat1';
import { keepTasksArranged } from './arrangedTasks';
import { currentDay, followTheClock, refreshRegion } from './calendar';
import { mirrorDrafts } from './editing';
import { giveFeedback } from './feedback';
import { receiveFirstAddress } from './incoming';
import { mirrorListStates } from './listStates';
import { keepOutsideInStep } from './outsideSync';
import { showError } from './problems';
import { lookUpPermission } from './reminderPermission';
import { listsDeps, openLists, queryClient } from './services';
import { useCaptureDrafts } from './stored/captureDrafts';
import { keepLoggedError, useErrorLog } from './stored/errorLog';
import { migrateFormat1Prefs } from './stored/format1Prefs';
import { useListPrefs } from './stored/listPrefs';
import { useSavedViews } from './stored/savedViews';
import { useSettings } from './stored/settings';
import { useSuggestionIndex } from './stored/suggestionIndex';

// Frame and rows are quicker drawn together, but a slow folder must not hold the frame back.
const QUICK_READ_MS = 400;
// The other lists wait until the current one has been drawn.
const OTHER_LISTS_AFTER_MS = 50;

export const useHasStarted = create(() => false);

async function loadStoredState() {
  await Promise.all([useErrorLog, useListPrefs].map((store) => store.persist.rehydrate()));
  onLoggedError(keepLoggedError);
  // Both read the settings as format 1 stored them, so they come before those are loaded.
  await Promise.all(
    [migrateFormat1(listsDeps), migrateFormat1Prefs()].map((step) =>
      step.catch(logged('upgrading stored data')),
    ),
  );
  await Promise.all(
    [useSettings, useSuggestionIndex, useCaptureDrafts, useSavedViews].map((store) =>
      store.persist.rehydrate(),
    ),
  );
}

/** Filters and half-typed text go when their list is forgotten. */
function dropForgottenLists() {
  const known = <T>(byList: Record<string, T>) => ({
    byList: Object.fromEntries(Object.entries(byList).filter(([id]) => openLists.knownIds().includes(id))),
  });
  useListPrefs.setState(({ byList }) => known(byList));
  useCaptureDrafts.setState(({ byList }) => known(byList));
}

let core: Promise<void> | undefined;

/** Settles when the current list can be shown. `openLists.allRead` says when every list can. */
export function startCore(): Promise<void> {
  return (core ??= loadStoredState().then(async () => {
    mirrorListStates();
    mirrorDrafts();
    let firstRows: Promise<unknown> | undefined;
    await openLists.start((firstRead) => {
      firstRows = Promise.race([firstRead, realTiming.sleep(QUICK_READ_MS)]);
      return firstRows.then(() => realTiming.sleep(OTHER_LISTS_AFTER_MS));
    });
    await firstRows;
  }));
}

function followAppState(setFocused: (focused: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state !== 'active') return openLists.lists.forEach((list) => void list.save());
    currentDay();
    refreshRegion();
    void lookUpPermission();
  });
  return () => subscription.remove();
}

let app: Promise<void> | undefined;

export function startApp(): void {
  // A background task may have opened the lists long ago.
  if (!app) openLists.lists.forEach((list) => void list.refresh());
  app ??= Promise.all([startCore().catch(showError), prepareFrame()]).then(async () => {
    currentDay();
    keepTasksArranged();
    giveFeedback();
    await receiveFirstAddress();
    useHasStarted.setState(true);

    focusManager.setEventListener(followAppState);
    queryClient.mount();
    followTheClock();
    keepOutsideInStep();
    await Promise.all([lookUpPermission(), openLists.allRead]);
    if (openLists.current) dropForgottenLists();
  });
}
