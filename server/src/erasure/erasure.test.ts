import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { pick, uniq } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { openDatabase } from "../database/open";
import { createServer } from "../http/server";
import { offlineClassrooms } from "../testing/classroom";
import { refusal } from "../testing/client";
import { envelopeOf } from "../testing/device";
import { cameraPhoto } from "../testing/photo";
import { school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";
import { notePurgeDue } from "./purge";

const server = testServer();
const { classroom, pass } = offlineClassrooms(server);
const photo = await cameraPhoto();

const PLANTED = /Zebra\w*|07955501\d\d|2016-05-17/g;
const plantedIn = (text) => uniq(text.match(PLANTED) ?? []).sort();
const onDisk = (device) => [...device.storage.disk].join();
const noted = ({ id }, note, status = "late") => ({ beneficiaryId: id, status, note });

async function inTables() {
  const { database } = server;
  const texts = [];
  for (const { name } of await database.sql.introspection.getTables())
    texts.push(JSON.stringify(await database.sql.selectFrom(name).selectAll().execute()));
  if (database.engine === "postgres")
    texts.push(JSON.stringify((await sql`select pg_stats::text from pg_stats`.execute(database.sql)).rows));
  return texts.join();
}

function inFiles() {
  const { folder } = server.location;
  // Closing a file drops its process's locks on it, so another process reads them.
  const script = "for (const name of fs.readdirSync('.')) process.stdout.write(fs.readFileSync(name))";
  return folder
    ? execFileSync(process.execPath, ["-e", script], { cwd: folder, encoding: "latin1", maxBuffer: 1e8 })
    : "";
}

/** Someone who was imported, edited, photographed, marked, followed up and merged with a duplicate. */
async function plantPerson({ admin, group, session, addSession, addPerson, people }) {
  const options = JSON.stringify({ kind: "beneficiaries", attestsConsent: true });
  const file = new TextEncoder().encode("First name,Last name\nZebraImported,ZebraLast\n");
  await admin.send("PUT", `imports/${randomUUID()}?options=${options}`, file, {
    "content-type": "application/octet-stream",
  });
  const person = (await admin.get("beneficiaries")).items.find(({ lastName }) => lastName === "ZebraLast");
  const open = await admin.create("customFields", { label: "Camp", type: "text", isPrivate: false });
  const secret = await admin.create("customFields", { label: "Health", type: "text" });
  await admin.ok("PATCH", `beneficiaries/${person.id}`, {
    ...{
      firstName: "ZebraFirst",
      gender: "f",
      birthDate: "2016-05-17",
      externalId: "ZebraNumber",
      notes: "ZebraNotes",
    },
    ...{ phone: "0795550101", guardianPhone: "0795550102", guardianName: "ZebraGuardian" },
    custom: { [open.id]: "ZebraCustom", [secret.id]: "ZebraPrivate" },
  });
  await admin.send("PUT", `beneficiaries/${person.id}/photo`, photo, { "content-type": "image/jpeg" });
  const own = { beneficiaryId: person.id, groupId: group.id };
  const past = { startDate: "2025-01-01", endDate: "2025-06-01", endReason: "ZebraReason" };
  const enrollment = await admin.create("enrollments", { ...own, ...past });
  await admin.create("enrollments", { ...own, startDate: "2026-01-01" });
  const followUp = await admin.create("followUps", { beneficiaryId: person.id, note: "ZebraFollowUp" });

  const duplicate = await addPerson("ZebraDuplicate");
  const deleted = await admin.create("followUps", { beneficiaryId: duplicate.id, note: "ZebraDeleted" });
  await admin.ok("DELETE", `followUps/${deleted.id}`);
  await admin.mark(session.id, [noted(person, "ZebraMark"), noted(duplicate, "ZebraMerged"), noted(people[0], "Bus")]);
  const earlier = await addSession("2027-03-09");
  await admin.mark(earlier.id, [noted(duplicate, "ZebraUnmarked")]);
  await admin.mark(earlier.id, [noted(duplicate, null, null)]);
  await admin.ok("POST", `beneficiaries/${person.id}/merge`, { otherId: duplicate.id });
  return { person, enrollment, followUp, earlier };
}

test("after an erasure nothing personal is left in any table, file or device, and totals are the same", async () => {
  const site = await classroom();
  const { admin, center, group, people, phone, mark } = site;
  const { person, enrollment, followUp, earlier } = await plantPerson(site);
  const jpeg = (await admin.send("GET", `beneficiaries/${person.id}/photo`)).body;
  const office = { role: "coordinator", centerIds: [center.id] };
  const [teacher, heldEarly, coordinator, moved, heldLate] = [
    await phone(),
    await phone(),
    await phone(office),
    await phone(office),
    await phone(office),
  ];

  pass(1000);
  await mark(teacher, [noted(person, "ZebraKept")]);
  await teacher.goOnline();
  await teacher.store.photo(person.id);
  teacher.goOffline();
  await mark(teacher, [noted(person, "ZebraQueued"), noted(people[1], "Rain")], earlier.id);
  const draft = { [people[2].id]: { status: "absent" } };
  await teacher.store.keepDraft("sheet/half", { ...draft, [person.id]: { note: "ZebraDraft" } });
  await coordinator.store.keepDraft(`form/groups.move/${person.id}`, { endReason: "ZebraHalfTyped" });
  await mark(heldEarly, [noted(person, "ZebraHeld"), noted(people[3], "Clinic")], earlier.id);
  for (const { store } of [coordinator, moved, heldLate]) {
    await store.save("beneficiaries", person.id, { notes: "ZebraLateNotes" });
    await store.saveBatch("enrollments", [{ id: enrollment.id, values: { endReason: "ZebraLateReason" } }]);
    await store.save("followUps", followUp.id, { note: "ZebraLateEdit" });
    await store.save("followUps", randomUUID(), { beneficiaryId: person.id, note: "ZebraLateFollowUp" });
    await store.run("beneficiaries.setPhoto", { id: person.id, jpeg: jpeg.toString("base64") });
    const values = { beneficiaryIds: [person.id], date: "2027-03-01", endReason: "ZebraLeft" };
    await store.run("groups.releasePeople", { id: group.id, values });
  }
  await admin.ok("PATCH", `members/${moved.client.member.id}`, { centerIds: [] });
  for (const { client } of [heldEarly, heldLate]) await admin.ok("POST", `members/${client.member.id}/revoke`);
  await heldEarly.goOnline();
  await server.database.analyze();

  const range = `from=2027-01-01&to=${TODAY}`;
  const totals = async () => ({
    ...pick(await admin.get(`reports/attendance?${range}`), ["rate", "present", "late", "absent", "sessionsHeld"]),
    reach: (await admin.get(`reports/reach?${range}`)).cells,
  });
  const listed = async () => JSON.stringify(await admin.get(`reports/people?${range}`));
  const before = await totals();
  expect(plantedIn(await inTables())).toHaveLength(20);
  expect(plantedIn(await listed())).toContain("ZebraFirst");
  expect(onDisk(teacher)).toContain(jpeg.toString("base64"));
  if (server.location.folder) expect(plantedIn(inFiles())).toContain("ZebraHeld");

  const remains = await admin.ok("POST", `beneficiaries/${person.id}/erase`);
  expect(remains).toMatchObject({ code: person.code, gender: "f", birthDate: "2016", firstName: "", erased: true });
  expect(await totals()).toEqual(before);
  for (const device of [teacher, coordinator, moved, heldLate]) await device.goOnline();

  expect(plantedIn([await inTables(), inFiles(), await listed()].join())).toEqual([]);
  expect(inFiles()).not.toContain(jpeg.subarray(0, 400).toString("latin1"));
  for (const device of [teacher, coordinator, moved]) {
    expect(plantedIn(onDisk(device))).toEqual([]);
    expect(onDisk(device)).not.toContain(jpeg.toString("base64"));
  }
  expect(await inTables()).toMatch(/(?=.*Bus)(?=.*Rain)(?=.*Clinic)/y);
  expect(teacher.store.draft("sheet/half")).toEqual(draft);
  expect(coordinator.store.status.needsAttention).toEqual([]);
});

test("an erased record refuses every change, and its history says who erased it", async () => {
  const { admin, people, session } = await school(server.url);
  const [{ id, enrollment }, other] = people;
  await admin.mark(session.id, [noted({ id }, null)]);
  await admin.ok("POST", `beneficiaries/${id}/erase`);
  for (const [method, path, body] of [
    ["PUT", `beneficiaries/${id}`, { firstName: "Back", consent: true }],
    ["POST", `beneficiaries/${id}/restore`],
    ["POST", `beneficiaries/${id}/renew-consent`],
    ["POST", `beneficiaries/${other.id}/merge`, { otherId: id }],
    ["PATCH", `enrollments/${enrollment.id}`, { endDate: null }],
    ["PUT", `followUps/${randomUUID()}`, { beneficiaryId: id, note: "Back" }],
  ])
    expect(refusal(await admin.send(method, path, body)), path).toBe("409 person-erased");
  await admin.mark(session.id, [noted({ id }, "ZebraBack")]);
  const malformed = envelopeOf("attendance.save", { sessionId: session.id, records: [noted({ id }, "ZebraBad\0")] });
  await admin.ok("POST", "sync/push", { envelopes: [malformed] });
  expect(plantedIn(await inTables())).toEqual([]);
  expect((await admin.get(`history/${id}`)).items[0]).toMatchObject({
    author: "Amal Saleh",
    changes: { erased: [false, true] },
  });
});

test("a purge that a crash prevented is made up for at the next start, once a long read has ended", async () => {
  const { database } = server;
  await database.sql
    .insertInto("settings")
    .values({ name: "leftover", value: "ZebraFreePage ".repeat(999) })
    .execute();
  await database.sql.deleteFrom("settings").where("name", "=", "leftover").execute();
  await notePurgeDue(database.sql);
  const restarted = await createServer({ database: await openDatabase(server.location), signUpOpen: true });
  await database.report(async (snapshot) => {
    await snapshot.selectFrom("settings").selectAll().execute();
    await restarted.ready();
    await pause(1500);
  });
  const due = database.sql.selectFrom("settings").select("name").where("name", "=", "purgeDue");
  await expect.poll(() => due.execute(), { timeout: 20_000 }).toEqual([]);
  await restarted.close();
  expect(plantedIn(inFiles())).toEqual([]);
});
