import type { SheetLine } from "@rollbook/core/attendance/sheet";
import { fullName } from "@rollbook/core/beneficiaries/person";
import { MARK_STATUSES, type MarkStatus } from "@rollbook/core/records/choices";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { codeOf } from "../data/labels";
import type { Status } from "../kit/badge";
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
import { type Mark, useEntry, useMark } from "./use-roll-call";

const styles = StyleSheet.create({
  toggle: {
    // A press shows as a tint. Dimming would make a browser sort all of the sheet into layers again.
    opacity: 1,
    flexGrow: 1,
    alignItems: "center",
    minWidth: space(12),
    minHeight: space(13),
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
  wideToggle: { flexDirection: "row", gap: space(1), minHeight: space(11), paddingHorizontal: space(3) },
  halfLine: { minWidth: "45%" },
  person: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space(2), borderRadius: RADIUS.control },
});

interface ToggleProps {
  personId: string;
  status: MarkStatus;
  chosen: boolean;
  tabStop: boolean;
  twoToALine: boolean;
  onMark: Mark;
}

const StatusToggle = memo(function StatusToggle({
  personId,
  status,
  chosen,
  tabStop,
  twoToALine,
  onMark,
}: ToggleProps): ReactNode {
  const colors = useColors();
  const wide = useIsWide();
  const label = t(`attendance.statuses.${status}`);
  const [pressed, setPressed] = useState(false);
  const tone = STATUS_TONES[status];
  const ink = chosen ? "onStrong" : "muted";
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      tabStop={tabStop}
      label={label}
      onPress={() => onMark(personId, { status })}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      fill={chosen ? colors[tone] : pressed ? colors[`${tone}Soft`] : colors.ground}
      style={[styles.toggle, wide && styles.wideToggle, twoToALine && styles.halfLine]}
    >
      <Icon name={status} ink={ink} size={wide ? 16 : 20} />
      <Text variant={wide ? "label" : "tiny"} ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
});

interface Props {
  sessionId: string;
  line: SheetLine;
  onOpenNote(personId: string): void;
}

/** One person with all four statuses a tap away, and one Tab stop. */
export const MarkRow = memo(function MarkRow({ sessionId, line, onOpenNote }: Props): ReactNode {
  const { person, status, note } = useEntry(sessionId, line);
  const mark = useMark(sessionId);
  const name = fullName(person);
  const underName = note ?? codeOf(person);
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // With large text, the statuses get a line of their own, and with the largest two.
  const Layout = width / fontScale < 330 ? Column : Row;
  return (
    <Layout
      gap={1}
      {...arrowKeys({ picks: false })}
      style={{ paddingVertical: space(1.5), paddingHorizontal: space(wide ? 3 : 2) }}
    >
      <Touchable
        label={`${t("attendance.noteFor", { name })}, ${underName}`}
        tabStop={false}
        onPress={() => onOpenNote(person.id)}
        style={styles.person}
      >
        <Text>{name}</Text>
        <Row gap={1}>
          <Text variant="tiny" ink={note ? "info" : "muted"} numberOfLines={1}>
            {underName}
          </Text>
          <Icon name="note" size={12} ink={note ? "info" : "muted"} />
        </Row>
      </Touchable>
      <Row role="radiogroup" aria-label={name} wrap={Layout === Column} style={{ gap: wide ? space(2) : 2 }}>
        {MARK_STATUSES.map((option) => (
          <StatusToggle
            key={option}
            personId={person.id}
            status={option}
            chosen={option === status}
            twoToALine={width / fontScale < 240}
            tabStop={option === (status ?? "present")}
            onMark={mark}
          />
        ))}
      </Row>
    </Layout>
  );
});

export function ReadOnlyMarkRow({ person, mark }: SheetLine): ReactNode {
  const { status, note } = mark ?? {};
  const shown: Status = status
    ? { icon: status, tone: STATUS_TONES[status], label: t(`attendance.statuses.${status}`) }
    : { icon: "open", tone: "muted", label: t("attendance.unmarked") };
  return <ListRow title={fullName(person)} subtitle={joinParts(person.code, note)} status={shown} />;
}
