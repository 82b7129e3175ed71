import { addClass, button, expect, field, signIn, status, test } from "./fixtures";

test("roll call for 60 people is done by keyboard alone, with one Tab stop for each", async ({
  page,
  admin,
  hasTouch,
}) => {
  test.skip(hasTouch, "A keyboard goes with a laptop.");
  const names = Array.from({ length: 60 }, (_, index) => `Pupil ${String(index + 1).padStart(2, "0")}`);
  const { group, session } = await addClass(admin, names);
  await signIn(page, await admin.invite({ role: "teacher", groupIds: [group.id] }));
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  const tabTo = async (control) => {
    await control.waitFor();
    for (let stops = 0; stops < 12 && !(await control.evaluate((node) => node.matches(":focus"))); stops++)
      await press("Tab");
    await expect(control).toBeFocused();
  };

  await tabTo(button(page, / Reading · Falcons/));
  await press("Enter");
  await tabTo(status(page, "Pupil 01", "Present"));
  await press("ArrowRight", "Space", "ArrowLeft", "ArrowLeft", "Enter");
  await tabTo(field(page, "Note"));
  await page.keyboard.type("Ill");
  await press("Tab", "Enter");
  await expect(button(page, /^Note for Pupil 01,/)).toBeFocused();
  await press("ArrowDown");
  // Far more rows than are drawn at once, so the later ones reuse those of the first.
  for (const name of names.slice(1, -1)) {
    await expect(status(page, name, "Present")).toBeFocused();
    await press("Tab");
  }
  await press("ArrowUp", "ArrowRight", "ArrowRight", "Space");
  await tabTo(button(page, "Mark the rest present and save"));
  await press("Enter");

  await expect.poll(() => admin.get(`sessions/${session.id}`)).toMatchObject({ status: "held", present: 58 });
  const { records } = await admin.get(`sessions/${session.id}/attendance`);
  expect(records.filter((line) => line.status !== "present")).toMatchObject([
    { firstName: "Pupil 01", status: "absent", note: "Ill" },
    { firstName: "Pupil 59", status: "late" },
  ]);
});
