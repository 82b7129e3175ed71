/*
 * An index of marks by person would dirty one page for each mark of a sheet, which is most of a save's cost.
 * `attendees` says instead in which activities someone has marks. It rarely changes, and leads to the marks' own key.
 * A session that has marks never moves to another activity.
 */

/** Tables and conditions that reach `marks` from the people in `<marks>_t`, through the sessions in `<marks>_s`. */
export function marksByPerson(marks: string): string {
  const [mark, attendee, session] = [`"${marks}"`, `"${marks}_t"`, `"${marks}_s"`];
  // SQLite keeps to the order of a cross join.
  return `attendees ${attendee} cross join sessions ${session} cross join attendance ${mark}
    where ${session}."orgId" = ${attendee}."orgId" and ${session}."activityId" = ${attendee}."activityId"
      and ${mark}."orgId" = ${attendee}."orgId" and ${mark}."sessionId" = ${session}.id
      and ${mark}."beneficiaryId" = ${attendee}."beneficiaryId"`;
}
