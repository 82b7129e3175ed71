import { v4 as newId } from "uuid";
import type { AnyRow, EntityName } from "../records/entities";
import { isIn } from "../records/filter";
import { MemoryTables } from "../store/memory-tables";
import type { PullReply } from "./protocol";
import { CARRIED } from "./protocol";

// A write per row is slow in IndexedDB, and one value per entity would rewrite megabytes for each sheet.
const ROWS_PER_CHUNK = 500;

export interface StoredChunk {
  entity: EntityName;
  rows: AnyRow[];
}

interface Chunk {
  key: string;
  entity: EntityName;
  rows: Map<string, AnyRow>;
}

/** One download's rows, with all later changes to them: in memory, and in chunks under one prefix on disk. */
export class StoredRows {
  readonly tables = new MemoryTables();
  private readonly chunks: Chunk[] = [];
  private readonly chunkOfRow = new Map<EntityName, Map<string, Chunk>>();
  private readonly openChunks = new Map<EntityName, Chunk>();
  /** What differs from the disk. It outlives a failed write, so the stored cursor never passes stored rows. */
  private readonly unsaved = new Set<Chunk>();

  constructor(readonly prefix: string) {}

  restore(key: string, { entity, rows }: StoredChunk): void {
    const chunk = this.addChunk(entity, key);
    for (const row of rows) this.place(chunk, row);
  }

  take({ removed, rows }: PullReply): void {
    for (const { entity, by, field } of CARRIED) {
      const carrierIds = [...(removed[by] ?? []), ...(rows[by] ?? []).map(({ id }) => id)];
      for (const { id } of this.tables.select(entity, isIn(field, carrierIds))) this.remove(entity, id);
    }
    for (const [entity, ids] of Object.entries(removed)) for (const id of ids) this.remove(entity as EntityName, id);
    for (const [entity, list] of Object.entries(rows)) for (const row of list) this.put(entity as EntityName, row);
  }

  keys(): string[] {
    return this.chunks.map(({ key }) => key);
  }

  entries(which: "unsaved" | "all"): [string, StoredChunk | undefined][] {
    return [...(which === "all" ? this.chunks : this.unsaved)].map(({ key, entity, rows }) => [
      key,
      rows.size > 0 ? { entity, rows: [...rows.values()] } : undefined,
    ]);
  }

  markSaved(): void {
    this.unsaved.clear();
  }

  private addChunk(entity: EntityName, key = this.prefix + newId()): Chunk {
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
    this.unsaved.add(chunk);
  }

  private remove(entity: EntityName, id: string): void {
    const chunk = this.chunkOfRow.get(entity)?.get(id);
    if (!chunk) return;
    chunk.rows.delete(id);
    this.chunkOfRow.get(entity)?.delete(id);
    this.tables.remove(entity, id);
    this.unsaved.add(chunk);
  }
}
