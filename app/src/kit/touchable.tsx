import type { ComponentRef, ReactNode, Ref } from "react";
import { Platform, Pressable, type PressableProps, StyleSheet, type View, type ViewProps } from "react-native";
import { controlKeys } from "./keyboard";
import { useColors } from "./theme";
import { TOUCH_TARGET } from "./tokens";

export type ViewInstance = ComponentRef<typeof View>;

interface Props extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. It holds the words that are shown, in their order, so that voice control finds it. */
  label: string;
  /** The label says only what is shown. A browser then reads that out itself, each part in its own direction. */
  asShown?: boolean;
  onPress(): void;
  /** A background of its own, which then dims when pressed instead of being replaced. */
  fill?: string | undefined;
  /** False for those of a group that its arrow keys lead to. */
  tabStop?: boolean;
  style?: ViewProps["style"];
  children: ReactNode;
  ref?: Ref<ViewInstance> | undefined;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
});

/** Everything that can be tapped: large enough for a thumb, labelled, and visibly pressed. */
export function Touchable({
  label,
  asShown,
  role = "button",
  fill,
  tabStop = true,
  style,
  disabled,
  ...props
}: Props): ReactNode {
  const { sunken } = useColors();
  return (
    <Pressable
      {...props}
      {...controlKeys({ role, tabStop, onPress: disabled ? undefined : props.onPress })}
      role={role}
      aria-label={asShown && Platform.OS === "web" ? undefined : label}
      disabled={disabled}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        { backgroundColor: fill ?? (pressed || hovered ? sunken : undefined) },
        { opacity: disabled ? 0.55 : fill && pressed ? 0.75 : fill && hovered ? 0.9 : 1 },
        style,
      ]}
    />
  );
}
