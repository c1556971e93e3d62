import { cp } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

/** Writes plain JavaScript that needs only the server's production dependencies. `core` is built in. */
export async function bundleServer(entryPoints: string[], outdir: string) {
  const { metafile } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints,
    outdir,
    // Side by side, so that each finds the migrations.
    entryNames: "[name]",
    bundle: true,
    external: Object.keys(manifest.dependencies),
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    sourcesContent: false,
    metafile: true,
  });
  await cp(join(import.meta.dirname, "db/migrations"), join(outdir, "migrations"), {
    recursive: true,
  });
  return { sources: Object.keys(metafile.inputs) };
}
