import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { Mutex } from "async-mutex";
import { getRandomBytes } from "expo-crypto";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";

/** A raw 256-bit key, which spares SQLCipher its slow derivation at every start. */
async function keyFor(name: string): Promise<string> {
  const stored = await getItemAsync(`${name}.key`);
  if (stored) return stored;
  const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join("");
  await setItemAsync(`${name}.key`, key);
  return key;
}

export async function openStorage(name: string): Promise<DeviceStorage> {
  const key = await keyFor(name);
  const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  await database.execAsync(`
    pragma key = "x'${key}'";
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists entries (key text primary key, value text not null);
  `);
  // expo-sqlite's exclusive transactions open a second connection, which would lack the key.
  const lock = new Mutex();
  return {
    async load() {
      const rows = await lock.runExclusive(() =>
        database.getAllAsync<{ key: string; value: string }>("select key, value from entries"),
      );
      return new Map(rows.map((row) => [row.key, JSON.parse(row.value)]));
    },
    write: (changes) =>
      lock.runExclusive(() =>
        database.withTransactionAsync(async () => {
          for (const [entry, value] of changes) {
            if (value === undefined) await database.runAsync("delete from entries where key = ?", entry);
            else await database.runAsync("insert or replace into entries values (?, ?)", entry, JSON.stringify(value));
          }
        }),
      ),
    async clear(prefix) {
      await lock.runExclusive(() => database.runAsync("delete from entries where instr(key, ?) = 1", prefix));
    },
    close: () => lock.runExclusive(() => database.closeAsync()),
  };
}
