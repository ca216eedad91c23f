// JavaScript, because the project's TypeScript leaves out Node's types.
const { readFileSync, writeFileSync } = require('node:fs');
const plist = require('@expo/plist').default;
const { withFinalizedMod } = require('expo/config-plugins');

/** expo-sharing has no option for the name that iOS shows, and would call it "expo-sharing-extension". */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = `${mod.modRequest.platformProjectRoot}/expo-sharing-extension/Info.plist`;
      const info = plist.parse(readFileSync(file, 'utf8'));
      writeFileSync(file, plist.build({ ...info, CFBundleDisplayName: mod.name }));
      return mod;
    },
  ]);
};
