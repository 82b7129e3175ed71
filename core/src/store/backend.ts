import type { User } from "../accounts/forms";
import type { SecurityApi } from "../accounts/security-api";
import type { Membership } from "../organizations/organization";
import type { Role } from "../records/choices";
import type { OnlineApi } from "../sync/online-api";
import type { DataStore } from "./data-store";

export interface ServerInfo {
  signUpOpen: boolean;
  sendsMail: boolean;
  /** The address for links, if the operator gave one. */
  publicUrl: string | null;
  /** Empty except under `rollbook demo`. */
  demoRoles: Role[];
}

/** The fields of one of the forms in `accounts/forms.ts`, as typed. */
export type SignInRequest =
  { way: "register" | "login" | "accept" | "reset"; values: object } | { way: "demo"; values: { role: Role } };

/** Whose data a storage on the device holds. There is one per user and organization, so nobody sees or sends another's work. */
export interface Place {
  userId: string;
  organizationId: string;
}

export function placeOf({ organization, member }: Membership): Place {
  return { userId: String(member.userId), organizationId: organization.id };
}

/** Everything outside one organization's store: accounts, organizations, and what needs a connection. */
export interface Backend {
  readonly security: SecurityApi;
  describe(): Promise<ServerInfo>;
  signIn(request: SignInRequest): Promise<User>;
  signOut(): Promise<void>;
  /** Ends every sign-in of this account, this device's too. */
  signOutEverywhere(): Promise<void>;
  changePassword(values: object): Promise<void>;
  requestResetMail(values: object): Promise<void>;
  listMemberships(): Promise<Membership[]>;
  createOrganization(values: object): Promise<Membership>;
  openStore(membership: Membership): Promise<DataStore>;
  /** Deletes the device's copy of an organization. Unsent work stays for the same member's return. */
  forgetStore(place: Place, options?: { keepApplied: boolean }): Promise<void>;
  /** The writes and drafts that are only on this device. */
  countUnsent(place: Place): Promise<number>;
  /** Sends the unsent work of a store that is not open. */
  flushStore(place: Place): Promise<void>;
  /** After a revocation: hands all unsent work to the organization's Admins, then deletes everything. Resolves to how much that was. */
  surrenderStore(place: Place): Promise<number>;
  online(membership: Membership): OnlineApi;
}
