import { once } from "node:events";
import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";
import { clientFor, refusal } from "../testing/client";
import { openDevice } from "../testing/device";
import { marks, school, statusesOn } from "../testing/school";
import { PG_CTL } from "../testing/simulation/postgres-cluster";
import { simulate } from "../testing/simulation/simulate";
import { twoServers } from "../testing/simulation/two-servers";

const [FIRST, LAST] = (process.env.TWO_SERVER_SEEDS ?? "1-3").split("-").map(Number);

describe.runIf(process.env.TEST_ENGINE === "postgres" && PG_CTL)("two server processes on one PostgreSQL", () => {
  const servers = twoServers();
  const happened = {};

  test.each(range(FIRST, LAST + 1))("lose and double no write, through any faults (seed %i)", async (seed) => {
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(vi.useRealTimers);
    await simulate(servers, seed, (what) => {
      happened[what] = (happened[what] ?? 0) + 1;
    });
  });

  test("met kills and crashes in those runs", () => {
    if (process.env.TWO_SERVER_SEEDS) console.table(happened);
    expect(Object.keys(happened)).toEqual(expect.arrayContaining(["server killed", "PostgreSQL crashed"]));
  });

  test("say when the database is away, and save and pass on changes again once it is back", async () => {
    const [one, other] = servers.processes;
    const { admin, people, session } = await school(one.url);
    const device = await openDevice(admin);
    const socket = new WebSocket(`${other.url}/orgs/${admin.orgId}/sync/changes`);
    await once(socket, "open");
    socket.send(JSON.stringify(admin.session));
    await once(socket, "message");

    await servers.postgres.stop("fast");
    expect(refusal(await admin.send("GET", "/health"))).toBe("503 database-away");
    expect(refusal(await admin.mark(session.id, marks(people, "absent")))).toBe("503 database-away");
    await device.store.run("attendance.save", { sessionId: session.id, records: marks(people, "late") });
    await device.store.sync();
    expect(device.store.status).toMatchObject({ waiting: [{ name: "attendance.save" }], needsAttention: [] });
    expect(one.log.map((line) => JSON.parse(line).msg)).toContain("the database cannot be reached");

    const toldOfMissedChanges = once(socket, "message");
    await servers.postgres.start();
    await toldOfMissedChanges;
    await Promise.all([once(socket, "message"), device.store.sync()]);
    expect(await statusesOn(clientFor(other.url, admin.session, admin.orgId), session.id)).toEqual([
      "late",
      null,
      null,
      null,
    ]);
  });
});
