import type { Visible } from "@rollbook/core/records/entities";
import { searcher } from "@rollbook/core/records/search";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { detailOf, labelOf, listByName } from "../data/labels";
import { useQuery, useStore } from "../data/use-store";
import { Button } from "../kit/button";
import { EmptyState } from "../kit/empty-state";
import { Page } from "../kit/page";
import { type ListColumn, RecordList } from "../kit/record-list";
import { SearchBox } from "../kit/search-box";
import { useIsWide } from "../kit/theme";
import { formatCount } from "../messages/format";
import { t } from "../messages/i18n";
import type { Screened } from "../navigation/routes";
import { useRecordActions } from "./use-record-actions";

interface Props<C extends Screened> {
  collection: C;
  /** Those after the name. */
  columns: ListColumn<Visible<C>>[];
  searchLabel?: string;
}

/** A collection as a searchable list, with its empty state and its way to create. */
export function CollectionPage<C extends Exclude<Screened, "sessions" | "activities">>(props: Props<C>): ReactNode {
  const { collection, columns, searchLabel = t("common.search") } = props;
  const store = useStore();
  const wide = useIsWide();
  const actions = useRecordActions();
  const records = useQuery(listByName<C>, collection);
  const [query, setQuery] = useState("");
  const search = useMemo(
    () => searcher(records, (row) => `${labelOf(store, collection, row)} ${detailOf(store, collection, row) ?? ""}`),
    [store, collection, records],
  );
  const found = search(useDeferredValue(query));
  const section: Exclude<Screened, "sessions" | "activities"> = collection;
  const create = actions.create(collection);

  if (records.length === 0) {
    return (
      <Page title={t(`${section}.title`)}>
        <EmptyState icon={section} title={t(create ? `${section}.emptyCreate` : `${section}.empty`)} action={create} />
      </Page>
    );
  }
  const name: ListColumn<Visible<C>> = {
    title: t("fields.name"),
    text: (row) => labelOf(store, collection, row),
    share: 1.6,
  };
  return (
    <Page
      fixed
      title={t(`${section}.title`)}
      subtitle={t("common.total", { total: formatCount(records.length) })}
      action={wide ? create : undefined}
      footer={!wide && create && <Button kind="primary" {...create} />}
    >
      <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      {found.length === 0 ? (
        <EmptyState icon="search" title={t("common.noMatch")} />
      ) : (
        <RecordList items={found} columns={[name, ...columns]} onOpen={({ id }) => actions.open(collection, id)?.()} />
      )}
    </Page>
  );
}
