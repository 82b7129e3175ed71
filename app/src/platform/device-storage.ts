import type { DeviceStorage } from "@rollbook/core/sync/device-storage";
import { DRAFT_PREFIX, LOSS_KEY, QUEUE_PREFIX } from "@rollbook/core/sync/device-storage";
import { Mutex } from "async-mutex";
import { attempt } from "es-toolkit/util";
import { getRandomBytes } from "expo-crypto";
import { getItemAsync } from "expo-secure-store";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { keepSecret } from "./keep-secret";

/** SQLite's words for a wrong key, as after a restore to another phone, and for a damaged file. */
const UNREADABLE = /file is not a database|malformed/;
const UNDER_PREFIX = "key >= ? and key < ?";

function rangeOf(prefix: string): [string, string] {
  return [prefix, `${prefix}\uffff`];
}

/** A raw 256-bit key, which spares SQLCipher its slow derivation at every start. */
async function keyFor(name: string): Promise<string> {
  const stored = await getItemAsync(`${name}.key`);
  if (stored) return stored;
  const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join("");
  await keepSecret(`${name}.key`, key);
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

type Entry = { key: string; value: string };

/** Replaces a file that cannot be read, which must not keep the app from starting. */
async function startOver(name: string, rescued: Entry[], whole: boolean): Promise<SQLiteDatabase> {
  await deleteDatabaseAsync(`${name}.db`);
  const database = await connect(name);
  for (const { key, value } of whole ? rescued : [...rescued, { key: LOSS_KEY, value: "true" }])
    await database.runAsync("insert or replace into entries values (?, ?)", key, value);
  return database;
}

/** Reads the queue and drafts of a damaged file one by one, so that a bad page costs only what is on it. */
async function rescue(name: string, damaged: SQLiteDatabase): Promise<SQLiteDatabase> {
  let whole = true;
  const read = (text: string, ...values: string[]): Promise<Entry[]> =>
    damaged.getAllAsync<Entry>(text, ...values).catch(() => {
      whole = false;
      return [];
    });
  const rescued: Entry[] = [];
  for (const prefix of [QUEUE_PREFIX, DRAFT_PREFIX]) {
    for (const { key } of await read(`select key from entries where ${UNDER_PREFIX}`, ...rangeOf(prefix)))
      rescued.push(...(await read("select key, value from entries where key = ?", key)));
  }
  await damaged.closeAsync();
  return startOver(name, rescued, whole);
}

function requireUnreadable(error: unknown): void {
  if (!UNREADABLE.test(String(error))) throw error;
}

/** Damaged text reads as null, which no reader takes for an entry, so it cannot keep the others from loading. */
function decode(text: string): unknown {
  return attempt(() => JSON.parse(text))[1];
}

export async function openStorage(name: string): Promise<DeviceStorage> {
  let database = await connect(name).catch((error: unknown) => {
    requireUnreadable(error);
    return startOver(name, [], false);
  });
  // expo-sqlite's exclusive transactions open a second connection, which would lack the key.
  const lock = new Mutex();
  const select = (columns: string, where: string, ...values: string[]): Promise<Entry[]> => {
    const read = (): Promise<Entry[]> =>
      database.getAllAsync(`select ${columns} from entries where ${where}`, ...values);
    return lock.runExclusive(() =>
      read().catch(async (error: unknown) => {
        requireUnreadable(error);
        database = await rescue(name, database);
        return read();
      }),
    );
  };
  return {
    load: async (prefix) =>
      new Map(
        (await select("key, value", UNDER_PREFIX, ...rangeOf(prefix))).map((row) => [row.key, decode(row.value)]),
      ),
    keys: async (prefix) => (await select("key", UNDER_PREFIX, ...rangeOf(prefix))).map((row) => row.key),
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
      await lock.runExclusive(() => database.runAsync(`delete from entries where ${UNDER_PREFIX}`, ...rangeOf(prefix)));
    },
    close: () => lock.runExclusive(() => database.closeAsync()),
  };
}
