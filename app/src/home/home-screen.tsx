import { can } from "@rollbook/core/access/permissions";
import { findPeopleAtRisk, type PersonAtRisk } from "@rollbook/core/follow-ups/at-risk";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useMembership, useQuery, useToday } from "../data/use-store";
import { useWarmUp } from "../data/use-warm-up";
import { AtRiskSection } from "../follow-ups/at-risk-section";
import { Page } from "../kit/page";
import { Column } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { space } from "../kit/tokens";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { SideBySide } from "../records/side-by-side";
import { findNotRecorded, NotRecorded } from "../sessions/not-recorded";
import { sessionsOn } from "../sessions/queries";
import { HomeNotices } from "../sync/home-notices";
import { SyncLine } from "../sync/sync-line";
import { Checklist, stepsLeft } from "./checklist";
import { ScopeCounts } from "./scope-counts";
import { SectionMenu } from "./section-menu";
import { TodaySection } from "./today-section";

function peopleToFollowUp(store: DataStore, warmedUp: boolean): PersonAtRisk[] {
  return warmedUp && can(store.membership.member, "followUps.create") ? findPeopleAtRisk(store) : [];
}

export function HomeScreen(): ReactNode {
  const navigator = useNavigator();
  const wide = useIsWide();
  const today = useToday();
  const { organization, member } = useMembership();
  const sessions = useQuery(sessionsOn, today);
  const atRisk = useQuery(peopleToFollowUp, useWarmUp());
  const missing = useQuery(findNotRecorded, today);
  const left = useQuery(stepsLeft);
  const settingUp = can(member, "centers.create") && left.length > 0;
  const profile = { icon: "profile", label: t("accounts.profile"), onPress: () => navigator.push("profile") } as const;
  const counts = <ScopeCounts sessionsToday={sessions.filter(({ status }) => status !== "cancelled").length} />;
  return (
    <Page
      title={organization.name}
      tabTitle={t("home.title")}
      subtitle={joinParts(formatDay(today, "full"), t(`roles.${member.role}`))}
      action={wide ? undefined : profile}
    >
      <HomeNotices />
      {wide && counts}
      <SideBySide>
        <Column gap={5}>
          {(!settingUp || sessions.length > 0) && <TodaySection sessions={sessions} />}
          {settingUp && <Checklist left={left} />}
          {!wide && (
            <Column gap={1} style={{ marginTop: -space(4) }}>
              <SyncLine underBanner onPress={() => navigator.push("sync")} />
              <SectionMenu />
            </Column>
          )}
        </Column>
        {atRisk.length + missing.length > 0 && (
          <Column gap={5}>
            {atRisk.length > 0 && <AtRiskSection atRisk={atRisk} />}
            {missing.length > 0 && <NotRecorded missing={missing} />}
          </Column>
        )}
      </SideBySide>
      {!wide && counts}
    </Page>
  );
}
