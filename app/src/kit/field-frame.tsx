import { type ReactNode, type RefObject, use, useEffect, useId, useRef } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { t } from "../messages/i18n";
import { Icon } from "./icon";
import { RevealContext } from "./scroller";
import { Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space } from "./tokens";
import type { ViewInstance } from "./touchable";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  optional?: boolean;
  hint?: string | undefined;
  error?: string | undefined;
  /** Each new value makes the field take the focus. A form sets it on its first invalid field. */
  focusRequest?: object | undefined;
  /** Where the value is kept, so that another screen can fill it in. */
  source?: { draftKey: string | undefined; name: string };
}

export interface FieldWiring<Control> {
  frame: { view: RefObject<ViewInstance | null>; noteId: string };
  /** Spread on the control, to tie it to its error for screen readers. */
  control: { ref: RefObject<Control | null>; "aria-invalid": boolean; "aria-describedby": string | undefined };
}

export function useField<Control extends { focus(): void }>({
  error,
  hint,
  focusRequest,
}: Omit<FieldProps<never>, "value">): FieldWiring<Control> {
  const view = useRef<ViewInstance>(null);
  const ref = useRef<Control>(null);
  const noteId = useId();
  useAnnouncement(focusRequest && error);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (!focusRequest) return;
    ref.current?.focus();
    if (view.current) reveal(view.current);
  }, [focusRequest, reveal]);
  return {
    frame: { view, noteId },
    control: {
      ref,
      "aria-invalid": !!error,
      "aria-describedby": error || hint ? noteId : undefined,
      // A phone has no aria-describedby.
      ...(Platform.OS !== "web" && { accessibilityHint: error ?? hint }),
    },
  };
}

export function useControlStyle(error: string | undefined): ViewStyle {
  const { surface, outline, danger } = useColors();
  return {
    minHeight: space(12),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    backgroundColor: surface,
    borderColor: error ? danger : outline,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  };
}

type Props = Pick<FieldProps<never>, "optional" | "hint" | "error"> &
  FieldWiring<never>["frame"] & { label?: string | undefined; children: ReactNode };

/** A label above a control, and its hint or error below. */
export function FieldFrame({ label, optional, hint, error, view, noteId, children }: Props): ReactNode {
  return (
    <View ref={view} style={{ gap: space(1) }}>
      {label && (
        <Row wrap style={{ columnGap: space(2) }}>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="small" ink="muted">
              {t("common.optional")}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Row gap={1} id={noteId} role="alert" accessible>
          <Icon name="alert" ink="danger" size={16} />
          <Text variant="small" ink="danger">
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text id={noteId} variant="small" ink="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
