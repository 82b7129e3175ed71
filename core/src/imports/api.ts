import { type } from "../records/schema";
import { MEDIA_TYPES } from "../reports/api";
import type { RosterField, RosterKind } from "../rosters/fields";
import type { Message, RowErrorCode } from "../rosters/messages";
import type { Roster } from "../rosters/roster";
import type { Request } from "../sync/api-client";
import type { OnlineApi } from "../sync/online-api";
import type { ImportErrorCode, ImportOptions } from "./options";

export interface ImportCounts {
  added: number;
  updated: number;
  unchanged: number;
  /** Likely duplicates that are left out. */
  duplicates: number;
  /** Rows with a problem. */
  refused: number;
  newGroups: number;
}

export interface ImportProblem extends Message<RowErrorCode | ImportErrorCode> {
  row: number;
  column: string;
  field: RosterField | null;
}

export interface NamedPerson {
  name: string;
  birthDate?: string | null | undefined;
  code?: string | null | undefined;
}

export interface ImportPreview extends Pick<Roster, "refusal" | "sheets" | "sheet" | "columns" | "questions"> {
  counts: ImportCounts;
  /** Each list holds only its first entries. */
  sample: (NamedPerson & { row: number; details: string[] })[];
  problems: ImportProblem[];
  duplicates: { row: number; person: NamedPerson; other: NamedPerson; otherRow?: number; imported: boolean }[];
  unknownGroups: string[];
  /** How many of the people to be added need the importer's attestation. */
  withoutConsent: number;
}

export interface ImportRecord {
  id: string;
  kind: RosterKind;
  author: string;
  at: string;
  counts: ImportCounts;
  attestedConsent: boolean;
  /** `kept` counts the people who stayed, because something has happened to them since. */
  undone: { at: string; kept: number } | null;
}

export const previewFrame = type({
  columns: "object[]",
  questions: "object[]",
  counts: "object",
  problems: "object[]",
});
export const importFrame = type({ id: "string", counts: "object" });
export const progressFrame = type({ fraction: "number | null" });

const workbook = { frame: type.instanceOf(Uint8Array), binary: MEDIA_TYPES.xlsx };

export interface Upload {
  file: Uint8Array<ArrayBuffer>;
  options: ImportOptions;
}

function sending({ file, options }: Upload): Pick<Request, "upload" | "query" | "unhurried"> {
  return { upload: file, query: { options: JSON.stringify(options) }, unhurried: true };
}

export function previewImport(online: OnlineApi, upload: Upload): Promise<ImportPreview> {
  return online.call({ method: "POST", path: "/imports/preview", ...sending(upload), frame: previewFrame });
}

export function fetchBadRows(online: OnlineApi, upload: Upload): Promise<Uint8Array<ArrayBuffer>> {
  return online.call({ method: "POST", path: "/imports/bad-rows", ...sending(upload), ...workbook });
}

/** Sending the same id again imports nothing more. */
export function runImport(online: OnlineApi, id: string, upload: Upload): Promise<ImportRecord> {
  return online.call({ method: "PUT", path: `/imports/${id}`, ...sending(upload), frame: importFrame });
}

export function fetchImportProgress(online: OnlineApi, id: string): Promise<{ fraction: number | null }> {
  return online.call({ path: `/imports/${id}/progress`, frame: progressFrame, unhurried: true });
}

export function undoImport(online: OnlineApi, id: string): Promise<ImportRecord> {
  return online.call({ method: "POST", path: `/imports/${id}/undo`, body: {}, frame: importFrame, unhurried: true });
}

export function fetchImports(online: OnlineApi): Promise<{ items: ImportRecord[] }> {
  return online.call({ path: "/imports", frame: type({ items: importFrame.array() }) });
}

export function fetchList(
  online: OnlineApi,
  kind: RosterKind,
  what: "list" | "template",
): Promise<Uint8Array<ArrayBuffer>> {
  return online.call({ path: `/spreadsheets/${kind}${what === "template" ? "/template" : ""}`, ...workbook });
}
