import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { readAs } from "../access/caller";
import { marks, school } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";
import { createLedgers } from "./ledgers";

const server = testServer();

async function snapshotOf({ session, orgId }) {
  const services = { database: server.database, now: () => server.now };
  const { reader, organization } = await readAs(services, { userId: session.user.id, orgId });
  return { reader, version: organization.version, epoch: organization.epoch };
}

test("a ledger fetches a day again only when it has changed, or when the snapshot is older than its copy", async () => {
  const { admin, people, addSession } = await school(server.url);
  const sessions = [];
  for (const date of ["2027-03-01", "2027-03-02", "2027-03-02"]) {
    sessions.push(await addSession(date));
    await admin.mark(sessions.at(-1).id, marks(people, "present"));
  }
  const first = await snapshotOf(admin);
  const ledger = createLedgers()(first.reader, first.epoch);
  const fetch = vi.spyOn(ledger, "fetch");
  const daysFetched = async (snapshot) => {
    fetch.mockClear();
    await ledger.sheets(snapshot ?? (await snapshotOf(admin)), { to: TODAY });
    return fetch.mock.calls.flatMap(([, dates]) => dates);
  };
  expect(await daysFetched()).toEqual(["2027-03-01", "2027-03-02"]);
  await admin.create("centers", { name: "Unrelated" });
  expect(await daysFetched()).toEqual([]);
  await admin.mark(sessions[0].id, marks(people, "late"));
  expect(await daysFetched()).toEqual(["2027-03-01"]);
  expect(await daysFetched(first)).toEqual(["2027-03-01"]);
  await daysFetched();
  await admin.ok("PATCH", `sessions/${sessions[1].id}`, { date: "2027-03-03" });
  expect(await daysFetched()).toEqual(["2027-03-02", "2027-03-03"]);
});

test("a ledger is shared only within one scope and one epoch", async () => {
  const { admin, center, session, people } = await school(server.url);
  await admin.mark(session.id, marks(people, "present"));
  const ledgerFor = createLedgers();
  const own = await snapshotOf(admin);
  const ledger = ledgerFor(own.reader, own.epoch);
  await ledger.sheets(own, { to: TODAY });
  const viewer = await snapshotOf(await admin.invite({ role: "viewer", wholeOrganization: true }));
  const coordinator = await snapshotOf(await admin.invite({ role: "coordinator", centerIds: [center.id] }));
  const stranger = await snapshotOf((await school(server.url)).admin);
  expect(ledgerFor(viewer.reader, own.epoch)).toBe(ledger);
  expect(ledgerFor(coordinator.reader, own.epoch)).not.toBe(ledger);
  expect(ledgerFor(stranger.reader, own.epoch)).not.toBe(ledger);
  expect(ledgerFor(own.reader, randomUUID())).not.toBe(ledger);
});
