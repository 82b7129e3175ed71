import type { ReactNode } from "react";
import { useStore, useStoreValue, useSyncStatus } from "../data/use-store";
import { EmptyState, Loading } from "../kit/empty-state";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { HomeNotices } from "./home-notices";

function Progress(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const { connection, rowsReceived } = useSyncStatus();
  return (
    <Page
      title={store.membership.organization.name}
      action={{ icon: "profile", label: t("accounts.profile"), onPress: () => navigator.push("profile") }}
    >
      <HomeNotices />
      {connection !== "online" && connection !== "connecting" ? (
        <EmptyState
          icon="offline"
          title={t("sync.firstNeedsConnection")}
          action={{ label: t("common.retry"), onPress: () => store.sync() }}
        />
      ) : (
        <Loading title={t("sync.downloading")} body={t("sync.received", { count: rowsReceived })} />
      )}
    </Page>
  );
}

/** Half of a download would show wrong counts and short rolls, so screens wait for all of it. */
export function FirstDownload({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  return useStoreValue(store, () => store.status.complete) ? children : <Progress />;
}
