const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The bundler's settings for any Expo project whose entry renders this app. */
exports.metroConfigFor = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, "global.css"),
      configPath: path.join(__dirname, "tailwind.config.ts"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
