import { v5 as uuidFromName } from "uuid";
import type { Actor } from "../access/actor";
import { can, type Permission, requirePermission } from "../access/permissions";
import type { Day } from "../calendar/days";
import { dayAt } from "../calendar/days";
import { Problem } from "../problems/problem";
import type { EntityName, Row } from "../records/entities";
import { all, EVERYTHING, type Filter, is, isEverything, not, type Where } from "../records/filter";
import type { Change, Tables } from "./tables";
import { writeAudited } from "./write-audited";

/** The circumstances of one run of a command. With them, every run has the same effect. */
export interface Occasion {
  commandId: string;
  /** When the user made the write, in epoch milliseconds. Earlier than now if it was queued. */
  madeAt: number;
  /** `prediction` is a device's own run, on a copy that holds only part of the rows. `approval` is of a held write. */
  origin: "direct" | "queue" | "approval" | "prediction";
}

/**
 * What a command works with. `find` and `get` ignore scope, because rules such as "codes are unique"
 * must see every row; what they return never reaches the caller.
 */
export class Transaction {
  /** Something that the author should know although the command applied. */
  notice: Problem | undefined;

  constructor(
    readonly tables: Tables,
    readonly actor: Actor,
    readonly occasion: Occasion,
  ) {}

  get userId(): string {
    const { userId } = this.actor.member;
    if (userId === null) throw new Error("A member who has not joined yet cannot act");
    return userId;
  }

  get timestamp(): string {
    return new Date(this.occasion.madeAt).toISOString();
  }

  /** The day of the write itself, which for a queued one is not the day of its arrival. */
  get day(): Day {
    return dayAt(this.occasion.madeAt, this.actor.organization.timeZone);
  }

  /** An id for a row that the command adds by itself, the same on the device and on the server. */
  idFor(purpose: string): string {
    // Callers choose their commands' ids, so the user's is mixed in: nobody can aim at another's rows.
    return uuidFromName(`${this.occasion.commandId} ${purpose}`, this.userId);
  }

  can(permission: Permission): boolean {
    return can(this.actor.member, permission);
  }

  require(permission: Permission): void {
    requirePermission(this.actor.member, permission);
  }

  find<E extends EntityName>(entity: E, filter: Where<E>): Promise<Row<E>[]> {
    return this.tables.find(entity, filter);
  }

  async first<E extends EntityName>(entity: E, filter: Where<E>): Promise<Row<E> | undefined> {
    return (await this.tables.find(entity, filter, 1))[0];
  }

  async exists<E extends EntityName>(entity: E, filter: Where<E>): Promise<boolean> {
    return (await this.first(entity, filter)) !== undefined;
  }

  async get<E extends EntityName>(entity: E, id: string | null | undefined): Promise<Row<E> | undefined> {
    return id ? this.first(entity, is("id", id)) : undefined;
  }

  /** Narrows `filter` to what the actor may read. A device holds nothing else. */
  readable<E extends EntityName>(entity: E, filter: Where<E>): Where<E> {
    const rows = this.occasion.origin === "prediction" ? EVERYTHING : this.actor.scope[entity].rows;
    return all(filter as Filter, rows) as Where<E>;
  }

  writable<E extends EntityName>(entity: E, filter: Where<E>): Where<E> {
    return all(filter as Filter, this.actor.scope[entity].writable) as Where<E>;
  }

  /** Whether any row that matches `filter` is one that the actor may not change. */
  existsBeyondScope<E extends EntityName>(entity: E, filter: Where<E>): Promise<boolean> {
    return this.exists(entity, all(filter as Filter, not(this.actor.scope[entity].writable)) as Where<E>);
  }

  /** The row that a command is aimed at: "not found" outside the scope, "forbidden" if only readable. */
  async target<E extends EntityName>(entity: E, id: string): Promise<Row<E>> {
    const row = await this.first(entity, this.writable(entity, is("id", id)));
    if (row) return row;
    throw new Problem((await this.exists(entity, this.readable(entity, is("id", id)))) ? "forbidden" : "not-found");
  }

  /** The check after a write: a member cannot put a row outside their own scope. */
  async requireWritable(entity: EntityName, id: string): Promise<void> {
    if (isEverything(this.actor.scope[entity].writable)) return;
    if (!(await this.exists(entity, this.writable(entity, is("id", id))))) throw new Problem("forbidden");
  }

  write<E extends EntityName>(entity: E, change: Change<E>): Promise<void> {
    return this.writeAll(entity, [change]);
  }

  writeAll<E extends EntityName>(entity: E, changes: Change<E>[]): Promise<void> {
    return writeAudited(this.tables, entity, changes);
  }

  update<E extends EntityName>(entity: E, before: Row<E>, values: Partial<Row<E>>): Promise<void> {
    return this.write(entity, { before, after: { ...before, ...values } });
  }
}
