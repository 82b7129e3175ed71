import { v4 as newId } from "uuid";
import type { Membership } from "../organizations/organization";
import type { AnyRow, EntityName } from "../records/entities";
import { isIn } from "../records/filter";
import { MemoryTables } from "../store/memory-tables";
import { COPY_PREFIX, type DeviceStorage, entriesUnder, type StorageChanges } from "./device-storage";
import type { PullReply } from "./protocol";

/** Raised when stored rows change shape. A copy in another format is downloaded afresh. */
const COPY_FORMAT = 1;
const STATE_KEY = `${COPY_PREFIX}state`;
const CHUNK_PREFIX = `${COPY_PREFIX}rows/`;
// A write per row is slow in IndexedDB, and one value per entity would rewrite megabytes for each sheet.
const ROWS_PER_CHUNK = 500;

export interface CopyState {
  format: number;
  membership: Membership;
  cursor?: string;
  epoch?: string;
  /** The organization's version that the copy has caught up with; absent during a snapshot. */
  version?: number | undefined;
  /** By the server's clock. */
  syncedAt?: number;
  /** The server's clock minus the device's. */
  clockOffset: number;
}

interface Chunk {
  key: string;
  entity: EntityName;
  rows: Map<string, AnyRow>;
}

/** The rows that the server has confirmed, in memory and on disk. */
export class LocalCopy {
  tables = new MemoryTables();
  state: CopyState;
  private chunks: Chunk[] = [];
  private readonly chunkOfRow = new Map<EntityName, Map<string, Chunk>>();
  private readonly openChunks = new Map<EntityName, Chunk>();
  /** What differs from the disk. It outlives a failed write, so the stored cursor never passes stored rows. */
  private readonly unsaved = new Map<string, Chunk | undefined>();

  constructor(
    private readonly storage: DeviceStorage,
    stored: Map<string, unknown>,
    membership: Membership,
  ) {
    const state = stored.get(STATE_KEY) as CopyState | undefined;
    const usable = state?.format === COPY_FORMAT;
    this.state = usable ? state : { format: COPY_FORMAT, membership, clockOffset: 0 };
    for (const [key, { entity, rows }] of entriesUnder<{ entity: EntityName; rows: AnyRow[] }>(stored, CHUNK_PREFIX)) {
      const chunk = this.addChunk(entity, key);
      if (usable) for (const row of rows) this.place(chunk, row);
    }
  }

  /** Takes one page of a pull into memory. `save` then stores it. */
  take(page: PullReply): void {
    if (page.snapshot) this.empty();
    const sessionIds = [...(page.removed.sessions ?? []), ...(page.rows.sessions ?? []).map(({ id }) => id)];
    for (const mark of this.tables.select("attendance", isIn("sessionId", sessionIds)))
      this.remove("attendance", mark.id);
    for (const [entity, ids] of Object.entries(page.removed))
      for (const id of ids) this.remove(entity as EntityName, id);
    for (const [entity, rows] of Object.entries(page.rows)) for (const row of rows) this.put(entity as EntityName, row);

    const { cursor, epoch, serverTime, membership = this.state.membership } = page;
    const version = page.completeAt ?? (page.snapshot ? undefined : this.state.version);
    const clockOffset = serverTime - Date.now();
    this.state = { format: COPY_FORMAT, membership, cursor, epoch, version, syncedAt: serverTime, clockOffset };
  }

  async save(): Promise<void> {
    const changes: StorageChanges = new Map([[STATE_KEY, this.state]]);
    for (const [key, chunk] of this.unsaved) {
      changes.set(key, chunk?.rows.size ? { entity: chunk.entity, rows: [...chunk.rows.values()] } : undefined);
    }
    await this.storage.write(changes);
    this.unsaved.clear();
  }

  private empty(): void {
    for (const { key } of this.chunks) this.unsaved.set(key, undefined);
    this.tables = new MemoryTables();
    this.chunks = [];
    this.chunkOfRow.clear();
    this.openChunks.clear();
  }

  private addChunk(entity: EntityName, key = `${CHUNK_PREFIX}${newId()}`): Chunk {
    const chunk: Chunk = { key, entity, rows: new Map() };
    this.chunks.push(chunk);
    this.openChunks.set(entity, chunk);
    if (!this.chunkOfRow.has(entity)) this.chunkOfRow.set(entity, new Map());
    return chunk;
  }

  private place(chunk: Chunk, row: AnyRow): void {
    chunk.rows.set(row.id, row);
    this.chunkOfRow.get(chunk.entity)?.set(row.id, chunk);
    this.tables.put(chunk.entity, row);
  }

  private put(entity: EntityName, row: AnyRow): void {
    const open = this.openChunks.get(entity);
    const chunk =
      this.chunkOfRow.get(entity)?.get(row.id) ??
      (open && open.rows.size < ROWS_PER_CHUNK ? open : this.addChunk(entity));
    this.place(chunk, row);
    this.unsaved.set(chunk.key, chunk);
  }

  private remove(entity: EntityName, id: string): void {
    const chunk = this.chunkOfRow.get(entity)?.get(id);
    if (!chunk) return;
    chunk.rows.delete(id);
    this.chunkOfRow.get(entity)?.delete(id);
    this.tables.remove(entity, id);
    this.unsaved.set(chunk.key, chunk);
  }
}
