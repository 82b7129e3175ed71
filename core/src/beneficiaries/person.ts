import { Problem } from "../problems/problem";
import type { Row } from "../records/entities";

export function beneficiaryCode(number: number): string {
  return `B-${String(number).padStart(5, "0")}`;
}

type Coded = { code?: string | null | undefined };

/** Codes grow past B-99999, so the longer one is the later. */
export function byCode(one: Coded, other: Coded): number {
  const [a, b] = [one.code ?? "", other.code ?? ""];
  return a.length - b.length || Number(a > b) - Number(a < b);
}

/** Someone who was erased goes by their code. */
export function fullName({
  firstName,
  lastName,
  code,
}: {
  firstName: string;
  lastName: string;
  code?: string | null | undefined;
}): string {
  return lastName ? `${firstName} ${lastName}` : firstName || (code ?? "");
}

/** Refuses any change to someone who is hidden, so that a stale form cannot bring them back. */
export function requireListed({
  deleted,
  withdrawn,
  erased,
  mergedInto,
}: Pick<Row<"beneficiaries">, "deleted" | "withdrawn" | "erased" | "mergedInto">): void {
  if (erased) throw new Problem("person-erased");
  if (mergedInto) throw new Problem("person-merged");
  if (deleted) throw new Problem(withdrawn ? "consent-withdrawn" : "person-deleted");
}
