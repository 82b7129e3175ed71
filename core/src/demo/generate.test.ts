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

test("the small workload has its stated size", () => {
  const { centers, groups, beneficiaries, sessions, attendance } = allRows(inventOrganization(SHAPES.small, 1, NOW));
  const held = sessions.filter(({ status }) => status === "held");
  expect([centers, groups, beneficiaries, held, attendance].map((rows) => rows.length)).toEqual([
    4, 80, 2000, 4000, 100_000,
  ]);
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
