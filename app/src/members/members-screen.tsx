import type { Member } from "@rollbook/core/records/entities";
import { searcher } from "@rollbook/core/records/search";
import { type ReactNode, useState } from "react";
import { NoAnswer } from "../data/no-answer";
import { useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { EmptyState } from "../kit/empty-state";
import { Page } from "../kit/page";
import { type ListColumn, RecordList } from "../kit/record-list";
import { SearchBox } from "../kit/search-box";
import { useIsWide } from "../kit/theme";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { usePending } from "../sync/pending";
import { describeScope } from "./describe-scope";
import { memberName, useMembers } from "./use-members";

export function MembersScreen(): ReactNode {
  const navigator = useNavigator();
  const store = useStore();
  const wide = useIsWide();
  const answer = useMembers();
  const [query, setQuery] = useState("");
  const found = searcher(answer.result ?? [], ({ displayName, email }) => `${displayName} ${email}`)(query);
  const invite = { icon: "add", label: t("members.new"), onPress: () => navigator.push("members.new") } as const;
  const columns: ListColumn<Member>[] = [
    { title: t("fields.name"), text: memberName, share: 1.6 },
    { title: t("accounts.signInName"), text: ({ email }) => email, share: 1.8, wideOnly: true },
    { title: t("fields.role"), text: ({ role }) => t(`roles.${role}`) },
    { title: t("members.scope"), text: (member) => describeScope(store, member), share: 1.6, wideOnly: true },
    { title: t("fields.status"), text: ({ status }) => t(`members.statuses.${status}`), share: 0.7 },
  ];
  return (
    <Page
      fixed
      title={t("members.title")}
      action={wide ? invite : undefined}
      footer={!wide && <Button kind="primary" {...invite} />}
    >
      {answer.result ? (
        <SearchBox label={t("common.search")} value={query} onChange={setQuery} />
      ) : (
        <NoAnswer answer={answer} offline={t("members.needsConnection")} />
      )}
      {answer.result && found.length === 0 && <EmptyState icon="search" title={t("common.noMatch")} />}
      {found.length > 0 && (
        <RecordList
          useStatus={usePending}
          subject={query}
          items={found}
          columns={columns}
          onOpen={({ id }) => navigator.push("members.show", { id })}
        />
      )}
    </Page>
  );
}
