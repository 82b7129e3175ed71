import type { EntityName } from "../records/entities";
import { is } from "../records/filter";
import type { MemoryTables } from "../store/memory-tables";
import type { OnlineApi } from "./online-api";
import type { OlderQuery, RowsByEntity } from "./protocol";
import { replyFrames } from "./protocol";

/** Sessions and marks from before a device's window, held in memory while a screen shows them. */
export class OlderRows {
  private readonly watched = new Map<OlderQuery, { cursor: string; rows: RowsByEntity } | undefined>();

  constructor(private readonly online: OnlineApi) {}

  watch(query: OlderQuery): () => void {
    this.watched.set(query, undefined);
    return () => this.watched.delete(query);
  }

  has(query: OlderQuery): boolean {
    return this.watched.get(query) !== undefined;
  }

  /** Fetches each watched query that is new or stale, and says whether there was any. */
  async refresh(cursor: string): Promise<boolean> {
    const due = [...this.watched.keys()].filter((query) => this.watched.get(query)?.cursor !== cursor);
    for (const query of due) {
      const request = { path: "/sync/older", query, frame: replyFrames.older };
      const { rows } = await this.online.call<{ rows: RowsByEntity }>(request);
      if (this.watched.has(query)) this.watched.set(query, { cursor, rows });
    }
    return due.length > 0;
  }

  /** Only what the copy lacks, since the copy may be newer. */
  addTo(tables: MemoryTables): void {
    for (const fetched of this.watched.values()) {
      for (const [entity, rows] of Object.entries(fetched?.rows ?? {}))
        for (const row of rows)
          if (tables.select(entity as EntityName, is("id", row.id)).length === 0) tables.put(entity as EntityName, row);
    }
  }
}
