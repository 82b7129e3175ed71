import type { SheetLine } from "@rollbook/core/attendance/sheet";
import type { MarkStatus } from "@rollbook/core/records/choices";
import { countMarks, totalMarks } from "@rollbook/core/sessions/session";
import type { ReactNode } from "react";
import { Badge } from "../kit/badge";
import { type Action, Button } from "../kit/button";
import { Cell, Column, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import type { Session } from "../sessions/queries";
import { MarkCountBadges } from "./mark-count-badges";
import { type RollCall, useRollCall } from "./use-roll-call";

export function RunningCount({ statuses }: { statuses: (MarkStatus | null)[] }): ReactNode {
  const counts = countMarks(statuses);
  const unmarked = statuses.length - totalMarks(counts);
  return (
    <MarkCountBadges counts={counts} role="status" aria-live="polite">
      {unmarked > 0 && <Badge icon="open" tone="muted" label={t("attendance.count.unmarked", { count: unmarked })} />}
    </MarkCountBadges>
  );
}

/** Always one main button: whatever finishes the sheet from where it stands. */
function FinishButton({ entries, unsaved, saving, save }: RollCall): ReactNode {
  const navigator = useNavigator();
  const incomplete = entries.some(({ status }) => status === null);
  const saveAsIs = { label: t("common.save"), onPress: () => save({ restPresent: false }) };
  const saveRest = { label: t("attendance.restAndSave"), onPress: () => save({ restPresent: true }) };
  if (!incomplete && !unsaved) return <Button label={t("common.done")} onPress={navigator.goBack} />;
  return <Button kind="primary" disabled={saving} {...(incomplete ? saveRest : saveAsIs)} />;
}

interface Props {
  session: Session;
  lines: SheetLine[];
  addPerson: Action;
}

export function SheetFooter({ session, lines, addPerson }: Props): ReactNode {
  const rollCall = useRollCall(session.id, lines);
  const Layout = useIsWide() ? Row : Column;
  return (
    <Layout gap={2} style={{ justifyContent: "space-between" }}>
      <RunningCount statuses={rollCall.entries.map(({ status }) => status)} />
      <Row gap={2} wrap={Layout === Column}>
        {!session.groupId && (
          <Cell minWidth={160}>
            <Button {...addPerson} />
          </Cell>
        )}
        <Cell minWidth={session.groupId ? 300 : 130}>
          <FinishButton {...rollCall} />
        </Cell>
      </Row>
    </Layout>
  );
}
