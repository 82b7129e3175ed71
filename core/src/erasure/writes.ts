import { compact, difference } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { CommandName } from "../commands/registry";

interface Write {
  name: string;
  input: unknown;
}

/** The part of a write that is about one record. */
interface Part {
  id?: string;
  beneficiaryId?: string;
  note?: string | null;
  values?: { beneficiaryId?: string; beneficiaryIds?: string[] };
}

type Input = Part & { collection?: string; records: Part[] };

const OF_ONE: string[] = [
  "beneficiaries.save",
  "beneficiaries.setPhoto",
  "attendance.registerWalkIn",
  "enrollments.save",
  "followUps.save",
] satisfies CommandName[];
const OF_SEVERAL: string[] = ["groups.movePeople", "groups.releasePeople"] satisfies CommandName[];

function idsIn({ id, values }: Part): string[] {
  return compact([id, values?.beneficiaryId]);
}

/** The people, enrollments and follow-ups of which a write says something personal. */
export function describedBy({ name, input }: Write): string[] {
  const { records, collection, values } = input as Input;
  if (name === "attendance.save") return compact(records.map(({ note, beneficiaryId }) => note && beneficiaryId));
  if (name === "records.saveBatch") return OF_ONE.includes(`${collection}.save`) ? records.flatMap(idsIn) : [];
  if (OF_SEVERAL.includes(name)) return Array.isArray(values?.beneficiaryIds) ? values.beneficiaryIds : [];
  return OF_ONE.includes(name) ? idsIn(input as Part) : [];
}

/** A write's input without what it says of the erased. Undefined if that was all of it. */
export function withoutErased(write: Write, erasedIds: string[]): unknown {
  const isErased = (id = ""): boolean => erasedIds.includes(id);
  const input = write.input as Input;
  const described = describedBy(write);
  if (!described.some(isErased)) return input;
  if (write.name === "attendance.save")
    return {
      ...input,
      records: input.records.map((mark) => (isErased(mark.beneficiaryId) ? omit(mark, ["note"]) : mark)),
    };
  if (write.name === "records.saveBatch") {
    const records = input.records.filter((record) => !idsIn(record).some(isErased));
    return records.length > 0 ? { ...input, records } : undefined;
  }
  const beneficiaryIds = OF_SEVERAL.includes(write.name) ? difference(described, erasedIds) : [];
  return beneficiaryIds.length > 0 ? { ...input, values: { ...input.values, beneficiaryIds } } : undefined;
}
