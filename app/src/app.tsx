import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Account } from "./accounts/account";
import { AccountContext, useAccount, useAccountState } from "./accounts/use-account";
import { StoreContext, useStoreValue } from "./data/use-store";
import { EmptyState, Loading } from "./kit/empty-state";
import { Column } from "./kit/stack";
import { useColors } from "./kit/theme";
import { t } from "./messages/i18n";
import { Navigator } from "./navigation/navigator";
import { ToastHost } from "./platform/toast-host";
import { useSyncOnWake } from "./sync/use-sync-on-wake";

function Stage(): ReactNode {
  const account = useAccount();
  const { phase, user, store, organizationId } = useAccountState();
  const role = useStoreValue(store, () => store?.membership.member.role);
  useSyncOnWake(store);
  if (phase === "failed") {
    return (
      <EmptyState
        icon="alert"
        title={t("common.openFailed")}
        action={{ label: t("common.retry"), onPress: () => void account.start() }}
      />
    );
  }
  if (phase === "starting" || (organizationId && !store)) return <Loading />;
  const stage = store ? "working" : user ? "choosing" : "signedOut";
  return (
    <StoreContext value={store}>
      <Navigator key={`${stage} ${organizationId}`} stage={stage} role={role} />
    </StoreContext>
  );
}

export function App({ account }: { account: Account }): ReactNode {
  useEffect(() => void account.start(), [account]);
  return (
    <SafeAreaProvider>
      <AccountContext value={account}>
        <Column grow style={{ backgroundColor: useColors().ground, justifyContent: "center" }}>
          <Stage />
        </Column>
      </AccountContext>
      <StatusBar style="auto" />
      <ToastHost />
    </SafeAreaProvider>
  );
}
