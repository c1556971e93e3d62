import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["**/*.test.ts"],
    // Each worker holds its own database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Files share no state but modules, and loading the server for each would double the time.
    isolate: false,
    // The job queue leaves a rejection behind if a test cuts the database off while a job is
    // ending. The production entry logs it and goes on.
    onUnhandledError: ({ stack }) =>
      !/graphile-worker.dist.sql.(complete|fail)Jobs/.test(stack ?? ""),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
