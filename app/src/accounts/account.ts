import type { Membership } from "@rollbook/core/organizations/organization";
import { isProblem } from "@rollbook/core/problems/problem";
import type { Backend, Place, SignInRequest } from "@rollbook/core/store/backend";
import { placeOf } from "@rollbook/core/store/backend";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { SlowCalls } from "@rollbook/core/sync/slow-calls";
import { Mutex } from "async-mutex";
import { proxy, ref } from "valtio";
import { deepClone } from "valtio/utils";
import type { Drafts } from "../forms/kept-drafts";
import { keepDraftsIn } from "../forms/kept-drafts";
import { discardExports } from "../platform/export-folder";
import { SERVER } from "../platform/server-address";
import type { Remembered } from "./device-memory";
import { DeviceMemory } from "./device-memory";

const TEND_AGAIN_MS = 30_000;

export interface AccountState extends Remembered {
  phase: "starting" | "failed" | "ready";
  /** The server ended the last sign-in. */
  expired: boolean;
  /** Set once access to an organization has ended, with the number of writes that went to its Admins once they have. */
  revocation?: { handedIn?: number } | undefined;
  /** Tells a new sign-in from the one before, even if it is the same user's. */
  signInCount: number;
  store: DataStore | undefined;
}

function signedOut(): Partial<AccountState> {
  return { user: undefined, organizationId: undefined, memberships: [], revocation: undefined };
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
  /** Unsaved forms. They are keyed by member or user, so an expired sign-in gives them back to that user alone. */
  readonly drafts = proxy<Drafts>({});
  readonly slowCalls = new SlowCalls();
  backend: Backend;
  private readonly memory: DeviceMemory;
  /** Keeps a sign-out that is told late from ending the next user's sign-in. */
  private readonly tokenLock = new Mutex();
  private readonly tendingLock = new Mutex();
  private nextTending: ReturnType<typeof setTimeout> | undefined;
  private stopKeepingDrafts: (() => void) | undefined;

  constructor(
    private readonly connect: (serverUrl: string, slowCalls: SlowCalls) => Backend,
    openStorage: (name: string) => Promise<DeviceStorage>,
  ) {
    this.backend = connect(this.state.serverUrl, this.slowCalls);
    this.memory = new DeviceMemory(openStorage);
  }

  async start(): Promise<void> {
    try {
      // The app may have been ended in the middle of a sign-out.
      const deliberately = await this.memory.owesSignOut();
      Object.assign(this.state, await this.memory.account(), deliberately && signedOut());
      this.backend = this.connect(this.state.serverUrl, this.slowCalls);
      if (!this.state.user) await this.forgetCopies({ deliberately });
    } catch {
      this.state.phase = "failed";
      return;
    }
    // If the organization cannot be opened, its list is shown, where trying again says why.
    await this.choose(this.state.organizationId).catch(() => {});
    this.state.phase = "ready";
    await this.catchUp();
  }

  /** Does what had to wait for a connection. What fails is tried again at the next call. */
  async catchUp(): Promise<void> {
    await (this.state.user ? this.refreshMemberships() : this.tellSignOut()).catch(() => {});
  }

  backendAt(serverUrl: string): Backend {
    return serverUrl === this.state.serverUrl ? this.backend : this.connect(serverUrl, this.slowCalls);
  }

  async signIn(request: SignInRequest, serverUrl = this.state.serverUrl): Promise<void> {
    const backend = this.backendAt(serverUrl);
    const user = await this.tokenLock.runExclusive(async () => {
      const signedIn = await backend.signIn(request);
      await this.memory.setOwesSignOut(false);
      return signedIn;
    });
    const memberships = await backend.listMemberships();
    await this.closeStore();
    await this.forgetCopies({ deliberately: false, except: user.id });
    this.backend = backend;
    const only = memberships.find(({ needsTwoStep }) => memberships.length === 1 && !needsTwoStep);
    const store = only && (await this.open(only));
    const fresh = { expired: false, revocation: undefined, signInCount: this.state.signInCount + 1 };
    await this.remember({ serverUrl, user, memberships, organizationId: only?.organization.id, store, ...fresh });
    void this.tendClosedStores();
  }

  async createOrganization(values: object): Promise<void> {
    const membership = await this.backend.createOrganization(values);
    this.state.memberships.push(membership);
    await this.choose(membership.organization.id);
  }

  async choose(organizationId: string | undefined): Promise<void> {
    await this.closeStore();
    const membership = this.openable(organizationId);
    this.state.organizationId = membership?.organization.id;
    try {
      await this.remember({ store: membership && (await this.open(deepClone(membership))) });
    } catch (error) {
      if (!this.state.store) this.state.organizationId = undefined;
      throw error;
    }
  }

  /** The writes and drafts of this user that are only on this device, in any organization. */
  async countUnsent(): Promise<number> {
    let count = 0;
    for (const place of await this.ownPlaces()) count += await this.backend.countUnsent(place);
    return count;
  }

  /** Deletes this user's local copies. Their unsent work stays on the device for their return. */
  async signOut(): Promise<void> {
    await this.memory.setOwesSignOut(true);
    await this.endSignIn({ deliberately: true });
    for (const key of Object.keys(this.drafts)) delete this.drafts[key];
    await this.catchUp();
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
      if (this.state.user === user) await this.endSignIn({ deliberately: false });
    }
  }

  private async keepOnly(memberships: Membership[]): Promise<void> {
    await this.remember({ memberships });
    const { organizationId } = this.state;
    if (organizationId && !this.openable(organizationId)) await this.choose(undefined);
    await this.tendClosedStores();
  }

  /** Sends what waits in the user's other organizations, and gives up those of which they are no longer a member. */
  private tendClosedStores(): Promise<void> {
    return this.tendingLock.runExclusive(async () => {
      for (const place of await this.ownPlaces()) {
        if (place.organizationId === this.state.organizationId) continue;
        await (this.isMemberOf(place.organizationId) ? this.backend.flushStore(place) : this.surrender(place)).catch(
          () => {
            clearTimeout(this.nextTending);
            this.nextTending = setTimeout(() => this.tendClosedStores(), TEND_AGAIN_MS);
          },
        );
      }
    });
  }

  private async surrender(place: Place): Promise<void> {
    discardExports();
    this.state.revocation = {};
    this.state.revocation = { handedIn: await this.backend.surrenderStore(place) };
    await this.memory.removePlace(place);
  }

  private async endSignIn(how: { deliberately: boolean }): Promise<void> {
    await this.closeStore();
    // On disk before it shows, so that closing the app at once cannot undo it.
    await this.memory.rememberAccount({ ...this.state, ...signedOut() });
    // Stored once more, because an answer that arrived meanwhile may have remembered the user again.
    await this.forgetCopies(how).finally(() => this.remember({ ...signedOut(), expired: !how.deliberately }));
    discardExports();
  }

  /** A server ends all sign-ins when it is restored, which is just when a device's applied writes are needed again. */
  private async forgetCopies({ deliberately, except }: { deliberately: boolean; except?: string }): Promise<void> {
    for (const place of await this.memory.places()) {
      if (place.userId !== except) await this.backend.forgetStore(place, { keepApplied: !deliberately });
    }
  }

  private tellSignOut(): Promise<void> {
    return this.tokenLock.runExclusive(async () => {
      if (!(await this.memory.owesSignOut())) return;
      await this.backend.signOut();
      await this.memory.setOwesSignOut(false);
    });
  }

  private async open(membership: Membership): Promise<DataStore> {
    await this.memory.addPlace(placeOf(membership));
    const store = await this.backend.openStore(membership);
    this.stopKeepingDrafts = keepDraftsIn(store, this.drafts);
    let previous = store.status.connection;
    const stopWatching = store.subscribe(() => {
      const { connection } = store.status;
      // To a store, an organization that has begun to require two-step sign-in looks like a lost connection.
      if (connection === "offline" && previous !== "offline") void this.catchUp();
      previous = connection;
      if (this.state.store !== store || (connection !== "signed-out" && connection !== "revoked")) return;
      stopWatching();
      const others = this.state.memberships.filter(({ member }) => member.id !== membership.member.id);
      void (connection === "revoked" ? this.keepOnly(others) : this.endSignIn({ deliberately: false }));
    });
    return ref(store);
  }

  private async closeStore(): Promise<void> {
    const { store } = this.state;
    this.state.store = undefined;
    this.stopKeepingDrafts?.();
    await store?.close();
  }

  private openable(organizationId: string | undefined): Membership | undefined {
    return this.state.memberships.find(
      ({ organization, needsTwoStep }) => organization.id === organizationId && !needsTwoStep,
    );
  }

  private isMemberOf(organizationId: string): boolean {
    return this.state.memberships.some(({ organization }) => organization.id === organizationId);
  }

  private async ownPlaces(): Promise<Place[]> {
    return (await this.memory.places()).filter(({ userId }) => userId === this.state.user?.id);
  }

  private remember(changes: Partial<AccountState>): Promise<void> {
    return this.memory.rememberAccount(Object.assign(this.state, changes));
  }
}
