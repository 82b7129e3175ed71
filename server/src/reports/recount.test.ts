import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { EVERYTHING } from "@rollbook/core/records/filter";
import { groupBy, keyBy, sortBy } from "es-toolkit";
import { expect, test } from "vitest";
import { SqlRows } from "../database/sql-rows";
import { loadWithClients } from "../testing/invented";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
// Over 60,000 marks, so that whole-year reports take the path for many marks and the others that for few.
const SHAPE = { centers: 3, projects: 2, groupsPerCenter: 20, peoplePerGroup: 22, heldSessionsPerGroup: 50 };

test("the people at risk and reached equal a plain recount, for any reader and filter", async () => {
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
  await admin.ok("PATCH", `members/${viewer.member.id}`, { wholeOrganization: false, centerIds });
  const sessions = keyBy(await rows.find("sessions", EVERYTHING), ({ id }) => id);
  const marks = sortBy(await rows.find("attendance", EVERYTHING), ["startsAt"]);

  const year = { from: "2026-01-01", to: TODAY };
  for (const [client, filter, inScope = centerIds] of [
    [admin, year],
    [viewer, year],
    [admin, { from: "2027-02-01", to: "2027-02-28" }],
    [admin, { ...year, projectId: invented.structure.projects[1].id }],
    [coordinator, year, coordinator.member.centerIds],
  ]) {
    const counted = marks.filter(({ sessionId }) => {
      const { status, date, projectId, centerId } = sessions[sessionId];
      return (
        status === "held" &&
        filter.from <= date &&
        date <= filter.to &&
        projectId === (filter.projectId ?? projectId) &&
        inScope.includes(centerId)
      );
    });
    const people = Object.entries(groupBy(counted, (mark) => mark.beneficiaryId));
    const atRisk = people
      .filter(([, own]) => own.slice(-5).filter(({ status }) => status === "absent").length >= 3)
      .map(([id]) => id);
    const reached = people.filter(([, own]) => own.some(({ status }) => status === "present" || status === "late"));
    const query = new URLSearchParams(filter);
    expect(atRisk).not.toEqual([]);
    expect(
      new Set((await client.get(`reports/attendance?${query}`)).atRisk.map((person) => person.beneficiaryId)),
    ).toEqual(new Set(atRisk));
    expect((await client.get(`reports/reach?${query}`)).total).toBe(reached.length);
  }
});
