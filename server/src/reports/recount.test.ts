import { addDays } from "@rollbook/core/calendar/days";
import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { GENDERS, MARK_STATUSES } from "@rollbook/core/records/choices";
import { countBy, range, sortBy, sumBy, uniq } from "es-toolkit";
import { expect, test } from "vitest";
import { loadWithClients } from "../testing/invented";
import { randomEdit } from "../testing/random-edits";
import { everyRow, markFigures, recount, recountStaff } from "../testing/recount";
import { TODAY, testServer } from "../testing/test-server";
import { packLedger } from "./ledger/packer";

const server = testServer();
const SHAPE = { centers: 2, projects: 2, groupsPerCenter: 11, peoplePerGroup: 3, heldSessionsPerGroup: 6 };
const SEEDS = range(1, 1 + Number(process.env.REPORT_SEEDS ?? 1));
const ROUNDS = 6;
const FIELDS = { project: "projectId", center: "centerId", group: "groupId", activityType: "activityType" };

/** The edits that move a figure most: new marks, people who drift away or leave, and corrected profiles. */
async function editFigures(admin, random, rows) {
  const any = (entity, matches = () => true) =>
    random.pick(sortBy(rows[entity].filter(matches), ["version", "date", "code"]));
  const day = () => addDays(TODAY, -random.between(0, 50));
  const held = () => any("sessions", ({ status }) => status === "held");
  const { beneficiaryId } = any("attendance");
  for (const mark of rows.attendance.filter((row) => row.beneficiaryId === beneficiaryId))
    await admin.mark(mark.sessionId, [
      { beneficiaryId, status: random.pick(["absent", "absent", ...MARK_STATUSES, null]) },
    ]);
  await admin.send("PATCH", `enrollments/${any("enrollments").id}`, { endDate: day() });
  await admin.send("PATCH", `beneficiaries/${any("beneficiaries").id}`, {
    gender: random.pick(GENDERS),
    birthDate: random.pick([null, "1960", "2009-02-20"]),
  });
  await admin.send("PATCH", `sessions/${held().id}`, { date: day() });
  await admin.send("POST", `sessions/${held().id}/cancel`);
  await admin.send("POST", `sessions/${any("sessions", ({ status }) => status === "cancelled").id}/restore`);
  await admin.send("DELETE", `beneficiaries/${any("beneficiaries").id}`);
}

async function everyPage(ask, name, query, page = 1) {
  const { rows, total } = await ask(name, { ...query, page });
  return page * 50 < total ? [...rows, ...(await everyPage(ask, name, query, page + 1))] : rows;
}

async function checkAttendance(ask, { between, figures, everyone }, { from, to }) {
  const report = await ask("attendance", { unit: "week" });
  expect(report).toMatchObject(figures(between(from, to)));
  for (const period of [report.previous, ...report.trend.periods.flatMap((week) => [week, week.previous ?? week])])
    expect(period).toMatchObject(figures(between(period.from, period.to)));
  expect(sumBy(report.trend.periods, ({ present }) => present)).toBe(report.present);
  const atRisk = everyone.filter(({ deleted, recentAbsences }) => !deleted && recentAbsences >= 3);
  expect(new Map(report.atRisk.map((person) => [person.beneficiaryId, person.absences]))).toEqual(
    new Map(atRisk.map((person) => [person.id, person.recentAbsences])),
  );
  for (const by of ["project", "center", "group", "gender"]) {
    const { rows } = await ask("comparison", { by });
    expect(sumBy(rows, ({ absent }) => absent)).toBe(report.absent);
    for (const row of rows) {
      const ofGender = everyone.filter(({ gender }) => gender === row.key).flatMap(({ marks }) => marks);
      const inRow = (session) => between(from, to)(session) && (session[FIELDS[by]] ?? "none") === row.key;
      expect(row).toMatchObject(by === "gender" ? markFigures(ofGender) : figures(inRow));
    }
  }
  const sessions = await everyPage(ask, "sessions", {});
  expect(uniq(sessions.map(({ sessionId }) => sessionId))).toHaveLength(report.sessionsHeld);
  expect(sumBy(sessions, ({ late }) => late)).toBe(report.late);
  expect((await ask("sessions", { state: "notRecorded" })).total).toBe(report.sessionsNotRecorded);
  return atRisk.length;
}

async function checkPeople(ask, { counted, reached }, minimum, by) {
  const cellsOf = ({ cells }) => Object.fromEntries(cells.map(({ gender, band, count }) => [gender + band, count]));
  const expectReach = (reach, people) =>
    expect([reach.total, reach.new, reach.left, cellsOf(reach)]).toEqual([
      people.length,
      people.filter(({ isNew }) => isNew).length,
      people.filter(({ left }) => left).length,
      { ...countBy(people, ({ gender, band }) => gender + band) },
    ]);
  const counting = { ...minimum, bands: "ocha" };
  const report = await ask("reach", { ...counting, by });
  expectReach(report, reached);
  const keysOf = ({ attended }) => attended.map((mark) => mark[FIELDS[by]] ?? "none");
  expect(new Set(report.rows.map(({ key }) => key))).toEqual(new Set(reached.flatMap(keysOf)));
  for (const row of report.rows)
    expectReach(
      row,
      reached.filter((person) => keysOf(person).includes(row.key)),
    );
  for (const {
    key,
    cells: [{ gender, band, count }],
  } of report.rows.slice(0, 1)) {
    const { total, withheld } = await ask("people", { ...counting, who: "reached", by, key, gender, band });
    expect(total + withheld).toBe(count);
  }
  expect(await everyPage(ask, "people", counting)).toMatchObject(
    sortBy(counted, ["code"]).map(({ code, marks }) => ({ code, ...markFigures(marks) })),
  );
  return report;
}

test.each(SEEDS)(
  "every figure equals a plain recount after random edits, for any reader and filter (seed %i)",
  async (seed) => {
    const invented = inventOrganization(SHAPE, seed, server.now);
    const { teacher: _, ...readers } = await loadWithClients(server, invented);
    const { admin, viewer, coordinator } = readers;
    const { projects, centers, groups } = invented.structure;
    const random = seededRandom(seed + 500);
    const met = { atRisk: 0, left: 0, returning: 0 };
    let rows = await everyRow(server.database, admin.orgId);
    for (const round of range(ROUNDS)) {
      // So that the ledger lags by one round or by two.
      if (round % 2 === 0) await packLedger(server.database, admin.orgId);
      for (const _edit of range(2)) await editFigures(admin, random, rows);
      for (const _edit of range(6))
        await randomEdit(admin, random, server.now, [viewer.member.id, coordinator.member.id]);
      rows = await everyRow(server.database, admin.orgId);
      const dates = { from: addDays(TODAY, -random.between(20, 60)), to: addDays(TODAY, random.between(-15, 5)) };
      for (const client of [admin, random.pick(Object.values(readers).slice(1))]) {
        const places = [{ projectId: random.pick(projects).id }, { centerId: random.pick(centers).id }];
        const filter = { ...dates, ...random.pick([{}, {}, {}, ...places, { groupId: random.pick(groups).id }]) };
        const minimum = random.pick([{}, {}, { minRate: 75 }, { minSessions: 3 }]);
        const ask = (name, query) => client.get(`reports/${name}?${new URLSearchParams({ ...filter, ...query })}`);
        const expected = recount(rows, client.member.id, { ...filter, ...minimum });
        met.atRisk += await checkAttendance(ask, expected, dates);
        const reach = await checkPeople(ask, expected, minimum, random.pick(Object.keys(FIELDS)));
        met.left += reach.left;
        met.returning += reach.total - reach.new;
      }

      const query = new URLSearchParams(dates);
      const { staffIds, days, minutes } = recountStaff(rows, dates);
      expect(await admin.get(`reports/staff?${query}`)).toMatchObject({
        ...days,
        minutes,
        rows: { length: staffIds.length },
      });
      expect((await admin.get(`reports/attendance?${query}`)).staff).toEqual(days);
      const targets = (await admin.get(`reports/targets?${query}`)).projects;
      expect(targets).toHaveLength(projects.length);
      for (const { projectId, reached, rate } of targets) {
        const whole = recount(rows, admin.member.id, { from: "1900-01-01", to: dates.to, projectId });
        expect([reached, rate]).toEqual([
          whole.reached.length,
          markFigures(whole.everyone.flatMap(({ marks }) => marks)).rate,
        ]);
      }
    }
    expect(Math.min(...Object.values(met)), JSON.stringify(met)).toBeGreaterThan(0);
  },
);
