import type { ReactNode } from "react";
import { EmptyState } from "../kit/empty-state";
import { Page } from "../kit/page";
import { t } from "../messages/i18n";

export function MissingRecord(): ReactNode {
  return (
    <Page title={t("common.notFound")}>
      <EmptyState icon="search" title={t("problems.not-found")} />
    </Page>
  );
}
