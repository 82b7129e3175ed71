import { newAdmin } from "./client";
import { TODAY } from "./test-server";

/** A center with its own project, program, group, activity, enrolled people and a session today. */
export async function addSite(admin, name, peopleCount = 4) {
  const center = await admin.create("centers", { name });
  const startDate = "2026-01-01";
  const project = await admin.create("projects", { name, code: name, startDate, centerIds: [center.id] });
  const program = await admin.create("programs", { name, projectId: project.id, startDate, endDate: "2028-12-31" });
  const group = await admin.create("groups", { name, projectId: project.id, centerId: center.id });
  const activity = await admin.create("activities", { name, programId: program.id, groupId: group.id });
  const addSession = (date, values = {}) =>
    admin.create("sessions", { activityId: activity.id, date, startTime: "09:00", endTime: "10:00", ...values });
  const addPerson = async (firstName, enrollment = {}) => {
    const details = { birthDate: "2017-11-01", gender: "f", guardianPhone: "0791234567", notes: "Asthma" };
    const person = await admin.create("beneficiaries", { firstName, lastName: name, consent: true, ...details });
    const values = { beneficiaryId: person.id, groupId: group.id, startDate, ...enrollment };
    return { ...person, enrollment: await admin.create("enrollments", values) };
  };
  const people = [];
  for (const firstName of ["Aya", "Bilal", "Dana", "Faris"].slice(0, peopleCount))
    people.push(await addPerson(firstName));
  return { center, project, program, group, activity, people, addSession, addPerson, session: await addSession(TODAY) };
}

export async function school(url, organization = undefined) {
  const admin = await newAdmin(url, organization);
  return { admin, ...(await addSite(admin, "North")) };
}

/** `marks(people, "present", "late")` marks the first two. */
export function marks(people, ...statuses) {
  return statuses.map((status, index) => ({ beneficiaryId: people[index].id, status }));
}

export async function statusesOn(client, sessionId) {
  return (await client.get(`sessions/${sessionId}/attendance`)).records.map(({ status }) => status);
}
