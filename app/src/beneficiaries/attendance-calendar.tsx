import type { PersonMark } from "@rollbook/core/attendance/person-marks";
import type { Day } from "@rollbook/core/calendar/days";
import { addDays, parseDay } from "@rollbook/core/calendar/days";
import { attendanceRate } from "@rollbook/core/reports/attendance";
import { countMarks } from "@rollbook/core/sessions/session";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import { groupBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import type { ReactNode } from "react";
import { useState } from "react";
import { MarkCountBadges } from "../attendance/mark-count-badges";
import { STATUS_TONES } from "../attendance/statuses";
import { useToday } from "../data/use-store";
import { Card, Section } from "../kit/card";
import { Icon } from "../kit/icon";
import { Cell, Column, Row } from "../kit/stack";
import { Stepper } from "../kit/stepper";
import { Text } from "../kit/text";
import { useColors } from "../kit/theme";
import { CAPPED_SCALE, RADIUS, space, TOUCH_TARGET } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { formatDay, formatPercent } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { weekAround } from "../timetable/weeks";
import { usePersonMarks } from "./use-person-marks";

const WEEKS_SHOWN = 5;

function DayCell({ day, marks }: { day: Day; marks: PersonMark[] }): ReactNode {
  const navigator = useNavigator();
  const colors = useColors();
  const [first] = marks;
  const number = (
    <Text variant="tiny" maxFontSizeMultiplier={CAPPED_SCALE} ink={first ? "text" : "muted"} centered>
      {parseDay(day).day}
    </Text>
  );
  if (!first) return <Column style={{ minHeight: TOUCH_TARGET, paddingTop: space(1) }}>{number}</Column>;
  return (
    <Touchable
      label={[formatDay(day, "full"), ...marks.map(({ status }) => t(`attendance.statuses.${status}`))].join(", ")}
      fill={colors[`${STATUS_TONES[first.status]}Soft`]}
      onPress={() => navigator.push("sessions.show", { id: first.sessionId })}
      style={{ borderRadius: RADIUS.control, minWidth: 0, justifyContent: "flex-start", paddingTop: space(1) }}
    >
      {number}
      <Row wrap style={{ justifyContent: "center" }}>
        {marks.map(({ sessionId, status }) => (
          <Icon key={sessionId} name={status} ink={STATUS_TONES[status]} size={16} />
        ))}
      </Row>
    </Touchable>
  );
}

function Weeks({ weeks, marks }: { weeks: Day[][]; marks: PersonMark[] }): ReactNode {
  const byDay = groupBy(marks, ({ startsAt }) => startsAt.slice(0, 10));
  return (
    <Column gap={1}>
      <Row aria-hidden>
        {weeks[0]?.map((each) => (
          <Text key={each} variant="tiny" maxFontSizeMultiplier={CAPPED_SCALE} ink="muted" centered style={{ flex: 1 }}>
            {formatDay(each, { weekday: "narrow" })}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} style={{ gap: 2, alignItems: "stretch" }}>
          {week.map((each) => (
            <Column key={each} grow>
              <DayCell day={each} marks={byDay[each] ?? []} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function AttendanceCalendar({ personId }: { personId: string }): ReactNode {
  const today = useToday();
  const { marks, coverage } = usePersonMarks(personId);
  const [chosen, setChosen] = useState<Day>();
  const day = chosen ?? marks.at(-1)?.startsAt.slice(0, 10) ?? today;
  const lastWeek = weekAround(day);
  const weeks = range(1 - WEEKS_SHOWN, 1).map((week) => lastWeek.map((each) => addDays(each, week * 7)));
  const [from = day, to = day] = [weeks[0]?.[0], weeks.at(-1)?.at(-1)];
  const counts = countMarks(marks.map(({ status }) => status));
  const since = marks[0] && t("beneficiaries.since", { date: formatDay(marks[0].startsAt.slice(0, 10)) });
  return (
    <Section title={t("sessions.title")}>
      <Card padded>
        <Row wrap gap={4} style={{ alignItems: "flex-start" }}>
          <Cell minWidth={220}>
            <Column gap={2}>
              <Column
                accessible
                role="group"
                aria-label={`${t("reports.rate")}: ${formatPercent(attendanceRate(counts))}`}
              >
                <Text variant="figure" ink="accent">
                  {formatPercent(attendanceRate(counts))}
                </Text>
                <Text variant="small" ink="muted">
                  {coverage === "whole"
                    ? (since ?? t("beneficiaries.noMarks"))
                    : t(`beneficiaries.coverage.${coverage}`, { count: HISTORY_DAYS })}
                </Text>
              </Column>
              <MarkCountBadges counts={counts} />
            </Column>
          </Cell>
          <Cell minWidth={290}>
            <Stepper
              label={t("common.period", { from: formatDay(from, "short"), to: formatDay(to) })}
              previousLabel={t("timetable.earlierWeeks")}
              nextLabel={t("timetable.laterWeeks")}
              onStep={(direction) => setChosen(addDays(day, direction * WEEKS_SHOWN * 7))}
            />
            <Weeks weeks={weeks} marks={marks} />
          </Cell>
        </Row>
      </Card>
    </Section>
  );
}
