import type { ImportRecord } from "@rollbook/core/imports/api";
import { fetchList } from "@rollbook/core/imports/api";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import type { ReactNode } from "react";
import { useState } from "react";
import { useOnline } from "../data/use-online";
import { useToday } from "../data/use-store";
import { Banner } from "../kit/banner";
import { Button } from "../kit/button";
import { RowsCard } from "../kit/card";
import { Icon } from "../kit/icon";
import { ListRow } from "../kit/list-row";
import { Page } from "../kit/page";
import { Text } from "../kit/text";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { handOverFile } from "../platform/hand-over";
import type { PickedFile } from "../platform/pick-file";
import { pickFile } from "../platform/pick-file";
import { handOverBadRows, ImportReview } from "./import-review";
import { RecentImports } from "./recent-imports";
import { describeCounts } from "./wording";

function Spreadsheets({ kind }: { kind: RosterKind }): ReactNode {
  const online = useOnline();
  const today = useToday();
  const [file, setFile] = useState<PickedFile>();
  const [done, setDone] = useState<{ record: ImportRecord; badRows: Uint8Array<ArrayBuffer> | undefined }>();
  const [fetching, setFetching] = useState(false);
  if (file) {
    const finish = (record: ImportRecord, badRows: Uint8Array<ArrayBuffer> | undefined): void => {
      setDone({ record, badRows });
      setFile(undefined);
    };
    return <ImportReview kind={kind} file={file} onImported={finish} onCancel={() => setFile(undefined)} />;
  }

  const choose = (): Promise<boolean> => attempt(pickFile(ROSTER_LIMITS.bytes).then(setFile));
  const fetchAs = (what: "list" | "template") => async (): Promise<void> => {
    setFetching(true);
    await attempt(
      fetchList(online, kind, what).then((bytes) =>
        handOverFile(`${kind}-${what === "list" ? today : what}.xlsx`, bytes, "xlsx"),
      ),
    );
    setFetching(false);
  };
  const { record, badRows } = done ?? {};
  return (
    <Page
      narrow
      title={t(`imports.titles.${kind}`)}
      footer={<Button kind="primary" icon="import" label={t("imports.choose")} onPress={choose} />}
    >
      {record && (
        <Banner tone="accent" icon="done" label={t("imports.done", { counts: describeCounts(record.counts) })} />
      )}
      {record && badRows && (
        <Banner
          tone="warning"
          icon="alert"
          label={t("imports.rowsLeftOut", { count: record.counts.refused + record.counts.duplicates })}
          action={{ label: t("imports.download"), onPress: () => attempt(handOverBadRows(badRows)) }}
        />
      )}
      <Text>{t("imports.introduction")}</Text>
      <RowsCard>
        <ListRow
          leading={<Icon name="spreadsheet" ink="accent" />}
          title={t("imports.template")}
          subtitle={t("imports.templateNote")}
          onPress={fetchAs("template")}
        />
        <ListRow
          leading={<Icon name="export" ink="accent" />}
          title={t("imports.export")}
          subtitle={t("imports.exportNote")}
          onPress={fetchAs("list")}
        />
      </RowsCard>
      {fetching && <Banner tone="info" icon="syncing" label={t("imports.preparing")} />}
      <RecentImports kind={kind} onUndone={() => setDone(undefined)} />
    </Page>
  );
}

export function ImportBeneficiariesScreen(): ReactNode {
  return <Spreadsheets kind="beneficiaries" />;
}

export function ImportStaffScreen(): ReactNode {
  return <Spreadsheets kind="staff" />;
}
