import type { ReactNode } from "react";
import { createContext, use, useEffect } from "react";
import { proxy, useSnapshot } from "valtio";
import { useStore, useSyncStatus } from "../data/use-store";
import { Banner } from "../kit/banner";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useNavigator } from "../navigation/routes";
import type { AppUpdates } from "../platform/app-updates";
import { AttentionBanner } from "./attention-banner";

export const UpdatesContext = createContext<AppUpdates>(proxy({ check() {} }));

/** What about syncing is worth interrupting for. */
export function HomeNotices(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const { connection, lostWrites, serverDiskFull, approvals } = useSyncStatus();
  const { install, check } = useSnapshot(use(UpdatesContext));
  const outdated = connection === "app-too-old" || connection === "server-too-old" ? connection : undefined;
  useEffect(() => {
    if (outdated) check();
  }, [outdated, check]);
  const update = install && { label: t("sync.update"), onPress: install };
  return (
    <>
      {lostWrites && (
        <Banner
          tone="danger"
          icon="alert"
          label={t("sync.lost")}
          action={{ label: t("common.close"), onPress: () => attempt(store.acceptLoss()) }}
        />
      )}
      {outdated ? (
        <Banner tone="warning" icon="alert" label={t(`problems.${outdated}`)} action={update} />
      ) : (
        update && <Banner tone="info" icon="syncing" label={t("sync.updateReady")} action={update} />
      )}
      {serverDiskFull && <Banner tone="warning" icon="alert" label={t("sync.serverDiskFull")} />}
      <AttentionBanner />
      {approvals > 0 && (
        <Banner
          tone="warning"
          icon="late"
          label={t("approvals.waiting", { count: approvals })}
          action={{ label: t("sync.review"), onPress: () => navigator.push("approvals") }}
        />
      )}
    </>
  );
}
