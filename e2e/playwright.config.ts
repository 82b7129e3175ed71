import { defineConfig } from "@playwright/test";
import { obtainBrowser } from "../scripts/browser";

const { args, ...browser } = obtainBrowser();
// The camera is a test pattern, and its user allows it.
const camera = ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"];
const SAME_AT_ANY_WIDTH = "{accounts,first-visit,offline,protection}.spec.ts";

export default defineConfig({
  testDir: ".",
  outputDir: "../test-results",
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { ...browser, args: [...args, ...camera] },
    actionTimeout: 20_000,
    locale: "en-US",
    timezoneId: "Asia/Amman",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "phone", use: { viewport: { width: 360, height: 740 }, hasTouch: true } },
    { name: "laptop", testIgnore: SAME_AT_ANY_WIDTH, use: { viewport: { width: 1280, height: 800 } } },
  ],
});
