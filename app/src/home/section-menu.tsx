import type { ReactNode } from "react";
import { useMembership } from "../data/use-store";
import { Card } from "../kit/card";
import { Icon } from "../kit/icon";
import { Cell, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { RADIUS, space } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { sectionsFor } from "../navigation/sections";

/** A phone's way to each section, two to a line so that all of them are in view together. */
export function SectionMenu(): ReactNode {
  const navigator = useNavigator();
  const { member } = useMembership();
  return (
    <Card>
      <Row wrap style={{ padding: space(1) }}>
        {sectionsFor(member.role).map((section) => (
          <Cell key={section} minWidth={136}>
            <Touchable
              label={t(`${section}.title`)}
              onPress={() => navigator.push(section)}
              style={{ minHeight: space(12), paddingStart: space(3), borderRadius: RADIUS.control, outlineOffset: -2 }}
            >
              <Row gap={2}>
                <Icon name={section} ink="accent" />
                <Text variant="label">{t(`${section}.title`)}</Text>
              </Row>
            </Touchable>
          </Cell>
        ))}
      </Row>
    </Card>
  );
}
