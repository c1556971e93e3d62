/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "SamebarWatch",
  displayName: "Samebar",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  colors: { $accent: "#FF6B2C" },
  frameworks: ["HealthKit", "UserNotifications", "WatchConnectivity"],
  entitlements: { "com.apple.developer.healthkit": true },
};
