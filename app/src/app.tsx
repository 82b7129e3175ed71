import type { InitialState } from "@react-navigation/native";
import { once } from "es-toolkit/function";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, use, useCallback, useEffect, useRef, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Account } from "./accounts/account";
import { AccountContext, useAccount, useAccountState } from "./accounts/use-account";
import { StoreContext, useStoreValue } from "./data/use-store";
import { Directed } from "./kit/directed";
import { EmptyState, Loading } from "./kit/empty-state";
import { Column } from "./kit/stack";
import { Themed } from "./kit/theme";
import { useSideInset } from "./kit/use-side-inset";
import { t } from "./messages/i18n";
import { LanguageContext, LanguageProvider } from "./messages/language-provider";
import { Navigator } from "./navigation/navigator";
import { useScreens } from "./navigation/use-screens";
import { watchForUpdates } from "./platform/app-updates";
import { ToastHost } from "./platform/toast-host";
import { UpdatesContext } from "./sync/home-notices";
import { SlowCallToast } from "./sync/slow-call-toast";
import { useSyncOnWake } from "./sync/use-sync-on-wake";

function Stage({ languageTag }: { languageTag: string }): ReactNode {
  const account = useAccount();
  const { phase, user, store, organizationId, expired, signInCount } = useAccountState();
  const role = useStoreValue(store, () => store?.membership.member.role);
  useSyncOnWake(account);
  const stage = store ? "working" : user ? "choosing" : "signedOut";
  const screens = useScreens(stage);
  const memberId = store?.membership.member.id;
  const visit = `${stage} ${organizationId} ${signInCount}`;
  const lastPlace = useRef<{ visit: string; memberId: string | undefined; state: InitialState }>(undefined);
  const interrupted = useRef<typeof lastPlace.current>(undefined);
  const waitingLink = useRef<string>(undefined);
  const keepLink = useCallback((path: string) => {
    waitingLink.current = path;
  }, []);
  const onMove = (state: InitialState): void => {
    const previous = lastPlace.current;
    if (memberId || previous?.memberId) waitingLink.current = undefined;
    if (memberId) interrupted.current = undefined;
    else if (previous?.memberId && expired) interrupted.current = previous;
    lastPlace.current = { visit, memberId, state };
  };
  if (phase === "failed") {
    return (
      <EmptyState
        icon="alert"
        title={t("common.openFailed")}
        action={{ label: t("common.retry"), onPress: () => void account.start() }}
      />
    );
  }
  if (screens === "failed") {
    // The server may have been updated meanwhile, so the page starts over.
    const retry = { label: t("common.retry"), onPress: () => window.location.reload() };
    return <EmptyState icon="offline" title={t("problems.unreachable")} action={retry} />;
  }
  if (phase === "starting" || (organizationId && !store) || screens === "loading") return <Loading />;
  // The opening address counts once. After an expired sign-in, the same member is taken back to where they were.
  const resumed = memberId && interrupted.current?.memberId === memberId ? interrupted.current.state : undefined;
  // A new language draws the same screens afresh.
  const kept = lastPlace.current?.visit === visit ? lastPlace.current.state : undefined;
  const startAt = resumed ?? kept ?? (lastPlace.current && { routes: [{ name: screens[0].name }] });
  return (
    <StoreContext value={store}>
      <Navigator
        key={`${visit} ${languageTag}`}
        stageScreens={screens}
        role={role}
        startAt={startAt}
        waitingLink={waitingLink.current}
        onLinkToWait={keepLink}
        onMove={onMove}
      />
    </StoreContext>
  );
}

function Shell(): ReactNode {
  const { tag } = use(LanguageContext);
  const { user } = useAccountState();
  const [updates, setUpdates] = useState(use(UpdatesContext));
  const [watchOnce] = useState(() => once(watchForUpdates));
  // A browser then fetches every screen and language for use offline, which a visitor has no need of.
  useEffect(() => {
    if (user) setUpdates(watchOnce());
  }, [user, watchOnce]);
  return (
    <Directed>
      <Column grow style={{ justifyContent: "center", paddingHorizontal: useSideInset() }}>
        <UpdatesContext value={updates}>
          <Stage languageTag={tag} />
        </UpdatesContext>
        <SlowCallToast />
      </Column>
      <ToastHost />
    </Directed>
  );
}

export function App({ account }: { account: Account }): ReactNode {
  useEffect(() => void account.start(), [account]);
  return (
    <Themed>
      <SafeAreaProvider>
        <AccountContext value={account}>
          <LanguageProvider>
            <Shell />
          </LanguageProvider>
        </AccountContext>
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </Themed>
  );
}
