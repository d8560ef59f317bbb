const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage holds 6 MB unless told otherwise, which a few long tasks would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    gradle.modResults = updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '100');
    return gradle;
  });
