import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { EVERYTHING, is } from "@rollbook/core/records/filter";
import { attendanceRate } from "@rollbook/core/reports/attendance";
import type { TargetsReport } from "@rollbook/core/reports/reach";
import { groupBy, sortBy } from "es-toolkit";
import type { Selection } from "./selection";
import { countAll, whereAttended } from "./tally";

/** A target is for a whole project, so the start of the range, the center and the group do not narrow it. */
export async function reportTargets(selection: Selection): Promise<TargetsReport> {
  const { reader, ledger, place, to } = selection;
  const { member } = reader.actor;
  const visible = await reader.find("projects", place.projectId ? is("id", place.projectId) : EVERYTHING);
  const targeted = visible.filter(
    ({ targetReach, targetRate, status }) => (targetReach || targetRate) && (place.projectId || status !== "archived"),
  );
  if (targeted.length === 0) return { to, projects: [] };
  const sheets = groupBy(await ledger.sheets(selection, { to }), ({ origin }) => origin.projectId);
  const projects = sortBy(targeted, ["name"]).map(({ id, name, targetReach = null, targetRate = null }) => {
    const attended = whereAttended(sheets[id] ?? [], ledger.personIds.length);
    return {
      projectId: id,
      name,
      reached: attended.filter(Boolean).length,
      targetReach,
      rate: attendanceRate(countAll(sheets[id] ?? [])),
      targetRate,
      partial: !seesWholeOrganization(member) && !member.projectIds.includes(id),
    };
  });
  return { to, projects };
}
