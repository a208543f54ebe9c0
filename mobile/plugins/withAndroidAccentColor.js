const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: 'colorAccent', value }),
  });
}

function addThemeItem(config) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name: 'colorAccent', value: '@color/colorAccent' };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Replaces AppCompat's teal in the date and time dialogs, the text cursor and the selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, addThemeItem);
};
