import { fullName } from "@rollbook/core/beneficiaries/person";
import type { PersonAtRisk } from "@rollbook/core/follow-ups/at-risk";
import { findPeopleAtRisk } from "@rollbook/core/follow-ups/at-risk";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import type { ReactNode } from "react";
import { useState } from "react";
import { namesOf } from "../data/labels";
import { useQuery, useStore } from "../data/use-store";
import { Badge } from "../kit/badge";
import { Button } from "../kit/button";
import { Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { space } from "../kit/tokens";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useRecordActions } from "../records/use-record-actions";
import { callAction } from "./call-guardian";
import { FollowUpDialog } from "./follow-up-dialog";

export function AtRiskSection(): ReactNode {
  const store = useStore();
  const actions = useRecordActions();
  const wide = useIsWide();
  const atRisk = useQuery(findPeopleAtRisk);
  const [noting, setNoting] = useState<PersonAtRisk["person"]>();
  if (atRisk.length === 0) return null;
  const followedUp = atRisk.filter(({ followUp }) => followUp).length;
  const Layout = wide ? Row : Column;
  return (
    <Section
      title={t("followUps.atRisk")}
      note={t("followUps.atRiskNote", { days: HISTORY_DAYS, followedUp, count: atRisk.length })}
    >
      <LongRows items={atRisk} first={wide ? 5 : 2} empty="">
        {({ person, absences, among, followUp }) => {
          const call = callAction(person);
          const done =
            followUp &&
            joinParts(t("followUps.done", { date: formatDay(followUp.notedOn, "short") }), followUp.authorName);
          return (
            <Layout key={person.id} role="group" aria-label={fullName(person)}>
              <Column grow={wide}>
                <ListRow
                  title={fullName(person)}
                  subtitle={joinParts(
                    t("followUps.absences", { absences, among }),
                    namesOf(store, "groups", store.linkedIds("beneficiaries", person.id, "groupIds")),
                  )}
                  trailing={done && <Badge icon="done" tone="accent" label={done} />}
                  trailingLabel={done}
                  onPress={actions.open("beneficiaries", person.id)}
                />
              </Column>
              <Row wrap style={{ paddingHorizontal: space(1) }}>
                {call && <Button kind="quiet" {...call} />}
                <Button kind="quiet" icon="note" label={t("followUps.new")} onPress={() => setNoting(person)} />
              </Row>
            </Layout>
          );
        }}
      </LongRows>
      {noting && <FollowUpDialog person={noting} onClose={() => setNoting(undefined)} />}
    </Section>
  );
}
