import { isDay } from "@rollbook/core/calendar/days";
import { DATE_ORDERS, type DateOrder } from "@rollbook/core/rosters/answers";
import type { RosterQuestion } from "@rollbook/core/rosters/roster";
import type { Column } from "../columns/match-columns";
import { cellText, type SheetRow } from "../files/sheet";
import { ask, choose, chooseText } from "../questions";
import { readDate } from "./dates";

/** What a column's dates show about the order of day and month. */
export interface DateEvidence {
  column: Column;
  /** The orders that some date, such as 25/04/2015, cannot do without. */
  orders: Set<DateOrder>;
  ambiguous?: SheetRow;
  /** The first date cell that would be another day with its day and month swapped, if every one of them can be. */
  swappable?: SheetRow;
}

// The century makes no difference to the order.
const ANY_CENTURY = { latest: "2099-12-31" };

/** Whether the date is a real one is checked only where it would add to the evidence, because that is slow. */
function addText(evidence: DateEvidence, text: string, row: SheetRow): void {
  const readings = readDate(text, ANY_CENTURY);
  if (readings["day-first"] === readings["month-first"]) return;
  const [order, other] = DATE_ORDERS.filter((candidate) => readings[candidate].slice(5, 7) <= "12");
  if (!order || (other ? evidence.ambiguous : evidence.orders.has(order)) || !isDay(readings[order])) return;
  if (other) evidence.ambiguous = row;
  else evidence.orders.add(order);
}

export function swapDayAndMonth(date: Date): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCDate() - 1, date.getUTCMonth() + 1));
}

export function gatherEvidence(column: Column, rows: SheetRow[]): DateEvidence {
  const evidence: DateEvidence = { column, orders: new Set() };
  const seen = new Set<string>();
  let hasLateDay = false;
  for (const row of rows) {
    const cell = row.cells[column.index];
    if (cell instanceof Date) {
      hasLateDay ||= cell.getUTCDate() > 12;
      if (cell.getUTCDate() !== cell.getUTCMonth() + 1) evidence.swappable ??= row;
    }
    if (typeof cell !== "string" || seen.has(cell)) continue;
    seen.add(cell);
    addText(evidence, cell, row);
  }
  return hasLateDay ? { ...evidence, swappable: undefined } : evidence;
}

/** A column's own dates decide. Where they show nothing, those of the other columns do, if they agree. */
export function provenOrder(own: DateEvidence, all: DateEvidence[]): DateOrder | undefined {
  const orders = own.orders.size > 0 ? own.orders : new Set(all.flatMap((evidence) => [...evidence.orders]));
  return orders.size === 1 ? [...orders][0] : undefined;
}

export function askDateOrder({ column: { column, index } }: DateEvidence, row: SheetRow): RosterQuestion {
  const params = { example: cellText(row.cells[index]), row: row.number, column };
  return ask("date-order", params, ...DATE_ORDERS.map((dateOrder) => choose(dateOrder, { dateOrder })));
}

/** Set to the other order, Excel turns 03/04/2015 into a wrong date and leaves 25/04/2015 as text. */
export function askIfSwapped({ column, orders, ambiguous, swappable }: DateEvidence): RosterQuestion | undefined {
  const date = swappable?.cells[column.index];
  if (!swappable || !(date instanceof Date) || orders.size !== 1 || ambiguous) return undefined;
  return ask(
    "swapped-dates",
    { column: column.column, row: swappable.number },
    chooseText(cellText(date), { swapDates: false }),
    chooseText(cellText(swapDayAndMonth(date)), { swapDates: true }),
  );
}
