import android from "jest-expo/android/jest-preset.js";
import ios from "jest-expo/ios/jest-preset.js";

const SOURCE = "\\.[jt]sx?$";
const SHIPPED_UNCOMPILED =
  "@?expo|@?react-native|standard-navigation|@rn-primitives|@shopify|lucide";
const SHIPPED_COMPILED = "/react-native/Libraries/Renderer/implementations/";

function forHermes(preset) {
  const [babel, { caller }] = preset.transform[SOURCE];
  return [babel, { caller: { ...caller, engine: "hermes" } }];
}

/** The production entry and the phone's services, with only native code mocked. */
const projectFor = ([platform, preset]) => ({
  preset: `jest-expo/${platform}`,
  rootDir: `${import.meta.dirname}/../..`,
  testMatch: ["**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/e2e/phone/jest.setup.js"],
  transform: { ...preset.transform, [SOURCE]: forHermes(preset), "\\.mjs$": forHermes(preset) },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNCOMPILED})`,
    SHIPPED_COMPILED,
    ...preset.transformIgnorePatterns.slice(1),
  ],
});

export default {
  projects: Object.entries({ ios, android }).map(projectFor),
  // With an empty cache, a test includes compiling the app.
  testTimeout: 600_000,
  maxWorkers: 2,
  // The query cache keeps timers for as long as an app would run.
  forceExit: true,
};
