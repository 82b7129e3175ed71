import type { ReactNode } from "react";
import { t } from "../messages/i18n";
import { type FieldWiring, useControlStyle } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable, type ViewInstance } from "./touchable";

interface Props {
  label: string;
  error: string | undefined;
  control: FieldWiring<ViewInstance>["control"];
  /** The chosen value in words, or empty. */
  shown: string;
  placeholder?: string | undefined;
  icon?: IconName;
  onPress(): void;
}

/** The control of a field whose value is picked elsewhere. */
export function SelectButton({
  label,
  error,
  control,
  shown,
  placeholder = t("common.choose"),
  icon = "expand",
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      {...control}
      label={`${label}: ${shown || placeholder}`}
      onPress={onPress}
      style={useControlStyle(error)}
    >
      <Row gap={2}>
        <Text ink={shown ? "text" : "muted"} style={{ flex: 1 }}>
          {shown || placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Row>
    </Touchable>
  );
}
