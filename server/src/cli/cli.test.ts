import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startRollbook } from "../../../scripts/start-rollbook";
import { clientFor, newAdmin } from "../testing/client";

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), "rollbook-cli-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function start(...commandLine) {
  const server = await startRollbook(commandLine);
  onTestFinished(server.stop);
  return server;
}

function failure(commandLine, DATABASE_URL = "") {
  const options = { encoding: "utf8", env: { ...process.env, DATABASE_URL }, timeout: 60_000 };
  const { status, stderr } = spawnSync(process.execPath, ["dist/rollbook.js", ...commandLine], options);
  expect(status).toBe(1);
  expect(stderr.trim().split("\n")).toHaveLength(1);
  return stderr;
}

test("serve gives the app at every screen's address, and keeps data and sign-ins over a restart", async () => {
  const data = join(newFolder(), "new");
  const first = await start("serve", "--data", data);
  const page = await fetch(`${first.url}/reports`, { headers: { accept: "text/html" } });
  expect(await page.text()).toContain("<title>Rollbook</title>");
  const admin = await newAdmin(first.url);
  const center = await admin.create("centers", { name: "North" });
  await first.stop();
  expect([statSync(data).mode & 0o777, statSync(join(data, "rollbook.sqlite")).mode & 0o777]).toEqual([0o700, 0o600]);

  const second = await start("serve", "--data", data);
  expect(await clientFor(second.url, admin.session, admin.orgId).ids("centers")).toEqual([center.id]);
});

test("a port in use gets one clear line", async () => {
  const { port } = new URL((await start("serve", "--data", newFolder())).url);
  expect(failure(["serve", "--data", newFolder(), "--port", port])).toContain(`Port ${port} is already in use`);
});

test("a data folder that cannot be written gets one clear line", () => {
  const file = join(newFolder(), "file");
  writeFileSync(file, "");
  expect(failure(["serve", "--data", join(file, "data")])).toContain("Cannot use the data folder");
});

test("a bad option or DATABASE_URL gets one clear line, without the password", () => {
  expect(failure(["serve", "--port", "eighty"])).toContain("Use a number");
  const message = failure(["serve"], `postgres://rollbook:hunter2@/rollbook?host=${newFolder()}`);
  expect(message).toContain("Cannot use the database in DATABASE_URL");
  expect(message).not.toContain("hunter2");
});

test("the demo signs each role in with one tap, which serve never does, even on the demo's data", async () => {
  const data = newFolder();
  const demo = await start("demo", "--data", data);
  const signIn = (url, role) => clientFor(url).send("POST", "/auth/demo", { role });
  for (const role of ["admin", "project_manager", "coordinator", "teacher", "viewer"]) {
    const { items } = await clientFor(demo.url, (await signIn(demo.url, role)).body).get("/orgs");
    expect(items).toMatchObject([{ member: { role } }]);
  }
  await demo.stop();
  expect((await signIn((await start("serve", "--data", data)).url, "admin")).status).toBe(404);
});

test("reset-password prints a code that sets a new password, while the server runs", async () => {
  const data = newFolder();
  const { url } = await start("serve", "--data", data);
  const { email } = (await newAdmin(url)).session.user;
  const printed = execFileSync(
    process.execPath,
    ["dist/rollbook.js", "reset-password", email.toUpperCase(), "--data", data],
    { encoding: "utf8", env: { ...process.env, DATABASE_URL: "" } },
  );
  const reply = await clientFor(url).send("POST", "/auth/reset", {
    email,
    code: printed.match(/code: (\S+)/)[1],
    password: "a brand new password",
  });
  expect(reply.status).toBe(200);
  expect(failure(["reset-password", "nobody", "--data", data])).toContain("No account");
  expect(failure(["reset-password", email, "--data", newFolder()])).toContain("There is no Rollbook database");
});

test("the demo refuses a folder with real data", async () => {
  const data = newFolder();
  const server = await start("serve", "--data", data);
  await newAdmin(server.url);
  await server.stop();
  expect(failure(["demo", "--data", data])).toContain("holds real data");
});
