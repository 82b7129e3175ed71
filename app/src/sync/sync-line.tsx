import type { SyncStatus } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useStore, useSyncStatus } from "../data/use-store";
import type { Status } from "../kit/badge";
import { Icon } from "../kit/icon";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { RADIUS, space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { formatMoment, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useHasSlowCall } from "./slow-call-toast";

export function summarize(
  { connection, waiting, held, needsAttention, lastSyncedAt, photosToFetch }: SyncStatus,
  now: number,
  slow: boolean,
): Status {
  if (connection === "app-too-old" || connection === "server-too-old")
    return { icon: "alert", tone: "warning", label: t("sync.outdated") };
  if (connection === "online" && waiting.length === 0 && !slow) {
    if (held.length > 0) return { icon: "late", tone: "muted", label: t("sync.heldCount", { count: held.length }) };
    if (photosToFetch > 0) return { icon: "syncing", tone: "muted", label: t("sync.photos", { count: photosToFetch }) };
    return {
      icon: "synced",
      tone: "muted",
      label: t(needsAttention.length > 0 ? "sync.restUpToDate" : "sync.upToDate"),
    };
  }
  const offline = connection === "offline";
  const quiet = waiting.length === 0 && t("sync.connecting");
  const state = slow ? t("sync.slowShort") : offline ? t("sync.offline") : quiet;
  const last = lastSyncedAt !== undefined && t("sync.lastSynced", { when: formatMoment(lastSyncedAt, now) });
  return {
    icon: offline ? "offline" : "syncing",
    tone: "muted",
    label: joinParts(state, waiting.length > 0 && t("sync.waiting", { count: waiting.length }), last),
  };
}

/** One quiet line, loud only when something needs attention and no banner above it says so. */
export function SyncLine({ underBanner, onPress }: { underBanner?: boolean; onPress(): void }): ReactNode {
  const status = useSyncStatus();
  const summary = summarize(status, useStore().now(), useHasSlowCall());
  const count = underBanner ? 0 : status.needsAttention.length;
  const { icon, tone, label }: Status =
    count > 0 ? { icon: "alert", tone: "danger", label: t("sync.attention", { count }) } : summary;
  return (
    <Touchable
      label={joinParts(t("sync.title"), label)}
      onPress={onPress}
      style={{ borderRadius: RADIUS.control, paddingHorizontal: space(3) }}
    >
      <Row gap={3}>
        <Icon name={icon} ink={tone} size={18} />
        <Text variant="small" ink={tone}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
