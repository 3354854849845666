const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's AsyncStorage stops at 6 MB by default, which one busy season outgrows. */
module.exports = function withRoomForRecords(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "512",
    );
    return mod;
  });
};
