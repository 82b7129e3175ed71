import { MARK_STATUSES } from "@rollbook/core/records/choices";
import type { MarkCounts } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { STATUS_TONES } from "./statuses";

export function MarkCountBadges({
  counts,
  children,
  ...row
}: { counts: MarkCounts } & Parameters<typeof Row>[0]): ReactNode {
  return (
    <Row wrap gap={1} {...row}>
      {MARK_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Badge
          key={status}
          icon={status}
          tone={STATUS_TONES[status]}
          label={t(`attendance.count.${status}`, { count: counts[status] })}
        />
      ))}
      {children}
    </Row>
  );
}
