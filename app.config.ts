import type { ExpoConfig } from "expo/config";

export default {
  name: "Samebar",
  slug: "samebar",
  scheme: "samebar",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
} satisfies ExpoConfig;
