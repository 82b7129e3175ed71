import { buffer } from "node:stream/consumers";
import { ENTITY_NAMES } from "@rollbook/core/records/entities";
import JSZip from "jszip";
import { expect, test } from "vitest";
import { refusal } from "../testing/client";
import { cameraPhoto } from "../testing/photo";
import { marks, school } from "../testing/school";
import { MINUTE, testServer } from "../testing/test-server";
import { archiveOf } from "./files/archive";

const server = testServer();

test("the archive holds every row and photo of the organization, and nothing of another", async () => {
  const { admin, people, session, activity } = await school(server.url);
  await school(server.url);
  const [{ id }] = people;
  await admin.mark(session.id, marks(people, "present", "late"));
  await admin.ok("PATCH", `beneficiaries/${id}`, { firstName: "آية", notes: '=1+1\n"x"' });
  await admin.send("PUT", `beneficiaries/${id}/photo`, await cameraPhoto(), { "content-type": "image/jpeg" });
  const overOnePage = { date: "2027-04-01", untilDate: "2028-12-01", weekdays: [1, 2, 3, 4, 5, 6, 7] };
  await admin.ok("POST", `activities/${activity.id}/series`, { ...overOnePage, startTime: "07:00", endTime: "08:00" });

  const zip = await JSZip.loadAsync(await admin.get((await admin.ok("POST", "exports/everything")).path), {
    checkCRC32: true,
  });
  const rowsOf = async (name) =>
    (await zip.file(`json/${name}.jsonl`).async("string"))
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  for (const name of [...ENTITY_NAMES, "audit"]) {
    const stored = await server.database.sql
      .selectFrom(name)
      .select("orgId")
      .where("orgId", "=", admin.orgId)
      .execute();
    expect(await rowsOf(name), name).toHaveLength(stored.length);
  }
  expect((await rowsOf("beneficiaries")).find((row) => row.id === id)).toMatchObject({
    notes: '=1+1\n"x"',
    consent: true,
  });
  expect(await zip.file("csv/beneficiaries.csv").async("string")).toMatch(/^\ufeffid,code,.*آية.*"'=1\+1\n""x"""/s);
  expect(await zip.file(`photos/${id}.jpg`).async("nodebuffer")).toEqual(await admin.get(`beneficiaries/${id}/photo`));
});

test("a download works once, for a minute, and only while its Admin is one", async () => {
  const { admin } = await school(server.url);
  const colleague = await admin.invite({ role: "admin" });
  const prepare = async () => (await colleague.ok("POST", "exports/everything")).path;
  const [used, late] = [await prepare(), await prepare()];
  await admin.get(used);
  expect(refusal(await admin.send("GET", used))).toBe("404 download-expired");
  server.now += MINUTE;
  expect(refusal(await admin.send("GET", late))).toBe("404 download-expired");
  const demoted = await prepare();
  await admin.ok("PATCH", `members/${colleague.member.id}`, { role: "viewer" });
  expect(refusal(await admin.send("GET", demoted))).toBe("403 forbidden");
});

test("a fault in the middle breaks the download, and leaves no archive that looks whole", async () => {
  async function* content() {
    yield "first rows";
    throw new Error("The database went away");
  }
  await expect(buffer(await archiveOf([{ name: "rows.csv", content: content() }]))).rejects.toThrow("went away");
});
