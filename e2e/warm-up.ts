// Fills the bundler's cache beside the other builds, so that the browser tests don't wait for it alone.
import { exportApp } from "./support/export-app";

await exportApp();
