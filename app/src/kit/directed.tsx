import type { ReactNode } from "react";
import { View } from "react-native";
import { layoutDirection } from "../messages/direction";

/** Lays its content out in the language's direction. Unlike `I18nManager.forceRTL`, this needs no restart. */
export function Directed({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1, direction: layoutDirection() }}>{children}</View>;
}
