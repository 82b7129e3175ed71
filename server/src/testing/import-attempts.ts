import { randomUUID } from "node:crypto";
import { partOf } from "../rosters/testing/files";

const REGISTRARS = ["admin", "coordinator"];
const textsOf = ({ body }) => partOf(body, "xl/worksheets/sheet1.xml");

export function upload(text, options = {}) {
  const query = `?${new URLSearchParams({ options: JSON.stringify({ kind: "beneficiaries", ...options }) })}`;
  return { query, body: Buffer.from(text), headers: { "content-type": "application/octet-stream" } };
}

/** A row that changes one of the site's people, found by a number that only that site has. */
async function change({ admin, people }) {
  const externalId = randomUUID();
  await admin.ok("PATCH", `beneficiaries/${people[0].id}`, { externalId });
  return {
    id: randomUUID(),
    ...upload(`External ID,First name,Guardian name\n${externalId},Aya,${randomUUID()}`, { attestsConsent: true }),
  };
}

async function imported(site) {
  const { id, query, body, headers } = await change(site);
  await site.admin.send("PUT", `imports/${id}${query}`, body, headers);
  return { id };
}

export const IMPORT_ATTEMPTS = [
  ...["POST /imports/preview", "PUT /imports/{id}"].map((route) => ({
    route,
    roles: REGISTRARS,
    lists: true,
    prepare: change,
    shows: (text) => text.includes('"updated":1'),
  })),
  { route: "POST /imports/bad-rows", roles: REGISTRARS, unplaced: true, prepare: change },
  { route: "GET /imports", roles: REGISTRARS, lists: true, listedFor: ["admin"], prepare: imported },
  { route: "GET /imports/{id}/progress", roles: REGISTRARS, unplaced: true, prepare: imported },
  { route: "POST /imports/{id}/undo", roles: ["admin"], othersOwn: true, prepare: imported },
  ...[
    ["beneficiaries", ({ center }) => `<t>${center.name}</t>`],
    ["staff", ({ staff }) => staff.id],
  ].flatMap(([kind, traceOf]) => [
    {
      route: `GET /spreadsheets/${kind}`,
      roles: REGISTRARS,
      lists: true,
      textOf: textsOf,
      prepare: (site) => ({ id: traceOf(site) }),
    },
    { route: `GET /spreadsheets/${kind}/template`, roles: REGISTRARS, unplaced: true, prepare: () => ({}) },
  ]),
];
