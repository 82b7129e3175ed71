import { expect } from "vitest";
import { contentsOf, openDevice } from "../device";

/** The values that an audit entry wrote, or tried to. */
function writtenBy({ entity, changes }) {
  return Object.values(changes).map((change) => (entity === "attendance" ? change.after?.note : change[1]));
}

/** Throws unless every device equals a fresh sync, every write is accounted for once, and each mark is the one made last. */
export async function checkOutcome({ database }, orgId, devices, { tokens, declined }, count) {
  const table = (name) => database.sql.selectFrom(name).selectAll().where("orgId", "=", orgId).execute();
  for (const device of devices) {
    if (device.wiped) expect(await device.storage.keys(""), "a revoked device is empty").toEqual([]);
    else
      expect(contentsOf(device.store), "a device equals a fresh sync").toEqual(
        contentsOf((await openDevice(device.client)).store),
      );
  }

  const entries = (await table("audit")).map((entry) => ({ ...entry, changes: JSON.parse(entry.changes) }));
  // A merge writes again what others wrote before.
  const merges = new Set(entries.filter(({ changes }) => changes.mergedInto).map(({ version }) => version));
  const audit = entries.filter(({ version }) => !merges.has(version));
  const held = await table("heldWrites");
  for (const [token, device] of tokens) {
    const carries = (text) => text.includes(`"${token}"`);
    // A later change of status keeps a mark's note, and so repeats the token as its old value too.
    const applied = audit.filter(
      (entry) =>
        writtenBy(entry).includes(token) && !Object.values(entry.changes).some(({ before }) => before?.note === token),
    );
    const attention = device.wiped
      ? []
      : device.store.status.needsAttention.filter(({ input }) => carries(JSON.stringify(input)));
    const leftOut = device.leftOut.has(token) || attention[0]?.problem.code === "marks-left-out";
    const places = [
      ...applied.map(() => "applied"),
      ...held.filter(({ input }) => carries(input)).map(() => "waiting for approval"),
      ...attention.filter(() => !leftOut).map(() => "needs attention"),
    ];
    if (places.length === 0 && (leftOut || (device.wiped && declined.some(carries))))
      places.push(leftOut ? "left out, with a notice" : "declined");
    expect(places, `write ${token} is accounted for once`).toHaveLength(1);
    count(places[0]);
  }

  for (const { sessionId, beneficiaryId, recordedAt } of await table("attendance")) {
    const later = audit.filter(
      ({ entityId, changes, madeAt }) => entityId === sessionId && changes[beneficiaryId] && madeAt > recordedAt,
    );
    expect(later, "the mark made last wins").toEqual([]);
  }
}
