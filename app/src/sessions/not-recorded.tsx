import { can } from "@rollbook/core/access/permissions";
import { sheetLock } from "@rollbook/core/attendance/edit-window";
import type { Day } from "@rollbook/core/calendar/days";
import { addDays } from "@rollbook/core/calendar/days";
import { all, atLeast, atMost, is } from "@rollbook/core/records/filter";
import { startsAt } from "@rollbook/core/sessions/session";
import type { DataStore } from "@rollbook/core/store/data-store";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import { countBy, orderBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { namesOf } from "../data/labels";
import { useMembership, useStore } from "../data/use-store";
import { RowsHeading, Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column } from "../kit/stack";
import { formatCount, formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { teacherIdsOf } from "./clashes";
import type { Session } from "./queries";
import { sessionTime, sessionTitle } from "./session-row";

interface Missing {
  session: Session;
  teacher: string;
}

export function findNotRecorded(store: DataStore, today: Day): Missing[] {
  const { member, organization } = store.membership;
  if (!can(member, "attendance.take")) return [];
  const past = all(
    is("status", "scheduled"),
    atLeast("date", addDays(today, -HISTORY_DAYS)),
    atMost("date", addDays(today, -1)),
  );
  // A Teacher is shown only what they can still put right.
  const sessions = store
    .list("sessions", past)
    .filter((session) => member.role !== "teacher" || !sheetLock(session, member, store.now(), organization.timeZone));
  const missing = sessions.map((session) => ({
    session,
    teacher: namesOf(store, "staff", teacherIdsOf(store, session)) || t("sessions.noTeacher"),
  }));
  return orderBy(missing, ["teacher", ({ session }) => startsAt(session)], ["asc", "desc"]);
}

/** Past sessions without a sheet, by teacher. */
export function NotRecorded({ missing }: { missing: Missing[] }): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const own = useMembership().member.role === "teacher";
  const counts = countBy(missing, ({ teacher }) => teacher);
  return (
    <Section
      title={t("sessions.states.notRecorded")}
      note={own ? undefined : t("sessions.notRecordedNote", { count: missing.length, days: HISTORY_DAYS })}
    >
      <LongRows items={missing} first={3} empty="">
        {({ session, teacher }, index) => (
          <Column key={session.id}>
            {!own && missing[index - 1]?.teacher !== teacher && (
              <RowsHeading>{joinParts(teacher, formatCount(Number(counts[teacher])))}</RowsHeading>
            )}
            <ListRow
              title={sessionTitle(store, session)}
              subtitle={joinParts(formatDay(session.date, "weekday"), sessionTime(session))}
              onPress={() => navigator.push("sessions.show", { id: session.id })}
            />
          </Column>
        )}
      </LongRows>
    </Section>
  );
}
