import type { Visible } from "@rollbook/core/records/entities";
import { EVERYTHING, type Where } from "@rollbook/core/records/filter";
import { searcher } from "@rollbook/core/records/search";
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from "react";
import { detailOf, labelOf, listByName } from "../data/labels";
import { useQuery, useStore } from "../data/use-store";
import type { Action } from "../kit/button";
import { Button } from "../kit/button";
import { EmptyState } from "../kit/empty-state";
import { Page } from "../kit/page";
import { type ListColumn, RecordList } from "../kit/record-list";
import { SearchBox } from "../kit/search-box";
import { Cell, Row } from "../kit/stack";
import { Tabs } from "../kit/tabs";
import { useIsWide } from "../kit/theme";
import { space } from "../kit/tokens";
import { formatCount } from "../messages/format";
import { t } from "../messages/i18n";
import type { Listed } from "../navigation/routes";
import { usePending } from "../sync/pending";
import { useRecordActions } from "./use-record-actions";

/** A page opens with these, and finds places for the thousands below them afterwards. */
const FIRST_ROWS = 100;

interface Props<C extends Listed> {
  collection: C;
  /** Those after the name. */
  columns: ListColumn<Visible<C>>[];
  searchLabel?: string;
  /** Further things to do with the whole list. The first is also offered while it is empty. */
  tools?: Action[];
  /** Must be a function of the module. */
  hidden?(row: Visible<C>): boolean;
  /** Tabs that narrow the list. Their filters must be constants. */
  views?: { label: string; filter: Where<C> }[] | undefined;
}

/** A collection as a searchable list, with its empty state and its way to create. */
export function CollectionPage<C extends Listed>(props: Props<C>): ReactNode {
  const { collection, columns, views, hidden, tools = [], searchLabel = t("common.search") } = props;
  const store = useStore();
  const wide = useIsWide();
  const actions = useRecordActions();
  const [view, setView] = useState(0);
  const named = useQuery(listByName<C>, collection, views?.[view]?.filter ?? EVERYTHING);
  const records = useMemo(() => (hidden ? named.filter((row) => !hidden(row)) : named), [named, hidden]);
  const [query, setQuery] = useState("");
  const search = useMemo(
    () => searcher(records, (row) => `${labelOf(store, collection, row)} ${detailOf(store, collection, row) ?? ""}`),
    [store, collection, records],
  );
  const found = search(query);
  // Folding 20,000 names takes a moment, which is better spent now than at the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => search("a"), 200);
    return () => clearTimeout(timer);
  }, [search]);
  const opened = useDeferredValue(true, false);
  const section: Listed = collection;
  const create = actions.create(collection);

  if (records.length === 0 && (!views || store.list(collection).length === 0)) {
    return (
      <Page title={t(`${section}.title`)}>
        <EmptyState icon={section} title={t(create ? `${section}.emptyCreate` : `${section}.empty`)} action={create}>
          {tools[0] && <Button kind="quiet" {...tools[0]} />}
        </EmptyState>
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
      <Row wrap style={{ columnGap: space(2) }}>
        <Cell minWidth={300}>
          <SearchBox label={searchLabel} value={query} onChange={setQuery} />
        </Cell>
        {tools.map((tool) => (
          <Button key={tool.label} kind="quiet" {...tool} />
        ))}
      </Row>
      {views && <Tabs labels={views.map(({ label }) => label)} current={view} onChange={setView} />}
      {found.length === 0 ? (
        <EmptyState icon="search" title={t(query ? "common.noMatch" : "common.noneHere")} />
      ) : (
        <RecordList
          subject={`${view} ${query}`}
          items={opened ? found : found.slice(0, FIRST_ROWS)}
          columns={[name, ...columns]}
          useStatus={usePending}
          onOpen={({ id }) => actions.open(collection, id)?.()}
        />
      )}
    </Page>
  );
}
