import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";
import { layoutDirection } from "../messages/direction";
import { i18n } from "../messages/i18n";

export function Directed({ children }: { children: ReactNode }): ReactNode {
  const [lang, dir] = [i18n.language, layoutDirection()];
  useLayoutEffect(() => void Object.assign(document.documentElement, { lang, dir }), [lang, dir]);
  // react-native-web turns start and end into left and right by the nearest view's `dir`, not by the document's.
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
