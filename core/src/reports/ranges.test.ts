import { expect, test } from "vitest";
import { calendarRange, previousRange } from "./ranges";

test.each([
  ["thisMonth", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["lastMonth", "2027-01-01", "2026-12-01", "2026-12-31"],
  ["thisQuarter", "2027-06-30", "2027-04-01", "2027-06-30"],
  ["lastQuarter", "2027-02-15", "2026-10-01", "2026-12-31"],
])("%s on %s is %s to %s", (period, today, from, to) => {
  expect(calendarRange(period, today)).toEqual({ from, to });
});

test.each([
  ["2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["2027-04-01", "2027-06-30", "2027-01-01", "2027-03-31"],
  ["2027-03-01", "2027-03-10", "2027-02-19", "2027-02-28"],
  ["2027-03-10", "2027-03-10", "2027-03-09", "2027-03-09"],
])("before %s to %s comes %s to %s", (from, to, previousFrom, previousTo) => {
  expect(previousRange({ from, to })).toEqual({ from: previousFrom, to: previousTo });
});
