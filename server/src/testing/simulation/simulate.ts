import { inventOrganization } from "@rollbook/core/demo/generate";
import { seededRandom } from "@rollbook/core/demo/random";
import { isProblem } from "@rollbook/core/problems/problem";
import { expect, vi } from "vitest";
import { openDevice } from "../device";
import { loadWithClients } from "../invented";
import { randomEdit } from "../random-edits";
import { DAY, MINUTE, travel } from "../test-server";
import { faultyNetwork, killedDuring } from "./faults";
import { checkOutcome } from "./verdict";
import { randomWrite } from "./writes";

const SHAPE = { centers: 2, projects: 2, groupsPerCenter: 2, peoplePerGroup: 3, heldSessionsPerGroup: 2 };
const STEPS = 70;

/** Five devices work through a bad network while an Admin changes things around them. `count` hears of each thing that happened. */
export async function simulate(server, seed, count = () => {}) {
  const random = seededRandom(seed + 70_000);
  const { admin, ...clients } = await loadWithClients(server, inventOrganization(SHAPE, seed + 100_000, server.now));
  const network = faultyNetwork(random, count);
  const ledger = { tokens: new Map(), declined: [] };
  const devices = [];
  for (const client of [clients.teacher, clients.teacher, clients.coordinator, clients.project_manager, admin]) {
    const skew = random.pick([0, 0, 3 * MINUTE, -2 * DAY, 1000 * DAY]);
    vi.setSystemTime(server.now + skew);
    devices.push(Object.assign(await openDevice(await client.onAnotherDevice()), { skew, leftOut: new Set() }));
  }

  /** Syncs as the app does: it signs in again when it has to, and gives up an organization that it has lost. */
  async function sync(device, send) {
    vi.setSystemTime(server.now + device.skew);
    device.network = send;
    if (!device.revoked) await device.store.sync();
    const { connection, needsAttention } = device.store.status;
    for (const { problem, input } of needsAttention)
      if (problem.code === "marks-left-out") device.leftOut.add(input.records[0].note);
    device.revoked ||= connection === "revoked";
    const ending = device.revoked
      ? await device.backend.surrenderStore(device.place).catch((error) => error.code)
      : connection;
    device.wiped = typeof ending === "number";
    if (ending === "signed-out") Object.assign(device.client.session, (await device.client.onAnotherDevice()).session);
  }

  async function write(device) {
    const token = `token-${ledger.tokens.size}`;
    if (device.revoked) return;
    try {
      const writing = randomWrite(device.store, random, token);
      if (writing) await writing.then(() => ledger.tokens.set(token, device));
    } catch (error) {
      if (!isProblem(error)) throw error;
    }
  }

  async function decide() {
    const { items } = await admin.get("approvals");
    const chosen = items.slice(0, random.between(0, items.length));
    const decision = random.pick(["approve", "approve", "decline"]);
    const reply = await admin.ok("POST", `approvals/${decision}`, { ids: chosen.map(({ id }) => id) });
    for (const [index, { problem, notice }] of reply.items.entries()) {
      const { input } = chosen[index];
      if (!problem) count(decision);
      if (decision === "decline") ledger.declined.push(JSON.stringify(input));
      if (notice) for (const device of devices) device.leftOut.add(input.records[0].note);
    }
  }

  /** The user saves again while each of the first requests is under way. */
  function writeWhileSyncing(device) {
    let left = 2;
    return sync(device, async (...request) => {
      if (left-- > 0) await write(device);
      return network.send(...request);
    });
  }

  /** The server goes down over the first request that follows a write. */
  async function syncInterrupted(device) {
    await write(device);
    let interruption;
    await sync(device, (...request) => {
      if (interruption) return fetch(...request);
      interruption = server.interrupt(() => fetch(...request), random);
      return interruption.then(() => Promise.reject(new TypeError("Network request failed")));
    });
    if (interruption) count(await interruption);
  }

  const memberIds = [clients.coordinator, clients.project_manager].map(({ member }) => member.id);
  const steps = [
    [24, write],
    [14, (device) => sync(device, network.send)],
    [3, writeWhileSyncing],
    [
      3,
      (device) =>
        device.revoked || killedDuring(device, random, () => sync(device, network.send)).then(() => count("killed")),
    ],
    [2, () => network.deliverDelayed(2)],
    [2, (device) => (device.skew += random.pick([-9 * DAY, -MINUTE, 60 * MINUTE, 400 * DAY]))],
    [5, async () => expect((await randomEdit(admin, random, server.now, memberIds)).status).toBeLessThan(500)],
    [
      2,
      () =>
        admin
          .ok("PATCH", `members/${random.pick(memberIds)}`, { projectIds: [], centerIds: [] })
          .then(() => count("scope changed")),
    ],
    [2, () => travel(server, server.now + random.between(1, 9) * DAY, admin)],
    [2, decide],
    [
      1,
      () =>
        random.fraction() < 0.5 &&
        admin.ok("POST", `members/${random.pick(devices.slice(0, 4)).client.member.id}/revoke`),
    ],
    [
      1,
      async ({ store, revoked }) => {
        const refused = store.status.needsAttention.find(({ problem }) => problem.code !== "marks-left-out");
        if (refused && !revoked) await store.resend(refused.id);
      },
    ],
  ].flatMap(([weight, step]) => Array(weight).fill(step));

  const interruptedStep = random.between(0, STEPS - 1);
  for (let step = 0; step < STEPS; step++) {
    server.now += random.between(1, 20) * 1000;
    const device = random.pick(devices.filter(({ wiped }) => !wiped));
    vi.setSystemTime(server.now + device.skew);
    await (step === interruptedStep ? syncInterrupted : random.pick(steps))(device);
  }

  for (let pass = 0; pass < 3; pass++) {
    for (const device of devices.filter(({ wiped }) => !wiped)) await sync(device, fetch);
    await network.deliverDelayed();
  }
  for (const device of devices) {
    if (device.wiped) count("wiped");
    else await device.restart();
  }
  await checkOutcome(server, admin.orgId, devices, ledger, count);
}
