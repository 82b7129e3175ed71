import type { AuditFilters } from "../audit/topics";
import type { AuditEntry } from "../commands/tables";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";

export interface HistoryEntry extends Required<AuditEntry> {
  id: string;
  userId: string;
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

/** The history of one record. */
export function fetchHistory(
  online: OnlineApi,
  { id, cursor }: { id: string; cursor?: string | undefined },
): Promise<HistoryPage> {
  return online.call({ path: `/history/${encodeURIComponent(id)}`, query: { cursor }, frame: historyFrame });
}

/** The history of the whole organization. */
export function fetchAudit(
  online: OnlineApi,
  query: AuditFilters & { cursor?: string | undefined },
): Promise<HistoryPage> {
  return online.call({ path: "/audit", query, frame: historyFrame });
}
