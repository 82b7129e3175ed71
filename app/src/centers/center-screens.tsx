import { is, isIn, related } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { namesOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { describeGroupAtCenter } from "../groups/describe-group";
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

export function CentersScreen(): ReactNode {
  const store = useStore();
  const projectsOf = ({ id }: { id: string }): string =>
    namesOf(store, "projects", store.linkedIds("centers", id, "projectIds"));
  return (
    <CollectionPage
      collection="centers"
      columns={[
        { title: t("fields.addressText"), text: ({ addressText }) => addressText },
        { title: t("fields.projectIds"), text: projectsOf, share: 2, wideOnly: true },
      ]}
    />
  );
}

export function CenterScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const center = useRecord("centers", id);
  if (!center) return <MissingRecord />;
  return (
    <RecordPage
      collection="centers"
      id={id}
      title={center.name}
      subtitle={center.archived ? t("common.archived") : undefined}
      action={actions.edit("centers", id)}
    >
      <Facts facts={[[t("fields.addressText"), center.addressText]]} />
      <SideBySide>
        <Column gap={5}>
          <RelatedSection
            collection="projects"
            filter={isIn("id", store.linkedIds("centers", id, "projectIds"))}
            empty={t("centers.noProjects")}
          />
          <RelatedSection
            collection="departments"
            filter={is("centerId", id)}
            action={actions.create("departments", { centerId: id })}
          />
          <RelatedSection
            collection="groups"
            filter={is("centerId", id)}
            action={actions.create("groups", { centerId: id })}
            describe={(groupId) => describeGroupAtCenter(store, groupId)}
          />
        </Column>
        <RelatedSection
          collection="staff"
          filter={related("id", "staffCenters", "staffId", is("centerId", id))}
          action={actions.create("staff", { centerId: id })}
        />
      </SideBySide>
    </RecordPage>
  );
}
