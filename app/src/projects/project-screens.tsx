import { is, isIn } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { linkedIds } from "../data/links";
import { useRecord, useStore } from "../data/use-store";
import { Facts } from "../kit/facts";
import { Page } from "../kit/page";
import { formatPeriod } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RelatedSection } from "../records/related-section";
import { useRecordActions } from "../records/use-record-actions";

export function ProjectsScreen(): ReactNode {
  return (
    <CollectionPage
      collection="projects"
      columns={[
        { title: t("fields.code"), text: ({ code }) => code },
        { title: t("fields.status"), text: ({ status }) => t(`projects.statuses.${status}`) },
        { title: t("fields.dates"), text: formatPeriod, share: 1.6, wideOnly: true },
      ]}
    />
  );
}

export function ProjectScreen(): ReactNode {
  const { id } = useParams();
  const store = useStore();
  const actions = useRecordActions();
  const project = useRecord("projects", id);
  if (!project) return <MissingRecord />;
  return (
    <Page title={project.name} action={actions.edit("projects", id, "projects.link")}>
      <Facts
        facts={[
          [t("fields.code"), project.code],
          [t("fields.status"), t(`projects.statuses.${project.status}`)],
          [t("fields.dates"), formatPeriod(project)],
          [t("fields.description"), project.description],
        ]}
      />
      <RelatedSection
        collection="centers"
        filter={isIn("id", linkedIds(store, "projects", id, "centerIds"))}
        empty={t("projects.noCenters")}
      />
      <RelatedSection
        collection="programs"
        filter={is("projectId", id)}
        action={actions.create("programs", { projectId: id })}
      />
      <RelatedSection
        collection="groups"
        filter={is("projectId", id)}
        action={actions.create("groups", { projectId: id })}
      />
    </Page>
  );
}
