const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorsMod(colorsByName) {
  return (config) => {
    for (const [name, value] of Object.entries(colorsByName)) {
      config.modResults = Colors.assignColorValue(config.modResults, { name, value });
    }
    return config;
  };
}

/**
 * Sets the colours that the app config has no field for: the root view's in dark mode, and the
 * accent of native pickers and text selection handles, which is teal by default.
 */
module.exports = function withAndroidThemeColors(config, { accentColor, dark }) {
  config = withAndroidColors(config, createColorsMod({ colorAccent: accentColor }));
  config = withAndroidColorsNight(
    config,
    // expo-system-ui writes the light `activityBackground` from the config's `backgroundColor`.
    createColorsMod({ activityBackground: dark.backgroundColor, colorAccent: dark.accentColor }),
  );
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });
};
