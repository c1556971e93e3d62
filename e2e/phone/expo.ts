import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, QUIET_EXPO } from "@samebar/dev/expo";

type PhonePlatform = "ios" | "android";
type Settings = Record<string, string>;

export const ROOT = resolve(import.meta.dirname, "../..");

function expo(args: string[], settings: Settings = {}, cwd = ROOT) {
  const env = {
    ...process.env,
    ...QUIET_EXPO,
    NODE_ENV: "production",
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_API_URL: "https://api.samebar.test",
    ...settings,
  };
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd, env });
}

/** Compiles the production entry to Hermes bytecode. Resolves to a look-up of the bundles' paths. */
export async function exportBundles(
  platforms: PhonePlatform[],
  { sourceMaps = false, settings }: { sourceMaps?: boolean; settings?: Settings } = {},
): Promise<(platform: PhonePlatform) => string> {
  const folder = join(ROOT, "dist", platforms.join("-"));
  const chosen = platforms.flatMap((platform) => ["--platform", platform]);
  const maps = sourceMaps ? ["--source-maps"] : [];
  await expo(["export", ...chosen, "--output-dir", folder, ...maps], settings);
  const { fileMetadata } = JSON.parse(await readFile(join(folder, "metadata.json"), "utf8")) as {
    fileMetadata: Record<PhonePlatform, { bundle: string }>;
  };
  return (platform) => join(folder, fileMetadata[platform].bundle);
}

/** Generates the Xcode and Gradle projects in a temporary folder, leaving the checkout as it is. */
export async function generateNativeProjects(settings?: Settings) {
  const folder = await mkdtemp(join(tmpdir(), "samebar-prebuild-"));
  const remove = () => rm(folder, { recursive: true });
  const writtenTo = ["package.json", "watch"];
  const onlyRead = (await readdir(ROOT)).filter(
    (name) => !/^(\.|ios$|android$)/.test(name) && !writtenTo.includes(name),
  );
  await Promise.all(onlyRead.map((name) => symlink(join(ROOT, name), join(folder, name))));
  for (const name of writtenTo) await cp(join(ROOT, name), join(folder, name), { recursive: true });
  try {
    await expo(["prebuild", "--no-install"], settings, folder);
  } catch (error) {
    await remove();
    throw error;
  }
  return { folder, remove };
}
