const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ROOT = path.dirname(__dirname);

/** The bundler's settings for any Expo project whose entry renders this app. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [ROOT];
  // A module runs when it is first used, so start-up runs only what the first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(ROOT, "global.css"),
    configPath: path.join(ROOT, "tailwind.config.ts"),
    inlineRem: false,
    disableTypeScriptGeneration: true,
  });
};
