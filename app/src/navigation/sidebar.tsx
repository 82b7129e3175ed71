import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMembership } from "../data/use-store";
import { Icon, type IconName } from "../kit/icon";
import { Logo } from "../kit/logo";
import { Column, Row } from "../kit/stack";
import { Text } from "../kit/text";
import { useColors } from "../kit/theme";
import { RADIUS, space, WIDTH } from "../kit/tokens";
import { Touchable } from "../kit/touchable";
import { t } from "../messages/i18n";
import { SyncLine } from "../sync/sync-line";
import type { RouteName, Routes } from "./routes";
import { isSectionRoute } from "./routes";
import { sectionsFor } from "./sections";

const SECTION_OF: Record<string, RouteName> = { activities: "programs", departments: "centers", closures: "timetable" };

interface Props {
  container: NavigationContainerRef<Routes>;
  /** The open screens, from Home up. */
  routeNames: string[];
}

export function Sidebar({ container, routeNames }: Props): ReactNode {
  const { organization, member } = useMembership();
  const { surface, line, accentSoft } = useColors();
  const insets = useSafeAreaInsets();
  const opened = routeNames.filter(isSectionRoute).at(-1);
  const section =
    (opened === "home" ? routeNames[routeNames.lastIndexOf("home") + 1] : opened)?.split(".")[0] ?? "home";
  const current = SECTION_OF[section] ?? section;
  // Pushing makes each visit an entry of the browser's history.
  const open = (name: RouteName): void => {
    if (routeNames.at(-1) !== name)
      container.dispatch(name === "home" ? StackActions.popToTop() : StackActions.push(name));
  };
  const item = (name: RouteName & IconName, label: string): ReactNode => {
    const here = name === current;
    return (
      <Touchable
        key={name}
        label={label}
        aria-current={here ? "page" : undefined}
        onPress={() => open(name)}
        fill={here ? accentSoft : undefined}
        style={{ borderRadius: RADIUS.control, paddingHorizontal: space(3) }}
      >
        <Row gap={3}>
          <Icon name={name} ink={here ? "accent" : "muted"} size={18} />
          <Text variant={here ? "label" : "small"} ink={here ? "accent" : "text"}>
            {label}
          </Text>
        </Row>
      </Touchable>
    );
  };
  return (
    <Column
      role="navigation"
      style={{
        width: WIDTH.sidebar,
        backgroundColor: surface,
        borderEndColor: line,
        borderEndWidth: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: space(3) }}>
        <Row gap={3} style={{ padding: space(2), marginVertical: space(3) }}>
          <Logo size={28} />
          <Text variant="label" numberOfLines={2}>
            {organization.name}
          </Text>
        </Row>
        <Column grow>
          {item("home", t("home.title"))}
          {sectionsFor(member.role).map((section) => item(section, t(`${section}.title`)))}
        </Column>
        <SyncLine onPress={() => open("sync")} />
        {item("profile", t("accounts.profile"))}
      </ScrollView>
    </Column>
  );
}
