import type { Visible } from "@rollbook/core/records/entities";
import { is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { Facts } from "../kit/facts";
import { Column } from "../kit/stack";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { SideBySide } from "../records/side-by-side";
import { useRecordActions } from "../records/use-record-actions";
import { UpcomingSessions } from "../sessions/upcoming-sessions";
import { teachersOf } from "./describe-group";
import { EnrolledSection } from "./enrolled-section";
import { GroupTools } from "./group-tools";

/** A substitute has the name of the group, and one of its sheets. */
function isOnlyCovered(group: Visible<"groups">): boolean {
  return group.capacity === undefined;
}

export function GroupsScreen(): ReactNode {
  const store = useStore();
  return (
    <CollectionPage
      collection="groups"
      hidden={isOnlyCovered}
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
  const actions = useRecordActions();
  const group = useRecord("groups", id);
  if (!group || isOnlyCovered(group)) return <MissingRecord />;
  return (
    <RecordPage
      collection="groups"
      id={id}
      title={group.name}
      subtitle={group.archived ? t("common.archived") : undefined}
      action={actions.edit("groups", id)}
    >
      <Facts
        facts={[
          actions.fact(t("fields.projectId"), "projects", group.projectId),
          actions.fact(t("fields.centerId"), "centers", group.centerId),
          actions.fact(t("fields.departmentId"), "departments", group.departmentId),
          [t("fields.teacherStaffIds"), teachersOf(store, id)],
          [t("fields.capacity"), group.capacity],
        ]}
      />
      <GroupTools group={group} />
      <SideBySide>
        <EnrolledSection group={group} />
        <Column gap={5}>
          <UpcomingSessions by="groupId" id={id} action={actions.create("sessions", { groupId: id })} />
          <RelatedSection
            collection="activities"
            filter={is("groupId", id)}
            action={actions.create("activities", { groupId: id })}
            describe={(activityId) => nameOf(store, "programs", store.get("activities", activityId)?.programId)}
          />
        </Column>
      </SideBySide>
    </RecordPage>
  );
}
