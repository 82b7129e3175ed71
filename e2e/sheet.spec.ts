import { addDays } from "@rollbook/core/calendar/days";
import { addClass, button, expect, field, shown, signIn, status, test } from "./fixtures";

const openToday = (page) => button(page, / Reading · Falcons/).click();
/** Leaves the page loadable and cuts off the API. */
const cutApi = (page) => page.route(/\/(orgs|auth)\b/, (route) => route.abort());

test("unsaved marks survive leaving and a reload, and marking all present can be undone", async ({ page, admin }) => {
  await addClass(admin, ["Aya", "Bilal"]);
  await signIn(page, admin);
  await openToday(page);
  await status(page, "Aya", "Late").click();
  await button(page, "Mark all present").click();
  await expect(shown(page, "2 present")).toBeVisible();
  await button(page, "Undo mark all present").click();
  await button(page, "Back").click();
  await button(page, /Not saved yet/).click();
  await page.reload();
  await expect(status(page, "Aya", "Late")).toBeChecked();
  await expect(shown(page, "1 unmarked")).toBeVisible();
});

test("a sheet that the server refuses needs attention, with its reason and its marks", async ({ page, admin }) => {
  const { session } = await addClass(admin, ["Aya"]);
  await signIn(page, admin);
  await openToday(page);
  await cutApi(page);
  await status(page, "Aya", "Late").click();
  await button(page, "Save").click();
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  await page.unrouteAll();
  await button(page, "Review").click({ timeout: 60_000 });
  await expect(shown(page, "This session is cancelled and takes no attendance")).toBeVisible();
  await expect(shown(page, "Late")).toBeVisible();
  await admin.ok("POST", `sessions/${session.id}/restore`);
  await button(page, "Send again").click();
  await expect.poll(() => admin.get(`sessions/${session.id}`)).toMatchObject({ late: 1 });
});

test("another device's marks appear by themselves", async ({ page, admin }) => {
  const { session, people } = await addClass(admin, ["Aya"]);
  await signIn(page, admin);
  await openToday(page);
  await admin.mark(session.id, [{ beneficiaryId: people[0].id, status: "absent" }]);
  await expect(status(page, "Aya", "Absent")).toBeChecked();
});

test("an old sheet loads on demand, and offers to enroll people who joined after it", async ({ page, admin }) => {
  const { addSession } = await addClass(admin, ["Aya"]);
  const old = await addSession(addDays(admin.today, -90));
  await signIn(page, admin);
  await button(page, "Attendance").click();
  await field(page, "Date").fill(old.date);
  await button(page, / Not recorded/).click();
  await button(page, "Enroll from this date").click();
  await button(page, "Mark the rest present and save").click();
  await expect(shown(page, "Held")).toBeVisible();
  expect(await admin.get(`sessions/${old.id}`)).toMatchObject({ present: 1 });
});

test("signing out deletes the local copy, and unsent work waits for its own author", async ({ page, admin }) => {
  const { group, session } = await addClass(admin, ["Zubaida"]);
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const signOut = async () => {
    await page.goto("/profile");
    await button(page, "Sign out").click();
  };
  await signIn(page, teacher);
  await openToday(page);
  await cutApi(page);
  await button(page, "Mark the rest present and save").click();
  await expect(shown(page, "pending sync")).toBeVisible();
  await signOut();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  const stored = async () => JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
  await expect.poll(stored).not.toContain("Zubaida");

  await page.unrouteAll();
  await signIn(page, admin);
  await expect(shown(page, "Up to date")).toBeVisible();
  expect(await stored()).toContain("Zubaida");
  expect((await admin.get(`sessions/${session.id}`)).status).toBe("scheduled");
  await signOut();
  await expect(button(page, "Sign in")).toBeVisible();
  await signIn(page, teacher);
  await expect.poll(() => admin.get(`sessions/${session.id}`)).toMatchObject({ present: 1 });
});
