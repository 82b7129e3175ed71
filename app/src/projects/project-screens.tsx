import { PROJECT_STATUSES } from "@rollbook/core/records/choices";
import { EVERYTHING, is, isIn } from "@rollbook/core/records/filter";
import { type ReactNode, useState } from "react";
import { useCan, useRecord, useStore } from "../data/use-store";
import { describeGroupInProject } from "../groups/describe-group";
import { ConfirmedButton } from "../kit/dialog";
import { Facts } from "../kit/facts";
import { Column } from "../kit/stack";
import { formatPeriod } from "../messages/format";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { SideBySide } from "../records/side-by-side";
import { useRecordActions } from "../records/use-record-actions";
import { AttendanceSummary } from "./attendance-summary";
import { LinkCentersDialog } from "./link-centers-dialog";

const BY_STATUS = PROJECT_STATUSES.map((status) => ({ status, filter: is("status", status) }));

export function ProjectsScreen(): ReactNode {
  return (
    <CollectionPage
      collection="projects"
      views={[
        { label: t("common.all"), filter: EVERYTHING },
        ...BY_STATUS.map(({ status, filter }) => ({ label: t(`projects.statuses.${status}`), filter })),
      ]}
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
  const can = useCan();
  const project = useRecord("projects", id);
  const [linking, setLinking] = useState(false);
  if (!project) return <MissingRecord />;
  const link = { icon: "link", label: t("projects.linkCenters"), onPress: () => setLinking(true) } as const;
  const archive = (): Promise<boolean> =>
    attempt(store.save("projects", id, { status: "archived" }), t("common.archived"));
  const archiveButton = can("projects.update") && project.status !== "archived" && (
    <ConfirmedButton
      label={t("common.archive")}
      title={t("projects.archiveTitle", { name: project.name })}
      body={t("projects.archiveBody")}
      onPress={archive}
    />
  );
  return (
    <RecordPage
      collection="projects"
      id={id}
      title={project.name}
      action={actions.edit("projects", id)}
      tools={archiveButton}
    >
      <Facts
        facts={[
          [t("fields.code"), project.code],
          [t("fields.status"), t(`projects.statuses.${project.status}`)],
          [t("fields.dates"), formatPeriod(project)],
          [t("fields.description"), project.description],
        ]}
      />
      <AttendanceSummary project={project} />
      <SideBySide>
        <Column gap={5}>
          <RelatedSection
            collection="centers"
            action={can("projects.link") ? link : undefined}
            filter={isIn("id", store.linkedIds("projects", id, "centerIds"))}
            empty={t("projects.noCenters")}
          />
          <RelatedSection
            collection="programs"
            filter={is("projectId", id)}
            action={actions.create("programs", { projectId: id })}
            describe={(programId) => formatPeriod(store.get("programs", programId) ?? {})}
          />
        </Column>
        <RelatedSection
          collection="groups"
          filter={is("projectId", id)}
          action={actions.create("groups", { projectId: id })}
          describe={(groupId) => describeGroupInProject(store, groupId)}
        />
      </SideBySide>
      {linking && <LinkCentersDialog projectId={id} onClose={() => setLinking(false)} />}
    </RecordPage>
  );
}
