import { useColorScheme, useWindowDimensions } from "react-native";
import { type Colors, PALETTES, WIDTH } from "./tokens";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}

/** Whether there is room for a sidebar and tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.wideFrom;
}
