const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");
const { requireApiUrl } = require("./api-url");

const serverHost = () => new URL(requireApiUrl()).hostname;

/** Ties the app to its server's domain, for passkeys and for links that start with `paths`. */
module.exports = function withAppLinks(config, { paths }) {
  const withDomains = withEntitlementsPlist(config, (ios) => {
    ios.modResults["com.apple.developer.associated-domains"] = [
      `applinks:${serverHost()}`,
      `webcredentials:${serverHost()}`,
    ];
    return ios;
  });
  return withAndroidManifest(withDomains, (android) => {
    const intentFilters = [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: paths.map((pathPrefix) => ({ scheme: "https", host: serverHost(), pathPrefix })),
      },
    ];
    AndroidConfig.IntentFilters.setAndroidIntentFilters(
      { android: { intentFilters } },
      android.modResults,
    );
    return android;
  });
};
