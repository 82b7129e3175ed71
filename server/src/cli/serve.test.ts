import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { describe, expect, test } from "vitest";
import WebSocket from "ws";
import { newAdmin, refusal } from "../testing/client";
import { newFolder, started } from "../testing/command";
import { openDevice } from "../testing/device";
import { marks, school, statusesOn } from "../testing/school";

/** Runs a program with a disk of 16 MB at `folder`, which no other process sees. Only Linux can. */
const onSmallDisk = (folder) => [
  "unshare",
  "--map-root-user",
  "--mount",
  "sh",
  "-c",
  'mount -t tmpfs -o size=16m none "$0" && exec "$@"',
  folder,
];
const CAN_MOUNT = spawnSync("env", [...onSmallDisk(tmpdir()), "true"]).status === 0;

describe.runIf(process.env.TEST_ENGINE === "sqlite")("a server", () => {
  test("that is told to stop finishes the request under way, closes its database, and has logged no one's data", async () => {
    const data = newFolder();
    const server = await started(["serve", "--data", data, "--log-level", "debug"], { keepLog: true });
    const admin = await newAdmin(server.url);
    await admin.send("GET", "beneficiaries?name=Haddad");
    await admin.send("GET", "/Haddad");
    const silentPhone = new WebSocket(`${server.url}/orgs/${admin.orgId}/sync/changes`);
    await once(silentPhone, "open");
    silentPhone.pause();
    const slow = request(`${server.url}/orgs/${admin.orgId}/beneficiaries/${crypto.randomUUID()}`, {
      method: "PUT",
      headers: {
        authorization: `Bearer ${admin.session.accessToken}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(slow, "continue");

    const stopped = server.stop();
    await expect.poll(() => server.log.join(), { timeout: 60_000 }).toContain("stopping");
    process.kill(server.pid, "SIGINT");
    const [reply] = await once(slow.end(JSON.stringify({ firstName: "Haddad", consent: true })), "response");
    expect([reply.statusCode, await stopped]).toEqual([200, 0]);
    expect(readdirSync(data)).toEqual(["rollbook.sqlite"]);

    const lines = server.log.map((line) => JSON.parse(line));
    expect(lines.slice(-2)).toMatchObject([
      { level: "debug", req: { method: "PUT", route: "/orgs/:org/beneficiaries/:id" }, status: 200 },
      { level: "info", msg: "stopped" },
    ]);
    expect(server.log.join()).not.toMatch(/Haddad|example\.org|Bearer/);
  });

  test.runIf(CAN_MOUNT)(
    "on a full disk says so, goes on reading, and saves the waiting work once there is room",
    async () => {
      const data = newFolder();
      const server = await started(["serve", "--data", data], { within: onSmallDisk(data), keepLog: true });
      const { admin, people, addSession } = await school(server.url);
      const session = await addSession("2026-06-01");
      const device = await openDevice(admin);
      const filler = `/proc/${server.pid}/root${data}/filler`;
      expect(() => writeFileSync(filler, Buffer.alloc(20e6, 1))).toThrow("ENOSPC");

      // The write-ahead log may have room of its own left.
      const write = () =>
        admin.tryCreate("beneficiaries", { firstName: "More", consent: true, notes: "x".repeat(1000) });
      let reply = await write();
      while (reply.status === 200) reply = await write();
      expect([reply, ...(await Promise.all([write(), write()]))].map(refusal)).toEqual(Array(3).fill("507 disk-full"));
      await device.store.run("attendance.save", { sessionId: session.id, records: marks(people, "late") });
      await device.store.sync();
      expect(device.store.status).toMatchObject({
        waiting: [{ name: "attendance.save" }],
        needsAttention: [],
        serverDiskFull: true,
      });
      expect(await admin.get("reports/reach?from=2026-06-01&to=2026-06-30")).toMatchObject({ total: 0 });
      expect(JSON.parse(server.log[0]).msg).toBe("the database's disk is full");

      rmSync(filler);
      await device.store.sync();
      expect(await statusesOn(admin, session.id)).toEqual(["late", null, null, null]);
    },
  );
});
