import type { User } from "@rollbook/core/accounts/forms";
import type { Membership } from "@rollbook/core/organizations/organization";
import type { Place } from "@rollbook/core/store/backend";
import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { Mutex } from "async-mutex";
import { compact } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { deepClone } from "valtio/utils";

const STORAGE_NAME = "rollbook-device";
const ACCOUNT_KEY = "account";
const OWED_KEY = "signOutOwed";
const PLACE_PREFIX = "place/";

/** What lets the app start without a connection. */
export interface Remembered {
  serverUrl: string;
  user?: User | undefined;
  memberships: Membership[];
  organizationId?: string | undefined;
}

function keyOf({ userId, organizationId }: Place): string {
  return `${PLACE_PREFIX}${userId}/${organizationId}`;
}

/** What the device knows apart from any organization. Each fact has its own key, so that one browser tab cannot undo another's. */
export class DeviceMemory {
  /** Two connections that write to one SQLite file at once would fail. */
  private readonly lock = new Mutex();

  constructor(private readonly openStorage: (name: string) => Promise<DeviceStorage>) {}

  account(): Promise<Remembered | undefined> {
    return this.use((storage) => storage.get(ACCOUNT_KEY) as Promise<Remembered | undefined>);
  }

  rememberAccount({ serverUrl, user, memberships, organizationId }: Remembered): Promise<void> {
    // IndexedDB cannot store a proxy.
    return this.set(ACCOUNT_KEY, deepClone({ serverUrl, user, memberships, organizationId }));
  }

  /** Whether there is a sign-out that the server has not heard of yet. */
  async owesSignOut(): Promise<boolean> {
    return (await this.use((storage) => storage.get(OWED_KEY))) === true;
  }

  setOwesSignOut(owed: boolean): Promise<void> {
    return this.set(OWED_KEY, owed);
  }

  /** Every store that this device may hold something in, other users' too. */
  async places(): Promise<Place[]> {
    return compact([...(await this.use((storage) => storage.load(PLACE_PREFIX))).values()]) as Place[];
  }

  addPlace(place: Place): Promise<void> {
    return this.set(keyOf(place), place);
  }

  removePlace(place: Place): Promise<void> {
    return this.set(keyOf(place), undefined);
  }

  private set(key: string, value: unknown): Promise<void> {
    return this.use(async (storage) => {
      // A launch sets what is there already, and a write would make it wait for the disk.
      if (!isEqual(await storage.get(key), value)) await storage.write(new Map([[key, value]]));
    });
  }

  private use<Result>(work: (storage: DeviceStorage) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(async () => {
      const storage = await this.openStorage(STORAGE_NAME);
      return work(storage).finally(() => storage.close());
    });
  }
}
