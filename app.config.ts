import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const appId = process.env.APP_ID || "app.samebar";
const buildNumber = process.env.BUILD_NUMBER || "1";
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const NIGHT = "#0A0A0F";
const DAY = "#FAFAFA";
const ORANGE = "#FF6B2C";

const COLLECTED_DATA = [
  "Name",
  "EmailAddress",
  "UserID",
  "Fitness",
  "Health",
  "PreciseLocation",
  "OtherUserContent",
];

export default {
  name: "Samebar",
  slug: "samebar",
  description: "Same bar. Your weight.",
  version,
  scheme: "samebar",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ORANGE,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.developer.healthkit": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: {
      NSHealthShareUsageDescription:
        "Samebar shows your heart rate while you lift and keeps it with each set. Your crew never sees it.",
      NSHealthUpdateUsageDescription: "Samebar saves your finished workouts to Health.",
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // The cache holds training data, which a backup would keep after the account is deleted.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NIGHT,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    permissions: [
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.health.WRITE_EXERCISE",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        imageWidth: 200,
        image: "./assets/splash-light.png",
        backgroundColor: DAY,
        dark: { image: "./assets/splash-dark.png", backgroundColor: NIGHT },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ORANGE, defaultChannel: "records" },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Samebar uses your location to list the gyms near you. Other members never see it.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["./config/with-app-links", { paths: ["/join/", "/refer/"] }],
    ["./config/with-storage-size", { megabytes: 64 }],
    "./config/with-left-to-right",
    // Health Connect's library needs Android 8.
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    ["@bacons/apple-targets", { root: "./watch" }],
    [
      "./config/with-wear-app",
      {
        drawables: {
          launcher_logo: "./assets/adaptive-icon.png",
          status_logo: "./assets/notification-icon.png",
        },
      },
    ],
  ],
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
} satisfies ExpoConfig;
