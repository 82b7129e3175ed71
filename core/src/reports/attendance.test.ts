import fc from "fast-check";
import { expect, test } from "vitest";
import rules from "../testing/cases/rules.json";
import { attendanceRate, formatRate } from "./attendance";
import { ageOn } from "./reach";
import { trendOf } from "./trend";

test.each(rules.rate)("$present present, $late late, $absent absent and $excused excused is $expected", (counts) => {
  expect(formatRate(attendanceRate(counts))).toBe(counts.expected);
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

test("a trend pools counts, and no period starts before the range", () => {
  const day = (date, present, absent) => ({ date, present, absent, late: 0, excused: 0, sessions: 1 });
  const trend = trendOf([day("2027-03-03", 1, 0), day("2027-03-07", 0, 3), day("2027-03-08", 2, 0)], {
    from: "2027-03-03",
    to: "2027-03-31",
  });
  expect(trend).toMatchObject({
    unit: "week",
    periods: [
      { start: "2027-03-03", rate: 25, sessionsHeld: 2 },
      { start: "2027-03-08", rate: 100 },
    ],
  });
});

test.each([
  ["2015-03-10", "2027-03-09", 11],
  ["2015-03-10", "2027-03-10", 12],
  ["2016-02-29", "2027-02-28", 10],
  ["2015", "2027-01-01", 12],
])("someone born %s is on %s aged %i", (birthDate, day, age) => {
  expect(ageOn(birthDate, day)).toBe(age);
});
