import { COLLECTIONS } from "@rollbook/core/records/collections";
import { is } from "@rollbook/core/records/filter";
import { clientFor } from "@rollbook/server/testing/client";
import { openDevice } from "@rollbook/server/testing/device";
import { sortBy } from "es-toolkit";

/** Gives the merge screen and the history something to show, in both scripts. */
async function addNamesake(admin, personId) {
  const { firstName, lastName, birthDate } = await admin.get(`beneficiaries/${personId}`);
  const guardian = { guardianName: "هدى عودة", guardianPhone: "+962791234567" };
  const { id } = await admin.create("beneficiaries", { firstName, lastName, birthDate, consent: true, ...guardian });
  await admin.ok("PATCH", `beneficiaries/${id}`, { guardianName: "Huda Odeh", guardianPhone: "0791234567" });
  return id;
}

/** A teacher changes a sheet and is revoked before that arrives, so it waits for approval. */
async function holdChange(admin, groupId) {
  const teacher = await admin.invite({ role: "teacher", displayName: "سامي خليل", groupIds: [groupId] });
  const device = await openDevice(teacher);
  const sessionId = sortBy(device.store.list("sessions", is("status", "held")), ["date"]).at(-1).id;
  const [{ beneficiaryId }] = device.store.list("attendance", is("sessionId", sessionId));
  device.goOffline();
  await device.store.run("attendance.save", { sessionId, records: [{ beneficiaryId, status: "excused" }] });
  await admin.ok("POST", `members/${teacher.member.id}/revoke`, {});
  await device.goOnline();
  await device.store.close();
  return sessionId;
}

/** The demo's Admin, and the id of a record for each screen. */
export async function prepareDemo(url) {
  const session = await clientFor(url).ok("POST", "/auth/demo", { role: "admin" });
  const [{ organization }] = (await clientFor(url, session).get("/orgs")).items;
  const admin = clientFor(url, session, organization.id);
  const ids = {};
  for (const collection of COLLECTIONS) ids[collection] = (await admin.get(collection)).items[0]?.id;
  const [namesake, sessions] = [await addNamesake(admin, ids.beneficiaries), await holdChange(admin, ids.groups)];
  const { member } = await admin.invite({ role: "viewer", displayName: "Rana Haddad" });
  return { admin, ids: { ...ids, members: member.id, namesake, sessions } };
}
