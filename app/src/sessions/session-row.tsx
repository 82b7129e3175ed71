import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { totalMarks } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import { compact } from "es-toolkit/array";
import type { ReactNode } from "react";
import { sheetDraftKey } from "../attendance/use-roll-call";
import { nameOf, namesOf } from "../data/labels";
import { useStore, useStoreValue, useToday } from "../data/use-store";
import { Badge, type Status } from "../kit/badge";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useIsWide } from "../kit/theme";
import { space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { formatDay, formatTimes, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { usePending } from "../sync/pending";
import { teacherIdsOf } from "./clashes";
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
  return formatTimes(startTime, endTime);
}

/** Where the session stands and then, as it may for weeks without a signal, that the server has yet to hear of it. */
export function useSessionStatuses(session: Session): [Status, ...Status[]] {
  const store = useStore();
  const today = useToday();
  const unsaved = useStoreValue(store, () => store.draft(sheetDraftKey(session.id)) !== undefined);
  return [statusOf(store, session, today, unsaved), ...compact([usePending(session.id)])];
}

export function substituteOf(store: DataStore, { substituteStaffId }: Session): string | undefined {
  const name = nameOf(store, "staff", substituteStaffId);
  return name && t("sessions.substitute", { name });
}

interface Props {
  session: Session;
  /** Leads with the day instead of the time. */
  withDate?: boolean;
  /** The page already says which center this is. */
  atKnownCenter?: boolean;
}

export function SessionRow({ session, withDate, atKnownCenter }: Props): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const wide = useIsWide();
  const statuses = useSessionStatuses(session);
  const badges = statuses.map((status) => <Badge key={status.label} {...status} />);
  const { id, date, startTime, endTime, centerId, location } = session;
  const title = sessionTitle(store, session);
  const [lead, underLead] = withDate
    ? [formatDay(date, "short"), formatDay(date, "weekdayAlone")]
    : [startTime, endTime];
  const center = !atKnownCenter && store.list("centers").length > 1 && nameOf(store, "centers", centerId);
  const namesTeacher = wide && !withDate && store.membership.member.role !== "teacher";
  const details = joinParts(
    withDate ? sessionTime(session) : center || location,
    substituteOf(store, session) ?? (namesTeacher && namesOf(store, "staff", teacherIdsOf(store, session))),
  );
  const states = statuses.map(({ label }) => label);
  return (
    <Touchable
      label={compact([lead, underLead, title, ...(wide ? [details, ...states] : [...states, details])]).join(", ")}
      asShown
      onPress={() => navigator.push("sessions.show", { id })}
      style={{ paddingHorizontal: space(4), paddingVertical: space(3), outlineOffset: -2 }}
    >
      <Row gap={3}>
        <Column
          gap={wide ? 0 : 1}
          style={{ minWidth: space(withDate ? 12 : 10), alignSelf: "flex-start", paddingTop: space(0.5) }}
        >
          <Text variant="label">{lead}</Text>
          <Text variant="small" ink="muted">
            {underLead}
          </Text>
        </Column>
        <Column grow gap={wide ? 0 : 1}>
          <Text>{title}</Text>
          <Row wrap style={{ columnGap: space(2), rowGap: space(1) }}>
            {!wide && badges}
            <Text variant="small" ink="muted">
              {details}
            </Text>
          </Row>
        </Column>
        {wide && (
          <Column gap={1} style={{ alignItems: "flex-end" }}>
            {badges}
          </Column>
        )}
      </Row>
    </Touchable>
  );
}
