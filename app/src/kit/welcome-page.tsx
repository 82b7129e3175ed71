import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LanguageButton } from "../messages/language-choice";
import { Column, Row } from "./stack";
import { space } from "./tokens";

/** A screen without a header, whose content stands in the middle. */
export function WelcomePage({ tabTitle, children }: { tabTitle: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => navigation.setOptions({ title: tabTitle }), [navigation, tabTitle]);
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={{ flex: 1, paddingTop: insets.top }}>
      <Row style={{ justifyContent: "flex-end", padding: space(2), paddingBottom: 0 }}>
        <LanguageButton />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "center",
          paddingHorizontal: space(6),
          paddingBottom: space(6) + insets.bottom,
        }}
      >
        <Column gap={4} style={{ width: "100%", maxWidth: 380, alignSelf: "center" }}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
