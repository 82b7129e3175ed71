import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { can } from "@rollbook/core/access/permissions";
import type { Role } from "@rollbook/core/records/choices";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { Column, Row } from "../kit/stack";
import { useColors, useIsWide } from "../kit/theme";
import { layoutDirection } from "../messages/direction";
import { t } from "../messages/i18n";
import { UndoOffers } from "../records/undo-offers";
import { FirstDownload } from "../sync/first-download";
import type { Routes } from "./routes";
import { ScreenGuard } from "./screen-guard";
import type { Screens } from "./screens";
import { Sidebar } from "./sidebar";

const Stack = createNativeStackNavigator<Routes>();

function guarded({ children }: { children: ReactElement }): ReactElement {
  return <ScreenGuard>{children}</ScreenGuard>;
}

function afterFirstDownload({ children }: { children: ReactElement }): ReactElement {
  return guarded({ children: <FirstDownload>{children}</FirstDownload> });
}

function pageTitle(options: { title?: string } | undefined): string {
  return options?.title ? t("pageTitle", { title: options.title }) : t("appName");
}

interface Props {
  stageScreens: Screens;
  role: Role | undefined;
  /** Where to start instead of at the address that the app was opened with. */
  startAt: InitialState | undefined;
  /** The path of a link that was opened before signing in. It takes the place of `startAt`, if it leads anywhere. */
  waitingLink: string | undefined;
  onLinkToWait(path: string): void;
  onMove(state: InitialState): void;
}

export function Navigator({ stageScreens, role, startAt, waitingLink, onLinkToWait, onMove }: Props): ReactNode {
  const container = useNavigationContainerRef<Routes>();
  const [routeNames, setRouteNames] = useState<string[]>([]);
  const noteRoutes = (): void => {
    const routes = container.getRootState()?.routes.map(({ name, params }) => ({ name, params })) ?? [];
    setRouteNames(routes.map(({ name }) => name));
    onMove({ routes });
  };
  const wide = useIsWide();
  const { ground } = useColors();
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;

  const screens = useMemo(
    () => stageScreens.filter(({ permission }) => !permission || (role && can({ role }, permission))),
    [stageScreens, role],
  );
  const opensByAddress = !startAt;
  const linking = useMemo((): LinkingOptions<Routes> => {
    const paths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));
    // A page opened by its address still has the first screen under it to go back to.
    return {
      prefixes: ["rollbook://"],
      config: { initialRouteName: stageScreens[0].name, screens: paths },
      getStateFromPath(path, config) {
        const state = getStateFromPath(path, config);
        // A navigator that is told where to start is also shown the address that the one before it left behind.
        if (!state && (opensByAddress || container.isReady())) onLinkToWait(path);
        return state;
      },
    };
  }, [screens, stageScreens, opensByAddress, container, onLinkToWait]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      direction={layoutDirection()}
      initialState={(waitingLink && getStateFromPath(waitingLink, linking.config)) || startAt}
      theme={{ ...base, colors: { ...base.colors, background: ground } }}
      documentTitle={{ formatter: pageTitle }}
      onReady={noteRoutes}
      onStateChange={noteRoutes}
    >
      <Row grow style={{ alignItems: "stretch" }}>
        {wide && role && <Sidebar container={container} routeNames={routeNames} />}
        <Column grow>
          <UndoOffers>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {screens.map(({ name, component, needsNoRows }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component}
                  layout={role && !needsNoRows ? afterFirstDownload : guarded}
                />
              ))}
            </Stack.Navigator>
          </UndoOffers>
        </Column>
      </Row>
    </NavigationContainer>
  );
}
