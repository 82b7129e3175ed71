import { afterAll, expect, test, vi } from "vitest";
import { clientFor, fieldCodes, newAdmin, PASSWORD, refusal, register } from "../testing/client";
import { startMailbox } from "../testing/mailbox";
import { MINUTE, testServer } from "../testing/test-server";

const mailbox = await startMailbox();
afterAll(mailbox.close);
const server = testServer(() => ({
  mail: { smtpUrl: mailbox.url, from: "rollbook@example.org", publicUrl: "https://rollbook.example.org" },
}));
const NEW_PASSWORD = "a brand new password";
const post = (path, body) => clientFor(server.url).send("POST", `/auth/${path}`, body);
const isSignedIn = async (session) => (await clientFor(server.url, session).send("GET", "/orgs")).status === 200;
const mailsTo = (address) => mailbox.received.filter(({ to }) => to.includes(address));

async function mailedCode(email) {
  await post("forgot", { email });
  await vi.waitFor(() => expect(mailsTo(email)).toHaveLength(1), { timeout: 20_000 });
  return mailsTo(email)[0].text.match(/https:\/\/rollbook\.example\.org\/reset-password\?code=(\S+)/)[1];
}

test("an invitation is mailed with a link to the configured address, and its code works", async () => {
  const admin = await newAdmin(server.url, { name: "جمعية <b>الأمل</b>", country: "JO", timeZone: "Asia/Amman" });
  const { mailed, invitationCode: code } = await admin.ok("POST", "members", {
    email: "huda@example.org",
    role: "viewer",
  });
  expect(mailed).toBe(true);
  expect(mailsTo("huda@example.org")).toMatchObject([
    {
      subject: "Join جمعية <b>الأمل</b> on Rollbook",
      text: expect.stringContaining(`https://rollbook.example.org/join?code=${code}`),
    },
  ]);
  expect((await post("accept", { email: "huda@example.org", code, password: PASSWORD })).status).toBe(200);
});

test("an invitation that cannot be mailed still gives its code", async () => {
  const admin = await newAdmin(server.url);
  for (const email of ["bounce@example.org", "a.username"]) {
    expect(await admin.ok("POST", "members", { email, role: "viewer" })).toMatchObject({
      mailed: false,
      invitationCode: expect.any(String),
    });
  }
});

test("changing a password needs the present one, and ends every other sign-in", async () => {
  const here = await register(server.url);
  const { email } = here.user;
  const { body: elsewhere } = await post("login", { email, password: PASSWORD });
  const change = (currentPassword) =>
    clientFor(server.url, here).send("POST", "/auth/password", { currentPassword, newPassword: NEW_PASSWORD });
  expect(fieldCodes(await change("a guess"))).toEqual({ currentPassword: "wrong-password" });
  await change(PASSWORD);
  expect([await isSignedIn(here), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect([
    (await post("login", { email, password: PASSWORD })).status,
    (await post("login", { email, password: NEW_PASSWORD })).status,
  ]).toEqual([401, 200]);
});

test("signing out all devices ends each sign-in at once", async () => {
  const here = await register(server.url);
  const { body: elsewhere } = await post("login", { email: here.user.email, password: PASSWORD });
  await clientFor(server.url, here).ok("POST", "/auth/logout-all");
  expect([
    await isSignedIn(here),
    await isSignedIn(elsewhere),
    (await post("refresh", { refreshToken: elsewhere.refreshToken })).status,
  ]).toEqual([false, false, 401]);
});

test("a mailed code works once, for its own account, even when sign-in is throttled, and ends all sign-ins", async () => {
  const [session, other] = [await register(server.url), await register(server.url)];
  const { email } = session.user;
  for (let guess = 0; guess < 11; guess++) await post("login", { email, password: "guess" });
  const code = await mailedCode(email);
  expect(fieldCodes(await post("reset", { email: other.user.email, code, password: NEW_PASSWORD }))).toEqual({
    code: "bad-reset-code",
  });
  expect((await post("reset", { email, code, password: NEW_PASSWORD })).status).toBe(200);
  expect((await post("reset", { email, code, password: PASSWORD })).status).toBe(422);
  expect([await isSignedIn(session), (await post("login", { email, password: NEW_PASSWORD })).status]).toEqual([
    false,
    200,
  ]);
});

test("a mailed code lasts an hour, and asking for one reveals no account", async () => {
  const { email } = (await register(server.url)).user;
  const code = await mailedCode(email);
  server.now += 60 * MINUTE;
  expect((await post("reset", { email, code, password: NEW_PASSWORD })).status).toBe(422);
  expect((await post("forgot", { email: "ghost@example.org" })).body).toEqual((await post("forgot", { email })).body);
});

test("an Admin's code resets a member of this organization alone, and none who joins another later", async () => {
  const admin = await newAdmin(server.url);
  const [loyal, roaming] = [await admin.invite({ role: "teacher" }), await admin.invite({ role: "teacher" })];
  const issue = ({ member }) => admin.send("POST", `members/${member.id}/reset-code`);
  const reset = ({ member }, { body }) =>
    post("reset", { email: member.email, code: body.resetCode, password: NEW_PASSWORD });
  expect((await reset(loyal, await issue(loyal))).status).toBe(200);

  const issuedBefore = await issue(roaming);
  await roaming.ok("POST", "/orgs", { name: "Own", country: "KE", timeZone: "Africa/Nairobi" });
  expect(refusal(await issue(roaming))).toBe("409 shared-account");
  expect(fieldCodes(await reset(roaming, issuedBefore))).toEqual({ code: "bad-reset-code" });
});
