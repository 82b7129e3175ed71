import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { totalMarks } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { sheetDraftKey } from "../attendance/use-roll-call";
import { nameOf } from "../data/labels";
import { useStore, useStoreValue, useToday } from "../data/use-store";
import { Badge, type Status } from "../kit/badge";
import { ListRow } from "../kit/list-row";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { usePending } from "../sync/pending";
import { linesOf, type Session } from "./queries";

function statusOf(store: DataStore, session: Session, today: string, unsaved: boolean): Status {
  if (session.status === "cancelled")
    return { icon: "cancelled", tone: "muted", label: t("sessions.states.cancelled") };
  if (unsaved) return { icon: "edit", tone: "warning", label: t("attendance.unsaved") };
  if (session.status === "held") {
    if (linesOf(store, session).some(({ mark }) => !mark))
      return { icon: "alert", tone: "warning", label: t("sessions.states.incomplete") };
    return {
      icon: "done",
      tone: "accent",
      label: t("sessions.states.held", { attended: session.present + session.late, marked: totalMarks(session) }),
    };
  }
  if (session.date < today) return { icon: "alert", tone: "warning", label: t("sessions.states.notRecorded") };
  const { member, organization } = store.membership;
  const locked = sheetLock(session, member, store.now(), organization.timeZone);
  return locked
    ? { icon: "late", tone: "muted", label: t("sessions.states.scheduled") }
    : { icon: "open", tone: "info", label: t("sessions.states.due") };
}

export function sessionTitle(store: DataStore, { activityId, groupId }: Session): string {
  return joinParts(nameOf(store, "activities", activityId), nameOf(store, "groups", groupId));
}

export function sessionTime({ startTime, endTime }: Session): string {
  return `${startTime}–${endTime}`;
}

export function useSessionStatus(session: Session): Status {
  const store = useStore();
  const today = useToday();
  const unsaved = useStoreValue(store, () => store.draft(sheetDraftKey(session.id)) !== undefined);
  return usePending(session.id) ?? statusOf(store, session, today, unsaved);
}

export function substituteOf(store: DataStore, { substituteStaffId }: Session): string | undefined {
  const name = nameOf(store, "staff", substituteStaffId);
  return name && t("sessions.substitute", { name });
}

export function SessionRow({ session, withDate }: { session: Session; withDate?: boolean }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const status = useSessionStatus(session);
  return (
    <ListRow
      title={sessionTitle(store, session)}
      subtitle={joinParts(
        withDate && formatDay(session.date, "weekday"),
        sessionTime(session),
        nameOf(store, "centers", session.centerId),
        substituteOf(store, session),
      )}
      trailing={<Badge {...status} />}
      trailingLabel={status.label}
      onPress={() => navigator.push("sessions.show", { id: session.id })}
    />
  );
}
