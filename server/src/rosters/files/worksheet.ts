import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { Refusal } from "../refusal";
import type { Shown } from "./number-formats";
import { type Cell, columnIndex, isFilled, MOST_SHEET_ROWS, type SheetRow, textCells } from "./sheet";
import type { Attributes, Parts, XmlListener } from "./workbook-parts";

/** What a workbook's cells refer to by number. */
export interface Shared {
  texts: string[];
  formats: Shown[];
}

/** Gathers the content of a cell or a shared text, which may come in several runs, and with hints on pronunciation. */
class Content implements XmlListener {
  private gathered = "";
  private isInValue = false;
  private isInHint = false;

  open(name: string): void {
    this.isInHint ||= name === "rPh";
    this.isInValue = (name === "v" || name === "t") && !this.isInHint;
  }

  text(text: string): void {
    if (this.isInValue) this.gathered += text;
  }

  close(name: string): void {
    this.isInHint &&= name !== "rPh";
    this.isInValue = false;
  }

  /** A character that XML cannot hold is written like `_x000D_`. */
  take(): string {
    const { gathered } = this;
    this.gathered = "";
    return gathered.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(Number.parseInt(code, 16)));
  }
}

export async function readSharedTexts(parts: Parts, path: string): Promise<string[]> {
  const [content, textCell] = [new Content(), textCells()];
  const texts: string[] = [];
  await parts.read(path, {
    open: (name) => content.open(name),
    text: (text) => content.text(text),
    close: (name) => (name === "si" ? texts.push(textCell(content.take())) : content.close(name)),
  });
  return texts;
}

function cellReader({ texts, formats }: Shared): (stored: string, attributes: Attributes, hasFormula: boolean) => Cell {
  const textCell = textCells();
  return (stored, { t: type = "n", s: style = "0" }, hasFormula) => {
    // Some programs save a formula without working it out.
    if (stored === "") return hasFormula && type === "n" ? "#VALUE!" : "";
    if (type === "s") {
      const text = texts[Number(stored)];
      if (text === undefined) throw new Refusal("damaged");
      return text;
    }
    if (type === "b") return String(stored === "1" || stored === "true");
    if (type !== "n" || Number.isNaN(Number(stored))) return textCell(stored);
    return (formats[Number(style)] ?? Number)(Number(stored));
  };
}

/** A cell that is merged downwards, such as a group's name beside its children, is stored only in its top row. */
function fillMerged(rows: SheetRow[], ranges: string[]): void {
  const positions = new Map(ranges.length > 0 ? rows.map(({ number }, position) => [number, position]) : []);
  let filled = 0;
  for (const range of ranges) {
    const [, letters = "", top, bottom] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
    const column = columnIndex(letters);
    let position = positions.get(Number(top)) ?? rows.length;
    const cell = rows[position]?.cells[column] ?? "";
    if (!isFilled(cell)) continue;
    for (let row = rows[++position]; row && row.number <= Number(bottom); row = rows[++position]) {
      place(row.cells, column, cell);
      if (++filled > ROSTER_LIMITS.mergedCells) throw new Refusal("too-complex");
    }
  }
}

function place(cells: Cell[], column: number, cell: Cell): void {
  if (column >= ROSTER_LIMITS.columns) throw new Refusal("too-many-cells");
  while (cells.length < column) cells.push("");
  cells[column] = cell;
}

export async function readWorksheet(parts: Parts, path: string, shared: Shared): Promise<SheetRow[]> {
  const [content, readCell] = [new Content(), cellReader(shared)];
  const rows: SheetRow[] = [];
  const merged: string[] = [];
  let row: SheetRow = { number: 0, cells: [] };
  let cell = { column: -1, attributes: {} as Attributes, hasFormula: false };
  await parts.read(path, {
    // A row or a cell that gives no address follows the one before it.
    open(name, attributesOf) {
      if (name === "c") {
        const attributes = attributesOf();
        const column = attributes.r ? columnIndex(attributes.r.replace(/\d+/, "")) : cell.column + 1;
        cell = { column, attributes, hasFormula: false };
      } else if (name === "row") {
        row = { number: Number(attributesOf().r ?? row.number + 1), cells: [] };
        cell.column = -1;
      } else if (name === "f") cell.hasFormula = true;
      else if (name === "mergeCell") merged.push(attributesOf().ref ?? "");
      else content.open(name);
    },
    text: (text) => content.text(text),
    close(name) {
      if (name === "c") {
        const value = readCell(content.take(), cell.attributes, cell.hasFormula);
        if (isFilled(value)) place(row.cells, cell.column, value);
      } else if (name === "row" && row.cells.length > 0) {
        // The copy has no spare room.
        if (rows.push({ number: row.number, cells: row.cells.slice() }) > MOST_SHEET_ROWS)
          throw new Refusal("too-many-rows");
      } else content.close(name);
    },
  });
  fillMerged(rows, merged);
  return rows;
}
