import { readFileSync } from "node:fs";
import { addClass, button, expect, field, heading, shown, signIn, test } from "./fixtures";

const LIST = `Liste des élèves

Nom complet;Date de naissance;Classe;Tuteur;Remarque libre
Lina Odeh;03/04/2015;Falcons;Huda;
Omar Nasser;05/06/2016;Robins;;Lunettes
Sara Haddad;31;Robins;;
Aya;;Falcons;;`;

async function chooseFile(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose a file").click()]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return readFileSync(await file.path());
}

test("a spreadsheet is checked, imported with its groups, exported and undone", async ({ page, admin }) => {
  await addClass(admin, ["Aya"]);
  await signIn(page, admin);
  await button(page, "Beneficiaries").click();
  await button(page, "Import or export").click();
  await chooseFile(page, "scan.pdf", Buffer.from("%PDF-1.7\n"));
  await expect(shown(page, /^This is a PDF/)).toBeVisible();
  await button(page, "Change").click();

  await chooseFile(page, "classes.csv", Buffer.from(LIST, "latin1"));
  await button(page, "Day first").click();
  await expect(shown(page, "1 new")).toBeVisible();
  await button(page, /^Remarque libre/).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("notes");
  await page.getByRole("dialog").getByRole("radio", { name: "Notes" }).click();
  await button(page, /^Create the missing groups in/).click();
  await page.getByRole("dialog").getByRole("radio", { name: "Catch-up" }).click();
  for (const text of ["2 new", "1 new group", "1 likely duplicate", "1 to fix", "Row 6 · Column B · Date of birth"])
    await expect(shown(page, text)).toBeVisible();
  await button(page, "Import 2 people").click();
  await expect(shown(page, /^Confirm their consent/)).toBeVisible();
  await page.getByRole("checkbox", { name: /^I confirm/ }).click();
  await button(page, "Import 2 people").click();
  await expect(shown(page, "Imported: 2 new · 1 new group")).toBeVisible();
  expect((await admin.get("beneficiaries")).items).toContainEqual(
    expect.objectContaining({ firstName: "Omar", birthDate: "2016-06-05", notes: "Lunettes" }),
  );

  const badRows = await download(page, "Download");
  await chooseFile(page, "list.xlsx", await download(page, /^Export the list/));
  await expect(shown(page, "3 unchanged")).toBeVisible();
  await button(page, "Change").click();
  await chooseFile(page, "rows-to-fix.xlsx", badRows);
  await expect(shown(page, "1 to fix")).toBeVisible();
  await button(page, "Change").click();

  await button(page, "Undo").click();
  await button(page, "Undo the import").click();
  await expect(shown(page, /attested consent · Undone$/)).toBeVisible();
  await expect(shown(page, /^Imported:/)).toBeHidden();
  await button(page, "Back").click();
  await expect(shown(page, "1 in all")).toBeVisible();
});

test("a near-duplicate is flagged offline, listed for the Admin and merged, and its old code still finds the person", async ({
  page,
  context,
  admin,
}) => {
  await admin.create("beneficiaries", {
    firstName: "أحمد",
    lastName: "علي",
    birthDate: "2015-04-03",
    guardianName: "Huda",
    consent: true,
  });
  await signIn(page, admin);
  await button(page, "Beneficiaries").click();
  await context.setOffline(true);
  await button(page, "New beneficiary").click();
  await field(page, "First name").fill("احمد");
  await field(page, "Last name").fill("علي");
  await field(page, "Date of birth").fill("2012-01-20");
  await expect(shown(page, /^Already registered/)).toBeHidden();
  await field(page, "Date of birth").fill("2015-04-03");
  await expect(shown(page, /^Already registered\?.*B-00001/)).toBeInViewport();
  await field(page, "Guardian's name").fill("Hoda Ali");
  await page.getByRole("checkbox", { name: /agrees to/ }).click();
  await button(page, "Save").click();
  await expect(heading(page, "احمد علي")).toBeVisible();
  await context.setOffline(false);

  await button(page, "Back").click();
  await button(page, "Duplicates").click();
  await button(page, /B-00001.*B-00002/s).click();
  await page.getByRole("radio", { name: "Hoda Ali" }).click();
  await button(page, "Merge").click();
  await button(page.getByRole("dialog"), "Merge").click();
  await expect(shown(page, "Nobody seems to be registered twice")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("searchbox").fill("B-00002");
  await button(page, /B-00001/).click();
  await expect(shown(page, "Hoda Ali")).toBeVisible();
});

test("custom fields are defined, filled in on the form, and shown on the person's page", async ({ page, admin }) => {
  const { id } = await admin.create("beneficiaries", { firstName: "Aya", consent: true });
  await signIn(page, admin);
  await button(page, "Profile").click();
  await button(page, "Custom fields").click();
  await button(page, "Disability").click();
  await button(page, "Displacement status").click();
  await button(page, "New field").click();
  await field(page, "Name").fill("Distance in km");
  await page.getByRole("radio", { name: "Number" }).click();
  await button(page, "Save").click();
  await expect(button(page, /^Distance in km/)).toBeVisible();

  await page.goto(`/beneficiaries/${id}`);
  await button(page, "Edit").click();
  await page.getByRole("radiogroup", { name: "Disability" }).getByRole("radio", { name: "No", exact: true }).click();
  await button(page, /^Displacement status:/).click();
  await page.getByRole("dialog").getByRole("radio", { name: "Returnee" }).click();
  await field(page, "Distance in km").fill("far");
  await button(page, "Save").click();
  await expect(field(page, "Distance in km")).toHaveAccessibleDescription("Enter a number");
  await field(page, "Distance in km").fill("2,50");
  await button(page, "Save").click();
  await expect(heading(page, "Aya")).toBeVisible();
  for (const text of ["No", "Returnee", "2.5"]) await expect(shown(page, text)).toBeVisible();
  await expect
    .poll(async () => Object.values((await admin.get(`beneficiaries/${id}`)).privateCustom).sort())
    .toEqual([2.5, "Returnee", false]);
});

test("a ready-made field is offered once, whatever it is called by then, and again after it is deleted", async ({
  page,
  admin,
}) => {
  const labels = async () => (await admin.get("customFields")).items.map(({ label }) => label);
  await signIn(page, admin);
  await button(page, "Profile").click();
  await button(page, "Custom fields").click();
  await button(page, "Disability").click();
  await button(page, /^Disability./).click();
  await field(page, "Name").fill("Handicap");
  await button(page, "Save").click();
  await expect.poll(labels).toEqual(["Handicap"]);
  await expect(button(page, "Disability")).toBeHidden();

  await button(page, /^Handicap/).click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog").last(), "Delete").click();
  await button(page, "Disability").click();
  await expect.poll(labels).toEqual(["Disability"]);
  await page.reload();
  await expect(button(page, /^Disability./)).toBeVisible();
});

test("a merge keeps the full date of birth over the year alone, unless told otherwise", async ({ page, admin }) => {
  const add = (birthDate) => admin.create("beneficiaries", { firstName: "Idris", birthDate, consent: true });
  const [kept, other] = [await add("2014"), await add("2014-02-07")];
  await signIn(page, admin);
  await page.goto(`/beneficiaries/${kept.id}/merge/${other.id}`);
  await button(page, "Merge").click();
  await button(page.getByRole("dialog"), "Merge").click();
  await expect.poll(async () => (await admin.get(`beneficiaries/${kept.id}`)).birthDate).toBe("2014-02-07");
});
