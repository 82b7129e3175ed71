import { compact } from "es-toolkit/array";
import type { CommandName } from "../commands/registry";
import { joinedId } from "../records/entities";
import type { StaffSheetInput } from "../staff/attendance";

interface Write {
  name: string;
  input: unknown;
}

interface Aim {
  id?: string;
  sessionId?: string;
  updateOnly?: boolean;
  values?: { beneficiaryId?: string; beneficiaryIds?: string[]; copyId?: string };
}

const SHEETS: CommandName[] = ["attendance.save", "attendance.registerWalkIn", "staffAttendance.save"];

export function isSheet(name: string): boolean {
  return SHEETS.includes(name as CommandName);
}

export function staffSheetId(centerId: string, date: string): string {
  return joinedId(centerId, date);
}

function aimsOf({ name, input }: Write): Aim[] {
  return name === "records.saveBatch" ? (input as { records: Aim[] }).records : [input as Aim];
}

/** The records that a write is aimed at. A sheet's is its session, and an enrollment's or a move's also its people. */
export function targetsOf(write: Write): string[] {
  if (write.name === "staffAttendance.save") {
    const { centerId, date } = write.input as StaffSheetInput;
    return [staffSheetId(centerId, date)];
  }
  return compact(
    aimsOf(write).flatMap(({ id, sessionId, values = {} }) =>
      [id, sessionId, values.copyId, values.beneficiaryId].concat(values.beneficiaryIds),
    ),
  );
}

/** The records that a save would create, as far as its input tells. */
export function savedAsNew(write: Write): string[] {
  return /\.(save|register)/.test(write.name)
    ? compact(aimsOf(write).map(({ id, updateOnly }) => !updateOnly && id))
    : [];
}

export function mentionsAny(input: unknown, ids: string[]): boolean {
  if (ids.length === 0) return false;
  const text = JSON.stringify(input);
  return ids.some((id) => text.includes(id));
}
