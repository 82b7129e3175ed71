import { Mutex } from "async-mutex";
import { v4 as newId } from "uuid";
import { type Actor, resolveActor } from "../access/actor";
import { masker, NAMES } from "../access/mask";
import { COMMANDS, type CommandInput, type CommandName } from "../commands/registry";
import { Transaction } from "../commands/transaction";
import type { Membership, Organization } from "../organizations/organization";
import { Problem } from "../problems/problem";
import type { EntityName } from "../records/entities";
import { all, EVERYTHING, type Filter, is } from "../records/filter";
import type { RowsByEntity } from "../sync/protocol";
import { DataStore, type SyncStatus } from "./data-store";
import { MemoryTables } from "./memory-tables";

/** One organization held in memory, in the server's place, and shared by its members' stores. */
export class MemoryOrganization {
  readonly tables = new MemoryTables(undefined, async () => this.tables.select("beneficiaries", EVERYTHING).length + 1);
  readonly stores = new Set<MemoryStore>();
  readonly writeLock = new Mutex();

  constructor(
    readonly organization: Organization,
    readonly now: () => number,
    rows: RowsByEntity,
  ) {
    for (const [entity, list] of Object.entries(rows))
      for (const row of list) this.tables.put(entity as EntityName, row);
  }

  async actorFor(memberId: string): Promise<Actor> {
    const [member] = await this.tables.find("members", all(is("id", memberId), is("status", "active")));
    if (!member) throw new Problem("not-a-member");
    return resolveActor({ organization: this.organization, member }, this.tables, this.now());
  }

  async openStore(memberId: string): Promise<DataStore> {
    const store = new MemoryStore(this, await this.actorFor(memberId));
    this.stores.add(store);
    return store;
  }
}

/** A `DataStore` without a server, for tests. It runs the same commands under the same scope. */
class MemoryStore extends DataStore {
  constructor(
    private readonly shared: MemoryOrganization,
    private actor: Actor,
  ) {
    super();
  }

  get membership(): Membership {
    return this.actor;
  }

  now(): number {
    return this.shared.now();
  }

  run<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    const { tables, stores, writeLock } = this.shared;
    return writeLock.runExclusive(async () => {
      tables.commit(await this.effectOf(name, input));
      for (const store of stores) await store.sync();
    });
  }

  async rehearse<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    await this.shared.writeLock.runExclusive(() => this.effectOf(name, input));
  }

  private async effectOf(name: CommandName, input: unknown): Promise<MemoryTables> {
    const actor = await this.shared.actorFor(this.actor.member.id);
    const occasion = { commandId: newId(), madeAt: actor.now, origin: "direct" } as const;
    return this.shared.tables.transaction((layer) =>
      COMMANDS[name].run(new Transaction(layer, actor, occasion), input),
    );
  }

  async sync(): Promise<void> {
    this.actor = await this.shared.actorFor(this.actor.member.id);
    this.changed();
  }

  // A write applies or is refused at once, so nothing is ever left to resend or discard.
  async resend(): Promise<void> {}
  async discard(): Promise<void> {}
  async acceptLoss(): Promise<void> {}

  watchOlder(): { loaded: Promise<boolean>; stop(): void } {
    return { loaded: Promise.resolve(true), stop: () => {} };
  }

  async photo(beneficiaryId: string): Promise<string | undefined> {
    return this.get("beneficiaries", beneficiaryId)?.photoPath
      ? this.shared.tables.findPhoto(beneficiaryId)
      : undefined;
  }

  async close(): Promise<void> {
    this.shared.stores.delete(this);
  }

  protected async storeDraft(): Promise<void> {}

  protected describeStatus(): SyncStatus {
    return {
      ...{ complete: true, rowsReceived: 0, photosToFetch: 0, connection: "online", lastSyncedAt: this.actor.now },
      ...{ waiting: [], held: [], needsAttention: [], lostWrites: false, approvals: 0 },
    };
  }

  protected select(entity: EntityName, filter: Filter): unknown[] {
    const { tables } = this.shared;
    const scope = this.actor.scope[entity];
    const getsMask = tables.predicate(scope.masked);
    const [masked, named] = [masker(entity, scope.mask), masker(entity, NAMES)];
    return tables
      .select(entity, all(filter, scope.rows))
      .map((row) => (getsMask(row) ? masked(row) : named(row)))
      .filter(tables.predicate(filter));
  }
}
