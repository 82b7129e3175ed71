import { type AuditFilters, TOPICS } from "@rollbook/core/audit/topics";
import { exportAudit } from "@rollbook/core/exports/api";
import { fetchAudit } from "@rollbook/core/history/api";
import type { ReactNode } from "react";
import { useOnline } from "../data/use-online";
import { EntryPages } from "../history/entry-pages";
import { Banner } from "../kit/banner";
import { CalendarField } from "../kit/calendar-field";
import { RowsCard } from "../kit/card";
import type { FieldProps } from "../kit/field-frame";
import { Page } from "../kit/page";
import { PickerField } from "../kit/picker-field";
import { Cell, Row } from "../kit/stack";
import { memberName, useMembers } from "../members/use-members";
import { t } from "../messages/i18n";
import { useNavigator, useParams } from "../navigation/routes";
import { useDownload } from "../organizations/use-download";
import { EventRow } from "./event-row";

export function AuditScreen(): ReactNode {
  const navigator = useNavigator();
  const online = useOnline();
  const download = useDownload();
  const members = useMembers().result ?? [];
  const { topic, userId, from, to } = useParams<AuditFilters>();
  const filters = { topic, userId, from, to };
  const filter = (name: keyof AuditFilters, label: string): FieldProps<string | null | undefined> => ({
    label,
    value: filters[name],
    onChange: (value) => navigator.setParams({ [name]: value ?? undefined }),
  });
  const topics = TOPICS.map((id) => ({ id, label: t(`audit.topics.${id}`) }));
  const authors = members.flatMap((member) =>
    member.userId ? { id: member.userId, label: memberName(member), detail: member.email } : [],
  );
  return (
    <Page
      title={t("audit.title")}
      action={{
        icon: "export",
        label: t("audit.export"),
        onPress: () => download.busy || download.start(exportAudit(online, filters)),
      }}
    >
      {download.busy && <Banner tone="info" icon="export" label={t("exportAll.busy")} />}
      <Row wrap gap={3}>
        <Cell minWidth={150}>
          <PickerField {...filter("topic", t("audit.topic"))} options={topics} noneLabel={t("common.all")} />
        </Cell>
        <Cell minWidth={150}>
          <PickerField {...filter("userId", t("audit.member"))} options={authors} noneLabel={t("audit.everyone")} />
        </Cell>
        <Cell minWidth={150}>
          <CalendarField mode="date" {...filter("from", t("fields.from"))} optional />
        </Cell>
        <Cell minWidth={150}>
          <CalendarField mode="date" {...filter("to", t("fields.to"))} optional />
        </Cell>
      </Row>
      <EntryPages
        key={JSON.stringify(filters)}
        ask={fetchAudit}
        question={filters}
        offline={t("audit.needsConnection")}
        empty={t("audit.empty")}
        show={(entries) => (
          <RowsCard>
            {entries.map((entry) => (
              <EventRow key={entry.id} entry={entry} members={members} />
            ))}
          </RowsCard>
        )}
      />
    </Page>
  );
}
