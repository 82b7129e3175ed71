import type { User } from "../accounts/forms";
import type { Membership } from "../organizations/organization";
import type { Role } from "../records/choices";
import type { AttendanceReport, ReportFilter } from "../reports/attendance";
import type { DataStore } from "./data-store";

export interface ServerInfo {
  signUpOpen: boolean;
  /** Empty except under `rollbook demo`. */
  demoRoles: Role[];
}

/** The fields of one of the forms in `accounts/forms.ts`, as typed. */
export type SignInRequest =
  { way: "register" | "login" | "accept"; values: object } | { way: "demo"; values: { role: Role } };

/** Everything outside one organization's store: accounts, organizations and reports. */
export interface Backend {
  describe(): Promise<ServerInfo>;
  signIn(request: SignInRequest): Promise<User>;
  signOut(): Promise<void>;
  listMemberships(): Promise<Membership[]>;
  createOrganization(values: object): Promise<Membership>;
  openStore(membership: Membership): Promise<DataStore>;
  /** Deletes the device's copy of an organization. Unsent work stays for the same member's return. */
  forgetStore(membership: Membership): Promise<void>;
  attendanceReport(organizationId: string, filter: Partial<ReportFilter>): Promise<AttendanceReport>;
}
