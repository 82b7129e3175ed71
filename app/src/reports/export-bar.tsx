import { type ReactNode, useState } from "react";
import { Button } from "../kit/button";
import { CheckField } from "../kit/check-field";
import { Dialog } from "../kit/dialog";
import { ProgressBar } from "../kit/progress-bar";
import { Row } from "../kit/stack";
import { useIsWide } from "../kit/theme";
import { t } from "../messages/i18n";
import { useSetParams } from "./parts";
import type { ReportParams } from "./routes";
import type { Exporting, Format } from "./use-export";

/** `asked` is undefined while the screen's figures are not yet those of its filters. */
export function ExportBar({
  params,
  asked,
  share,
  start,
}: Exporting & { params: ReportParams; asked: ReportParams | undefined }): ReactNode {
  const wide = useIsWide();
  const setParams = useSetParams();
  const [choosing, setChoosing] = useState(false);
  if (share !== undefined) {
    const label = t(share > 0 ? "reports.export.sending" : "reports.export.preparing");
    return (
      <ProgressBar label={label} share={share} valueText={t("reports.percent", { rate: Math.floor(share * 100) })} />
    );
  }

  const button = (format: Format, label: string = t(`reports.export.${format}`)): ReactNode => (
    <Button
      kind={format === "zip" && !choosing ? "primary" : "secondary"}
      icon={format === "pdf" ? "print" : "export"}
      label={label}
      disabled={!asked}
      grow={!wide}
      onPress={() => {
        setChoosing(false);
        if (asked) void start(format, asked);
      }}
    />
  );
  const withoutNames = (
    <CheckField
      label={t("reports.export.withoutNames")}
      hint={choosing ? t("reports.export.withoutNamesHint") : undefined}
      value={params.names === "without"}
      onChange={(checked) => setParams({ names: checked ? "without" : undefined, page: params.page })}
    />
  );
  if (wide)
    return (
      <Row gap={2}>
        <Row grow>{withoutNames}</Row>
        {button("pdf")}
        {button("xlsx")}
        {button("zip")}
      </Row>
    );
  return (
    <Row wrap gap={2} style={{ justifyContent: "center" }}>
      <Button kind="quiet" label={t("reports.export.more")} onPress={() => setChoosing(true)} />
      {button("zip", params.names === "without" ? t("reports.export.zipWithoutNames") : undefined)}
      {choosing && (
        <Dialog title={t("reports.export.zip")} onClose={() => setChoosing(false)}>
          {withoutNames}
          {button("pdf")}
          {button("xlsx")}
          {button("zip", t("reports.export.csvFiles"))}
        </Dialog>
      )}
    </Row>
  );
}
