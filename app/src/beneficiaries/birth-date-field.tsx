import { range } from "es-toolkit/math";
import { type ReactNode, useState } from "react";
import { useToday } from "../data/use-store";
import { CalendarField } from "../kit/calendar-field";
import { CheckField } from "../kit/check-field";
import type { FieldProps } from "../kit/field-frame";
import { PickerField } from "../kit/picker-field";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";

const OLDEST_AGE = 110;

/** Many people know only the year, and a made-up day would pass for a real one. */
export function BirthDateField(field: FieldProps<string | null | undefined>): ReactNode {
  const thisYear = Number(useToday().slice(0, 4));
  const [prefersYear, setPrefersYear] = useState(false);
  const yearOnly = field.value ? field.value.length === 4 : prefersYear;
  const years = range(OLDEST_AGE + 1).map((age) => ({ id: String(thisYear - age), label: String(thisYear - age) }));
  const switchTo = (toYear: boolean | null | undefined): void => {
    setPrefersYear(!!toYear);
    field.onChange((toYear && field.value?.match(/^\d{4}/)?.[0]) || null);
  };
  return (
    <Column>
      {yearOnly ? (
        <PickerField {...field} optional label={t("fields.birthYear")} options={years} />
      ) : (
        <CalendarField {...field} optional yearsAway mode="date" />
      )}
      <CheckField label={t("beneficiaries.yearOnly")} value={yearOnly} onChange={switchTo} />
    </Column>
  );
}
