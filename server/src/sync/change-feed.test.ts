import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";
import { openDatabase } from "../database/open";
import { createServer } from "../http/server";
import { clientFor, newAdmin } from "../testing/client";
import { openDevice } from "../testing/device";
import { addSite, marks, school } from "../testing/school";
import { testServer } from "../testing/test-server";

const server = testServer();
// Shorter than the polling interval, so only the socket can have brought the news.
const soon = (check) => vi.waitFor(check, { timeout: 20_000 });

async function listeningDevice(client) {
  const heard = [];
  const openSocket = (url) => new WebSocket(url).on("message", (message) => heard.push(String(message)));
  const { store } = await openDevice(client, { openSocket });
  onTestFinished(() => store.close());
  await soon(() => expect(heard).not.toEqual([]));
  // Lets the news of the setup pass, so that only what the test does next can start a sync.
  await setTimeout(300);
  await store.sync();
  return { store, heard };
}

test("another member's change arrives by itself, and the socket carries none of it", async () => {
  const { admin, center } = await school(server.url);
  const { store, heard } = await listeningDevice(admin);
  // On PostgreSQL the write goes through a second server.
  const second =
    "url" in server.location &&
    (await createServer({ database: await openDatabase(server.location), signUpOpen: true, now: () => server.now }));
  const url = second ? await second.listen({ host: "127.0.0.1", port: 0 }) : server.url;
  if (second) onTestFinished(() => second.close());
  await clientFor(url, admin.session, admin.orgId).ok("PATCH", `centers/${center.id}`, { name: "Renamed" });
  await soon(() => expect(store.get("centers", center.id).name).toBe("Renamed"));
  expect(new Set(heard)).toEqual(new Set(['{"type":"changed"}']));
});

test("a sheet wakes only the devices that hold its session, also after their scope has changed", async () => {
  const { admin, session, people, group } = await school(server.url);
  const south = await addSite(admin, "South", 0);
  const teachers = [];
  for (const { id } of [group, south.group]) teachers.push(await admin.invite({ role: "teacher", groupIds: [id] }));
  const [own, other] = await Promise.all(teachers.map(listeningDevice));
  const save = (status) => admin.ok("PUT", `sessions/${session.id}/attendance`, { records: marks(people, status) });
  const statusOn = ({ store }) => store.list("attendance")[0]?.status;

  const heardBefore = other.heard.length;
  for (const status of ["absent", "late"]) {
    await save(status);
    await soon(() => expect(statusOn(own)).toBe(status));
  }
  expect(other.heard).toHaveLength(heardBefore);

  await admin.ok("PATCH", `sessions/${session.id}`, { substituteStaffId: other.store.list("staff")[0].id });
  await soon(() => expect(statusOn(other)).toBe("late"));
  await save("excused");
  await soon(() => expect(statusOn(other)).toBe("excused"));
});

test("a revoked member's device finds out without asking", async () => {
  const admin = await newAdmin(server.url);
  const viewer = await admin.invite({ role: "viewer" });
  const { store } = await listeningDevice(viewer);
  await admin.ok("POST", `members/${viewer.member.id}/revoke`);
  await soon(() => expect(store.status.connection).toBe("revoked"));
});

test("a socket is closed unless it shows a member's token", async () => {
  const [admin, stranger] = [await newAdmin(server.url), await newAdmin(server.url)];
  for (const greeting of ["hello", JSON.stringify({ accessToken: stranger.session.accessToken })]) {
    const socket = new WebSocket(`${server.url.replace("http", "ws")}/orgs/${admin.orgId}/sync/changes`);
    await once(socket, "open");
    socket.send(greeting);
    expect((await once(socket, "close"))[0]).toBe(1008);
  }
});
