import { partition } from "es-toolkit/array";
import { expect, test } from "vitest";
import { addDays } from "../calendar/days";
import { is } from "../records/filter";
import { MemoryOrganization } from "../store/memory-store";
import { allRows, inventOrganization, SHAPES } from "./generate";

const NOW = Date.parse("2027-03-10T09:00:00Z");
const TINY = { centers: 2, projects: 2, groupsPerCenter: 12, peoplePerGroup: 2, heldSessionsPerGroup: 3 };

test("a seed decides the data", () => {
  const rowsOf = (seed) => allRows(inventOrganization(TINY, seed, NOW));
  expect(rowsOf(1)).toEqual(rowsOf(1));
  expect(rowsOf(1).beneficiaries).not.toEqual(rowsOf(2).beneficiaries);
});

test("the small workload has its stated size, and one of everything that a term brings", () => {
  const { centers, groups, beneficiaries, sessions, attendance, enrollments } = allRows(
    inventOrganization(SHAPES.small, 1, NOW),
  );
  const held = sessions.filter(({ status, groupId }) => status === "held" && groupId);
  const distribution = sessions.find(({ status, groupId }) => status === "held" && !groupId);
  const [served, marks] = partition(attendance, ({ sessionId }) => sessionId === distribution.id);
  expect([centers, groups, beneficiaries, held, marks].map((rows) => rows.length)).toEqual([
    4, 80, 2000, 4000, 100_000,
  ]);
  expect(served).toHaveLength(distribution.present);
  expect(sessions.filter(({ substituteStaffId }) => substituteStaffId)).toHaveLength(1);
  const isStillEnrolled = ({ beneficiaryId }) =>
    enrollments.some((row) => row.beneficiaryId === beneficiaryId && !row.endDate);
  expect(enrollments.filter(({ endReason }) => endReason).map(isStillEnrolled)).toEqual([true, false]);
});

test("every role has a session on each day of the coming week, and every record passes the rules", async () => {
  const invented = inventOrganization(TINY, 1, NOW);
  const organization = new MemoryOrganization(invented.organization, () => NOW, allRows(invented));
  for (const { id } of invented.structure.members) {
    const store = await organization.openStore(id);
    for (let day = 0; day < 7; day++)
      expect(store.list("sessions", is("date", addDays("2027-03-10", day)))).not.toEqual([]);
    await store.close();
  }
  const admin = await organization.openStore(invented.structure.members[0].id);
  for (const collection of [
    "projects",
    "staff",
    "groups",
    "beneficiaries",
    "enrollments",
    "programs",
    "activities",
    "sessions",
  ]) {
    for (const record of admin.list(collection)) await admin.save(collection, record.id, record);
  }
});
