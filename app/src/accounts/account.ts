import type { User } from "@rollbook/core/accounts/forms";
import type { Membership } from "@rollbook/core/organizations/organization";
import { isProblem } from "@rollbook/core/problems/problem";
import type { Backend, SignInRequest } from "@rollbook/core/store/backend";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { Mutex } from "async-mutex";
import { proxy, ref } from "valtio";
import { deepClone } from "valtio/utils";
import { discardExports } from "../platform/hand-over";
import { SERVER } from "../platform/server-address";

const STORAGE_NAME = "rollbook-device";
const REMEMBERED_KEY = "account";

/** What lets the app start without a connection. */
interface Remembered {
  serverUrl: string;
  user?: User | undefined;
  memberships: Membership[];
  organizationId?: string | undefined;
  /** A sign-out that the server has not heard of yet. */
  signOutOwed?: boolean;
}

const NOBODY = { user: undefined, organizationId: undefined };

export interface AccountState extends Remembered {
  phase: "starting" | "failed" | "ready";
  /** The server ended the last sign-in. */
  expired: boolean;
  /** Tells a new sign-in from the one before, even if it is the same user's. */
  signInCount: number;
  store: DataStore | undefined;
}

/** Who is signed in, and which organization is open. */
export class Account {
  readonly state = proxy<AccountState>({
    phase: "starting",
    serverUrl: SERVER.suggested,
    memberships: [],
    expired: false,
    signInCount: 0,
    store: undefined,
  });
  /** Unsaved forms. They are keyed by user, so an expired sign-in gives them back to that user alone. */
  readonly drafts = proxy<Record<string, Record<string, unknown>>>({});
  backend: Backend;
  /** Two connections that write to one SQLite file at once would fail. */
  private readonly storageLock = new Mutex();

  constructor(
    private readonly connect: (serverUrl: string) => Backend,
    private readonly openStorage: (name: string) => Promise<DeviceStorage>,
  ) {
    this.backend = connect(this.state.serverUrl);
  }

  async start(): Promise<void> {
    try {
      const stored = await this.withStorage((storage) => storage.load());
      Object.assign(this.state, stored.get(REMEMBERED_KEY));
      this.backend = this.connect(this.state.serverUrl);
      await this.openRemembered();
      this.state.phase = "ready";
    } catch {
      this.state.phase = "failed";
      return;
    }
    // Both are tried again at the next start if the server cannot be reached now.
    await (this.state.signOutOwed ? this.tellSignOut() : this.state.user && this.refreshMemberships().catch(() => {}));
  }

  backendAt(serverUrl: string): Backend {
    return serverUrl === this.state.serverUrl ? this.backend : this.connect(serverUrl);
  }

  async signIn(request: SignInRequest, serverUrl = this.state.serverUrl): Promise<void> {
    const backend = this.backendAt(serverUrl);
    const user = await backend.signIn(request);
    const memberships = await backend.listMemberships();
    await this.forgetAllBut(memberships);
    await this.closeStore();
    this.backend = backend;
    const [only] = memberships.length === 1 ? memberships : [];
    const store = only && (await this.open(only));
    await this.remember({
      serverUrl,
      user,
      memberships,
      organizationId: only?.organization.id,
      signOutOwed: false,
      expired: false,
      signInCount: this.state.signInCount + 1,
      store,
    });
  }

  async refreshMemberships(): Promise<void> {
    const { user } = this.state;
    try {
      const memberships = await this.backend.listMemberships();
      if (this.state.user !== user) return;
      await this.forgetAllBut(memberships);
      await this.remember({ memberships });
    } catch (error) {
      if (!isProblem(error, "signed-out")) throw error;
      await this.expire();
    }
  }

  async createOrganization(values: object): Promise<void> {
    const membership = await this.backend.createOrganization(values);
    this.state.memberships.push(membership);
    await this.choose(membership.organization.id);
  }

  async choose(organizationId: string | undefined): Promise<void> {
    await this.closeStore();
    await this.remember({ organizationId });
    await this.openRemembered();
  }

  /** Deletes this user's local copies. Their unsent work stays on the device for their return. */
  async signOut(): Promise<void> {
    const memberships = deepClone(this.state.memberships);
    await Promise.all([this.closeStore(), this.remember({ ...NOBODY, memberships: [], signOutOwed: true })]);
    for (const key of Object.keys(this.drafts)) delete this.drafts[key];
    for (const membership of memberships) await this.backend.forgetStore(membership);
    discardExports();
    await this.tellSignOut();
  }

  async signOutEverywhere(): Promise<void> {
    await this.backend.signOutEverywhere();
    await this.signOut();
  }

  private async tellSignOut(): Promise<void> {
    try {
      await this.backend.signOut();
      await this.remember({ signOutOwed: false });
    } catch (error) {
      if (!isProblem(error)) throw error;
    }
  }

  private async expire(): Promise<void> {
    await Promise.all([this.closeStore(), this.remember({ ...NOBODY, expired: true })]);
  }

  private async leave(membership: Membership): Promise<void> {
    const memberships = this.state.memberships.filter(
      ({ organization }) => organization.id !== membership.organization.id,
    );
    await this.closeStore();
    await this.backend.forgetStore(membership);
    await this.remember({ memberships, organizationId: undefined });
  }

  /** Deletes the copies of memberships that have ended, or that were the previous user's. */
  private async forgetAllBut(kept: Membership[]): Promise<void> {
    const ended = deepClone(this.state.memberships).filter(
      ({ member }) => !kept.some((other) => other.member.id === member.id),
    );
    for (const membership of ended) {
      const isOpen = this.state.store?.membership.member.id === membership.member.id;
      await (isOpen ? this.leave(membership) : this.backend.forgetStore(membership));
    }
  }

  private async openRemembered(): Promise<void> {
    const membership = this.state.memberships.find(({ organization }) => organization.id === this.state.organizationId);
    if (membership) this.state.store = await this.open(deepClone(membership));
    else this.state.organizationId = undefined;
  }

  private async open(membership: Membership): Promise<DataStore> {
    const store = await this.backend.openStore(membership);
    const stopWatching = store.subscribe(() => {
      const { connection } = store.status;
      if (connection !== "signed-out" && connection !== "revoked") return;
      stopWatching();
      if (this.state.store === store) void (connection === "revoked" ? this.leave(membership) : this.expire());
    });
    return ref(store);
  }

  private async closeStore(): Promise<void> {
    const { store } = this.state;
    this.state.store = undefined;
    await store?.close();
  }

  private async remember(changes: Partial<AccountState>): Promise<void> {
    const { serverUrl, user, memberships, organizationId, signOutOwed } = Object.assign(this.state, changes);
    // IndexedDB cannot store a proxy.
    const remembered = deepClone<Remembered>({ serverUrl, user, memberships, organizationId, signOutOwed });
    await this.withStorage((storage) => storage.write(new Map([[REMEMBERED_KEY, remembered]])));
  }

  private async withStorage<Result>(use: (storage: DeviceStorage) => Promise<Result>): Promise<Result> {
    return this.storageLock.runExclusive(async () => {
      const storage = await this.openStorage(STORAGE_NAME);
      return use(storage).finally(() => storage.close());
    });
  }
}
