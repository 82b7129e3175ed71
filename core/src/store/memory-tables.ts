import type { Change, RemovedRow, Tables } from "../commands/tables";
import type { AnyRow, EntityName, Row } from "../records/entities";
import { idSchema } from "../records/field";
import { type Filter, isNothing, narrowestTerm, type Scalar, type Where } from "../records/filter";
import { Table, type Term } from "./table";

/**
 * Rows in memory. A layer reads through to the one below and keeps its own changes apart,
 * which gives both transactions and the replay of a queue on top of confirmed rows.
 */
export class MemoryTables implements Tables {
  private readonly tables = new Map<EntityName, Table>();
  private readonly photos = new Map<string, string | null>();

  constructor(
    private readonly below?: MemoryTables,
    readonly takeBeneficiaryNumbers: () => Promise<number | null> = async () => null,
  ) {}

  /** Leaves an entity's rows to `load`, which is called when they are first needed. */
  fillOnDemand(entity: EntityName, load: () => AnyRow[]): void {
    this.tables.set(entity, new Table(load));
  }

  put(entity: EntityName, row: AnyRow): void {
    this.table(entity).set(row.id, row);
  }

  remove(entity: EntityName, id: string): void {
    this.table(entity).set(id, this.below ? null : undefined);
  }

  get(entity: EntityName, id: string): AnyRow | undefined {
    const own = this.tables.get(entity)?.byId.get(id);
    return own === undefined ? this.below?.get(entity, id) : (own ?? undefined);
  }

  select(entity: EntityName, filter: Filter): AnyRow[] {
    if (isNothing(filter)) return [];
    return this.matching(entity, narrowestTerm(filter), this.predicate(filter));
  }

  predicate(filter: Filter): (row: AnyRow) => boolean {
    switch (filter.op) {
      case "in": {
        const [only] = filter.values;
        if (filter.values.length === 1) return (row) => row[filter.field] === only;
        const values = new Set(filter.values);
        return (row) => values.has(row[filter.field] as Scalar);
      }
      case "null":
        return (row) => row[filter.field] == null;
      case ">=":
      case "<=":
        return (row) => {
          const value = row[filter.field] as string | number | null | undefined;
          return value != null && (filter.op === ">=" ? value >= filter.value : value <= filter.value);
        };
      case "all":
      case "any": {
        const parts = filter.filters.map((part) => this.predicate(part));
        return filter.op === "all"
          ? (row) => parts.every((part) => part(row))
          : (row) => parts.some((part) => part(row));
      }
      case "not": {
        const inner = this.predicate(filter.filter);
        return (row) => !inner(row);
      }
      case "related": {
        const theirs = this.predicate(filter.filter);
        return (row) => {
          const value = row[filter.field] as Scalar | null | undefined;
          return (
            value != null &&
            this.matching(filter.entity, { field: filter.theirField, values: [value] }, theirs).length > 0
          );
        };
      }
    }
  }

  /** Runs `work` on a layer of its own, and returns that layer for `commit`. */
  async transaction(work: (tables: MemoryTables) => Promise<void>): Promise<MemoryTables> {
    const layer = new MemoryTables(this, this.takeBeneficiaryNumbers);
    await work(layer);
    return layer;
  }

  commit(layer: MemoryTables): void {
    for (const [id, jpeg] of layer.photos) this.photos.set(id, jpeg);
    for (const [entity, table] of layer.tables) {
      for (const [id, row] of table.byId) row ? this.put(entity, row) : this.remove(entity, id);
    }
  }

  async find<E extends EntityName>(entity: E, filter: Where<E>, limit?: number): Promise<Row<E>[]> {
    return this.select(entity, filter).slice(0, limit) as Row<E>[];
  }

  async apply<E extends EntityName>(entity: E, changes: Change<E>[]): Promise<void> {
    for (const { before, after } of changes) {
      if (after) this.put(entity, after as AnyRow);
      else if (before) this.remove(entity, before.id);
    }
  }

  async storePhoto(beneficiaryId: string, jpeg: string | null): Promise<void> {
    this.photos.set(beneficiaryId, jpeg);
  }

  async findPhoto(beneficiaryId: string): Promise<string | undefined> {
    return this.photos.has(beneficiaryId)
      ? (this.photos.get(beneficiaryId) ?? undefined)
      : this.below?.findPhoto(beneficiaryId);
  }

  /** The records that this layer creates. A row that only joins two others is none. */
  addedIds(): string[] {
    return [...this.tables].flatMap(([entity, table]) =>
      [...table.byId.keys()].filter((id) => idSchema.allows(id) && !this.below?.get(entity, id)),
    );
  }

  // Only the server keeps history.
  async audit(): Promise<void> {}
  findRemoved = async (): Promise<RemovedRow[]> => [];

  private table(entity: EntityName): Table {
    const table = this.tables.get(entity) ?? new Table();
    this.tables.set(entity, table);
    return table;
  }

  private matching(entity: EntityName, term: Term, passes: (row: AnyRow) => boolean): AnyRow[] {
    const own = this.tables.get(entity);
    const inherited = this.below?.matching(entity, term, passes) ?? [];
    return own
      ? inherited.filter((row) => !own.byId.has(row.id)).concat(own.candidates(term).filter(passes))
      : inherited;
  }
}
