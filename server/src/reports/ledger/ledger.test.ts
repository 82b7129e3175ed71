import { randomUUID } from "node:crypto";
import { range, sumBy } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import { marks, school } from "../../testing/school";
import { testServer } from "../../testing/test-server";
import { tallyPeople } from "../tally";
import { amend } from "./changes";
import { LedgerPacker, packLedger } from "./packer";

const server = testServer();
const storedPages = ({ orgId }) =>
  server.database.sql.selectFrom("ledgerPages").selectAll().where("orgId", "=", orgId).execute();

test("a report is the same before and after each change is packed", async () => {
  const { admin, people, addSession } = await school(server.url);
  const [first, second] = [await addSession("2027-03-01"), await addSession("2027-03-02")];
  const expectReach = async (total) => {
    const reach = async () => (await admin.get("reports/reach?from=2027-03-01&to=2027-03-05")).total;
    expect(await reach()).toBe(total);
    await Promise.all([packLedger(server.database, admin.orgId), packLedger(server.database, admin.orgId)]);
    expect(await reach()).toBe(total);
  };
  await admin.mark(first.id, marks(people, "present", "absent"));
  await admin.mark(second.id, marks(people, "absent", "absent", "late"));
  await expectReach(2);
  await admin.mark(first.id, marks(people, "present", "late"));
  await expectReach(3);
  await admin.ok("PATCH", `sessions/${second.id}`, { date: "2027-03-06" });
  await expectReach(2);
  await admin.mark(first.id, marks(people, null, null));
  await admin.ok("DELETE", `sessions/${first.id}`);
  await expectReach(0);
  expect(await storedPages(admin)).toMatchObject([{ startDate: "2027-03-06", endDate: "2027-03-06" }]);
  await admin.ok("POST", `sessions/${second.id}/cancel`);
  await expectReach(0);
  expect(await storedPages(admin)).toEqual([]);
});

test("a saved sheet is packed a while later", async () => {
  const logFault = vi.fn();
  const packer = new LedgerPacker(server.database, logFault, 10);
  onTestFinished(() => packer.stop());
  const { admin, people, session } = await school(server.url);
  await admin.mark(session.id, marks(people, "present"));
  await expect
    .poll(() => storedPages(admin), { timeout: 10_000 })
    .toMatchObject([{ people: JSON.stringify([people[0].id]) }]);
  expect(logFault).not.toHaveBeenCalled();
});

test("an activity to which other people come each time takes room in proportion to its marks", () => {
  const written = range(100).map(() => ({
    ...{ id: randomUUID(), date: "2027-03-01", startTime: "09:00", endTime: "10:00", activityId: "distribution" },
    marks: range(50)
      .map(() => `${randomUUID()} late`)
      .join(),
  }));
  const pages = amend([], { written, outdated: written });
  expect(sumBy(pages, ({ sheets }) => sheets.join().length)).toBeLessThan(5000 * 5);
  expect([...tallyPeople(pages).values()].map(({ late }) => late)).toEqual(Array(5000).fill(1));
});

test("a packer that is stopped before a queued packing begins leaves the database alone", async () => {
  const logFault = vi.fn();
  const { admin, people, session } = await school(server.url);
  await admin.mark(session.id, marks(people, "present"));
  const packer = new LedgerPacker(server.database, logFault);
  packer.packNow(admin.orgId);
  await packer.stop();
  expect(await storedPages(admin)).toEqual([]);
  expect(logFault).not.toHaveBeenCalled();
});
