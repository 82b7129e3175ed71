import { addDays } from "@rollbook/core/calendar/days";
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
  test,
} from "./fixtures";

const confirm = async (page, label) => {
  await button(page, label).click();
  await button(page.getByRole("dialog"), label).click();
};

test("a photo from the camera is saved with the person, and shows on another device", async ({
  page,
  admin,
  context,
  secondPage,
}) => {
  await context.grantPermissions(["camera"]);
  await signIn(page, admin);
  await button(page, /^Register people/).click();
  await field(page, "First name").fill("Aya");
  await page.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(page, "Take photo").click();
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await button(page, "Capture").click();
  await expect(button(page, "Retake photo")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(async () => (await admin.get("beneficiaries")).items[0]?.photoPath).toBeTruthy();
  await signIn(secondPage, admin);
  await secondPage.goto(`/beneficiaries/${(await admin.ids("beneficiaries"))[0]}`);
  await expect(secondPage.locator("img")).toHaveJSProperty("naturalWidth", 480);
});

test("a birth date entered at UTC+14 is the same after an edit at UTC−11, on screen and in the API", async ({
  browser,
  baseURL,
  admin,
}) => {
  const pageIn = async (timezoneId) => {
    const page = await (await browser.newContext({ baseURL, timezoneId })).newPage();
    await signIn(page, admin);
    return page;
  };
  const east = await pageIn("Pacific/Kiritimati");
  await button(east, /^Register people/).click();
  await field(east, "First name").fill("Aya");
  await field(east, "Date of birth").fill("2017-11-01");
  await east.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(east, "Save").click();
  const west = await pageIn("Pacific/Pago_Pago");
  await button(west, "Beneficiaries").click();
  await button(west, /^Aya/).click();
  await button(west, "Edit").click();
  await field(west, "First name").fill("Ayah");
  await button(west, "Save").click();
  await expect(shown(west, "Nov 1, 2017")).toBeVisible();
  await expect
    .poll(async () => (await admin.get("beneficiaries")).items)
    .toMatchObject([{ firstName: "Ayah", birthDate: "2017-11-01" }]);
  await Promise.all([east, west].map((page) => page.context().close()));
});

test("an Admin finds a person, deletes them and restores them", async ({ page, admin }) => {
  await addClass(admin, ["José", "أحمد"]);
  await signIn(page, admin);
  await button(page, "Beneficiaries").click();
  await field(page, "Search by name or code").fill("احمد");
  await button(page, /B-0000/).click();
  await button(page, "Edit").click();
  await confirm(page, "Delete");
  await expect(shown(page, "Nothing matches that search")).toBeVisible();
  await page.getByRole("tab", { name: "Deleted" }).click();
  await button(page, /B-00002/).click();
  await button(page, "Restore").click();
  await expect(button(page, "Edit")).toBeVisible();
  await expect.poll(() => admin.ids("beneficiaries")).toHaveLength(2);
});

test("a center with groups is refused before any question and can be archived; a deleted group comes back", async ({
  page,
  admin,
}) => {
  const { center } = await addClass(admin, []);
  const teacher = await admin.create("staff", { fullName: "Rana", jobRole: "Tutor", centerIds: [center.id] });
  await signIn(page, admin);
  await button(page, "Groups").click();
  await button(page, "New group").click();
  await field(page, "Name").fill("Owls");
  await choose(page, "Teachers", "Rana");
  await button(page, "Save").click();
  await button(page, "Edit").click();
  await confirm(page, "Delete");
  await expect(button(page, /^(Falcons|Owls)/)).toHaveCount(1);
  await button(page, "Undo").click();
  await expect(button(page, /^Owls/)).not.toContainText("pending sync");
  expect((await admin.get("groups")).items).toContainEqual(
    expect.objectContaining({ name: "Owls", teacherStaffIds: [teacher.id] }),
  );

  await button(page, /^Owls/).click();
  await button(page, "Center: North").click();
  await button(page, "Edit").click();
  await button(page, "Delete").click();
  await expect(shown(page, /This center still has groups/)).toBeVisible();
  await button(page, "Archive").click();
  await expect.poll(async () => (await admin.get(`centers/${center.id}`)).archived).toBe(true);
});

test("a project shows its attendance, and when archived leaves pickers but stays in reports", async ({
  page,
  admin,
}) => {
  const { session, people } = await addClass(admin, ["Aya"]);
  await admin.mark(session.id, [{ beneficiaryId: people[0].id, status: "late" }]);
  await signIn(page, admin);
  await button(page, "Projects").click();
  await button(page, /^Catch-up/).click();
  await expect(figure(page, "Attendance rate: 100.0%")).toBeVisible();
  await confirm(page, "Archive");
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Active" }).click();
  await expect(shown(page, "Nothing here")).toBeVisible();
  await page.goto("/programs/new");
  await button(page, /^Project:/).click();
  await expect(shown(page, "There is nothing to choose from yet")).toBeVisible();
  await page.goto(`/reports?projectId=${session.projectId}`);
  await expect(button(page, /Catch-up/)).toBeVisible();
  await expect(figure(page, "Sessions held: 1")).toBeVisible();
});

test("a Coordinator adds a department and staff, gives a group its teacher, and changes its people", async ({
  page,
  admin,
}) => {
  const { center, group, people } = await addClass(admin, ["Aya"]);
  const waiting = await admin.create("beneficiaries", { firstName: "Bilal", consent: true, centerId: center.id });
  await signIn(page, await admin.invite({ role: "coordinator", centerIds: [center.id] }));
  await page.goto(`/centers/${center.id}`);
  for (const [action, label, name] of [
    ["New department", "Name", "Education"],
    ["New staff member", "Full name", "Rana Awad"],
  ]) {
    await button(page, action).click();
    await field(page, label).fill(name);
    await button(page, "Save").click();
    await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
  }
  await button(page, /^Falcons/).click();
  await button(page, "Edit").click();
  await choose(page, "Teachers", "Rana Awad");
  await button(page, "Save").click();
  await button(page, "Add people").click();
  await page.getByRole("checkbox", { name: "Bilal" }).click();
  await button(page, "Enroll 1").click();
  await button(page, /^Move Aya/).click();
  await page.getByRole("radio", { name: "Left" }).click();
  await field(page, "Last day in the group").fill(addDays(admin.today, -1));
  await button(page, "Save").click();
  const groupsOf = async ({ id }) => (await admin.get(`beneficiaries/${id}`)).groupIds;
  await expect.poll(async () => [await groupsOf(people[0]), await groupsOf(waiting)]).toEqual([[], [group.id]]);
  expect((await admin.get(`groups/${group.id}`)).teacherStaffIds).toHaveLength(1);
});

test("a Project manager links a center, and enrolls someone by code and name", async ({ page, admin }) => {
  const { center, project } = await addClass(admin, []);
  await admin.create("centers", { name: "South" });
  await admin.create("beneficiaries", { firstName: "Bilal", lastName: "Awad", consent: true, centerId: center.id });
  await signIn(page, await admin.invite({ role: "project_manager", projectIds: [project.id] }));
  await page.goto(`/projects/${project.id}`);
  // The figures push the button down when they arrive.
  await figure(page, "Sessions held: 0").waitFor();
  await button(page, "Link centers").click();
  await page.getByRole("checkbox", { name: "South" }).click();
  await button(page, "Save").click();
  await expect.poll(async () => (await admin.get(`projects/${project.id}`)).centerIds).toHaveLength(2);
  await button(page, /^Falcons/).click();
  await button(page, "Add people").click();
  await button(page, "Find by code and name").click();
  await field(page, "Code").fill("B-00001");
  await field(page, "Full name").fill("Bilal Awad");
  await button(page, "Enroll").click();
  await expect(heading(page, "Enrolled (1)")).toBeVisible();
});

test("staff attendance takes check-in and check-out, and shows on the profile and in the report", async ({
  page,
  admin,
}) => {
  const { center } = await addClass(admin, []);
  for (const fullName of ["Rana", "Sami"])
    await admin.create("staff", { fullName, jobRole: "Tutor", centerIds: [center.id] });
  await signIn(page, await admin.invite({ role: "coordinator", centerIds: [center.id] }));
  await button(page, "Staff attendance").click();
  await figure(page, "Rana").getByRole("radio", { name: "On leave" }).click();
  await button(page, "Mark the rest present").click();
  await field(page, "Check-in").fill("08:00");
  await field(page, "Check-out").fill("07:00");
  await button(page, "Save").click();
  await expectFieldError(field(page, "Check-out"), "Check-out must be after check-in");
  await field(page, "Check-out").fill("15:00");
  await button(page, "Save").click();
  await expect(shown(page, "Attendance saved")).toBeVisible();
  await page.goto("/staff");
  await button(page, /^Sami/).click();
  await page.getByRole("tab", { name: "Attendance" }).click();
  await expect(button(page, /08:00–15:00, Present$/)).toBeVisible();
  await page.goto("/reports");
  await expect(page.getByRole("table", { name: "Staff attendance" }).getByRole("cell")).toHaveText([
    "Present",
    "1",
    "Absent",
    "0",
    "On leave",
    "1",
  ]);
});

test("after seven days a Teacher can only read a sheet", async ({ page, admin }) => {
  const { group, addSession } = await addClass(admin, []);
  const { id: beneficiaryId } = await admin.create("beneficiaries", { firstName: "Aya", consent: true });
  await admin.create("enrollments", { beneficiaryId, groupId: group.id, startDate: "2020-01-01" });
  const [open, closed] = [await addSession(addDays(admin.today, -7)), await addSession(addDays(admin.today, -8))];
  await signIn(page, await admin.invite({ role: "teacher", groupIds: [group.id] }));
  await page.goto(`/sessions/${open.id}`);
  await expect(page.getByRole("radio")).toHaveCount(4);
  await page.goto(`/sessions/${closed.id}`);
  await expect(shown(page, /After that, only an Admin can change it/)).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
});
