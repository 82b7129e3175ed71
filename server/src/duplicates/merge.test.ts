import { expect, test } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { refusal } from "../testing/client";
import { upload } from "../testing/import-attempts";
import { cameraPhoto } from "../testing/photo";
import { marks, statusesOn } from "../testing/school";
import { testServer } from "../testing/test-server";

const server = testServer();
const { classroom } = offlineClassrooms(server);
const merge = (admin, [kept, other], values = {}) =>
  admin.ok("POST", `beneficiaries/${kept.id}/merge`, { otherId: other.id, ...values });

test("field case 16: a merge keeps one mark per session, joins the enrollments, and the old code still finds the person", async () => {
  const { admin, session, people, addSession } = await classroom();
  const [kept, other] = people;
  const earlier = await addSession("2027-03-01");
  await admin.mark(session.id, [
    { beneficiaryId: kept.id, status: "absent" },
    { beneficiaryId: other.id, status: "late", note: "Bus" },
  ]);
  await admin.mark(earlier.id, marks([other], "excused"));
  await admin.ok("PATCH", `enrollments/${other.enrollment.id}`, { startDate: "2025-06-01", endDate: "2027-04-01" });
  await admin.ok("PATCH", `beneficiaries/${other.id}`, { phone: "0700000001", externalId: "X9", notes: "Other notes" });
  await admin.create("followUps", { beneficiaryId: other.id, note: "Called" });
  await admin.send("PUT", `beneficiaries/${other.id}/photo`, await cameraPhoto(), { "content-type": "image/jpeg" });

  expect(await merge(admin, people, { take: ["firstName"] })).toMatchObject({
    code: "B-00001",
    formerCodes: ["B-00002"],
    firstName: "Bilal",
    phone: "0700000001",
    externalId: "X9",
    notes: "Asthma",
  });
  expect((await admin.get(`beneficiaries/${kept.id}/attendance`)).items.map(({ status }) => status)).toEqual([
    "excused",
    "late",
  ]);
  expect(await admin.get("reports/attendance")).toMatchObject({ late: 1, excused: 1, absent: 0 });
  expect((await admin.get("reports/reach")).total).toBe(1);
  expect(
    (await admin.get("enrollments")).items.filter((row) => [kept.id, other.id].includes(row.beneficiaryId)),
  ).toMatchObject([{ beneficiaryId: kept.id, startDate: "2025-06-01", endDate: null }]);
  expect([
    (await admin.get("followUps")).items[0].beneficiaryId,
    (await admin.send("GET", `beneficiaries/${kept.id}/photo`)).status,
  ]).toEqual([kept.id, 200]);
  expect(refusal(await admin.send("POST", `beneficiaries/${other.id}/restore`))).toBe("409 person-merged");

  const { query, body, headers } = upload("Code,Name,Guardian name\nB-00002,Bilal North,Huda");
  await admin.send("PUT", `imports/${crypto.randomUUID()}${query}`, body, headers);
  expect((await admin.get(`beneficiaries/${kept.id}`)).guardianName).toBe("Huda");
});

test("queued writes follow a person through two merges, but a duplicate's deletion does not", async () => {
  const { admin, session, people, phone, mark } = await classroom();
  const [teacher, office] = [await phone(), await phone({ role: "admin" })];
  await mark(teacher, marks(people, "absent", "absent", "late", "excused"));
  await office.store.save("beneficiaries", people[2].id, { guardianName: "Huda" });
  await office.store.run("beneficiaries.delete", { id: people[2].id });
  await merge(admin, [people[1], people[2]]);
  await merge(admin, [people[0], people[1]]);
  for (const device of [teacher, office]) await device.goOnline();
  expect([teacher.store.status.needsAttention, await statusesOn(admin, session.id)]).toEqual([[], ["late", "excused"]]);
  expect(await admin.get(`beneficiaries/${people[0].id}`)).toMatchObject({
    guardianName: "Huda",
    deleted: false,
    formerCodes: ["B-00002", "B-00003"],
  });
  expect(teacher.store.list("beneficiaries")).toHaveLength(2);
});
