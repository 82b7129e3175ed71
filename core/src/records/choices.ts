export const ROLES = ["admin", "project_manager", "coordinator", "teacher", "viewer"] as const;
export const MEMBER_STATUSES = ["invited", "active", "revoked"] as const;
export const PROJECT_STATUSES = ["planned", "active", "closed", "archived"] as const;
export const GENDERS = ["f", "m", "other", "unstated"] as const;
export const ACTIVITY_TYPES = ["class", "workshop", "distribution", "visit", "other"] as const;
export const CUSTOM_FIELD_TYPES = ["text", "number", "date", "yesNo", "choice"] as const;
export const SESSION_STATUSES = ["scheduled", "held", "cancelled"] as const;
export const MARK_STATUSES = ["present", "absent", "late", "excused"] as const;
export const STAFF_STATUSES = ["present", "absent", "leave"] as const;

export type StaffStatus = (typeof STAFF_STATUSES)[number];
export type Role = (typeof ROLES)[number];
export type Gender = (typeof GENDERS)[number];
export type MarkStatus = (typeof MARK_STATUSES)[number];
