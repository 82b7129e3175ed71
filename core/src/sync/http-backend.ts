import type { User } from "../accounts/forms";
import { doneFrame, SecurityApi } from "../accounts/security-api";
import type { Membership, Organization } from "../organizations/organization";
import { Problem } from "../problems/problem";
import { type } from "../records/schema";
import type { Backend, Place, ServerInfo, SignInRequest } from "../store/backend";
import { placeOf } from "../store/backend";
import type { DataStore } from "../store/data-store";
import type { ApiClient } from "./api-client";
import { COPY_PREFIX, type DeviceStorage, DRAFT_PREFIX, PHOTO_PREFIX } from "./device-storage";
import type { HttpStore } from "./http-store";
import type { OnlineApi } from "./online-api";
import { onlineAt } from "./online-api";
import { Queue } from "./queue";
import { isHeld } from "./queued-write";
import { Sender } from "./sender";
import type { OpenSocket } from "./sync-triggers";

export interface Device {
  /** Opens the storage of that name, creating it if need be. */
  openStorage(name: string): Promise<DeviceStorage>;
  openSocket?: OpenSocket | undefined;
  /** The store brings every command with it, and signing in needs none. */
  loadStore(): Promise<{ HttpStore: typeof HttpStore }>;
}

const infoFrame = type({ signUpOpen: "boolean", demoRoles: "string[]" });
const membershipsFrame = type({ items: type({ organization: { id: "string" }, member: { id: "string" } }).array() });

export class HttpBackend implements Backend {
  constructor(
    private readonly api: ApiClient,
    private readonly device: Device,
  ) {}

  get security(): SecurityApi {
    return new SecurityApi((request) => this.api.authorized(request));
  }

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
    const { HttpStore } = await this.device.loadStore().catch(() => {
      throw new Problem("unreachable");
    });
    const storage = await this.storageOf(placeOf(membership));
    return HttpStore.open({ api: this.api, storage, membership, openSocket: this.device.openSocket });
  }

  forgetStore(place: Place, { keepApplied } = { keepApplied: false }): Promise<void> {
    return this.withQueue(place, async (queue, storage) => {
      for (const prefix of [COPY_PREFIX, PHOTO_PREFIX]) await storage.clear(prefix);
      await queue.dropApplied(() => !keepApplied);
    });
  }

  countUnsent(place: Place): Promise<number> {
    return this.withQueue(
      place,
      async (queue, storage) =>
        queue.writes.filter(({ received }) => !received).length + (await storage.keys(DRAFT_PREFIX)).length,
    );
  }

  flushStore(place: Place): Promise<void> {
    return this.withQueue(place, (queue) => new Sender(queue, onlineAt(this.api, place)).sendWaiting());
  }

  async surrenderStore(place: Place): Promise<number> {
    await this.forgetStore(place);
    return this.withQueue(place, async (queue, storage) => {
      await queue.resendAll();
      await new Sender(queue, onlineAt(this.api, place)).sendWaiting();
      await storage.clear("");
      return queue.writes.filter(isHeld).length;
    });
  }

  online(membership: Membership): OnlineApi {
    return onlineAt(this.api, placeOf(membership));
  }

  private storageOf({ userId, organizationId }: Place): Promise<DeviceStorage> {
    return this.device.openStorage(`rollbook-${userId}-${organizationId}`);
  }

  private async withQueue<Result>(
    place: Place,
    use: (queue: Queue, storage: DeviceStorage) => Promise<Result>,
  ): Promise<Result> {
    const storage = await this.storageOf(place);
    try {
      return await use(await Queue.load(storage), storage);
    } finally {
      await storage.close();
    }
  }
}
