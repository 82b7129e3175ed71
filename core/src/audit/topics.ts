import type { AuditEntry } from "../commands/tables";
import { choice, day, id, optional, type ValuesOf } from "../records/field";

export const TOPICS = [
  "people",
  "attendance",
  "records",
  "members",
  "signIns",
  "imports",
  "exports",
  "settings",
] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_OF: Record<AuditEntry["entity"], Topic> = {
  beneficiaries: "people",
  enrollments: "people",
  followUps: "people",
  attendance: "attendance",
  staffAttendance: "attendance",
  projects: "records",
  centers: "records",
  projectCenters: "records",
  departments: "records",
  staff: "records",
  staffCenters: "records",
  groups: "records",
  groupTeachers: "records",
  programs: "records",
  activities: "records",
  closures: "records",
  sessions: "records",
  members: "members",
  signIns: "signIns",
  imports: "imports",
  exports: "exports",
  organizations: "settings",
  customFields: "settings",
};

export const AUDIT_FILTERS = {
  topic: optional(choice(TOPICS)),
  userId: optional(id),
  from: optional(day),
  to: optional(day),
};
export type AuditFilters = Partial<ValuesOf<typeof AUDIT_FILTERS>>;

export type AccountEvent =
  | "signed-in"
  | "wrong-password"
  | "wrong-two-step-code"
  | "signed-out"
  | "device-ended"
  | "all-devices-ended"
  | "token-reused"
  | "password-changed"
  | "password-reset"
  | "two-step-on"
  | "two-step-off"
  | "two-step-off-by-operator"
  | "recovery-code-used"
  | "recovery-codes-renewed";

/** The `changes` of an entry about a sign-in. */
export type AccountAudit = { event: AccountEvent; device?: string | undefined };
