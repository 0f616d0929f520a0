const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_IN_MB = 200;

/** Raises AsyncStorage's total size on Android from 6 MB, which a few years of entries exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_IN_MB),
    );
    return gradleConfig;
  });
};
