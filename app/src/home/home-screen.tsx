import { is } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { useCan, useMembership, useQuery, useToday } from "../data/use-store";
import { AtRiskSection } from "../follow-ups/at-risk-section";
import { RowsCard, Section } from "../kit/card";
import { Figure } from "../kit/facts";
import { Icon } from "../kit/icon";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Page } from "../kit/page";
import { Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { formatCount, formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { sectionsFor } from "../navigation/sections";
import { useRecordActions } from "../records/use-record-actions";
import { NotRecorded } from "../sessions/not-recorded";
import { sessionsOn } from "../sessions/queries";
import { SessionRow } from "../sessions/session-row";
import { HomeNotices } from "../sync/home-notices";
import { SyncLine } from "../sync/sync-line";
import { Checklist, stepsLeft } from "./checklist";

function countScope(store: DataStore): Record<"projects" | "centers" | "beneficiaries", number> {
  return {
    projects: store.list("projects").filter(({ status }) => status !== "archived").length,
    centers: store.list("centers", is("archived", false)).length,
    beneficiaries: store.list("beneficiaries", is("deleted", false)).length,
  };
}

export function HomeScreen(): ReactNode {
  const navigator = useNavigator();
  const wide = useIsWide();
  const today = useToday();
  const { organization, member } = useMembership();
  const sessions = useQuery(sessionsOn, today);
  const counts = useQuery(countScope);
  const left = useQuery(stepsLeft);
  const settingUp = useCan()("centers.create") && left.length > 0;
  const newSession = useRecordActions().create("sessions");
  const profile = { icon: "profile", label: t("accounts.profile"), onPress: () => navigator.push("profile") } as const;

  const mayFollowUp = useCan()("followUps.create");
  const toDo = (
    <>
      {mayFollowUp && <AtRiskSection />}
      <NotRecorded />
    </>
  );
  // On a phone an Admin's or a manager's way to the sections comes first.
  const toDoFirst = wide || member.role === "coordinator" || member.role === "teacher";
  const figures = (
    <Row wrap gap={3}>
      {(["projects", "centers", "beneficiaries"] as const).map((kind) => (
        <Figure key={kind} label={t(`${kind}.title`)} value={formatCount(counts[kind])} />
      ))}
      <Figure label={t("home.sessionsToday")} value={formatCount(sessions.length)} />
    </Row>
  );
  return (
    <Page
      title={organization.name}
      tabTitle={t("home.title")}
      subtitle={joinParts(formatDay(today, "full"), t(`roles.${member.role}`))}
      action={wide ? undefined : profile}
    >
      <HomeNotices />
      {wide && figures}
      {(!settingUp || sessions.length > 0) && (
        <Section title={t("home.today")} action={newSession}>
          <LongRows
            items={sessions}
            first={wide || member.role === "teacher" ? 8 : 3}
            empty={t(counts.projects + counts.centers > 0 ? "home.noSessions" : "home.noScope")}
          >
            {(session) => <SessionRow key={session.id} session={session} />}
          </LongRows>
          {!wide && <SyncLine onPress={() => navigator.push("sync")} />}
        </Section>
      )}
      {settingUp && <Checklist left={left} />}
      {toDoFirst && toDo}
      {!wide && (
        <RowsCard>
          {sectionsFor(member.role).map((section) => (
            <ListRow
              key={section}
              leading={<Icon name={section} ink="accent" />}
              title={t(`${section}.title`)}
              onPress={() => navigator.push(section)}
            />
          ))}
        </RowsCard>
      )}
      {!toDoFirst && toDo}
      {!wide && figures}
    </Page>
  );
}
