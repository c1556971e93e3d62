const TESTS = "\\.(test|spec)\\.tsx?$";
const SHARED = ["hooks", "lib", "constants"];

/** Which of our folders each shipped folder may import, besides itself. */
const mayImport = {
  core: [],
  server: ["core"],
  platform: ["core", "constants", "modules"],
  data: ["core", "platform"],
  constants: ["core"],
  lib: ["core", "constants"],
  hooks: ["core", "platform", ...SHARED],
  components: ["core", "data", "platform", ...SHARED],
  app: ["components"],
};
const folders = [...Object.keys(mayImport), "modules", "dev", "e2e", "bench"];

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    ...Object.entries(mayImport).map(([folder, allowed]) => ({
      name: `${folder}-keeps-to-its-layer`,
      severity: "error",
      from: { path: `^${folder}/`, pathNot: TESTS },
      to: {
        path: folders
          .filter((other) => other !== folder && !allowed.includes(other))
          .map((other) => `^${other}/`),
      },
    })),
    {
      name: "entry-ships-no-dev-code",
      severity: "error",
      from: { path: "^index\\.tsx$" },
      to: { path: "^(dev|e2e|bench)/" },
    },
    {
      name: "real-services-are-handed-in",
      severity: "error",
      from: { path: "^(app|components|data|hooks|lib|dev/browser)/", pathNot: TESTS },
      to: { path: "^platform/native/" },
    },
    {
      name: "core-is-pure",
      severity: "error",
      from: { path: "^core/", pathNot: TESTS },
      to: { pathNot: ["^core/", "node_modules/(@types/)?(zod|date-fns|papaparse)/"] },
    },
    {
      name: "no-cycles",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: {
      path: ["^(ios|android)/", "^(server|dev/[a-z]+)/dist/", "[.]expo/", "test-results/"],
    },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
