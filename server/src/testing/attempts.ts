import { randomUUID } from "node:crypto";
import { envelopeOf } from "./device";
import { IMPORT_ATTEMPTS } from "./import-attempts";
import { cameraPhoto } from "./photo";
import { REPORT_ATTEMPTS } from "./report-attempts";
import { marks } from "./school";
import { TODAY } from "./test-server";

// Who may do what, written from the manual's table and not read from the code under test.
const ADMIN = ["admin"];
const PLANNERS = [...ADMIN, "project_manager"];
const REGISTRARS = [...ADMIN, "coordinator"];
const ORGANIZERS = [...PLANNERS, "coordinator"];
const STAFF = [...ORGANIZERS, "teacher"];
export const EVERYONE = [...STAFF, "viewer"];

const unique = () => randomUUID().slice(0, 12);
const jpeg = await cameraPhoto();

/** Per collection: a new record at a site, a harmless change to it, and who may make each kind of write. */
export const COLLECTION_RULES = {
  projects: {
    values: () => ({ name: "P", code: unique(), startDate: TODAY }),
    existing: (site) => site.project,
    create: ADMIN,
    update: ADMIN,
    remove: ADMIN,
  },
  centers: {
    values: () => ({ name: "C" }),
    existing: (site) => site.center,
    create: ADMIN,
    update: ADMIN,
    remove: ADMIN,
    seenEverywhereBy: ["project_manager"],
  },
  departments: {
    values: ({ center }) => ({ name: "D", centerId: center.id }),
    create: REGISTRARS,
    update: REGISTRARS,
    remove: REGISTRARS,
  },
  groups: {
    values: ({ project, center }) => ({ name: "G", projectId: project.id, centerId: center.id }),
    existing: (site) => site.group,
    create: ORGANIZERS,
    update: ORGANIZERS,
    remove: ORGANIZERS,
  },
  staff: {
    values: ({ center }) => ({ fullName: "S", jobRole: "Tutor", centerIds: [center.id] }),
    existing: (site) => site.staff,
    change: () => ({ jobRole: unique() }),
    create: REGISTRARS,
    update: REGISTRARS,
    remove: REGISTRARS,
  },
  beneficiaries: {
    values: ({ group }) => ({ firstName: "B", consent: true, groupIds: [group.id] }),
    change: () => ({ lastName: unique() }),
    create: REGISTRARS,
    update: REGISTRARS,
    remove: ADMIN,
  },
  enrollments: {
    values: async ({ group, addPerson }) => ({
      groupId: group.id,
      endDate: TODAY,
      beneficiaryId: (await addPerson("E", { startDate: "2028-01-01" })).id,
    }),
    change: () => ({ endReason: unique() }),
    create: ORGANIZERS,
    update: ORGANIZERS,
    remove: ORGANIZERS,
  },
  programs: {
    values: ({ project }) => ({ name: "P", projectId: project.id, startDate: TODAY }),
    create: PLANNERS,
    update: PLANNERS,
    remove: PLANNERS,
  },
  activities: {
    values: ({ program, group }) => ({ name: "A", programId: program.id, groupId: group.id }),
    create: PLANNERS,
    update: PLANNERS,
    remove: PLANNERS,
  },
  sessions: {
    values: ({ activity }) => ({ activityId: activity.id, date: TODAY, startTime: "11:00", endTime: "12:00" }),
    change: () => ({ location: unique() }),
    create: ORGANIZERS,
    update: ORGANIZERS,
    remove: PLANNERS,
  },
  closures: {
    values: ({ center }) => ({
      centerId: center.id,
      startDate: "2028-05-01",
      endDate: "2028-05-02",
      reason: "Holiday",
    }),
    change: () => ({ reason: unique() }),
    create: REGISTRARS,
    update: REGISTRARS,
    remove: REGISTRARS,
  },
  customFields: {
    values: () => ({ label: unique(), type: "text" }),
    existing: (site) => site.customField,
    change: () => ({ label: unique() }),
    read: [...ORGANIZERS, "viewer"],
    seenEverywhereBy: EVERYONE,
    create: ADMIN,
    update: ADMIN,
    remove: ADMIN,
  },
  followUps: {
    values: ({ people }) => ({ beneficiaryId: people[0].id, note: "Asthma follow-up" }),
    change: () => ({ note: unique() }),
    read: REGISTRARS,
    create: REGISTRARS,
    update: REGISTRARS,
    remove: REGISTRARS,
  },
};

const fresh = async (site, collection) =>
  site.admin.create(collection, await COLLECTION_RULES[collection].values(site));
const freshMember = async (site) =>
  (await site.admin.invite({ role: "teacher", staffId: (await fresh(site, "staff")).id })).member;
const idOf = (collection) => async (site) => ({ id: (await fresh(site, collection)).id });
const twoPeople = async (site) => ({
  id: (await fresh(site, "beneficiaries")).id,
  body: { otherId: (await fresh(site, "beneficiaries")).id },
});
const memberId = async (site) => ({ id: site.colleague.id });
const withPhoto = async (site) => {
  const { id } = await fresh(site, "beneficiaries");
  await site.admin.send("PUT", `beneficiaries/${id}/photo`, jpeg, { "content-type": "image/jpeg" });
  return { id };
};

async function heldSheet({ admin, teacher, addSession, people }) {
  const { stamp } = await teacher.get("sync/pull");
  const input = { sessionId: (await addSession("2027-01-05")).id, records: marks(people, "late") };
  await teacher.ok("POST", "sync/push", { envelopes: [envelopeOf("attendance.save", input, { stamp })] });
  return { id: (await admin.get("approvals")).items.at(-1).id };
}

function collectionAttempts(collection) {
  const {
    values,
    existing,
    change = () => ({ name: unique() }),
    read = EVERYONE,
    create,
    update,
    remove,
    seenEverywhereBy,
  } = COLLECTION_RULES[collection];
  const target = async (site) => ({ id: (existing?.(site) ?? (await fresh(site, collection))).id });
  const creation = async (site) => ({ id: randomUUID(), body: await values(site) });
  const command = `${collection}.save`;
  // A new project or center lies in nobody's scope, and mentions nothing that could be another organization's.
  const unplaced = ["projects", "centers", "customFields"].includes(collection);
  return [
    { route: `GET /${collection}`, roles: EVERYONE, prepare: target, lists: true, listedFor: read, seenEverywhereBy },
    { route: `GET /${collection}/{id}`, roles: read, prepare: target, seenEverywhereBy },
    {
      route: `PUT /${collection}/{id}`,
      roles: create,
      prepare: creation,
      unplaced,
      command,
      input: ({ id, body }) => ({ id, values: body }),
    },
    {
      route: `PATCH /${collection}/{id}`,
      roles: update,
      prepare: async (site) => ({ ...(await target(site)), body: change() }),
      command,
      input: ({ id, body }) => ({ id, values: body, updateOnly: true }),
    },
    { route: `DELETE /${collection}/{id}`, roles: remove, prepare: idOf(collection), command: `${collection}.delete` },
  ];
}

/**
 * Every route within an organization, and every command, with the roles that may use it on a record in scope.
 * `prepare` makes what one attempt needs at a site. A `command` is also tried through the queue, with `input`.
 */
export const ATTEMPTS = [
  ...Object.keys(COLLECTION_RULES).flatMap(collectionAttempts),
  { route: "POST /sessions/{id}/cancel", roles: ORGANIZERS, prepare: idOf("sessions"), command: "sessions.cancel" },
  { route: "POST /sessions/{id}/restore", roles: ORGANIZERS, prepare: idOf("sessions"), command: "sessions.restore" },
  {
    route: "POST /beneficiaries/{id}/restore",
    roles: ADMIN,
    prepare: idOf("beneficiaries"),
    command: "beneficiaries.restore",
  },
  {
    route: "POST /beneficiaries/{id}/withdraw-consent",
    roles: REGISTRARS,
    prepare: idOf("beneficiaries"),
    command: "beneficiaries.withdrawConsent",
  },
  {
    route: "POST /beneficiaries/{id}/renew-consent",
    roles: ADMIN,
    prepare: idOf("beneficiaries"),
    command: "beneficiaries.renewConsent",
  },
  {
    command: "attendance.registerWalkIn",
    roles: [...REGISTRARS, "teacher"],
    prepare: idOf("sessions"),
    input: ({ id }) => ({ id: randomUUID(), sessionId: id, values: { firstName: "W", consent: true } }),
  },
  { route: "POST /beneficiaries/{id}/merge", roles: ADMIN, serverOnly: "beneficiaries.merge", prepare: twoPeople },
  {
    route: "POST /beneficiaries/{id}/distinct",
    roles: ADMIN,
    command: "beneficiaries.markDistinct",
    input: ({ id, body }) => ({ id, values: body }),
    prepare: twoPeople,
  },
  { route: "GET /history/{id}", roles: ADMIN, lists: true, prepare: ({ session }) => ({ id: session.id }) },
  { route: "GET /audit", roles: ADMIN, lists: true, prepare: idOf("beneficiaries") },
  ...["everything", "audit"].map((kind) => ({
    route: `POST /exports/${kind}`,
    roles: ADMIN,
    unplaced: true,
    prepare: () => ({}),
  })),
  {
    route: "POST /beneficiaries/{id}/erase",
    roles: ADMIN,
    serverOnly: "beneficiaries.erase",
    prepare: idOf("beneficiaries"),
  },
  { route: "GET /approvals", roles: ADMIN, lists: true, prepare: heldSheet },
  ...["approve", "decline"].map((decision) => ({
    route: `POST /approvals/${decision}`,
    roles: ADMIN,
    lists: true,
    shows: (text) => !text.includes("not-found"),
    prepare: async (site) => ({ body: { ids: [(await heldSheet(site)).id] } }),
  })),
  { route: "GET /beneficiaries/{id}/attendance", roles: EVERYONE, prepare: ({ people }) => ({ id: people[0].id }) },
  ...["cancel", "restore"].map((verb) => ({
    route: `POST /sessions/{id}/${verb}-following`,
    roles: ORGANIZERS,
    prepare: idOf("sessions"),
    command: `sessions.${verb}Following`,
  })),
  {
    route: "POST /sessions/{id}/delete-following",
    roles: PLANNERS,
    prepare: idOf("sessions"),
    command: "sessions.deleteFollowing",
  },
  ...[
    [
      "activities/{id}/series",
      "activities.addSeries",
      ({ activity }) => [
        activity,
        { date: TODAY, untilDate: TODAY, weekdays: [3], startTime: "07:00", endTime: "08:00" },
      ],
    ],
    [
      "sessions/{id}/change-following",
      "sessions.changeFollowing",
      async (site) => [await fresh(site, "sessions"), { location: unique() }],
    ],
    [
      "groups/{id}/leave",
      "groups.releasePeople",
      async (site) => [site.group, { beneficiaryIds: [(await fresh(site, "beneficiaries")).id], date: TODAY }],
    ],
    [
      "groups/{id}/move",
      "groups.movePeople",
      async (site) => [
        site.group,
        {
          beneficiaryIds: [(await fresh(site, "beneficiaries")).id],
          date: TODAY,
          toGroupId: (await fresh(site, "groups")).id,
        },
      ],
    ],
    [
      "groups/{id}/copy",
      "groups.copy",
      async (site) => [await fresh(site, "groups"), { copyId: randomUUID(), name: "Next", startDate: TODAY }],
    ],
  ].map(([path, command, make]) => ({
    route: `POST /${path}`,
    roles: ORGANIZERS,
    command,
    input: ({ id, body }) => ({ id, values: body }),
    async prepare(site) {
      const [{ id }, body] = await make(site);
      return { id, body };
    },
  })),
  {
    route: "POST /groups/{id}/enroll",
    roles: ORGANIZERS,
    serverOnly: "enrollments.byCode",
    async prepare({ admin, group, center }) {
      const { code } = await admin.create("beneficiaries", {
        firstName: "Walk",
        lastName: "In",
        consent: true,
        centerId: center.id,
      });
      return { id: group.id, body: { code, name: "Walk In" } };
    },
  },
  { route: "GET /sessions/{id}/attendance", roles: EVERYONE, prepare: ({ session }) => ({ id: session.id }) },
  {
    route: "PUT /sessions/{id}/attendance",
    roles: STAFF,
    command: "attendance.save",
    input: ({ id, body }) => ({ sessionId: id, ...body }),
    prepare: async (site) => ({
      id: (await fresh(site, "sessions")).id,
      body: { records: [{ beneficiaryId: site.people[0].id, status: "late" }] },
    }),
  },
  {
    route: "GET /centers/{id}/staff-attendance/{date}",
    roles: REGISTRARS,
    prepare: ({ center }) => ({ id: center.id }),
  },
  {
    route: "PUT /centers/{id}/staff-attendance/{date}",
    roles: REGISTRARS,
    command: "staffAttendance.save",
    input: ({ id, body }) => ({ centerId: id, date: TODAY, ...body }),
    prepare: async (site) => ({
      id: site.center.id,
      body: { records: [{ staffId: (await fresh(site, "staff")).id, status: "leave" }] },
    }),
  },
  { route: "GET /beneficiaries/{id}/photo", roles: [...REGISTRARS, "teacher"], prepare: withPhoto },
  { route: "GET /sync/photos/{id}", roles: [...REGISTRARS, "teacher"], prepare: withPhoto },
  {
    route: "PUT /beneficiaries/{id}/photo",
    roles: REGISTRARS,
    command: "beneficiaries.setPhoto",
    input: ({ id }) => ({ id, jpeg: jpeg.toString("base64") }),
    prepare: async (site) => ({
      ...(await idOf("beneficiaries")(site)),
      body: jpeg,
      headers: { "content-type": "image/jpeg" },
    }),
  },
  { route: "DELETE /beneficiaries/{id}/photo", roles: REGISTRARS, prepare: withPhoto },
  {
    route: "POST /staff/{id}/account",
    roles: REGISTRARS,
    serverOnly: "staff.linkAccount",
    async prepare(site) {
      const { id, email } = await site.admin.ok("POST", "members", { email: unique(), role: "viewer" });
      await site.admin.ok("PATCH", `members/${id}`, { role: "teacher" });
      return { id: (await fresh(site, "staff")).id, body: { email } };
    },
  },
  {
    command: "records.saveBatch",
    roles: ORGANIZERS,
    prepare: idOf("groups"),
    input: ({ id }) => ({ collection: "groups", records: [{ id, values: { name: unique() }, updateOnly: true }] }),
  },

  { route: "GET /members", roles: EVERYONE, prepare: memberId, lists: true, listedFor: ADMIN },
  { route: "GET /members/{id}", roles: ADMIN, prepare: memberId },
  {
    route: "POST /members",
    roles: ADMIN,
    serverOnly: "members.invite",
    prepare: ({ center }) => ({ body: { email: unique(), role: "viewer", centerIds: [center.id] } }),
  },
  ...["PUT", "PATCH"].map((method) => ({
    route: `${method} /members/{id}`,
    roles: ADMIN,
    serverOnly: "members.save",
    prepare: ({ colleague }) => ({ id: colleague.id, body: { displayName: unique() } }),
  })),
  ...["DELETE /members/{id}", "POST /members/{id}/revoke"].map((route) => ({
    route,
    roles: ADMIN,
    serverOnly: "members.delete",
    prepare: async (site) => ({ id: (await freshMember(site)).id }),
  })),
  {
    route: "POST /members/{id}/sign-out",
    roles: ADMIN,
    prepare: async ({ admin }) => ({ id: (await admin.invite({ role: "viewer" })).member.id }),
  },
  { route: "POST /members/{id}/reset-code", roles: ADMIN, prepare: memberId },
  {
    route: "PATCH /profile",
    roles: EVERYONE,
    unplaced: true,
    serverOnly: "members.updateProfile",
    prepare: () => ({ body: { displayName: unique() } }),
  },
  { route: "PATCH ", roles: ADMIN, unplaced: true, prepare: () => ({ body: { name: unique() } }) },

  ...REPORT_ATTEMPTS,
  ...IMPORT_ATTEMPTS,
  { route: "GET /sync/pull", roles: EVERYONE, lists: true, prepare: ({ session }) => ({ id: session.id }) },
  {
    route: "GET /sync/older",
    roles: EVERYONE,
    lists: true,
    prepare: ({ session }) => ({ id: session.id, query: `?sessionId=${session.id}` }),
  },
  { route: "POST /sync/erased", roles: EVERYONE, unplaced: true, prepare: () => ({ body: { ids: [] } }) },
  { route: "POST /sync/push", roles: EVERYONE, unplaced: true, prepare: () => ({ body: { envelopes: [] } }) },
];
