const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The working directory is the Expo project: the repository root, or a workspace that extends it.
const config = getDefaultConfig(process.cwd());

module.exports = withNativeWind(config, {
  input: `${__dirname}/src/theme/tailwind.css`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
