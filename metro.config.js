const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used. Worklets cannot start without this, and it shortens launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A browser draws SVG by itself, where the library makes each shape of an icon a touchable component.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name === 'react-native-svg'
    ? { type: 'sourceFile', filePath: require.resolve('./src/icons/svg.web.tsx') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
