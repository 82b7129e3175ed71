export function beneficiaryCode(number: number): string {
  return `B-${String(number).padStart(5, "0")}`;
}

export function fullName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}
