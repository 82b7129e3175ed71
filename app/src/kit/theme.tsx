import { createContext, type ReactNode, use, useMemo } from "react";
import { useColorScheme, useWindowDimensions, View } from "react-native";
import { type Colors, PALETTES, WIDTH } from "./tokens";

export const ThemeContext = createContext({ colors: PALETTES.light, wide: false, fontScale: 1 });

/** The app's ground. It alone listens to the device, which is far cheaper than a listener in every text and icon. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= WIDTH.wideFrom;
  const value = useMemo(() => ({ colors, wide, fontScale }), [colors, wide, fontScale]);
  return (
    <ThemeContext value={value}>
      <View style={{ flex: 1, backgroundColor: colors.ground }}>{children}</View>
    </ThemeContext>
  );
}

export function useColors(): Colors {
  return use(ThemeContext).colors;
}

/** Whether there is room for a sidebar and tables. */
export function useIsWide(): boolean {
  return use(ThemeContext).wide;
}
