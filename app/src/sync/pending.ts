import { all, atLeast, is, isIn, not, type Where } from "@rollbook/core/records/filter";
import type { DataStore, SyncStatus, UnsentWrite } from "@rollbook/core/store/data-store";
import { targetsOf } from "@rollbook/core/sync/targets";
import { useStore, useStoreValue } from "../data/use-store";
import type { Status } from "../kit/badge";
import { t } from "../messages/i18n";

type WriteState = "waiting" | "held";

const statesByStatus = new WeakMap<SyncStatus, Map<string, WriteState>>();

/** A series or a closure changes sessions that it does not name. */
function sessionsChangedBy(store: DataStore, write: UnsentWrite): Where<"sessions"> | undefined {
  const { id = "", collection } = write.input as { id?: string; collection?: string };
  // Only the server gives a row its version.
  if (write.name === "activities.addSeries") return all(is("activityId", id), is("version", 0));
  if (collection === "closures") return isIn("closureId", targetsOf(write));
  const first = store.get("sessions", id);
  if (!write.name.endsWith("Following") || !first?.seriesId) return undefined;
  return all(is("seriesId", first.seriesId), atLeast("date", first.date), not(is("status", "held")));
}

function affectedBy(store: DataStore, write: UnsentWrite): string[] {
  const sessions = sessionsChangedBy(store, write);
  return [...targetsOf(write), ...(sessions ? store.list("sessions", sessions).map(({ id }) => id) : [])];
}

/** Worked out once for each status, however many rows of a list ask. */
function statesIn(store: DataStore): Map<string, WriteState> {
  const { status } = store;
  const entries = (state: WriteState) =>
    status[state].flatMap((write) => affectedBy(store, write)).map((id) => [id, state] as const);
  const states = statesByStatus.get(status) ?? new Map([...entries("held"), ...entries("waiting")]);
  statesByStatus.set(status, states);
  return states;
}

/** Set while a write to the record has not been applied by the server. */
export function usePending(recordId: string): Status | undefined {
  const store = useStore();
  const state = useStoreValue(store, () => statesIn(store).get(recordId));
  if (state === "held") return { icon: "late", tone: "warning", label: t("sync.held") };
  return state && { icon: "syncing", tone: "info", label: t("sync.pending") };
}
