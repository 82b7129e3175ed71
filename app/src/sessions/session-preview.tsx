import type { Day, Period } from "@rollbook/core/calendar/days";
import { isDay } from "@rollbook/core/calendar/days";
import { closureOn, closuresAt } from "@rollbook/core/closures/closures";
import type { Problem } from "@rollbook/core/problems/problem";
import { isProblem } from "@rollbook/core/problems/problem";
import type { Visible } from "@rollbook/core/records/entities";
import { all, atLeast, is } from "@rollbook/core/records/filter";
import type { SeriesPlan } from "@rollbook/core/sessions/series";
import { dateFollowing, planSeries } from "@rollbook/core/sessions/series";
import type { DataStore } from "@rollbook/core/store/data-store";
import { groupBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { labelOf, nameOf } from "../data/labels";
import { useStore } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Card } from "../kit/card";
import { Lines } from "../kit/lines";
import { Text } from "../kit/text";
import { formatDay, formatList, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { errorMessage } from "../messages/problems";
import type { Clash } from "./clashes";
import { findClashes } from "./clashes";
import type { Session } from "./queries";
import type { SessionValues } from "./session-form";
import { sessionTime } from "./session-row";

function byMonth(dates: Day[]): [month: string, days: string][] {
  return Object.entries(groupBy(dates, (date) => date.slice(0, 7))).map(([month, days]) => [
    formatDay(`${month}-01`, "monthInFull"),
    formatList(days.map((date) => String(Number(date.slice(8))))),
  ]);
}

/** Undefined while the form lacks something that a plan needs. */
function planOf(
  store: DataStore,
  values: SessionValues,
  activity: Visible<"activities">,
): SeriesPlan | Problem | undefined {
  const { repeats, date, untilDate, weekdays } = values;
  if (!repeats || !weekdays?.length || !date || !untilDate || !isDay(date) || !isDay(untilDate)) return undefined;
  const program = store.get("programs", activity.programId) as Period | undefined;
  try {
    return planSeries({ date, untilDate, weekdays }, program, store.list("closures", closuresAt(activity.centerId)));
  } catch (error) {
    if (isProblem(error)) return error;
    throw error;
  }
}

/** The days on which a change to "this and following" would put the series. */
function followingDates(store: DataStore, first: Session, date: Day): Day[] {
  const later = store.list(
    "sessions",
    all(is("activityId", first.activityId), is("seriesId", first.seriesId), atLeast("date", first.date)),
  );
  return later
    .filter(({ status }) => status === "scheduled")
    .map((session) => dateFollowing(first.date, date, session.date));
}

function describeClashes(store: DataStore, activityId: string, [first, ...others]: Clash[]): string | undefined {
  if (!first) return undefined;
  const { session, staffId } = first;
  const name = staffId ? nameOf(store, "staff", staffId) : nameOf(store, "groups", session.groupId);
  const other = joinParts(labelOf(store, "sessions", session), sessionTime(session));
  if (session.activityId === activityId) return t("series.duplicate", { other, count: others.length });
  return t("series.clash", { name: name ?? "", other, count: others.length });
}

interface Props {
  values: SessionValues;
  /** The session that is being edited. */
  session: Session | undefined;
  /** The form already shows its refusal. */
  quiet: boolean;
}

/** What saving would make, and what it would clash with. A clash only warns. */
export function SessionPreview({ values, session, quiet }: Props): ReactNode {
  const store = useStore();
  const { date, startTime, endTime, repeats, applyTo, substituteStaffId } = values;
  const activity = store.get("activities", values.activityId);
  if (!activity || !date || !isDay(date) || !startTime || !endTime) return null;
  const plan = planOf(store, values, activity);
  if (isProblem(plan)) return !quiet && <Banner tone="warning" icon="alert" label={errorMessage(plan)} />;

  const following = session && applyTo === "following";
  const dates = repeats ? (plan?.dates ?? []) : following ? followingDates(store, session, date) : [date];
  const isOwn = (other: Session): boolean =>
    other.id === session?.id || (!!following && other.seriesId === session.seriesId);
  const clash = describeClashes(
    store,
    activity.id,
    findClashes(store, { activityId: activity.id, substituteStaffId, startTime, endTime }, dates, isOwn),
  );
  const closure = !repeats && closureOn(store.list("closures"), { centerId: activity.centerId, date });
  return (
    <>
      {plan && (
        <Card padded>
          <Text variant="strong" role="status">
            {t("series.count", { count: plan.dates.length })}
          </Text>
          <Lines lines={byMonth(plan.dates)} />
          {plan.skipped.length > 0 && (
            <Text variant="small" ink="muted">
              {t("series.skipped", { count: plan.skipped.length, date: formatDay(String(plan.skipped[0])) })}
            </Text>
          )}
        </Card>
      )}
      {closure && <Banner tone="warning" icon="cancelled" label={t("closures.closedOn", { reason: closure.reason })} />}
      {clash && <Banner tone="warning" icon="alert" label={clash} />}
    </>
  );
}
