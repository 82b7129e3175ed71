import type { Row } from "@rollbook/core/records/entities";
import { EVERYTHING, isEverything } from "@rollbook/core/records/filter";
import type { RosterBeneficiary } from "@rollbook/core/rosters/roster";
import { union } from "es-toolkit";
import type { Planning } from "./plan";
import { findWritable, RowFault } from "./plan";

type Person = Row<"beneficiaries">;

/** Finds whom a row is about, by code or reference number, and through merges. */
export class KnownPeople {
  private readonly byId: Map<string, Person>;
  private readonly byCode: Map<string | null, Person>;
  private readonly byNumber = new Map<string, Person[]>();
  private readonly claimed = new Set<string>();

  static async load(planning: Planning): Promise<KnownPeople> {
    const everyone = await planning.source.find("beneficiaries", EVERYTHING);
    const writable = isEverything(planning.actor.scope.beneficiaries.writable)
      ? everyone
      : await findWritable(planning, "beneficiaries");
    return new KnownPeople(everyone, new Set(writable.map(({ id }) => id)));
  }

  private constructor(
    everyone: Person[],
    private readonly writableIds: Set<string>,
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

  /** Undefined for someone new. */
  claim({ code, externalId }: RosterBeneficiary): Person | undefined {
    const numbered = this.byNumber.get(externalId ?? "") ?? [];
    const person = code ? this.byCode.get(code) : numbered[0];
    const field = code ? "code" : "externalId";
    if (code && !(person && this.writableIds.has(person.id))) throw new RowFault(field, "unknown-code");
    if (!person) return undefined;
    if (!code && numbered.length > 1) throw new RowFault(field, "shared-number");
    if (!this.writableIds.has(person.id)) throw new RowFault(field, "out-of-scope");
    if (numbered.length > 0 && !numbered.includes(person)) throw new RowFault("externalId", "other-person");
    if (person.deleted) throw new RowFault(field, "hidden-person");
    if (this.claimed.has(person.id)) throw new RowFault(field, "same-person");
    this.claimed.add(person.id);
    return person;
  }

  private successorOf(person: Person): Person {
    return this.byId.get(person.mergedInto ?? "") ?? person;
  }
}
