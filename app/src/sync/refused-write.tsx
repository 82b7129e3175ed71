import type { SheetInput } from "@rollbook/core/attendance/commands";
import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { addDays } from "@rollbook/core/calendar/days";
import type { ProblemCode } from "@rollbook/core/problems/catalogue";
import { atLeast, is } from "@rollbook/core/records/filter";
import type { SaveInput } from "@rollbook/core/records/save-record";
import { startsAt } from "@rollbook/core/sessions/session";
import type { StaffSheetInput } from "@rollbook/core/staff/attendance";
import type { DataStore, UnsentWrite } from "@rollbook/core/store/data-store";
import { orderBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useState } from "react";
import { labelOf } from "../data/labels";
import { useCan, useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { Card } from "../kit/card";
import { ConfirmedButton } from "../kit/dialog";
import { Lines } from "../kit/lines";
import type { Option } from "../kit/option-dialog";
import { OptionDialog } from "../kit/option-dialog";
import { Row } from "../kit/stack";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { SCREENED, useNavigator } from "../navigation/routes";
import { sessionTime } from "../sessions/session-row";
import { describeProblem, describeWrite } from "./describe-write";
import { FixDialog, fixableValues } from "./fix-dialog";

/** Refusals that no change to the write itself would lift. */
const BEYOND_FIXING: ProblemCode[] = [
  "dependency-refused",
  "marks-left-out",
  "person-deleted",
  "person-erased",
  "person-merged",
  "consent-withdrawn",
];

/** Other sessions that a sheet could have been meant for, such as the one that replaced a cancelled one. */
function alternativesTo(store: DataStore, sessionId: string): Option[] {
  const session = store.get("sessions", sessionId);
  const { member, organization } = store.membership;
  const open = store
    .list("sessions", session ? is("activityId", session.activityId) : atLeast("date", addDays(store.today(), -7)))
    .filter((other) => other.id !== sessionId && !sheetLock(other, member, store.now(), organization.timeZone));
  return orderBy(open, [startsAt], ["desc"]).map((other) => ({
    id: other.id,
    label: labelOf(store, "sessions", other),
    detail: sessionTime(other),
  }));
}

function FixButton({ write }: { write: UnsentWrite }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const can = useCan();
  const [choosing, setChoosing] = useState(false);
  const { id, sessionId, updateOnly, centerId, date } = write.input as Partial<
    SaveInput & SheetInput & StaffSheetInput
  >;
  if (write.problem && BEYOND_FIXING.includes(write.problem.code)) return null;
  const fix = (onPress: () => void): ReactNode => <Button kind="primary" label={t("sync.fix")} onPress={onPress} />;
  if (write.name === "staffAttendance.save" && can("staffAttendance.browse"))
    return fix(() =>
      navigator.push("staffAttendance", { centerId: String(centerId), date: String(date), fixing: write.id }),
    );
  if (sessionId && write.problem?.code !== "invalid")
    return (
      <>
        <Button kind="primary" label={t("sync.otherSession")} onPress={() => setChoosing(true)} />
        {choosing && (
          <OptionDialog
            title={t("sync.otherSession")}
            options={alternativesTo(store, sessionId)}
            chosenIds={[]}
            onChoose={(chosen) => attempt(store.resend(write.id, { ...(write.input as object), sessionId: chosen }))}
            onClose={() => setChoosing(false)}
          />
        )}
      </>
    );
  const target = { id: String(id), fixing: write.id };
  if (write.name === "activities.addSeries" && can("sessions.create"))
    return fix(() => navigator.push("sessions.new", { activityId: id, fixing: write.id }));
  if (write.name === "groups.copy" && can("groups.create")) return fix(() => navigator.push("groups.copy", target));
  if (/^groups\.\w+People$/.test(write.name) && can("enrollments.update"))
    return fix(() => navigator.push("groups.move", target));
  const collection = SCREENED.find((screened) => write.name === `${screened}.save`);
  if (!collection || !id)
    return (
      Object.keys(fixableValues(write)).length > 0 && (
        <>
          {fix(() => setChoosing(true))}
          {choosing && <FixDialog write={write} onClose={() => setChoosing(false)} />}
        </>
      )
    );
  if (!updateOnly)
    return can(`${collection}.create`) && fix(() => navigator.push(`${collection}.new`, { fixing: write.id }));
  return (
    store.get(collection, id) &&
    can(`${collection}.update`) &&
    fix(() => navigator.push(`${collection}.edit`, { id, fixing: write.id }))
  );
}

export function RefusedWrite({ write }: { write: UnsentWrite }): ReactNode {
  const store = useStore();
  const { title, content } = describeWrite(store, write, store.status.needsAttention);
  const discard = (): Promise<boolean> => attempt(store.discard(write.id));
  return (
    <Card padded>
      <Text variant="strong">{title}</Text>
      {write.problem && <Banner tone="danger" icon="alert" label={describeProblem(write.problem)} />}
      <Lines lines={content} />
      <Row wrap gap={2}>
        <FixButton write={write} />
        <Button label={t("sync.resend")} onPress={() => attempt(store.resend(write.id))} />
        {write.problem?.code === "marks-left-out" ? (
          <Button kind="quiet" label={t("common.close")} onPress={discard} />
        ) : (
          <ConfirmedButton
            label={t("common.discard")}
            title={t("sync.discardTitle")}
            body={t("sync.discardBody")}
            onPress={discard}
          />
        )}
      </Row>
    </Card>
  );
}
