import { range } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";
import { type AnyRow, type EntityName, joinedId } from "../records/entities";
import type { RowsByEntity } from "./protocol";

/** The pick of a row whose mask withholds the field. */
const WITHHELD = -1;

interface Column {
  /** Each of them once. */
  values: unknown[];
  /** For each row, the index of its value. Absent if no two rows share one. */
  picks?: number[];
}

/** One entity's rows as they are sent and stored: by column, which is far less text to send, keep and parse. */
export interface PackedRows {
  count: number;
  /** The fields that every row has, as they are in the first. */
  base: Record<string, unknown>;
  /** The fields in which the rows differ. */
  columns: Record<string, Column>;
  /** The rows are marks, whose ids are left out because they only repeat two fields. */
  marks?: true;
}

export type PackedByEntity = Partial<Record<EntityName, PackedRows>>;

function markIdOf({ sessionId, beneficiaryId }: Record<string, unknown>): string {
  return joinedId(sessionId as string, beneficiaryId as string);
}

function columnOf(rows: AnyRow[], field: string): Required<Column> {
  const values: unknown[] = [];
  const known = new Map<unknown, number>([[undefined, WITHHELD]]);
  const picks = rows.map((row) => {
    const value = row[field];
    // A field holds one type, so the JSON of a list never meets a text that reads the same.
    const key = value && typeof value === "object" ? JSON.stringify(value) : value;
    const pick = known.get(key);
    if (pick !== undefined) return pick;
    known.set(key, values.length);
    return values.push(value) - 1;
  });
  return { values, picks };
}

export function packRows(rows: AnyRow[]): PackedRows {
  const packed: PackedRows = { count: rows.length, base: { id: rows[0]?.id }, columns: {} };
  if (rows.every((row) => row.id === markIdOf(row))) packed.marks = true;
  const everyField = {};
  for (const row of rows) Object.assign(everyField, row);
  for (const field of Object.keys(everyField)) {
    if (field === "id" && packed.marks) continue;
    const { values, picks } = columnOf(rows, field);
    const inEveryRow = !picks.includes(WITHHELD);
    if (inEveryRow) packed.base[field] = values[0];
    if (inEveryRow && values.length === 1) continue;
    packed.columns[field] = values.length === rows.length ? { values } : { values, picks };
  }
  return packed;
}

/** Rows with an equal list share it, which is safe because a row is replaced and never changed. */
export function unpackRows({ count, base, columns, marks }: PackedRows): AnyRow[] {
  const rows = range(count).map(() => ({ ...base }) as AnyRow);
  for (const [field, { values, picks }] of Object.entries(columns)) {
    for (let index = 0; index < count; index++) {
      const pick = picks?.[index] ?? index;
      if (pick !== WITHHELD) (rows[index] as AnyRow)[field] = values[pick];
    }
  }
  if (marks) for (const row of rows) row.id = markIdOf(row);
  return rows;
}

export function packAll(rows: RowsByEntity): PackedByEntity {
  return mapValues(rows as Required<RowsByEntity>, packRows);
}

export function unpackAll(packed: PackedByEntity): RowsByEntity {
  return mapValues(packed as Required<PackedByEntity>, unpackRows);
}
