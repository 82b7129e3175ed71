import { seesWholeOrganization } from "@rollbook/core/access/reach";
import type { Member } from "@rollbook/core/records/entities";
import { EVERYTHING, is, isIn, related, type Where } from "@rollbook/core/records/filter";

/** The centers at which a project works, or all of them while no project is chosen. */
export function centersOf(projectId: string | null | undefined): Where<"centers"> {
  return projectId ? related("id", "projectCenters", "centerId", is("projectId", projectId)) : EVERYTHING;
}

/** A member may know other centers too, but only by name. */
export function centersRunBy(member: Member): Where<"centers"> {
  return seesWholeOrganization(member) ? EVERYTHING : isIn("id", member.centerIds);
}
