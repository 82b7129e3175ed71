import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useIsWide } from "./theme";
import { space } from "./tokens";

/** Keeps a row of choices on one line on a phone, where it scrolls to the page's edges. */
export function Sideways({ children }: { children: ReactNode }): ReactNode {
  if (useIsWide()) return children;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -space(4), flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: space(4) }}
    >
      {children}
    </ScrollView>
  );
}
