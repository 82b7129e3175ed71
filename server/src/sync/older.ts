import { daysBetween } from "@rollbook/core/calendar/days";
import { invalid } from "@rollbook/core/problems/problem";
import { all, atLeast, atMost, EVERYTHING, is, NOTHING } from "@rollbook/core/records/filter";
import { parse } from "@rollbook/core/records/schema";
import type { RowsByEntity } from "@rollbook/core/sync/protocol";
import { olderQuery } from "@rollbook/core/sync/protocol";
import type { ScopedReader } from "../access/scoped-reader";
import { withCarried } from "./pull";

const MAX_DAYS = 31;

/** Rows from before a device's window, for a screen that asks for them. */
export async function readOlder(reader: ScopedReader, query: unknown): Promise<RowsByEntity> {
  const { from, to, centerId, groupId, sessionId } = parse(olderQuery, query);
  if (sessionId) return withCarried(reader, { sessions: await reader.find("sessions", is("id", sessionId)) });
  if (!from || !to) throw invalid(from ? "to" : "from", "required");
  if (daysBetween(from, to) >= MAX_DAYS) throw invalid("to", "too-many-days", { max: MAX_DAYS });
  const there = all(atLeast("date", from), atMost("date", to), centerId ? is("centerId", centerId) : EVERYTHING);
  return withCarried(reader, {
    sessions: await reader.find("sessions", all(there, groupId ? is("groupId", groupId) : EVERYTHING)),
    staffAttendance: await reader.find("staffAttendance", from === to ? there : NOTHING),
  });
}
