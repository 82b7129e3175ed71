import { Problem } from "../problems/problem";

export function beneficiaryCode(number: number): string {
  return `B-${String(number).padStart(5, "0")}`;
}

export function fullName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Refuses any change to someone who is hidden, so that a stale form cannot bring them back. */
export function requireListed({ deleted, withdrawn }: { deleted: boolean; withdrawn: boolean }): void {
  if (deleted) throw new Problem(withdrawn ? "consent-withdrawn" : "person-deleted");
}
