import { randomUUID } from "node:crypto";
import { COLLECTIONS, writableKinds } from "@rollbook/core/records/collections";
import { describe, expect, test } from "vitest";
import { fieldCodes, newAdmin, refusal } from "../testing/client";
import { addSite, marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

describe("bad input", () => {
  test.each(COLLECTIONS)("one reply names every invalid field of %s", async (collection) => {
    const admin = await newAdmin(server.url);
    const fields = Object.keys(writableKinds(collection));
    for (const wrong of [{ nested: {} }, "\0", 1.5]) {
      const values = Object.fromEntries([...fields, "typo"].map((field) => [field, wrong]));
      const reply = await (collection === "members"
        ? admin.send("POST", "members", values)
        : admin.tryCreate(collection, values));
      expect(Object.keys(fieldCodes(reply)).sort()).toEqual([...fields, "typo"].sort());
      expect(reply.headers.get("content-type")).toContain("application/problem+json");
    }
  });

  test("missing, malformed and contradictory fields are named together, and nothing is saved", async () => {
    const admin = await newAdmin(server.url);
    const values = { code: "THIRTEEN-CHAR", startDate: "2027-03-02", endDate: "2027-03-01", centerIds: [randomUUID()] };
    expect(fieldCodes(await admin.tryCreate("projects", values))).toEqual({
      name: "required",
      code: "too-long",
      endDate: "ends-before-start",
      centerIds: "unknown-reference",
    });
    expect(await admin.ids("projects")).toEqual([]);
  });

  test("a request that cannot be read gets a problem document", async () => {
    const admin = await newAdmin(server.url);
    const path = `centers/${randomUUID()}`;
    expect(refusal(await admin.send("PUT", path, "{not json"))).toBe("400 bad-request");
    expect(fieldCodes(await admin.send("PUT", path, []))).toEqual({ body: "not-valid" });
    expect(refusal(await admin.send("PUT", path, "name", { "content-type": "text/plain" }))).toBe(
      "415 wrong-media-type",
    );
    expect(refusal(await admin.send("PUT", path, { name: "x".repeat(2 ** 21) }))).toBe("413 too-large");
    expect(Object.keys(fieldCodes(await admin.send("PUT", "centers/7", { name: "North" })))).toEqual(["id"]);
    expect(refusal(await admin.send("GET", "centers/7"))).toBe("404 not-found");
  });
});

describe("saving", () => {
  test("omitted fields stay, null clears, and PATCH never creates", async () => {
    const admin = await newAdmin(server.url);
    const { id } = await admin.create("centers", { name: "North", addressText: "1 Main Street" });
    expect(await admin.ok("PUT", `centers/${id}`, { name: "N" })).toMatchObject({
      name: "N",
      addressText: "1 Main Street",
    });
    expect(await admin.ok("PATCH", `centers/${id.toUpperCase()}`, { addressText: null })).toMatchObject({
      name: "N",
      addressText: null,
    });
    expect(refusal(await admin.send("PATCH", `centers/${randomUUID()}`, { name: "New" }))).toBe("404 not-found");
  });

  test("any record that was read can be sent back as it is", async () => {
    const { admin } = await school(server.url);
    for (const collection of COLLECTIONS) {
      for (const record of (await admin.get(collection)).items) {
        expect(await admin.ok("PUT", `${collection}/${record.id}`, record)).toEqual(record);
      }
    }
  });

  test("a field that the server sets cannot be changed", async () => {
    const { admin, session } = await school(server.url);
    expect(fieldCodes(await admin.send("PATCH", `sessions/${session.id}`, { status: "held" }))).toEqual({
      status: "read-only",
    });
  });

  test("the audit log holds each change with its old and new values", async () => {
    const admin = await newAdmin(server.url);
    const { id } = await admin.create("centers", { name: "North" });
    await admin.ok("PATCH", `centers/${id}`, { name: "South" });
    await admin.ok("DELETE", `centers/${id}`);
    const entries = await server.database.sql
      .selectFrom("audit")
      .selectAll()
      .where("entityId", "=", id)
      .orderBy("id")
      .execute();
    expect(entries.map(({ action, changes, userId }) => [action, JSON.parse(changes).name, userId])).toEqual([
      ["create", [null, "North"], admin.session.user.id],
      ["update", ["North", "South"], admin.session.user.id],
      ["delete", ["South", null], admin.session.user.id],
    ]);
  });

  test("a long list comes in pages, with nothing missing or doubled", async () => {
    const admin = await newAdmin(server.url);
    const records = Array.from({ length: 501 }, (_, n) => ({ id: randomUUID(), values: { name: `Center ${n}` } }));
    const envelope = { format: 1, id: randomUUID(), name: "records.saveBatch", dependsOn: [], ageMs: 0, notBefore: 0 };
    await admin.ok("POST", "sync/push", { envelopes: [{ ...envelope, input: { collection: "centers", records } }] });
    const first = await admin.get("centers");
    const second = await admin.get(`centers?cursor=${first.next}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(records.map(({ id }) => id).sort());
    expect(second.next).toBeNull();
  });
});

describe("projects, centers and groups", () => {
  test("a link is stored once and shows from both sides", async () => {
    const { admin, center, project } = await school(server.url);
    const second = await admin.create("projects", { name: "Second", code: "S", startDate: TODAY });
    await admin.ok("PATCH", `centers/${center.id}`, { projectIds: [project.id, second.id] });
    expect((await admin.get(`projects/${second.id}`)).centerIds).toEqual([center.id]);
    expect(fieldCodes(await admin.send("PATCH", `projects/${project.id}`, { centerIds: [] }))).toEqual({
      centerIds: "link-in-use",
    });
  });

  test("a project's code is unique in its organization, whatever its case", async () => {
    const { admin } = await school(server.url);
    const values = { name: "Again", code: "NORTH", startDate: TODAY };
    expect(fieldCodes(await admin.tryCreate("projects", values))).toEqual({ code: "code-taken" });
    expect((await (await newAdmin(server.url)).tryCreate("projects", values)).status).toBe(200);
  });

  test("a group's center must be linked to its project", async () => {
    const { admin, project } = await school(server.url);
    const far = await admin.create("centers", { name: "Far" });
    const reply = await admin.tryCreate("groups", { name: "G", projectId: project.id, centerId: far.id });
    expect(fieldCodes(reply)).toEqual({ centerId: "center-not-linked" });
  });

  test("what has history cannot be deleted", async () => {
    const { admin, center, group, session, people } = await school(server.url);
    await admin.mark(session.id, marks(people, "present"));
    expect(refusal(await admin.send("DELETE", `centers/${center.id}`))).toBe("409 center-has-groups");
    expect(refusal(await admin.send("DELETE", `groups/${group.id}`))).toBe("409 in-use");
    expect(refusal(await admin.send("DELETE", `sessions/${session.id}`))).toBe("409 session-has-marks");
  });
});

describe("people", () => {
  test("nobody is saved without consent, and consent records who took it", async () => {
    const admin = await newAdmin(server.url);
    expect(fieldCodes(await admin.tryCreate("beneficiaries", { firstName: "Aya" }))).toEqual({
      consent: "consent-required",
    });
    expect(
      await admin.create("beneficiaries", { firstName: "Aya", consent: true, phone: "+٩٦٢ 79-123 4567" }),
    ).toMatchObject({
      code: "B-00001",
      phone: "+962791234567",
      consentBy: admin.session.user.id,
      consentAt: new Date(server.now).toISOString(),
    });
  });

  test("people registered at the same moment get different codes, which grow past B-99999", async () => {
    const admin = await newAdmin(server.url);
    await server.database.sql
      .updateTable("organizations")
      .set({ lastBeneficiaryNumber: 99_995 })
      .where("id", "=", admin.orgId)
      .execute();
    const people = await Promise.all(
      Array.from({ length: 12 }, () => admin.create("beneficiaries", { firstName: "A", consent: true })),
    );
    expect(new Set(people.map(({ code }) => code)).size).toBe(12);
    expect(people.map(({ code }) => code)).toContain("B-100007");
  });

  test("enrollments of one person and group never overlap, both ends included", async () => {
    const { admin, group, addPerson } = await school(server.url);
    const person = await addPerson("Hala", { endDate: "2027-02-01" });
    const again = (startDate) =>
      admin.tryCreate("enrollments", { beneficiaryId: person.id, groupId: group.id, startDate });
    expect(fieldCodes(await again("2027-02-01"))).toEqual({ startDate: "enrollment-overlap" });
    expect((await again("2027-02-02")).status).toBe(200);
  });

  test("groupIds follows the enrollments, and changing it keeps their history", async () => {
    const { admin, people } = await school(server.url);
    const south = await addSite(admin, "South", 0);
    const moved = await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { groupIds: [south.group.id] });
    expect(moved.groupIds).toEqual([south.group.id]);
    expect((await admin.get(`enrollments/${people[0].enrollment.id}`)).endDate).toBe("2027-03-09");
  });

  test("a deleted person leaves lists and new sheets, keeps past totals, and can be restored", async () => {
    const { admin, people, session, addSession } = await school(server.url);
    await admin.mark(session.id, marks(people, "absent", "present"));
    await admin.ok("DELETE", `beneficiaries/${people[0].id}`);
    expect(await admin.ids("beneficiaries")).toHaveLength(3);
    expect((await admin.get(`sessions/${(await addSession(TODAY)).id}/attendance`)).records).toHaveLength(3);
    expect((await admin.get("reports/attendance")).rate).toBe(50);
    await admin.ok("POST", `beneficiaries/${people[0].id}/restore`);
    expect(await admin.ids("beneficiaries")).toHaveLength(4);
  });
});

describe("sessions", () => {
  test("a session takes its place from its activity, and lies within its program's dates", async () => {
    const { admin, session, activity, project, center, group, program } = await school(server.url);
    expect(session).toMatchObject({
      projectId: project.id,
      centerId: center.id,
      groupId: group.id,
      status: "scheduled",
    });
    const values = { activityId: activity.id, date: "2029-01-01", startTime: "09:00", endTime: "09:00" };
    expect(fieldCodes(await admin.tryCreate("sessions", values))).toEqual({
      date: "outside-program",
      endTime: "end-time-not-after-start",
    });
    const shortened = await admin.send("PATCH", `programs/${program.id}`, { endDate: "2027-03-09" });
    expect(fieldCodes(shortened)).toEqual({ endDate: "sessions-outside" });
  });

  test("an activity takes its sessions along to another group, until one is held", async () => {
    const { admin, session, activity, project, center, group, people } = await school(server.url);
    const other = await admin.create("groups", { name: "Other", projectId: project.id, centerId: center.id });
    const move = (groupId) => admin.send("PATCH", `activities/${activity.id}`, { groupId });
    await move(other.id);
    expect((await admin.get(`sessions/${session.id}`)).groupId).toBe(other.id);
    await move(group.id);
    await admin.mark(session.id, marks(people, "present"));
    expect(fieldCodes(await move(other.id))).toEqual({ groupId: "has-history" });
  });
});
