// Checks the native projects that `expo prebuild` writes, in a temporary folder.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { syntaxErrors } from './syntaxErrors.mjs';

const require = createRequire(import.meta.url);
const { IOSConfig, XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;
const { version } = require('../../package.json');

const ROOT = path.resolve(import.meta.dirname, '../..');
const INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src'];
const APP_GROUPS = 'com.apple.security.application-groups';
const SHARE_TARGET = 'expo-sharing-extension';
const SHORTCUTS = Object.entries({ add: 'Add a task', today: 'Today', upcoming: 'Upcoming' });
const PERMISSIONS = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'];

const VARIANTS = [
  {
    variant: 'production',
    name: 'Plaindue',
    id: 'app.plaindue',
    schemes: ['plaindue'],
    permissions: PERMISSIONS,
    // These come from Maven libraries, whose manifests only Gradle sees.
    removed: ['ACCESS_NETWORK_STATE', 'RECEIVE', 'BIND_GET_INSTALL_REFERRER_SERVICE'],
    icons: ['light', 'dark', 'tinted'],
  },
  {
    variant: 'development',
    name: 'Plaindue Dev',
    id: 'app.plaindue.dev',
    schemes: ['plaindue-dev', 'exp+plaindue'],
    permissions: [...PERMISSIONS, 'INTERNET', 'SYSTEM_ALERT_WINDOW'],
    removed: ['RECEIVE', 'BIND_GET_INSTALL_REFERRER_SERVICE'],
    icons: ['light'],
  },
];

const readText = (...parts) => readFileSync(path.join(...parts), 'utf8');
const readManifest = async (file) => (await XML.parseXMLAsync(readText(file))).manifest;
const shortName = (element) => element.$['android:name'].split('.').at(-1);

const run = (command, args, cwd, env) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const autolinked = (command, platform) =>
  JSON.parse(run('autolinking', [command, '--platform', platform, '--json'], ROOT));

const linked = { apple: autolinked('resolve', 'apple'), android: autolinked('resolve', 'android') };

function libraryManifests() {
  const folders = [
    ...linked.android.modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(autolinked('react-native-config', 'android').dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ];
  const files = folders.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(files.filter((file) => existsSync(file)).map(readManifest));
}

const libraries = await libraryManifests();

for (const { variant, name, id, schemes, permissions, removed, icons } of VARIANTS) {
  describe(`the ${variant} variant`, () => {
    const target = name.replace(' ', '');
    let project, manifest, application, info;
    const read = (file) => readText(project, file);
    const readPlist = (file) => structuredClone(plist.parse(read(`ios/${file}`)));
    const bundleIdOf = (targetName) =>
      IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(project, { targetName });
    const xmlResource = (reference) =>
      XML.parseXMLAsync(read(`android/app/src/main/res/${reference.slice(1)}.xml`));
    const stringResource = (reference) =>
      read('android/app/src/main/res/values/strings.xml').match(
        `name="${reference.split('/')[1]}".*?>(.*)<`,
      )[1];
    const accepted = (action, attribute) =>
      application.activity[0]['intent-filter']
        .filter((filter) => filter.action.map(shortName).includes(action))
        .flatMap((filter) => filter.data ?? [])
        .map(({ $ }) => $[`android:${attribute}`]);

    before(async () => {
      project = mkdtempSync(path.join(tmpdir(), 'plaindue-prebuild-'));
      for (const input of INPUTS)
        cpSync(path.join(ROOT, input), path.join(project, input), { recursive: true });
      symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
      run('cli', ['prebuild', '--no-install'], project, { APP_VARIANT: variant });

      manifest = await readManifest(path.join(project, 'android/app/src/main/AndroidManifest.xml'));
      [application] = manifest.application;
      info = readPlist(`${target}/Info.plist`);
    });

    after(() => rmSync(project, { recursive: true }));

    test('has its own name, id and link scheme, and the version in package.json', () => {
      assert.equal(info.CFBundleDisplayName, name);
      assert.equal(info.CFBundleShortVersionString, version);
      const iosSchemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
      assert.deepEqual(new Set(iosSchemes), new Set([...schemes, id]));

      assert.equal(read('android/app/build.gradle').match(/applicationId '(.+)'/)[1], id);
      assert.deepEqual(accepted('VIEW', 'scheme'), schemes);
    });

    test('Android: takes shared plain text, and nothing else, in its one activity', () => {
      assert.deepEqual(accepted('SEND', 'mimeType'), ['text/plain']);
      assert.deepEqual(accepted('SEND_MULTIPLE', 'mimeType'), []);
      assert.equal(application.activity[0].$['android:launchMode'], 'singleTask');
      assert.equal(stringResource('@string/share_into_scheme'), schemes[0]);
    });

    test('Android: has three shortcuts, each a link with a title and an icon', async () => {
      assert.deepEqual(
        application.activity[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:resource']]),
        [['android.app.shortcuts', '@xml/shortcuts']],
      );
      const { shortcuts } = await xmlResource('@xml/shortcuts');
      assert.deepEqual(
        shortcuts.shortcut.map(({ $ }) => [
          $['android:shortcutId'],
          stringResource($['android:shortcutShortLabel']),
        ]),
        SHORTCUTS,
      );
      for (const { $, intent } of shortcuts.shortcut) {
        assert.ok((await xmlResource($['android:icon'])).vector.group[0].path[0].$['android:pathData']);
        assert.deepEqual(
          { ...intent[0].$ },
          {
            'android:action': 'android.intent.action.VIEW',
            'android:data': `${schemes[0]}://${$['android:shortcutId']}`,
            'android:targetPackage': id,
            'android:targetClass': id + application.activity[0].$['android:name'],
          },
        );
      }
    });

    test('Android: a restored activity drops its old intent before any library reads it', () => {
      const source = read(`android/app/src/main/java/${id.replaceAll('.', '/')}/MainActivity.kt`);
      assert.match(source, /savedInstanceState != null[^]*makeMainActivity[^]*super\.onCreate\(/);
      assert.deepEqual(syntaxErrors('kotlin', source), []);
    });

    test('iOS: has a share extension for text and one link, under the name of the app', () => {
      const extension = readPlist(`${SHARE_TARGET}/Info.plist`);
      assert.equal(bundleIdOf(SHARE_TARGET), `${id}.share`);
      assert.equal(extension.CFBundleDisplayName, name);
      assert.equal(extension.MainTargetUrlScheme, schemes[0]);
      assert.deepEqual([extension.AppGroupId, info.ExpoShareIntoAppGroupId], [`group.${id}`, `group.${id}`]);
      assert.deepEqual(extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      });
      assert.match(
        read(`ios/${SHARE_TARGET}/ShareIntoViewController.swift`),
        /attributedContentText[^]*"text\/x-title"/,
      );
    });

    test('iOS: embeds both extensions in the app', () => {
      const { objects } = IOSConfig.XcodeUtils.getPbxproj(project).hash.project;
      const app = Object.values(objects.PBXNativeTarget).find((each) => each.name === target);
      const embedded = app.buildPhases.flatMap(
        ({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [],
      );
      assert.deepEqual(embedded.map(({ comment }) => comment.split('.')[0]).sort(), [
        'ExpoWidgetsTarget',
        SHARE_TARGET,
      ]);
    });

    test('iOS: has three shortcuts', () => {
      assert.deepEqual(
        info.UIApplicationShortcutItems.map((item) => [
          item.UIApplicationShortcutItemType,
          item.UIApplicationShortcutItemTitle,
        ]),
        SHORTCUTS,
      );
    });

    test('Android: has only the permissions that it uses, counting those of its libraries', () => {
      const blocked = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] === 'remove')
        .map(shortName);
      const asked = [manifest, ...libraries].flatMap((each) => each['uses-permission'] ?? []).map(shortName);
      assert.deepEqual(
        new Set(asked.filter((permission) => !blocked.includes(permission))),
        new Set(permissions),
      );
      for (const permission of removed) assert.ok(blocked.includes(permission), permission);
    });

    test('Android: has no cloud backup', () => {
      assert.equal(application.$['android:allowBackup'], 'false');
    });

    test('Android: has a private, resizable widget that refreshes every half hour', () => {
      assert.deepEqual(
        application.receiver.map(({ $ }) => [$['android:name'], $['android:exported']]),
        [['.widget.TodayWidget', 'false']],
      );
      const provider = read('android/app/src/main/res/xml/widgetprovider_todaywidget.xml');
      assert.match(provider, /updatePeriodMillis="1800000"/);
      assert.match(provider, /resizeMode="horizontal\|vertical"/);
      assert.match(provider, /previewImage="@drawable\/todaywidget_preview"/);
    });

    test('Android: ships the fonts that the widget names, and no others', () => {
      const named = read('src/device/widgets/android/TodayWidget.tsx').match(/IBMPlex\w+/g);
      const shipped = readdirSync(path.join(project, 'android/app/src/main/assets/fonts'));
      assert.deepEqual(new Set(shipped), new Set(named.map((font) => `${font}.ttf`)));
    });

    test('iOS: is entitled to its app group alone, with no push', () => {
      const entitlements = { [APP_GROUPS]: [`group.${id}`] };
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), entitlements);
      assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), entitlements);
      assert.deepEqual(readPlist(`${SHARE_TARGET}/${SHARE_TARGET}.entitlements`), entitlements);
      assert.equal(info.UIBackgroundModes, undefined);
      assert.equal(info.NSSupportsLiveActivities, undefined);
    });

    test('iOS: declares that it collects nothing', () => {
      const privacy = readPlist(`${target}/PrivacyInfo.xcprivacy`);
      assert.equal(privacy.NSPrivacyTracking, false);
      assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
    });

    test('iOS: uses scenes', () => {
      const [scene] =
        info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    });

    test('iOS: shows Documents in Files', () => {
      assert.equal(info.UIFileSharingEnabled, true);
      assert.equal(info.LSSupportsOpeningDocumentsInPlace, true);
    });

    test('iOS: has a widget target in two sizes', () => {
      assert.equal(bundleIdOf(target), id);
      assert.equal(bundleIdOf('ExpoWidgetsTarget'), `${id}.widgets`);
      const source = read('ios/ExpoWidgetsTarget/TodayWidget.swift');
      assert.match(source, /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
      assert.match(source, /contentMarginsDisabled/);
    });

    test('iOS: has its icons', () => {
      const { images } = JSON.parse(read(`ios/${target}/Images.xcassets/AppIcon.appiconset/Contents.json`));
      assert.deepEqual(
        images.map((image) => image.appearances?.[0].value ?? 'light'),
        icons,
      );
    });

    test('runs on tablets and rotates', () => {
      assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'));
      assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
      assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
    });

    test('has a splash in both modes', () => {
      assert.match(read('android/app/src/main/res/values/colors.xml'), /splashscreen_background">#F4F4F1/);
      assert.match(
        read('android/app/src/main/res/values-night/colors.xml'),
        /splashscreen_background">#141413/,
      );
      assert.match(
        read(`ios/${target}/Images.xcassets/SplashScreenBackground.colorset/Contents.json`),
        /"dark"/,
      );
      assert.equal(info.UIUserInterfaceStyle, 'Automatic');
    });
  });
}

test('a library that one platform needs is linked on that one alone', () => {
  const onlyOn = (platform, other) =>
    linked[platform].modules
      .map(({ packageName }) => packageName)
      .filter((name) => !linked[other].modules.some(({ packageName }) => packageName === name));
  assert.deepEqual(onlyOn('apple', 'android'), [
    '@expo/ui',
    'expo-modules-jsi',
    'expo-quick-actions',
    'expo-widgets',
  ]);
  assert.deepEqual(onlyOn('android', 'apple'), ['expo-status-bar', 'expo-task-manager']);
});

test('Android builds each patched library from its source, since a prebuilt one lacks the patch', () => {
  const patched = readdirSync(path.join(ROOT, 'patches')).map((file) => file.split('+')[0]);
  const prebuilt = linked.android.modules.filter(({ projects = [] }) =>
    projects.some(({ publication }) => publication),
  );
  assert.deepEqual(
    linked.android.configuration.buildFromSource,
    prebuilt.map(({ packageName }) => packageName).filter((name) => patched.includes(name)),
  );
});

// The buttons' category is registered at run time, and test/phone checks it.
test("Android has the private receivers that a reminder's buttons need with the app closed", () => {
  const receivers = libraries.flatMap(({ application }) => application?.[0].receiver ?? []);
  for (const name of ['NotificationsService', 'TaskBroadcastReceiver'])
    assert.equal(receivers.find((receiver) => shortName(receiver) === name).$['android:exported'], 'false');
});

test("the patch that hides the Android widget's picture from other apps is applied", () => {
  const source = readText(
    ROOT,
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
  );
  assert.match(source, /String fileName = .*getImageToken\(appContext\)/);
  assert.match(source, /token = UUID\.randomUUID\(\)/);
});
