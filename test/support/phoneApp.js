// Runs the whole app, with its real phone adapters, over stand-ins for the native modules.
import { resetWidget } from '../stand-ins/widgets';
import { phone } from '../stand-ins/native';
import { endRuntimes, liveRuntimes } from '../stand-ins/native/bridge';
import { connectKeyboard } from '../stand-ins/native/keyboard';
import '../stand-ins/views';
import * as library from '@testing-library/react-native/pure';
import React from 'react';

const MONDAY_NOON = new Date(2030, 0, 14, 12);
/** Android gives the widget's task this long. */
const BACKGROUND_TASK_MS = 30_000;

// Every runtime shares one React and one testing library, because loading the library resets the fake clock.
jest.doMock('react', () => React);
// These keep none of the app's state, and loading them again would be half of each launch.
for (const name of [
  '@gorhom/bottom-sheet',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-paper-dates',
  'react-native-reanimated',
  'react-native-svg',
]) {
  let loaded;
  jest.doMock(name, () => (loaded ??= jest.requireActual(name)));
}
// As with Metro's inline requires, the entry file loads no screen until one is drawn.
jest.doMock('../../App', () => () => null);

const act = (job) => (app.screen ? library.act(async () => job()) : job());

function runEntryFile() {
  phone.startRuntime();
  require('../../index');
}

/** Lets a runtime that has ended come to rest, and drops its timers. */
async function dropRuntime() {
  const now = Date.now();
  endRuntimes();
  jest.clearAllTimers();
  await act(() => jest.advanceTimersByTimeAsync(0));
  app.closeScreens();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export const app = {
  screen: null,

  /** Brings the app to the front. Its runtime and its screens are started only if they are not there. */
  async open() {
    if (!phone.isRunning()) runEntryFile();
    await act(() => phone.setAppState('active'));
    if (!app.screen) {
      connectKeyboard();
      app.screen = library.render(React.createElement(jest.requireActual('../../App').default));
    }
    await app.wait(1000);
  },

  /** A phone runs no timers for an app in the background, so no time passes here. */
  leave: () => app.after(() => phone.setAppState('background'), 0),

  /** Android can destroy the activity and keep the runtime. */
  closeScreens() {
    app.screen?.unmount();
    app.screen = null;
  },

  async kill() {
    await dropRuntime();
    phone.endProcess();
    phone.killAfter(Infinity);
  },

  /** A cold start. `arrive` is whatever starts the app, such as a link. */
  async launch(arrive) {
    await app.kill();
    arrive?.();
    await app.open();
  },

  /** Opens the app in a runtime of its own, beside one that is still at work. */
  async openInSecondRuntime() {
    runEntryFile();
    await app.open();
  },

  async openWith(files) {
    for (const [name, text] of Object.entries(typeof files === 'string' ? { 'todo.txt': files } : files)) {
      phone.folder().put(name, text);
    }
    await app.open();
    await app.press('Open existing folder');
    return phone.folder();
  },

  /** Android: starts the runtime if need be, with no screen, and hands it a task. */
  startInBackground(task = () => {}) {
    if (!phone.isRunning()) runEntryFile();
    const progress = { isFinished: false };
    void Promise.resolve(task()).then(() => (progress.isFinished = true));
    return progress;
  },

  /** Likewise, and lets time pass only until the task has answered, because that is when timers stop. */
  async runInBackground(task) {
    await act(async () => {
      const progress = app.startInBackground(task);
      const deadline = Date.now() + BACKGROUND_TASK_MS;
      await jest.advanceTimersByTimeAsync(0);
      while (
        phone.isRunning() &&
        Date.now() < deadline &&
        (!progress.isFinished || phone.hasUnfinishedTask())
      )
        await jest.advanceTimersByTimeAsync(50);
    });
  },

  /** Taps a reminder that is on screen, or one of its buttons. */
  async tapReminder(title, button) {
    const opensApp = await act(() => phone.notifications.tap(title, button));
    await (opensApp ? app.open() : app.runInBackground());
  },

  /** In steps, because effects that start timers run only between them. */
  async wait(milliseconds) {
    for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / 5));
    if (!liveRuntimes().some(({ wantsReload }) => wantsReload)) return;
    await dropRuntime();
    await app.open();
  },

  async after(happening, milliseconds = 1000) {
    await act(happening);
    await app.wait(milliseconds);
  },

  send: (element, ...event) => library.fireEvent(element, ...event),
  fire: (element, ...event) => app.after(() => void app.send(element, ...event)),
  press: (name, role = 'button') => app.fire(app.screen.getAllByRole(role, { name }).at(-1), 'press'),
  tick: (title) => app.press(title, 'checkbox'),
  titles: () => app.screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel),
  shows: (text) => app.screen.queryAllByText(text).length > 0,
  isOnTab: (name) => !!app.screen.queryByRole('tab', { name, selected: true }),
  /** Undefined if there is no such field. */
  textIn: (label) => app.screen.queryByLabelText(label)?.props.value,

  rowAction: (title, actionName) =>
    app.fire(app.screen.getByRole('checkbox', { name: title }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),

  async type(label, text) {
    const field = () => app.screen.getByLabelText(label);
    await act(() => field().parent.instance.focus());
    app.send(field(), 'changeText', text);
    await app.fire(field(), 'selectionChange', {
      nativeEvent: { selection: { start: text.length, end: text.length } },
    });
  },

  async enter(label, text) {
    await app.type(label, text);
    await app.fire(app.screen.getByLabelText(label), 'submitEditing');
  },

  /** Android gives Back to a modal's own window, and only otherwise to the app's listeners. */
  pressBack() {
    const { DeviceEventEmitter, Modal } = require('react-native');
    const modal = app.screen.UNSAFE_queryByType(Modal);
    return app.after(() =>
      modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  },
};

/** Tests of what only one platform has are left out under the other's preset. */
export const describeOnIos = phone.isIos ? describe : () => {};
export const describeOnAndroid = phone.isIos ? () => {} : describe;

let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_NOON });
  jest.clearAllMocks();
  complaints = jest.spyOn(console, 'error');
  // The sheet warns that its scroller has no native node, which nothing has here.
  jest
    .spyOn(console, 'warn')
    .mockImplementation((message) => /scrollable node/.test(message) || console.error(message));
  phone.reset();
  resetWidget();
  globalThis.setTimeZone('UTC');
});

afterEach(async () => {
  await app.kill();
  expect(complaints).not.toHaveBeenCalled();
  expect(phone.journals.trespasses()).toEqual([]);
});

export { phone };
