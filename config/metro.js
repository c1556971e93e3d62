const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ROOT = path.dirname(__dirname);

/** The bundler's settings for any Expo project whose entry renders this app. */
exports.metroConfigFor = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [ROOT] },
    {
      input: path.join(ROOT, "global.css"),
      configPath: path.join(ROOT, "tailwind.config.ts"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
