import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { newAdmin } from "@rollbook/server/testing/client";
import { cameraPhoto } from "@rollbook/server/testing/photo";
import { startRollbook } from "../scripts/start-rollbook";
import { addClass, button, choose, expect, field, heading, shown, signIn, status, test } from "./fixtures";
import { lineTo } from "./line";

const statusesOf = async (admin, { id }) =>
  (await admin.get(`sessions/${id}/attendance`)).records.map((line) => line.status);
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function teacherWithClass(page, admin) {
  const site = await addClass(admin, ["Aya", "Bilal"]);
  await admin.send("PUT", `beneficiaries/${site.people[0].id}/photo`, await cameraPhoto(), {
    "content-type": "image/jpeg",
  });
  const teacher = await admin.invite({ role: "teacher", displayName: "Rana Odeh", groupIds: [site.group.id] });
  await signIn(page, teacher);
  await expect(shown(page, "Up to date")).toBeVisible();
  await installed(page);
  return { ...site, teacher };
}

async function markAyaAbsent(page) {
  await button(page, / Reading · Falcons/).click();
  await status(page, "Aya", "Absent").click();
  await button(page, "Mark the rest present and save").click();
  await expect(shown(page, "pending sync")).toBeVisible();
}

async function storedKeys(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const keys = [];
    for (const { name } of (await indexedDB.databases()).filter(({ name }) => name !== "rollbook-device")) {
      const database = await done(indexedDB.open(name));
      keys.push(...(await done(database.transaction("entries").objectStore("entries").getAllKeys())));
      database.close();
    }
    return keys;
  });
}

test("marks saved offline survive closing the page, show on an offline start, and reach a second device", async ({
  browser,
  baseURL,
  secondPage,
  admin,
}) => {
  const line = await lineTo(baseURL);
  const context = await browser.newContext({ baseURL: line.url });
  const page = await context.newPage();
  const { session } = await teacherWithClass(page, admin);
  line.cut();
  await markAyaAbsent(page);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`/sessions/${session.id}`);
  await expect(status(reopened, "Aya", "Absent")).toBeChecked();
  await expect(shown(reopened, "pending sync")).toBeVisible();
  await button(reopened, /^Note for Aya,/).click();
  await expect(reopened.getByRole("img", { name: "Photo" }).first()).toBeVisible();

  await signIn(secondPage, admin);
  await button(secondPage, / Reading · Falcons/).click();
  await expect(shown(secondPage, "2 unmarked")).toBeVisible();
  line.mend();
  await expect(status(secondPage, "Aya", "Absent")).toBeChecked();
  await expect(status(secondPage, "Bilal", "Present")).toBeChecked();
  await button(secondPage, "History").click();
  await expect(shown(secondPage, /^Rana Odeh · /)).toBeVisible();
  await context.close();
});

test("a person is registered, enrolled, photographed and marked in one offline stretch", async ({
  page,
  context,
  admin,
}) => {
  const { center, session } = await addClass(admin, []);
  await context.grantPermissions(["camera"]);
  await signIn(page, await admin.invite({ role: "coordinator", centerIds: [center.id] }));
  await expect(shown(page, "Up to date")).toBeVisible();
  await installed(page);
  await context.setOffline(true);
  await page.goto("/beneficiaries/new");
  await field(page, "First name").fill("Zaid");
  await page.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(page, "Take photo").click();
  await button(page, "Capture").click();
  await expect(button(page, "Retake photo")).toBeVisible();
  await button(page, "Save").click();
  await button(page, / Reading · Falcons/).click();
  await expect(shown(page, "code pending")).toBeVisible();
  await status(page, "Zaid", "Late").click();
  await button(page, "Save").click();
  await expect(shown(page, "pending sync")).toBeVisible();
  await page.goto("/beneficiaries");
  await expect(button(page, /^Zaid/)).toContainText("pending sync");

  await context.setOffline(false);
  await expect(button(page, /^Zaid/)).toContainText("B-00001");
  await expect.poll(() => statusesOf(admin, session)).toEqual(["late"]);
  expect((await admin.get("beneficiaries")).items[0].photoPath).toContain("/photo");
});

test("two tabs share unsaved marks, and one sends what the other queued before it was closed", async ({
  page,
  context,
  admin,
}) => {
  const { session } = await teacherWithClass(page, admin);
  await context.setOffline(true);
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto(`/sessions/${session.id}`);
  await status(page, "Aya", "Late").click();
  await expect(status(other, "Aya", "Late")).toBeChecked();
  await status(other, "Bilal", "Absent").click();
  await button(other, "Save").click();
  await expect(shown(page, "pending sync")).toBeVisible();
  await other.close();
  await context.setOffline(false);
  await expect.poll(() => statusesOf(admin, session)).toEqual(["late", "absent"]);

  await admin.ok("PATCH", `sessions/${session.id}`, { location: "Garden" });
  await expect(shown(page, /Garden/)).toBeVisible();
  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, /Garden/)).toBeVisible();
});

test("a refused form shows its reason and content, and is fixed and sent again", async ({ page, context, admin }) => {
  await signIn(page, admin);
  await button(page, /^Create a project/).click();
  await context.setOffline(true);
  await field(page, "Name").fill("Winter aid");
  await field(page, "Code").fill("WIN");
  await button(page, "Save").click();
  await admin.create("projects", { name: "Another", code: "WIN", startDate: admin.today });
  await context.setOffline(false);
  await button(page, "Review").click();
  await expect(shown(page, "Code · Another project has this code")).toBeVisible();
  await expect(shown(page, "Winter aid")).toBeVisible();
  await button(page, "Fix").click();
  await expect(field(page, "Code")).toHaveAccessibleDescription("Another project has this code");
  await field(page, "Code").fill("WIN2");
  await button(page, "Save").click();
  await expect(heading(page, "Needs attention")).toBeHidden();
  await expect
    .poll(async () => (await admin.get("projects")).items)
    .toContainEqual(expect.objectContaining({ name: "Winter aid", code: "WIN2" }));
});

test("a sheet for a session that was cancelled meanwhile can be used for another", async ({ page, context, admin }) => {
  const { session, addSession } = await teacherWithClass(page, admin);
  await context.setOffline(true);
  await markAyaAbsent(page);
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  const replacement = await addSession(admin.today);
  await context.setOffline(false);
  await expect(shown(page, "This session is cancelled and takes no attendance")).toBeVisible();
  await button(page, "Review").click();
  await button(page, "Use for another session").click();
  await page.getByRole("dialog").getByRole("radio").click();
  await expect.poll(() => statusesOf(admin, replacement)).toEqual(["absent", "present"]);
});

test("a revoked teacher's sheet goes to the Admin for approval, and the device is wiped", async ({
  page,
  context,
  secondPage,
  admin,
}) => {
  const { session, teacher } = await teacherWithClass(page, admin);
  await context.setOffline(true);
  await markAyaAbsent(page);
  await admin.ok("POST", `members/${teacher.member.id}/revoke`);
  expect(await storedKeys(page)).toContainEqual(expect.stringMatching(/^photo/));
  await context.setOffline(false);
  await expect(shown(page, /1 unsent change went to its Admins/)).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);

  await signIn(secondPage, admin);
  await expect(shown(secondPage, "1 change waits for your approval")).toBeVisible();
  await button(secondPage, "Review").click();
  await expect(shown(secondPage, /^Rana Odeh · .* access was revoked$/)).toBeVisible();
  await button(secondPage, "Approve").click();
  await expect(shown(secondPage, "Nothing waits for approval")).toBeVisible();
  expect(await statusesOf(admin, session)).toEqual(["absent", "present"]);
});

test("an ended sign-in deletes the copy and keeps the queue for the same user", async ({ page, context, admin }) => {
  const { session, teacher } = await teacherWithClass(page, admin);
  await context.setOffline(true);
  await markAyaAbsent(page);
  await teacher.ok("POST", "/auth/logout-all", {});
  await context.setOffline(false);
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([expect.stringMatching(/^queue/)]);
  await signIn(page, admin);
  await expect(shown(page, "Up to date")).toBeVisible();
  expect(await statusesOf(admin, session)).toEqual([null, null]);
  await page.goto("/profile");
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await signIn(page, teacher);
  await expect.poll(() => statusesOf(admin, session)).toEqual(["absent", "present"]);
});

test("a call that hangs for ten seconds offers a retry, and changes arrive by polling without the socket", async ({
  page,
  admin,
}) => {
  await page.clock.install();
  await page.routeWebSocket(/changes$/, (socket) => socket.close());
  const { session } = await teacherWithClass(page, admin);
  await page.route("**/sync/push", () => {}, { times: 1 });
  await markAyaAbsent(page);
  await page.clock.fastForward(10_000);
  await expect(shown(page, "The server is slow to answer")).toBeVisible();
  await button(page, "Retry").click();
  await expect(shown(page, "Held")).toBeVisible();

  await admin.ok("PATCH", `sessions/${session.id}`, { location: "Garden" });
  await expect(shown(page, /Garden/)).toBeVisible();
});

test("a new version waits for the user, then replaces the old one in every tab and keeps the queue", async ({
  page,
  context,
}) => {
  // A copy of the built command, whose app this test may change.
  const folder = mkdtempSync(join(tmpdir(), "rollbook-update-"));
  cpSync("dist", join(folder, "dist"), { recursive: true });
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"));
  writeFileSync(join(folder, "package.json"), '{"type":"module"}');
  const server = await startRollbook(["serve", "--data", join(folder, "data")], "", join(folder, "dist/rollbook.js"));
  try {
    await signIn(page, await newAdmin(server.url), server.url);
    await installed(page);
    await context.route("**/sync/push", (route) =>
      route.fulfill({ status: 426, json: { code: "app-too-old", status: 426 } }),
    );
    await button(page, /^Add a center/).click();
    await field(page, "Name").fill("Riverside");
    const [worker, index] = ["service-worker.js", "index.html"].map((name) => join(folder, "dist/web", name));
    appendFileSync(index, '<meta name="release" content="2">');
    writeFileSync(worker, readFileSync(worker, "utf8").replace(/(url:"index.html",revision:")/, "$1new"));
    await button(page, "Save").click();
    await expect(shown(page, /^Update Rollbook to keep syncing/)).toBeVisible();
    const other = await context.newPage();
    await other.goto(server.url);
    await expect(button(other, "Update")).toBeVisible();
    await expect(other.locator("meta[name=release]")).toHaveCount(0);

    await context.unroute("**/sync/push");
    await button(page, "Update").click();
    for (const tab of [page, other]) await expect(tab.locator("meta[name=release]")).toHaveCount(1);
    await expect(shown(page, "1 of 7 done")).toBeVisible();
    const { installabilityErrors } = await (await context.newCDPSession(page)).send("Page.getInstallabilityErrors");
    expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});

test("a form keeps the group that a colleague added while it was open, and a refused enrollment is fixed in place", async ({
  page,
  context,
  admin,
}) => {
  const { project, center, group, people } = await addClass(admin, ["Aya"]);
  const [mine, theirs] = [
    await admin.create("groups", { name: "Mine", projectId: project.id, centerId: center.id }),
    await admin.create("groups", { name: "Theirs", projectId: project.id, centerId: center.id }),
  ];
  await signIn(page, admin);
  await page.goto(`/beneficiaries/${people[0].id}/edit`);
  await choose(page, "Groups", "Mine");
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { groupIds: [group.id, theirs.id], lastName: "Arrived" });
  await expect(field(page, "Last name")).toHaveValue("Arrived");
  await button(page, "Save").click();
  await expect
    .poll(async () => (await admin.get(`beneficiaries/${people[0].id}`)).groupIds)
    .toEqual([group.id, mine.id, theirs.id].sort());

  const bilal = await admin.create("beneficiaries", { firstName: "Bilal", consent: true });
  await page.goto(`/groups/${group.id}`);
  await admin.ok("PATCH", `groups/${group.id}`, { capacity: 77 });
  await expect(shown(page, "77")).toBeVisible();
  await context.setOffline(true);
  await button(page, "Add people").click();
  await page.getByRole("checkbox", { name: "Bilal" }).click();
  await button(page, "Enroll 1").click();
  await admin.create("enrollments", { beneficiaryId: bilal.id, groupId: group.id, endDate: admin.today });
  await context.setOffline(false);
  await button(page, "Back").click();
  await button(page, "Review").click();
  await button(page, "Fix").click();
  await field(page, "Start date").fill("2099-01-01");
  await button(page.getByRole("dialog"), "Send again").click();
  await expect
    .poll(async () => (await admin.get("enrollments")).items.map(({ startDate }) => startDate))
    .toContain("2099-01-01");
});
