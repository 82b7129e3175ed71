import type { Transaction } from "../commands/transaction";
import { type FieldErrors, invalid } from "../problems/problem";
import { joinedId } from "../records/entities";
import { all, is } from "../records/filter";
import { setJoins } from "../records/set-joins";

/** Sets a project's centers, or a center's projects: two views of the same links. */
export async function setCenterLinks(
  transaction: Transaction,
  ownField: "projectId" | "centerId",
  ownId: string,
  otherIds: string[],
): Promise<void> {
  const wanted = otherIds.map((otherId) => {
    const [projectId, centerId] = ownField === "projectId" ? [ownId, otherId] : [otherId, ownId];
    return { id: joinedId(projectId, centerId), version: 0, projectId, centerId };
  });
  for (const link of await setJoins(transaction, "projectCenters", is(ownField, ownId), wanted)) {
    const atLink = all(is("projectId", link.projectId), is("centerId", link.centerId));
    if ((await transaction.exists("groups", atLink)) || (await transaction.exists("activities", atLink))) {
      throw invalid(ownField === "projectId" ? "centerIds" : "projectIds", "link-in-use");
    }
  }
}

export async function checkCenterIsLinked(
  transaction: Transaction,
  { projectId, centerId }: { projectId?: string; centerId?: string },
  errors: FieldErrors,
): Promise<void> {
  if (!projectId || !centerId || (await transaction.get("projectCenters", joinedId(projectId, centerId)))) return;
  errors.add("centerId", "center-not-linked");
}
