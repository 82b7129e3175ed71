import { byCode } from "@rollbook/core/beneficiaries/person";
import { attendanceRate } from "@rollbook/core/reports/attendance";
import { type Minimum, meetsMinimum, type Participant, SUBSETS } from "@rollbook/core/reports/participants";
import type { ScopedReader } from "../../access/scoped-reader";
import type { Cell } from "../../exports/files/table";
import type { Names } from "../names";
import { findWithheld } from "../people";
import { columnsNamed } from "./columns";
import { MARK_COLUMNS, spellBand, yesOrNo } from "./summary-tables";
import type { ReportTable, Title } from "./wording";

const COLUMNS: Title[] = [
  "code",
  "firstName",
  "lastName",
  "gender",
  "ageBand",
  "rate",
  ...MARK_COLUMNS,
  "reached",
  "new",
  "left",
];

/** Everyone with a mark. Someone below the minimum is listed, and is not reached. */
export async function peopleTable(
  reader: ScopedReader,
  people: Participant[],
  names: Names,
  minimum: Minimum,
): Promise<ReportTable> {
  const withheld = await findWithheld(reader, people);
  function* rows(): Generator<Cell[]> {
    for (const person of [...people].sort(byCode)) {
      const { id, code, gender, band } = person;
      const counted = meetsMinimum(person, minimum);
      yield [
        ...[code, names.get(id)?.firstName, names.get(id)?.lastName],
        ...(withheld.has(id) ? ["withheld", "withheld"] : [gender, spellBand(band)]),
        attendanceRate(person),
        ...MARK_COLUMNS.map((status) => person[status]),
        ...[SUBSETS.reached, SUBSETS.new, SUBSETS.left].map((isIn) => yesOrNo(counted && isIn(person))),
      ];
    }
  }
  return { name: "people", columns: columnsNamed(COLUMNS), rowCount: people.length, rows: rows() };
}
