import { idSchema } from "@rollbook/core/records/field";
import { all, is, isIn, related } from "@rollbook/core/records/filter";
import type { SqlRows } from "../database/sql-rows";

/** Those of the ids that are of an erased person, or of an enrollment or follow-up of theirs, even a deleted one. */
export async function erasedAmong(rows: SqlRows, ids: string[]): Promise<string[]> {
  const asked = isIn(
    "id",
    ids.filter((id) => idSchema.allows(id)),
  );
  const erased = is("erased", true);
  const theirs = all(asked, related("beneficiaryId", "beneficiaries", "id", erased));
  const found = await rows
    .from("beneficiaries", all(asked, erased))
    .select("id")
    .union(rows.from("enrollments", theirs).select("id"))
    .union(rows.from("tombstones", theirs).select("id"))
    .execute();
  return found.map(({ id }) => String(id));
}
