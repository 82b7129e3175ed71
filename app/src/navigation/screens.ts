import type { Permission } from "@rollbook/core/access/permissions";
import type { ComponentType } from "react";
import { ProfileScreen } from "../accounts/profile-screen";
import { SecurityScreen } from "../accounts/security-screen";
import { ActivityForm } from "../activities/activity-form";
import { ActivityScreen } from "../activities/activity-screen";
import { ApprovalsScreen } from "../approvals/approvals-screen";
import { SheetScreen } from "../attendance/sheet-screen";
import { AuditScreen } from "../audit/audit-screen";
import { BeneficiariesScreen } from "../beneficiaries/beneficiaries-screen";
import { BeneficiaryForm } from "../beneficiaries/beneficiary-form";
import { BeneficiaryScreen } from "../beneficiaries/beneficiary-screen";
import { CenterForm } from "../centers/center-form";
import { CenterScreen, CentersScreen } from "../centers/center-screens";
import { ClosureForm } from "../closures/closure-form";
import { CustomFieldsScreen } from "../custom-fields/custom-fields-screen";
import { DepartmentForm, DepartmentScreen } from "../departments/department-screens";
import { DuplicatesScreen } from "../duplicates/duplicates-screen";
import { MergeScreen } from "../duplicates/merge-screen";
import { MoveForm } from "../enrollments/move-form";
import { CopyGroupForm } from "../groups/copy-form";
import { GroupForm } from "../groups/group-form";
import { GroupScreen, GroupsScreen } from "../groups/group-screens";
import { HistoryScreen } from "../history/history-screen";
import { HomeScreen } from "../home/home-screen";
import { ImportBeneficiariesScreen, ImportStaffScreen } from "../imports/import-screen";
import { InviteForm } from "../members/invite-form";
import { MemberScreen } from "../members/member-screen";
import { MembersScreen } from "../members/members-screen";
import { OrganizationForm, SettingsScreen } from "../organizations/organization-form";
import { OrganizationsScreen } from "../organizations/organizations-screen";
import { ProgramForm } from "../programs/program-form";
import { ProgramScreen, ProgramsScreen } from "../programs/program-screens";
import { ProjectForm } from "../projects/project-form";
import { ProjectScreen, ProjectsScreen } from "../projects/project-screens";
import { REPORT_SCREENS } from "../reports/screens";
import { SessionForm } from "../sessions/session-form";
import { SessionsScreen } from "../sessions/sessions-screen";
import { StaffAttendanceScreen } from "../staff/staff-attendance-screen";
import { StaffForm } from "../staff/staff-form";
import { StaffListScreen, StaffScreen } from "../staff/staff-screens";
import { SyncScreen } from "../sync/sync-screen";
import { TimetableScreen } from "../timetable/timetable-screen";
import type { RouteName, Screened } from "./routes";
import { FROM_LINKS } from "./screens-signed-out";

export interface Screen {
  name: RouteName;
  path: string;
  component: ComponentType;
  /** Without it, the screen does not exist for the member. */
  permission?: Permission;
  /** Can be shown before the first download is whole. */
  needsNoRows?: true;
}

/** The first is where the stage starts. */
export type Screens = [Screen, ...Screen[]];

function recordScreens(collection: Screened, show: ComponentType, form: ComponentType, browse: Permission): Screen[] {
  return [
    { name: `${collection}.new`, path: `${collection}/new`, component: form, permission: `${collection}.create` },
    { name: `${collection}.show`, path: `${collection}/:id`, component: show, permission: browse },
    { name: `${collection}.edit`, path: `${collection}/:id/edit`, component: form, permission: `${collection}.update` },
  ];
}

/** The screens of each stage after sign-in. Get them from `useScreens`, or a first visit would wait for them. */
export const SCREENS = {
  choosing: [
    { name: "organizations", path: "", component: OrganizationsScreen },
    { name: "organizations.new", path: "organizations/new", component: OrganizationForm },
    ...FROM_LINKS,
  ],
  working: [
    { name: "home", path: "", component: HomeScreen },
    { name: "profile", path: "profile", component: ProfileScreen, needsNoRows: true },
    { name: "profile.security", path: "profile/security", component: SecurityScreen, needsNoRows: true },
    { name: "profile.organizations", path: "organizations", component: OrganizationsScreen, needsNoRows: true },
    { name: "organizations.new", path: "organizations/new", component: OrganizationForm, needsNoRows: true },
    { name: "profile.audit", path: "audit", component: AuditScreen, permission: "history.browse" },
    { name: "sync", path: "sync", component: SyncScreen, needsNoRows: true },
    { name: "sessions", path: "attendance", component: SessionsScreen, permission: "sessions.browse" },
    { name: "timetable", path: "timetable", component: TimetableScreen, permission: "timetable.browse" },
    { name: "closures.new", path: "closures/new", component: ClosureForm, permission: "closures.create" },
    { name: "groups.move", path: "groups/:id/move", component: MoveForm, permission: "enrollments.update" },
    { name: "groups.copy", path: "groups/:id/copy", component: CopyGroupForm, permission: "groups.create" },
    {
      name: "beneficiaries.import",
      path: "beneficiaries/import",
      component: ImportBeneficiariesScreen,
      permission: "imports.browse",
    },
    { name: "staff.import", path: "staff/import", component: ImportStaffScreen, permission: "imports.browse" },
    {
      name: "beneficiaries.duplicates",
      path: "beneficiaries/duplicates",
      component: DuplicatesScreen,
      permission: "beneficiaries.merge",
    },
    {
      name: "beneficiaries.merge",
      path: "beneficiaries/:id/merge/:otherId",
      component: MergeScreen,
      permission: "beneficiaries.merge",
    },
    {
      name: "profile.customFields",
      path: "settings/fields",
      component: CustomFieldsScreen,
      permission: "customFields.update",
    },
    ...REPORT_SCREENS,
    { name: "approvals", path: "approvals", component: ApprovalsScreen, permission: "approvals.browse" },
    { name: "history", path: "history/:collection/:id", component: HistoryScreen, permission: "history.browse" },
    { name: "projects", path: "projects", component: ProjectsScreen, permission: "projects.browse" },
    { name: "centers", path: "centers", component: CentersScreen, permission: "centers.browse" },
    { name: "groups", path: "groups", component: GroupsScreen, permission: "groups.browse" },
    {
      name: "beneficiaries",
      path: "beneficiaries",
      component: BeneficiariesScreen,
      permission: "beneficiaries.browse",
    },
    { name: "programs", path: "programs", component: ProgramsScreen, permission: "programs.browse" },
    { name: "staff", path: "staff", component: StaffListScreen, permission: "staff.browse" },
    {
      name: "staffAttendance",
      path: "staff-attendance",
      component: StaffAttendanceScreen,
      permission: "staffAttendance.browse",
    },
    { name: "members", path: "members", component: MembersScreen, permission: "members.browse" },
    { name: "members.new", path: "members/new", component: InviteForm, permission: "members.create" },
    { name: "members.show", path: "members/:id", component: MemberScreen, permission: "members.update" },
    { name: "profile.settings", path: "settings", component: SettingsScreen, permission: "organization.update" },
    ...FROM_LINKS,
    ...recordScreens("staff", StaffScreen, StaffForm, "staff.browse"),
    ...recordScreens("departments", DepartmentScreen, DepartmentForm, "departments.browse"),
    ...recordScreens("projects", ProjectScreen, ProjectForm, "projects.browse"),
    ...recordScreens("centers", CenterScreen, CenterForm, "centers.browse"),
    ...recordScreens("groups", GroupScreen, GroupForm, "groups.browse"),
    ...recordScreens("beneficiaries", BeneficiaryScreen, BeneficiaryForm, "beneficiaries.browse"),
    ...recordScreens("programs", ProgramScreen, ProgramForm, "programs.browse"),
    ...recordScreens("activities", ActivityScreen, ActivityForm, "programs.browse"),
    ...recordScreens("sessions", SheetScreen, SessionForm, "sessions.browse"),
  ],
} satisfies Record<string, Screens>;
