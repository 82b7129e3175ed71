import type { ReactNode } from "react";

/** A phone keeps a covered screen's layout, and shows it during a swipe back. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return children;
}
