import { LANGUAGES } from "@rollbook/core/languages/languages";
import { PASSWORD, register } from "@rollbook/server/testing/client";
import { startRollbook } from "../../scripts/start-rollbook";
import { test as base, button, expect, field, heading } from "../fixtures";
import { prepareDemo } from "./demo-records";
import { TOUR_STOPS, wordsOf } from "./from-app";
import { inspectorOf } from "./inspector";

// Between them, these cover each language, width and theme, and large text. TOUR=all runs every combination.
const USUAL = [
  { language: "en", width: "laptop", theme: "light", axe: true },
  { language: "ar", width: "phone", theme: "dark", axe: true },
  { language: "fr", width: "phone", theme: "light" },
  { language: "es", width: "phone", theme: "light", textScale: 2 },
];
const ALL = LANGUAGES.flatMap((language) => [
  ...["phone", "laptop"].flatMap((width) => ["light", "dark"].map((theme) => ({ language, width, theme, axe: true }))),
  { language, width: "phone", theme: "light", textScale: 2 },
]);

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async baseURL({}, provide) {
    const demo = await startRollbook(["demo"]);
    await provide(demo.url);
    await demo.stop();
  },
});

/** Moves as the browser's back button does, which costs no fresh start of the app. */
async function moveTo({ page, ids }, pattern) {
  const address = `/${pattern.replace(/:(\w+)/g, (_, name) => ids[name])}`;
  await page.evaluate((to) => {
    history.pushState({}, "", to);
    dispatchEvent(new PopStateEvent("popstate"));
  }, address);
}

function press({ page, t }, key) {
  return page
    .locator(`main [tabindex][aria-label^="${t(key).split("{{")[0]}"]:visible`)
    .first()
    .click();
}

async function visit(tour, stops) {
  const { page, t, inspect } = tour;
  for (const [screen, [pattern, ...presses]] of Object.entries(stops)) {
    const [address, words] = [page.url(), await page.locator("body").innerText()];
    await moveTo(tour, pattern);
    await inspect(screen);
    // An address that leads nowhere leaves the screen as it was.
    if (page.url() !== address) expect(await page.locator("body").innerText(), screen).not.toBe(words);
    for (const key of presses) {
      await press(tour, key);
      await inspect(`${screen}, ${key}`);
      await page.keyboard.press("Escape");
    }
    expect(await page.getByText(new RegExp(`^(${t("common.notFound")}|${t("common.screenFailed")})`)).count()).toBe(0);
  }
}

async function foundOrganization(tour) {
  const { page, t } = tour;
  await press(tour, "organizations.new");
  await field(page, t("fields.name")).fill("جمعية الأمل");
  await page.keyboard.press("Enter");
  await heading(page, t("home.setUp")).waitFor();
  await tour.inspect("checklist");
}

async function beginRollCall(tour) {
  const { activityId, date } = await tour.admin.get(`sessions/${tour.ids.sessions}`);
  const { id } = await tour.admin.create("sessions", { activityId, date, startTime: "18:00", endTime: "19:00" });
  await moveTo(tour, `sessions/${id}`);
  await button(tour.page, tour.t("attendance.restAndSave")).waitFor();
  await press(tour, "attendance.statuses.absent");
  await tour.inspect("roll call");
}

async function reviewImport(tour) {
  const list = "Full name,Date of birth,Group\nLina Odeh,25/04/2015,\nليلى عودة,31,\nOmar Nasser,,Robins 9";
  await moveTo(tour, "beneficiaries/import");
  const [chooser] = await Promise.all([tour.page.waitForEvent("filechooser"), press(tour, "imports.choose")]);
  await chooser.setFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(list) });
  await heading(tour.page, tour.t("imports.problems")).waitFor();
  await tour.inspect("import under review");
}

async function haveSheetRefused(tour) {
  const { page, admin, ids, inspect } = tour;
  await moveTo(tour, "sessions/:sessions");
  await page.context().setOffline(true);
  await page.getByRole("radio", { checked: false }).first().click();
  await press(tour, "common.save");
  await inspect("sheet waiting");
  await admin.ok("POST", `sessions/${ids.sessions}/cancel`, {});
  await page.context().setOffline(false);
  await press(tour, "sync.review");
  await inspect("sheet refused");
}

for (const { language, width, theme, axe, textScale = 1 } of process.env.TOUR === "all" ? ALL : USUAL) {
  const variant = `${language} ${width} ${theme} ${textScale * 100}%`;
  test.describe(() => {
    test.skip(({ hasTouch }) => hasTouch !== (width === "phone"));
    // Without motion, axe never meets a toast that is half faded.
    test.use({
      locale: language,
      colorScheme: theme,
      contextOptions: { reducedMotion: "reduce" },
      serviceWorkers: "block",
    });

    test(`every screen is worded, fits${axe ? " and passes axe" : ""}: ${variant}`, async ({ page, baseURL }) => {
      test.setTimeout(600_000);
      const pictureFolder = process.env.TOUR_PICTURES && `${process.env.TOUR_PICTURES}/${variant}`;
      const t = await wordsOf(language);
      const tour = { page, t, ...(await prepareDemo(baseURL)), ...inspectorOf(page, { axe, pictureFolder }) };
      const devTools = await page.context().newCDPSession(page);
      await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
      await page.goto("/");
      await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("font-size", `${24 * textScale}px`);
      await visit(tour, TOUR_STOPS.signedOut);
      await field(page, t("accounts.signInName")).fill((await register(baseURL)).user.email);
      await field(page, t("fields.password")).fill(PASSWORD);
      await press(tour, "accounts.login");
      await heading(page, t("organizations.title")).waitFor();
      await visit(tour, TOUR_STOPS.choosing);
      await foundOrganization(tour);
      await moveTo(tour, "profile");
      await press(tour, "accounts.signOut");
      await button(page, t("roles.admin")).click();
      await heading(page, t("home.today")).waitFor({ timeout: 60_000 });
      await visit(tour, TOUR_STOPS.working);
      await beginRollCall(tour);
      await reviewImport(tour);
      await haveSheetRefused(tour);
      expect(tour.faults).toEqual([]);
    });
  });
}
