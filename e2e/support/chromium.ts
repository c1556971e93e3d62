import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The headless shell is Chromium without its window, and takes a fifth less time. */
const USUAL_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

const FEATURES_OFF = [
  // Each window preloads these address-bar pages, which costs about a second of CPU per phone.
  ...[
    "WebUIOmniboxPopup",
    "WebUIOmniboxAimPopup",
    "WebUIOmniboxFullPopup",
    "PreloadTopChromeWebUI",
  ],
  // The switch replaces Playwright's own, so it repeats those that keep Chromium quiet and steady.
  ...["MediaRouter", "OptimizationHints", "NetworkTimeServiceQuerying", "PreconnectToSearch"],
  ...["AimEnabled", "LensOverlay", "HttpsUpgrades", "DestroyProfileOnBrowserClose", "PaintHolding"],
];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: ["--disable-gpu", "--disable-quic", `--disable-features=${FEATURES_OFF.join()}`],
  };
}
