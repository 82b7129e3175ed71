import { fileURLToPath } from "node:url";
import { type BrowserContextOptions, chromium, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";
import { obtainBrowser } from "./browser";
import { startRollbook } from "./start-rollbook";

const PHONE = { viewport: { width: 360, height: 740 }, deviceScaleFactor: 2, hasTouch: true };
const LAPTOP = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1.5 };

const demo = await startRollbook(["demo"]);
const browser = await chromium.launch(obtainBrowser());

const button = (page: Page, name: string | RegExp): Locator => page.getByRole("button", { name }).first();

async function signIn(role: string, device: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({ locale: "en", reducedMotion: "reduce", ...device });
  await page.goto(demo.url);
  await button(page, role).click();
  return page;
}

async function keep(page: Page, name: string, onceShown: Locator): Promise<void> {
  await onceShown.first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForLoadState("networkidle");
  const path = fileURLToPath(new URL(`../docs/pictures/${name}.webp`, import.meta.url));
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(path);
}

try {
  const teacher = await signIn("Teacher", PHONE);
  await keep(teacher, "home", teacher.getByText(/up to date/i));
  await button(teacher, /Take attendance/).click();
  for (const row of [1, 3]) await teacher.getByRole("radio", { name: "Absent" }).nth(row).click();
  await keep(teacher, "roll-call", button(teacher, "Mark the rest present"));

  const arabic = await signIn("منسّق", { ...PHONE, locale: "ar", colorScheme: "dark" });
  await button(arabic, "المستفيدون").click();
  await keep(arabic, "arabic", button(arabic, /B-\d/));

  const officer = await signIn("Admin", LAPTOP);
  await officer.getByText("Reports", { exact: true }).first().click();
  await keep(officer, "report", officer.getByText("Previous period"));
} finally {
  await browser.close();
  await demo.stop();
}
