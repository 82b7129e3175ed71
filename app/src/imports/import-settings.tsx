import { isDay } from "@rollbook/core/calendar/days";
import type { ImportPreview } from "@rollbook/core/imports/api";
import type { ImportOptions } from "@rollbook/core/imports/options";
import type { ReactNode } from "react";
import { useState } from "react";
import { centersRunBy } from "../centers/filters";
import { useMembership, useStore, useToday } from "../data/use-store";
import { optionsFrom } from "../forms/reference-field";
import { CalendarField } from "../kit/calendar-field";
import { PickerField } from "../kit/picker-field";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";

interface Props {
  options: ImportOptions;
  preview: ImportPreview;
  onChange(changes: { [Name in keyof ImportOptions]?: ImportOptions[Name] | undefined }): void;
}

/** What the file leaves open. */
export function ImportSettings({ options, preview, onChange }: Props): ReactNode {
  const store = useStore();
  const today = useToday();
  const { member } = useMembership();
  const [typedDate, setTypedDate] = useState<string | null | undefined>(today);
  const centers = optionsFrom(store, "centers", centersRunBy(member));
  const { unknownGroups, columns } = preview;
  const changeDate = (typed: string | null | undefined): void => {
    setTypedDate(typed);
    if (typed && isDay(typed)) onChange({ startDate: typed });
  };
  return (
    <>
      {centers.length > 1 && (
        <PickerField
          label={t("imports.center")}
          optional
          value={options.centerId}
          options={centers}
          onChange={(id) => onChange({ centerId: id ?? undefined })}
        />
      )}
      {columns.some(({ field }) => field === "groupNames") && (
        <CalendarField mode="date" label={t("imports.startDate")} value={typedDate} onChange={changeDate} />
      )}
      {unknownGroups.length > 0 && (
        <PickerField
          label={t("imports.createGroups")}
          value={options.newGroupsProjectId}
          options={optionsFrom(store, "projects").filter(({ archived }) => !archived)}
          noneLabel={t("imports.createNone")}
          hint={t("imports.unknownGroups", {
            names: joinParts(...unknownGroups.slice(0, 12), unknownGroups.length > 12 && "…"),
          })}
          onChange={(id) => onChange({ newGroupsProjectId: id ?? undefined })}
        />
      )}
    </>
  );
}
