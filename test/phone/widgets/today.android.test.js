import { androidWidget, resetWidget, wakeAndroidWidget, widgetWords } from '../../stand-ins/widgets';
import { phone } from '../../stand-ins/native';
import { paletteOf } from '../../../src/theme/palette';
import { compileForRelease } from './releaseBuild';
import {
  BEFORE_MIDNIGHT,
  BUSY,
  DAYS_RUN_OUT,
  EMPTY,
  MIDNIGHT,
  NOW,
  ON_TIME,
  TASKS,
  WORDS_TODAY,
  WORDS_TOMORROW,
} from './snapshots';

const LAYOUT = require.resolve('../../../src/device/widgets/android/TodayWidget');
const SMALL = { width: 170, height: 170 };
const light = paletteOf('cobalt', 'light');
const dark = paletteOf('cobalt', 'dark');

const { storage } = phone;
const onRefresh = jest.fn();

let widgets;

function launch({ fontScale = 1 } = {}) {
  phone.relaunch();
  jest.spyOn(require('react-native').PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  ({ widgets } = require('../../../src/device/widgets'));
  widgets.register({ onRefresh });
}

const nodes = (node = androidWidget().light) => [node, ...node.children.flatMap((child) => nodes(child))];
const words = () => nodes().flatMap((node) => node.props.text || []);
const textColor = (text) => nodes().find((node) => node.props.text === text).props.color;
const colorsIn = (value) => JSON.stringify(value).match(/#[0-9A-F]{6}\b/g);
const iconColors = () => colorsIn(nodes().map((node) => node.props.svgString));

async function wakeAt(time) {
  jest.setSystemTime(time);
  launch();
  await wakeAndroidWidget();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  delete process.env.APP_VARIANT;
  await storage.clear();
  resetWidget();
  launch();
});

test('shows the count and the first five tasks, with overdue ones in red', async () => {
  await widgets.show(BUSY);
  expect(words()).toEqual(WORDS_TODAY);
  expect(textColor('2 overdue')).toBe(light.danger);
  expect(textColor('Yesterday')).toBe(light.danger);
  expect(textColor('14:00')).toBe(light.accent);
  expect(iconColors().slice(1)).toEqual([
    light.ring,
    light.danger,
    light.warningRing,
    light.ring,
    light.danger,
  ]);
});

test('the small size shows the counts alone', async () => {
  await widgets.show(BUSY);
  await wakeAndroidWidget('WIDGET_RESIZED', SMALL);
  expect(words()).toEqual(['Today', '7', '2 overdue']);
  expect(widgetWords()).toBe('Today: 7 tasks. 2 overdue');
});

test.each([
  [110, 1, 2],
  [170, 1, 5],
  [170, 2, 2],
  [400, 1, 5],
])('at %i dp high and text scale %i, %i whole rows fit', async (height, fontScale, count) => {
  launch({ fontScale });
  await widgets.show(BUSY);
  await wakeAndroidWidget('WIDGET_RESIZED', { width: 320, height });
  expect(TASKS.filter(({ title }) => words().includes(title))).toEqual(TASKS.slice(0, count));
  expect(androidWidget().light.children.reduce((sum, line) => sum + line.props.height, 0)).toBeLessThan(
    height,
  );
});

test('raises no alarm when nothing is overdue', async () => {
  await widgets.show(ON_TIME);
  expect(words()).toEqual(['Today', '1', 'Call plumber', '14:00']);
  await wakeAndroidWidget('WIDGET_RESIZED', SMALL);
  expect(textColor('None overdue')).toBe(light.quiet);
});

test('an empty day is all clear in both sizes', async () => {
  await widgets.show(EMPTY);
  expect(words()).toEqual(['Today', 'All clear']);
  await wakeAndroidWidget('WIDGET_RESIZED', SMALL);
  expect(words()).toEqual(['Today', 'All clear']);
  expect(iconColors()).toEqual([light.done]);
});

test('acceptance 12: dark mode gives the widget the dark palette on a light system', async () => {
  await widgets.show({ ...BUSY, colorMode: 'dark' });
  expect(androidWidget().light.props.backgroundColor).toBe(dark.card);
  expect(Object.values(dark)).toEqual(expect.arrayContaining(colorsIn(androidWidget())));
});

test('only system mode follows the system', async () => {
  await widgets.show(BUSY);
  expect(androidWidget().light.props.backgroundColor).toBe(light.card);
  expect(androidWidget().dark.props.backgroundColor).toBe(dark.card);
  await widgets.show({ ...BUSY, colorMode: 'light' });
  expect(androidWidget()).toMatchObject({ light: { props: { backgroundColor: light.card } }, dark: null });
});

test('takes its accent from the theme', async () => {
  await widgets.show({ ...BUSY, theme: 'plum' });
  expect(iconColors()[0]).toBe(paletteOf('plum', 'light').accent);
});

test('moves on after midnight with the app closed, and says when its days have run out', async () => {
  await widgets.show(BUSY);
  await wakeAt(BEFORE_MIDNIGHT);
  expect(words()).toEqual(WORDS_TODAY);
  await wakeAt(MIDNIGHT);
  expect(words()).toEqual(WORDS_TOMORROW);
  await wakeAt(DAYS_RUN_OUT);
  expect(words()).toEqual(['Today', 'Open to update']);
});

test('asks to be opened before the first snapshot', async () => {
  await wakeAndroidWidget('WIDGET_ADDED');
  expect(words()).toEqual(['Today', 'Open Plaindue']);
});

test.each([
  ['of another version', (text) => text.replace(/"version":\d+/, '"version":0')],
  ['that is cut short', (text) => text.slice(0, 40)],
])('sets aside a stored snapshot %s', async (_, damage) => {
  await widgets.show(BUSY);
  const [key] = await storage.getAllKeys();
  await storage.setItem(key, damage(await storage.getItem(key)));
  await wakeAndroidWidget();
  expect(words()).toEqual(['Today', 'Open Plaindue']);
});

test('a snapshot that release 1.0 stored is drawn, and its rows take no taps of their own', async () => {
  const withoutKeys = (name, value) => (name === 'key' ? undefined : value);
  await storage.setItem('widget-snapshot', JSON.stringify({ version: 1, snapshot: BUSY }, withoutKeys));
  await wakeAndroidWidget();
  expect(words()).toEqual(WORDS_TODAY);
  expect(nodes().filter(({ props }) => props.clickAction)).toHaveLength(2);
});

test.each([
  ['WIDGET_ADDED', 1],
  ['WIDGET_UPDATE', 1],
  ['WIDGET_RESIZED', 0],
  ['WIDGET_DELETED', 0],
])('%s has the lists read %i times', async (action, times) => {
  onRefresh.mockClear();
  await wakeAndroidWidget(action);
  expect(onRefresh).toHaveBeenCalledTimes(times);
});

test('still draws when the snapshot cannot be stored', async () => {
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(widgets.show(BUSY)).rejects.toThrow('Disk full');
  expect(words()).toEqual(WORDS_TODAY);
});

test.each([
  ['production', 'plaindue'],
  ['development', 'plaindue-dev'],
])(
  'in %s, a tap opens Today, the + the add field and a row its task, and a ring ticks',
  async (variant, scheme) => {
    process.env.APP_VARIANT = variant;
    launch();
    await widgets.show(ON_TIME);
    expect(nodes().flatMap(({ props }) => (props.clickAction ? props : []))).toMatchObject([
      { clickAction: 'OPEN_URI', clickActionData: { uri: `${scheme}://today` } },
      {
        clickAction: 'OPEN_URI',
        clickActionData: { uri: `${scheme}://add` },
        accessibilityLabel: 'Add a task',
      },
      { clickAction: 'OPEN_URI', clickActionData: { uri: `${scheme}://task/Call-0` } },
      { clickAction: 'TICK', accessibilityLabel: 'Complete Call plumber', width: 44 },
    ]);
  },
);

test('says in words what its picture shows', async () => {
  await widgets.show(ON_TIME);
  expect(widgetWords()).toBe('Today: 1 task. None overdue. Call plumber, priority B, 14:00');
});

test('has no ListWidget, whose pictures the library serves under guessable names', async () => {
  await widgets.show(BUSY);
  expect(nodes().map((node) => node.type)).not.toContain('ListWidget');
});

test('the release build needs the layout to opt out of the React Compiler', () => {
  const optedIn = compileForRelease(LAYOUT, 'android', (source) => source.replace("'use no memo';", ''));
  expect(optedIn).toContain('react/compiler-runtime');
  expect(compileForRelease(LAYOUT, 'android')).not.toContain('react/compiler-runtime');
});
