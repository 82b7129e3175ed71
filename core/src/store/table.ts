import { compact, uniq } from "es-toolkit/array";
import type { AnyRow } from "../records/entities";
import type { narrowestTerm } from "../records/filter";

export type Term = ReturnType<typeof narrowestTerm>;

/** An index costs several scans, which a screen that asks once would wait for in vain. */
const SCANS_BEFORE_INDEX = 3;

type Index = Map<unknown, Set<AnyRow>>;

function addTo(index: Index, value: unknown, row: AnyRow): void {
  const rows = index.get(value);
  if (rows) rows.add(row);
  else index.set(value, new Set<AnyRow>().add(row));
}

/** One entity's rows. Each index, also that by id, is built once it is needed and kept up from then on. */
export class Table {
  private rows: AnyRow[] | Map<string, AnyRow | null> | undefined;
  private readonly indexes = new Map<string, Index>();
  private readonly scans = new Map<string, number>();

  constructor(private readonly load: () => AnyRow[] = () => []) {}

  /** Null hides the row of that id in the layer below. */
  get byId(): Map<string, AnyRow | null> {
    if (this.rows instanceof Map) return this.rows;
    const byId = new Map<string, AnyRow | null>();
    for (const row of this.all()) byId.set(row.id, row);
    this.rows = byId;
    return byId;
  }

  set(id: string, row: AnyRow | null | undefined): void {
    for (const [field, index] of this.indexes) {
      const previous = this.byId.get(id);
      if (previous) index.get(previous[field])?.delete(previous);
      if (row) addTo(index, row[field], row);
    }
    if (row === undefined) this.byId.delete(id);
    else this.byId.set(id, row);
  }

  candidates(term: Term): readonly AnyRow[] {
    if (!term) return this.all();
    const values = uniq(term.values);
    if (term.field === "id") return compact(values.map((id) => this.byId.get(id as string)));
    const index = this.indexBy(term.field);
    if (!index) {
      const wanted = new Set<unknown>(values);
      return this.all().filter((row) => wanted.has(row[term.field]));
    }
    const found: AnyRow[] = [];
    for (const value of values) for (const row of index.get(value) ?? []) found.push(row);
    return found;
  }

  private all(): readonly AnyRow[] {
    this.rows ??= this.load();
    return this.rows instanceof Map ? compact([...this.rows.values()]) : this.rows;
  }

  private indexBy(field: string): Index | undefined {
    if (this.indexes.has(field)) return this.indexes.get(field);
    const scans = this.scans.get(field) ?? 0;
    this.scans.set(field, scans + 1);
    if (scans < SCANS_BEFORE_INDEX) return undefined;
    const index: Index = new Map();
    for (const row of this.all()) addTo(index, row[field], row);
    this.indexes.set(field, index);
    return index;
  }
}
