import { setImmediate as nextTurn } from "node:timers/promises";
import type { Actor } from "@rollbook/core/access/actor";
import type { Change } from "@rollbook/core/commands/tables";
import type { ImportCounts } from "@rollbook/core/imports/api";
import type { ImportErrorCode, ImportOptions } from "@rollbook/core/imports/options";
import type { EntityName, Row } from "@rollbook/core/records/entities";
import { all, EVERYTHING, type Filter, type Where } from "@rollbook/core/records/filter";
import type { RosterField } from "@rollbook/core/rosters/fields";
import type { SqlRows } from "../database/sql-rows";
import { unpackPeople } from "../rosters/packed-people";
import type { PackedRoster } from "../rosters/packed-roster";

/** Ends the planning of one row. */
export class RowFault {
  constructor(
    readonly field: RosterField | null,
    readonly code: ImportErrorCode,
  ) {}
}

type Changes = { [E in EntityName]?: Change<E>[] };

/** Adds nothing unless the whole row is good, and says what became of it. */
export type PlanRow<Person> = (person: Person) => "added" | "updated" | "unchanged";

/** What an import does, worked out one part of the file at a time. */
export class Plan {
  /** Those of the present part. */
  changes: Changes = {};
  readonly counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, duplicates: 0, refused: 0, newGroups: 0 };
  readonly faults: { row: number; field: RosterField | null; code: ImportErrorCode }[] = [];
  readonly unknownGroups = new Set<string>();
  withoutConsent = 0;

  add<E extends EntityName>(entity: E, change: Change<E>): void {
    this.changes[entity] ??= [];
    (this.changes[entity] as Change<E>[]).push(change);
  }

  /** `prepare` reads what the rows of one part refer to. */
  async addRows<Person extends { row: number }>(
    { roster: { parts }, store }: Planning,
    prepare: (part: Person[]) => Promise<PlanRow<Person>>,
  ): Promise<void> {
    for (const [index, packed] of parts.entries()) {
      const part: Person[] = unpackPeople(packed);
      const planRow = await prepare(part);
      for (const person of part) {
        try {
          this.counts[planRow(person)]++;
        } catch (fault) {
          if (!(fault instanceof RowFault)) throw fault;
          this.faults.push({ row: person.row, ...fault });
          this.counts[fault.code === "duplicate" ? "duplicates" : "refused"]++;
        }
      }
      await store?.(this, (index + 1) / parts.length);
      this.changes = {};
      await nextTurn();
    }
  }
}

export interface Planning {
  source: SqlRows;
  roster: PackedRoster;
  actor: Actor;
  options: ImportOptions;
  /** The rows to leave out as likely duplicates, unless they turn out to update someone. */
  duplicateRows: Set<number>;
  /** Takes the changes of each part, and the fraction of the file that is then done. A preview has none. */
  store?: ((plan: Plan, fraction: number) => Promise<void>) | undefined;
}

/** People break a long name over two lines of its cell. One that is stored just so stays as it is. */
export function onOneLine(name: string, stored: string | null | undefined): string {
  return name === stored ? name : name.replace(/\s*[\n\r\t]\s*/g, " ");
}

export function findWritable<E extends EntityName>(
  { source, actor }: Pick<Planning, "source" | "actor">,
  entity: E,
  filter: Filter = EVERYTHING,
): Promise<Row<E>[]> {
  return source.find(entity, all(filter, actor.scope[entity].writable) as Where<E>);
}
