import { type ComponentRef, createContext, type ReactNode, useCallback, useRef } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { space } from "./tokens";
import type { ViewInstance } from "./touchable";

/** Scrolls a part of the nearest page or dialog into view, such as a field with an error. */
export const RevealContext = createContext<(view: ViewInstance) => void>(() => {});

interface Props {
  style: ViewProps["style"];
  contentStyle: ViewProps["style"];
  children: ReactNode;
}

export function Scroller({ style, contentStyle, children }: Props): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewInstance>(null);
  const reveal = useCallback((view: ViewInstance) => {
    if (content.current) view.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - space(4) }));
  }, []);
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" style={style}>
      <View ref={content} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
