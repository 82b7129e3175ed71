import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";

/** Rests a list while its screen is covered. Its rows would measure nothing then, so it would draw all 20,000. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
