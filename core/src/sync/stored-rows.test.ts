import { range } from "es-toolkit/math";
import fc from "fast-check";
import { expect, test } from "vitest";
import { EVERYTHING, is } from "../records/filter";
import { StoredRows } from "./stored-rows";

const entity = fc.constantFrom("centers", "groups");
// Several chunks' worth.
const ids = fc.tuple(fc.nat(900), fc.nat(700)).map(([from, count]) => range(from, from + count).map(String));
const step = fc.record({ entity, ids, action: fc.constantFrom("put", "remove", "read", "restart", "take over") });
const texts = (rows) => [...rows].map(({ id, projectId }) => `${id} ${projectId}`).sort();

test("the disk holds what memory does, whichever entities were read between two starts", () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      const expected = { centers: new Map(), groups: new Map() };
      let disk = new Map();
      const restart = () =>
        new StoredRows(
          "copy/",
          [...disk].filter(([, chunk]) => chunk),
        );
      let stored = restart();
      for (const [turn, { entity, ids, action }] of steps.entries()) {
        const rows = ids.map((id) => ({ id, projectId: turn % 3 }));
        if (action === "put") {
          stored.take({ removed: {}, rows: { [entity]: rows } });
          for (const row of rows) expected[entity].set(row.id, row);
        } else if (action === "remove") {
          stored.take({ removed: { [entity]: ids }, rows: {} });
          for (const id of ids) expected[entity].delete(id);
        } else if (action === "read") {
          const found = range(3).flatMap((projectId) => stored.tables.select(entity, is("projectId", projectId)));
          expect(texts(found)).toEqual(texts(expected[entity].values()));
        } else if (action === "restart") stored = restart();
        disk = new Map(action === "take over" ? stored.entries("all") : [...disk, ...stored.entries("unsaved")]);
        stored.markSaved();
      }
      for (const [entity, rows] of Object.entries(expected))
        expect(texts(restart().tables.select(entity, EVERYTHING))).toEqual(texts(rows.values()));
    }),
    { seed: 1, numRuns: 60 },
  );
});
