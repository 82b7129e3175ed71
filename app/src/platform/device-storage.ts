import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { LOSS_KEY } from "@rollbook/core/sync/device-storage";
import { Mutex } from "async-mutex";
import { attempt } from "es-toolkit/util";
import { getRandomBytes } from "expo-crypto";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

/** SQLite's words for a wrong key, as after a restore to another phone, and for a damaged file. */
const UNREADABLE = /file is not a database|malformed/;
const UNDER_PREFIX = "instr(key, ?) = 1";

/** A raw 256-bit key, which spares SQLCipher its slow derivation at every start. */
async function keyFor(name: string): Promise<string> {
  const stored = await getItemAsync(`${name}.key`);
  if (stored) return stored;
  const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join("");
  await setItemAsync(`${name}.key`, key);
  return key;
}

async function connect(name: string): Promise<SQLiteDatabase> {
  const key = await keyFor(name);
  const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  try {
    await database.execAsync(`
      pragma key = "x'${key}'";
      pragma busy_timeout = 5000;
      pragma journal_mode = wal;
      pragma synchronous = full;
      pragma secure_delete = on;
      create table if not exists entries (key text primary key, value text not null);
    `);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** A file that can never be read again must not keep the app from starting. */
async function connectOrStartOver(name: string): Promise<SQLiteDatabase> {
  try {
    return await connect(name);
  } catch (error) {
    if (!UNREADABLE.test(String(error))) throw error;
    await deleteDatabaseAsync(`${name}.db`);
    const database = await connect(name);
    await database.runAsync("insert into entries values (?, 'true')", LOSS_KEY);
    return database;
  }
}

/** Damaged text reads as null, which no reader takes for an entry, so it cannot keep the others from loading. */
function decode(text: string): unknown {
  return attempt(() => JSON.parse(text))[1];
}

export async function openStorage(name: string): Promise<DeviceStorage> {
  const database = await connectOrStartOver(name);
  // expo-sqlite's exclusive transactions open a second connection, which would lack the key.
  const lock = new Mutex();
  const select = (columns: string, where: string, key: string): Promise<{ key: string; value: string }[]> =>
    lock.runExclusive(() => database.getAllAsync(`select ${columns} from entries where ${where}`, key));
  return {
    load: async (prefix) =>
      new Map((await select("key, value", UNDER_PREFIX, prefix)).map((row) => [row.key, decode(row.value)])),
    keys: async (prefix) => (await select("key", UNDER_PREFIX, prefix)).map((row) => row.key),
    get: async (key) => (await select("value", "key = ?", key)).map((row) => decode(row.value))[0],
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
      await lock.runExclusive(() => database.runAsync(`delete from entries where ${UNDER_PREFIX}`, prefix));
    },
    close: () => lock.runExclusive(() => database.closeAsync()),
  };
}
