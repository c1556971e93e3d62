import { readFile } from "node:fs/promises";
import { beforeAll, expect, test } from "vitest";
import { MINUTE } from "@samebar/core/time/durations";
import { exportBundles } from "./expo";

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const PLATFORMS = ["ios", "android"];

let bundleOf;
beforeAll(async () => {
  bundleOf = await exportBundles(PLATFORMS, { sourceMaps: true });
}, 15 * MINUTE);

test.for(PLATFORMS)(
  "the %s bundle is Hermes bytecode, with the real services and no stand-in",
  async (platform) => {
    const bundle = bundleOf(platform);
    expect((await readFile(bundle)).readBigUInt64LE()).toBe(HERMES_MAGIC);
    expect((await readFile(bundle)).includes("https://api.samebar.test")).toBe(true);

    const { sources } = JSON.parse(await readFile(`${bundle}.map`, "utf8"));
    expect(sources).toContain("/platform/native/alerts.ts");
    expect(
      sources.filter((source) => /^\/(dev|e2e|bench|server)\/|\.test\.tsx?$/.test(source)),
    ).toEqual([]);
  },
);

test.for([
  ["", "Set EXPO_PUBLIC_API_URL to your server's address"],
  ["http://api.samebar.test", "EXPO_PUBLIC_API_URL must be an https:// address"],
])("a build for the address '%s' fails and says why", async ([EXPO_PUBLIC_API_URL, message]) => {
  await expect(exportBundles(["android"], { settings: { EXPO_PUBLIC_API_URL } })).rejects.toThrow(
    message,
  );
});
