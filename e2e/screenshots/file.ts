import { join } from "node:path";

export const fileFor = (name: string) => join(process.env.SCREENSHOTS_DIR ?? "", `${name}.png`);
