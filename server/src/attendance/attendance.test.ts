import { randomUUID } from "node:crypto";
import rules from "@rollbook/core/testing/cases/rules.json";
import { expect, test } from "vitest";
import { fieldCodes, refusal } from "../testing/client";
import { marks, school, statusesOn } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();

test("the first save makes a session held, and later ones keep the marks they omit", async () => {
  const { admin, session, people } = await school(server.url);
  const { body } = await admin.mark(session.id, [{ beneficiaryId: people[0].id, status: "late", note: "Bus" }]);
  expect(body.status).toBe("held");
  await admin.mark(session.id, marks(people, "present", "absent"));
  const { records } = await admin.get(`sessions/${session.id}/attendance`);
  expect(records).toMatchObject([
    { status: "present", note: "Bus" },
    { status: "absent" },
    { status: null },
    { status: null },
  ]);
  expect((await admin.mark(session.id, records)).body.records).toEqual(records);
});

test("a sheet with one bad row names the row and saves nothing", async () => {
  const { admin, session, people, addPerson } = await school(server.url);
  const later = await addPerson("Zaid", { startDate: "2027-03-11" });
  const badRows = [
    [{ beneficiaryId: people[2].id, status: "here" }, "records.2.status"],
    [{ beneficiaryId: people[2].id, status: "late", note: "x".repeat(501) }, "records.2.note"],
    [{ beneficiaryId: randomUUID(), status: "late" }, "records.2.beneficiaryId"],
    [{ beneficiaryId: later.id, status: "late" }, "records.2.beneficiaryId"],
    [{ beneficiaryId: people[0].id, status: "late" }, "records.2.beneficiaryId"],
  ];
  for (const [row, field] of badRows) {
    expect(Object.keys(fieldCodes(await admin.mark(session.id, [...marks(people, "present", "absent"), row])))).toEqual(
      [field],
    );
  }
  expect(await statusesOn(admin, session.id)).toEqual([null, null, null, null]);
  expect((await admin.get(`sessions/${session.id}`)).status).toBe("scheduled");
});

test("a sheet of more than 5,000 marks is refused", async () => {
  const { admin, session } = await school(server.url);
  const records = Array.from({ length: 5001 }, () => ({ beneficiaryId: randomUUID(), status: "present" }));
  expect(fieldCodes(await admin.mark(session.id, records))).toEqual({ records: "too-many" });
});

test("a cancelled or future session takes no attendance", async () => {
  const { admin, session, people, addSession } = await school(server.url);
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  expect(refusal(await admin.mark(session.id, marks(people, "present")))).toBe("409 session-cancelled");
  const tomorrow = await addSession("2027-03-11");
  expect(refusal(await admin.mark(tomorrow.id, marks(people, "present")))).toBe("409 session-in-future");
});

test("only an Admin cancels or re-dates a held session, and undoing brings its marks back", async () => {
  const { admin, center, session, people } = await school(server.url);
  const coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  await coordinator.mark(session.id, marks(people, "present"));
  expect(refusal(await coordinator.send("POST", `sessions/${session.id}/cancel`))).toBe("403 held-session");
  expect(refusal(await coordinator.send("PATCH", `sessions/${session.id}`, { date: "2027-03-09" }))).toBe(
    "403 held-session",
  );
  await admin.ok("POST", `sessions/${session.id}/cancel`);
  expect((await admin.get("reports/attendance")).present).toBe(0);
  expect((await admin.ok("POST", `sessions/${session.id}/restore`)).status).toBe("held");
  await admin.ok("PATCH", `sessions/${session.id}`, { date: "2027-02-01" });
  expect((await admin.get("reports/reach?from=2027-02-01&to=2027-02-01")).total).toBe(1);
});

test.each(rules.editWindow)("the window for $sessionDate in $timeZone closes at $firstRefused", async (window) => {
  server.now = Date.parse(window.lastAllowed);
  const { admin, group, people, addSession } = await school(server.url, {
    name: "Org",
    country: "JO",
    timeZone: window.timeZone,
  });
  const teacher = await admin.invite({ role: "teacher", groupIds: [group.id] });
  const session = await addSession(window.sessionDate);
  expect((await teacher.mark(session.id, marks(people, "present"))).status).toBe(200);
  server.now = Date.parse(window.firstRefused);
  expect(refusal(await teacher.mark(session.id, marks(people, "late")))).toBe("403 edit-window-closed");
  expect((await admin.mark(session.id, marks(people, "late"))).status).toBe(200);
});

test("an old sheet keeps someone who has left, and does not list someone who joined later", async () => {
  const { admin, people, addSession, addPerson } = await school(server.url);
  const session = await addSession("2027-03-01");
  await admin.mark(session.id, marks(people, "present"));
  await admin.ok("PATCH", `enrollments/${people[0].enrollment.id}`, { endDate: "2027-03-05" });
  await addPerson("Zaid", { startDate: "2027-03-08" });
  const { records } = await admin.get(`sessions/${session.id}/attendance`);
  await admin.mark(session.id, records);
  expect(await statusesOn(admin, session.id)).toEqual(["present", null, null, null]);
});

test("people enrolled after a sheet was saved are unmarked, not absent", async () => {
  const { admin, session, people, addPerson } = await school(server.url);
  await admin.mark(session.id, marks(people, "present", "present", "present", "present"));
  await addPerson("Zaid", { startDate: TODAY });
  expect(await statusesOn(admin, session.id)).toEqual(["present", "present", "present", "present", null]);
  expect(await admin.get("reports/attendance")).toMatchObject({ rate: 100, absent: 0 });
});

test("sheets saved at the same moment leave counts that match the marks", async () => {
  const { admin, session, people } = await school(server.url);
  await Promise.all(
    people.map(({ id }, index) => admin.mark(session.id, [{ beneficiaryId: id, status: index ? "present" : "late" }])),
  );
  expect(await admin.get(`sessions/${session.id}`)).toMatchObject({ present: 3, late: 1, absent: 0 });
});
