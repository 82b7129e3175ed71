import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import { Refusal } from "../refusal";
import type { Sheet, SheetRow } from "./sheet";

const ZIP_SIGNATURE = "504b0304";
const OFFICE_SIGNATURE = "d0cf11e0";

/** The sheets that hold anything. The content decides the format, since a file's name often lies. */
export async function openFile(file: Uint8Array, rateAsTable: (rows: SheetRow[]) => number): Promise<Sheet[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  if (bytes.length === 0) throw new Refusal("empty-file");
  if (bytes.length > ROSTER_LIMITS.bytes) throw new Refusal("file-too-large");
  const signature = bytes.toString("hex", 0, 4);
  // Excel keeps an encrypted .xlsx in the same container as an .xls.
  if (signature === OFFICE_SIGNATURE)
    throw new Refusal(bytes.includes("EncryptedPackage", 0, "utf16le") ? "password-protected" : "old-excel");

  const sheets =
    signature === ZIP_SIGNATURE
      ? await (await import("./workbook")).readWorkbook(bytes)
      : [(await import("./csv")).readCsv(bytes, rateAsTable)];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal("empty-file");
  return filled;
}
