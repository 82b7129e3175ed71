import { readFileSync } from "node:fs";
import { parseDay, toDay } from "@rollbook/core/calendar/days";
import JSZip from "jszip";
import { addClass, button, expect, field, figure, heading, shown, signIn, test } from "./fixtures";

/** Last month: Aya came twice, Bilal once and ليلى never, and a third session was cancelled. */
async function addLastMonth(admin) {
  const site = await addClass(admin, ["Aya", "Bilal", "ليلى"]);
  const start = parseDay(admin.today).startOf("month").minus({ months: 1 });
  const day = (number) => toDay(start.set({ day: number }));
  for (const id of await admin.ids("enrollments")) await admin.ok("PATCH", `enrollments/${id}`, { startDate: day(1) });
  for (const [index, gender] of ["f", "m", "f"].entries())
    await admin.ok("PATCH", `beneficiaries/${site.people[index].id}`, { gender, birthDate: `${start.year - 8}` });
  for (const [number, statuses] of [
    [3, ["present", "late", "absent"]],
    [17, ["present", "absent", "absent"]],
  ]) {
    const records = statuses.map((status, index) => ({ beneficiaryId: site.people[index].id, status }));
    await admin.mark((await site.addSession(day(number))).id, records);
  }
  await admin.ok("POST", `sessions/${(await site.addSession(day(24))).id}/cancel`);
  return { ...site, day };
}

const choice = (page, name) => page.getByRole("radio", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name, exact: true });
const rowNames = (page, table) => page.getByRole("table", { name: table, exact: true }).getByRole("rowheader");

test("last month's donor table is three clicks from Home, opens its people, and lives in the URL", async ({
  page,
  admin,
}) => {
  await addLastMonth(admin);
  await signIn(page, admin);
  await button(page, "Reports").click();
  await choice(page, "Last month").click();
  await tab(page, "Reach").click();
  await expect(figure(page, "People reached: 2")).toBeVisible();
  await expect(page.getByRole("row", { name: /^5–11/ }).getByRole("cell")).toHaveText(["1", "1", "2"]);

  await field(page, "Minimum rate (%)").fill("101");
  await expect(field(page, "Minimum rate (%)")).toHaveAccessibleDescription("Enter a whole number from 1 to 100");
  await field(page, "Minimum rate (%)").fill("70");
  await choice(page, "OCHA").click();
  await expect(page).toHaveURL(/period=lastMonth.*bands=ocha/);
  await page.reload();
  await expect(figure(page, "People reached: 1")).toBeVisible();
  await button(page, "0–17, Female: 1").click();
  await expect(rowNames(page, "People")).toHaveText([/^Aya/]);
  await button(page, /^Aya/).click();
  await expect(page.getByRole("table", { name: "Sessions held" }).getByRole("cell")).toHaveText(["Present", "Present"]);
  await expect(page).toHaveTitle("Sessions held · Rollbook");
  await rowNames(page, "Sessions held").last().getByRole("button").click();
  await expect(page.getByRole("radiogroup", { name: "Bilal" }).getByRole("radio", { name: "Late" })).toBeChecked();
});

test("a rate stands beside its sessions, and a reversed or empty range says so", async ({ page, admin }) => {
  const { day } = await addLastMonth(admin);
  await signIn(page, admin);
  await page.goto("/reports?period=lastMonth");
  await expect(figure(page, "Attendance rate: 50.0%")).toBeVisible();
  await choice(page, "Gender").click();
  await expect(page.getByRole("row", { name: /^Female/ }).getByRole("cell")).toHaveText(["50.0%", "2", "1", "0"]);
  await figure(page, "Cancelled: 1").click();
  await expect(rowNames(page, "Cancelled sessions")).toHaveText([/\b24\b.*Reading · Falcons · North/]);
  await page.goBack();

  await field(page, "From").fill(day(20));
  await expect(figure(page, "Attendance rate: —")).toBeVisible();
  await expect(shown(page, "No attendance was recorded in this range.")).toBeVisible();
  await field(page, "To").fill(day(10));
  await expect(field(page, "To")).toHaveAccessibleDescription("The end date must be on or after the start date");
  await expect(button(page, "Export")).toBeHidden();
});

test("a project's targets and the organization's own age bands are set in forms and show in reports", async ({
  page,
  admin,
}) => {
  const { project } = await addLastMonth(admin);
  await signIn(page, admin);
  await page.goto(`/projects/${project.id}`);
  await button(page, "Edit").click();
  await field(page, "Target for people reached").fill("8");
  await field(page, "Target attendance rate (%)").fill("80");
  await button(page, "Save").click();
  await expect(button(page, "Attendance rate: 50.0%, target 80%")).toBeVisible();
  await button(page, "People reached: 2 of 8 (25%)").click();
  await expect(rowNames(page, "People")).toHaveText([/^Aya/, /^Bilal/]);

  await page.goto("/profile");
  await button(page, /settings/i).click();
  await field(page, "Your own age bands").fill("10, 6");
  await button(page, "Save").click();
  await expect(field(page, "Your own age bands")).toHaveAccessibleDescription(/^List the first age of each band/);
  await field(page, "Your own age bands").fill("6, 10");
  await button(page, "Save").click();
  await expect(heading(page, "Profile")).toBeVisible();
  await page.goto("/reports?tab=reach");
  await expect(rowNames(page, "By gender and age")).toHaveText(["0–5", "6–9", "10+", "Total"]);
});

test("the workbook and the printed report can leave out names", async ({ page, admin, hasTouch }) => {
  const { people, addSession, day } = await addLastMonth(admin);
  await admin.mark((await addSession(day(18))).id, [{ beneficiaryId: people[2].id, status: "absent" }]);
  await signIn(page, admin);
  await page.goto("/reports?period=lastMonth");
  const showFormats = () => hasTouch && button(page, "Other formats").click();
  await showFormats();
  await page.getByRole("checkbox", { name: "Without names" }).click();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Excel workbook").click()]);
  expect(download.suggestedFilename()).toMatch(new RegExp(`^rollbook-${day(1)}-to-.*\\.xlsx$`));
  const sheets = (await JSZip.loadAsync(readFileSync(await download.path()))).file(/worksheets/);
  const cells = (await Promise.all(sheets.map((sheet) => sheet.async("string")))).join();
  expect(cells).toContain("B-00003");
  expect(cells).not.toContain("ليلى");

  await showFormats();
  await button(page, "PDF").click();
  const printed = page.frameLocator("iframe");
  await expect(printed.locator("header")).toContainText(/Example Relief.*Project: All.*Made on .*Without names/s);
  await expect(printed.locator("svg")).toHaveCount(2);
  await expect(printed.locator("table").last().locator("tbody th")).toHaveText(["B-00003"]);
});
