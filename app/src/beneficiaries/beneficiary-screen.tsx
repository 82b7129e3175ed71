import { fullName } from "@rollbook/core/beneficiaries/person";
import { isIn } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { Facts } from "../kit/facts";
import { formatBirthDate } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { Portrait, usePhoto } from "../photos/portrait";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { useRecordActions } from "../records/use-record-actions";
import { HiddenBanner, WithdrawButton } from "./consent";

export function BeneficiaryScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const person = useRecord("beneficiaries", id);
  const photo = usePhoto(person);
  if (!person) return <MissingRecord />;
  // Someone who has left the scope comes with a name and code alone, and cannot be edited.
  const editable = !person.deleted && person.consent !== undefined;
  return (
    <RecordPage
      collection="beneficiaries"
      id={id}
      title={fullName(person)}
      tabTitle={t("fields.beneficiaryId")}
      subtitle={person.code ?? t("beneficiaries.codePending")}
      action={editable ? actions.edit("beneficiaries", id) : undefined}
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
          [t("beneficiaries.homeCenter"), nameOf(store, "centers", person.centerId)],
          [t("fields.externalId"), person.externalId],
          [t("fields.notes"), person.notes],
        ]}
      />
      <RelatedSection
        collection="groups"
        filter={isIn("id", store.linkedIds("beneficiaries", id, "groupIds"))}
        empty={t("beneficiaries.noGroups")}
      />
      {editable && <WithdrawButton person={person} />}
    </RecordPage>
  );
}
