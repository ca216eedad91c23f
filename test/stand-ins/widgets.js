// Stands in for the native half of both widget libraries. Their JavaScript and the app's adapters are real.
// Import it before the app. Its state outlives jest.resetModules(), as a home screen outlives a restart.

const WIDE = { width: 358, height: 170 };
const mockHome = {};

export function resetWidget() {
  Object.assign(mockHome, { timeline: [], drawn: null, size: WIDE });
}
resetWidget();

jest.mock('tsx/cjs', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config').default },
}));

// Only the iOS widget's own runtime calls these.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

jest.mock('expo-widgets', () => {
  globalThis.expo.modules.ExpoWidgets = {
    Widget: function Widget(_name, layout) {
      mockHome.layout = layout;
      this.getTimeline = () => mockHome.timeline;
      this.updateTimeline = (entries) => {
        mockHome.timeline = entries;
      };
    },
  };
  return jest.requireActual('expo-widgets');
});

jest.mock('react-native-android-widget', () => {
  const { AppRegistry, NativeModules } = require('react-native');
  AppRegistry.registerHeadlessTask = (_key, provider) => {
    mockHome.headlessTask = provider();
  };
  NativeModules.AndroidWidget = {
    getWidgetInfo: (widgetName) => Promise.resolve([{ widgetName, widgetId: 1, ...mockHome.size }]),
    drawWidgetById(trees) {
      mockHome.drawn = trees;
    },
  };
  return jest.requireActual('react-native-android-widget');
});

/** iOS: the layout's source, and the entries as `{ timestamp, props }`. */
export const iosWidget = () => ({ layout: mockHome.layout, timeline: mockHome.timeline });

/** iOS: the props that WidgetKit would draw at that time. */
export const iosPropsAt = (date) =>
  mockHome.timeline.findLast(({ timestamp }) => timestamp <= date.getTime())?.props;

/** Android: the view trees last drawn, as `{ light, dark }`. `dark` is null in a fixed mode. */
export const androidWidget = () => mockHome.drawn;

/** Android: runs the background task as the launcher does. */
export function wakeAndroidWidget(widgetAction = 'WIDGET_UPDATE', size = mockHome.size) {
  mockHome.size = size;
  return mockHome.headlessTask({ widgetAction, widgetId: 1, ...size });
}

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];

/** Android: what the launcher sends for a tap on the area with this label. It can be sent more than once. */
export function androidWidgetTap(label) {
  const { clickAction, clickActionData } = nodesOf(mockHome.drawn.light).find(
    ({ props }) => props.accessibilityLabel === label,
  ).props;
  if (clickAction === 'OPEN_URI') return { link: clickActionData.uri };
  const event = {
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  };
  return { send: () => mockHome.headlessTask({ ...event, widgetId: 1, ...mockHome.size }) };
}

/** Either platform: what a screen reader would hear from the wide widget now, or null if it is blank. */
export function widgetWords() {
  if (mockHome.drawn) return mockHome.drawn.light.props.accessibilityLabel;
  const face = iosPropsAt(new Date())?.face;
  return face ? [face, ...face.rows].map((part) => part.spoken).join('. ') : null;
}
