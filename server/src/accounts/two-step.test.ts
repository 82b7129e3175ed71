import { TOTP } from "otpauth";
import { expect, test } from "vitest";
import { clientFor, fieldCodes, newAdmin, PASSWORD, refusal } from "../testing/client";
import { openDevice } from "../testing/device";
import { MINUTE, testServer } from "../testing/test-server";

const server = testServer();
const logIn = ({ send, session }, twoStepCode, password = PASSWORD) =>
  send("POST", "/auth/login", { email: session.user.email, password, twoStepCode });

async function turnOn(client) {
  const { secret } = await client.ok("POST", "/auth/two-step/start", { password: PASSWORD });
  const codeAt = (timestamp) => new TOTP({ secret }).generate({ timestamp });
  const nextCode = () => {
    server.now += MINUTE / 2;
    return codeAt(server.now);
  };
  return { codeAt, nextCode, ...(await client.ok("POST", "/auth/two-step/confirm", { twoStepCode: nextCode() })) };
}

test("a sign-in needs a fresh code after the right password, and each code works once", async () => {
  const admin = await newAdmin(server.url);
  const elsewhere = (await logIn(admin)).body;
  const { nextCode, codeAt, recoveryCodes } = await turnOn(admin);
  expect(refusal(await clientFor(server.url, elsewhere).send("GET", "/orgs"))).toBe("401 signed-out");
  expect(refusal(await logIn(admin))).toBe("401 two-step-code-needed");
  expect(refusal(await logIn(admin, nextCode(), "not the password"))).toBe("401 wrong-credentials");

  for (const code of [nextCode(), recoveryCodes[0].toLowerCase()]) {
    const replies = await Promise.all([logIn(admin, code), logIn(admin, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  }
  expect(await admin.get("/auth/two-step")).toEqual({ on: true, recoveryCodesLeft: 7 });
  server.now += 5 * MINUTE;
  expect(fieldCodes(await logIn(admin, codeAt(server.now - MINUTE)))).toEqual({ twoStepCode: "bad-two-step-code" });
  const inArabic = nextCode().replace(/\d/g, (digit) => `${"٠١٢٣٤٥٦٧٨٩"[digit]} `);
  expect((await logIn(admin, inArabic)).status).toBe(200);
});

test("neither a reset nor an invitation skips the second step, or gives more guesses at it", async () => {
  const admin = await newAdmin(server.url);
  const teacher = await admin.invite({ role: "teacher" });
  const { email } = teacher.member;
  const { nextCode } = await turnOn(teacher);
  const { resetCode } = await admin.ok("POST", `members/${teacher.member.id}/reset-code`);
  const { invitationCode } = await (await newAdmin(server.url)).ok("POST", "members", { email, role: "viewer" });
  const reset = (twoStepCode) =>
    admin.send("POST", "/auth/reset", { email, code: resetCode, password: PASSWORD, twoStepCode });
  const accept = (twoStepCode) =>
    admin.send("POST", "/auth/accept", { email, code: invitationCode, password: PASSWORD, twoStepCode });
  const ways = [(code) => logIn(teacher, code), reset, accept];

  for (const way of ways) expect(refusal(await way())).toBe("401 two-step-code-needed");
  for (const way of [...ways, reset, accept]) expect((await way("wrong")).status).toBe(422);
  for (const way of ways) expect(refusal(await way(nextCode()))).toBe("429 throttled");
  server.now += 15 * MINUTE;
  for (const way of ways) expect((await way(nextCode())).status).toBe(200);
});

test("a stolen access token can change neither the password nor the second step", async () => {
  const admin = await newAdmin(server.url);
  const [own] = await admin.ids("members");
  expect(refusal(await admin.send("POST", `members/${own}/reset-code`))).toBe("403 forbidden");
  const post = (action, body) => admin.send("POST", `/auth/two-step/${action}`, body);
  expect(fieldCodes(await post("start", { password: "a guess" }))).toEqual({ password: "wrong-password" });
  const { nextCode, recoveryCodes } = await turnOn(admin);
  expect(refusal(await post("start", { password: PASSWORD }))).toBe("409 two-step-on");
  for (const action of ["recovery-codes", "stop"]) {
    expect((await post(action, { password: "a guess", twoStepCode: nextCode() })).status).toBe(422);
    expect((await post(action, { password: PASSWORD, twoStepCode: "wrong" })).status).toBe(422);
  }
  const renewed = (await post("recovery-codes", { password: PASSWORD, twoStepCode: nextCode() })).body;
  expect((await logIn(admin, recoveryCodes[0])).status).toBe(422);
  await post("stop", { password: PASSWORD, twoStepCode: renewed.recoveryCodes[0] });
  expect((await logIn(admin)).status).toBe(200);
});

test("an organization that requires it is shut to an Admin without it, whose queued work waits", async () => {
  const admin = await newAdmin(server.url);
  const [colleague, viewer] = [await admin.invite({ role: "admin" }), await admin.invite({ role: "viewer" })];
  const device = await openDevice(colleague);
  await device.store.save("centers", crypto.randomUUID(), { name: "North" });
  const require = () => admin.send("PATCH", `/orgs/${admin.orgId}`, { requiresTwoStep: true });
  expect(refusal(await require())).toBe("409 two-step-off");
  await turnOn(admin);
  expect((await require()).body.requiresTwoStep).toBe(true);

  for (const path of ["beneficiaries", "sync/pull", "reports/attendance"])
    expect(refusal(await colleague.send("GET", path))).toBe("403 two-step-required");
  expect(refusal(await colleague.send("PATCH", `/orgs/${admin.orgId}`, { requiresTwoStep: false }))).toBe(
    "403 two-step-required",
  );
  expect((await colleague.get("/orgs")).items).toMatchObject([{ needsTwoStep: true }]);
  await device.store.sync();
  expect([device.store.status.waiting.length, await viewer.ids("centers"), await admin.ids("centers")]).toEqual([
    1,
    [],
    [],
  ]);
  await turnOn(colleague);
  await device.store.sync();
  expect(await admin.ids("centers")).toHaveLength(1);
});
