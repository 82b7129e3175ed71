import type { SheetAudit } from "@rollbook/core/attendance/commands";
import { ABOUT_PEOPLE, personalFields } from "@rollbook/core/erasure/personal-fields";
import { describedBy, withoutErased } from "@rollbook/core/erasure/writes";
import { Problem } from "@rollbook/core/problems/problem";
import type { EntityName } from "@rollbook/core/records/entities";
import { all, any, type Filter, is, isIn } from "@rollbook/core/records/filter";
import { mapValues, omit } from "es-toolkit";
import type { SqlRows } from "../database/sql-rows";
import { storeReceipt } from "../sync/receipts";
import { erasedAmong } from "./erased-among";

async function rewriteAudit<Changes>(
  rows: SqlRows,
  filter: Filter,
  rewrite: (changes: Changes, entity: EntityName) => object,
): Promise<void> {
  const { sql } = rows.connection;
  const entries = sql.selectFrom("audit").select(["id", "entity", "changes"]);
  for (const entry of await entries.where(rows.condition("audit", filter, "probe")).execute()) {
    const changes = JSON.stringify(rewrite(JSON.parse(entry.changes), entry.entity as EntityName));
    if (changes !== entry.changes)
      await sql
        .updateTable("audit")
        .set({ changes })
        .where("orgId", "=", rows.orgId)
        .where("id", "=", entry.id)
        .execute();
  }
}

/** The log keeps who did what and when, and loses the values. */
async function clearAudit(rows: SqlRows, personIds: string[]): Promise<void> {
  await rewriteAudit<Record<string, unknown>>(rows, isIn("recordId", personIds), (changes, entity) =>
    ABOUT_PEOPLE.includes(entity) ? omit(changes, personalFields(entity)) : changes,
  );
  // A mark that was removed, or merged away, has left a tombstone.
  const theirs = isIn("beneficiaryId", personIds);
  const sheets = [
    ...(await rows.find("attendance", theirs)),
    ...(await rows
      .from("tombstones", all(is("entity", "attendance"), theirs))
      .select("sessionId")
      .execute()),
  ];
  const sessionIds = sheets.map(({ sessionId }) => String(sessionId));
  await rewriteAudit<SheetAudit>(rows, isIn("recordId", sessionIds), (sheet) =>
    mapValues(sheet, (change, personId) => {
      if (!personIds.includes(personId)) return change;
      const [before, after] = [change.before, change.after].map((mark) => mark && { status: mark.status, note: null });
      return { ...change, before, after };
    }),
  );
}

async function clearHeldWrites(rows: SqlRows): Promise<void> {
  const { sql } = rows.connection;
  const stored = await sql.selectFrom("heldWrites").selectAll().where("orgId", "=", rows.orgId).execute();
  const writes = stored.map((held) => ({ ...held, input: JSON.parse(held.input) }));
  const erasedIds = await erasedAmong(rows, writes.flatMap(describedBy));
  for (const held of writes) {
    const input = withoutErased(held, erasedIds);
    if (input === held.input) continue;
    const itself = rows.condition("heldWrites", is("id", held.id), "probe");
    if (input)
      await sql
        .updateTable("heldWrites")
        .set({ input: JSON.stringify(input) })
        .where(itself)
        .execute();
    else {
      await sql.deleteFrom("heldWrites").where(itself).execute();
      const problem = new Problem("person-erased").toJSON();
      await storeReceipt(sql, held, { id: held.envelopeId, status: "refused", attempt: held.attempt, problem });
    }
  }
}

/** Clears what the server's own tables say of someone whose rows were just erased. */
export async function clearTraces(rows: SqlRows, personId: string): Promise<void> {
  const records = await rows.find("beneficiaries", any(is("id", personId), is("mergedInto", personId)));
  await clearAudit(
    rows,
    records.map(({ id }) => id),
  );
  await clearHeldWrites(rows);
}
