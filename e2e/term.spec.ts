import { addDays, parseDay } from "@rollbook/core/calendar/days";
import { addClass, button, choose, expect, field, figure, heading, shown, signIn, status, test } from "./fixtures";

const weekdayOf = (day) => parseDay(day).toFormat("ccc", { locale: "en" });
const listed = (page) => page.getByRole("radiogroup").filter({ visible: true });

async function backdate(admin, startDate) {
  for (const { id } of (await admin.get("enrollments")).items)
    await admin.ok("PATCH", `enrollments/${id}`, { startDate });
}

async function pick(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
}

test("a 12-week timetable, a closed week and a move mid-term give the right sheets and reports", async ({
  page,
  admin,
}) => {
  const { project, center, program, group, session, people } = await addClass(admin, ["Aya", "Bilal"]);
  await admin.ok("DELETE", `sessions/${session.id}`);
  const herons = await admin.create("groups", { name: "Herons", projectId: project.id, centerId: center.id });
  const maths = await admin.create("activities", { name: "Maths", programId: program.id, groupId: herons.id });
  const heronsToday = await admin.create("sessions", {
    activityId: maths.id,
    date: admin.today,
    startTime: "11:00",
    endTime: "12:00",
  });
  const day = (offset) => addDays(admin.today, offset);
  await backdate(admin, day(-21));
  await signIn(page, admin);

  await page.goto(`/groups/${group.id}`);
  await button(page, "New session").click();
  await field(page, "Date").fill(day(-20));
  await page.getByRole("checkbox", { name: "Repeat every week" }).click();
  // Until the days are chosen, they follow the date.
  await field(page, "Date").fill(day(-21));
  await page.getByRole("checkbox", { name: weekdayOf(day(2)) }).click();
  await field(page, "Until").fill(day(-22));
  await button(page, "Save").click();
  await expect(field(page, "Until")).toHaveAccessibleDescription("The end date must be on or after the start date");
  await field(page, "Until").fill(day(62));
  await expect(shown(page, "24 sessions")).toBeVisible();
  await button(page, "Save").click();

  await button(page, "Timetable").last().click();
  await button(page, "Close dates").click();
  await field(page, "Reason").fill("Flooding");
  await field(page, "First day").fill(day(-14));
  await field(page, "Last day").fill(day(-8));
  await choose(page, "Centers", "North");
  await expect(shown(page, /^2 sessions will be cancelled/)).toBeVisible();
  await button(page, "Close these dates").click();
  await expect(shown(page, /Closed: Flooding/).first()).toBeVisible();

  const sessionOn = async (date) =>
    (await admin.get("sessions")).items.find((row) => row.date === date && row.groupId === group.id);
  await expect.poll(async () => (await sessionOn(day(-12)))?.status).toBe("cancelled");
  await page.goto(`/sessions/${(await sessionOn(day(-7))).id}`);
  await status(page, "Bilal", "Absent").click();
  await button(page, "Mark the rest present and save").click();
  await expect(shown(page, "Held")).toBeVisible();

  await page.goto(`/beneficiaries/${people[1].id}`);
  await button(page, "Move or leave Falcons").click();
  await pick(page, "To group", "Herons");
  await field(page, "First day in the new group").fill(day(-3));
  await field(page, "Reason").fill("Reads well");
  await button(page, "Save").click();
  await expect(shown(page, /Reads well/)).toBeVisible();

  for (const [{ id }, names] of [
    [await sessionOn(day(-5)), ["Aya", "Bilal"]],
    [await sessionOn(day(0)), ["Aya"]],
    [heronsToday, ["Bilal"]],
  ]) {
    await page.goto(`/sessions/${id}`);
    await expect(listed(page)).toHaveCount(names.length);
    for (const name of names) await expect(status(page, name, "Present")).toBeVisible();
    await button(page, "Mark the rest present and save").click();
    await expect(shown(page, "Held")).toBeVisible();
  }
  const report = (from, to, groupId) =>
    admin.get(`reports/attendance?from=${day(from)}&to=${day(to)}&groupId=${groupId}`);
  expect(await report(-21, -4, group.id)).toMatchObject({
    rate: 75,
    sessionsHeld: 2,
    sessionsCancelled: 2,
    sessionsNotRecorded: 2,
  });
  expect(await report(-3, 0, group.id)).toMatchObject({ present: 1, sessionsHeld: 1 });
  expect(await report(-21, 0, herons.id)).toMatchObject({ present: 1, sessionsHeld: 1 });
  await page.goto(`/reports?from=${day(-21)}&to=${day(0)}`);
  await expect(figure(page, "Attendance rate: 83.3%")).toBeVisible();
  await page.goto(`/beneficiaries/${people[1].id}`);
  await expect(figure(page, "Attendance rate: 66.7%")).toBeVisible();

  await page.goto(`/timetable?date=${day(-14)}`);
  await button(page, "Undo").click();
  await button(page, "Undo the closure").click();
  await expect.poll(async () => (await sessionOn(day(-12))).status).toBe("scheduled");
});

test.describe("in the middle of a week", () => {
  // A week begins on Sunday in the United States, and on Monday in Britain.
  const sinceSunday = new Date().getUTCDay();
  const daysPassed = sinceSunday || 6;
  test.use({ locale: sinceSunday ? "en-US" : "en-GB" });

  test("a phone's timetable begins at today, with the days before a tap away", async ({ page, admin, hasTouch }) => {
    const { addSession } = await addClass(admin, ["Aya"]);
    for (const days of [1, 2, 3, 4, 5, 6]) await addSession(addDays(admin.today, -days));
    await signIn(page, admin);
    await button(page, "Timetable").last().click();
    const sessions = button(page, /Reading · Falcons/).filter({ visible: true });
    await expect(sessions).toHaveCount(hasTouch ? 1 : 1 + daysPassed);
    if (hasTouch) await button(page, "Earlier this week").click();
    await expect(sessions).toHaveCount(1 + daysPassed);
    await expect(button(page, "Earlier this week")).toBeHidden();
  });
});

test("offline, a Coordinator is warned of a clash, and changes and cancels the rest of a series", async ({
  page,
  context,
  admin,
}) => {
  const { center } = await addClass(admin, ["Aya"]);
  await signIn(page, await admin.invite({ role: "coordinator", centerIds: [center.id] }));
  await button(page, "New session").click();
  await context.setOffline(true);
  await expect(shown(page, /^This session exists already: Reading/)).toBeVisible();
  await field(page, "Start time").fill("10:00");
  await expect(shown(page, /exists already/)).toBeHidden();
  await page.getByRole("checkbox", { name: "Repeat every week" }).click();
  await field(page, "Until").fill(addDays(admin.today, 21));
  await button(page, "Save").click();

  await button(page, "Timetable").click();
  const editNextWeeks = async () => {
    await button(page, "Next week").click();
    await button(page, / Reading · Falcons/).click();
    await button(page, "Edit").click();
    await page.getByRole("radio", { name: "This and following" }).click();
  };
  await editNextWeeks();
  await field(page, "Location").fill("Garden");
  await button(page, "Save").click();
  await button(page, "Back").click();
  await editNextWeeks();
  await button(page, "Cancel this and following").click();
  await button(page.getByRole("dialog"), "Cancel this and following").click();
  await button(page, "Back").click();
  await button(page, "Next week").click();
  await expect(button(page, / Reading · Falcons.*Cancelled,? pending sync/)).toBeVisible();
  await context.setOffline(false);
  const series = async () =>
    (await admin.get("sessions")).items.filter(({ seriesId }) => seriesId).sort((a, b) => a.date.localeCompare(b.date));
  await expect
    .poll(async () => (await series()).map((session) => `${session.status} ${session.location}`))
    .toEqual(["scheduled null", "scheduled Garden", "cancelled Garden", "cancelled Garden"]);
});

test("a distribution takes people by search or quick registration, and warns of someone served long ago", async ({
  page,
  admin,
}) => {
  const { center, program, group, people } = await addClass(admin, ["Aya", "Bilal"]);
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const [facilitatorStaffId] = await admin.ids("staff");
  const kits = await admin.create("activities", {
    name: "Kits",
    type: "distribution",
    programId: program.id,
    centerId: center.id,
    facilitatorStaffId,
  });
  const addSession = (date) =>
    admin.create("sessions", { activityId: kits.id, date, startTime: "15:00", endTime: "16:00" });
  await admin.mark((await addSession(addDays(admin.today, -90))).id, [
    { beneficiaryId: people[0].id, status: "present" },
  ]);
  const session = await addSession(admin.today);
  await signIn(page, teacher);
  await button(page, /\d Kits/).click();
  const add = async (name) => {
    await button(page, "Add person").click();
    await page.getByRole("dialog").getByRole("radio", { name }).click();
  };
  await add("Aya");
  await expect(shown(page, /^Aya was already served on/)).toBeVisible();
  await button(page, "Take off").click();
  await add("Bilal");
  await add("Bilal");
  await expect(shown(page, "Bilal is on this sheet already.")).toBeVisible();
  await button(page, "Add person").click();
  await button(page, "Register someone new").click();
  await field(page, "First name").fill("Zaid");
  await button(page, "Register and mark present").click();
  await expect(shown(page, "Consent is needed before this person can be saved")).toBeVisible();
  await page.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(page, "Register and mark present").click();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await admin.get(`sessions/${session.id}/attendance`)).records)
    .toMatchObject([
      { firstName: "Bilal", status: "present" },
      { firstName: "Zaid", status: "present" },
    ]);
});

test("a Coordinator's Home lists who is at risk and what is not recorded, and a note shows as followed up", async ({
  page,
  context,
  admin,
}) => {
  const { center, group, people, addSession } = await addClass(admin, ["Aya", "Bilal"]);
  await backdate(admin, "2020-01-01");
  await admin.invite({ role: "teacher", displayName: "Rana Odeh", groupIds: [group.id] });
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { guardianPhone: "0791234567" });
  for (const offset of [-2, -3, -4])
    await admin.mark((await addSession(addDays(admin.today, offset))).id, [
      { beneficiaryId: people[0].id, status: "absent" },
    ]);
  await addSession(addDays(admin.today, -1));
  await signIn(page, await admin.invite({ role: "coordinator", displayName: "Huda", centerIds: [center.id] }));
  await expect(shown(page, /0 of 1 followed up/)).toBeVisible();
  await context.setOffline(true);
  await page.evaluate(() => {
    window.open = (url) => Object.assign(window, { dialled: url });
    navigation.addEventListener("navigate", ({ destination }) => Object.assign(window, { dialled: destination.url }));
  });
  await button(page, "Add note").click();
  await field(page, "Note").fill("Has been ill");
  await button(page, "Save").click();
  await expect(shown(page, /^Followed up .* · Huda$/)).toBeVisible();
  await button(page, /^Aya/).click();
  await expect(shown(page, "Last 30 days only. Earlier ones need a connection.")).toBeVisible();
  await expect(button(page, /^Has been ill/)).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "Rana Odeh · 1")).toBeVisible();
  await button(page, /^Reading · Falcons, \w{3}, \w{3} \d/).click();
  await expect(shown(page, "2 unmarked")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Call guardian").click();
  await expect.poll(() => page.evaluate(() => window.dialled)).toBe("tel:0791234567");
});

test("a group is copied to a new term, and its register holds names as text", async ({ page, admin }) => {
  const { group, session, people } = await addClass(admin, ["<b>Aya</b>", "ليلى"]);
  await admin.mark(session.id, [{ beneficiaryId: people[1].id, status: "late" }]);
  await signIn(page, admin);
  await page.goto(`/groups/${group.id}`);
  await button(page, "Paper register").click();
  await button(page, "Print or save as PDF").click();
  const rows = page.frameLocator("iframe").locator("tbody tr");
  await expect(rows).toHaveText(["1<b>Aya</b>B-00001—", "2ليلىB-00002L100.0", "Attended1100.0"]);

  await button(page, "Copy to a new term").click();
  await field(page, "Name").fill("Falcons, spring");
  await button(page, "Make the copy").click();
  await expect(heading(page, "Falcons, spring")).toBeVisible();
  await expect(heading(page, "Enrolled (2)")).toBeVisible();
  await expect.poll(() => admin.ids("enrollments")).toHaveLength(4);
  expect((await admin.get(`sessions/${session.id}/attendance`)).records).toHaveLength(2);
});
