import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../messages/i18n";
import { type Action, Button, IconButton } from "./button";
import { Directed } from "./directed";
import { useFocusReturn } from "./keyboard";
import { Scroller } from "./scroller";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useColors, useIsWide } from "./theme";
import { RADIUS, space, WIDTH } from "./tokens";
import { useSideInset } from "./use-side-inset";

/** Room for the focus ring, which scrolling content would cut off. */
const RING = space(1);

interface Props {
  title: string;
  onClose(): void;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet within reach of a thumb on a phone, and centered on a laptop. Escape and Android's back close it. */
export function Dialog({ title, onClose, fixed, footer, children }: Props): ReactNode {
  const { scrim, surface } = useColors();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone turns upright for every dialog.
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{
            flex: 1,
            backgroundColor: scrim,
            justifyContent: wide ? "center" : "flex-end",
            paddingTop: insets.top + space(4),
            paddingHorizontal: useSideInset(),
          }}
        >
          <Column
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Column
            gap={3}
            style={[
              { backgroundColor: surface, flexShrink: 1, padding: space(4), paddingBottom: space(4) + insets.bottom },
              wide
                ? { width: WIDTH.dialog, alignSelf: "center", borderRadius: RADIUS.card }
                : { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
            ]}
          >
            <Row gap={2}>
              <Text variant="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {fixed ? (
              children
            ) : (
              <Scroller style={{ margin: -RING }} contentStyle={{ gap: space(3), padding: RING }}>
                {children}
              </Scroller>
            )}
            {footer}
          </Column>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

interface ConfirmProps extends Action {
  title: string;
  /** Says what will happen. */
  body: string;
  keepLabel?: string;
}

export function ConfirmDialog({
  title,
  body,
  keepLabel = t("common.keep"),
  label,
  onPress,
  onClose,
}: ConfirmProps & { onClose(): void }): ReactNode {
  const confirm = (): void => {
    onClose();
    onPress();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{body}</Text>
      <Button kind="primary" destructive label={label} onPress={confirm} />
      <Button label={keepLabel} onPress={onClose} />
    </Dialog>
  );
}

/** A destructive button that asks first. */
export function ConfirmedButton(props: ConfirmProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" destructive label={props.label} onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
