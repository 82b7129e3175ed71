import { v4 as newId } from "uuid";
import type { AnyRow, EntityName } from "../records/entities";
import { isIn } from "../records/filter";
import { MemoryTables } from "../store/memory-tables";
import { packRows, unpackRows } from "./packed-rows";
import type { PullReply } from "./protocol";
import { CARRIED } from "./protocol";

// A write per row is slow in IndexedDB, and one value per entity would rewrite megabytes for each sheet.
const ROWS_PER_CHUNK = 500;

export interface StoredChunk {
  entity: EntityName;
  /** `PackedRows` as JSON, so that a launch parses only the entities that its first screen shows. */
  text: string;
}

interface Chunk {
  key: string;
  entity: EntityName;
  ids: string[];
  /** Set, in place of the ids, until the entity is first read. */
  text?: string | undefined;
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
    for (const [key, chunk] of stored) if (key.startsWith(prefix)) this.addChunk({ ...chunk, key, ids: [] });
    for (const entity of this.openChunks.keys()) this.tables.fillOnDemand(entity, () => this.unpack(entity));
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
    return [...(which === "all" ? this.chunks : this.unsaved)].map((chunk) => {
      const { key, entity, text = this.pack(chunk) } = chunk;
      return [key, text === undefined ? undefined : { entity, text }];
    });
  }

  markSaved(): void {
    this.unsaved.clear();
  }

  private pack({ entity, ids }: Chunk): string | undefined {
    const rows = ids.map((id) => this.tables.get(entity, id) as AnyRow);
    return rows.length > 0 ? JSON.stringify(packRows(rows)) : undefined;
  }

  private unpack(entity: EntityName): AnyRow[] {
    const unpacked: AnyRow[] = [];
    for (const chunk of this.chunks) {
      if (chunk.entity !== entity || !chunk.text) continue;
      const rows = unpackRows(JSON.parse(chunk.text));
      Object.assign(chunk, { ids: rows.map(({ id }) => id), text: undefined });
      unpacked.push(...rows);
    }
    return unpacked;
  }

  private addChunk(chunk: Chunk): Chunk {
    this.chunks.push(chunk);
    this.openChunks.set(chunk.entity, chunk);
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

  private chunkWith(entity: EntityName, id: string): Chunk | undefined {
    // Reading the row first also unpacks its entity.
    return this.tables.get(entity, id) && this.chunksOf(entity).get(id);
  }

  private put(entity: EntityName, row: AnyRow): void {
    this.unsaved.add(this.chunkWith(entity, row.id) ?? this.makeRoom(entity, row.id));
    this.tables.put(entity, row);
  }

  private makeRoom(entity: EntityName, id: string): Chunk {
    const open = this.openChunks.get(entity);
    const chunk =
      open && open.ids.length < ROWS_PER_CHUNK ? open : this.addChunk({ key: this.prefix + newId(), entity, ids: [] });
    chunk.ids.push(id);
    this.chunksOf(entity).set(id, chunk);
    return chunk;
  }

  private remove(entity: EntityName, id: string): void {
    const chunk = this.chunkWith(entity, id);
    if (!chunk) return;
    chunk.ids.splice(chunk.ids.indexOf(id), 1);
    this.chunksOf(entity).delete(id);
    this.tables.remove(entity, id);
    this.unsaved.add(chunk);
  }
}
