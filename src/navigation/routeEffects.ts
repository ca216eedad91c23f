/** What has to happen when the user goes somewhere else, and where a restart takes them. */
import type { NavigationState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { closeSwipedRow } from '../components/swipe/swipedRow';
import { useCaptureFocus } from '../data/capture';
import { finishEditing, useDraft } from '../data/editing';
import { findTask } from '../data/listStates';
import {
  type StackRoutes,
  TAB_ROUTES,
  keyedTasks,
  navigationRef,
  showTab,
  showTaskWithKey,
} from '../data/navigation';
import { followReminderTaps } from '../data/outsideActions';
import { useSelection } from '../data/selection';
import { openLists } from '../data/services';
import { closeSheet } from '../data/sheets';
import { currentCapture } from '../data/stored/captureDrafts';
import { keyOfTask } from '../todotxt/line/taskKeys';
import { parseLine } from '../todotxt/line/taskLine';
import { releaseLayout, shieldTaps } from '../ui/underTheFinger';

let lastPlace = { page: '', screen: '' };

const placeOf = (state = navigationRef.getRootState()) => ({
  page: state?.routes[state.index]?.key ?? '',
  screen: navigationRef.getCurrentRoute()?.key ?? '',
});

function setPageTitle() {
  if (Platform.OS === 'web') document.title = `${navigationRef.getCurrentRoute()?.name} · Plaindue`;
}

export function onRouteChange(state: NavigationState | undefined): void {
  setPageTitle();
  const showsDetail = state?.routes.some(
    ({ name, params }) => name === 'Task' || (params as StackRoutes['Home'])?.task,
  );
  if (!showsDetail && useDraft.getState().draft?.place === 'detail') finishEditing();

  const place = placeOf(state);
  if (place.screen === lastPlace.screen) return;
  // A tapped reminder or a link can change the screen under a picker, which would then change another task.
  closeSheet();
  closeSwipedRow();
  useSelection.setState(useSelection.getInitialState());
  if (place.page === lastPlace.page) releaseLayout();
  else shieldTaps();
  lastPlace = place;
}

/** Returns to what the user was typing, unless an address has asked for something else. */
function resumeTyping() {
  const { draft } = useDraft.getState();
  const { typed, tab, view } = currentCapture();
  const { name, params }: { name?: string; params?: object } = navigationRef.getCurrentRoute() ?? {};
  const hasPane = (navigationRef.getRootState()?.routes[0]?.params as StackRoutes['Home'])?.task;
  if (name !== 'Tasks' || hasPane || useCaptureFocus.getState().wanted) return;
  if (draft?.place === 'detail')
    showTaskWithKey(keyOfTask(findTask(draft.taskId) ?? parseLine(''), keyedTasks()));
  else if (draft) showTab(TAB_ROUTES[draft.place], params);
  else if (typed.text && (tab !== 'tasks' || view)) showTab(TAB_ROUTES[tab], { view });
}

export function onNavigationReady(): void {
  lastPlace = placeOf();
  setPageTitle();
  resumeTyping();
  // A draft whose line has changed is only placed once its file has been read.
  const known = useDraft.getState().draft;
  void openLists.allRead.then(() => !known && useDraft.getState().draft && resumeTyping());
  followReminderTaps();
}
