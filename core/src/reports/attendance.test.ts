import fc from "fast-check";
import { expect, test } from "vitest";
import rules from "../testing/cases/rules.json";
import { attendanceRate } from "./attendance";
import { trendOf } from "./trend";

test.each(rules.rate)("$present present, $late late, $absent absent and $excused excused is $expected", (counts) => {
  expect(attendanceRate(counts)?.toFixed(1) ?? "—").toBe(counts.expected);
});

test("the rate is the nearest tenth, with a half rounded up", () => {
  const count = fc.nat(5_000_000);
  const property = fc.property(count, count, count, count, (present, late, absent, excused) => {
    fc.pre(present + late + absent > 0);
    const tenths = BigInt(Math.round(attendanceRate({ present, late, absent, excused }) * 10));
    const [attended, due] = [BigInt(present + late), BigInt(present + late + absent)];
    expect((2n * tenths - 1n) * due <= 2000n * attended && 2000n * attended < (2n * tenths + 1n) * due).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

const held = (key, present, absent) => ({ key, state: "held", present, absent, late: 0, excused: 0, sessions: 1 });

test("a trend pools counts, keeps within the range, and sets each period beside the same one of the range before", () => {
  const cancelled = { ...held("2027-03-30", 9, 0), state: "cancelled" };
  const days = [held("2027-03-03", 1, 0), held("2027-03-07", 0, 3), held("2027-03-08", 2, 0), cancelled];
  const before = { from: "2027-02-02", to: "2027-03-02", days: [held("2027-02-09", 1, 1)] };
  expect(trendOf({ from: "2027-03-03", to: "2027-03-31", days }, before, null)).toMatchObject({
    unit: "week",
    periods: [
      { from: "2027-03-03", to: "2027-03-07", rate: 25, sessionsHeld: 2, previous: null },
      { from: "2027-03-08", rate: 100, previous: { from: "2027-02-08", to: "2027-02-14", rate: 50 } },
      { from: "2027-03-29", to: "2027-03-31", rate: null, present: 0, sessionsCancelled: 1 },
    ],
  });
});
