import type { Row } from "@rollbook/core/records/entities";
import { EVERYTHING, isIn } from "@rollbook/core/records/filter";
import type { RosterBeneficiary } from "@rollbook/core/rosters/roster";
import { union } from "es-toolkit";
import { readColumns } from "../exports/pages";
import type { Planning } from "./plan";
import { findWritable, RowFault } from "./plan";

type Person = Row<"beneficiaries">;
type Identity = Pick<Person, "id" | "code" | "externalId" | "mergedInto">;

/** Finds whom a row is about, by code or reference number, and through merges. */
export class KnownPeople {
  private readonly byId: Map<string, Identity>;
  private readonly byCode: Map<string | null, Identity>;
  private readonly byNumber = new Map<string, Identity[]>();
  private readonly claimed = new Set<string>();
  private writable = new Map<string, Person>();

  static async load(planning: Planning): Promise<KnownPeople> {
    const { source, roster } = planning;
    const identifies = roster.columns.some(({ field }) => field === "code" || field === "externalId");
    const everyone = source.from("beneficiaries", EVERYTHING);
    return new KnownPeople(
      planning,
      identifies ? await readColumns<Identity>(everyone, ["id", "code", "externalId", "mergedInto"]) : [],
    );
  }

  private constructor(
    private readonly planning: Planning,
    everyone: Identity[],
  ) {
    this.byId = new Map(everyone.map((person) => [person.id, person]));
    this.byCode = new Map(everyone.map((person) => [person.code, this.successorOf(person)]));
    for (const person of everyone) {
      if (person.externalId)
        this.byNumber.set(
          person.externalId,
          union(this.byNumber.get(person.externalId) ?? [], [this.successorOf(person)]),
        );
    }
  }

  /** Reads the records that these rows are about, for `claim`. Resolves to their ids. */
  async fetch(rows: RosterBeneficiary[]): Promise<string[]> {
    const ids = rows.flatMap((row) => this.identify(row)?.id ?? []);
    const people = await findWritable(this.planning, "beneficiaries", isIn("id", ids));
    this.writable = new Map(people.map((person) => [person.id, person]));
    return ids;
  }

  /** Undefined for someone new. */
  claim(row: RosterBeneficiary): Person | undefined {
    const numbered = this.byNumber.get(row.externalId ?? "") ?? [];
    const identity = this.identify(row);
    const person = this.writable.get(identity?.id ?? "");
    const field = row.code ? "code" : "externalId";
    if (row.code && !person) throw new RowFault(field, "unknown-code");
    if (!identity) return undefined;
    if (!row.code && numbered.length > 1) throw new RowFault(field, "shared-number");
    if (!person) throw new RowFault(field, "out-of-scope");
    if (numbered.length > 0 && !numbered.includes(identity)) throw new RowFault("externalId", "other-person");
    if (person.deleted) throw new RowFault(field, "hidden-person");
    if (this.claimed.has(person.id)) throw new RowFault(field, "same-person");
    this.claimed.add(person.id);
    return person;
  }

  private identify({ code, externalId = "" }: RosterBeneficiary): Identity | undefined {
    return code ? this.byCode.get(code) : this.byNumber.get(externalId)?.[0];
  }

  private successorOf(person: Identity): Identity {
    return this.byId.get(person.mergedInto ?? "") ?? person;
  }
}
