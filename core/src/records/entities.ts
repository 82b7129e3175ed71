import {
  ACTIVITY_TYPES,
  CUSTOM_FIELD_TYPES,
  GENDERS,
  MARK_STATUSES,
  MEMBER_STATUSES,
  PROJECT_STATUSES,
  ROLES,
  SESSION_STATUSES,
  STAFF_STATUSES,
} from "./choices";
import {
  choice,
  classify,
  count,
  day,
  dayOrYear,
  derived,
  email,
  type Field,
  flag,
  id,
  instant,
  optional,
  percent,
  phone,
  reference,
  referenceList,
  signInName,
  text,
  textList,
  time,
  type ValuesOf,
  valuesById,
  withInitial,
} from "./field";

const name = classify("structure", text(80));
const archived = classify("structure", flag);
const markCount = classify("structure", derived(withInitial(0, count)));
const projectId = classify("structure", reference("projects"));
const centerId = classify("structure", reference("centers"));
const groupId = classify("structure", reference("groups"));
const staffId = classify("structure", reference("staff"));
const beneficiaryId = classify("structure", reference("beneficiaries"));
// Copied from the parent record, so that scope can filter a row by its own columns.
const inheritedPlace = {
  projectId: classify("structure", derived(projectId)),
  centerId: classify("structure", derived(centerId)),
};

/** The stored fields of every entity, parents before their children. */
export const ENTITIES = {
  members: {
    userId: classify("structure", derived(optional(id))),
    email: classify("profile", signInName),
    displayName: classify("name", { ...text(80), blank: "", initial: "" }),
    phone: classify("detail", optional(phone)),
    role: classify("structure", choice(ROLES)),
    wholeOrganization: classify("structure", flag),
    projectIds: classify("structure", referenceList("projects")),
    centerIds: classify("structure", referenceList("centers")),
    seesPersonalDetails: classify("structure", flag),
    status: classify("structure", derived(withInitial("invited", choice(MEMBER_STATUSES)))),
    invitedAt: classify("internal", instant),
  },
  projects: {
    name,
    code: classify("structure", text(12)),
    description: classify("internal", optional(text(2000))),
    startDate: classify("internal", day),
    endDate: classify("internal", optional(day)),
    status: classify("structure", withInitial("active", choice(PROJECT_STATUSES))),
    targetReach: classify("internal", optional(count)),
    targetRate: classify("internal", optional(percent)),
  },
  centers: { name, addressText: classify("internal", optional(text(500))), archived },
  projectCenters: { projectId, centerId },
  departments: { centerId, name },
  staff: {
    fullName: classify("name", text(120)),
    jobRole: classify("internal", text(80)),
    phone: classify("detail", optional(phone)),
    email: classify("detail", optional(email)),
    memberId: classify("structure", optional(reference("members"))),
    active: classify("structure", withInitial(true, flag)),
  },
  staffCenters: { staffId, centerId },
  groups: {
    projectId,
    centerId,
    departmentId: classify("structure", optional(reference("departments"))),
    name,
    capacity: classify("internal", optional(count)),
    archived,
  },
  groupTeachers: { groupId, staffId, ...inheritedPlace },
  customFields: {
    label: name,
    type: classify("structure", choice(CUSTOM_FIELD_TYPES)),
    choices: classify("structure", textList(80, 100)),
    isPrivate: classify("structure", withInitial(true, flag)),
    archived,
    createdAt: classify("structure", instant),
  },
  beneficiaries: {
    /** Null only on a device, until the server has given one out. */
    code: classify("structure", derived(optional(text(12)))),
    firstName: classify("name", text(80)),
    lastName: classify("name", { ...text(80), blank: "", initial: "" }),
    birthDate: classify("profile", optional(dayOrYear)),
    gender: classify("internal", withInitial("unstated", choice(GENDERS))),
    externalId: classify("profile", optional(text(80))),
    centerId: classify("internal", optional(centerId)),
    phone: classify("detail", optional(phone)),
    guardianName: classify("detail", optional(text(120))),
    guardianPhone: classify("detail", optional(phone)),
    notes: classify("detail", optional(text(4000))),
    photoPath: classify("detail", derived(optional(text(200)))),
    custom: classify("profile", valuesById),
    privateCustom: classify("detail", valuesById),
    consent: classify("internal", flag),
    consentBy: classify("internal", derived(id)),
    consentAt: classify("internal", instant),
    deleted: classify("structure", derived(flag)),
    /** Consent was withdrawn. Such a person is also `deleted`, and waits for erasure. */
    withdrawn: classify("structure", derived(flag)),
    /** Only the code, gender, birth year and marks are left. Such a person is also `withdrawn`. */
    erased: classify("structure", derived(flag)),
    /** The person whom this duplicate became. It is then also `deleted`. */
    mergedInto: classify("internal", derived(optional(id))),
    /** The codes of the duplicates that were merged into this person. */
    formerCodes: classify("structure", derived(textList(12, 100))),
    /** People whom an Admin has found to be no duplicate of this one. */
    distinctFrom: classify("internal", derived(referenceList("beneficiaries"))),
    updatedAt: classify("internal", instant),
  },
  enrollments: {
    beneficiaryId,
    groupId,
    ...inheritedPlace,
    startDate: classify("structure", day),
    endDate: classify("structure", optional(day)),
    endReason: classify("detail", optional(text(200))),
  },
  followUps: {
    beneficiaryId,
    notedOn: classify("structure", day),
    note: classify("detail", text(2000)),
    authorName: classify("name", derived(text(80))),
  },
  programs: {
    projectId,
    name,
    startDate: classify("internal", day),
    endDate: classify("internal", optional(day)),
    archived,
  },
  activities: {
    programId: classify("structure", reference("programs")),
    projectId: inheritedPlace.projectId,
    name,
    type: classify("structure", withInitial("class", choice(ACTIVITY_TYPES))),
    centerId,
    groupId: classify("structure", optional(groupId)),
    facilitatorStaffId: classify("structure", optional(staffId)),
    archived,
  },
  closures: {
    /** Null closes every center. */
    centerId: classify("structure", optional(centerId)),
    startDate: classify("structure", day),
    endDate: classify("structure", day),
    reason: classify("structure", text(120)),
  },
  sessions: {
    activityId: classify("structure", reference("activities")),
    ...inheritedPlace,
    groupId: classify("structure", derived(optional(groupId))),
    date: classify("structure", day),
    startTime: classify("structure", time),
    endTime: classify("structure", time),
    location: classify("internal", optional(text(200))),
    status: classify("structure", derived(withInitial("scheduled", choice(SESSION_STATUSES)))),
    substituteStaffId: classify("structure", optional(staffId)),
    /** Shared by the sessions that one repeating form made. */
    seriesId: classify("structure", derived(optional(id))),
    /** The closure that cancelled it, and whose undoing brings it back. */
    closureId: classify("structure", derived(optional(id))),
    // Kept with the session so that a year's totals read one row per sheet, not one per mark.
    present: markCount,
    absent: markCount,
    late: markCount,
    excused: markCount,
  },
  /** A mark's project, center and group are its session's, and are not stored again. */
  attendance: {
    sessionId: classify("structure", reference("sessions")),
    beneficiaryId,
    /** The session's date and start time, which put a person's marks in order without a look at each session. */
    startsAt: classify("structure", derived(text(16))),
    status: classify("structure", choice(MARK_STATUSES)),
    note: classify("detail", optional(text(500))),
    /** Came from "mark the rest present", so any deliberate mark outranks it. */
    byDefault: classify("structure", derived(flag)),
    syncedLate: classify("structure", derived(flag)),
    recordedBy: classify("structure", derived(id)),
    recordedAt: classify("structure", instant),
  },
  staffAttendance: {
    date: classify("structure", day),
    staffId,
    centerId,
    status: classify("internal", choice(STAFF_STATUSES)),
    checkIn: classify("internal", optional(time)),
    checkOut: classify("internal", optional(time)),
  },
};

type Entities = typeof ENTITIES;
export type EntityName = keyof Entities;
export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

/** `version` is the organization's version at the row's last change. */
export type Row<E extends EntityName> = { id: string; version: number } & ValuesOf<Entities[E]>;
export type FieldName<E extends EntityName> = keyof Row<E> & string;
export type AnyRow = { id: string } & Record<string, unknown>;

type AlwaysShown<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { classification: "structure" | "name" } ? Name : never;
}[keyof Fields];

/** A row as a member sees it: a mask may have withheld the optional fields. */
export type Visible<E extends EntityName> = { id: string; version: number } & Partial<ValuesOf<Entities[E]>> &
  ValuesOf<Pick<Entities[E], AlwaysShown<Entities[E]>>>;

export type Member = Row<"members">;

export function fieldsOf(entity: EntityName): Record<string, Field> {
  return ENTITIES[entity] as Record<string, Field>;
}

/** The id of a row that joins two records, such as a mark or a link. */
export function joinedId(...ids: string[]): string {
  return ids.reduce((joined, id) => `${joined}_${id}`);
}
