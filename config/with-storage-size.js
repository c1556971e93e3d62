const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's limit on Android, which is 6 MB for the cache and the set queue together. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (android) => {
    android.modResults = [
      ...android.modResults.filter(({ key }) => key !== KEY),
      { type: "property", key: KEY, value: String(megabytes) },
    ];
    return android;
  });
};
