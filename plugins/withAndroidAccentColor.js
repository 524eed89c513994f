const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

/** Colours Android's date and time dialogs and text selection handles, which default to teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const colorConfig = withAndroidColorsNight(
    withAndroidColors(config, createColorMod(light)),
    createColorMod(dark),
  );
  return withAndroidStyles(colorConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
