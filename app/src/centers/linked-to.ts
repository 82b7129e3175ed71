import { EVERYTHING, is, related, type Where } from "@rollbook/core/records/filter";

/** The centers at which a project works, or all of them while no project is chosen. */
export function centersOf(projectId: string | null | undefined): Where<"centers"> {
  return projectId ? related("id", "projectCenters", "centerId", is("projectId", projectId)) : EVERYTHING;
}
