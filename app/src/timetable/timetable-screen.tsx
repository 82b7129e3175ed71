import type { Day } from "@rollbook/core/calendar/days";
import { addDays, earlierOf, laterOf } from "@rollbook/core/calendar/days";
import { closureOn } from "@rollbook/core/closures/closures";
import { all, EVERYTHING, is, isIn, related } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { uniq } from "es-toolkit/array";
import type { ReactNode } from "react";
import { ClosuresSection } from "../closures/closures-section";
import { listByName } from "../data/labels";
import { useIsBeyondDevice, useOlderRows } from "../data/use-older-rows";
import { useCan, useMembership, useQuery, useStore, useToday } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { Banner } from "../kit/banner";
import { type Action, Button } from "../kit/button";
import { dayOf } from "../kit/day-stepper";
import { Loading } from "../kit/empty-state";
import type { Option } from "../kit/option-dialog";
import { Page } from "../kit/page";
import { PickerField } from "../kit/picker-field";
import { Cell, Column, Row } from "../kit/stack";
import { Stepper } from "../kit/stepper";
import { useIsWide } from "../kit/theme";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import type { Routes } from "../navigation/routes";
import { useNavigator, useParams } from "../navigation/routes";
import { useRecordActions } from "../records/use-record-actions";
import { teacherIdsOf } from "../sessions/clashes";
import type { Session } from "../sessions/queries";
import { inOrder } from "../sessions/queries";
import { Week } from "./week";
import { weekAround } from "./weeks";

const KINDS = { centers: "centerId", groups: "groupId", staff: "staffId" } as const;

type Params = NonNullable<Routes["timetable"]>;

/** Every center, group and teacher, each under an id that says which it is. */
function subjectsIn(store: DataStore): Option[] {
  return (["centers", "groups", "staff"] as const).flatMap((collection) =>
    optionsFrom(store, collection)
      .filter(({ archived }) => !archived)
      .map(({ id, label, detail }) => ({
        id: `${KINDS[collection]} ${id}`,
        label,
        detail: joinParts(t(`timetable.kinds.${collection}`), collection === "groups" && detail),
      })),
  );
}

function sessionsOf(store: DataStore, from: Day, subject: string | undefined): Session[] {
  const [field, id = ""] = subject?.split(" ") ?? [];
  const place = field === "centerId" || field === "groupId" ? is(field, id) : EVERYTHING;
  const sessions = inOrder(store, all(isIn("date", weekAround(from)), place));
  return field === "staffId" ? sessions.filter((session) => teacherIdsOf(store, session).includes(id)) : sessions;
}

export function TimetableScreen(): ReactNode {
  const store = useStore();
  const navigator = useNavigator();
  const today = useToday();
  const wide = useIsWide();
  const { member } = useMembership();
  const params = useParams<Params>();
  const date = dayOf(params.date ?? "", today);
  const days = weekAround(date);
  const [from = date, to = date] = [days[0], days.at(-1)];
  const subjects = useQuery(subjectsIn);
  const teaches = member.role === "teacher";
  const chosen = Object.values(KINDS).find((field) => params[field]);
  // A Project manager knows every center by name, also those where they have nothing.
  const usualCenterId =
    member.centerIds[0] ?? listByName(store, "centers", related("id", "activities", "centerId", EVERYTHING))[0]?.id;
  const usual = subjects.find(({ id }) => id === `centerId ${usualCenterId}`) ?? subjects[0];
  const subject = chosen ? `${chosen} ${params[chosen]}` : teaches ? undefined : usual?.id;
  const [field, id] = subject?.split(" ") ?? [];
  const sessions = useQuery(sessionsOf, from, subject);
  const place = field === "staffId" || !field ? {} : { [field]: id };
  const older = useOlderRows({ from, to, ...place }, useIsBeyondDevice(from));

  const centerIds =
    field === "centerId"
      ? [String(id)]
      : field === "groupId"
        ? [String(store.get("groups", id)?.centerId)]
        : sessions.map((session) => session.centerId);
  const closedFor = (day: Day): string | undefined =>
    uniq(centerIds)
      .map((centerId) => closureOn(store.list("closures"), { centerId, date: day }))
      .find(Boolean)?.reason;
  // On a phone, the days that have passed would push today out of sight.
  const startsToday = !wide && !params.date && sessions.some((session) => session.date < today);
  const shownDays = startsToday ? days.filter((day) => day >= today) : days;
  const choose = (choice: string | undefined): void => {
    const [kind = "", chosenId] = choice?.split(" ") ?? [];
    navigator.setParams({ centerId: undefined, groupId: undefined, staffId: undefined, [kind]: chosenId });
  };
  const firstOpenDay = laterOf(from, today);
  const newSession = useRecordActions().create("sessions", {
    groupId: params.groupId,
    date: from > today ? from : undefined,
  });
  const closeDates: Action | undefined = useCan()("closures.create")
    ? { label: t("closures.new"), onPress: () => navigator.push("closures.new", { date: firstOpenDay }) }
    : undefined;
  const footer = !wide && newSession && (
    <Row wrap gap={2}>
      {closeDates && (
        <Cell minWidth={140}>
          <Button {...closeDates} />
        </Cell>
      )}
      <Cell minWidth={140}>
        <Button kind="primary" label={newSession.label} onPress={newSession.onPress} />
      </Cell>
    </Row>
  );
  return (
    <Page title={t("timetable.title")} action={wide ? newSession : undefined} footer={footer}>
      <Row wrap gap={3} style={{ alignItems: "flex-end" }}>
        {!teaches && subjects.length > 0 && (
          <Cell minWidth={260}>
            <PickerField label={t("timetable.subject")} value={subject} options={subjects} onChange={choose} />
          </Cell>
        )}
        <Row style={{ flexGrow: 1, flexBasis: 280 }}>
          <Column grow>
            <Stepper
              label={t("common.period", { from: formatDay(from, "short"), to: formatDay(to) })}
              previousLabel={t("timetable.previousWeek")}
              nextLabel={t("timetable.nextWeek")}
              onStep={(direction) => navigator.setParams({ date: addDays(date, 7 * direction) })}
            />
          </Column>
          {!days.includes(today) && (
            <Button kind="quiet" label={t("home.today")} onPress={() => navigator.setParams({ date: undefined })} />
          )}
        </Row>
      </Row>
      {older === "unavailable" && <Banner tone="info" icon="offline" label={t("sessions.needsConnection")} />}
      <Column gap={1}>
        {startsToday && (
          <Button kind="quiet" label={t("timetable.earlierDays")} onPress={() => navigator.setParams({ date: from })} />
        )}
        {older === "loading" ? <Loading /> : <Week days={shownDays} sessions={sessions} closedFor={closedFor} />}
      </Column>
      <ClosuresSection from={earlierOf(from, today)} action={wide ? closeDates : undefined} />
    </Page>
  );
}
