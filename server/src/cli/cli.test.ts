import { statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { TOTP } from "otpauth";
import { expect, test } from "vitest";
import { clientFor, newAdmin, PASSWORD } from "../testing/client";
import { failure, newFolder, printed, started } from "../testing/command";

const start = (...commandLine) => started(commandLine);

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
  expect(await failure(["serve", "--data", newFolder(), "--port", port])).toContain(`Port ${port} is already in use`);
});

test("a data folder that cannot be written gets one clear line", async () => {
  const file = join(newFolder(), "file");
  writeFileSync(file, "");
  expect(await failure(["serve", "--data", join(file, "data")])).toContain("Cannot use the data folder");
});

test("a bad option or DATABASE_URL gets one clear line, without the password", async () => {
  expect(await failure(["serve", "--port", "eighty"])).toContain("Use a number");
  expect(await failure(["serve"], { ROLLBOOK_TRUST_PROXY: "everyone" })).toContain("Use addresses or ranges");
  const message = await failure(["serve"], {
    DATABASE_URL: `postgres://rollbook:hunter2@/rollbook?host=${newFolder()}`,
  });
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
  const output = await printed(["reset-password", email.toUpperCase(), "--data", data]);
  const reply = await clientFor(url).send("POST", "/auth/reset", {
    email,
    code: output.match(/code: (\S+)/)[1],
    password: "a brand new password",
  });
  expect(reply.status).toBe(200);
  expect(await failure(["reset-password", "nobody", "--data", data])).toContain("No account");
  expect(await failure(["reset-password", email, "--data", newFolder()])).toContain("There is no Rollbook database");
});

test("reset-password --two-step lets in someone who has lost both phone and recovery codes", async () => {
  const data = newFolder();
  const { ok, send, session } = await newAdmin((await start("serve", "--data", data)).url);
  const { secret } = await ok("POST", "/auth/two-step/start", { password: PASSWORD });
  await ok("POST", "/auth/two-step/confirm", { twoStepCode: new TOTP({ secret }).generate() });
  const { email } = session.user;
  const resetWith = async (...flags) => {
    const [, code] = (await printed(["reset-password", email, "--data", data, ...flags])).match(/code: (\S+)/);
    return (await send("POST", "/auth/reset", { email, code, password: "a brand new password" })).status;
  };
  expect(await resetWith()).not.toBe(200);
  expect(await resetWith("--two-step")).toBe(200);
});

test("the demo refuses a folder with real data", async () => {
  const data = newFolder();
  const server = await start("serve", "--data", data);
  await newAdmin(server.url);
  await server.stop();
  expect(await failure(["demo", "--data", data])).toContain("holds real data");
});
