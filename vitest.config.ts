import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";

const SAME_ON_EITHER_ENGINE = ["rosters/**", "cli/{cli,check-roster}.test.ts", "reports/export/files.test.ts"];

function server(engine: string, left: string[] = []): TestProjectInlineConfiguration {
  return {
    test: {
      name: engine,
      include: ["server/src/**/*.test.ts"],
      exclude: left.map((pattern) => `server/src/${pattern}`),
      env: { TEST_ENGINE: engine },
      // Loading the server's modules takes longer than most files' tests. Each file still has its own database.
      isolate: false,
      testTimeout: 120_000,
      hookTimeout: 60_000,
    },
  };
}

export default defineConfig({
  test: {
    // Most tests wait on a disk or on another process, so no core need be kept free.
    maxWorkers: "100%",
    projects: [
      { test: { name: "core", include: ["core/src/**/*.test.ts"], testTimeout: 60_000 } },
      server("sqlite"),
      ...(process.env.TEST_DATABASE_URL ? [server("postgres", SAME_ON_EITHER_ENGINE)] : []),
    ],
  },
});
