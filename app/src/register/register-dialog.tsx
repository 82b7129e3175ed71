import { addDays } from "@rollbook/core/calendar/days";
import type { Visible } from "@rollbook/core/records/entities";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import type { ReactNode } from "react";
import { useState } from "react";
import { detailOf } from "../data/labels";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useStore, useToday } from "../data/use-store";
import { teachersOf } from "../groups/describe-group";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { ChoiceField } from "../kit/choice-field";
import { Dialog } from "../kit/dialog";
import { Stepper } from "../kit/stepper";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { showFailure } from "../messages/outcomes";
import { handOverPdf } from "../platform/hand-over";
import { addMonths, monthAround } from "../timetable/weeks";
import { registerOf } from "./register";
import { registerPage } from "./register-html";

export function RegisterDialog({ group, onClose }: { group: Visible<"groups">; onClose(): void }): ReactNode {
  const store = useStore();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [kind, setKind] = useState<"filled" | "blank">("filled");
  const month = monthAround(day);
  const older = useOlderRows({ ...month, groupId: group.id }, useIsBeyondDevice(month.from));
  const partial = older === "unavailable" && t("register.partial", { date: formatDay(addDays(today, -HISTORY_DAYS)) });
  const make = async (): Promise<void> => {
    const { organization } = store.membership;
    const heading = {
      title: joinParts(group.name, formatDay(day, "monthInFull")),
      subtitle: joinParts(organization.name, detailOf(store, "groups", group), teachersOf(store, group.id)),
      footnote: joinParts(t("register.made", { date: formatDay(today) }), partial),
    };
    const filled = kind === "filled";
    const { html, landscape } = registerPage(registerOf(store, group.id, month, filled), heading, filled);
    await handOverPdf(`register-${month.from.slice(0, 7)}.pdf`, html, { landscape, margin: 28 }).then(onClose, () =>
      showFailure(t("register.failed")),
    );
  };
  return (
    <Dialog title={t("register.dialogTitle")} onClose={onClose}>
      <Stepper
        label={formatDay(day, "monthInFull")}
        previousLabel={t("timetable.previousMonth")}
        nextLabel={t("timetable.nextMonth")}
        onStep={(direction) => setDay(addMonths(day, direction))}
      />
      <ChoiceField
        label={t("register.kind")}
        value={kind}
        onChange={(chosen) => setKind(chosen)}
        choices={["filled", "blank"] as const}
        labelOf={(choice) => t(`register.${choice}`)}
      />
      {partial && <Banner tone="info" icon="offline" label={partial} />}
      <Button kind="primary" icon="print" label={t("register.make")} disabled={older === "loading"} onPress={make} />
    </Dialog>
  );
}
