import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { dayAt } from "@rollbook/core/calendar/days";
import { expect, onTestFinished, test } from "vitest";
import { clientFor, newAdmin, PASSWORD, refusal } from "../testing/client";
import { failure, newFolder, printed, started } from "../testing/command";
import { contentsOf, openDevice } from "../testing/device";
import { cameraPhoto } from "../testing/photo";
import { marks, school, statusesOn } from "../testing/school";
import { scratchDatabase } from "../testing/scratch-database";

const ENGINE = process.env.TEST_ENGINE;
const MOVES =
  ENGINE === "sqlite"
    ? [["sqlite", "sqlite"]]
    : [
        ["sqlite", "postgres"],
        ["postgres", "sqlite"],
      ];
const SECRET = { ROLLBOOK_BACKUP_PASSPHRASE: "seven lanterns over the wadi" };

/** The environment in which the command uses a new, empty database. */
async function newPlace(engine = ENGINE) {
  const { location, remove } = await scratchDatabase(engine === "postgres" ? process.env.TEST_DATABASE_URL : undefined);
  onTestFinished(remove);
  return { DATABASE_URL: location.url ?? "", ROLLBOOK_DATA: location.folder, ROLLBOOK_KEEP_BACKUPS: "0" };
}

async function signInAgain({ url, session }) {
  Object.assign(
    session,
    await clientFor(url).ok("POST", "/auth/login", { email: session.user.email, password: PASSWORD }),
  );
}

test.each(MOVES)("from %s to %s, reports and photos are identical, and devices lose nothing", async (from, to) => {
  const [source, target, file] = [await newPlace(from), await newPlace(to), join(newFolder(), "all.backup")];
  const lost = await started(["serve"], { env: source });
  const { admin, people, addSession } = await school(lost.url);
  const today = dayAt(Date.now(), "Asia/Amman");
  const [early, acknowledged, queued] = [
    await addSession("2026-06-01"),
    await addSession(today),
    await addSession(today),
  ];
  await admin.mark(early.id, [
    ...marks(people, "present", "late", "absent"),
    { beneficiaryId: people[3].id, status: "excused", note: 'مريض \\ "🤒"' },
  ]);
  await admin.send("PUT", `beneficiaries/${people[0].id}/photo`, await cameraPhoto(), { "content-type": "image/jpeg" });
  const june = "from=2026-06-01&to=2026-06-30";
  const paths = [
    `reports/attendance?${june}`,
    `reports/reach?${june}`,
    `beneficiaries/${people[0].id}/photo`,
    "beneficiaries",
    `history/${early.id}`,
  ];
  const before = await Promise.all(paths.map(admin.get));
  expect(before[0]).toMatchObject({ rate: 66.7, excused: 1 });
  const device = await openDevice(admin);

  await printed(["backup", file], { ...source, ...SECRET });
  const afterBackup = await admin.create("beneficiaries", { firstName: "Has a card", consent: true });
  await device.store.run("attendance.save", { sessionId: acknowledged.id, records: marks(people, "late") });
  await device.store.sync();
  expect(device.store.status.waiting).toEqual([]);
  await lost.kill();
  await device.store.run("attendance.save", { sessionId: queued.id, records: marks(people, "absent") });

  expect(await printed(["restore", file], { ...target, ...SECRET })).toMatch(/Revocations, erasures .* repeat them/);
  await started(["serve", "--port", new URL(lost.url).port], { env: target });
  expect(refusal(await admin.send("GET", "centers"))).toBe("401 signed-out");
  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "signed-out", waiting: [{ name: "attendance.save" }] });
  await signInAgain(admin);
  expect(await Promise.all(paths.map(admin.get))).toEqual(before);

  await device.store.sync();
  expect(device.store.status).toMatchObject({ connection: "online", waiting: [], needsAttention: [] });
  expect([(await statusesOn(admin, acknowledged.id))[0], (await statusesOn(admin, queued.id))[0]]).toEqual([
    "late",
    "absent",
  ]);
  expect(contentsOf(device.store)).toEqual(contentsOf((await openDevice(admin)).store));
  const next = await admin.create("beneficiaries", { firstName: "New", consent: true });
  expect(Number(next.code.slice(2))).toBeGreaterThan(Number(afterBackup.code.slice(2)));
});

test("a restore replaces data only when asked, never under a running server, and then carries on its codes", async () => {
  const [env, file] = [await newPlace(), join(newFolder(), "all.backup")];
  const server = await started(["serve"], { env });
  const admin = await newAdmin(server.url);
  const register = (firstName) => admin.create("beneficiaries", { firstName, consent: true });
  const kept = await register("Kept");
  expect(await printed(["backup", file], env)).toContain("is not encrypted");
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await register("Lost");

  expect(await failure(["backup", file], env)).toContain("already exists");
  expect(await failure(["restore", file, "--replace"], env)).toContain("is in use");
  expect(await admin.ids("beneficiaries")).toHaveLength(2);
  await server.kill();
  expect(await failure(["restore", file], env)).toContain("already holds data");
  await printed(["restore", file, "--replace"], env);

  await started(["serve", "--port", new URL(server.url).port], { env });
  await signInAgain(admin);
  expect(await admin.ids("beneficiaries")).toEqual([kept.id]);
  expect((await register("Next")).code).toBe("B-00003");
});

test.runIf(ENGINE === "sqlite")(
  "a damaged backup is refused before anything changes, and a whole one mends a damaged database",
  async () => {
    const [env, folder] = [await newPlace(), newFolder()];
    const [plain, encrypted, bad, target] = ["plain", "encrypted", "bad", "target"].map((name) => join(folder, name));
    const server = await started(["serve"], { env });
    await school(server.url);
    await server.stop();
    await printed(["backup", plain], env);
    await printed(["backup", encrypted], { ...env, ...SECRET });

    const flipped = (bytes) => bytes.map((byte, index) => (index === bytes.length - 100 ? ~byte : byte));
    const without = (start) =>
      gzipSync(String(gunzipSync(readFileSync(plain))).replace(new RegExp(`^{"${start}.*\n`, "m"), ""));
    const damage = [
      "",
      readFileSync(plain).subarray(0, -4),
      flipped(readFileSync(plain)),
      flipped(readFileSync(encrypted)),
      without("totalRows"),
      without('table":"audit'),
    ];
    for (const bytes of damage) {
      writeFileSync(bad, bytes);
      expect(await failure(["restore", bad, "--data", target], SECRET)).toContain("is damaged, cut short or not");
    }
    expect(await failure(["restore", encrypted, "--data", target])).toContain("is encrypted");
    expect(
      await failure(["restore", encrypted, "--data", target], { ROLLBOOK_BACKUP_PASSPHRASE: "x".repeat(20) }),
    ).toContain("does not open");
    expect(await printed(["restore", plain, "--check", "--data", target])).toContain("people: 4");
    expect(existsSync(target)).toBe(false);

    writeFileSync(join(env.ROLLBOOK_DATA, "rollbook.sqlite"), "a failing disk", { flag: "r+" });
    expect(await failure(["restore", plain], env)).toContain("already holds data");
    await printed(["restore", plain, "--replace"], env);
    expect(readdirSync(join(env.ROLLBOOK_DATA, "backups")).join()).toMatch(/before-restore\.sqlite/);
    await started(["serve"], { env });
  },
);
