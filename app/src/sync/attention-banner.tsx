import { targetsOf } from "@rollbook/core/sync/targets";
import type { ReactNode } from "react";
import { useSyncStatus } from "../data/use-store";
import { Banner } from "../kit/banner";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";

/** Shown only when the server has refused something: anything, or something `about` one record. */
export function AttentionBanner({ about }: { about?: string }): ReactNode {
  const navigator = useNavigator();
  const count = useSyncStatus().needsAttention.filter((write) => !about || targetsOf(write).includes(about)).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert"
      label={t("sync.attention", { count })}
      action={{ label: t("sync.review"), onPress: () => navigator.push("sync") }}
    />
  );
}
