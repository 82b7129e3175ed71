import type { AnyRow, EntityName } from "../records/entities";
import { is } from "../records/filter";
import type { MemoryTables } from "../store/memory-tables";
import type { QueuedWrite } from "./queued-write";

interface Input {
  id?: string;
  sessionId?: string;
  collection?: string;
  values?: { endReason?: string | null };
  records?: { id?: string; note?: string | null }[];
}

/** Whether an applied write holds personal data that the device's own rows no longer show. */
export function hasOutstayed({ name, input }: QueuedWrite, tables: MemoryTables): boolean {
  const { id, sessionId, collection, values, records = [] } = input as Input;
  const find = (entity: EntityName, rowId = ""): AnyRow | undefined => tables.select(entity, is("id", rowId))[0];
  const lacksDetails = (personId: string | undefined): boolean => {
    const person = find("beneficiaries", personId);
    return person?.notes === undefined || person.deleted === true;
  };
  switch (name) {
    case "beneficiaries.save":
    case "beneficiaries.setPhoto":
      return lacksDetails(id);
    case "records.saveBatch":
      return collection === "beneficiaries" && records.some((record) => lacksDetails(record.id));
    case "attendance.registerWalkIn":
      return find("beneficiaries", id)?.deleted !== false;
    case "followUps.save":
      return !find("followUps", id);
    case "enrollments.save":
      return !!values?.endReason && !find("enrollments", id);
    case "groups.movePeople":
    case "groups.releasePeople":
      return !!values?.endReason && !find("groups", id);
    case "attendance.save":
      return records.some(({ note }) => note) && !find("sessions", sessionId);
    default:
      return false;
  }
}
