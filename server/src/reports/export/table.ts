export type Cell = string | number | Date | null | undefined;

export interface Column<Name = string> {
  name: Name;
  /** In characters, for the workbook. */
  width: number;
  kind?: "date" | "rate" | "number" | "text";
}

/** One CSV file, or one sheet of the workbook. A long one makes its rows as they are read, once. */
export interface Table<Name = string, ColumnName = string> {
  name: Name;
  columns: Column<ColumnName>[];
  rowCount: number;
  rows: Iterable<Cell[]>;
}

export interface ArchivedFile {
  name: string;
  parts: Iterable<string>;
}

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

/** Small enough to be made in a few milliseconds. */
const ROWS_PER_PART = 200;

/** Takes up to `count` rows, and leaves the rest for the next reader. */
export function* inParts(rows: Iterator<Cell[]>, count: number): Generator<Cell[][]> {
  for (let taken = 0; taken < count; taken += ROWS_PER_PART) {
    yield Array.from({ length: Math.min(ROWS_PER_PART, count - taken) }, () => rows.next().value);
  }
}
