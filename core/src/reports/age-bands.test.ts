import { expect, test } from "vitest";
import { parseFields } from "../records/parse-fields";
import { ageBands, ageOn, bandingOn } from "./age-bands";

const parsed = (typed) => parseFields({ ageBands }, { ageBands: typed }).ageBands;

test.each([
  ["2015-03-10", "2027-03-09", 11],
  ["2015-03-10", "2027-03-10", 12],
  ["2016-02-29", "2027-02-28", 10],
  ["2015", "2027-01-01", 12],
])("someone born %s is on %s aged %i", (birthDate, day, age) => {
  expect(ageOn(birthDate, day)).toBe(age);
});

test.each([
  [null, null, "0-4 5-11 12-17 18-59 60+ unknown"],
  ["echo", "0,6", "0-4 5-17 18-49 50+ unknown"],
  ["ocha", null, "0-17 18-59 60+ unknown"],
  [null, "0,5,6,13", "0-4 5 6-12 13+ unknown"],
])("choosing %s with own bands %s gives %s", (chosen, own, bands) => {
  expect(bandingOn("2027-03-10", chosen, own).bands.join(" ")).toBe(bands);
});

test("a band starts on the birthday, and someone without a birth date or not yet born has an unknown age", () => {
  const { bandOf } = bandingOn("2027-03-10", "ocha", null);
  expect(["2009-03-11", "2009-03-10", null, "2027-03-11"].map(bandOf)).toEqual(["0-17", "18-59", "unknown", "unknown"]);
});

test("own bands are stored one way, and always start at 0", () => {
  expect(["0, 6, 13, 18", "6 13;18", " 06،13، 18, "].map(parsed)).toEqual(Array(3).fill("0,6,13,18"));
});

test.each(["0", "6, 6", "13, 6", "0-5, 6-12", "1.5", "1e1", "-1, 4", "0, 200", ","])(
  "%s is no list of bands",
  (typed) => {
    expect(() => parsed(typed)).toThrow(
      expect.objectContaining({ errors: [expect.objectContaining({ code: "not-age-bands" })] }),
    );
  },
);
