import { v4 as newId } from "uuid";
import { LOGIN_FORM, REGISTER_FORM, type User } from "../accounts/forms";
import { SecurityApi } from "../accounts/security-api";
import { foundingMember } from "../members/founder";
import { type Membership, ORGANIZATION_FORM, type Organization } from "../organizations/organization";
import { Problem } from "../problems/problem";
import type { Member } from "../records/entities";
import { all, is } from "../records/filter";
import { parseFields } from "../records/parse-fields";
import { OnlineApi } from "../sync/online-api";
import type { RowsByEntity } from "../sync/protocol";
import type { Backend, ServerInfo, SignInRequest } from "./backend";
import type { DataStore } from "./data-store";
import { MemoryOrganization } from "./memory-store";

/** What only a real server does behaves here as it does offline. */
function unreachable(): Promise<never> {
  return Promise.reject(new Problem("unreachable"));
}

/** A `Backend` without a server, for tests. Its login is a stub: any password opens any member's account. */
export class MemoryBackend implements Backend {
  private readonly organizations = new Map<string, MemoryOrganization>();
  private user: User | undefined;

  constructor(private readonly now: () => number = Date.now) {}

  seed(organization: Organization, rows: RowsByEntity): void {
    this.organizations.set(organization.id, new MemoryOrganization(organization, this.now, rows));
  }

  async describe(): Promise<ServerInfo> {
    return { signUpOpen: true, sendsMail: false, publicUrl: null, demoRoles: [] };
  }

  async signIn({ way, values }: SignInRequest): Promise<User> {
    const { email, name } = parseFields(way === "register" ? REGISTER_FORM : LOGIN_FORM, values);
    const member = this.membershipsOf(email)[0]?.member;
    if (!member && way !== "register") throw new Problem("wrong-credentials");
    this.user = { id: member?.userId ?? newId(), email, name: member?.displayName ?? name };
    return this.user;
  }

  async signOut(): Promise<void> {
    this.user = undefined;
  }

  async listMemberships(): Promise<Membership[]> {
    return this.membershipsOf(this.signedIn().email);
  }

  async createOrganization(values: object): Promise<Membership> {
    const createdAt = new Date(this.now()).toISOString();
    const organization = { id: newId(), ...parseFields(ORGANIZATION_FORM, values), createdAt };
    const member = foundingMember(newId(), this.signedIn(), createdAt);
    this.seed(organization, { members: [member] });
    return { organization, member };
  }

  async openStore({ organization, member }: Membership): Promise<DataStore> {
    const shared = this.organizations.get(organization.id);
    if (!shared) throw new Problem("not-a-member");
    return shared.openStore(member.id);
  }

  // Nothing of a store is kept on the device.
  async forgetStore(): Promise<void> {}
  async flushStore(): Promise<void> {}
  countUnsent = async (): Promise<number> => 0;
  surrenderStore = async (): Promise<number> => 0;

  online({ organization }: Membership): OnlineApi {
    return new OnlineApi(unreachable, organization.id);
  }

  security = new SecurityApi(unreachable);
  signOutEverywhere = unreachable;
  changePassword = unreachable;
  requestResetMail = unreachable;

  private signedIn(): User {
    if (!this.user) throw new Problem("signed-out");
    return this.user;
  }

  private membershipsOf(email: string): Membership[] {
    return [...this.organizations.values()].flatMap(({ organization, tables }) =>
      tables
        .select("members", all(is("email", email), is("status", "active")))
        .map((member) => ({ organization, member: member as Member })),
    );
  }
}
