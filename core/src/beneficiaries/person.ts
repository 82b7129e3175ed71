import { Problem } from "../problems/problem";
import type { Row } from "../records/entities";

export function beneficiaryCode(number: number): string {
  return `B-${String(number).padStart(5, "0")}`;
}

export function fullName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Refuses any change to someone who is hidden, so that a stale form cannot bring them back. */
export function requireListed({
  deleted,
  withdrawn,
  mergedInto,
}: Pick<Row<"beneficiaries">, "deleted" | "withdrawn" | "mergedInto">): void {
  if (mergedInto) throw new Problem("person-merged");
  if (deleted) throw new Problem(withdrawn ? "consent-withdrawn" : "person-deleted");
}
