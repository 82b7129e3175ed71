import type { Day } from "@rollbook/core/calendar/days";
import { groupBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useStore, useToday } from "../data/use-store";
import { Card, RowsCard, RowsHeading } from "../kit/card";
import { Icon } from "../kit/icon";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useColors, useIsWide } from "../kit/theme";
import { RADIUS, space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import type { Session } from "../sessions/queries";
import { SessionRow, sessionTime, sessionTitle, useSessionStatuses } from "../sessions/session-row";

/** A session in a day's narrow column. */
function SessionTile({ session }: { session: Session }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const statuses = useSessionStatuses(session);
  const colors = useColors();
  const cancelled = session.status === "cancelled";
  const title = sessionTitle(store, session);
  return (
    <Touchable
      label={[sessionTime(session), title, ...statuses.map(({ label }) => label)].join(", ")}
      fill={cancelled ? undefined : colors[`${statuses[0].tone}Soft`]}
      onPress={() => navigator.push("sessions.show", { id: session.id })}
      style={{ borderRadius: RADIUS.control, padding: space(2), gap: space(1) }}
    >
      <Text variant="tiny" ink="muted">
        {sessionTime(session)}
      </Text>
      <Column>
        <Text variant="label" style={cancelled && { textDecorationLine: "line-through" }}>
          {nameOf(store, "activities", session.activityId)}
        </Text>
        {session.groupId && <Text variant="small">{nameOf(store, "groups", session.groupId)}</Text>}
      </Column>
      {statuses.map((status) => (
        <Row key={status.label} gap={1} style={{ alignItems: "flex-start" }}>
          <Icon name={status.icon} ink={status.tone} size={14} />
          <Text variant="tiny" ink={status.tone}>
            {status.label}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
}

interface Props {
  days: Day[];
  sessions: Session[];
  closedFor(day: Day): string | undefined;
}

/** Seven columns on a laptop, and the days one below the other on a phone. */
export function Week({ days, sessions, closedFor }: Props): ReactNode {
  const today = useToday();
  const wide = useIsWide();
  const byDay = groupBy(sessions, ({ date }) => date);
  const atOneCenter = sessions.every(({ centerId }) => centerId === sessions[0]?.centerId);
  const heading = (day: Day): string => joinParts(formatDay(day, "weekday"), day === today && t("home.today"));
  const closed = (day: Day): string | undefined =>
    closedFor(day) && t("closures.closed", { reason: String(closedFor(day)) });
  if (!wide)
    return (
      <RowsCard>
        {days.map((day) => (
          <Column key={day}>
            {byDay[day] ? (
              <RowsHeading>{joinParts(heading(day), closed(day))}</RowsHeading>
            ) : (
              <Text variant="small" ink="muted" style={{ paddingHorizontal: space(4), paddingVertical: space(3) }}>
                {joinParts(heading(day), closed(day) ?? t("timetable.free"))}
              </Text>
            )}
            {byDay[day]?.map((session) => (
              <SessionRow key={session.id} session={session} atKnownCenter={atOneCenter} />
            ))}
          </Column>
        ))}
      </RowsCard>
    );
  return (
    <Card>
      <Row style={{ alignItems: "stretch", padding: space(2), minHeight: space(40) }} gap={2}>
        {days.map((day) => (
          <Column key={day} grow gap={2} role="group" aria-label={formatDay(day, "full")}>
            <Text
              variant="label"
              ink={day === today ? "accent" : "muted"}
              centered
              style={{ paddingVertical: space(1) }}
            >
              {day === today ? t("home.today") : formatDay(day, "weekday")}
            </Text>
            {(closed(day) || !byDay[day]) && (
              <Text variant="tiny" ink="muted" centered>
                {closed(day) ?? t("timetable.free")}
              </Text>
            )}
            {byDay[day]?.map((session) => (
              <SessionTile key={session.id} session={session} />
            ))}
          </Column>
        ))}
      </Row>
    </Card>
  );
}
