const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = '512';

/** Raises Android's 6 MB AsyncStorage limit, which one large trip exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return modConfig;
  });
};
