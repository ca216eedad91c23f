import {
  AndroidConfig,
  type ConfigPlugin,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
} from 'expo/config-plugins';

interface Shortcut {
  /** The path of the address that it opens. */
  id: string;
  title: string;
  /** Strokes on a square of 24. */
  iconPath: string;
}

export interface AndroidShortcuts {
  shortcuts: Shortcut[];
  color: string;
  backgroundColor: string;
}

const NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
const META_DATA = 'android.app.shortcuts';

const attributes = (values: Record<string, string | number>, others = {}) => ({
  $: {
    ...others,
    ...Object.fromEntries(Object.entries(values).map(([name, value]) => [`android:${name}`, String(value)])),
  },
});

/** A glyph of 24 on a disc of 44, as launchers expect. */
const iconXml = ({ iconPath }: Shortcut, { color, backgroundColor }: AndroidShortcuts) => ({
  vector: {
    ...attributes({ width: '48dp', height: '48dp', viewportWidth: 48, viewportHeight: 48 }, NAMESPACE),
    path: attributes({ pathData: 'M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0', fillColor: backgroundColor }),
    group: {
      ...attributes({ translateX: 12, translateY: 12 }),
      path: attributes({
        pathData: iconPath,
        strokeColor: color,
        strokeWidth: 2,
        strokeLineCap: 'round',
        strokeLineJoin: 'round',
      }),
    },
  },
});

const shortcutsXml = (shortcuts: Shortcut[], appId: string, scheme: string) => ({
  shortcuts: {
    $: NAMESPACE,
    shortcut: shortcuts.map(({ id }) => ({
      ...attributes({
        shortcutId: id,
        icon: `@drawable/shortcut_${id}`,
        shortcutShortLabel: `@string/shortcut_${id}`,
      }),
      intent: attributes({
        action: 'android.intent.action.VIEW',
        data: `${scheme}://${id}`,
        targetPackage: appId,
        targetClass: `${appId}.MainActivity`,
      }),
    })),
  },
});

/**
 * Static shortcuts that open ordinary links. expo-quick-actions reads Android's once for each JavaScript runtime,
 * and so misses one whenever the widget or a reminder's button has started that runtime first.
 */
const withAndroidShortcuts: ConfigPlugin<AndroidShortcuts> = (config, options) => {
  const { shortcuts } = options;

  config = withStringsXml(config, (mod) => {
    const titles = shortcuts.map(({ id, title }) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value: title }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(titles, mod.modResults);
    return mod;
  });

  config = withAndroidManifest(config, (mod) => {
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA),
      { $: { 'android:name': META_DATA, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const write = (file: string, xml: object) =>
        XML.writeXMLAsync({ path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/${file}`, xml });
      await write('xml/shortcuts.xml', shortcutsXml(shortcuts, `${mod.android?.package}`, `${mod.scheme}`));
      for (const shortcut of shortcuts)
        await write(`drawable/shortcut_${shortcut.id}.xml`, iconXml(shortcut, options));
      return mod;
    },
  ]);
};

export default withAndroidShortcuts;
