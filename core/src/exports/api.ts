import type { AuditFilters } from "../audit/topics";
import { type } from "../records/schema";
import type { OnlineApi } from "../sync/online-api";

/** `path` gives the file once, within a minute, without a token. That lets a browser or a phone stream it to disk. */
export const downloadFrame = type({ name: "string", path: "string" });
export type Download = typeof downloadFrame.infer;

export function exportEverything(online: OnlineApi): Promise<Download> {
  return online.call({ method: "POST", path: "/exports/everything", body: {}, frame: downloadFrame });
}

export function exportAudit(online: OnlineApi, body: AuditFilters): Promise<Download> {
  return online.call({ method: "POST", path: "/exports/audit", body, frame: downloadFrame });
}
