import fc from "fast-check";
import { expect, test } from "vitest";
import { packRows, unpackRows } from "./packed-rows";

const few = fc.constantFrom("a", "b", "c");
const fields = {
  id: fc.uuid(),
  sessionId: few,
  beneficiaryId: few,
  note: fc.option(fc.oneof(fc.string(), fc.constantFrom("", "null", "[]"))),
  capacity: fc.option(fc.nat(2)),
  archived: fc.boolean(),
  formerCodes: fc.array(few, { maxLength: 2 }),
  custom: fc.dictionary(few, fc.oneof(fc.boolean(), few), { noNullPrototype: true }),
};
const masked = fc.record(fields, { requiredKeys: ["id"], noNullPrototype: true });
const mark = fc.record(fields).map((row) => ({ ...row, id: `${row.sessionId}_${row.beneficiaryId}` }));

test("rows come back from their packed text as they were, without gaining a field that a mask withheld", () => {
  const lists = fc.oneof(fc.array(masked), fc.array(mark), fc.array(fc.oneof(masked, mark)));
  fc.assert(
    fc.property(lists, (rows) => {
      expect(unpackRows(JSON.parse(JSON.stringify(packRows(rows))))).toStrictEqual(rows);
    }),
    { seed: 1, numRuns: 500 },
  );
});
