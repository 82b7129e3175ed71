/** From the closest to the loosest. */
export const BIRTH_DATE_LIKENESSES = ["same", "swapped", "year", "unknown"] as const;
export type BirthDateLikeness = (typeof BIRTH_DATE_LIKENESSES)[number];

export type BirthDate = string | null | undefined;

function isYear(birthDate: string): boolean {
  return birthDate.length === 4;
}

export function isFullDate(birthDate: BirthDate): birthDate is string {
  return birthDate?.length === 10;
}

function yearOf(birthDate: string): number {
  return Number(birthDate.slice(0, 4));
}

function swapDayAndMonth(date: string): string {
  return `${date.slice(0, 4)}-${date.slice(8)}-${date.slice(5, 7)}`;
}

/** Undefined if the two cannot be one person's. A year alone may be one off, since it is often worked out from an age. */
export function compareBirthDates(one: BirthDate, other: BirthDate): BirthDateLikeness | undefined {
  if (!one || !other) return "unknown";
  if (isYear(one) || isYear(other)) return Math.abs(yearOf(one) - yearOf(other)) <= 1 ? "year" : undefined;
  if (one === other) return "same";
  return one[3] === other[3] && swapDayAndMonth(one) === other ? "swapped" : undefined;
}

/** Where an index files a birth date. */
export function shelvesOf(birthDate: BirthDate): string[] {
  if (!birthDate) return ["unknown"];
  return isYear(birthDate) ? [birthDate, "known"] : [birthDate, `in ${yearOf(birthDate)}`, "known"];
}

/** The shelves that hold exactly the dates which `compareBirthDates` accepts, the closest first. */
export function shelvesToSearch(birthDate: BirthDate): string[] {
  if (!birthDate) return ["unknown", "known"];
  const year = yearOf(birthDate);
  const years = [`${year}`, `${year + 1}`, `${year - 1}`];
  if (isYear(birthDate)) return [...years.flatMap((near) => [near, `in ${near}`]), "unknown"];
  const swapped = swapDayAndMonth(birthDate);
  return [birthDate, ...(swapped === birthDate ? [] : [swapped]), ...years, "unknown"];
}
