import type { Day } from "../calendar/days";
import { all, any, atLeast, atMost, type Filter, is } from "../records/filter";

/** Enrollments that have not ended by `day`, those that start later included. */
export function currentOn(day: Day): Filter<"endDate"> {
  return any(is("endDate", null), atLeast("endDate", day));
}

export function enrolledOn(groupId: string, day: Day): Filter<"groupId" | "startDate" | "endDate"> {
  return all(is("groupId", groupId), atMost("startDate", day), currentOn(day));
}
