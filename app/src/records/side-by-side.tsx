import { Children, type ReactNode } from "react";
import { Cell, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";

/** Each child is a column of a page on a laptop. On a phone they follow one another. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  if (!useIsWide()) return children;
  return (
    <Row wrap gap={6}>
      {Children.map(children, (column) => column && <Cell minWidth={380}>{column}</Cell>)}
    </Row>
  );
}
