import { v4 as newId } from "uuid";
import type { AnyRow, EntityName } from "../records/entities";
import { isIn } from "../records/filter";
import { MemoryTables } from "../store/memory-tables";
import { type PackedRows, packRows, unpackRows } from "./packed-rows";
import type { PullReply, RowsByEntity } from "./protocol";
import { CARRIED } from "./protocol";

// A write per row is slow in IndexedDB, and one value per entity would rewrite megabytes for each sheet.
const ROWS_PER_CHUNK = 500;

export interface StoredChunk extends PackedRows {
  entity: EntityName;
}

interface Chunk {
  key: string;
  entity: EntityName;
  ids: string[];
}

/** One download's rows, with all later changes to them: in memory, and in chunks under one prefix on disk. */
export class StoredRows {
  readonly tables = new MemoryTables();
  private readonly chunks: Chunk[] = [];
  private readonly chunksByRow = new Map<EntityName, Map<string, Chunk>>();
  private readonly openChunks = new Map<EntityName, Chunk>();
  /** What differs from the disk. It outlives a failed write, so the stored cursor never passes stored rows. */
  private readonly unsaved = new Set<Chunk>();

  /** Takes those of the `stored` chunks that are under its prefix. */
  constructor(
    readonly prefix: string,
    stored: [string, StoredChunk][] = [],
  ) {
    const restored: RowsByEntity = {};
    for (const [key, { entity, ...packed }] of stored.filter(([key]) => key.startsWith(prefix))) {
      const rows = unpackRows(packed);
      this.addChunk(entity, key).ids = rows.map(({ id }) => id);
      restored[entity] ??= [];
      restored[entity].push(...rows);
    }
    for (const [entity, rows] of Object.entries(restored)) this.tables.fill(entity as EntityName, rows);
  }

  take({ removed, rows }: PullReply): void {
    for (const { entity, by, field } of CARRIED) {
      const carrierIds = [...(removed[by] ?? []), ...(rows[by] ?? []).map(({ id }) => id)];
      const heldIds = carrierIds.filter((id) => this.tables.get(by, id));
      for (const { id } of this.tables.select(entity, isIn(field, heldIds))) this.remove(entity, id);
    }
    for (const [entity, ids] of Object.entries(removed)) for (const id of ids) this.remove(entity as EntityName, id);
    for (const [entity, list] of Object.entries(rows)) for (const row of list) this.put(entity as EntityName, row);
  }

  keys(): string[] {
    return this.chunks.map(({ key }) => key);
  }

  entries(which: "unsaved" | "all"): [string, StoredChunk | undefined][] {
    return [...(which === "all" ? this.chunks : this.unsaved)].map(({ key, entity, ids }) => {
      const rows = ids.map((id) => this.tables.get(entity, id) as AnyRow);
      return [key, rows.length > 0 ? { entity, ...packRows(rows) } : undefined];
    });
  }

  markSaved(): void {
    this.unsaved.clear();
  }

  private addChunk(entity: EntityName, key = this.prefix + newId()): Chunk {
    const chunk: Chunk = { key, entity, ids: [] };
    this.chunks.push(chunk);
    this.openChunks.set(entity, chunk);
    return chunk;
  }

  /** Built at an entity's first change, so that a launch does not wait for it. */
  private chunksOf(entity: EntityName): Map<string, Chunk> {
    let byRow = this.chunksByRow.get(entity);
    if (!byRow) {
      byRow = new Map();
      for (const chunk of this.chunks) if (chunk.entity === entity) for (const id of chunk.ids) byRow.set(id, chunk);
      this.chunksByRow.set(entity, byRow);
    }
    return byRow;
  }

  private put(entity: EntityName, row: AnyRow): void {
    this.unsaved.add(this.chunksOf(entity).get(row.id) ?? this.makeRoom(entity, row.id));
    this.tables.put(entity, row);
  }

  private makeRoom(entity: EntityName, id: string): Chunk {
    const open = this.openChunks.get(entity);
    const chunk = open && open.ids.length < ROWS_PER_CHUNK ? open : this.addChunk(entity);
    chunk.ids.push(id);
    this.chunksOf(entity).set(id, chunk);
    return chunk;
  }

  private remove(entity: EntityName, id: string): void {
    const chunk = this.chunksOf(entity).get(id);
    if (!chunk) return;
    chunk.ids.splice(chunk.ids.indexOf(id), 1);
    this.chunksOf(entity).delete(id);
    this.tables.remove(entity, id);
    this.unsaved.add(chunk);
  }
}
