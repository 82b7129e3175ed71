import { SecurityApi } from "../accounts/security-api";
import type { Member } from "../records/entities";
import { type } from "../records/schema";
import type { Place } from "../store/backend";
import type { ApiClient, Request } from "./api-client";

export type Send = <Reply>(request: Request) => Promise<Reply>;

export interface Invitation extends Member {
  invitationCode: string;
  /** Whether the server's mail service took the invitation. */
  mailed: boolean;
}

const record = type({ id: "string" });
const page = type({ items: record.array(), next: "string | null" });

/** What only the server can do for one organization. These calls are never queued. */
export class OnlineApi {
  constructor(
    private readonly send: Send,
    private readonly organizationId: string,
  ) {}

  get security(): SecurityApi {
    return new SecurityApi(this.send);
  }

  /** For a feature that declares its own calls. The path is within the organization. */
  call<Reply>(request: Request): Promise<Reply> {
    return this.send({ ...request, path: this.path(request.path) });
  }

  async listMembers(cursor?: string): Promise<Member[]> {
    const { items, next } = await this.send<{ items: Member[]; next: string | null }>({
      path: this.path("/members"),
      query: { cursor },
      frame: page,
    });
    return next ? [...items, ...(await this.listMembers(next))] : items;
  }

  invite(values: object): Promise<Invitation> {
    return this.write("POST", "/members", values);
  }

  updateMember(id: string, values: object): Promise<Member> {
    return this.write("PATCH", `/members/${id}`, values);
  }

  revokeMember(id: string): Promise<Member> {
    return this.write("POST", `/members/${id}/revoke`, {});
  }

  issueResetCode(memberId: string): Promise<{ resetCode: string }> {
    return this.write("POST", `/members/${memberId}/reset-code`, {});
  }

  signOutMember(id: string): Promise<unknown> {
    return this.write("POST", `/members/${id}/sign-out`, {});
  }

  erasePerson(id: string): Promise<unknown> {
    return this.call({ method: "POST", path: `/beneficiaries/${id}/erase`, body: {}, frame: record, unhurried: true });
  }

  updateProfile(values: object): Promise<Member> {
    return this.write("PATCH", "/profile", values);
  }

  updateOrganization(values: object): Promise<unknown> {
    return this.write("PATCH", "", values);
  }

  linkAccount(staffId: string, email: string | null | undefined): Promise<unknown> {
    return this.write("POST", `/staff/${staffId}/account`, { email });
  }

  enrollByCode(groupId: string, values: object): Promise<unknown> {
    return this.write("POST", `/groups/${groupId}/enroll`, values);
  }

  mergePeople(keptId: string, values: object): Promise<unknown> {
    return this.write("POST", `/beneficiaries/${keptId}/merge`, values);
  }

  private write<Reply>(method: "POST" | "PATCH", path: string, body: object): Promise<Reply> {
    return this.send({ method, path: this.path(path), body, frame: record });
  }

  private path(within: string): string {
    return `/orgs/${this.organizationId}${within}`;
  }
}

/** Never goes under another name than that of the place's user. */
export function onlineAt(api: ApiClient, { userId, organizationId }: Place): OnlineApi {
  return new OnlineApi((request) => api.authorized({ ...request, asUser: userId }), organizationId);
}
