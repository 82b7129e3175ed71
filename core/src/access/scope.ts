import { compact } from "es-toolkit/array";
import type { Day } from "../calendar/days";
import { currentOn, enrolledOn } from "../enrollments/periods";
import type { EntityName, Member } from "../records/entities";
import type { Where } from "../records/filter";
import { all, any, EVERYTHING, type Filter, is, isEverything, isIn, NOTHING, related } from "../records/filter";
import { FULL, type Mask, NAMES, WITHOUT_DETAILS } from "./mask";
import { type Reach, seesWholeOrganization } from "./reach";

export interface EntityScope {
  /** The rows that the member may read. */
  rows: Filter;
  mask: Mask;
  /** Of `rows`, those that `mask` applies to. The others show only their names. */
  masked: Filter;
  /** The rows that the member may change, given the permission. */
  writable: Filter;
}

export type Scope = Record<EntityName, EntityScope>;

function grant(rows: Filter, mask: Mask, narrower: Partial<EntityScope> = {}): EntityScope {
  return { rows, mask, masked: EVERYTHING, writable: rows, ...narrower };
}

interface Places {
  homeCenter: Filter<"centerId">;
  enrollments: Where<"enrollments">;
  sessions: Where<"sessions">;
}

function marksIn(sessions: Places["sessions"]): Filter<"sessionId"> {
  return isEverything(sessions) ? EVERYTHING : related("sessionId", "sessions", "id", sessions);
}

/** Someone who has left the scope, or was deleted, stays in it by name only, for past sheets. */
function peopleScope(places: Places, mask: Mask, today: Day): EntityScope {
  const { homeCenter, enrollments, sessions } = places;
  const current = any(homeCenter, related("id", "enrollments", "beneficiaryId", all(enrollments, currentOn(today))));
  const ever = any(
    homeCenter,
    related("id", "enrollments", "beneficiaryId", enrollments),
    related("id", "attendance", "beneficiaryId", marksIn(sessions)),
  );
  return grant(ever, mask, { masked: all(is("deleted", false), current), writable: current });
}

function personalMaskOf({ role, seesPersonalDetails }: Member): Mask {
  const seesAll = role === "admin" || role === "coordinator" || (role === "viewer" && seesPersonalDetails);
  return seesAll ? FULL : WITHOUT_DETAILS;
}

/** What a member sees of the beneficiaries who are in their scope now. */
export function peopleMaskOf(member: Member): Mask {
  if (member.role === "teacher") return { ...NAMES, alsoFields: ["birthDate", "photoPath"], birthYearOnly: true };
  return member.role === "project_manager" ? { ...NAMES, alsoFields: ["birthDate", "gender"] } : personalMaskOf(member);
}

function teacherScope(member: Member, reach: Reach, today: Day): Scope {
  const inGroups = isIn("groupId", reach.groupIds);
  const taught = isIn("groupId", reach.taughtGroupIds);
  const covered = <Field extends keyof Reach["covers"][number]>(field: Field): string[] =>
    compact(reach.covers.map((cover) => cover[field]));
  const sessions = any(taught, isIn("activityId", reach.activityIds), isIn("id", covered("id")));
  // A substitute gets the roll of that one day.
  const enrollments = any(
    inGroups,
    ...reach.covers.flatMap(({ groupId, date }) => (groupId ? enrolledOn(groupId, date) : [])),
  );
  return {
    members: grant(is("id", member.id), FULL),
    projects: grant(isIn("id", reach.projectIds), NAMES),
    centers: grant(isIn("id", reach.centerIds), NAMES),
    projectCenters: grant(NOTHING, NAMES),
    departments: grant(isIn("centerId", reach.centerIds), NAMES),
    staff: grant(any(is("memberId", member.id), related("id", "groupTeachers", "staffId", inGroups)), NAMES),
    staffCenters: grant(NOTHING, NAMES),
    groups: grant(isIn("id", [...reach.groupIds, ...covered("groupId")]), FULL, { masked: isIn("id", reach.groupIds) }),
    groupTeachers: grant(inGroups, NAMES),
    beneficiaries: peopleScope({ homeCenter: NOTHING, enrollments, sessions }, peopleMaskOf(member), today),
    enrollments: grant(enrollments, WITHOUT_DETAILS),
    followUps: grant(NOTHING, NAMES),
    customFields: grant(NOTHING, NAMES),
    programs: grant(isIn("projectId", reach.projectIds), NAMES),
    activities: grant(any(taught, isIn("id", [...reach.activityIds, ...covered("activityId")])), NAMES),
    closures: grant(any(is("centerId", null), isIn("centerId", reach.centerIds)), FULL),
    sessions: grant(sessions, FULL),
    attendance: grant(marksIn(sessions), FULL),
    staffAttendance: grant(NOTHING, NAMES),
  };
}

/** Admins, Project managers, Coordinators and Viewers, whose scope is a set of projects and centers. */
function officeScope(member: Member, reach: Reach, today: Day): Scope {
  const whole = seesWholeOrganization(member);
  const among = <Field extends string>(field: Field, ids: string[]): Filter<Field> =>
    whole ? EVERYTHING : isIn(field, ids);
  const ownProject = among("projectId", member.projectIds);
  const ownCenter = among("centerId", member.centerIds);
  const linkedCenter = among("centerId", reach.centerIds);
  const placed = any(ownProject, ownCenter);
  const staffAt = (center: Filter<"centerId">): Filter =>
    whole ? EVERYTHING : related("id", "staffCenters", "staffId", center);

  const isAdmin = member.role === "admin";
  const isManager = member.role === "project_manager";
  const isCoordinator = member.role === "coordinator";
  const keepsRecords = isAdmin || isCoordinator;
  const personal = personalMaskOf(member);
  const people = peopleScope(
    { homeCenter: ownCenter, enrollments: placed, sessions: placed },
    peopleMaskOf(member),
    today,
  );

  const followedUp =
    personal === FULL
      ? related("beneficiaryId", "beneficiaries", "id", people.masked as Where<"beneficiaries">)
      : NOTHING;

  return {
    members: grant(isAdmin ? EVERYTHING : is("id", member.id), FULL),
    projects: grant(among("id", reach.projectIds), isCoordinator ? NAMES : FULL, {
      writable: among("id", member.projectIds),
    }),
    // A Project manager needs every center's name in order to link one.
    centers: isManager ? grant(EVERYTHING, NAMES) : grant(among("id", reach.centerIds), FULL),
    projectCenters: grant(placed, FULL, { writable: ownProject }),
    departments: grant(linkedCenter, FULL, { writable: ownCenter }),
    staff: grant(
      any(staffAt(linkedCenter), related("id", "groupTeachers", "staffId", placed)),
      keepsRecords ? FULL : NAMES,
      {
        masked: staffAt(ownCenter),
        writable: staffAt(ownCenter),
      },
    ),
    staffCenters: grant(linkedCenter, FULL, { writable: ownCenter }),
    groups: grant(placed, FULL),
    groupTeachers: grant(placed, FULL),
    beneficiaries: isAdmin ? grant(EVERYTHING, FULL) : people,
    enrollments: grant(placed, isManager ? FULL : personal),
    customFields: grant(EVERYTHING, FULL),
    followUps: grant(isAdmin ? EVERYTHING : followedUp, FULL),
    closures: grant(any(is("centerId", null), linkedCenter), FULL, { writable: ownCenter }),
    programs: grant(among("projectId", reach.projectIds), FULL, { writable: ownProject }),
    activities: grant(placed, FULL),
    sessions: grant(placed, FULL),
    attendance: grant(marksIn(placed), isManager ? FULL : personal),
    staffAttendance: grant(isCoordinator ? ownCenter : linkedCenter, FULL, { writable: ownCenter }),
  };
}

/** The one place that decides which rows and fields a member has. */
export function scopeOf(member: Member, reach: Reach, today: Day): Scope {
  return member.role === "teacher" ? teacherScope(member, reach, today) : officeScope(member, reach, today);
}
