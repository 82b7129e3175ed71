import type { SignInReply } from "@rollbook/core/accounts/forms";
import type { TokenVault } from "@rollbook/core/sync/api-client";
import { deleteItemAsync, getItemAsync } from "expo-secure-store";
import { keepSecret } from "./keep-secret";

const KEY = "rollbook.tokens";

/** Tokens are stored with the address that issued them, and are never shown to another server. */
export function createTokenVault(serverUrl: string): TokenVault {
  return {
    mode: "body",
    async load() {
      const stored = JSON.parse((await getItemAsync(KEY)) ?? "null") as {
        serverUrl: string;
        tokens: SignInReply;
      } | null;
      return stored?.serverUrl === serverUrl ? stored.tokens : undefined;
    },
    save: (tokens) => (tokens ? keepSecret(KEY, JSON.stringify({ serverUrl, tokens })) : deleteItemAsync(KEY)),
  };
}
