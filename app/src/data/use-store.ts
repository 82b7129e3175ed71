import { NavigationContext } from "@react-navigation/native";
import { can, type Permission } from "@rollbook/core/access/permissions";
import type { Day } from "@rollbook/core/calendar/days";
import type { Membership } from "@rollbook/core/organizations/organization";
import type { EntityName, Visible } from "@rollbook/core/records/entities";
import type { DataStore, SyncStatus } from "@rollbook/core/store/data-store";
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from "react";

export const StoreContext = createContext<DataStore | undefined>(undefined);

/** For writing. To show data, use `useQuery`, which follows changes. */
export function useStore(): DataStore {
  const store = use(StoreContext);
  if (!store) throw new Error("This screen needs an open organization");
  return store;
}

/**
 * Follows one value of a store, if there is a store. `read` must give the very same value until it changes.
 * A screen that lies under another catches up when it is shown again, so it never slows the one in use.
 */
export function useStoreValue<Value>(store: DataStore | undefined, read: () => Value): Value {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFollowing = store?.subscribe(() => screen?.isFocused() !== false && notify());
      const stopWaiting = screen?.addListener("focus", notify);
      return () => {
        stopFollowing?.();
        stopWaiting?.();
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, read);
}

export function useRowsRevision(): number {
  const store = useStore();
  return useStoreValue(store, () => store.revisions.rows);
}

/** Runs `query` again whenever rows or its arguments change. It must be a function of the module, not a closure. */
export function useQuery<Arguments extends unknown[], Result>(
  query: (store: DataStore, ...rest: Arguments) => Result,
  ...rest: Arguments
): Result {
  const store = useStore();
  const revision = useRowsRevision();
  // biome-ignore lint/correctness/useExhaustiveDependencies: the revision stands for the store's rows, and `rest` is new on each render
  return useMemo(() => query(store, ...rest), [store, query, revision, ...rest]);
}

export function useRecord<E extends EntityName>(entity: E, id: string | null | undefined): Visible<E> | undefined {
  useRowsRevision();
  return useStore().get(entity, id);
}

export function useSyncStatus(): SyncStatus {
  const store = useStore();
  useStoreValue(store, () => store.revisions.any);
  return store.status;
}

export function useConnection(): SyncStatus["connection"] {
  const store = useStore();
  return useStoreValue(store, () => store.status.connection);
}

export function useMembership(): Membership {
  useRowsRevision();
  return useStore().membership;
}

export function useCan(): (permission: Permission) => boolean {
  const { member } = useMembership();
  return (permission) => can(member, permission);
}

/** Every attempt to sync notifies, so an app that is left open moves on to the next day by itself. */
export function useToday(): Day {
  const store = useStore();
  return useStoreValue(store, () => store.today());
}
