import { all, EVERYTHING, is } from "@rollbook/core/records/filter";
import { type DayRange, PERIODS } from "@rollbook/core/reports/ranges";
import type { DataStore } from "@rollbook/core/store/data-store";
import { type ReactNode, useState } from "react";
import { centersOf } from "../centers/filters";
import type { Answer } from "../data/use-online";
import { useQuery, useStore } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { Button } from "../kit/button";
import { CalendarField } from "../kit/calendar-field";
import type { FieldProps } from "../kit/field-frame";
import type { Option } from "../kit/option-dialog";
import { PickerField } from "../kit/picker-field";
import { Cell, Column, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";

import { t } from "../messages/i18n";
import { ParamChoice, useSetParams } from "./parts";
import type { Filters } from "./routes";
import { errorAt } from "./use-report";
import { placeText } from "./wording";

const PLACES = ["projectId", "centerId", "groupId"] as const;
type Place = (typeof PLACES)[number];

/** Archived records stay here, because their reports do. */
function placeOptions(
  store: DataStore,
  projectId: string | undefined,
  centerId: string | undefined,
): Record<Place, Option[]> {
  const groups = all(
    projectId ? is("projectId", projectId) : EVERYTHING,
    centerId ? is("centerId", centerId) : EVERYTHING,
  );
  return {
    projectId: optionsFrom(store, "projects"),
    centerId: optionsFrom(store, "centers", centersOf(projectId)),
    groupId: optionsFrom(store, "groups", groups),
  };
}

export function ReportFilters({ filters, answer }: { filters: Filters; answer: Answer<DayRange> }): ReactNode {
  const store = useStore();
  const setParams = useSetParams();
  const options = useQuery(placeOptions, filters.projectId, filters.centerId);
  const [expanded, setExpanded] = useState(false);
  const showsPlaces = useIsWide() || expanded;
  const range = { from: filters.from ?? answer.result?.from, to: filters.to ?? answer.result?.to };
  const field = (name: keyof typeof range | Place, alsoSet: Filters): FieldProps<string | null | undefined> => ({
    label: t(`fields.${name}`),
    value: { ...filters, ...range }[name],
    error: errorAt(name, answer),
    onChange: (value) => setParams({ ...alsoSet, [name]: value ?? undefined }),
  });
  // Changing one end fixes the other where it is, and changing a place clears the places within it.
  const fixed = { ...range, period: undefined };
  const within = (index: number): Filters =>
    Object.fromEntries(PLACES.slice(index + 1).map((name) => [name, undefined]));
  return (
    <Column gap={3}>
      <ParamChoice
        param="period"
        label={t("reports.period")}
        value={filters.period}
        choices={PERIODS}
        labelOf={(period) =>
          t(period === "toDate" && filters.projectId ? "reports.projectToDate" : `reports.periods.${period}`)
        }
        alsoSet={{ from: undefined, to: undefined, unit: undefined }}
      />
      <Row wrap gap={3}>
        <Cell minWidth={150}>
          <CalendarField mode="date" {...field("from", fixed)} />
        </Cell>
        <Cell minWidth={150}>
          <CalendarField mode="date" {...field("to", fixed)} />
        </Cell>
        {showsPlaces ? (
          PLACES.map((name, index) => (
            <Cell key={name} minWidth={150}>
              <PickerField {...field(name, within(index))} options={options[name]} noneLabel={t("common.all")} />
            </Cell>
          ))
        ) : (
          <Cell minWidth={300}>
            <Button
              icon="expand"
              label={placeText(store, filters) || t("reports.everywhere")}
              onPress={() => setExpanded(true)}
            />
          </Cell>
        )}
      </Row>
    </Column>
  );
}
