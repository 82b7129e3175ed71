/** Keys to write, with undefined for each key to delete. */
export type StorageChanges = Map<string, unknown>;

/** Keys under this prefix hold confirmed rows, which can always be downloaded again. */
export const COPY_PREFIX = "copy/";

/** One member's data on one device: SQLite on a phone, IndexedDB in a browser. */
export interface DeviceStorage {
  load(): Promise<Map<string, unknown>>;
  /** Applies all of the changes or none, and resolves once they are on disk. */
  write(changes: StorageChanges): Promise<void>;
  /** Deletes every key under a prefix. */
  clear(prefix: string): Promise<void>;
  close(): Promise<void>;
}

export function entriesUnder<Value>(stored: Map<string, unknown>, prefix: string): [string, Value][] {
  return [...stored].filter(([key]) => key.startsWith(prefix)) as [string, Value][];
}
