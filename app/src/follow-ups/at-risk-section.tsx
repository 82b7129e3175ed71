import { fullName } from "@rollbook/core/beneficiaries/person";
import type { PersonAtRisk } from "@rollbook/core/follow-ups/at-risk";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import type { ReactNode } from "react";
import { useState } from "react";
import { groupsOf } from "../beneficiaries/describe-person";
import { useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { Section } from "../kit/card";
import { ListRow } from "../kit/list-row";
import { LongRows } from "../kit/long-rows";
import { Column, Row } from "../kit/stack";
import { space } from "../kit/tokens";
import { formatDay, joinParts } from "../messages/format";
import { t } from "../messages/i18n";
import { useRecordActions } from "../records/use-record-actions";
import { callAction } from "./call-guardian";
import { FollowUpDialog } from "./follow-up-dialog";

export function AtRiskSection({ atRisk }: { atRisk: PersonAtRisk[] }): ReactNode {
  const store = useStore();
  const actions = useRecordActions();
  const [noting, setNoting] = useState<PersonAtRisk["person"]>();
  const followedUp = atRisk.filter(({ followUp }) => followUp).length;
  return (
    <Section
      title={t("followUps.atRisk")}
      note={t("followUps.atRiskNote", { days: HISTORY_DAYS, followedUp, count: atRisk.length })}
    >
      <LongRows items={atRisk} first={3} empty="">
        {({ person, absences, among, followUp }) => {
          const call = callAction(person);
          const done =
            followUp &&
            joinParts(t("followUps.done", { date: formatDay(followUp.notedOn, "short") }), followUp.authorName);
          return (
            <Column key={person.id} role="group" aria-label={fullName(person)}>
              <ListRow
                title={fullName(person)}
                subtitle={joinParts(t("followUps.absences", { absences, among }), groupsOf(store, person.id))}
                status={done ? { icon: "done", tone: "accent", label: done } : undefined}
                onPress={actions.open("beneficiaries", person.id)}
              />
              <Row wrap style={{ paddingHorizontal: space(1), marginTop: -space(2) }}>
                {call && <Button kind="quiet" {...call} />}
                <Button kind="quiet" icon="note" label={t("followUps.new")} onPress={() => setNoting(person)} />
              </Row>
            </Column>
          );
        }}
      </LongRows>
      {noting && <FollowUpDialog person={noting} onClose={() => setNoting(undefined)} />}
    </Section>
  );
}
