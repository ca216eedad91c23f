// Lets this file import the app's TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';
import type { AndroidShortcuts } from './plugins/withAndroidShortcuts';
import { WIDGET_NAME } from './src/device/widgets/identity';
import { paletteOf } from './src/theme/palette';

const light = paletteOf('cobalt', 'light');
const dark = paletteOf('cobalt', 'dark');

const PRODUCTION = {
  name: 'Plaindue',
  id: 'app.plaindue',
  scheme: 'plaindue',
  icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
  adaptiveIcon: { foregroundImage: './assets/adaptive-foreground.png', backgroundColor: light.text },
};

/** Installs beside the real app, with its own data. */
const DEVELOPMENT = {
  name: 'Plaindue Dev',
  id: 'app.plaindue.dev',
  scheme: 'plaindue-dev',
  icon: { light: './assets/icon-development.png' },
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-monochrome.png',
    backgroundColor: paletteOf('ember', 'light').accent,
  },
};

const isDevelopment = process.env.APP_VARIANT === 'development';
const { name, id, scheme, icon, adaptiveIcon } = isDevelopment ? DEVELOPMENT : PRODUCTION;

/** Libraries merge these in. The last two come with expo-notifications: push, and the install referrer. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Only Metro and the developer menu need these. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const appGroup = `group.${id}`;

const widget = { name: WIDGET_NAME, description: 'What is due today, and what is overdue.' };

const iosWidgets = {
  bundleIdentifier: `${id}.widgets`,
  groupIdentifier: appGroup,
  widgets: [
    {
      ...widget,
      displayName: 'Today',
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
    },
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf',
    './node_modules/@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf',
    './node_modules/@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf',
  ],
  widgets: [
    {
      ...widget,
      label: 'Today',
      previewImage: './assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It is what moves the widget on after midnight.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const sharingIn = {
  ios: {
    enabled: true,
    extensionBundleIdentifier: `${id}.share`,
    appGroupId: appGroup,
    activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
  },
  android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
};

/** Each id is the path of the address that the shortcut opens. */
const SHORTCUTS = [
  { id: 'add', title: 'Add a task', symbol: 'plus', iconPath: 'M5 12H19M12 5V19' },
  {
    id: 'today',
    title: 'Today',
    symbol: 'sun.max',
    iconPath:
      'M8 12a4 4 0 1 0 8 0a4 4 0 1 0 -8 0M12 2V4M12 20V22M2 12H4M20 12H22M5 5L6.4 6.4M17.6 17.6L19 19M5 19L6.4 17.6M17.6 6.4L19 5',
  },
  { id: 'upcoming', title: 'Upcoming', symbol: 'calendar', iconPath: 'M4 5H20V21H4ZM4 10H20M8 3V7M16 3V7' },
];

const iosActions = SHORTCUTS.map(({ id, title, symbol }) => ({ id, title, icon: `symbol:${symbol}` }));

const androidShortcuts: AndroidShortcuts = {
  shortcuts: SHORTCUTS,
  color: light.accent,
  backgroundColor: light.page,
};

const config: ExpoConfig = {
  name,
  slug: 'plaindue',
  scheme,
  version,
  icon: icon.light,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: id,
    icon,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // The app's own defaults, and those that it shares with the widget.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          // Files in the app's own folder, and in one that the user picked.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
        },
      ],
    },
  },
  android: {
    package: id,
    adaptiveIcon: { ...adaptiveIcon, monochromeImage: './assets/adaptive-monochrome.png' },
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    './plugins/withoutPush.ts',
    './plugins/withoutReplayedIntents.ts',
    './plugins/withShareExtensionName.js',
    ['./plugins/withAndroidShortcuts.ts', androidShortcuts],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-notifications', { icon: './assets/notification.png', color: light.accent }],
    ['expo-quick-actions', { iosActions }],
    ['expo-sharing', sharingIn],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
  ],
};

export default config;
