import { xor } from "es-toolkit/array";
import { type ReactNode, useMemo, useState } from "react";
import { formatList } from "../messages/format";
import { t } from "../messages/i18n";
import type { Action } from "./button";
import { FieldFrame, type FieldProps, useField } from "./field-frame";
import { type Option, OptionDialog } from "./option-dialog";
import { SelectButton } from "./select-button";
import type { ViewInstance } from "./touchable";

export interface PickerOptions {
  options: readonly Option[];
  create?: Action | undefined;
  /** Names the choice of nothing, and so offers it. An optional field offers "None". */
  noneLabel?: string;
}

/** A value that is a list allows several choices. */
export function PickerField<Value extends string | string[] | null | undefined>(
  props: FieldProps<Value> & PickerOptions,
): ReactNode {
  const { label, value, error, options, create, optional } = props;
  const { frame, control } = useField<ViewInstance>(props);
  const [open, setOpen] = useState(false);
  const multiple = Array.isArray(value);
  const noneLabel = props.noneLabel ?? (optional ? t("common.none") : undefined);
  const offered = useMemo(
    () => (noneLabel && !multiple ? [{ id: "", label: noneLabel }, ...options] : options),
    [noneLabel, multiple, options],
  );
  const chosenIds: string[] = [value ?? ""].flat();
  const shown = formatList(options.filter(({ id }) => chosenIds.includes(id)).map((option) => option.label));
  const choose = (id: string): void => props.onChange((multiple ? xor(chosenIds, [id]) : id || null) as Value);
  const close = (): void => setOpen(false);
  const closeAndCreate = (): void => {
    close();
    create?.onPress();
  };
  return (
    <FieldFrame {...props} {...frame}>
      <SelectButton
        label={label}
        error={error}
        control={control}
        shown={shown}
        placeholder={noneLabel}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionDialog
          title={label}
          options={offered}
          chosenIds={chosenIds}
          finish={multiple ? { label: t("common.done"), onPress: close } : undefined}
          create={create && { ...create, onPress: closeAndCreate }}
          onChoose={choose}
          onClose={close}
        />
      )}
    </FieldFrame>
  );
}
