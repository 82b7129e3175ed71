import type { User } from "@rollbook/core/accounts/forms";
import type { Membership } from "@rollbook/core/organizations/organization";
import { isProblem } from "@rollbook/core/problems/problem";
import type { Backend, Place, SignInRequest } from "@rollbook/core/store/backend";
import { placeOf } from "@rollbook/core/store/backend";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { SlowCalls } from "@rollbook/core/sync/slow-calls";
import { Mutex } from "async-mutex";
import { uniqWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { proxy, ref } from "valtio";
import { deepClone } from "valtio/utils";
import type { Drafts } from "../forms/kept-drafts";
import { keepDraftsIn } from "../forms/kept-drafts";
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
  /** Every store that this device may hold unsent work in, other users' too. */
  places: Place[];
  /** A sign-out that the server has not heard of yet. */
  signOutOwed?: boolean;
}

export interface AccountState extends Remembered {
  phase: "starting" | "failed" | "ready";
  /** The server ended the last sign-in. */
  expired: boolean;
  /** Set once access to an organization has ended, with the number of writes that went to its Admins. */
  revocation?: { handedIn: number } | undefined;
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
    places: [],
    expired: false,
    signInCount: 0,
    store: undefined,
  });
  /** Unsaved forms. They are keyed by member or user, so an expired sign-in gives them back to that user alone. */
  readonly drafts = proxy<Drafts>({});
  readonly slowCalls = new SlowCalls();
  backend: Backend;
  /** Two connections that write to one SQLite file at once would fail. */
  private readonly storageLock = new Mutex();
  private readonly tendingLock = new Mutex();
  private stopKeepingDrafts: (() => void) | undefined;

  constructor(
    private readonly connect: (serverUrl: string, slowCalls: SlowCalls) => Backend,
    private readonly openStorage: (name: string) => Promise<DeviceStorage>,
  ) {
    this.backend = connect(this.state.serverUrl, this.slowCalls);
  }

  async start(): Promise<void> {
    try {
      Object.assign(this.state, await this.withStorage((storage) => storage.get(REMEMBERED_KEY)));
      this.backend = this.connect(this.state.serverUrl, this.slowCalls);
      // The app may have been ended in the middle of a sign-out.
      if (!this.state.user) await this.forgetCopies(() => true);
      await this.choose(this.state.organizationId);
      this.state.phase = "ready";
    } catch {
      this.state.phase = "failed";
      return;
    }
    await this.catchUp();
  }

  /** Does what had to wait for a connection. What fails is tried again at the next call. */
  async catchUp(): Promise<void> {
    await (this.state.signOutOwed ? this.tellSignOut() : this.state.user && this.refreshMemberships().catch(() => {}));
  }

  backendAt(serverUrl: string): Backend {
    return serverUrl === this.state.serverUrl ? this.backend : this.connect(serverUrl, this.slowCalls);
  }

  async signIn(request: SignInRequest, serverUrl = this.state.serverUrl): Promise<void> {
    const backend = this.backendAt(serverUrl);
    const user = await backend.signIn(request);
    const memberships = await backend.listMemberships();
    await this.closeStore();
    await this.forgetCopies(({ userId }) => userId !== user.id);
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
      revocation: undefined,
      signInCount: this.state.signInCount + 1,
      store,
    });
    void this.tendClosedStores();
  }

  async createOrganization(values: object): Promise<void> {
    const membership = await this.backend.createOrganization(values);
    this.state.memberships.push(membership);
    await this.choose(membership.organization.id);
  }

  async choose(organizationId: string | undefined): Promise<void> {
    await this.closeStore();
    const membership = this.state.memberships.find(({ organization }) => organization.id === organizationId);
    this.state.organizationId = membership?.organization.id;
    try {
      await this.remember({ store: membership && (await this.open(deepClone(membership))) });
    } catch (error) {
      if (!this.state.store) this.state.organizationId = undefined;
      throw error;
    }
  }

  /** Deletes this user's local copies. Their unsent work stays on the device for their return. */
  async signOut(): Promise<void> {
    await this.endSignIn({ signOutOwed: true });
    for (const key of Object.keys(this.drafts)) delete this.drafts[key];
    await this.tellSignOut();
  }

  async signOutEverywhere(): Promise<void> {
    await this.backend.signOutEverywhere();
    await this.signOut();
  }

  private async refreshMemberships(): Promise<void> {
    const { user } = this.state;
    const known = this.state.memberships.length;
    try {
      const memberships = await this.backend.listMemberships();
      // An organization that was created meanwhile is missing from the answer.
      if (this.state.user === user && this.state.memberships.length === known) await this.keepOnly(memberships);
    } catch (error) {
      if (!isProblem(error, "signed-out")) throw error;
      if (this.state.user === user) await this.endSignIn({ expired: true });
    }
  }

  private async keepOnly(memberships: Membership[]): Promise<void> {
    await this.remember({ memberships });
    const { organizationId } = this.state;
    if (organizationId && !memberships.some(({ organization }) => organization.id === organizationId))
      await this.choose(undefined);
    await this.tendClosedStores();
  }

  /** Sends what waits in the user's other organizations, and gives up those of which they are no longer a member. */
  private tendClosedStores(): Promise<void> {
    return this.tendingLock.runExclusive(async () => {
      for (const place of deepClone(this.state.places)) {
        const { user, memberships, organizationId } = this.state;
        if (place.userId !== user?.id || place.organizationId === organizationId) continue;
        const isMember = memberships.some(({ organization }) => organization.id === place.organizationId);
        await (isMember ? this.backend.flushStore(place) : this.surrender(place)).catch(() => {});
      }
    });
  }

  private async surrender(place: Place): Promise<void> {
    discardExports();
    const handedIn = await this.backend.surrenderStore(place);
    const places = this.state.places.filter((other) => !isEqual({ ...other }, place));
    await this.remember({ places, revocation: { handedIn } });
  }

  private async endSignIn(how: Partial<AccountState>): Promise<void> {
    const signedOut = { user: undefined, organizationId: undefined, memberships: [], revocation: undefined, ...how };
    await this.closeStore();
    // On disk before it shows, so that closing the app at once cannot undo it.
    await this.persist({ ...this.state, ...signedOut });
    await this.forgetCopies(() => true).finally(() => Object.assign(this.state, signedOut));
    discardExports();
  }

  private async forgetCopies(which: (place: Place) => boolean): Promise<void> {
    for (const place of deepClone(this.state.places).filter(which)) await this.backend.forgetStore(place);
  }

  private async tellSignOut(): Promise<void> {
    try {
      if (this.state.signOutOwed) await this.backend.signOut();
      await this.remember({ signOutOwed: false });
    } catch (error) {
      if (!isProblem(error)) throw error;
    }
  }

  private async open(membership: Membership): Promise<DataStore> {
    await this.remember({ places: uniqWith([...deepClone(this.state.places), placeOf(membership)], isEqual) });
    const store = await this.backend.openStore(membership);
    this.stopKeepingDrafts = keepDraftsIn(store, this.drafts);
    const stopWatching = store.subscribe(() => {
      const { connection } = store.status;
      if (this.state.store !== store || (connection !== "signed-out" && connection !== "revoked")) return;
      stopWatching();
      const others = this.state.memberships.filter(({ member }) => member.id !== membership.member.id);
      void (connection === "revoked" ? this.keepOnly(others) : this.endSignIn({ expired: true }));
    });
    return ref(store);
  }

  private async closeStore(): Promise<void> {
    const { store } = this.state;
    this.state.store = undefined;
    this.stopKeepingDrafts?.();
    await store?.close();
  }

  private remember(changes: Partial<AccountState>): Promise<void> {
    return this.persist(Object.assign(this.state, changes));
  }

  private async persist({
    serverUrl,
    user,
    memberships,
    organizationId,
    places,
    signOutOwed,
  }: Remembered): Promise<void> {
    // IndexedDB cannot store a proxy.
    const remembered = deepClone<Remembered>({ serverUrl, user, memberships, organizationId, places, signOutOwed });
    await this.withStorage((storage) => storage.write(new Map([[REMEMBERED_KEY, remembered]])));
  }

  private withStorage<Result>(use: (storage: DeviceStorage) => Promise<Result>): Promise<Result> {
    return this.storageLock.runExclusive(async () => {
      const storage = await this.openStorage(STORAGE_NAME);
      return use(storage).finally(() => storage.close());
    });
  }
}
