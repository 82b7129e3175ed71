import { sortBy } from "es-toolkit/array";
import { type KeyboardEvent, type ReactNode, useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";
import { isRightToLeft } from "../messages/direction";
import type * as Phone from "./keyboard";

type KeyEvent = KeyboardEvent<HTMLElement> & { target: HTMLElement };

const onKeyDown = (handler: (event: KeyEvent) => void): ViewProps => ({ onKeyDown: handler }) as object;

export const controlKeys: typeof Phone.controlKeys = ({ role, tabStop, onPress }) => ({
  ...(!tabStop && { tabIndex: -1 }),
  // Only buttons answer the space bar by themselves.
  ...(role !== "button" &&
    onKeyDown((event) => {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress?.();
    })),
});

export const arrowKeys: typeof Phone.arrowKeys = ({ picks }) =>
  onKeyDown((event) => {
    const onward = isRightToLeft() ? -1 : 1;
    const steps: Record<string, number> = {
      ArrowRight: onward,
      ArrowLeft: -onward,
      ...(picks && { ArrowDown: 1, ArrowUp: -1 }),
    };
    const step = steps[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const controls = [...event.currentTarget.querySelectorAll<HTMLElement>("[tabindex]")];
    const next = controls.at((controls.indexOf(event.target) + step) % controls.length);
    next?.focus();
    if (picks) next?.click();
  });

function NumberedRow({ index, ...props }: ViewProps & { index: number }): ReactNode {
  return <View {...props} {...{ dataSet: { row: index } }} />;
}

const rowOf = (control: HTMLElement): number => Number(control.closest<HTMLElement>("[data-row]")?.dataset.row);

/** A long list reuses its rows, so the document's order, which Tab would follow, is not the list's. */
function moveInList(event: KeyEvent): void {
  const { key, shiftKey, target, currentTarget } = event;
  const steps: Record<string, number> = { Tab: shiftKey ? -1 : 1, ArrowDown: 1, ArrowUp: -1 };
  const step = steps[key];
  const row = rowOf(target);
  if (!step || Number.isNaN(row) || target.matches("input")) return;
  const stops = [...currentTarget.querySelectorAll<HTMLElement>('[data-row] :is([tabindex="0"], input)')];
  const ahead = step > 0 ? Node.DOCUMENT_POSITION_FOLLOWING : Node.DOCUMENT_POSITION_PRECEDING;
  const isAhead = (stop: HTMLElement): boolean =>
    rowOf(stop) === row
      ? key === "Tab" && target.compareDocumentPosition(stop) === ahead
      : (rowOf(stop) - row) * step > 0;
  const next = sortBy(stops.filter(isAhead), [rowOf]).at(step > 0 ? 0 : -1);
  if (next) {
    event.preventDefault();
    next.focus();
  } else if (key === "Tab") {
    // The browser then goes on from the document's last stop, and so out of the list.
    stops.at(step > 0 ? -1 : 0)?.focus({ preventScroll: true });
  }
}

export const LIST_KEYS: typeof Phone.LIST_KEYS = {
  frame: onKeyDown(moveInList),
  list: { CellRendererComponent: NumberedRow },
};

export const SCROLL_KEYS: ViewProps = { tabIndex: 0 };

export function catchLostFocus(title: HTMLElement | null): void {
  if (!title || title.closest("main")?.contains(document.activeElement)) return;
  title.tabIndex = -1;
  title.style.outline = "none";
  title.focus();
}

/** react-native-web does this too, but looks only after a field in the dialog has taken the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => document.activeElement === document.body && opener?.focus()), [opener]);
}
