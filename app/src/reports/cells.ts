import type { TableRow } from "../kit/table-layout";
import { formatCount, formatPercent } from "../messages/format";
import type { Link } from "./links";

export type Cell = TableRow<Link>["cells"][number];

/** Nothing lies behind a zero, so it opens nothing. */
export function countCell(count: number, link?: Link): Cell {
  return { text: formatCount(count), link: count > 0 ? link : undefined };
}

export function rateCell(rate: number | null, link?: Link): Cell {
  return { text: formatPercent(rate), link: rate === null ? undefined : link };
}
