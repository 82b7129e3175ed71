import { COPY_PREFIX, type DeviceStorage } from "@rollbook/core/sync/device-storage";
import { openDB } from "idb";
import { v4 as newId } from "uuid";

const ENTRIES = "entries";
const OWNER_KEY = `${COPY_PREFIX}owner`;

/**
 * Tabs share this storage. Each queued write has its own key, so any tab may add one. The copy is
 * written only by the tab that loaded it last, since two writers would mix chunks of different ages.
 */
export async function openStorage(name: string): Promise<DeviceStorage> {
  const database = await openDB(name, 1, { upgrade: (fresh) => void fresh.createObjectStore(ENTRIES) });
  const tabId = newId();
  const begin = () => database.transaction(ENTRIES, "readwrite", { durability: "strict" });
  return {
    async load() {
      const { store, done } = begin();
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll(), store.put(tabId, OWNER_KEY), done]);
      // Asks the browser not to evict unsent work. Absent on plain HTTP.
      void navigator.storage?.persist();
      return new Map(keys.map((key, index) => [String(key), values[index]]));
    },
    async write(changes) {
      const { store, done } = begin();
      const ownsCopy = (await store.get(OWNER_KEY)) === tabId;
      const allowed = [...changes].filter(([key]) => ownsCopy || !key.startsWith(COPY_PREFIX));
      await Promise.all([
        ...allowed.map(([key, value]) => (value === undefined ? store.delete(key) : store.put(value, key))),
        done,
      ]);
    },
    clear: (prefix) => database.delete(ENTRIES, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    close: async () => database.close(),
  };
}
