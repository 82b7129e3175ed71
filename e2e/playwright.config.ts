import { defineConfig } from "@playwright/test";
import { obtainBrowser } from "../scripts/browser";

const { args, ...browser } = obtainBrowser();
// The camera is a test pattern, and is denied unless a test grants it.
const camera = ["--use-fake-device-for-media-stream", "--deny-permission-prompts"];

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
    // What happens offline does not depend on the width.
    { name: "laptop", testIgnore: "offline.spec.ts", use: { viewport: { width: 1280, height: 800 } } },
  ],
});
