import { createContext, use } from "react";
import { useSnapshot } from "valtio";
import type { Account, AccountState } from "./account";

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount needs an AccountContext");
  return account;
}

export function useAccountState(): AccountState {
  return useSnapshot(useAccount().state) as AccountState;
}
