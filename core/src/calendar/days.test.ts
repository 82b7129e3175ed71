import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween, isDay, parseDay, toDay } from "./days";

const padded = (max) => fc.nat(max).map((number) => String(number).padStart(2, "0"));
const year = fc.constantFrom("1900", "2000", "2023", "2024");
const texts = fc.tuple(year, padded(13), padded(32)).map((parts) => parts.join("-"));

test("days are checked and counted as Luxon does it", () => {
  fc.assert(
    fc.property(texts, fc.integer({ min: -4000, max: 4000 }), (text, days) => {
      expect(isDay(text)).toBe(parseDay(text).isValid);
      if (!isDay(text)) return;
      expect(addDays(text, days)).toBe(toDay(parseDay(text).plus({ days })));
      expect(daysBetween(text, addDays(text, days))).toBe(days);
    }),
    {
      seed: 1,
      numRuns: 2000,
      examples: [
        ["1900-02-29", 0],
        ["2000-02-29", 365],
      ],
    },
  );
});
