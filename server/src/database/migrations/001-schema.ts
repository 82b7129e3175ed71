import { type Kysely, sql } from "kysely";
import type { Engine } from "../database";
import { SERVER_WIDE_TABLES } from "./001-server-wide";
import { defineTable, type TableDefinition } from "./define-table";

type Columns = TableDefinition["columns"];

const PARENTS: Record<string, string> = {
  memberId: "members",
  projectId: "projects",
  centerId: "centers",
  departmentId: "departments",
  staffId: "staff",
  facilitatorStaffId: "staff",
  substituteStaffId: "staff",
  groupId: "groups",
  beneficiaryId: "beneficiaries",
  programId: "programs",
  activityId: "activities",
  sessionId: "sessions",
};

const TO_ORGANIZATION = { columns: ["orgId"], table: "organizations", theirs: ["id"] };

/** A table of one organization's rows. Every key starts with `orgId`, so no row can point into another. */
function owned(
  columns: Columns,
  key: string[],
  extras: Pick<TableDefinition, "unique" | "indexes"> = {},
): TableDefinition {
  const parents = Object.entries(PARENTS)
    .filter(([column]) => column in columns)
    .map(([column, table]) => ({ columns: ["orgId", column], table, theirs: ["orgId", "id"] }));
  return {
    columns: { orgId: "uuid", ...columns },
    key: ["orgId", ...key],
    references: parents.length > 0 ? parents : [TO_ORGANIZATION],
    unique: (extras.unique ?? []).map((index) => ["orgId", ...index]),
    indexes: (extras.indexes ?? []).map((index) => ["orgId", ...index]),
  };
}

/** An entity that devices pull in the order of its versions. */
function entity(
  columns: Columns,
  { unique = [], indexes = [] }: Pick<TableDefinition, "unique" | "indexes"> = {},
): TableDefinition {
  return owned({ id: "uuid", version: "bigint", ...columns }, ["id"], {
    unique,
    indexes: [["version"], ...indexes],
  });
}

function alsoIndexed(table: TableDefinition, index: string[]): TableDefinition {
  return { ...table, indexes: [...(table.indexes ?? []), index] };
}

const place: Columns = { projectId: "uuid", centerId: "uuid" };
const period: Columns = { startDate: "text", endDate: "text?" };

const TABLES: Record<string, TableDefinition> = {
  ...SERVER_WIDE_TABLES,
  members: alsoIndexed(
    entity(
      {
        userId: "uuid?",
        email: "text",
        displayName: "text",
        phone: "text?",
        role: "text",
        wholeOrganization: "boolean",
        projectIds: "text",
        centerIds: "text",
        seesPersonalDetails: "boolean",
        status: "text",
        invitedAt: "text",
      },
      { unique: [["email"]] },
    ),
    ["userId", "orgId"],
  ),
  invitations: alsoIndexed(owned({ memberId: "uuid", codeHash: "text", expiresAt: "text" }, ["memberId"]), [
    "codeHash",
  ]),
  projects: entity(
    {
      name: "text",
      code: "text",
      description: "text?",
      ...period,
      status: "text",
      targetReach: "integer?",
      targetRate: "integer?",
    },
    { unique: [["code"]] },
  ),
  centers: entity({ name: "text", addressText: "text?", archived: "boolean" }),
  projectCenters: entity({ id: "text", ...place }),
  departments: entity({ centerId: "uuid", name: "text" }),
  staff: entity(
    { fullName: "text", jobRole: "text", phone: "text?", email: "text?", memberId: "uuid?", active: "boolean" },
    { unique: [["memberId"]] },
  ),
  staffCenters: entity({ id: "text", staffId: "uuid", centerId: "uuid" }),
  groups: entity({ ...place, departmentId: "uuid?", name: "text", capacity: "integer?", archived: "boolean" }),
  groupTeachers: entity({ id: "text", groupId: "uuid", staffId: "uuid", ...place }),
  customFields: entity({
    label: "text",
    type: "text",
    choices: "text",
    isPrivate: "boolean",
    archived: "boolean",
    createdAt: "text",
  }),
  beneficiaries: entity(
    {
      code: "text",
      firstName: "text",
      lastName: "text",
      birthDate: "text?",
      gender: "text",
      externalId: "text?",
      centerId: "uuid?",
      phone: "text?",
      guardianName: "text?",
      guardianPhone: "text?",
      notes: "text?",
      photoPath: "text?",
      consent: "boolean",
      consentBy: "uuid",
      consentAt: "text",
      deleted: "boolean",
      withdrawn: "boolean",
      erased: "boolean",
      mergedInto: "uuid?",
      formerCodes: "text",
      distinctFrom: "text",
      custom: "text",
      privateCustom: "text",
      updatedAt: "text",
    },
    { unique: [["code"]] },
  ),
  photos: owned({ beneficiaryId: "uuid", jpeg: "bytes" }, ["beneficiaryId"]),
  enrollments: entity({ beneficiaryId: "uuid", groupId: "uuid", ...place, ...period, endReason: "text?" }),
  followUps: entity({ beneficiaryId: "uuid", notedOn: "text", note: "text", authorName: "text" }),
  closures: entity({ centerId: "uuid?", startDate: "text", endDate: "text", reason: "text" }),
  programs: entity({ projectId: "uuid", name: "text", ...period, archived: "boolean" }),
  activities: entity({
    programId: "uuid",
    ...place,
    name: "text",
    type: "text",
    groupId: "uuid?",
    facilitatorStaffId: "uuid?",
    archived: "boolean",
  }),
  sessions: entity(
    {
      activityId: "uuid",
      ...place,
      groupId: "uuid?",
      date: "text",
      startTime: "text",
      endTime: "text",
      location: "text?",
      status: "text",
      substituteStaffId: "uuid?",
      seriesId: "uuid?",
      closureId: "uuid?",
      present: "integer",
      absent: "integer",
      late: "integer",
      excused: "integer",
    },
    {
      // The first answers a report's totals without reading the table.
      indexes: [
        ["date", "status", "present", "absent", "late", "excused"],
        ["projectId", "date"],
        ["centerId", "date"],
        ["groupId", "date"],
        ["substituteStaffId", "date"],
      ],
    },
  ),
  attendance: {
    ...owned(
      {
        sessionId: "uuid",
        beneficiaryId: "uuid",
        version: "bigint",
        startsAt: "text",
        status: "text",
        note: "text?",
        byDefault: "boolean",
        syncedLate: "boolean",
        recordedBy: "uuid",
        recordedAt: "text",
      },
      ["sessionId", "beneficiaryId"],
    ),
    // The reference to the person is that of `attendees`, which every mark has a row in.
    references: [{ columns: ["orgId", "sessionId"], table: "sessions", theirs: ["orgId", "id"] }],
  },
  attendees: owned({ activityId: "uuid", beneficiaryId: "uuid" }, ["activityId", "beneficiaryId"]),
  staffAttendance: entity(
    {
      id: "text",
      date: "text",
      staffId: "uuid",
      centerId: "uuid",
      status: "text",
      checkIn: "text?",
      checkOut: "text?",
    },
    {
      indexes: [
        ["date", "staffId", "status", "centerId", "checkIn", "checkOut"],
        ["centerId", "date"],
      ],
    },
  ),
  audit: owned(
    {
      id: "uuid",
      version: "bigint",
      userId: "uuid",
      approvedBy: "uuid?",
      entity: "text",
      entityId: "text",
      recordId: "text",
      action: "text",
      at: "text",
      madeAt: "text",
      changes: "text",
    },
    ["id"],
    {
      indexes: [
        ["recordId", "id"],
        ["entity", "id"],
        ["userId", "entity", "id"],
      ],
    },
  ),
  receipts: owned({ userId: "uuid", id: "uuid", outcome: "text" }, ["userId", "id"]),
  imports: owned(
    {
      id: "uuid",
      userId: "uuid",
      author: "text",
      kind: "text",
      version: "bigint",
      at: "text",
      summary: "text",
    },
    ["id"],
  ),
  heldWrites: owned(
    {
      id: "uuid",
      userId: "uuid",
      memberId: "uuid",
      envelopeId: "uuid",
      attempt: "integer",
      name: "text",
      input: "text",
      reason: "text",
      madeAt: "text",
      arrivedAt: "text",
    },
    ["id"],
  ),
  ledgers: owned({ version: "bigint" }, []),
  // Lags behind the sessions, so it may name records that are gone.
  ledgerPages: {
    ...owned(
      { id: "uuid", ...place, groupId: "uuid?", activityId: "uuid", ...period, people: "text", sheets: "text" },
      ["activityId", "id"],
      { indexes: [["centerId"], ["projectId"]] },
    ),
    references: [TO_ORGANIZATION],
  },
  // Says where a row used to be, so its columns outlive the records that they name.
  tombstones: {
    columns: {
      orgId: "uuid",
      version: "bigint",
      entity: "text",
      rowId: "text",
      id: "uuid?",
      projectId: "uuid?",
      centerId: "uuid?",
      groupId: "uuid?",
      activityId: "uuid?",
      sessionId: "uuid?",
      beneficiaryId: "uuid?",
      staffId: "uuid?",
      memberId: "uuid?",
      date: "text?",
      startDate: "text?",
      endDate: "text?",
      madeAt: "text",
    },
    key: ["orgId", "version", "entity", "rowId"],
    indexes: [
      ["orgId", "sessionId"],
      ["orgId", "beneficiaryId"],
    ],
    references: [TO_ORGANIZATION],
  },
};

/** PostgreSQL's planner would keep samples of these, which could outlive an erasure. No query filters by them. */
const UNSAMPLED = {
  beneficiaries: [
    "firstName",
    "lastName",
    "birthDate",
    "externalId",
    "phone",
    "guardianName",
    "guardianPhone",
    "notes",
    "custom",
    "privateCustom",
  ],
  enrollments: ["endReason"],
  followUps: ["note"],
  attendance: ["note"],
  photos: ["jpeg"],
  audit: ["changes"],
  heldWrites: ["input"],
};

export async function createSchema(database: Kysely<unknown>, engine: Engine): Promise<void> {
  for (const [name, definition] of Object.entries(TABLES)) await defineTable(database, engine, name, definition);
  if (engine !== "postgres") return;
  for (const [table, columns] of Object.entries(UNSAMPLED)) {
    const changes = columns.map((column) => sql`alter ${sql.id(column)} set statistics 0`);
    await sql`alter table ${sql.id(table)} ${sql.join(changes)}`.execute(database);
  }
}
