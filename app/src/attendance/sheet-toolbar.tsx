import type { SheetLine } from "@rollbook/core/attendance/sheet";
import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { Button } from "../kit/button";
import { Row } from "../kit/stack";
import { space, TOUCH_TARGET } from "../kit/tokens";
import { t } from "../messages/i18n";
import type { Session } from "../sessions/queries";
import { usePending } from "../sync/pending";
import { useRollCall } from "./use-roll-call";

export function SheetToolbar({ session, lines }: { session: Session; lines: SheetLine[] }): ReactNode {
  const { entries, unsaved, undoAllPresent, markAllPresent, save } = useRollCall(session.id, lines);
  const pending = usePending(session.id);
  const incomplete = entries.some(({ status }) => status === null);
  return (
    <Row
      wrap
      style={{
        justifyContent: "space-between",
        alignContent: "center",
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space(1),
      }}
    >
      <Row>
        {undoAllPresent && <Button kind="quiet" label={t("attendance.undoAllPresent")} onPress={undoAllPresent} />}
        {!undoAllPresent && markAllPresent && (
          <Button kind="quiet" label={t("attendance.allPresent")} onPress={markAllPresent} />
        )}
      </Row>
      {unsaved && incomplete ? (
        <Button kind="quiet" label={t("attendance.savePartial")} onPress={() => save({ restPresent: false })} />
      ) : (
        <Row style={{ paddingHorizontal: space(2) }}>
          {unsaved && <Badge icon="edit" tone="warning" label={t("attendance.unsaved")} />}
          {!unsaved && pending && <Badge {...pending} />}
          {!unsaved && !pending && session.status === "held" && (
            <Badge icon="done" tone="accent" label={t("attendance.held")} />
          )}
        </Row>
      )}
    </Row>
  );
}
