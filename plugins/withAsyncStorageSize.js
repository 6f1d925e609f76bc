const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the cap on Android's AsyncStorage database from 6 MB to `sizeMb`. The file grows only as it is used. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
