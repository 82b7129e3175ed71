import { uniq } from "es-toolkit/array";
import type { RowSource } from "../commands/tables";
import type { Member } from "../records/entities";
import { any, is, isIn } from "../records/filter";

/**
 * The records that a member's scope leads to through links, resolved to ids.
 * When it changes, the member's devices start from a fresh snapshot.
 */
export interface Reach {
  /** The member's own projects and centers, and those linked to them. */
  projectIds: string[];
  centerIds: string[];
  /** For a Teacher: groups taught, activities facilitated, and all groups whose roll they call. */
  taughtGroupIds: string[];
  activityIds: string[];
  groupIds: string[];
}

const NOWHERE: Reach = { projectIds: [], centerIds: [], taughtGroupIds: [], activityIds: [], groupIds: [] };

export function seesWholeOrganization({ role, wholeOrganization }: Member): boolean {
  return role === "admin" || (wholeOrganization && role !== "teacher");
}

function idSet(ids: (string | null)[]): string[] {
  return uniq(ids.filter((id) => id !== null)).sort();
}

async function teacherReach(member: Member, source: RowSource): Promise<Reach> {
  const [staff] = await source.find("staff", is("memberId", member.id));
  if (!staff) return NOWHERE;
  const taught = await source.find("groupTeachers", is("staffId", staff.id));
  const facilitated = await source.find("activities", is("facilitatorStaffId", staff.id));
  const places = [...taught, ...facilitated];
  return {
    projectIds: idSet(places.map((place) => place.projectId)),
    centerIds: idSet(places.map((place) => place.centerId)),
    taughtGroupIds: idSet(taught.map((link) => link.groupId)),
    activityIds: idSet(facilitated.map((activity) => activity.id)),
    groupIds: idSet(places.map((place) => place.groupId)),
  };
}

export async function resolveReach(member: Member, source: RowSource): Promise<Reach> {
  if (member.role === "teacher") return teacherReach(member, source);
  if (seesWholeOrganization(member)) return NOWHERE;
  const links = await source.find(
    "projectCenters",
    any(isIn("projectId", member.projectIds), isIn("centerId", member.centerIds)),
  );
  return {
    ...NOWHERE,
    projectIds: idSet([...member.projectIds, ...links.map((link) => link.projectId)]),
    centerIds: idSet([...member.centerIds, ...links.map((link) => link.centerId)]),
  };
}
