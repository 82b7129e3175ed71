import { expect, test } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { fieldCodes, refusal } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = testServer();
const { classroom } = offlineClassrooms(server);

test.each([
  ["text", "Camp 4", 5, "not-text"],
  ["number", 2.5, "many", "not-number"],
  ["date", "2020-02-29", "2021-02-29", "not-date"],
  ["yesNo", false, "no", "not-flag"],
  ["choice", "Host", "Guest", "not-choice"],
])("a %s field takes its own kind of value, and null clears it", async (type, good, bad, code) => {
  const { admin, people } = await classroom();
  const { id } = await admin.create("customFields", {
    label: "Extra",
    type,
    choices: ["Host", "Refugee"],
    isPrivate: false,
  });
  const set = (value) => admin.send("PATCH", `beneficiaries/${people[0].id}`, { custom: { [id]: value } });
  expect((await set(good)).body.custom).toEqual({ [id]: good });
  expect(fieldCodes(await set(bad))).toEqual({ [`custom.${id}`]: code });
  expect(refusal(await admin.send("DELETE", `customFields/${id}`))).toBe("409 in-use");
  expect((await set(null)).body.custom).toEqual({});
});

test("two people's edits of different custom fields both hold", async () => {
  const { admin, people, phone } = await classroom();
  const [one, other] = [
    await admin.create("customFields", { label: "One", type: "text" }),
    await admin.create("customFields", { label: "Other", type: "text" }),
  ];
  const device = await phone({ role: "admin" });
  await device.store.save("beneficiaries", people[0].id, { custom: { [one.id]: "Offline" } });
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { custom: { [other.id]: "Online" } });
  await device.goOnline();
  expect(device.store.get("beneficiaries", people[0].id).privateCustom).toEqual({
    [one.id]: "Offline",
    [other.id]: "Online",
  });
});

test("making a field private takes its values off the devices that may not see personal details", async () => {
  const { admin, people, phone } = await classroom();
  const { id } = await admin.create("customFields", { label: "Origin", type: "text", isPrivate: false });
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { custom: { [id]: "Hilltown" } });
  const viewer = await phone({ role: "viewer", wholeOrganization: true });
  const stored = () => [...viewer.storage.disk.values()].join();
  expect(stored()).toContain("Hilltown");
  await admin.ok("PATCH", `customFields/${id}`, { isPrivate: true });
  await viewer.goOnline();
  expect(stored()).not.toContain("Hilltown");
  expect((await admin.get(`beneficiaries/${people[0].id}`)).privateCustom).toEqual({ [id]: "Hilltown" });
});
