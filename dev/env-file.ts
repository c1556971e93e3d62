import { existsSync } from "node:fs";

// Development needs no such file, and Node's own option would say each time that it is missing.
if (existsSync(".env")) process.loadEnvFile();
