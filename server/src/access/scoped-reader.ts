import type { Actor } from "@rollbook/core/access/actor";
import { masker, NAMES, shownFields } from "@rollbook/core/access/mask";
import { Problem } from "@rollbook/core/problems/problem";
import type { EntityName, Visible } from "@rollbook/core/records/entities";
import { all, type Filter, is, isEverything, isNothing, type Where } from "@rollbook/core/records/filter";
import { union } from "es-toolkit";
import type { Sql } from "../database/database";
import { decodeRows, keyColumns } from "../database/rows";
import { type Query, type Relations, relationsFor, SqlRows } from "../database/sql-rows";

interface FindOptions {
  relations?: Relations;
  /** Adds an order, a limit or a page's start. */
  refine?(query: Query): Query;
}

/** The only way in which a route reads an entity: every query carries the actor's scope. */
export class ScopedReader {
  constructor(
    private readonly rows: SqlRows,
    readonly actor: Actor,
  ) {}

  /** The same actor's reader on another connection. */
  on(sql: Sql): ScopedReader {
    return new ScopedReader(new SqlRows({ engine: this.rows.connection.engine, sql }, this.rows.orgId), this.actor);
  }

  /** For aggregates. It applies no mask, so select only totals, and fields that every mask shows. */
  from<E extends EntityName>(entity: E, filter: Where<E>, relations = relationsFor(filter)): Query {
    return this.rows.from(entity, all(filter as Filter, this.actor.scope[entity].rows), relations);
  }

  /** Aggregates what another of this reader's queries gives. */
  over(query: Query, alias: string): Query {
    return this.rows.connection.sql.selectFrom(query.as(alias)) as unknown as Query;
  }

  /** Says nothing of any row, and spares a pull one query per entity. */
  async entitiesWithTombstones(filter: Filter): Promise<EntityName[]> {
    const rows = await this.rows.from("tombstones", filter).select("entity").distinct().execute();
    return rows.map(({ entity }) => entity as EntityName);
  }

  /** The places, within the scope, from which rows of `entity` were removed or moved. */
  tombstones(entity: EntityName, filter: Filter): Query {
    return this.rows.from("tombstones", all(is("entity", entity), filter, this.actor.scope[entity].rows), "probe");
  }

  async find<E extends EntityName>(entity: E, filter: Where<E>, options: FindOptions = {}): Promise<Visible<E>[]> {
    const { relations = relationsFor(filter), refine = (query) => query } = options;
    const scope = this.actor.scope[entity];
    if (isNothing(filter) || isNothing(scope.rows)) return [];
    const columns = union([...keyColumns(entity), "version"], shownFields(entity, scope.mask));
    const query = refine(this.from(entity, filter, relations)).select(columns);
    const alwaysMasked = isEverything(scope.masked);
    const stored = await (alwaysMasked
      ? query
      : query.select(this.rows.condition(entity, scope.masked, "probe").as("masked"))
    ).execute();
    const [masked, named] = [masker(entity, scope.mask), masker(entity, NAMES)];
    return decodeRows(entity, stored).map((row) =>
      alwaysMasked || row.masked ? masked(row) : named(row),
    ) as Visible<E>[];
  }

  /** Only for a reader whose mask shows that person's `photoPath`. */
  async photo(beneficiaryId: string): Promise<Buffer> {
    const { photoPath } = await this.get("beneficiaries", beneficiaryId);
    const photos = this.rows.connection.sql.selectFrom("photos").select("jpeg").where("orgId", "=", this.rows.orgId);
    const photo = photoPath && (await photos.where("beneficiaryId", "=", beneficiaryId).executeTakeFirst());
    if (!photo) throw new Problem("not-found");
    return photo.jpeg;
  }

  async get<E extends EntityName>(entity: E, id: string): Promise<Visible<E>> {
    const [row] = await this.find(entity, is("id", id));
    if (!row) throw new Problem("not-found");
    return row;
  }
}
