import type { ComponentRef, ReactNode, Ref } from "react";
import { Platform, Pressable, type PressableProps, type View, type ViewProps } from "react-native";
import { useColors } from "./theme";
import { TOUCH_TARGET } from "./tokens";

export type ViewInstance = ComponentRef<typeof View>;

interface Props extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** A background of its own, which then dims when pressed instead of being replaced. */
  fill?: string | undefined;
  style?: ViewProps["style"];
  children: ReactNode;
  ref?: Ref<ViewInstance> | undefined;
}

/** Everything that can be tapped: large enough for a thumb, labelled, and visibly pressed. */
export function Touchable({ label, role = "button", fill, style, disabled, ...props }: Props): ReactNode {
  const { sunken } = useColors();
  // In a browser only buttons answer the space bar by themselves.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || disabled) return;
        event.preventDefault();
        props.onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...(spaceBar as object)}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
        { backgroundColor: fill ?? (pressed || hovered ? sunken : undefined) },
        { opacity: disabled ? 0.55 : fill && pressed ? 0.75 : fill && hovered ? 0.9 : 1 },
        style,
      ]}
    />
  );
}
