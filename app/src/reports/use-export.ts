import {
  type ExportFormat,
  exportName,
  fetchExport,
  fetchExportProgress,
  fetchReport,
} from "@rollbook/core/reports/api";
import type { Asked } from "@rollbook/core/reports/queries";
import type { OnlineApi } from "@rollbook/core/sync/online-api";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { pollWhile } from "../data/poll-while";
import { useOnline } from "../data/use-online";
import { attempt } from "../messages/outcomes";
import { handOverFile, handOverPdf } from "../platform/hand-over";
import { PAGE_MARGIN } from "./print-parts";
import { reportHtml } from "./print-report";
import { BREAKDOWNS } from "./reach-tables";

export type Format = ExportFormat | "pdf";

export interface Exporting {
  /** How far the export has got, from 0 to 1. Undefined when none is under way. */
  share: number | undefined;
  start(format: Format, asked: Asked<"printable">): Promise<void>;
}

async function print(online: OnlineApi, asked: Asked<"printable">): Promise<void> {
  const report = await fetchReport(online, "printable", { ...asked, by: asked.by ?? BREAKDOWNS[0] });
  await handOverPdf(exportName(report.attendance, "pdf"), reportHtml(report), { margin: PAGE_MARGIN });
}

async function download(
  online: OnlineApi,
  format: ExportFormat,
  asked: Asked<"printable">,
  onProgress: (share: number) => void,
): Promise<void> {
  const ticket = newId();
  const bytes = await pollWhile(
    fetchExport(online, { ...asked, format, ticket }),
    () => fetchExportProgress(online, ticket),
    ({ share }) => share && onProgress(share),
  );
  onProgress(1);
  await handOverFile(exportName({ from: String(asked.from), to: String(asked.to) }, format), bytes, format);
}

export function useExport(): Exporting {
  const online = useOnline();
  const [share, setShare] = useState<number>();
  return {
    share,
    async start(format, asked) {
      setShare(0);
      await attempt(format === "pdf" ? print(online, asked) : download(online, format, asked, setShare));
      setShare(undefined);
    },
  };
}
