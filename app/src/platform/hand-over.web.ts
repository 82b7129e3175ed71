import { type ExportFormat, MEDIA_TYPES } from "@rollbook/core/reports/api";

/** The browser needs a moment to start on a download or a print before its source may go. */
const RELEASE_MS = 60_000;

export async function handOverDownload(name: string, url: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
}

export async function handOverFile(name: string, bytes: Uint8Array<ArrayBuffer>, format: ExportFormat): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: MEDIA_TYPES[format] }));
  await handOverDownload(name, href);
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}

export async function handOverText(message: string): Promise<"shared" | "copied"> {
  await navigator.clipboard.writeText(message);
  return "copied";
}

export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, ariaHidden: "true" });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
  setTimeout(() => frame.remove(), RELEASE_MS);
}

/** A browser makes the PDF in its print dialog, and takes the name and the paper from the page. */
export function handOverPdf(
  _name: string,
  html: string,
  _options?: { landscape?: boolean; margin?: number },
): Promise<void> {
  return printPage(html);
}
