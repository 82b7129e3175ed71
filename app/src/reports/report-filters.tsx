import type { FieldError } from "@rollbook/core/problems/problem";
import { all, EVERYTHING, is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { type ReactNode, useState } from "react";
import { centersOf } from "../centers/linked-to";
import { nameOf } from "../data/labels";
import { useQuery, useStore } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { Button } from "../kit/button";
import { CalendarField } from "../kit/calendar-field";
import type { FieldProps } from "../kit/field-frame";
import type { Option } from "../kit/option-dialog";
import { PickerField } from "../kit/picker-field";
import { Cell, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { fieldMessage } from "../messages/problems";
import type { Routes } from "../navigation/routes";

export type Filters = NonNullable<Routes["reports"]>;

const PLACES = ["projectId", "centerId", "groupId"] as const;

/** Archived records stay here, because their reports do. */
function placeOptions(
  store: DataStore,
  projectId: string | undefined,
  centerId: string | undefined,
): Record<(typeof PLACES)[number], Option[]> {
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

interface Props {
  filters: Filters;
  errors: FieldError[];
  onChange(changes: Filters): void;
}

export function ReportFilters({ filters, errors, onChange }: Props): ReactNode {
  const store = useStore();
  const options = useQuery(placeOptions, filters.projectId, filters.centerId);
  const [expanded, setExpanded] = useState(false);
  const showsPlaces = useIsWide() || expanded;
  const field = (name: keyof Filters, alsoSet: Filters): FieldProps<string | null | undefined> => {
    const error = errors.find((candidate) => candidate.field === name);
    return {
      label: t(`fields.${name}`),
      value: filters[name],
      error: error && fieldMessage(error),
      onChange: (value) => onChange({ ...alsoSet, [name]: value ?? undefined }),
    };
  };
  // Changing one end fixes the other where it is, and changing a place clears the places within it.
  const range = { from: filters.from, to: filters.to };
  const within = (index: number): Filters =>
    Object.fromEntries(PLACES.slice(index + 1).map((name) => [name, undefined]));
  const chosen = joinParts(
    nameOf(store, "projects", filters.projectId),
    nameOf(store, "centers", filters.centerId),
    nameOf(store, "groups", filters.groupId),
  );
  return (
    <Row wrap gap={3}>
      <Cell minWidth={150}>
        <CalendarField mode="date" {...field("from", range)} />
      </Cell>
      <Cell minWidth={150}>
        <CalendarField mode="date" {...field("to", range)} />
      </Cell>
      {showsPlaces ? (
        PLACES.map((name, index) => (
          <Cell key={name} minWidth={150}>
            <PickerField {...field(name, within(index))} options={options[name]} noneLabel={t("common.all")} />
          </Cell>
        ))
      ) : (
        <Cell minWidth={300}>
          <Button icon="expand" label={chosen || t("reports.everywhere")} onPress={() => setExpanded(true)} />
        </Cell>
      )}
    </Row>
  );
}
