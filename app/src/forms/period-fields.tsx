import type { ReactNode } from "react";
import { CalendarField } from "../kit/calendar-field";
import type { FieldProps } from "../kit/field-frame";
import { Cell, Row } from "../kit/stack";

type Moment = FieldProps<string | null | undefined>;

/** A start and an end, side by side where both fit. */
export function PeriodFields({ mode, start, end }: { mode: "date" | "time"; start: Moment; end: Moment }): ReactNode {
  const minWidth = mode === "date" ? 156 : 136;
  return (
    <Row wrap gap={3}>
      <Cell minWidth={minWidth}>
        <CalendarField mode={mode} {...start} />
      </Cell>
      <Cell minWidth={minWidth}>
        <CalendarField mode={mode} {...end} />
      </Cell>
    </Row>
  );
}
