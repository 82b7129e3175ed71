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
import { useOnline } from "../data/use-online";
import { attempt } from "../messages/outcomes";
import { handOverFile, handOverPdf } from "../platform/hand-over";
import { PAGE_MARGIN } from "./print-parts";
import { reportHtml } from "./print-report";
import { BREAKDOWNS } from "./reach-tables";

const POLL_MS = 500;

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
  let timer: ReturnType<typeof setTimeout> | undefined;
  const poll = async (): Promise<void> => {
    // A poll that fails changes nothing: if the connection has gone, the download says so.
    const progress = await fetchExportProgress(online, ticket).catch(() => undefined);
    if (!timer) return;
    if (progress?.share) onProgress(progress.share);
    timer = setTimeout(poll, POLL_MS);
  };
  timer = setTimeout(poll, POLL_MS);
  const bytes = await fetchExport(online, { ...asked, format, ticket }).finally(() => {
    clearTimeout(timer);
    timer = undefined;
  });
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
