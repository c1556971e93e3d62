import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["**/*.test.ts"],
    // Each worker holds its own database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Files share no state but modules, and loading the server for each would double the time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
