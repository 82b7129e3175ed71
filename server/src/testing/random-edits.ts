import { addDays, dayAt } from "@rollbook/core/calendar/days";
import { MARK_STATUSES } from "@rollbook/core/records/choices";

/** One random request by an Admin, of the kinds that move rows into and out of scopes. Some are refused. */
export async function randomEdit(admin, random, now, memberIds) {
  const any = async (collection) => {
    const { items } = await admin.get(collection);
    // Ids made by the server differ between runs, so the order of versions keeps a seed repeatable.
    return items.length > 0 ? random.pick(items.sort((a, b) => a.version - b.version)) : { id: random.id() };
  };
  const some = async (collection) => (await admin.ids(collection)).filter(() => random.fraction() < 0.5);
  const day = (from, to) => addDays(dayAt(now, "Asia/Amman"), random.between(from, to));
  const create = (collection, values) => admin.send("PUT", `${collection}/${random.id()}`, values);
  const change = async (collection, values) =>
    admin.send("PATCH", `${collection}/${(await any(collection)).id}`, values);
  const remove = async (collection) => admin.send("DELETE", `${collection}/${(await any(collection)).id}`);
  const place = async () => {
    const center = await any("centers");
    return { centerId: center.id, projectId: center.projectIds[0] };
  };
  const markSome = async () => {
    const { id, groupId } = await any("sessions");
    const { records } = await admin.get(`sessions/${id}/attendance`);
    const ids = new Set([
      ...records.map((line) => line.beneficiaryId),
      ...(groupId ? [] : [(await any("beneficiaries")).id]),
    ]);
    return admin.mark(
      id,
      [...ids].map((beneficiaryId) => ({ beneficiaryId, status: random.pick([...MARK_STATUSES, null]) })),
    );
  };

  return random.pick([
    markSome,
    markSome,
    async () =>
      create("beneficiaries", {
        firstName: "New",
        consent: true,
        notes: "Private",
        centerId: (await any("centers")).id,
      }),
    async () => change("beneficiaries", { centerId: random.pick([null, (await any("centers")).id]) }),
    async () =>
      change("beneficiaries", { groupIds: [(await any("groups")).id], notes: `Note ${random.between(1, 99)}` }),
    () => remove("beneficiaries"),
    async () =>
      create("enrollments", { beneficiaryId: (await any("beneficiaries")).id, groupId: (await any("groups")).id }),
    () => change("enrollments", { endDate: day(-2, 6) }),
    () => remove("enrollments"),
    async () => create("groups", { name: "New", ...(await place()), teacherStaffIds: await some("staff") }),
    async () => change("groups", await place()),
    async () => change("groups", { teacherStaffIds: await some("staff") }),
    () => remove("groups"),
    async () => {
      const {
        id: staffId,
        centerIds: [centerId],
      } = await any("staff");
      return admin.send("PUT", `centers/${centerId}/staff-attendance/${day(-32, 0)}`, {
        records: [{ staffId, status: "leave" }],
      });
    },
    async () => change("staff", { centerIds: await some("centers") }),
    async () => change("projects", { centerIds: await some("centers") }),
    async () => change("departments", { centerId: (await any("centers")).id }),
    async () =>
      create("activities", {
        name: "Visit",
        programId: (await any("programs")).id,
        centerId: (await any("centers")).id,
      }),
    async () => change("activities", { facilitatorStaffId: (await any("staff")).id }),
    async () =>
      create("sessions", {
        activityId: (await any("activities")).id,
        date: day(-3, 0),
        startTime: "09:00",
        endTime: "10:00",
      }),
    () => change("sessions", { date: day(-45, 0) }),
    async () => change("sessions", { activityId: (await any("activities")).id }),
    async () => admin.send("POST", `sessions/${(await any("sessions")).id}/cancel`),
    () => remove("sessions"),
    async () => change("sessions", { substituteStaffId: random.pick([null, (await any("staff")).id]) }),
    async () => create("followUps", { beneficiaryId: (await any("beneficiaries")).id, note: "Called" }),
    () => remove("followUps"),
    async () =>
      admin.send("POST", `beneficiaries/${(await any("beneficiaries")).id}/merge`, {
        otherId: (await any("beneficiaries")).id,
      }),
    async () =>
      create("closures", {
        centerId: random.pick([null, (await any("centers")).id]),
        startDate: day(-3, 0),
        endDate: day(0, 3),
        reason: "Storm",
      }),
    () => remove("closures"),
    async () => {
      const { groupId, beneficiaryId } = await any("enrollments");
      return admin.send("POST", `groups/${groupId}/move`, {
        beneficiaryIds: [beneficiaryId],
        toGroupId: (await any("groups")).id,
        date: day(-9, 3),
      });
    },
    async () =>
      admin.send("PATCH", `members/${random.pick(memberIds)}`, {
        centerIds: await some("centers"),
        wholeOrganization: false,
      }),
  ])();
}
