import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";

function server(engine: string, exclude: string[] = []): TestProjectInlineConfiguration {
  const limits = { testTimeout: 120_000, hookTimeout: 60_000 };
  return {
    test: { name: engine, include: ["server/src/**/*.test.ts"], exclude, env: { TEST_ENGINE: engine }, ...limits },
  };
}

export default defineConfig({
  test: {
    projects: [
      { test: { name: "core", include: ["core/src/**/*.test.ts"], testTimeout: 60_000 } },
      server("sqlite"),
      ...(process.env.TEST_DATABASE_URL ? [server("postgres", ["server/src/cli/cli.test.ts"])] : []),
    ],
  },
});
