import { is } from "@rollbook/core/records/filter";
import type { ReactNode } from "react";
import { nameOf } from "../data/labels";
import { useRecord, useStore } from "../data/use-store";
import { Facts } from "../kit/facts";
import { formatPeriod } from "../messages/format";
import { t } from "../messages/i18n";
import { useParams } from "../navigation/routes";
import { CollectionPage } from "../records/collection-page";
import { MissingRecord } from "../records/missing-record";
import { RecordPage } from "../records/record-page";
import { RelatedSection } from "../records/related-section";
import { useRecordActions } from "../records/use-record-actions";

export function ProgramsScreen(): ReactNode {
  const store = useStore();
  return (
    <CollectionPage
      collection="programs"
      columns={[
        { title: t("fields.projectId"), text: ({ projectId }) => nameOf(store, "projects", projectId), share: 1.4 },
        { title: t("fields.dates"), text: formatPeriod, share: 1.4, wideOnly: true },
      ]}
    />
  );
}

export function ProgramScreen(): ReactNode {
  const { id } = useParams();
  const actions = useRecordActions();
  const program = useRecord("programs", id);
  if (!program) return <MissingRecord />;
  return (
    <RecordPage
      collection="programs"
      id={id}
      title={program.name}
      subtitle={program.archived ? t("common.archived") : undefined}
      action={actions.edit("programs", id)}
    >
      <Facts
        facts={[
          actions.fact(t("fields.projectId"), "projects", program.projectId),
          [t("fields.dates"), formatPeriod(program)],
        ]}
      />
      <RelatedSection
        collection="activities"
        filter={is("programId", id)}
        action={actions.create("activities", { programId: id })}
      />
    </RecordPage>
  );
}
