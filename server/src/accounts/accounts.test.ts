import { describe, expect, test } from "vitest";
import { clientFor, fieldCodes, PASSWORD, refusal, register } from "../testing/client";
import { DAY, MINUTE, testServer } from "../testing/test-server";
import { createTokens } from "./tokens";

const server = testServer();
const post = (path, body, headers) => clientFor(server.url).send("POST", `/auth/${path}`, body, headers);
const refresh = ({ refreshToken }) => post("refresh", { refreshToken });
const listOrganizations = (session) => clientFor(server.url, session).send("GET", "/orgs");

describe("signing in", () => {
  test("the address is trimmed and case-blind, and the password is stored as Argon2id", async () => {
    await post("register", { email: " Rana@Example.org ", password: PASSWORD, name: "Rana" });
    const { body } = await post("login", { email: "RANA@example.ORG", password: PASSWORD });
    expect(body.user).toMatchObject({ email: "rana@example.org", name: "Rana" });
    const stored = await server.database.sql.selectFrom("users").selectAll().where("id", "=", body.user.id).execute();
    expect(stored[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test("registration names every bad field, and an address that is taken", async () => {
    const bad = await post("register", { email: "nobody", password: "short", name: 7 });
    expect(fieldCodes(bad)).toEqual({ email: "not-email", password: "short-password", name: "not-text" });
    const { user } = await register(server.url);
    expect(fieldCodes(await post("register", { email: user.email, password: PASSWORD }))).toEqual({
      email: "email-taken",
    });
  });

  test("a wrong password and an unknown account get the same answer", async () => {
    const { user } = await register(server.url);
    const wrong = await post("login", { email: user.email, password: "not the password" });
    expect(refusal(wrong)).toBe("401 wrong-credentials");
    expect((await post("login", { email: "ghost@example.org", password: PASSWORD })).body).toEqual(wrong.body);
  });

  test("ten wrong passwords close one account for 15 minutes, and no other", async () => {
    const [{ user }, { user: colleague }] = [await register(server.url), await register(server.url)];
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => post("login", { email: user.email, password: "guess" })),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(refusal(await post("login", { email: user.email, password: PASSWORD }))).toBe("429 throttled");
    expect((await post("login", { email: colleague.email, password: PASSWORD })).status).toBe(200);
    server.now += 15 * MINUTE;
    expect((await post("login", { email: user.email, password: PASSWORD })).status).toBe(200);
  });

  test("only the demo offers a sign-in without a password", async () => {
    expect((await post("demo", { role: "admin" })).status).toBe(404);
    expect(await clientFor(server.url).get("/auth/options")).toMatchObject({ signUpOpen: true, demoRoles: [] });
  });
});

describe("tokens", () => {
  test("an access token lasts one hour", async () => {
    const session = await register(server.url);
    server.now += 59 * MINUTE;
    expect((await listOrganizations(session)).status).toBe(200);
    server.now += MINUTE;
    expect(refusal(await listOrganizations(session))).toBe("401 signed-out");
  });

  test("neither kind of token stands in for the other", async () => {
    const { accessToken, refreshToken } = await register(server.url);
    expect((await listOrganizations({ accessToken: refreshToken })).status).toBe(401);
    expect((await refresh({ refreshToken: accessToken })).status).toBe(401);
  });

  test("the signing key survives a restart", async () => {
    const { accessToken, user } = await register(server.url);
    const afterRestart = await createTokens(server.database.sql, () => server.now);
    expect((await afterRestart.verify("access", accessToken)).sub).toBe(user.id);
  });

  test("a refresh whose reply was lost can be repeated", async () => {
    const first = await register(server.url);
    await refresh(first);
    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await refresh(second)).status).toBe(200);
  });

  test("reuse of an older token ends that device's sign-in, and no other", async () => {
    const first = await register(server.url);
    const { body: otherDevice } = await post("login", { email: first.user.email, password: PASSWORD });
    const { body: third } = await refresh((await refresh(first)).body);
    expect(refusal(await refresh(first))).toBe("401 signed-out");
    expect((await refresh(third)).status).toBe(401);
    expect((await listOrganizations(third)).status).toBe(401);
    expect((await refresh(otherDevice)).status).toBe(200);
  });

  test("a refresh token lasts 60 days from its last use", async () => {
    let session = await register(server.url);
    for (const _ of [1, 2]) {
      server.now += 59 * DAY;
      session = (await refresh(session)).body;
      expect(session.accessToken).toBeDefined();
    }
    server.now += 60 * DAY;
    expect((await refresh(session)).status).toBe(401);
  });

  test("signing out ends both tokens", async () => {
    const session = await register(server.url);
    await post("logout", { refreshToken: session.refreshToken });
    expect([(await refresh(session)).status, (await listOrganizations(session)).status]).toEqual([401, 401]);
  });

  test("a browser's refresh token is only ever an HttpOnly cookie, useless without the app's header", async () => {
    const { user } = await register(server.url);
    const mode = { "x-refresh-token-mode": "cookie" };
    const login = await post("login", { email: user.email, password: PASSWORD }, mode);
    expect(login.headers.get("set-cookie")).toMatch(/HttpOnly; SameSite=Strict/);
    const cookie = login.headers.get("set-cookie").split(";")[0];
    expect((await post("refresh", {}, { cookie })).status).toBe(401);
    const renewed = await post("refresh", {}, { cookie, ...mode });
    expect([Object.keys(login.body), Object.keys(renewed.body)]).toEqual(Array(2).fill(["accessToken", "user"]));
  });
});

describe("with sign-up closed", () => {
  const closed = testServer(() => ({ signUpOpen: false }));

  test("registration is refused", async () => {
    const reply = await clientFor(closed.url).send("POST", "/auth/register", {
      email: "a@example.org",
      password: PASSWORD,
    });
    expect(refusal(reply)).toBe("403 sign-up-closed");
  });
});
