const { cp } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod, withSettingsGradle } = require("expo/config-plugins");

const INCLUDE = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wear-os')
`;

/** Adds the Wear OS app to the Gradle project as `:wear`, with `drawables` by resource name. */
module.exports = function withWearApp(config, { drawables }) {
  const withProject = withSettingsGradle(config, (android) => {
    if (!android.modResults.contents.includes(INCLUDE)) android.modResults.contents += INCLUDE;
    return android;
  });
  return withDangerousMod(withProject, [
    "android",
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      const folder = path.join(platformProjectRoot, "wear-res/drawable-nodpi");
      for (const [name, source] of Object.entries(drawables))
        await cp(path.join(projectRoot, source), path.join(folder, `${name}.png`));
      return android;
    },
  ]);
};
