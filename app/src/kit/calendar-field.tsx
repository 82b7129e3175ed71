import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { formatDay } from "../messages/format";
import { i18n, t } from "../messages/i18n";
import { Button, IconButton } from "./button";
import { Dialog } from "./dialog";
import { FieldFrame, type FieldProps, useField } from "./field-frame";
import { SelectButton } from "./select-button";
import { Column, Row } from "./stack";
import type { ViewInstance } from "./touchable";

export interface CalendarFieldProps extends FieldProps<string | null | undefined> {
  mode: "date" | "time";
  /** For a control whose meaning is plain from its place. Screen readers still get the label. */
  hideLabel?: boolean;
  /** Android then asks for the year first, where its calendar would turn one month at a time. */
  yearsAway?: boolean;
}

// The pickers work in instants. Holding them to UTC keeps the phone's zone from shifting a day or an hour.
function toInstant(value: string | null | undefined): Date {
  const moment = value
    ? DateTime.fromISO(value, { zone: "utc" })
    : DateTime.now().setZone("utc", { keepLocalTime: true });
  return moment.toJSDate();
}

function fromInstant(instant: Date, mode: CalendarFieldProps["mode"]): string {
  return mode === "date" ? instant.toISOString().slice(0, 10) : instant.toISOString().slice(11, 16);
}

export function CalendarField({ mode, hideLabel, yearsAway, ...field }: CalendarFieldProps): ReactNode {
  const { label, value, error, optional, onChange } = field;
  const { frame, control } = useField<ViewInstance>(field);
  const [turning, setTurning] = useState<Date>();
  const picker = { mode, timeZoneName: "UTC" };
  const open = (): void => {
    if (Platform.OS !== "android") setTurning(toInstant(value));
    else
      DateTimePickerAndroid.open({
        ...picker,
        value: toInstant(value),
        startOnYearSelection: yearsAway && !value,
        onValueChange: (_, picked) => onChange(fromInstant(picked, mode)),
      });
  };
  const accept = (picked: Date): void => {
    onChange(fromInstant(picked, mode));
    setTurning(undefined);
  };
  const shown = value && mode === "date" ? formatDay(value) : (value ?? "");
  return (
    <FieldFrame {...field} {...frame} label={hideLabel ? undefined : label}>
      <Row gap={1}>
        <Column grow>
          <SelectButton
            label={label}
            error={error}
            control={control}
            shown={shown}
            icon={mode === "date" ? "sessions" : "late"}
            onPress={open}
          />
        </Column>
        {optional && value ? (
          <IconButton icon="close" label={t("common.clear")} onPress={() => onChange(null)} />
        ) : null}
      </Row>
      {turning && (
        <Dialog title={label} onClose={() => setTurning(undefined)}>
          <DateTimePicker
            {...picker}
            display="spinner"
            locale={i18n.language}
            value={turning}
            onValueChange={(_, picked) => setTurning(picked)}
            style={{ alignSelf: "center" }}
          />
          <Button kind="primary" label={t("common.done")} onPress={() => accept(turning)} />
        </Dialog>
      )}
    </FieldFrame>
  );
}
