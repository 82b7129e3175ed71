import type { User } from "../accounts/forms";
import type { Membership, Organization } from "../organizations/organization";
import { Problem } from "../problems/problem";
import { type } from "../records/schema";
import type { Backend, ServerInfo, SignInRequest } from "../store/backend";
import type { DataStore } from "../store/data-store";
import type { ApiClient } from "./api-client";
import { COPY_PREFIX, type DeviceStorage } from "./device-storage";
import { HttpStore } from "./http-store";
import { OnlineApi } from "./online-api";
import { Queue } from "./queue";
import type { OpenSocket } from "./sync-triggers";

export interface Device {
  /** Opens the storage of that name, creating it if need be. */
  openStorage(name: string): Promise<DeviceStorage>;
  openSocket?: OpenSocket | undefined;
}

const doneFrame = type({ done: "true" });
const infoFrame = type({ signUpOpen: "boolean", demoRoles: "string[]" });
const membershipsFrame = type({ items: type({ organization: { id: "string" }, member: { id: "string" } }).array() });

export class HttpBackend implements Backend {
  constructor(
    private readonly api: ApiClient,
    private readonly device: Device,
  ) {}

  describe(): Promise<ServerInfo> {
    return this.api.anonymous({ path: "/auth/options", frame: infoFrame });
  }

  async signIn({ way, values }: SignInRequest): Promise<User> {
    return (await this.api.signIn(`/auth/${way}`, values)).user;
  }

  signOut(): Promise<void> {
    return this.api.signOut();
  }

  signOutEverywhere(): Promise<void> {
    return this.api.authorized({ method: "POST", path: "/auth/logout-all", body: {}, frame: doneFrame });
  }

  changePassword(body: object): Promise<void> {
    return this.api.authorized({ method: "POST", path: "/auth/password", body, frame: doneFrame });
  }

  requestResetMail(body: object): Promise<void> {
    return this.api.anonymous({ method: "POST", path: "/auth/forgot", body, frame: doneFrame });
  }

  async listMemberships(): Promise<Membership[]> {
    return (await this.api.authorized<{ items: Membership[] }>({ path: "/orgs", frame: membershipsFrame })).items;
  }

  async createOrganization(body: object): Promise<Membership> {
    const { id } = await this.api.authorized<Organization>({
      method: "POST",
      path: "/orgs",
      body,
      frame: type({ id: "string" }),
    });
    const membership = (await this.listMemberships()).find(({ organization }) => organization.id === id);
    if (!membership) throw new Problem("not-a-member");
    return membership;
  }

  async openStore(membership: Membership): Promise<DataStore> {
    const storage = await this.storageOf(membership);
    return HttpStore.open({ api: this.api, storage, membership, openSocket: this.device.openSocket });
  }

  async forgetStore(membership: Membership): Promise<void> {
    const storage = await this.storageOf(membership);
    await storage.clear(COPY_PREFIX);
    await new Queue(storage, await storage.load()).dropAcknowledged();
    await storage.close();
  }

  online({ organization, member }: Membership): OnlineApi {
    return new OnlineApi((request) => this.api.authorized({ ...request, asUser: member.userId }), organization.id);
  }

  /** One per user and organization, so that nobody sees or sends another's work. */
  private storageOf({ organization, member }: Membership): Promise<DeviceStorage> {
    return this.device.openStorage(`rollbook-${member.userId}-${organization.id}`);
  }
}
