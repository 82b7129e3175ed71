import { Children, createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { type Action, Button } from "./button";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { RADIUS, space, TOUCH_TARGET } from "./tokens";

export function Card({ padded, grow, children }: { padded?: boolean; grow?: boolean; children: ReactNode }): ReactNode {
  const { surface, line } = useColors();
  const frame = { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: RADIUS.card };
  return (
    <Column
      gap={padded ? 2 : 0}
      style={[frame, { overflow: "hidden" }, grow && { flexGrow: 1 }, padded && { padding: space(4) }]}
    >
      {children}
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

/** A card of rows with a line between each two, or with `empty` if there are none. */
export function RowsCard({ empty, children }: { empty?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0)
    return (
      <Card padded>
        <Text ink="muted">{empty}</Text>
      </Card>
    );
  return (
    <Card>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const InSection = createContext(false);

/** Names the rows that follow it in a card. */
export function RowsHeading({ children }: { children: string }): ReactNode {
  return (
    <Column style={{ backgroundColor: useColors().sunken, paddingHorizontal: space(4), paddingVertical: space(2) }}>
      <Text variant="label" role="heading" aria-level={use(InSection) ? 3 : 2}>
        {children}
      </Text>
    </Column>
  );
}

interface SectionProps {
  title: string;
  note?: string;
  action?: Action | undefined;
  children: ReactNode;
}

// As tall with an action as without, so that sections side by side begin on one line.
const HEADING = { minHeight: TOUCH_TARGET, marginVertical: -space(1), justifyContent: "space-between" } as const;

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={2}>
      <Row wrap style={HEADING}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button kind="quiet" {...action} />}
      </Row>
      {note && (
        <Text variant="small" ink="muted" style={{ marginTop: -space(3) }}>
          {note}
        </Text>
      )}
      <InSection value>{children}</InSection>
    </Column>
  );
}
