const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');
const { COLORS } = require('../src/constants/theme');

const COLOR_NAME = 'colorAccent';

function createColorMod(colors) {
  return (modConfig) => {
    const color = { name: COLOR_NAME, value: colors['primary-text'] };
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, color);
    return modConfig;
  };
}

function assignAccentStyle(modConfig) {
  const parent = AndroidConfig.Styles.getAppThemeGroup();
  const style = { add: true, parent, name: COLOR_NAME, value: `@color/${COLOR_NAME}` };
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, style);
  return modConfig;
}

/** Replaces AppCompat's teal in the date and time dialogs and in text selection handles. */
module.exports = function withAndroidAccentColor(config) {
  const configWithLightColor = withAndroidColors(config, createColorMod(COLORS.light));
  const configWithColors = withAndroidColorsNight(configWithLightColor, createColorMod(COLORS.dark));
  return withAndroidStyles(configWithColors, assignAccentStyle);
};
