import { sortBy, uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import type { Day } from "../calendar/days";
import { addDays } from "../calendar/days";
import type { RowSource } from "../commands/tables";
import type { Member, Row } from "../records/entities";
import { all, any, atLeast, is, isIn } from "../records/filter";
import { HISTORY_DAYS } from "../sync/protocol";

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
  /** The sessions at which a Teacher stands in, for as long as a device holds them. */
  covers: Cover[];
}

type Cover = Pick<Row<"sessions">, "id" | "date" | "groupId" | "activityId">;

const NOWHERE: Reach = { projectIds: [], centerIds: [], taughtGroupIds: [], activityIds: [], groupIds: [], covers: [] };

export function seesWholeOrganization({ role, wholeOrganization }: Member): boolean {
  return role === "admin" || (wholeOrganization && role !== "teacher");
}

function idSet(ids: (string | null)[]): string[] {
  return uniq(ids.filter((id) => id !== null)).sort();
}

async function teacherReach(member: Member, source: RowSource, today: Day): Promise<Reach> {
  const [staff] = await source.find("staff", is("memberId", member.id));
  if (!staff) return NOWHERE;
  const taught = await source.find("groupTeachers", is("staffId", staff.id));
  const facilitated = await source.find("activities", is("facilitatorStaffId", staff.id));
  const covered = await source.find(
    "sessions",
    all(is("substituteStaffId", staff.id), atLeast("date", addDays(today, -HISTORY_DAYS))),
  );
  const own = [...taught, ...facilitated];
  const places = [...own, ...covered];
  return {
    projectIds: idSet(places.map((place) => place.projectId)),
    centerIds: idSet(places.map((place) => place.centerId)),
    taughtGroupIds: idSet(taught.map((link) => link.groupId)),
    activityIds: idSet(facilitated.map((activity) => activity.id)),
    groupIds: idSet(own.map((place) => place.groupId)),
    covers: sortBy(covered, ["id"]).map((session) => pick(session, ["id", "date", "groupId", "activityId"])),
  };
}

export async function resolveReach(member: Member, source: RowSource, today: Day): Promise<Reach> {
  if (member.role === "teacher") return teacherReach(member, source, today);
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
