import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import { pooled } from "@rollbook/core/reports/attendance";
import type { TargetsReport } from "@rollbook/core/reports/reach";
import { groupBy, sortBy } from "es-toolkit";
import type { Selection } from "./selection";
import { marksOn, whoAttended } from "./tally";

/** A target is for a whole project, so the start of the range, the center and the group do not narrow it. */
export async function reportTargets(selection: Selection): Promise<TargetsReport> {
  const { reader, ledger, place, to } = selection;
  const { member } = reader.actor;
  const visible = await reader.find("projects", place.projectId ? is("id", place.projectId) : EVERYTHING);
  const targeted = visible.filter(
    ({ targetReach, targetRate, status }) => (targetReach || targetRate) && (place.projectId || status !== "archived"),
  );
  if (targeted.length === 0) return { to, projects: [] };
  const projectIds = targeted.map(({ id }) => id);
  const pages = groupBy(await ledger(isIn("projectId", projectIds), { to }), ({ projectId }) => projectId);
  const projects = sortBy(targeted, ["name"]).map(({ id, name, targetReach = null, targetRate = null }) => {
    const own = pages[id] ?? [];
    return {
      projectId: id,
      name,
      reached: whoAttended(own).size,
      targetReach,
      rate: pooled(own.map(marksOn)).rate,
      targetRate,
      partial: !seesWholeOrganization(member) && !member.projectIds.includes(id),
    };
  });
  return { to, projects };
}
