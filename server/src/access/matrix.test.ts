import { randomUUID } from "node:crypto";
import { COMMANDS } from "@rollbook/core/commands/registry";
import { ENTITY_NAMES, fieldsOf } from "@rollbook/core/records/entities";
import { unpackAll } from "@rollbook/core/sync/packed-rows";
import JSZip from "jszip";
import { beforeAll, expect, test } from "vitest";
import { ATTEMPTS, EVERYONE } from "../testing/attempts";
import { clientFor, newAdmin, refusal } from "../testing/client";
import { envelopeOf } from "../testing/device";
import { addSite, marks } from "../testing/school";
import { TODAY, testServer } from "../testing/test-server";

const server = testServer();
const ORGANIZATION = "/orgs/{org}";
/** These concern an account, not a role or a record, and have tests of their own. */
const ACCOUNT_ROUTES = [
  ...["/health", "/openapi.json", "/auth/options", "/orgs"].map((path) => `GET ${path}`),
  ...["register", "login", "accept", "reset", "refresh", "logout", "logout-all", "password", "forgot"].map(
    (name) => `POST /auth/${name}`,
  ),
  ...["start", "confirm", "recovery-codes", "stop"].map((name) => `POST /auth/two-step/${name}`),
  ...["two-step", "devices", "downloads/{ticket}"].map((name) => `GET /auth/${name}`),
  "POST /auth/devices/{id}/end",
  "POST /orgs",
];

const sites = {};
const clients = {};

async function fullSite(admin, name) {
  const site = { admin, ...(await addSite(admin, name)) };
  const contact = { phone: "0785550000", email: "private@example.org" };
  site.staff = await admin.create("staff", {
    fullName: name,
    jobRole: "Tutor",
    centerIds: [site.center.id],
    ...contact,
  });
  site.customField = await admin.create("customFields", { label: `Health at ${name}`, type: "text" });
  await admin.ok("PATCH", `beneficiaries/${site.people[0].id}`, { custom: { [site.customField.id]: "Asthma" } });
  site.teacher = await admin.invite({ role: "teacher", staffId: site.staff.id, groupIds: [site.group.id] });
  site.colleague = site.teacher.member;
  await admin.mark(
    site.session.id,
    marks(site.people, "present").map((mark) => ({ ...mark, note: "Clinic" })),
  );
  await admin.ok("PUT", `centers/${site.center.id}/staff-attendance/${TODAY}`, {
    records: [{ staffId: site.staff.id, status: "present" }],
  });
  return site;
}

beforeAll(async () => {
  const admin = await newAdmin(server.url);
  sites.inScope = await fullSite(admin, "North");
  sites.outOfScope = await fullSite(admin, "South");
  sites.otherOrganization = await fullSite(await newAdmin(server.url), "Elsewhere");
  const { project, center, group } = sites.inScope;
  clients.admin = admin;
  clients.project_manager = await admin.invite({ role: "project_manager", projectIds: [project.id] });
  clients.coordinator = await admin.invite({ role: "coordinator", centerIds: [center.id] });
  clients.teacher = await admin.invite({ role: "teacher", centerIds: [center.id], groupIds: [group.id] });
  clients.viewer = await admin.invite({ role: "viewer", projectIds: [project.id] });
});

function request(client, route, { id, query = "", body, headers }) {
  const [method, path] = route.split(" ");
  return client.send(
    method,
    `/orgs/${client.orgId}${path.replace("{id}", id).replace("{date}", TODAY)}${query}`,
    body,
    headers,
  );
}

async function enqueue(client, name, input) {
  const [{ problem }] = (await client.ok("POST", "sync/push", { envelopes: [envelopeOf(name, input)] })).outcomes;
  return { status: problem?.status ?? 200 };
}

async function textOf({ body }) {
  return Buffer.isBuffer(body)
    ? (await JSZip.loadAsync(body)).file("attendance.csv").async("string")
    : JSON.stringify(body);
}

async function countChanges() {
  const entries = server.database.sql.selectFrom("audit").select(({ fn }) => fn.countAll().as("count"));
  return (await entries.executeTakeFirst()).count;
}

/** Tries something as each role at each site, and holds the outcome to the attempt's roles. */
async function tryEverywhere(attempt, send) {
  const { roles, prepare, lists, listedFor = roles, unplaced, seenEverywhereBy = [] } = attempt;
  for (const role of EVERYONE) {
    for (const [place, site] of Object.entries(sites).slice(0, unplaced ? 1 : 3)) {
      const reaches = place === "inScope" || (place === "outOfScope" && ["admin", ...seenEverywhereBy].includes(role));
      const prepared = await prepare(site);
      const changesBefore = await countChanges();
      const reply = await send(clients[role], prepared);
      const who = `${role}, ${place}`;
      if (!roles.includes(role) || !(reaches || lists)) {
        const isWrite = !attempt.route?.startsWith("GET");
        expect(place === "inScope" && isWrite && !attempt.othersOwn ? [403] : [403, 404, 422], who).toContain(
          reply.status,
        );
        expect(await countChanges(), who).toBe(changesBefore);
        continue;
      }
      expect(reply.status, `${who} ${JSON.stringify(reply.body?.errors)}`).toBe(200);
      const shows = attempt.shows ?? ((text) => text.includes(prepared.id));
      if (lists)
        expect(shows(await (attempt.textOf ?? textOf)(reply), prepared), who).toBe(reaches && listedFor.includes(role));
    }
  }
}

test("every route and every command is among the attempts", async () => {
  const { paths } = await clientFor(server.url).get("/openapi.json");
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const tried = ATTEMPTS.flatMap(({ route }) => route?.replace(" ", ` ${ORGANIZATION}`) ?? []);
  expect(new Set([...tried, ...ACCOUNT_ROUTES])).toEqual(new Set(routes));
  expect(new Set(ATTEMPTS.flatMap(({ command, serverOnly }) => command ?? serverOnly ?? []))).toEqual(
    new Set(Object.keys(COMMANDS)),
  );
});

test.each(ATTEMPTS.filter(({ route }) => route))("$route obeys role and scope", async (attempt) => {
  await tryEverywhere(attempt, (client, prepared) => request(client, attempt.route, prepared));
  const foreign = sites.otherOrganization;
  const prepared = await attempt.prepare(foreign);
  for (const { session } of Object.values(clients)) {
    expect(refusal(await request(clientFor(server.url, session, foreign.admin.orgId), attempt.route, prepared))).toBe(
      "404 not-a-member",
    );
  }
});

test.each(ATTEMPTS.filter(({ command }) => command))(
  "the queued command $command obeys role and scope (as $route)",
  async (attempt) => {
    const { command, input = ({ id }) => ({ id }) } = attempt;
    await tryEverywhere(attempt, (client, prepared) => enqueue(client, command, input(prepared)));
  },
);

test.each(ATTEMPTS.filter(({ serverOnly }) => serverOnly))(
  "the queue does not take $serverOnly",
  async ({ serverOnly, prepare }) => {
    const { id = randomUUID(), body: values } = await prepare(sites.inScope);
    expect((await enqueue(clients.admin, serverOnly, { id, values })).status).toBe(409);
  },
);

const PERSONAL_FIELDS_SYNCED = {
  project_manager: {
    beneficiaries: ["firstName", "lastName", "birthDate"],
    staff: ["fullName"],
    enrollments: ["endReason"],
    attendance: ["note"],
  },
  teacher: {
    beneficiaries: ["firstName", "lastName", "birthDate", "photoPath"],
    staff: ["fullName"],
    attendance: ["note"],
  },
  viewer: { beneficiaries: ["firstName", "lastName", "birthDate", "externalId", "custom"], staff: ["fullName"] },
};

test.each(EVERYONE.filter((role) => role !== "admin"))(
  "the raw sync payload of a %s holds nothing that they may not see",
  async (role) => {
    const page = await clients[role].get("sync/pull");
    expect(page.completeAt).toBeDefined();
    const rows = unpackAll(page.rows);
    const { outOfScope: south, otherOrganization } = sites;
    const hidden = [south, otherOrganization].flatMap((site) => [
      site.project,
      site.program,
      site.group,
      site.activity,
      site.session,
      site.staff,
      site.colleague,
      ...site.people,
    ]);
    if (role !== "project_manager") hidden.push(south.center);
    expect(hidden.filter(({ id }) => JSON.stringify(page).includes(id))).toEqual([]);
    expect(rows.members).toBeUndefined();
    if (role === "coordinator") return;

    const personalIn = (entity) =>
      Object.entries(fieldsOf(entity))
        .filter(
          ([name, { classification }]) =>
            !["structure", "internal"].includes(classification) && rows[entity]?.some((row) => name in row),
        )
        .map(([name]) => name);
    const synced = Object.fromEntries(
      ENTITY_NAMES.map((entity) => [entity, personalIn(entity)]).filter(([, names]) => names.length > 0),
    );
    expect(synced).toEqual(PERSONAL_FIELDS_SYNCED[role]);
    expect(JSON.stringify(page)).not.toMatch(
      role === "teacher"
        ? /Asthma|0791234567|0785550000|private@|2017-11-01|gender/
        : /Asthma|0791234567|0785550000|private@/,
    );
  },
);
