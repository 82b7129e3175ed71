import { fullName } from "@rollbook/core/beneficiaries/person";
import { MARK_STATUSES, type MarkStatus } from "@rollbook/core/records/choices";
import { memo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Badge } from "../kit/badge";
import { Icon } from "../kit/icon";
import { arrowKeys } from "../kit/keyboard";
import { ListRow } from "../kit/list-row";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useFontScale } from "../kit/text-flow";
import { useColors, useIsWide } from "../kit/theme";
import { RADIUS, space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { STATUS_TONES } from "./statuses";
import type { Entry, RollCall } from "./use-roll-call";

interface ToggleProps {
  status: MarkStatus;
  chosen: boolean;
  tabStop: boolean;
  onPress(): void;
}

function StatusToggle({ status, chosen, tabStop, onPress }: ToggleProps): ReactNode {
  const colors = useColors();
  const wide = useIsWide();
  const label = t(`attendance.statuses.${status}`);
  const ink = chosen ? "onStrong" : "muted";
  const Layout = wide ? Row : Column;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      tabStop={tabStop}
      label={label}
      onPress={onPress}
      fill={colors[chosen ? STATUS_TONES[status] : "ground"]}
      style={{
        flexGrow: 1,
        minWidth: space(12),
        minHeight: space(wide ? 11 : 13),
        paddingHorizontal: wide ? space(3) : 2,
        borderRadius: RADIUS.control,
      }}
    >
      <Layout gap={wide ? 1 : 0} style={{ alignItems: "center", justifyContent: "center" }}>
        <Icon name={status} ink={ink} size={wide ? 16 : 20} />
        <Text variant={wide ? "label" : "tiny"} ink={ink}>
          {label}
        </Text>
      </Layout>
    </Touchable>
  );
}

interface Props extends Entry {
  onMark: RollCall["mark"];
  onOpenNote(personId: string): void;
}

/** One person with all four statuses a tap away, and one Tab stop. Memoized, so that a tap draws one row again. */
export const MarkRow = memo(function MarkRow({ person, status, note, onMark, onOpenNote }: Props): ReactNode {
  const name = fullName(person);
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // With large text, the statuses get a line of their own.
  const Layout = width / fontScale < 330 ? Column : Row;
  return (
    <Layout
      gap={1}
      {...arrowKeys({ picks: false })}
      style={{ paddingVertical: space(1.5), paddingHorizontal: space(wide ? 3 : 2) }}
    >
      <Touchable
        label={t("attendance.noteFor", { name })}
        tabStop={false}
        onPress={() => onOpenNote(person.id)}
        style={{ flexGrow: 1, flexShrink: 1, paddingHorizontal: space(2), borderRadius: RADIUS.control }}
      >
        <Text>{name}</Text>
        <Row gap={1}>
          <Text variant="tiny" ink={note ? "info" : "muted"} numberOfLines={1}>
            {note ?? person.code ?? t("beneficiaries.codePending")}
          </Text>
          <Icon name="note" size={12} ink={note ? "info" : "muted"} />
        </Row>
      </Touchable>
      <Row role="radiogroup" aria-label={name} wrap={Layout === Column} style={{ gap: wide ? space(2) : 2 }}>
        {MARK_STATUSES.map((option) => (
          <StatusToggle
            key={option}
            status={option}
            chosen={option === status}
            tabStop={option === (status ?? "present")}
            onPress={() => onMark(person.id, { status: option })}
          />
        ))}
      </Row>
    </Layout>
  );
});

export function ReadOnlyMarkRow({ person, status, note }: Entry): ReactNode {
  const badge = status ? (
    <Badge icon={status} tone={STATUS_TONES[status]} label={t(`attendance.statuses.${status}`)} />
  ) : (
    <Badge icon="open" tone="muted" label={t("attendance.unmarked")} />
  );
  return <ListRow title={fullName(person)} subtitle={joinParts(person.code, note)} trailing={badge} />;
}
