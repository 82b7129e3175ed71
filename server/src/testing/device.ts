import { randomUUID } from "node:crypto";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import { EVERYTHING } from "@rollbook/core/records/filter";
import { placeOf } from "@rollbook/core/store/backend";
import { ApiClient } from "@rollbook/core/sync/api-client";
import { HttpBackend } from "@rollbook/core/sync/http-backend";
import { sortBy } from "es-toolkit";

const loadStore = () => import("@rollbook/core/sync/http-store");

/** Keeps only what JSON would, as a phone's storage does. */
export function memoryStorage() {
  const disk = new Map();
  const keys = (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix));
  return {
    disk,
    load: async (prefix) => new Map(keys(prefix).map((key) => [key, JSON.parse(disk.get(key))])),
    keys: async (prefix) => keys(prefix),
    get: async (key) => disk.get(key) && JSON.parse(disk.get(key)),
    async write(changes) {
      for (const [key, value] of changes) value === undefined ? disk.delete(key) : disk.set(key, JSON.stringify(value));
    },
    async clear(prefix) {
      for (const key of keys(prefix)) disk.delete(key);
    },
    close: async () => {},
  };
}

/** A real store for a client's member, whose network a test can cut or bend through `device.network`. */
export async function openDevice(client, { openSocket = undefined, disks = {}, network = fetch } = {}) {
  const { items } = await client.get("/orgs");
  const membership = items.find(({ organization }) => organization.id === client.orgId);
  const vault = {
    mode: "body",
    load: async () => client.session,
    save: async (tokens) => Object.assign(client.session, tokens),
  };
  const openStorage = async (name) => {
    disks[name] ??= memoryStorage();
    device.storage = disks[name];
    return device.storage;
  };
  const device = {
    ...{ client, disks, network, place: placeOf(membership) },
    ...{ storage: undefined, store: undefined, backend: undefined },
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
      device.backend = new HttpBackend(api, { openStorage, openSocket, loadStore });
      device.store = await device.backend.openStore(membership);
    },
  };
  await device.restart();
  await device.store.sync();
  return device;
}

export function contentsOf(store, windowOf = () => EVERYTHING) {
  const held = ENTITY_NAMES.filter((entity) => entity !== "members");
  return Object.fromEntries(held.map((entity) => [entity, sortBy(store.list(entity, windowOf(entity)), ["id"])]));
}

/** An envelope as a program of someone's own would send it. */
export function envelopeOf(name, input, extras = {}) {
  return { format: 1, id: randomUUID(), name, input, dependsOn: [], ageMs: 0, notBefore: 0, ...extras };
}
