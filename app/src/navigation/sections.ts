import { can } from "@rollbook/core/access/permissions";
import type { Role } from "@rollbook/core/records/choices";

const SECTIONS = [
  "sessions",
  "timetable",
  "reports",
  "beneficiaries",
  "groups",
  "programs",
  "projects",
  "centers",
  "staff",
  "staffAttendance",
  "members",
  "approvals",
] as const;

export type Section = (typeof SECTIONS)[number];

/** What Home and the sidebar offer a role. */
export function sectionsFor(role: Role): Section[] {
  return SECTIONS.filter((section) => can({ role }, `${section}.browse`));
}
