import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Account } from "../accounts/account";

/** Syncs at once when the network changes or the app comes to the front, instead of at the next retry. */
export function useSyncOnWake(account: Account): void {
  useEffect(() => {
    const wake = (): void => {
      void account.state.store?.sync();
      void account.catchUp();
    };
    const network = addNetworkStateListener(wake);
    const foreground = AppState.addEventListener("change", (state) => state === "active" && wake());
    return () => {
      network.remove();
      foreground.remove();
    };
  }, [account]);
}
