import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { Row } from "@rollbook/core/records/entities";
import { joinedId } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import { EVERYTHING } from "@rollbook/core/records/filter";
import type { RosterStaff } from "@rollbook/core/rosters/roster";
import { compact, groupBy, isEqual, keyBy, pick, uniq } from "es-toolkit";
import { orderedIds } from "../database/ordered-ids";
import { Places } from "./places";
import type { Planning, PlanRow } from "./plan";
import { findWritable, onOneLine, Plan, RowFault } from "./plan";

/** Staff are found by their Rollbook id. An import adds centers to them, and never takes one away. */
export async function planStaff(planning: Planning): Promise<Plan> {
  const { source, actor, options, duplicateRows } = planning;
  const plan = new Plan();
  const newId = orderedIds();
  const places = await Places.load(planning, plan);
  const known = keyBy(await findWritable(planning, "staff"), ({ id }) => id);
  const links = groupBy(await source.find("staffCenters", EVERYTHING), ({ staffId }) => staffId);
  const centers = keyBy(await source.find("centers", actor.scope.centers.rows as Where<"centers">), ({ id }) => id);

  const planRow: PlanRow<RosterStaff> = (read) => {
    const before = known[read.id ?? ""];
    if (read.id && !before) throw new RowFault("id", "unknown-code");
    if (!before && duplicateRows.has(read.row)) throw new RowFault(null, "duplicate");
    const present = (links[before?.id ?? ""] ?? []).map(({ centerId }) => places.keyOf(centers[centerId]?.name ?? ""));
    const named = (read.centerNames ?? [])
      .filter((name) => !present.includes(places.keyOf(name)))
      .map((name) => places.centerId(name, "centerNames"));
    const centerIds = before || named.length > 0 ? uniq(named) : compact([places.usualCenterId]);
    if (!before && centerIds.length === 0 && !seesWholeOrganization(actor.member))
      throw new RowFault("centerNames", "center-needed");
    const jobRole = read.jobRole ?? before?.jobRole ?? options.jobRole;
    if (!jobRole) throw new RowFault("jobRole", "job-role-needed");

    const fresh = { id: newId(), version: 0, phone: null, email: null, memberId: null, active: true };
    const after = {
      ...(before ?? fresh),
      ...pick(read, ["phone", "email", "active"]),
      fullName: onOneLine(read.fullName, before?.fullName),
      jobRole,
    } as Row<"staff">;
    const changed = !isEqual(before, after);
    if (changed) plan.add("staff", { before, after });
    for (const centerId of centerIds)
      plan.add("staffCenters", {
        after: { id: joinedId(after.id, centerId), version: 0, staffId: after.id, centerId },
      });
    return before ? (changed || centerIds.length > 0 ? "updated" : "unchanged") : "added";
  };
  await plan.addRows(planning, async () => planRow);
  return plan;
}
