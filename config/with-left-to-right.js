const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** The app is in English. Android would mirror its layout on a phone set to Arabic or Hebrew. */
module.exports = function withLeftToRight(config) {
  return withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$["android:supportsRtl"] = "false";
    return android;
  });
};
