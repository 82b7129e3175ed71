import type { Problem } from "@rollbook/core/problems/problem";
import type { Envelope, Verdict } from "@rollbook/core/sync/protocol";
import type { Caller } from "../access/caller";
import type { Sql } from "../database/database";

/** Receipts are the author's own: another user's envelope of the same id is not a replay of it. */
export async function findReceipts(sql: Sql, { orgId, userId }: Caller, ids: string[]): Promise<Verdict[]> {
  if (ids.length === 0) return [];
  const receipts = await sql
    .selectFrom("receipts")
    .select("outcome")
    .where("orgId", "=", orgId)
    .where("userId", "=", userId)
    .where("id", "in", ids)
    .execute();
  return receipts.map(({ outcome }) => JSON.parse(outcome) as Verdict);
}

/** Call it under the organization's lock, so that two copies of one envelope cannot get different answers. */
export async function storeReceipt(sql: Sql, { orgId, userId }: Caller, verdict: Verdict): Promise<Verdict> {
  const outcome = JSON.stringify(verdict);
  await sql
    .insertInto("receipts")
    .values({ orgId, userId, id: verdict.id, outcome })
    .onConflict((conflict) => conflict.columns(["orgId", "userId", "id"]).doUpdateSet({ outcome }))
    .execute();
  return verdict;
}

/** The answer that an envelope already has. Only a refusal can be asked about again, by a higher attempt. */
export function earlierVerdict(receipts: Verdict[], { id, attempt = 0 }: Envelope): Verdict | undefined {
  return receipts.find((receipt) => receipt.id === id && (receipt.status !== "refused" || receipt.attempt >= attempt));
}

export function appliedVerdict(id: string, version: number, madeAt: number, notice: Problem | undefined): Verdict {
  return { id, status: "applied", version, madeAt, ...(notice && { notice: notice.toJSON() }) };
}
