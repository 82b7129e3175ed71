import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useCallback, useLayoutEffect, useRef } from "react";
import { KeyboardAvoidingView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../messages/i18n";
import { isSectionRoute } from "../navigation/routes";
import { type Action, Button, IconButton } from "./button";
import { catchLostFocus } from "./keyboard";
import { Scroller } from "./scroller";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useColors, useIsWide } from "./theme";
import { CAPPED_SCALE, space, WIDTH } from "./tokens";
import type { ViewInstance } from "./touchable";

interface Props {
  title: string;
  subtitle?: string | undefined;
  /** The browser tab's title, where `title` is a person's name and must stay out of the history. */
  tabTitle?: string;
  /** Shown as an icon on a phone, and with its label on a laptop. */
  action?: Required<Action> | undefined;
  /** Stays in view below the content, within reach of a thumb. */
  footer?: ReactNode;
  narrow?: boolean;
  /** For content that is a list and scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

function Header({ title, subtitle, action }: Pick<Props, "title" | "subtitle" | "action">): ReactNode {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const wide = useIsWide();
  const [first] = navigation.getState()?.routes ?? [];
  // On a laptop the sidebar leads to each section, so only what lies within one needs a way back.
  const isSection = wide && first?.name === "home" && isSectionRoute(name);
  const heading = useRef<ViewInstance>(null);
  useFocusEffect(useCallback(() => catchLostFocus(heading.current), []));
  const hasBack = first?.key !== key && !isSection;
  return (
    <Row gap={1} style={{ paddingTop: space(wide ? 7 : 2), paddingBottom: space(wide ? 4 : 2), minHeight: space(15) }}>
      {hasBack && (
        <View style={{ marginStart: -space(3) }}>
          <IconButton icon="back" label={t("common.back")} onPress={navigation.goBack} />
        </View>
      )}
      <View ref={heading} style={{ flex: 1 }}>
        <Text
          variant={wide || !hasBack ? "title" : "heading"}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={CAPPED_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" ink="muted" maxFontSizeMultiplier={CAPPED_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && (wide ? <Button {...action} /> : <IconButton {...action} />)}
    </Row>
  );
}

/** The frame of every screen: header, content and footer, clear of the system's bars and the keyboard. */
export function Page({ title, tabTitle = title, subtitle, action, footer, narrow, fixed, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { ground, surface, line } = useColors();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => navigation.setOptions({ title: tabTitle }), [navigation, tabTitle]);

  const gutter = space(wide ? 8 : 4);
  const lane: ViewStyle = {
    width: "100%",
    maxWidth: narrow ? WIDTH.form : WIDTH.page,
    alignSelf: "center",
    paddingHorizontal: gutter,
  };
  // On a laptop, a short form's button follows its last field instead of lying far below it.
  const footerFollows = wide && narrow && !fixed && !!footer;
  const bar = { backgroundColor: surface, borderTopColor: line, borderTopWidth: 1 };
  const bottom = footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the room that is kept for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      role="main"
      style={{ flex: 1, backgroundColor: ground, paddingTop: insets.top }}
    >
      <View style={lane}>
        <Header title={title} subtitle={subtitle} action={action} />
      </View>
      {fixed ? (
        <Column grow gap={3} style={[lane, { paddingBottom: bottom }]}>
          {children}
        </Column>
      ) : (
        <Scroller
          style={footerFollows && { flexGrow: 0 }}
          contentStyle={[
            lane,
            { gap: space(5), paddingTop: space(1), paddingBottom: bottom + space(footerFollows ? 5 : 8) },
          ]}
        >
          {children}
        </Scroller>
      )}
      {footer ? (
        <View style={[!footerFollows && bar, { paddingBottom: insets.bottom }]}>
          <Column gap={2} style={[lane, { paddingVertical: space(3) }]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
