import { readFileSync } from "node:fs";
import { PASSWORD } from "@rollbook/server/testing/client";
import JSZip from "jszip";
import {
  addClass,
  button,
  choose,
  expect,
  expectFieldError,
  field,
  figure,
  heading,
  shown,
  signIn,
  signUp,
  status,
  test,
} from "./fixtures";

test("1. Creating an organization lands on an empty dashboard as Admin", async ({ page }) => {
  await signUp(page);
  await expect(shown(page, / · Admin$/)).toBeVisible();
  for (const name of ["Projects", "Centers", "Beneficiaries", "Sessions today"])
    await expect(figure(page, `${name}: 0`)).toBeVisible();
  await expect(shown(page, "0 of 7 done")).toBeVisible();
});

test("2. A project that ends before it starts is blocked, with an error on the end date", async ({ page, admin }) => {
  await signIn(page, admin);
  await button(page, "Projects").click();
  await expect(shown(page, "No projects yet — create one")).toBeVisible();
  await button(page, "New project").click();
  for (const [label, value] of Object.entries({
    Name: "Backwards",
    Code: "B",
    "Start date": "2027-03-02",
    "End date": "2027-03-01",
  })) {
    await field(page, label).fill(value);
  }
  await button(page, "Save").click();
  await expectFieldError(field(page, "End date"), "The end date must be on or after the start date");
  expect(await admin.ids("projects")).toEqual([]);
});

test("3. A center linked to two projects lists both", async ({ page, admin }) => {
  for (const name of ["Literacy", "Nutrition", "Shelter"])
    await admin.create("projects", { name, code: name, startDate: admin.today });
  await admin.create("centers", { name: "Riverside" });
  await signIn(page, admin);
  await button(page, "Centers").click();
  await button(page, /^Riverside/).click();
  await button(page, "Edit").click();
  await button(page, /^Projects:/).click();
  for (const name of ["Literacy", "Nutrition"]) await page.getByRole("checkbox", { name }).click();
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(heading(page, "Riverside")).toBeVisible();
  await expect(button(page, /^(Literacy|Nutrition|Shelter),/)).toHaveText([/Literacy/, /Nutrition/]);
  await expect.poll(async () => (await admin.get("centers")).items[0].projectIds).toHaveLength(2);
});

test("4. An invited teacher, linked to a group, sees only that group's sessions", async ({
  page,
  admin,
  secondPage,
}) => {
  const { center, project, program } = await addClass(admin, ["Aya"]);
  const other = await admin.create("groups", { name: "Otters", projectId: project.id, centerId: center.id });
  const activity = await admin.create("activities", { name: "Drawing", programId: program.id, groupId: other.id });
  await admin.create("sessions", { activityId: activity.id, date: admin.today, startTime: "11:00", endTime: "12:00" });
  const username = `teacher.${crypto.randomUUID().slice(0, 8)}`;
  await signIn(page, admin);
  await button(page, "Members").click();
  await button(page, "Invite a member").click();
  await field(page, "E-mail address or username").fill(username);
  await choose(page, "Centers", "North");
  await choose(page, "Groups", "Falcons");
  await button(page, "Invite").click();
  const link = await shown(page, /\/join\?code=/).textContent();
  await button(page, "Done").click();
  await expect(button(page, new RegExp(`^${username}.*Pending`))).toBeVisible();

  await secondPage.goto(link);
  await field(secondPage, "E-mail address or username").fill(username);
  await field(secondPage, "Password").fill(PASSWORD);
  await button(secondPage, "Join").click();
  await expect(button(secondPage, /Take attendance/)).toHaveText([/Reading · Falcons/]);
  await expect(button(page, new RegExp(`^${username}.*Active`))).toBeVisible();
});

test("5. A beneficiary without consent cannot be saved", async ({ page, admin }) => {
  await signIn(page, admin);
  await button(page, /^Register people/).click();
  await field(page, "First name").fill("Aya");
  await button(page, "Save").click();
  await expectFieldError(
    page.getByRole("checkbox", { name: /agrees to/ }),
    "Consent is needed before this person can be saved",
  );
  expect(await admin.ids("beneficiaries")).toEqual([]);
});

test("6. Two present, one late and one excused make the session held and the rate 100.0%", async ({ page, admin }) => {
  const marks = { Aya: "Present", Bilal: "Present", Dana: "Late", Faris: "Excused" };
  const { session } = await addClass(admin, Object.keys(marks));
  await signIn(page, admin);
  await button(page, / Reading · Falcons/).click();
  for (const [person, name] of Object.entries(marks)) await status(page, person, name).click();
  await button(page, "Save").click();
  await expect(shown(page, "Held")).toBeVisible();
  expect((await admin.get(`sessions/${session.id}`)).status).toBe("held");
  await page.goto("/reports");
  await expect(figure(page, "Attendance rate: 100.0%")).toBeVisible();
});

test("7. A cancelled session offers no way to record attendance", async ({ page, admin }) => {
  await addClass(admin, ["Aya"]);
  await signIn(page, admin);
  await button(page, / Reading · Falcons/).click();
  await expect(page.getByRole("radio")).toHaveCount(4);
  await button(page, "Edit").click();
  await button(page, "Cancel session").click();
  await button(page.getByRole("dialog"), "Cancel session").click();
  await expect(shown(page, "This session is cancelled and takes no attendance")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(button(page, /save|present/i)).toHaveCount(0);
});

test("8. A sheet saved in airplane mode shows pending sync, and reaches another device after reconnecting", async ({
  page,
  admin,
  context,
  secondPage,
}) => {
  const { group } = await addClass(admin, ["Aya", "Bilal"]);
  await signIn(page, await admin.invite({ role: "teacher", groupIds: [group.id] }));
  await signIn(secondPage, admin);
  await button(secondPage, / Reading · Falcons/).click();
  await context.setOffline(true);
  await button(page, / Reading · Falcons/).click();
  await status(page, "Bilal", "Absent").click();
  await button(page, "Mark the rest present and save").click();
  await expect(shown(page, "pending sync")).toBeVisible();
  await expect(shown(secondPage, "2 unmarked")).toBeVisible();
  await context.setOffline(false);
  await expect(status(secondPage, "Bilal", "Absent")).toBeChecked();
  await expect(shown(page, "pending sync")).toHaveCount(0);
});

test("9. A Viewer gets no edit or delete controls on a beneficiary, and a direct write is refused", async ({
  page,
  admin,
}) => {
  const [{ id }] = (await addClass(admin, ["Aya"])).people;
  const viewer = await admin.invite({ role: "viewer", wholeOrganization: true });
  await signIn(page, viewer);
  await button(page, "Beneficiaries").click();
  await button(page, /^Aya/).click();
  await expect(heading(page, "Aya")).toBeVisible();
  await expect(button(page, /Edit|Delete/)).toHaveCount(0);
  for (const method of ["PATCH", "DELETE"]) {
    expect((await viewer.send(method, `beneficiaries/${id}`, { firstName: "Changed" })).body).toMatchObject({
      status: 403,
      title: "You don't have access",
    });
  }
});

test("10. A month's export is a zip with attendance.csv and staff_attendance.csv", async ({ page, admin }) => {
  const { center, people, addSession } = await addClass(admin, ["ليلى"]);
  await admin.ok("PATCH", `enrollments/${(await admin.ids("enrollments"))[0]}`, { startDate: "2026-01-01" });
  const staff = await admin.create("staff", { fullName: "Rana Awad", jobRole: "Tutor", centerIds: [center.id] });
  await admin.ok("PUT", `centers/${center.id}/staff-attendance/2026-03-02`, {
    records: [{ staffId: staff.id, status: "leave" }],
  });
  for (const date of ["2026-03-31", "2026-04-01"])
    await admin.mark((await addSession(date)).id, [{ beneficiaryId: people[0].id, status: "late" }]);
  await signIn(page, admin);
  await button(page, "Reports").click();
  await field(page, "From").fill("2026-03-01");
  await field(page, "To").fill("2026-03-31");
  await expect(figure(page, "Sessions held: 1")).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export").click()]);
  expect(download.suggestedFilename()).toBe("rollbook-2026-03-01-to-2026-03-31.zip");
  const zip = await JSZip.loadAsync(readFileSync(await download.path()));
  const rowsOf = async (name) => (await zip.file(name).async("string")).trim().split("\r\n").slice(1);
  expect(await rowsOf("attendance.csv")).toEqual([expect.stringMatching(/^2026-03-31,.*,ليلى,,late$/)]);
  expect(await rowsOf("staff_attendance.csv")).toEqual([
    expect.stringMatching(/^2026-03-02,North,.*,Rana Awad,leave,,$/),
  ]);
});

test("11. With the camera denied, the photo field shows the settings hint and the form still saves", async ({
  pageWithoutCamera: page,
  admin,
}) => {
  await signIn(page, admin);
  await button(page, /^Register people/).click();
  await field(page, "First name").fill("Aya");
  await page.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(page, "Take photo").click();
  await expect(shown(page, "Allow camera in settings")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await admin.get("beneficiaries")).items)
    .toMatchObject([{ firstName: "Aya", photoPath: null }]);
});

test("12. A revoked member can no longer load any data", async ({ page, admin, secondPage }) => {
  await addClass(admin, ["Zubaida"]);
  const viewer = await admin.invite({ role: "viewer", wholeOrganization: true, displayName: "Vera" });
  await signIn(secondPage, viewer);
  await expect(button(secondPage, / Reading · Falcons/)).toBeVisible();
  await signIn(page, admin);
  await button(page, "Members").click();
  await button(page, /^Vera/).click();
  await button(page, "Revoke access").click();
  await button(page.getByRole("dialog"), "Revoke access").click();
  await expect(button(page, /^Vera.*Revoked/)).toBeVisible();
  await expect(shown(secondPage, "You are not in an organization yet")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await secondPage.context().storageState({ indexedDB: true })))
    .not.toContain("Zubaida");
  expect((await viewer.send("GET", "beneficiaries")).status).toBe(404);
});
