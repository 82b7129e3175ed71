import {
  addClass,
  button,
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
  await button(page, /^Reading · Falcons/).click();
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
  await button(page, /^Reading · Falcons/).click();
  await expect(page.getByRole("radio")).toHaveCount(4);
  await button(page, "Edit").click();
  await button(page, "Cancel session").click();
  await button(page.getByRole("dialog"), "Cancel session").click();
  await expect(shown(page, "This session is cancelled and takes no attendance")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(button(page, /save|present/i)).toHaveCount(0);
});
