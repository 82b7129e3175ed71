import type { DataStore } from "@rollbook/core/store/data-store";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Syncs at once when the network changes or the app comes to the front, instead of at the next retry. */
export function useSyncOnWake(store: DataStore | undefined): void {
  useEffect(() => {
    if (!store) return undefined;
    const network = addNetworkStateListener(() => void store.sync());
    const foreground = AppState.addEventListener("change", (state) => state === "active" && void store.sync());
    return () => {
      network.remove();
      foreground.remove();
    };
  }, [store]);
}
