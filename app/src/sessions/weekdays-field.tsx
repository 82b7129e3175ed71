import { parseDay } from "@rollbook/core/calendar/days";
import type { ReactNode } from "react";
import { useToday } from "../data/use-store";
import { ChoiceField } from "../kit/choice-field";
import type { FieldProps } from "../kit/field-frame";
import { formatDay } from "../messages/format";
import { weekAround } from "../timetable/weeks";

export function WeekdaysField(field: FieldProps<number[] | null | undefined>): ReactNode {
  const days = weekAround(useToday());
  const names = Object.fromEntries(days.map((day) => [parseDay(day).weekday, formatDay(day, "weekdayAlone")]));
  return (
    <ChoiceField
      {...field}
      value={field.value?.map(String) ?? []}
      onChange={(chosen) => field.onChange(chosen.map(Number))}
      choices={days.map((day) => String(parseDay(day).weekday))}
      labelOf={(weekday) => String(names[weekday])}
    />
  );
}
