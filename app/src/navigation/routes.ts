import { useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AuditFilters } from "@rollbook/core/audit/topics";
import type { ReportRoutes } from "../reports/routes";

/** The collections that have a searchable list of their own. */
const LISTED = ["projects", "centers", "groups", "beneficiaries", "programs", "staff"] as const;
/** Those that have a page to show, create and edit a record. */
export const SCREENED = [...LISTED, "departments", "activities", "sessions"] as const;

export type Listed = (typeof LISTED)[number];
export type Screened = (typeof SCREENED)[number];

/** What an invitation's or a reset's link carries. */
export interface LinkParams {
  code?: string;
  server?: string;
}

export interface FormParams {
  id?: string;
  /** What the record is being created under. */
  projectId?: string | undefined;
  centerId?: string | undefined;
  departmentId?: string | undefined;
  groupId?: string | undefined;
  programId?: string | undefined;
  activityId?: string | undefined;
  date?: string | undefined;
  /** The refused write that the form is to correct. */
  fixing?: string | undefined;
  /** The unsaved form, and its field, that gets the new record. */
  forDraft?: string | undefined;
  forField?: string | undefined;
}

export type Routes = {
  login: undefined;
  register: undefined;
  accept: LinkParams | undefined;
  reset: LinkParams | undefined;
  organizations: undefined;
  "organizations.new": undefined;
  home: undefined;
  profile: undefined;
  sync: undefined;
  approvals: undefined;
  "beneficiaries.import": undefined;
  "beneficiaries.duplicates": undefined;
  "beneficiaries.merge": { id: string; otherId: string };
  "staff.import": undefined;
  "profile.customFields": undefined;
  timetable: Partial<Record<"date" | "centerId" | "groupId" | "staffId", string | undefined>> | undefined;
  "closures.new": { date?: string } | undefined;
  "groups.move": { id: string; personId?: string; fixing?: string };
  "groups.copy": { id: string; fixing?: string };
  history: { collection: Screened; id: string };
  "profile.settings": undefined;
  "profile.security": undefined;
  "profile.organizations": undefined;
  "profile.audit": AuditFilters | undefined;
  members: undefined;
  "members.new": { staffId?: string } | undefined;
  "members.show": { id: string };
  staffAttendance: { date?: string; centerId?: string; fixing?: string } | undefined;
  sessions: { date?: string } | undefined;
} & ReportRoutes &
  Record<Listed, undefined> &
  Record<`${Screened}.show` | `${Screened}.edit`, { id: string; fixing?: string }> &
  Record<`${Screened}.new`, FormParams | undefined>;

export type RouteName = keyof Routes;

export function useNavigator(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useParams<Params extends object = { id: string }>(): Params {
  return (useRoute().params ?? {}) as Params;
}

/** One that the sidebar leads to, as against a screen within it. */
export function isSectionRoute(name: string): boolean {
  return !name.includes(".") && name !== "history";
}
