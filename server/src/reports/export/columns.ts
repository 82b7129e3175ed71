import type { Cell, Column, Table } from "../../exports/files/table";

const NAME_COLUMNS = ["firstName", "lastName", "fullName"];
const LONG_TEXTS = ["by", "name", "project", "center", "group", "activity", ...NAME_COLUMNS];
const LONGEST_TEXTS = ["item", "value", "sessionId", "staffId"];
const KINDS: Record<string, Column["kind"]> = { date: "date", from: "date", to: "date", rate: "rate" };

export function columnsNamed<const Name extends string>(names: readonly Name[]): Column<Name>[] {
  return names.map((name) => {
    const width = LONGEST_TEXTS.includes(name) ? 40 : LONG_TEXTS.includes(name) ? 26 : 13;
    return { name, width, kind: KINDS[name] };
  });
}

export function tableOf<const Name extends string, const Field extends string>(
  name: Name,
  fields: readonly Field[],
  items: Record<NoInfer<Field>, Cell>[],
): Table<Name, Field> {
  const rows = items.map((item) => fields.map((field) => item[field]));
  return { name, columns: columnsNamed(fields), rowCount: rows.length, rows };
}

export function withoutNameColumns<Whole extends Table>(table: Whole): Whole {
  const isKept = table.columns.map(({ name }) => !NAME_COLUMNS.includes(name));
  const kept = <Item>(items: Item[]): Item[] => items.filter((_, index) => isKept[index]);
  function* rows(): Generator<Cell[]> {
    for (const row of table.rows) yield kept(row);
  }
  return { ...table, columns: kept(table.columns), rows: rows() };
}
