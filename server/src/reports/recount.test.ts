import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { EVERYTHING, is, not } from "@rollbook/core/records/filter";
import { countBy, groupBy, keyBy, sortBy } from "es-toolkit";
import { expect, test } from "vitest";
import { SqlRows } from "../database/sql-rows";
import { loadWithClients } from "../testing/invented";
import { TODAY, testServer } from "../testing/test-server";
import { FEW_MARKS } from "./selection";

const server = testServer();
// One center holds just over `FEW_MARKS` marks, so that a filter and a scope each meet both paths and leave marks out.
const SHAPE = { centers: 2, projects: 2, groupsPerCenter: 50, peoplePerGroup: 25, heldSessionsPerGroup: 50 };

test("a report equals a plain recount, for any reader and filter, over few marks or many", async () => {
  const invented = inventOrganization(SHAPE, 7, server.now);
  const { admin, coordinator, viewer } = await loadWithClients(server, invented);
  const rows = new SqlRows(server.database, admin.orgId);
  const random = seededRandom(7);
  const recent = (await rows.find("sessions", EVERYTHING)).filter(
    ({ status, date }) => status === "held" && date > "2027-02-01",
  );
  for (let count = 0; count < 40; count++)
    await admin.ok("POST", `sessions/${random.pick(sortBy(recent, ["id"])).id}/cancel`);
  const centerIds = invented.structure.centers.map(({ id }) => id);
  const [ownCenterId] = coordinator.member.centerIds;
  // People of the other center visit this one, so that their marks lie on both sides of a filter or a scope.
  const visited = recent.find(({ centerId }) => centerId === ownCenterId);
  const visitors = (await rows.find("beneficiaries", not(is("centerId", ownCenterId)))).slice(0, 10);
  for (const { id } of visitors)
    await admin.create("enrollments", { beneficiaryId: id, groupId: visited.groupId, startDate: "2027-01-01" });
  const records = visitors.map(({ id }) => ({ beneficiaryId: id, status: "absent" }));
  for (const { id, status, date } of await rows.find("sessions", is("groupId", visited.groupId)))
    if (status === "held" && date > "2027-01-01") await admin.ok("PUT", `sessions/${id}/attendance`, { records });
  await admin.ok("PATCH", `members/${viewer.member.id}`, { wholeOrganization: false, centerIds });
  const sessions = keyBy(await rows.find("sessions", EVERYTHING), ({ id }) => id);
  const marks = sortBy(await rows.find("attendance", EVERYTHING), ["startsAt", "sessionId"]);

  const year = { from: "2026-01-01", to: TODAY };
  const month = { from: "2027-02-01", to: "2027-02-28" };
  for (const [amount, client, filter, inScope = centerIds] of [
    ["many", admin, year],
    ["many", admin, { ...year, centerId: ownCenterId }],
    ["many", viewer, year],
    ["many", coordinator, year, [ownCenterId]],
    ["few", admin, month],
    ["few", admin, { ...month, projectId: invented.structure.projects[1].id }],
    ["few", coordinator, month, [ownCenterId]],
  ]) {
    const counted = marks.filter(({ sessionId }) => {
      const { status, date, projectId, centerId } = sessions[sessionId];
      return (
        status === "held" &&
        filter.from <= date &&
        date <= filter.to &&
        projectId === (filter.projectId ?? projectId) &&
        centerId === (filter.centerId ?? centerId) &&
        inScope.includes(centerId)
      );
    });
    expect(counted.length > FEW_MARKS ? "many" : "few").toBe(amount);
    const people = Object.entries(groupBy(counted, (mark) => mark.beneficiaryId));
    const atRisk = people
      .map(([id, own]) => [id, own.slice(-5).filter(({ status }) => status === "absent").length])
      .filter(([, absences]) => absences >= 3);
    const reached = people.filter(([, own]) => own.some(({ status }) => status === "present" || status === "late"));
    const query = new URLSearchParams(filter);
    const report = await client.get(`reports/attendance?${query}`);
    expect(atRisk).not.toEqual([]);
    expect(report).toMatchObject(countBy(counted, ({ status }) => status));
    expect(new Map(report.atRisk.map((person) => [person.beneficiaryId, person.absences]))).toEqual(new Map(atRisk));
    expect((await client.get(`reports/reach?${query}`)).total).toBe(reached.length);
  }
});
