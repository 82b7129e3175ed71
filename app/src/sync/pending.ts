import type { UnsentWrite } from "@rollbook/core/store/data-store";
import { useStore, useStoreValue } from "../data/use-store";
import type { Status } from "../kit/badge";
import { t } from "../messages/i18n";

/** The record that a write is aimed at. A sheet's is its session. */
export function targetOf({ input }: UnsentWrite): string | undefined {
  const { id, sessionId } = input as { id?: string; sessionId?: string };
  return id ?? sessionId;
}

export function useIsPending(recordId: string): boolean {
  const store = useStore();
  return useStoreValue(store, () => store.status.waiting.some((write) => targetOf(write) === recordId));
}

export function pendingStatus(): Status {
  return { icon: "syncing", tone: "info", label: t("sync.pending") };
}
