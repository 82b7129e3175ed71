import { PAGE_SIZE } from "@rollbook/core/reports/lists";
import type { ReactNode } from "react";
import { BarChart } from "../kit/bar-chart";
import type { Chart } from "../kit/bar-layout";
import { IconButton } from "../kit/button";
import { Card } from "../kit/card";
import { ChoiceField } from "../kit/choice-field";
import { FigureTable } from "../kit/figure-table";
import { Column, Row } from "../kit/stack";
import type { Table } from "../kit/table-layout";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";
import { type Link, useOpenLink } from "./links";

export function Nothing({ text }: { text: string }): ReactNode {
  return (
    <Card padded>
      <Text ink="muted">{text}</Text>
    </Card>
  );
}

export function ChartCard({ chart, empty = t("reports.empty") }: { chart: Chart; empty?: string }): ReactNode {
  if (chart.bars.length === 0) return <Nothing text={empty} />;
  return (
    <Card padded>
      <BarChart {...chart} />
    </Card>
  );
}

export function LinkedTable({ table, first }: { table: Table<Link>; first?: number }): ReactNode {
  return <FigureTable table={table} first={first} onOpen={useOpenLink()} />;
}

/** Sets some of the screen's parameters. Any change but a turn of the page leads back to the first page. */
export function useSetParams(): (changes: Record<string, string | undefined>) => void {
  const navigator = useNavigator();
  return (changes) => navigator.setParams({ page: undefined, ...changes });
}

interface ChoiceProps<Choice> {
  param: string;
  label: string;
  value: string | undefined;
  choices: readonly Choice[];
  labelOf(choice: Choice): string;
  alsoSet?: Record<string, undefined>;
}

/** A choice that is kept in the URL. */
export function ParamChoice<Choice extends string>({
  param,
  value,
  alsoSet,
  ...field
}: ChoiceProps<Choice>): ReactNode {
  const setParams = useSetParams();
  return (
    <ChoiceField
      {...field}
      value={value as Choice}
      onChange={(choice) => setParams({ ...alsoSet, [param]: choice ?? undefined })}
    />
  );
}

/** The pages are turned above the rows, where the next page then starts. */
export function PagedTable({
  table,
  list: { page, total },
}: {
  table: Table<Link>;
  list: { page: number; total: number };
}): ReactNode {
  const setParams = useSetParams();
  const [first, last] = [(page - 1) * PAGE_SIZE + 1, Math.min(page * PAGE_SIZE, total)];
  const turnTo = (next: number) => () => setParams({ page: String(next) });
  return (
    <Column gap={1}>
      <Row>
        <Text variant="small" ink="muted" role="status" style={{ flex: 1 }}>
          {t("reports.shownRows", { first: Math.min(first, total), last, total })}
        </Text>
        {page > 1 && <IconButton icon="previous" label={t("reports.previousPage")} onPress={turnTo(page - 1)} />}
        {last < total && <IconButton icon="next" label={t("reports.nextPage")} onPress={turnTo(page + 1)} />}
      </Row>
      <LinkedTable table={table} first={PAGE_SIZE} />
    </Column>
  );
}
