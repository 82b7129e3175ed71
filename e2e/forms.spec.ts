import { PASSWORD } from "@rollbook/server/testing/client";
import { addClass, button, expect, expectFieldError, field, heading, shown, signIn, test } from "./fixtures";

test("every invalid field shows its error, and the first takes the focus", async ({ page, admin }) => {
  await signIn(page, admin);
  await page.goto("/beneficiaries/new");
  await field(page, "Guardian's phone").fill("call me");
  await field(page, "Date of birth").pressSequentially("03");
  await button(page, "Save").click();
  await expectFieldError(field(page, "First name"), "This is required");
  await expect(field(page, "Guardian's phone")).toHaveAccessibleDescription("Enter one phone number, without letters");
  await expect(field(page, "Date of birth")).toHaveAccessibleDescription("Enter a real date or a year");
});

test("what a form needs can be created inside its picker, and nothing typed is lost", async ({ page, admin }) => {
  await signIn(page, admin);
  await button(page, /^Add a group/).click();
  await field(page, "Name").fill("Falcons");
  await button(page, /^Project:/).click();
  await button(page, "New project").click();
  await field(page, "Name").fill("Literacy");
  await field(page, "Code").fill("LIT");
  await button(page, "Save").click();
  await button(page, /^Center:/).click();
  await button(page, "New center").click();
  await field(page, "Name").fill("Riverside");
  await page.keyboard.press("Enter");
  await expect(button(page, "Center: Riverside")).toBeVisible();
  await expect(field(page, "Name")).toHaveValue("Falcons");
  await button(page, "Save").click();
  await expect.poll(async () => (await admin.get("groups")).items).toMatchObject([{ name: "Falcons" }]);
});

test("a form that was left gives its text back, and Escape closes a picker", async ({ page, admin }) => {
  await signIn(page, admin);
  await button(page, /^Add a center/).click();
  await field(page, "Name").fill("Half a na");
  await button(page, /^Projects:/).click();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.goBack();
  await button(page, /^Add a center/).click();
  await expect(field(page, "Name")).toHaveValue("Half a na");
  await button(page, "Discard").click();
  await expect(field(page, "Name")).toHaveValue("");
});

test("a screen has its own address and title, and survives a reload", async ({ page, admin }) => {
  const { center } = await addClass(admin, []);
  await signIn(page, admin);
  await button(page, "Centers").click();
  await button(page, /^North/).click();
  await expect(page).toHaveURL(`/centers/${center.id}`);
  await page.reload();
  await expect(page).toHaveTitle("North · Rollbook");
  await page.goto(`/centers/${crypto.randomUUID()}`);
  await expect(heading(page, "Not found")).toBeVisible();
});

test("a link opened before signing in opens afterwards, and a covered list draws no more rows", async ({
  page,
  admin,
}) => {
  const names = Array.from({ length: 80 }, (_, index) => `Pupil ${index + 10}`);
  await addClass(admin, names);
  await page.goto("/beneficiaries");
  await field(page, "E-mail address or username").fill(admin.session.user.email);
  await field(page, "Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await button(page, /^Pupil 10/).click();
  await expect(shown(page, "No attendance yet")).toBeVisible();
  await expect(page.getByText("Pupil 11")).toHaveCount(1);
  await expect(page.getByText(names.at(-1))).toHaveCount(0);
});

test("signing in says when the password is wrong, and when the server is away", async ({ page, admin, context }) => {
  await page.goto("/");
  await field(page, "E-mail address or username").fill(admin.session.user.email);
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await expect(shown(page, "That e-mail address or password is not right")).toBeVisible();
  await context.setOffline(true);
  await button(page, "Retry").click();
  await expect(shown(page, "Sign-in service unavailable, retry")).toBeVisible();
});

test("the browser's back button retraces the sections that were visited, and a reload keeps typed text", async ({
  page,
  admin,
  viewport,
}) => {
  await signIn(page, admin);
  // On a phone, sections open from Home; on a laptop, from the sidebar of any screen.
  const sections = viewport.width > 900 ? ["Groups", "Programs", "Centers"] : ["Centers"];
  for (const name of sections) await button(page, name).click();
  await button(page, "New center").click();
  await field(page, "Name").fill("Half a na");
  for (const title of [...sections.reverse(), "Home"]) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Rollbook`);
  }
  await page.goto("/centers/new");
  await expect(field(page, "Name")).toHaveValue("Half a na");
});
