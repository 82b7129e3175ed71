import { readFileSync } from "node:fs";
import { PASSWORD } from "@rollbook/server/testing/client";
import JSZip from "jszip";
import { TOTP } from "otpauth";
import { addClass, button, expect, expectFieldError, field, heading, shown, signIn, test } from "./fixtures";

const inDialog = (page, name) => button(page.getByRole("dialog"), name);

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return readFileSync(await download.path());
}

async function setUpTwoStep(page) {
  await field(page, "Current password").fill(PASSWORD);
  await inDialog(page, "Continue").click();
  const secret = await shown(page, /^(\w{4} ){7}\w{4}$/).textContent();
  await field(page, "Six-digit code").fill(new TOTP({ secret }).generate());
  await inDialog(page, "Turn on").click();
  const codes = await shown(page, /^(\w{4}-){5}/).textContent();
  await inDialog(page, "I have saved them").click();
  return codes.split("\n");
}

test("an erased person leaves every browser and the export, and the audit log says who did it", async ({
  page,
  admin,
  secondPage,
}) => {
  const { group, people } = await addClass(admin, ["Zebrafish", "Bilal"]);
  const stored = async (tab) => JSON.stringify(await tab.context().storageState({ indexedDB: true }));
  await signIn(secondPage, await admin.invite({ role: "teacher", groupIds: [group.id] }));
  await expect.poll(() => stored(secondPage)).toContain("Zebrafish");
  await signIn(page, admin);
  await page.goto(`/beneficiaries/${people[0].id}`);
  await button(page, "Withdraw consent").click();
  await inDialog(page, "Withdraw consent").click();
  await button(page, "Erase for good").click();
  await inDialog(page, "Erase for good").click();
  const confirmation = page.getByRole("dialog").getByRole("textbox");
  await expectFieldError(confirmation, "That is not this person's code");
  await confirmation.fill("b-00001");
  await inDialog(page, "Erase for good").click();
  await expect(heading(page, "B-00001")).toBeVisible();
  for (const tab of [page, secondPage]) await expect.poll(() => stored(tab)).not.toContain("Zebrafish");

  await page.goto("/profile");
  await button(page, "Export everything").click();
  const zip = await JSZip.loadAsync(await downloaded(page, inDialog(page, "Download")));
  const everything = (await Promise.all(zip.file(/./).map((file) => file.async("string")))).join();
  expect([everything.includes("Bilal"), everything.includes("Zebrafish")]).toEqual([true, false]);

  await button(page, "Audit log").click();
  await expect(button(page, /^Exported everything, Amal Saleh/)).toBeVisible();
  await button(page, "What: All").click();
  await page.getByRole("radio", { name: "Beneficiaries" }).click();
  await expect(button(page, /^B-00001 · Erased, Amal Saleh/)).toBeVisible();
  await expect(button(page, /^Exported everything/)).toBeHidden();
  expect(String(await downloaded(page, button(page, "Export as CSV")))).toContain('""erased"":[false,true]');
});

test("two-step sign-in is required of Admins, set up and used, and a device is signed out", async ({
  page,
  admin,
  secondPage,
}) => {
  await signIn(secondPage, await admin.invite({ role: "admin" }));
  await signIn(page, admin);
  await page.goto("/settings");
  await page.getByRole("checkbox", { name: "Require two-step sign-in of Admins" }).click();
  await button(page, "Save").click();
  const [recoveryCode, nextCode] = await setUpTwoStep(page);

  await button(secondPage, /Requires two-step sign-in/).click();
  await setUpTwoStep(secondPage);
  await button(secondPage, "Example Relief, Admin").click();
  await button(secondPage, "Profile").click();
  await button(secondPage, "Sign out").click();

  await field(secondPage, "E-mail address or username").fill(admin.session.user.email);
  await field(secondPage, "Password").fill(PASSWORD);
  await button(secondPage, "Sign in").click();
  await inDialog(secondPage, "Use a recovery code").click();
  await field(secondPage, "Recovery code").fill(recoveryCode);
  await inDialog(secondPage, "Continue").click();
  await expect(secondPage).toHaveTitle("Home · Rollbook");

  await page.goto("/profile/security");
  await expect(shown(page, "On, with 7 recovery codes left")).toBeVisible();
  await button(page, "Sign out").click();
  await inDialog(page, "Sign out").click();
  await expect(shown(secondPage, "Your sign-in has ended. Sign in again.")).toBeVisible();

  await button(page, "Get new recovery codes").click();
  await field(page, "Current password").fill(PASSWORD);
  await inDialog(page, "Use a recovery code").click();
  await field(page, "Recovery code").fill(nextCode);
  await inDialog(page, "Get new recovery codes").click();
  await inDialog(page, "I have saved them").click();
  await expect(shown(page, "On, with 8 recovery codes left")).toBeVisible();
});
