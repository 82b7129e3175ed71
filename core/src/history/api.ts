import type { AuditEntry } from "../commands/tables";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";

export interface HistoryEntry extends Omit<AuditEntry, "recordId"> {
  id: string;
  author: string;
  /** The Admin who let a held write through. */
  approver: string | null;
  madeAt: string;
  /** When the server stored it. */
  at: string;
}

export interface HistoryPage {
  /** Newest first. */
  items: HistoryEntry[];
  next: string | null;
}

export const historyFrame = type({
  items: type({ id: "string", author: "string", changes: "object" }).array(),
  next: "string | null",
});

export async function fetchHistory(
  online: OnlineApi,
  { id, pages }: { id: string; pages: number },
  cursor?: string,
): Promise<HistoryPage> {
  const page = await online.call<HistoryPage>({ path: `/history/${id}`, query: { cursor }, frame: historyFrame });
  if (pages <= 1 || !page.next) return page;
  const rest = await fetchHistory(online, { id, pages: pages - 1 }, page.next);
  return { items: [...page.items, ...rest.items], next: rest.next };
}
