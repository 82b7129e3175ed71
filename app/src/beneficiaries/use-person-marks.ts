import type { PersonMark } from "@rollbook/core/attendance/person-marks";
import { fetchPersonMarks, toPersonMarks } from "@rollbook/core/attendance/person-marks";
import { addDays } from "@rollbook/core/calendar/days";
import { is, isIn } from "@rollbook/core/records/filter";
import type { DataStore } from "@rollbook/core/store/data-store";
import { HISTORY_DAYS } from "@rollbook/core/sync/protocol";
import { uniqBy } from "es-toolkit/array";
import { useAnswer } from "../data/use-online";
import { useQuery, useToday } from "../data/use-store";

function storedMarks(store: DataStore, personId: string): PersonMark[] {
  const marks = store.list("attendance", is("beneficiaryId", personId));
  return toPersonMarks(
    marks,
    store.list(
      "sessions",
      isIn(
        "id",
        marks.map((mark) => mark.sessionId),
      ),
    ),
  );
}

/** A person's marks: those on the device, unsent ones included, and the older ones if the server can be reached. */
export function usePersonMarks(personId: string): { marks: PersonMark[]; coverage: "loading" | "stored" | "whole" } {
  const stored = useQuery(storedMarks, personId);
  const firstStoredDay = addDays(useToday(), -HISTORY_DAYS);
  const { result, loading } = useAnswer(fetchPersonMarks, personId);
  if (result?.id !== personId) return { marks: stored, coverage: loading ? "loading" : "stored" };
  const older = result.items.filter((mark) => mark.startsAt < firstStoredDay);
  return { marks: uniqBy([...older, ...stored], (mark) => mark.sessionId), coverage: "whole" };
}
