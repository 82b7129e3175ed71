import { countMarks, totalMarks } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { Button } from "../kit/button";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { MarkCountBadges } from "./mark-count-badges";
import type { Entry, RollCall } from "./use-roll-call";

export function RunningCount({ entries }: { entries: Entry[] }): ReactNode {
  const counts = countMarks(entries.map(({ status }) => status));
  const unmarked = entries.length - totalMarks(counts);
  return (
    <MarkCountBadges counts={counts} role="status" aria-live="polite">
      {unmarked > 0 && <Badge icon="open" tone="muted" label={t("attendance.count.unmarked", { count: unmarked })} />}
    </MarkCountBadges>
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
