import { type ExportFormat, MEDIA_TYPES } from "@rollbook/core/reports/api";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { discardExports, freshExport } from "./export-folder";

const APPLE_TYPES = { zip: "public.zip-archive", xlsx: "org.openxmlformats.spreadsheetml.sheet" };

/** In points. */
const A4 = { short: 595, long: 842 };

export async function handOverFile(name: string, bytes: Uint8Array<ArrayBuffer>, format: ExportFormat): Promise<void> {
  const file = freshExport(name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: MEDIA_TYPES[format], UTI: APPLE_TYPES[format] });
}

/** Streams to disk, so the file's size costs no memory. The share sheet tells its type from its name. */
export async function handOverDownload(name: string, url: string): Promise<void> {
  const file = await File.downloadFileAsync(url, freshExport(name)).catch((error: unknown) => {
    // Android leaves what it had received.
    discardExports();
    throw error;
  });
  await shareAsync(file.uri);
}

export async function handOverText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}

/** Makes a PDF of A4 pages, and opens the share sheet with it. */
export async function handOverPdf(name: string, html: string, { landscape = false, margin = 0 } = {}): Promise<void> {
  const [width, height] = landscape ? [A4.long, A4.short] : [A4.short, A4.long];
  // Only iOS reads these, and it ignores those of the page's own CSS.
  const margins = margin ? { top: margin, bottom: margin, left: margin, right: margin } : undefined;
  const printed = new File((await printToFileAsync({ html, width, height, margins })).uri);
  const file = freshExport(name);
  await printed.move(file);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Closing the dialog without printing rejects on iOS, and is no failure. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
