import type { CUSTOM_FIELD_TYPES } from "../records/choices";

export const ROSTER_KINDS = ["beneficiaries", "staff"] as const;
export type RosterKind = (typeof ROSTER_KINDS)[number];

/** What a column can hold, with its English title. */
export const FIELD_TITLES = {
  id: "Rollbook ID",
  code: "Code",
  externalId: "External ID",
  firstName: "First name",
  lastName: "Last name",
  secondLastName: "Second last name",
  fullName: "Full name",
  reversedName: "Last and first name",
  birthDate: "Date of birth",
  age: "Age",
  gender: "Gender",
  phone: "Phone",
  email: "E-mail",
  guardianName: "Guardian name",
  guardianPhone: "Guardian phone",
  jobRole: "Job role",
  centerName: "Center",
  centerNames: "Centers",
  groupNames: "Groups",
  startDate: "Start date",
  notes: "Notes",
  consent: "Consent",
  active: "Active",
} as const;

export type StandardField = keyof typeof FIELD_TITLES;
export type RosterField = StandardField | `custom:${string}`;

/** The columns of an exported list, in order. */
export const LIST_FIELDS = {
  beneficiaries: [
    "code",
    "externalId",
    "firstName",
    "lastName",
    "birthDate",
    "gender",
    "phone",
    "guardianName",
    "guardianPhone",
    "centerName",
    "groupNames",
    "startDate",
    "notes",
    "consent",
  ],
  staff: ["fullName", "jobRole", "phone", "email", "centerNames", "active", "id"],
} as const satisfies Record<RosterKind, StandardField[]>;

const IMPORT_ONLY_FIELDS = {
  beneficiaries: ["fullName", "reversedName", "secondLastName", "age"],
  staff: ["firstName", "lastName", "reversedName", "secondLastName"],
} as const satisfies Record<RosterKind, StandardField[]>;

export interface CustomField {
  id: string;
  label: string;
  type: (typeof CUSTOM_FIELD_TYPES)[number];
  choices?: readonly string[];
}

export function customColumn({ id }: CustomField): RosterField {
  return `custom:${id}`;
}

/** Everything that a column of this kind of roster can be mapped to. */
export function mappableFields(kind: RosterKind, customFields: readonly CustomField[] = []): RosterField[] {
  return [...LIST_FIELDS[kind], ...IMPORT_ONLY_FIELDS[kind], ...customFields.map(customColumn)];
}

export function titleOf(
  field: RosterField,
  customFields: readonly CustomField[] = [],
  titles: Record<StandardField, string> = FIELD_TITLES,
): string {
  return customFields.find((custom) => customColumn(custom) === field)?.label ?? titles[field as StandardField];
}

/** Several columns may add to a list. Any other field has one. */
export function isList(field: RosterField | null): boolean {
  return field === "groupNames" || field === "centerNames";
}
