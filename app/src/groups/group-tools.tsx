import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { useState } from "react";
import { useCan } from "../data/use-store";
import { Button } from "../kit/button";
import { Row } from "../kit/stack";
import { space } from "../kit/tokens";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { RegisterDialog } from "../register/register-dialog";

export function GroupTools({ group }: { group: Visible<"groups"> }): ReactNode {
  const navigator = useNavigator();
  const can = useCan();
  const [printing, setPrinting] = useState(false);
  const { id } = group;
  return (
    <Row wrap style={{ marginVertical: -space(3) }}>
      <Button
        kind="quiet"
        icon="timetable"
        label={t("timetable.title")}
        onPress={() => navigator.push("timetable", { groupId: id })}
      />
      <Button kind="quiet" icon="print" label={t("register.title")} onPress={() => setPrinting(true)} />
      {can("enrollments.update") && (
        <Button
          kind="quiet"
          icon="move"
          label={t("moves.title")}
          onPress={() => navigator.push("groups.move", { id })}
        />
      )}
      {can("groups.create") && (
        <Button
          kind="quiet"
          icon="copy"
          label={t("groups.copy")}
          onPress={() => navigator.push("groups.copy", { id })}
        />
      )}
      {printing && <RegisterDialog group={group} onClose={() => setPrinting(false)} />}
    </Row>
  );
}
