import { Problem } from "../problems/problem";
import { ROLES, type Role } from "../records/choices";

const ADMIN = ["admin"] as const;
const PLANNERS = ["admin", "project_manager"] as const;
const REGISTRARS = ["admin", "coordinator"] as const;
const ORGANIZERS = ["admin", "project_manager", "coordinator"] as const;

/** What each role may do. Scope then decides to which records. Menus and commands both read this. */
const PERMISSIONS = {
  "organization.update": ADMIN,
  "organization.export": ADMIN,
  "profile.update": ROLES,
  "members.browse": ADMIN,
  "members.create": ADMIN,
  "members.update": ADMIN,
  "members.delete": ADMIN,
  "history.browse": ADMIN,
  "approvals.browse": ADMIN,
  "projects.browse": ["admin", "project_manager", "viewer"],
  "projects.create": ADMIN,
  "projects.update": ADMIN,
  "projects.link": PLANNERS,
  "projects.delete": ADMIN,
  "centers.browse": ["admin", "coordinator", "viewer"],
  "centers.create": ADMIN,
  "centers.update": ADMIN,
  "centers.delete": ADMIN,
  "departments.browse": [...REGISTRARS, "viewer"],
  "departments.create": REGISTRARS,
  "departments.update": REGISTRARS,
  "departments.delete": REGISTRARS,
  "groups.browse": [...ORGANIZERS, "teacher", "viewer"],
  "groups.create": ORGANIZERS,
  "groups.update": ORGANIZERS,
  "groups.delete": ORGANIZERS,
  "staff.browse": REGISTRARS,
  "staff.create": REGISTRARS,
  "staff.update": REGISTRARS,
  "staff.delete": REGISTRARS,
  "staffAttendance.browse": REGISTRARS,
  "beneficiaries.browse": [...REGISTRARS, "viewer"],
  "beneficiaries.create": REGISTRARS,
  "beneficiaries.update": REGISTRARS,
  "beneficiaries.delete": ADMIN,
  "beneficiaries.erase": ADMIN,
  "beneficiaries.merge": ADMIN,
  "imports.browse": REGISTRARS,
  "customFields.create": ADMIN,
  "customFields.update": ADMIN,
  "customFields.delete": ADMIN,
  "beneficiaries.registerWalkIn": [...REGISTRARS, "teacher"],
  "enrollments.create": ORGANIZERS,
  "enrollments.update": ORGANIZERS,
  "enrollments.delete": ORGANIZERS,
  "programs.browse": PLANNERS,
  "programs.create": PLANNERS,
  "programs.update": PLANNERS,
  "programs.delete": PLANNERS,
  "activities.create": PLANNERS,
  "activities.update": PLANNERS,
  "activities.delete": PLANNERS,
  "sessions.browse": [...ORGANIZERS, "teacher", "viewer"],
  "sessions.create": ORGANIZERS,
  "sessions.update": ORGANIZERS,
  "sessions.delete": PLANNERS,
  "sessions.changeHeld": ADMIN,
  "timetable.browse": ROLES,
  "closures.create": REGISTRARS,
  "closures.update": REGISTRARS,
  "closures.delete": REGISTRARS,
  "followUps.create": REGISTRARS,
  "followUps.update": REGISTRARS,
  "followUps.delete": REGISTRARS,
  "attendance.take": [...ORGANIZERS, "teacher"],
  "attendance.editLate": ADMIN,
  // Each record of a batch also needs the permission of its own collection.
  "records.saveBatch": ORGANIZERS,
  "reports.browse": [...ORGANIZERS, "viewer"],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function can({ role }: { role: Role }, permission: Permission): boolean {
  return (PERMISSIONS[permission] as readonly Role[]).includes(role);
}

export function requirePermission(member: { role: Role }, permission: Permission): void {
  if (!can(member, permission)) throw new Problem("forbidden");
}
