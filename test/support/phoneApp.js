// Runs the whole app, with its real phone adapters, over stand-ins for the native modules.
import { resetWidget } from '../stand-ins/widgets';
import { phone } from '../stand-ins/native';
import '../stand-ins/views';

const MONDAY_NOON = new Date(2030, 0, 14, 12);
let library;

export const app = {
  screen: null,

  /** Starts the app's process afresh. The phone keeps what it holds. */
  async launch({ url = null, tappedReminder } = {}) {
    app.quit();
    phone.relaunch();
    if (tappedReminder) phone.notifications.tap(tappedReminder);
    const { Linking, TextInput } = require('react-native');
    Linking.getInitialURL.mockResolvedValue(url);
    TextInput.prototype.setSelection = jest.fn();
    library = require('@testing-library/react-native/pure');
    jest.setSystemTime(MONDAY_NOON);
    app.screen = library.render(require('react').createElement(require('../../App').default));
    await app.wait(1000);
  },

  quit() {
    library?.cleanup();
    jest.clearAllTimers();
  },

  async openWith(files) {
    for (const [name, text] of Object.entries(typeof files === 'string' ? { 'todo.txt': files } : files)) {
      phone.folder().put(name, text);
    }
    await app.launch();
    await app.press('Open existing folder');
    return phone.folder();
  },

  /** In steps, because effects that start timers run only between them. */
  async wait(milliseconds) {
    for (let step = 0; step < 5; step++)
      await library.act(() => jest.advanceTimersByTimeAsync(milliseconds / 5));
  },

  async after(happening, milliseconds = 1000) {
    await library.act(async () => happening());
    await app.wait(milliseconds);
  },

  send: (element, ...event) => library.fireEvent(element, ...event),
  fire: (element, ...event) => app.after(() => app.send(element, ...event)),
  press: (name, role = 'button') => app.fire(app.screen.getAllByRole(role, { name }).at(-1), 'press'),
  tick: (title) => app.press(title, 'checkbox'),
  titles: () => app.screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel),
  shows: (text) => app.screen.queryAllByText(text).length > 0,

  rowAction: (title, actionName) =>
    app.fire(app.screen.getByRole('checkbox', { name: title }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),

  async type(label, text) {
    const field = () => app.screen.getByLabelText(label);
    app.send(field(), 'focus');
    app.send(field(), 'changeText', text);
    await app.fire(field(), 'selectionChange', {
      nativeEvent: { selection: { start: text.length, end: text.length } },
    });
  },

  async enter(label, text) {
    await app.type(label, text);
    await app.fire(app.screen.getByLabelText(label), 'submitEditing');
  },
};

let complaints;

beforeEach(() => {
  jest.useFakeTimers();
  complaints = jest.spyOn(console, 'error').mockClear();
  // The sheet warns that its scroller has no native node, which nothing has here.
  jest
    .spyOn(console, 'warn')
    .mockImplementation((message) => /scrollable node/.test(message) || console.error(message));
  phone.reset();
  resetWidget();
});

afterEach(() => {
  app.quit();
  expect(complaints).not.toHaveBeenCalled();
});

export { phone };
