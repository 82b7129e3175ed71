import { sheetLock } from "@rollbook/core/attendance/edit-window";
import { enrolledOn } from "@rollbook/core/enrollments/periods";
import { MARK_STATUSES } from "@rollbook/core/records/choices";
import { sortBy, uniq } from "es-toolkit";

/** One random write that a member could make from what their device shows. It carries `token`, by which it is traced. */
export function randomWrite(store, random, token) {
  const { member, organization } = store.membership;
  const any = (entity, fits = () => true) => {
    const rows = sortBy(store.list(entity).filter(fits), ["id"]);
    return rows.length > 0 ? random.pick(rows) : undefined;
  };
  const session = any("sessions", (row) => row.groupId && !sheetLock(row, member, store.now(), organization.timeZone));
  const sheet = () => {
    const roll = session ? store.list("enrollments", enrolledOn(session.groupId, session.date)) : [];
    const ids = uniq(roll.map((row) => row.beneficiaryId))
      .sort()
      .filter(() => random.fraction() < 0.7);
    const records = ids.map((beneficiaryId) => ({ beneficiaryId, status: random.pick(MARK_STATUSES), note: token }));
    return records.length > 0 && store.run("attendance.save", { sessionId: session.id, records });
  };
  const walkIn = () =>
    session &&
    store.run("attendance.registerWalkIn", {
      id: random.id(),
      sessionId: session.id,
      values: { firstName: token, consent: true },
    });
  const edit = (collection, field) => () => {
    const row = any(collection);
    return row && store.save(collection, row.id, { [field]: token });
  };
  const create = (collection, parent, values) => () => {
    const row = any(parent);
    return row && store.save(collection, random.id(), values(row));
  };
  const office = [
    edit("beneficiaries", "notes"),
    edit("groups", "name"),
    create("beneficiaries", "groups", ({ id }) => ({ firstName: token, consent: true, groupIds: [id] })),
    create("groups", "groups", ({ projectId, centerId }) => ({ name: token, projectId, centerId })),
    create("sessions", "activities", ({ id }) => ({
      activityId: id,
      date: store.today(),
      startTime: "09:00",
      endTime: "10:00",
      location: token,
    })),
  ];
  return random.pick([sheet, sheet, sheet, walkIn, ...(member.role === "teacher" ? [] : office)])();
}
