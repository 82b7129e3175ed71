import Papa from "papaparse";
import { expect, test, vi } from "vitest";
import { offlineClassrooms } from "../testing/classroom";
import { fieldCodes, PASSWORD } from "../testing/client";
import { DAY, TODAY, testServer } from "../testing/test-server";

const server = testServer();
const { classroom, pass } = offlineClassrooms(server);

test("the log holds sign-ins, role changes, imports and exports, each under its topic", async () => {
  const { admin } = await classroom();
  const { member, session } = await admin.invite({ role: "viewer" });
  const changesIn = async (query) => (await admin.get(`audit?${query}`)).items.map(({ changes }) => changes);
  await admin.ok("POST", "/auth/logout", { refreshToken: session.refreshToken });
  await admin.send("POST", "/auth/login", { email: member.email, password: `not ${PASSWORD}` });
  await admin.ok("PATCH", `members/${member.id}`, { role: "coordinator" });
  const options = JSON.stringify({ kind: "beneficiaries", attestsConsent: true });
  await admin.send("PUT", `imports/${crypto.randomUUID()}?options=${options}`, "First name,Last name\nHuda,Ali\n", {
    "content-type": "application/octet-stream",
  });
  for (const path of ["reports/export", "spreadsheets/staff"]) await admin.get(path);
  await admin.ok("POST", "exports/everything");

  await vi.waitFor(async () =>
    expect((await changesIn(`topic=signIns&userId=${session.user.id}`)).map(({ event }) => event)).toEqual([
      "wrong-password",
      "signed-out",
      "signed-in",
    ]),
  );
  expect((await changesIn("topic=members"))[0]).toEqual({ role: ["viewer", "coordinator"] });
  expect(await changesIn("topic=imports")).toMatchObject([{ import: { added: 1 } }]);
  expect(await changesIn("topic=exports")).toMatchObject([
    { export: { kind: "everything" } },
    { export: { list: "staff" } },
    { export: { format: "zip" } },
  ]);
});

test("pages and the CSV file hold each entry of the organization's own days once", async () => {
  const { admin, activity } = await classroom();
  // Half past midnight in Amman, and still the same day in UTC.
  pass(DAY / 2 + DAY / 48);
  await server.travel(server.now, admin);
  const series = { date: "2027-04-01", untilDate: "2027-06-30", weekdays: [1, 2, 3, 4, 5, 6, 7] };
  await admin.ok("POST", `activities/${activity.id}/series`, { ...series, startTime: "07:00", endTime: "08:00" });

  const first = await admin.get("audit?from=2027-03-11&topic=records");
  const second = await admin.get(`audit?from=2027-03-11&topic=records&cursor=${first.next}`);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([new Set(ids).size, second.next]).toEqual([91, null]);
  expect((await admin.get(`audit?to=${TODAY}`)).items[0].at).toBe(`${TODAY}T09:00:00.000Z`);
  expect(fieldCodes(await admin.send("GET", `audit?from=2027-03-11&to=${TODAY}`))).toEqual({ to: "ends-before-start" });

  const file = await admin.get(
    (await admin.ok("POST", "exports/audit", { from: "2027-03-11", topic: "records" })).path,
  );
  expect(Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data.map(({ id }) => id)).toEqual(ids);
});
