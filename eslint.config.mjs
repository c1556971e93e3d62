import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const phoneCode = [
  "index.tsx",
  "{app,components,constants,core,data,hooks,lib,modules,platform}/**/*.{ts,tsx}",
];
const tests = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

const missingFromHermes = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Array", property: "fromAsync" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto" },
  ...[
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "Segmenter",
    "DisplayNames",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
].map((builtIn) => ({ ...builtIn, message: "Hermes, the phone's engine, lacks it." }));

const heavyIndexes = ["date-fns", "lucide-react-native", "@expo-google-fonts/inter"].map(
  (name) => ({
    name,
    message: "Import the one part you need: the index puts the whole library in the bundle.",
    allowTypeImports: true,
  }),
);

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "**/test-results"]),
  js.configs.recommended,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ["tsconfig.node.json", "tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: phoneCode,
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: String.raw`Literal[value=/shrink grow\S* basis-\[/]`,
          message:
            "On a phone this never wraps, because Yoga drops the basis. Use max-w-full for shrink.",
        },
      ],
      "no-restricted-properties": ["error", ...missingFromHermes],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            ...heavyIndexes,
            {
              name: "@date-fns/tz",
              message: "It gives NaN on Hermes: work out named zones on the server.",
            },
          ],
        },
      ],
    },
  },
  { files: tests, extends: [tseslint.configs.disableTypeChecked] },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
);
