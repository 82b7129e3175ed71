import type { ImportRecord } from "@rollbook/core/imports/api";
import { fetchBadRows, fetchImportProgress, runImport } from "@rollbook/core/imports/api";
import type { ImportOptions } from "@rollbook/core/imports/options";
import { invalid } from "@rollbook/core/problems/problem";
import type { RosterAnswers } from "@rollbook/core/rosters/answers";
import { withAnswer } from "@rollbook/core/rosters/answers";
import type { RosterKind } from "@rollbook/core/rosters/fields";
import type { ReactNode } from "react";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { NoAnswer } from "../data/no-answer";
import { pollWhile } from "../data/poll-while";
import { useOnline } from "../data/use-online";
import { useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { useForm } from "../forms/use-form";
import { Banner } from "../kit/banner";
import { CheckField } from "../kit/check-field";
import { ProgressBar } from "../kit/progress-bar";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { handOverFile } from "../platform/hand-over";
import type { PickedFile } from "../platform/pick-file";
import { ColumnsSection, Questions } from "./columns-section";
import { ImportSettings } from "./import-settings";
import { CountBadges, DuplicatesSection, ProblemsSection, SampleSection } from "./preview-sections";
import { usePreview } from "./use-preview";
import { sayMessage } from "./wording";

interface Props {
  kind: RosterKind;
  file: PickedFile;
  /** `badRows` is a workbook of the rows that were left out, if there are any. */
  onImported(record: ImportRecord, badRows: Uint8Array<ArrayBuffer> | undefined): void;
  onCancel(): void;
}

/** Everything between choosing a file and importing it. Nothing is stored until the last button. */
export function ImportReview({ kind, file, onImported, onCancel }: Props): ReactNode {
  const online = useOnline();
  const store = useStore();
  // The same id again imports nothing more, so a retry after a lost reply is safe.
  const [id] = useState(() => newId());
  const [options, setOptions] = useState<ImportOptions>(
    kind === "staff" ? { kind, jobRole: t("roles.teacher") } : { kind },
  );
  const [progress, setProgress] = useState<number>();
  const form = useForm<{ attestsConsent: boolean | null | undefined }>({ defaults: () => ({ attestsConsent: false }) });
  const upload = { file: file.bytes, options };
  const answer = usePreview(upload);
  const { preview, loading } = answer;
  const change = (changes: object): void => setOptions({ ...options, ...changes });
  const onAnswer = (given: RosterAnswers): void =>
    change({ answers: withAnswer(options.answers ?? {}, given), importAnyway: undefined });

  const ready = preview && !preview.refusal && preview.questions.length === 0 ? preview : undefined;
  const count = ready ? ready.counts.added + ready.counts.updated : 0;
  const save = async (): Promise<void> => {
    if (ready?.withoutConsent && !form.values.attestsConsent) throw invalid("attestsConsent", "attestation-required");
    setProgress(0);
    try {
      // Fetched first: afterwards, every imported row would look like a duplicate of itself.
      const badRows =
        ready && ready.counts.refused + ready.counts.duplicates > 0 ? await fetchBadRows(online, upload) : undefined;
      const record = await pollWhile(
        runImport(online, id, { ...upload, options: { ...options, attestsConsent: !!form.values.attestsConsent } }),
        () => fetchImportProgress(online, id),
        ({ fraction }) => fraction && setProgress(fraction),
      );
      void store.sync();
      onImported(record, badRows);
    } finally {
      setProgress(undefined);
    }
  };
  const download = {
    icon: "export",
    label: t("imports.download"),
    onPress: () => attempt(fetchBadRows(online, upload).then(handOverBadRows)),
  } as const;
  return (
    <FormPage
      title={t(`imports.titles.${kind}`)}
      form={form}
      idle={loading || count === 0}
      submit={{ label: t("imports.confirm", { count }), onPress: () => form.submit(save) }}
      aboveButtons={
        progress !== undefined ? (
          <ProgressBar
            label={t("imports.importing")}
            share={progress}
            valueText={t("reports.percent", { rate: Math.floor(progress * 100) })}
          />
        ) : (
          ready && <CountBadges counts={ready.counts} />
        )
      }
    >
      <Banner
        tone={loading ? "info" : "muted"}
        icon={loading ? "syncing" : "spreadsheet"}
        label={loading ? t("imports.reading", { name: file.name }) : file.name}
        action={{ label: t("imports.otherFile"), onPress: onCancel }}
      />
      {!preview && !loading && <NoAnswer answer={answer} offline={t("imports.needsConnection")} />}
      {preview?.refusal && <Banner tone="danger" icon="alert" label={sayMessage("refusals", preview.refusal)} />}
      {preview && !loading && <Questions preview={preview} onAnswer={onAnswer} />}
      {preview && preview.columns.length > 0 && <ColumnsSection kind={kind} preview={preview} onAnswer={onAnswer} />}
      {ready && (
        <>
          <ImportSettings options={options} preview={ready} onChange={change} />
          <ProblemsSection preview={ready} download={download} />
          <DuplicatesSection
            preview={ready}
            importAnyway={options.importAnyway}
            onChange={(importAnyway) => change({ importAnyway })}
          />
          <SampleSection preview={ready} />
          {ready.withoutConsent > 0 && (
            <CheckField
              {...form.field("attestsConsent", t("imports.attest", { count: ready.withoutConsent }))}
              hint={t("imports.attestHint")}
            />
          )}
        </>
      )}
    </FormPage>
  );
}

export function handOverBadRows(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  return handOverFile("rows-to-fix.xlsx", bytes, "xlsx");
}
