import { isDay } from "@rollbook/core/calendar/days";
import type { DateOrder } from "@rollbook/core/rosters/answers";
import type { RosterQuestion } from "@rollbook/core/rosters/roster";
import { memoize } from "es-toolkit";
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

function orderNeeded(text: string): DateOrder | "either" | undefined {
  const { "day-first": dayFirst, "month-first": monthFirst } = readDate(text, ANY_CENTURY);
  if (dayFirst === monthFirst) return undefined;
  if (isDay(dayFirst)) return isDay(monthFirst) ? "either" : "day-first";
  return isDay(monthFirst) ? "month-first" : undefined;
}

export function swapDayAndMonth(date: Date): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCDate() - 1, date.getUTCMonth() + 1));
}

export function gatherEvidence(column: Column, rows: SheetRow[]): DateEvidence {
  const evidence: DateEvidence = { column, orders: new Set() };
  const needed = memoize(orderNeeded);
  let hasLateDay = false;
  for (const row of rows) {
    const cell = row.cells[column.index];
    if (cell instanceof Date) {
      hasLateDay ||= cell.getUTCDate() > 12;
      if (cell.getUTCDate() !== cell.getUTCMonth() + 1) evidence.swappable ??= row;
    }
    const order = typeof cell === "string" ? needed(cell) : undefined;
    if (order === "either") evidence.ambiguous ??= row;
    else if (order) evidence.orders.add(order);
  }
  return hasLateDay ? { ...evidence, swappable: undefined } : evidence;
}

/** A column's own dates decide. Where they show nothing, those of the other columns do, if they agree. */
export function provenOrder(own: DateEvidence, all: DateEvidence[]): DateOrder | undefined {
  const orders = own.orders.size > 0 ? own.orders : new Set(all.flatMap((evidence) => [...evidence.orders]));
  return orders.size === 1 ? [...orders][0] : undefined;
}

export function askDateOrder({ column: { column, index } }: DateEvidence, row: SheetRow): RosterQuestion {
  const orders = ["day-first", "month-first"] as const;
  const params = { example: cellText(row.cells[index]), row: row.number, column };
  return ask("date-order", params, ...orders.map((dateOrder) => choose(dateOrder, { dateOrder })));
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
