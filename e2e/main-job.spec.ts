import { addClass, button, expect, field, figure, heading, shown, signIn, signUp, status, test } from "./fixtures";

test("a newcomer goes from an empty server to a roll call and its report, by the checklist alone", async ({ page }) => {
  await signUp(page);
  const step = async (title, values) => {
    await button(page, new RegExp(`^${title}`)).click();
    for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
    await button(page, "Save").click();
  };
  await step("Add a center", { Name: "Riverside" });
  await step("Create a project", { Name: "Back to Learning", Code: "BTL" });
  await step("Add a group", { Name: "Falcons" });
  await button(page, /^Register people/).click();
  for (const name of ["Aya", "Bilal", "ليلى", "Omar"]) {
    await field(page, "First name").fill(name);
    await page.getByRole("checkbox", { name: /agrees to/ }).click();
    await button(page, name === "Omar" ? "Save" : "Save and add another").click();
    if (name !== "Omar") await expect(field(page, "First name")).toHaveValue("");
  }
  await expect(shown(page, "4 of 7 done")).toBeVisible();
  await step("Create a program", { Name: "Spring term" });
  await step("Add an activity", { Name: "Reading" });
  await step("Schedule a session", { Location: "Room 2" });

  await button(page, / Reading · Falcons/).click();
  await status(page, "Bilal", "Absent").click();
  await status(page, "ليلى", "Excused").click();
  await button(page, "Mark the rest present and save").click();
  await button(page, "Done").click();
  await button(page, "Reports").click();

  await expect(figure(page, "Attendance rate: 66.7%")).toBeVisible();
  await expect(
    page
      .getByRole("table", { name: /^Attendance rate by/ })
      .getByRole("cell")
      .last(),
  ).toHaveText("66.7");
  const bar = await page.locator("svg g rect").first().boundingBox();
  const [zero, hundred] = await Promise.all([0, 4].map((tick) => page.locator("svg g line").nth(tick).boundingBox()));
  expect(bar.height / (zero.y - hundred.y)).toBeCloseTo(0.667, 2);
});

test("roll call for 30 people with two absent takes four taps from Home", async ({ page, admin }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Pupil ${String(index + 1).padStart(2, "0")}`);
  const { group, session } = await addClass(admin, names);
  await signIn(page, await admin.invite({ role: "teacher", groupIds: [group.id] }));
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => window.taps++, true);
  });

  await button(page, / Reading · Falcons/).click();
  await status(page, "Pupil 03", "Absent").click();
  await page.mouse.wheel(0, 3000);
  await status(page, "Pupil 29", "Absent").click();
  await expect(shown(page, "28 unmarked")).toBeInViewport();
  await button(page, "Mark the rest present and save").click();

  await expect
    .poll(() => admin.get(`sessions/${session.id}`))
    .toMatchObject({ status: "held", present: 28, absent: 2 });
  const { records } = await admin.get(`sessions/${session.id}/attendance`);
  expect(records.filter((line) => line.status === "absent").map((line) => line.firstName)).toEqual([
    "Pupil 03",
    "Pupil 29",
  ]);
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await expect(heading(page, "Reading · Falcons")).toBeVisible();
});
