import { StackActions } from "@react-navigation/native";
import type { SessionState } from "@rollbook/core/reports/attendance";
import type { Asked } from "@rollbook/core/reports/queries";
import type { DayRange } from "@rollbook/core/reports/ranges";
import { pickBy } from "es-toolkit/object";
import { type RouteName, type Routes, useNavigator } from "../navigation/routes";
import type { Filters } from "./routes";

/** The screen that lists the rows behind a figure. */
export type Link = { [Name in RouteName]: { screen: Name; params: Routes[Name] } }[RouteName];

/** The place that was asked for with the dates that were answered, so that a list matches the figure that opened it. */
export function pinned({ projectId, centerId, groupId }: Filters, { from, to }: DayRange): Filters {
  return { from, to, projectId, centerId, groupId };
}

export function toPeople(params: Asked<"people">): Link {
  return { screen: "reports.people", params };
}

export function toSessions(params: Asked<"sessions">, state: SessionState = "held"): Link {
  return { screen: "reports.sessions", params: { ...params, state } };
}

export function useOpenLink(): (link: Link) => void {
  const navigator = useNavigator();
  return ({ screen, params = {} }) =>
    navigator.dispatch(
      StackActions.push(
        screen,
        pickBy(params, (value) => value !== undefined),
      ),
    );
}
