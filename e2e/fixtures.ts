import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { dayAt } from "@rollbook/core/calendar/days";
import { newAdmin, PASSWORD } from "@rollbook/server/testing/client";
import { startRollbook } from "../scripts/start-rollbook";

export { expect };

/** A zone in which it is now about noon, so that no test runs across the organization's midnight. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}

export const test = base.extend({
  serverUrl: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const data = mkdtempSync(join(tmpdir(), "rollbook-e2e-"));
      const server = await startRollbook(["serve", "--data", data]);
      await provide(server.url);
      await server.stop();
      rmSync(data, { recursive: true });
    },
    { scope: "worker" },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  async page({ page }, provide) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on(
      "console",
      (line) => /Content Security Policy|Permissions.Policy/i.test(line.text()) && faults.push(line.text()),
    );
    await provide(page);
    expect(faults).toEqual([]);
  },
  /** Another device. */
  async secondPage({ browser, baseURL, viewport }, provide) {
    const context = await browser.newContext({ baseURL, viewport });
    await provide(await context.newPage());
    await context.close();
  },
  /** In a browser whose user refuses the camera. */
  async pageWithoutCamera({ playwright, launchOptions, baseURL, viewport }, provide) {
    const args = [...launchOptions.args, "--use-fake-ui-for-media-stream=deny"];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await provide(await browser.newPage({ baseURL, viewport }));
    await browser.close();
  },
  /** An API client for the Admin of a new, empty organization. */
  async admin({ serverUrl }, provide) {
    const timeZone = zoneAtNoon();
    const admin = await newAdmin(serverUrl, { name: "Example Relief", country: "JO", timeZone });
    await provide({ ...admin, today: dayAt(Date.now(), timeZone) });
  },
});

/** A group of people with a session today. */
export async function addClass(admin, names) {
  const startDate = "2020-01-01";
  const center = await admin.create("centers", { name: "North" });
  const project = await admin.create("projects", { name: "Catch-up", code: "CU", startDate, centerIds: [center.id] });
  const program = await admin.create("programs", { name: "Term", projectId: project.id, startDate });
  const group = await admin.create("groups", { name: "Falcons", projectId: project.id, centerId: center.id });
  const activity = await admin.create("activities", { name: "Reading", programId: program.id, groupId: group.id });
  const people = [];
  for (const firstName of names)
    people.push(await admin.create("beneficiaries", { firstName, consent: true, groupIds: [group.id] }));
  const addSession = (date) =>
    admin.create("sessions", { activityId: activity.id, date, startTime: "09:00", endTime: "10:00" });
  return { center, project, program, group, people, addSession, session: await addSession(admin.today) };
}

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
export const heading = (page, name) => page.getByRole("heading", { name, exact: true });
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === "string" }).filter({ visible: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const figure = (page, name) => page.getByRole("group", { name, exact: true });
export const status = (page, person, name) =>
  page.getByRole("radiogroup", { name: person, exact: true }).getByRole("radio", { name });

/** Picks one option of a field that allows several. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole("dialog").getByRole("checkbox", { name: option }).click();
  await button(page.getByRole("dialog"), "Done").click();
}

export async function signIn(page, client, address = "/") {
  await page.goto(address);
  await field(page, "E-mail address or username").fill(client.session.user.email);
  await field(page, "Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(page).toHaveTitle("Home · Rollbook");
}

export async function signUp(page) {
  await page.goto("/");
  await button(page, "Create account").click();
  await field(page, "Your name").fill("Amal Saleh");
  await field(page, "E-mail address").fill(`${crypto.randomUUID()}@example.org`);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await button(page, "Create organization").click();
  await field(page, "Name").fill("Example Relief");
  await button(page, "Create organization").click();
  await expect(heading(page, "Example Relief")).toBeVisible();
}

/** The error is under the field, tied to it for screen readers, and the field has the focus. */
export async function expectFieldError(control, message) {
  await expect(control).toHaveAccessibleDescription(message);
  await expect(control).toBeFocused();
}
