import { PASSWORD } from "@rollbook/server/testing/client";
import { scriptBytes } from "../bench/screens-probes";
import { addClass, button, expect, field, shown, signIn, status, test } from "./fixtures";

// As on plain HTTP, or before the worker has finished installing.
test.use({ serviceWorkers: "block" });

test.describe("in the language with the largest catalogue", () => {
  test.use({ locale: "ar-JO" });

  test("the sign-in form needs at most 450 KB of script", async ({ page }) => {
    await page.goto("/");
    await expect(page.getByRole("textbox").first()).toBeEditable();
    const bytes = await scriptBytes(page);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(450_000);
  });
});

test("the rest of the script is asked for again if its download fails", async ({ page, admin }) => {
  await page.route(/after-sign-in-\w+\.js$/, (route) => route.abort(), { times: 1 });
  await page.goto("/");
  await field(page, "E-mail address or username").fill(admin.session.user.email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(shown(page, /Sign-in service unavailable/)).toBeVisible();
  await button(page, "Retry").click();
  await expect(page).toHaveTitle("Home · Rollbook");
});

test("once Home shows, screens that were never opened open without a network", async ({ page, context, admin }) => {
  await addClass(admin, ["Aya"]);
  await signIn(page, admin);
  const session = button(page, / Reading · Falcons/);
  await expect(session).toBeVisible();
  await context.setOffline(true);
  await session.click();
  await status(page, "Aya", "Late").click();
  await button(page, "Save").click();
  await button(page, "Done").click();
  await button(page, "Beneficiaries").click();
  await button(page, /^Aya/).click();
  await expect(shown(page, "1 late")).toBeVisible();
});
