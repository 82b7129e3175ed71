import { PASSWORD } from "@rollbook/server/testing/client";
import { addClass, button, expect, field, heading, shown, signIn, test } from "./fixtures";

test("an expired sign-in returns to Sign in, and gives the unsaved form back to the same user alone", async ({
  page,
  admin,
}) => {
  const colleague = await admin.invite({ role: "admin" });
  const expire = async (client) => {
    const elsewhere = await client.ok("POST", "/auth/login", { email: client.session.user.email, password: PASSWORD });
    await client.send("POST", "/auth/logout-all", {}, { authorization: `Bearer ${elsewhere.accessToken}` });
    await page.evaluate(() => window.dispatchEvent(new Event("online")));
    await expect(shown(page, "Your sign-in has ended. Sign in again.")).toBeVisible();
  };
  const signInAgain = async ({ session }) => {
    await field(page, "E-mail address or username").fill(session.user.email);
    await field(page, "Password").fill(PASSWORD);
    await button(page, "Sign in").click();
  };
  await signIn(page, admin);
  await button(page, /^Add a center/).click();
  await field(page, "Name").fill("Half a na");
  await expire(admin);
  await signInAgain(admin);
  await expect(field(page, "Name")).toHaveValue("Half a na");

  await expire(admin);
  await signInAgain(colleague);
  await button(page, /^Add a center/).click();
  await expect(field(page, "Name")).toHaveValue("");
  const { origins } = await page.context().storageState({ indexedDB: true });
  const previous = origins[0].indexedDB.find(({ name }) => name.includes(admin.session.user.id));
  expect(JSON.stringify(previous)).not.toContain("Example Relief");
});

test("an Admin's printed reset code lets a member choose a new password", async ({ page, admin, secondPage }) => {
  const { member } = await admin.invite({ role: "teacher", displayName: "Tariq" });
  await admin.ok("PATCH", `/orgs/${admin.orgId}`, { name: "<i>Relief</i>" });
  await signIn(page, admin);
  await page.goto(`/members/${member.id}`);
  await button(page, "Give a password reset code").click();
  await button(page, "Print slip").click();
  const slip = page.frameLocator("iframe");
  await expect(slip.locator("h1")).toHaveText("A new password for <i>Relief</i> on Rollbook");

  await secondPage.goto("/");
  await button(secondPage, "Forgot password?").click();
  await field(secondPage, "E-mail address or username").fill(member.email);
  await field(secondPage, "Code").fill(await slip.locator("dd").first().textContent());
  await field(secondPage, "New password").fill("a brand new password");
  await button(secondPage, "Set password and sign in").click();
  await expect(shown(secondPage, /Nothing is assigned to you yet/)).toBeVisible();
});

test("Profile changes the name, the password and the organization, and signs out all devices", async ({
  page,
  admin,
  secondPage,
}) => {
  await signIn(page, admin);
  await button(page, "Profile").click();
  await button(page, "Edit name and phone").click();
  await field(page, "Phone").fill("079 123 4567");
  await button(page, "Save").click();
  await expect(shown(page, "0791234567")).toBeVisible();

  await button(page, "Switch organization").click();
  await button(page, "Back").click();
  await button(page, "Organization settings").click();
  await field(page, "Name").fill("Renamed Relief");
  await button(page, "Save").click();
  await expect(heading(page, "Profile")).toBeVisible();
  await expect(page.getByRole("main").getByText("Renamed Relief").filter({ visible: true })).toBeVisible();

  await signIn(secondPage, admin);
  await button(page, "Change password").click();
  await field(page, "Current password").fill(PASSWORD);
  await field(page, "New password").fill("a brand new password");
  await page.keyboard.press("Enter");
  await expect(shown(page, "Password changed")).toBeVisible();
  await secondPage.reload();
  await expect(button(secondPage, "Sign in")).toBeVisible();

  const elsewhere = await admin.ok("POST", "/auth/login", {
    email: admin.session.user.email,
    password: "a brand new password",
  });
  await button(page, "Sign-in and devices").click();
  await button(page, "Sign out all devices").click();
  await button(page.getByRole("dialog"), "Sign out all devices").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect((await admin.send("POST", "/auth/refresh", { refreshToken: elsewhere.refreshToken })).status).toBe(401);
});

const MENUS = {
  admin: [
    "Attendance",
    "Reports",
    "Beneficiaries",
    "Groups",
    "Programs",
    "Projects",
    "Centers",
    "Staff",
    "Staff attendance",
    "Members",
  ],
  project_manager: ["Attendance", "Reports", "Groups", "Programs", "Projects"],
  coordinator: ["Attendance", "Reports", "Beneficiaries", "Groups", "Centers", "Staff", "Staff attendance"],
  teacher: ["Attendance", "Groups"],
  viewer: ["Attendance", "Reports", "Beneficiaries", "Groups", "Projects", "Centers"],
};

test("each role's menu has its own screens, and follows a change of role", async ({ page, admin }) => {
  await addClass(admin, []);
  const colleague = await admin.invite({ role: "admin", wholeOrganization: true });
  await signIn(page, colleague);
  for (const [role, menu] of Object.entries(MENUS)) {
    await admin.ok("PATCH", `members/${colleague.member.id}`, { role });
    await expect(button(page, new RegExp(`^(${MENUS.admin.join("|")})$`))).toHaveText(menu);
  }
});
