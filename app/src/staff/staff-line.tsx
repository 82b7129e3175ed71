import { STAFF_STATUSES } from "@rollbook/core/records/choices";
import type { ReactNode } from "react";
import { PeriodFields } from "../forms/period-fields";
import { ChoiceField } from "../kit/choice-field";
import type { FieldProps } from "../kit/field-frame";
import { Cell, Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useIsWide } from "../kit/theme";
import { space } from "../kit/tokens";
import { t } from "../messages/i18n";

export const MARK_FIELDS = ["status", "checkIn", "checkOut"] as const;

interface Props {
  name: string;
  field(name: (typeof MARK_FIELDS)[number], label: string): FieldProps<string | null | undefined>;
}

/** One person's day: a line of a table on a laptop, and a stack on a phone. */
export function StaffLine({ name, field }: Props): ReactNode {
  const wide = useIsWide();
  const status = field("status", name);
  const choice = (
    <ChoiceField {...status} bare={wide} choices={STAFF_STATUSES} labelOf={(each) => t(`staff.statuses.${each}`)} />
  );
  const times = status.value === "present" && (
    <PeriodFields
      mode="time"
      start={{ ...field("checkIn", t("fields.checkIn")), optional: true }}
      end={{ ...field("checkOut", t("fields.checkOut")), optional: true }}
    />
  );
  return (
    <Row wrap gap={3} role="group" aria-label={name} style={{ paddingHorizontal: space(4), paddingVertical: space(3) }}>
      {wide ? (
        <>
          <Text style={{ flex: 3 }}>{name}</Text>
          <Column style={{ flex: 4 }}>{choice}</Column>
          <Column style={{ flex: 4 }}>{times}</Column>
        </>
      ) : (
        <>
          <Cell minWidth={280}>{choice}</Cell>
          {times && <Cell minWidth={280}>{times}</Cell>}
        </>
      )}
    </Row>
  );
}
