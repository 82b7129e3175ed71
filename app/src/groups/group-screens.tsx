import { currentOn } from "@rollbook/core/enrollments/periods";
import { all, is, isIn } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import type { ReactNode } from "react";
import { nameOf, namesOf } from "../data/labels";
import { linkedIds } from "../data/links";
import { useRecord, useStore, useToday } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Facts } from "../kit/facts";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RelatedSection } from "../records/related-section";
import { useRecordActions } from "../records/use-record-actions";
import { UpcomingSessions } from "../sessions/upcoming-sessions";

function teachersOf(store: DataStore, groupId: string): string {
  return namesOf(store, "staff", linkedIds(store, "groups", groupId, "teacherStaffIds"));
}

export function GroupsScreen(): ReactNode {
  const store = useStore();
  return (
    <CollectionPage
      collection="groups"
      columns={[
        { title: t("fields.centerId"), text: ({ centerId }) => nameOf(store, "centers", centerId), share: 1.4 },
        { title: t("fields.projectId"), text: ({ projectId }) => nameOf(store, "projects", projectId), share: 1.4 },
        { title: t("fields.teacherStaffIds"), text: ({ id }) => teachersOf(store, id), share: 1.4, wideOnly: true },
      ]}
    />
  );
}

export function GroupScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const today = useToday();
  const actions = useRecordActions();
  const group = useRecord("groups", id);
  if (!group) return <MissingRecord />;
  const enrolledIds = store
    .list("enrollments", all(is("groupId", id), currentOn(today)))
    .map((row) => row.beneficiaryId);
  const enrolled = all(isIn("id", enrolledIds), is("deleted", false));
  const count = store.list("beneficiaries", enrolled).length;
  const { capacity } = group;
  return (
    <Page
      title={group.name}
      subtitle={group.archived ? t("common.archived") : undefined}
      action={actions.edit("groups", id)}
    >
      {capacity && count > capacity ? (
        <Banner tone="warning" icon="alert" label={t("groups.overCapacity", { count, capacity })} />
      ) : null}
      <Facts
        facts={[
          [t("fields.projectId"), nameOf(store, "projects", group.projectId)],
          [t("fields.centerId"), nameOf(store, "centers", group.centerId)],
          [t("fields.departmentId"), nameOf(store, "departments", group.departmentId)],
          [t("fields.teacherStaffIds"), teachersOf(store, id)],
          [t("fields.capacity"), capacity],
        ]}
      />
      <RelatedSection
        collection="beneficiaries"
        filter={enrolled}
        title={t("groups.enrolled", { count })}
        empty={t("groups.nobody")}
        action={actions.create("beneficiaries", { groupId: id })}
      />
      <UpcomingSessions by="groupId" id={id} />
    </Page>
  );
}
