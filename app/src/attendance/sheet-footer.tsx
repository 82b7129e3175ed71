import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { countMarks, totalMarks } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { Button } from "../kit/button";
import { Row } from "../kit/stack";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { STATUS_TONES } from "./statuses";
import type { Entry, RollCall } from "./use-roll-call";

export function RunningCount({ entries }: { entries: Entry[] }): ReactNode {
  const counts = countMarks(entries.map(({ status }) => status));
  const unmarked = entries.length - totalMarks(counts);
  return (
    <Row wrap gap={1} role="status" aria-live="polite">
      {MARK_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Badge
          key={status}
          icon={status}
          tone={STATUS_TONES[status]}
          label={t(`attendance.count.${status}`, { count: counts[status] })}
        />
      ))}
      {unmarked > 0 && <Badge icon="open" tone="muted" label={t("attendance.count.unmarked", { count: unmarked })} />}
    </Row>
  );
}

/** Always one main button: whatever finishes the sheet from where it stands. */
export function FinishButton({ entries, unsaved, saving, save }: RollCall): ReactNode {
  const navigator = useNavigator();
  const incomplete = entries.some(({ status }) => status === null);
  const saveAsIs = { label: t("common.save"), onPress: () => save({ restPresent: false }) };
  const saveRest = { label: t("attendance.restAndSave"), onPress: () => save({ restPresent: true }) };
  if (!incomplete && !unsaved) return <Button label={t("common.done")} onPress={navigator.goBack} />;
  return <Button kind="primary" disabled={saving} {...(incomplete ? saveRest : saveAsIs)} />;
}
