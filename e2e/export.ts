import { exportApp } from "./support/export-app";

await exportApp();
