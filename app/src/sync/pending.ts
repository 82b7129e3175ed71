import type { SyncStatus } from "@rollbook/core/store/data-store";
import { targetsOf } from "@rollbook/core/sync/targets";
import { useStore, useStoreValue } from "../data/use-store";
import type { Status } from "../kit/badge";
import { t } from "../messages/i18n";

export type WriteState = "waiting" | "held";

const statesByStatus = new WeakMap<SyncStatus, Map<string, WriteState>>();

/** Worked out once for each status, however many rows of a list ask. */
function statesIn(status: SyncStatus): Map<string, WriteState> {
  const entries = (state: WriteState) => status[state].flatMap(targetsOf).map((id) => [id, state] as const);
  const states = statesByStatus.get(status) ?? new Map([...entries("held"), ...entries("waiting")]);
  statesByStatus.set(status, states);
  return states;
}

/** Set while a write to the record has not been applied by the server. */
export function usePending(recordId: string): Status | undefined {
  const store = useStore();
  const state = useStoreValue(store, () => statesIn(store.status).get(recordId));
  if (state === "held") return { icon: "late", tone: "warning", label: t("sync.held") };
  return state && { icon: "syncing", tone: "info", label: t("sync.pending") };
}
