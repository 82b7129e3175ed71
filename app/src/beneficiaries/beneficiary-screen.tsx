import { fullName } from "@rollbook/core/beneficiaries/person";
import { dayAt } from "@rollbook/core/calendar/days";
import { customValuesOf } from "@rollbook/core/custom-fields/values";
import type { Visible } from "@rollbook/core/records/entities";
import type { ReactNode } from "react";
import { customFacts } from "../custom-fields/definitions";
import { codeOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { MergeButton } from "../duplicates/merge-button";
import { EnrollmentsSection } from "../enrollments/enrollments-section";
import { callAction } from "../follow-ups/call-guardian";
import { FollowUpsSection } from "../follow-ups/follow-ups-section";
import { Button } from "../kit/button";
import { Facts } from "../kit/facts";
import { Column, Row } from "../kit/stack";
import { space } from "../kit/tokens";
import { formatBirthDate, formatDay, formatList } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Portrait, usePhoto } from "../photos/portrait";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { SideBySide } from "../records/side-by-side";
import { useRecordActions } from "../records/use-record-actions";
import { AttendanceCalendar } from "./attendance-calendar";
import { HiddenBanner, WithdrawButton } from "./consent";

function describeConsent({ withdrawn, consentAt }: Visible<"beneficiaries">, timeZone: string): string | undefined {
  if (withdrawn || !consentAt) return undefined;
  return t("beneficiaries.consentGiven", { date: formatDay(dayAt(Date.parse(consentAt), timeZone)) });
}

export function BeneficiaryScreen(): ReactNode {
  const store = useStore();
  const asked = useParams().id;
  // A link to a duplicate leads to the person whom it became.
  const id = useRecord("beneficiaries", asked)?.mergedInto ?? asked;
  const actions = useRecordActions();
  const person = useRecord("beneficiaries", id);
  const photo = usePhoto(person);
  if (!person) return <MissingRecord />;
  const call = callAction(person);
  // Someone who has left the scope comes with a name and code alone, and cannot be edited.
  const editable = !person.deleted && person.consent !== undefined;
  return (
    <RecordPage
      collection="beneficiaries"
      id={id}
      title={fullName(person)}
      tabTitle={t("fields.beneficiaryId")}
      subtitle={codeOf(person)}
      action={editable ? actions.edit("beneficiaries", id) : undefined}
      tools={
        editable && (
          <>
            <MergeButton id={id} />
            <WithdrawButton person={person} />
          </>
        )
      }
    >
      {person.deleted && <HiddenBanner person={person} />}
      <Portrait jpeg={photo} />
      <Facts
        facts={[
          [t("fields.birthDate"), formatBirthDate(person.birthDate)],
          [t("fields.gender"), person.gender && t(`beneficiaries.genders.${person.gender}`)],
          [t("fields.guardianName"), person.guardianName],
          [t("fields.guardianPhone"), person.guardianPhone],
          [t("fields.phone"), person.phone],
          actions.fact(t("beneficiaries.homeCenter"), "centers", person.centerId),
          [t("fields.consent"), describeConsent(person, store.membership.organization.timeZone)],
          [t("fields.externalId"), person.externalId],
          [t("fields.formerCodes"), formatList(person.formerCodes)],
          ...customFacts(store, customValuesOf(person)),
          [t("fields.notes"), person.notes],
        ]}
      />
      {call && (
        <Row style={{ marginVertical: -space(3) }}>
          <Button kind="quiet" {...call} />
        </Row>
      )}
      <SideBySide>
        <AttendanceCalendar personId={id} />
        <Column gap={5}>
          <EnrollmentsSection personId={id} />
          {person.notes !== undefined && <FollowUpsSection person={person} />}
        </Column>
      </SideBySide>
    </RecordPage>
  );
}
