import { setImmediate } from "node:timers/promises";
import type { Actor } from "@rollbook/core/access/actor";
import type { Change, RowSource } from "@rollbook/core/commands/tables";
import type { ImportCounts } from "@rollbook/core/imports/api";
import type { ImportErrorCode, ImportOptions } from "@rollbook/core/imports/options";
import type { EntityName, Row } from "@rollbook/core/records/entities";
import type { Where } from "@rollbook/core/records/filter";
import type { RosterField } from "@rollbook/core/rosters/fields";
import { chunk } from "es-toolkit";

/** Lets other requests in, between parts of a long piece of work. */
export const breathe = (): Promise<void> => setImmediate();
export const ROWS_PER_BREATH = 500;

/** Ends the planning of one row. */
export class RowFault {
  constructor(
    readonly field: RosterField | null,
    readonly code: ImportErrorCode,
  ) {}
}

export type Changes = { [E in EntityName]?: Change<E>[] };

/** What an import would write. It is worked out in full before anything is. */
export class Plan {
  readonly changes: Changes = {};
  readonly counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, duplicates: 0, refused: 0, newGroups: 0 };
  readonly faults: { row: number; field: RosterField | null; code: ImportErrorCode }[] = [];
  readonly unknownGroups = new Set<string>();
  withoutConsent = 0;

  add<E extends EntityName>(entity: E, change: Change<E>): void {
    this.changes[entity] ??= [];
    (this.changes[entity] as Change<E>[]).push(change);
  }

  /** `planRow` adds nothing unless the whole row is good, and says what became of it. */
  async addRows<Person extends { row: number }>(
    people: Person[],
    planRow: (person: Person) => "added" | "updated" | "unchanged",
  ): Promise<void> {
    for (const part of chunk(people, ROWS_PER_BREATH)) {
      for (const person of part) {
        try {
          this.counts[planRow(person)]++;
        } catch (fault) {
          if (!(fault instanceof RowFault)) throw fault;
          this.faults.push({ row: person.row, ...fault });
          this.counts[fault.code === "duplicate" ? "duplicates" : "refused"]++;
        }
      }
      await breathe();
    }
  }
}

export interface Planning {
  source: RowSource;
  actor: Actor;
  options: ImportOptions;
  /** The rows to leave out as likely duplicates, unless they turn out to update someone. */
  duplicateRows: Set<number>;
}

export function findWritable<E extends EntityName>(
  { source, actor }: Pick<Planning, "source" | "actor">,
  entity: E,
): Promise<Row<E>[]> {
  return source.find(entity, actor.scope[entity].writable as Where<E>);
}
