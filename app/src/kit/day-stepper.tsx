import { addDays, type Day, isDay } from "@rollbook/core/calendar/days";
import type { ReactNode } from "react";
import { t } from "../messages/i18n";
import { Button, IconButton } from "./button";
import { CalendarField } from "./calendar-field";
import { Column, Row } from "./stack";
import { space } from "./tokens";

interface Props {
  /** What the field holds, which is no day while it is being typed. */
  typed: string;
  today: Day;
  onChange(typed: string): void;
}

export function dayOf(typed: string, today: Day): Day {
  return isDay(typed) ? typed : today;
}

export function DayStepper({ typed, today, onChange }: Props): ReactNode {
  const step = (days: number) => (): void => onChange(addDays(dayOf(typed, today), days));
  return (
    <Row wrap>
      <Row style={{ flexShrink: 1 }}>
        <IconButton icon="previous" label={t("sessions.previousDay")} onPress={step(-1)} />
        <Column style={{ minWidth: space(41), flexShrink: 1 }}>
          <CalendarField
            hideLabel
            mode="date"
            label={t("fields.date")}
            value={typed}
            onChange={(day) => onChange(day ?? "")}
          />
        </Column>
        <IconButton icon="next" label={t("sessions.nextDay")} onPress={step(1)} />
      </Row>
      {typed !== today && <Button kind="quiet" label={t("home.today")} onPress={() => onChange(today)} />}
    </Row>
  );
}
