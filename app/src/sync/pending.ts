import type { UnsentWrite } from "@rollbook/core/store/data-store";
import { useStore, useStoreValue } from "../data/use-store";
import type { Status } from "../kit/badge";
import { t } from "../messages/i18n";

/** The record that a write is aimed at. A sheet's is its session, and a staff sheet's its center and day. */
export function targetOf({ input }: UnsentWrite): string {
  const { id, sessionId, centerId, date } = input as Record<string, string | undefined>;
  return id ?? sessionId ?? `${centerId} ${date}`;
}

export function useIsPending(recordId: string): boolean {
  const store = useStore();
  return useStoreValue(store, () => store.status.waiting.some((write) => targetOf(write) === recordId));
}

export function pendingStatus(): Status {
  return { icon: "syncing", tone: "info", label: t("sync.pending") };
}
