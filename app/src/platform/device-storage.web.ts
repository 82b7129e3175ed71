import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { COPY_PREFIX } from "@rollbook/core/sync/device-storage";
import { partition } from "es-toolkit/array";
import { openDB } from "idb";
import { v4 as newId } from "uuid";

const ENTRIES = "entries";
const OWNER_KEY = `${COPY_PREFIX}owner`;

function under(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/**
 * Tabs share this storage. Each queued write and draft has its own key, so any tab may write one, and tells the others.
 * The copy belongs to the tab that loaded it last, until the user turns to another.
 */
export async function openStorage(name: string): Promise<DeviceStorage> {
  const database = await openDB(name, 1, { upgrade: (fresh) => void fresh.createObjectStore(ENTRIES) });
  const tabId = newId();
  const otherTabs = new BroadcastChannel(name);
  const begin = () => database.transaction(ENTRIES, "readwrite", { durability: "strict" });
  const put = (store: ReturnType<typeof begin>["store"], changes: [string, unknown][]): Promise<unknown>[] =>
    changes.map(([key, value]) => (value === undefined ? store.delete(key) : store.put(value, key)));
  // Asks the browser not to evict unsent work. Absent on plain HTTP.
  const askToPersist = (): void => void navigator.storage?.persist();

  return {
    async load(prefix) {
      const { store, done } = begin();
      const claim = prefix === COPY_PREFIX && store.put(tabId, OWNER_KEY);
      const [keys, values] = await Promise.all([
        store.getAllKeys(under(prefix)),
        store.getAll(under(prefix)),
        claim,
        done,
      ]);
      if (claim) askToPersist();
      return new Map(keys.map((key, index) => [String(key), values[index]]));
    },
    keys: async (prefix) => (await database.getAllKeys(ENTRIES, under(prefix))).map(String),
    get: (key) => database.get(ENTRIES, key),
    async write(changes) {
      const { store, done } = begin();
      const [copy, others] = partition([...changes], ([key]) => key.startsWith(COPY_PREFIX));
      const ownsCopy = (await store.get(OWNER_KEY)) === tabId;
      await Promise.all([...put(store, ownsCopy ? [...copy, ...others] : others), done]);
      if (others.length > 0) otherTabs.postMessage(others.map(([key]) => key));
    },
    async clear(prefix) {
      await database.delete(ENTRIES, under(prefix));
      otherTabs.postMessage([prefix]);
    },
    async close() {
      otherTabs.close();
      database.close();
    },
    shared: {
      watch: (listener) => otherTabs.addEventListener("message", ({ data }) => listener(data)),
      // Without an owner the copy was deleted on purpose, and must stay so.
      shouldTakeOver: async () =>
        document.hasFocus() && ![tabId, undefined].includes(await database.get(ENTRIES, OWNER_KEY)),
      async takeOver(wholeCopy) {
        const { store, done } = begin();
        await Promise.all([store.delete(under(COPY_PREFIX)), ...put(store, [[OWNER_KEY, tabId], ...wholeCopy]), done]);
      },
    },
  };
}
