import { type CommandInput, type CommandName, isQueueable } from "@rollbook/core/commands/registry";
import { photoInput } from "@rollbook/core/photos/commands";
import { isProblem, Problem } from "@rollbook/core/problems/problem";
import { parse } from "@rollbook/core/records/schema";
import { ENVELOPE_FORMAT, type Envelope, type Outcome } from "@rollbook/core/sync/protocol";
import { clamp } from "es-toolkit";
import type { Caller } from "../access/caller";
import { writeAs } from "../commands/write";
import type { Sql } from "../database/database";
import { cleanPhoto } from "../photos/clean-photo";
import type { Services } from "../services";

/** Receipts are the author's own: another user's envelope of the same id is not a replay of it. */
async function findReceipts(sql: Sql, { orgId, userId }: Caller, ids: string[]): Promise<Outcome[]> {
  const receipts = await sql
    .selectFrom("receipts")
    .select("outcome")
    .where("orgId", "=", orgId)
    .where("userId", "=", userId)
    .where("id", "in", ids)
    .execute();
  return receipts.map(({ outcome }) => JSON.parse(outcome) as Outcome);
}

async function storeReceipt(sql: Sql, caller: Caller, outcome: Outcome): Promise<void> {
  const receipt = { ...caller, id: outcome.id, outcome: JSON.stringify(outcome) };
  await sql
    .insertInto("receipts")
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A queued photo is no more to be trusted than an upload. */
async function withCleanPhoto({ name, input }: Envelope): Promise<unknown> {
  if (name !== "beneficiaries.setPhoto") return input;
  const { id, jpeg } = parse(photoInput, input);
  return { id, jpeg: jpeg === null ? null : await cleanPhoto(Buffer.from(jpeg, "base64")) };
}

/** Runs an envelope at most once: its receipt is written in the same transaction as its effect. */
async function applyOnce(services: Services, caller: Caller, envelope: Envelope, madeAt: number): Promise<Outcome> {
  const { id, name, dependsOn } = envelope;
  try {
    const input = await withCleanPhoto(envelope);
    return await writeAs(services, caller, async ({ sql, organization, run }) => {
      const receipts = await findReceipts(sql, caller, [id, ...dependsOn]);
      const earlier = receipts.find((receipt) => receipt.id === id);
      if (earlier) return earlier;
      const applied = new Set(receipts.filter(({ status }) => status === "applied").map((receipt) => receipt.id));
      if (!dependsOn.every((dependency) => applied.has(dependency))) throw new Problem("dependency-refused");
      if (!isQueueable(name)) throw new Problem("unknown-format");
      const notice = await run(name, input as CommandInput<CommandName>, { commandId: id, madeAt, origin: "queue" });
      const outcome: Outcome = {
        id,
        status: "applied",
        version: organization.version,
        madeAt,
        ...(notice && { notice: notice.toJSON() }),
      };
      await storeReceipt(sql, caller, outcome);
      return outcome;
    });
  } catch (error) {
    if (!isProblem(error) || error.code === "not-a-member") throw error;
    const outcome: Outcome = { id, status: "refused", problem: error.toJSON() };
    await storeReceipt(services.database.sql, caller, outcome);
    return outcome;
  }
}

/** Applies a device's writes in order, each on its own, so a refusal holds up only what depends on it. */
export async function push(services: Services, caller: Caller, envelopes: Envelope[]): Promise<Outcome[]> {
  if (envelopes.some(({ format }) => format !== ENVELOPE_FORMAT)) throw new Problem("unknown-format");
  const arrival = services.now();
  const outcomes: Outcome[] = [];
  let previousMadeAt = 0;
  for (const envelope of envelopes) {
    const earliest = Math.min(arrival, Math.max(envelope.notBefore, previousMadeAt));
    const outcome = await applyOnce(
      services,
      caller,
      envelope,
      Math.round(clamp(arrival - envelope.ageMs, earliest, arrival)),
    );
    if (outcome.status === "applied") previousMadeAt = outcome.madeAt;
    outcomes.push(outcome);
  }
  return outcomes;
}
