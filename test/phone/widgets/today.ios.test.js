import { iosPropsAt, iosWidget, resetWidget, widgetWords } from '../../stand-ins/widgets';
import { paletteOf } from '../../../src/theme/palette';
import { startRuntime } from './iosRuntime';
import { compileForRelease, evaluate } from './releaseBuild';
import {
  BEFORE_MIDNIGHT,
  BUSY,
  DAYS_RUN_OUT,
  EMPTY,
  MIDNIGHT,
  NOW,
  ON_TIME,
  WORDS_TODAY,
  WORDS_TOMORROW,
} from './snapshots';

const LAYOUT = require.resolve('../../../src/device/widgets/ios/TodayWidget');
const HOME_SCREEN = {
  widgetFamily: 'systemMedium',
  colorScheme: 'light',
  showsContainerBackground: true,
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const SMALL = { widgetFamily: 'systemSmall' };
const light = paletteOf('cobalt', 'light');
const dark = paletteOf('cobalt', 'dark');

let runLayout;
let widgets;

function launch() {
  jest.resetModules();
  ({ widgets } = require('../../../src/device/widgets'));
  widgets.register();
}
const settle = () => jest.advanceTimersByTimeAsync(0);

const render = (environment, at = NOW) =>
  runLayout(iosWidget().layout, iosPropsAt(at) ?? {}, { ...HOME_SCREEN, ...environment });
const nodes = (node) => [node, ...[node.props.children].flat().filter(Boolean).flatMap(nodes)];
const ofType = (tree, type) => nodes(tree).filter((node) => node.type === type);
const words = (tree) =>
  ofType(tree, 'TextView')
    .map((node) => node.props.text)
    .filter(Boolean);
const modifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
const color = (node, type = 'foregroundStyle') => modifier(node, type)?.style.color;
const card = (tree) => color(tree, 'containerBackground');
const textColor = (tree, text) => color(nodes(tree).find((node) => node.props.text === text));
const symbolColors = (tree, name) =>
  nodes(tree)
    .filter((node) => node.props.systemName === name)
    .map((node) => color(node));

beforeAll(() => {
  runLayout = startRuntime();
  const code = compileForRelease(LAYOUT, 'ios');
  jest.doMock(LAYOUT, () => evaluate(code));
}, 300_000);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  delete process.env.APP_VARIANT;
  resetWidget();
  launch();
  await settle();
});

test('shows the count and the first five tasks, with overdue ones in red', async () => {
  await widgets.show(BUSY);
  const tree = render();
  expect(words(tree)).toEqual(WORDS_TODAY);
  expect(card(tree)).toBe(light.card);
  expect(textColor(tree, '2 overdue')).toBe(light.danger);
  expect(textColor(tree, 'Yesterday')).toBe(light.danger);
  expect(textColor(tree, '14:00')).toBe(light.accent);
  expect(symbolColors(tree, 'circle')).toEqual([
    light.ring,
    light.danger,
    light.warningRing,
    light.ring,
    light.danger,
  ]);
});

test('the small size shows the counts alone', async () => {
  await widgets.show(BUSY);
  expect(words(render(SMALL))).toEqual(['Today', '7', '2 overdue']);
});

test('raises no alarm when nothing is overdue', async () => {
  await widgets.show(ON_TIME);
  expect(words(render())).toEqual(['Today', '1', 'Call plumber', '14:00']);
  expect(textColor(render(SMALL), 'None overdue')).toBe(light.quiet);
});

test.each(['systemSmall', 'systemMedium'])('an empty day is all clear in %s', async (widgetFamily) => {
  await widgets.show(EMPTY);
  const tree = render({ widgetFamily });
  expect(words(tree)).toEqual(['Today', 'All clear']);
  expect(symbolColors(tree, 'checkmark.circle')).toEqual([light.done]);
});

test.each(['systemSmall', 'systemMedium'])(
  'acceptance 12: dark mode gives the %s widget the dark palette on a light system',
  async (widgetFamily) => {
    await widgets.show({ ...BUSY, colorMode: 'dark' });
    const tree = render({ widgetFamily });
    expect(card(tree)).toBe(dark.card);
    expect(textColor(tree, '2 overdue')).toBe(dark.danger);
    expect(Object.values(dark)).toEqual(
      expect.arrayContaining(nodes(tree).flatMap((node) => color(node) ?? [])),
    );
  },
);

test('only system mode follows the system', async () => {
  await widgets.show(BUSY);
  expect(card(render({ colorScheme: 'dark' }))).toBe(dark.card);
  await widgets.show({ ...BUSY, colorMode: 'light' });
  expect(card(render({ colorScheme: 'dark' }))).toBe(light.card);
});

test('takes its accent from the theme', async () => {
  await widgets.show({ ...BUSY, theme: 'plum' });
  expect(symbolColors(render(), 'plus')).toEqual([paletteOf('plum', 'light').accent]);
});

test('has light text where the system removes the card', async () => {
  await widgets.show({ ...BUSY, colorMode: 'light' });
  expect(textColor(render({ ...SMALL, showsContainerBackground: false }), '7')).toBe(dark.text);
});

test('paints its own card only on iOS 16', async () => {
  await widgets.show(BUSY);
  expect(color(render({ widgetContentMargins: undefined }), 'background')).toBe(light.card);
  expect(color(render(), 'background')).toBeUndefined();
});

test('moves on at midnight with no save, and says when its days have run out', async () => {
  await widgets.show(BUSY);
  expect(words(render({}, BEFORE_MIDNIGHT))).toEqual(WORDS_TODAY);
  expect(words(render({}, MIDNIGHT))).toEqual(WORDS_TOMORROW);
  expect(words(render({}, DAYS_RUN_OUT))).toEqual(['Today', 'Open to update']);
});

test('a snapshot that arrives after midnight starts on the new day', async () => {
  jest.setSystemTime(MIDNIGHT.getTime() + 1);
  await widgets.show(BUSY);
  expect(iosWidget().timeline.map(({ props }) => props.face.caption)).toEqual([
    '4 overdue',
    'Open to update',
  ]);
});

test('asks to be opened before the first snapshot', () => {
  expect(words(render())).toEqual(['Today', 'Open Plaindue']);
});

test('draws a placeholder from no props', () => {
  resetWidget();
  expect(words(render())).toEqual(['Today']);
});

test('a launch keeps the stored timeline, unless another version wrote it', async () => {
  await widgets.show(EMPTY);
  launch();
  await settle();
  expect(widgetWords()).toBe('Today: All clear');

  iosPropsAt(NOW).version += 1;
  launch();
  await settle();
  expect(widgetWords()).toBe('Today: Open Plaindue');
});

test('a snapshot shown during launch is not overwritten', async () => {
  resetWidget();
  launch();
  await widgets.show(EMPTY);
  await settle();
  expect(widgetWords()).toBe('Today: All clear');
});

test.each([
  ['production', 'plaindue'],
  ['development', 'plaindue-dev'],
])('in %s, a tap opens Today, the + the add field and a row its task', async (variant, scheme) => {
  process.env.APP_VARIANT = variant;
  launch();
  await widgets.show(ON_TIME);
  const tree = render();
  expect(modifier(tree, 'widgetURL').url).toBe(`${scheme}://today`);
  expect(ofType(tree, 'LinkView').map((link) => link.props.destination)).toEqual([
    `${scheme}://add`,
    `${scheme}://task/Call-0`,
  ]);
});

test('a timeline that release 1.0 stored is drawn, and its rows take no taps of their own', async () => {
  await widgets.show(BUSY);
  const { face, links } = iosPropsAt(NOW);
  delete links.task;
  for (const row of face.rows) delete row.key;
  expect(words(render())).toEqual(WORDS_TODAY);
  expect(ofType(render(), 'LinkView')).toHaveLength(1);
});

test('says in words what its colours mean', async () => {
  await widgets.show(BUSY);
  expect(nodes(render()).map((node) => modifier(node, 'accessibilityLabel')?.label)).toEqual(
    expect.arrayContaining([
      'Today: 7 tasks. 2 overdue',
      'Add a task',
      'Pay rent, priority A, overdue, Yesterday',
    ]),
  );
});

test('stores only what a property list can hold', async () => {
  const leaves = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];
  await widgets.show(BUSY);
  const types = new Set(leaves(iosWidget().timeline).map((leaf) => typeof leaf));
  expect(types).toEqual(new Set(['string', 'number', 'boolean']));
});
