import { ApiClient } from "@rollbook/core/sync/api-client";
import { HttpStore } from "@rollbook/core/sync/http-store";

/** Keeps only what JSON would, as a phone's storage does. */
export function memoryStorage() {
  const disk = new Map();
  return {
    load: async () => new Map([...disk].map(([key, text]) => [key, JSON.parse(text)])),
    async write(changes) {
      for (const [key, value] of changes) value === undefined ? disk.delete(key) : disk.set(key, JSON.stringify(value));
    },
    async clear(prefix) {
      for (const key of disk.keys()) if (key.startsWith(prefix)) disk.delete(key);
    },
    close: async () => {},
  };
}

/** A real store for a client's member, whose network a test can cut or bend through `device.network`. */
export async function openDevice(client, { openSocket = undefined, storage = memoryStorage() } = {}) {
  const { items } = await client.get("/orgs");
  const membership = items.find(({ organization }) => organization.id === client.orgId);
  const vault = {
    mode: "body",
    load: async () => client.session,
    save: async (tokens) => Object.assign(client.session, tokens),
  };
  const device = {
    storage,
    store: undefined,
    network: fetch,
    goOffline() {
      device.network = () => Promise.reject(new TypeError("Network request failed"));
    },
    async goOnline() {
      device.network = fetch;
      await device.store.sync();
    },
    async restart() {
      await device.store?.close();
      const api = new ApiClient(client.url, vault, (...request) => device.network(...request));
      device.store = await HttpStore.open({ api, storage, membership, openSocket });
    },
  };
  await device.restart();
  await device.store.sync();
  return device;
}
