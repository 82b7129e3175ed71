import { expect, test } from "vitest";
import { beneficiaryCode, byCode } from "./person";

test("codes keep their order past B-99999", () => {
  const people = [115_001, 15_000, 99_999, 7].map((number) => ({ code: beneficiaryCode(number) }));
  expect(people.sort(byCode).map(({ code }) => code)).toEqual(["B-00007", "B-15000", "B-99999", "B-115001"]);
});
