import { v7 } from "uuid";

/** Gives UUIDs that rise, also from one call of this to the next. Drawing randomness for each would be most of their cost. */
export function orderedIds(): () => string {
  const start = v7().slice(0, -8);
  let count = 0;
  return () => start + (count++).toString(16).padStart(8, "0");
}
