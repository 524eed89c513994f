const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Expo Go and the browser apply no native settings, so only these fields carry over.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};
