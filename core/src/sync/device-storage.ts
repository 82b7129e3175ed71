/** Keys to write, with undefined for each key to delete. */
export type StorageChanges = Map<string, unknown>;

/** Confirmed rows and photos can always be downloaded again. The queue and drafts exist only here. */
export const COPY_PREFIX = "copy/";
export const PHOTO_PREFIX = "photo/";
export const QUEUE_PREFIX = "queue/";
export const DRAFT_PREFIX = "draft/";
/** Left by a storage that could not be read and had to start empty. It reads as a damaged write. */
export const LOSS_KEY = `${QUEUE_PREFIX}lost`;

/** What is needed where several stores use one storage at once, as a browser's tabs do. */
export interface SharedStorage {
  /** Hears which keys another store has written, or which prefix it has cleared. */
  watch(listener: (keys: string[]) => void): void;
  /** One store at a time writes the copy, since two would mix rows of different ages. Others' writes to it are skipped. */
  shouldTakeOver(): Promise<boolean>;
  takeOver(wholeCopy: StorageChanges): Promise<void>;
}

/** One member's data on one device: SQLite on a phone, IndexedDB in a browser. */
export interface DeviceStorage {
  load(prefix: string): Promise<Map<string, unknown>>;
  keys(prefix: string): Promise<string[]>;
  get(key: string): Promise<unknown>;
  /** Applies all of the changes or none, and resolves once they are on disk. */
  write(changes: StorageChanges): Promise<void>;
  /** Deletes every key under a prefix. */
  clear(prefix: string): Promise<void>;
  close(): Promise<void>;
  shared?: SharedStorage;
}
