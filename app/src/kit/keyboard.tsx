import type { FlashListProps } from "@shopify/flash-list";
import type { ViewProps } from "react-native";

// A phone moves the focus of a keyboard by where things are on the screen. The web twin does what a browser leaves undone.

/** For a control. One that is no `tabStop` is reached from its group's stop, by `arrowKeys`. */
export function controlKeys(_control: { role: string; tabStop: boolean; onPress: (() => void) | undefined }): object {
  return {};
}

/** For a group of controls that is one Tab stop. An arrow moves within it, and also chooses if it `picks`. */
export function arrowKeys(_group: { picks: boolean }): ViewProps {
  return {};
}

/** For the view around a long list, and for that list. */
export const LIST_KEYS: { frame: ViewProps; list: Pick<FlashListProps<never>, "CellRendererComponent"> } = {
  frame: {},
  list: {},
};

/** For what scrolls and may hold no control, so that a keyboard can still scroll it. */
export const SCROLL_KEYS: ViewProps = {};

/** Gives a new screen's title the focus that was on the screen before it, so that it is read out and Tab goes on from it. */
export function catchLostFocus(_title: unknown): void {}

/** Gives the focus back, when a dialog closes, to the control that opened it. */
export function useFocusReturn(): void {}
