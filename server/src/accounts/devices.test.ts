import { expect, test } from "vitest";
import { clientFor, newAdmin, PASSWORD, refusal } from "../testing/client";
import { MINUTE, testServer } from "../testing/test-server";

const server = testServer();

test("an account lists its devices, and ends one of its own and nobody else's", async () => {
  const [admin, stranger] = [await newAdmin(server.url), await newAdmin(server.url)];
  const signInWith = async (agent) => {
    server.now += MINUTE;
    const credentials = { email: admin.session.user.email, password: PASSWORD };
    return clientFor(server.url, (await admin.send("POST", "/auth/login", credentials, { "user-agent": agent })).body);
  };
  const laptop = await signInWith("Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0");
  const phone = await signInWith("okhttp/4.12.0");
  const { items } = await laptop.get("/auth/devices");
  expect(items.map(({ device, current }) => [device, current])).toEqual([
    ["Rollbook, Android", false],
    ["Firefox, Windows", true],
    ["", false],
  ]);

  const ending = `/auth/devices/${items[0].id}/end`;
  expect(refusal(await stranger.send("POST", ending))).toBe("404 not-found");
  await laptop.ok("POST", ending);
  expect(refusal(await phone.send("GET", "/orgs"))).toBe("401 signed-out");
  expect((await phone.send("POST", "/auth/refresh", { refreshToken: phone.session.refreshToken })).status).toBe(401);
  expect((await laptop.get("/auth/devices")).items).toHaveLength(2);
});

test("an Admin signs a member out of a lost phone", async () => {
  const admin = await newAdmin(server.url);
  const teacher = await admin.invite({ role: "teacher" });
  await admin.ok("POST", `members/${teacher.member.id}/sign-out`);
  expect(refusal(await teacher.send("GET", "sync/pull"))).toBe("401 signed-out");
});

test("a browser that signs in again gives up its earlier sign-in, in a cookie that no subdomain can plant", async () => {
  const admin = await newAdmin(server.url);
  const signInWith = async (cookie) => {
    const headers = { cookie, "x-refresh-token-mode": "cookie", origin: server.url.replace("http", "https") };
    const reply = await admin.send(
      "POST",
      "/auth/login",
      { email: admin.session.user.email, password: PASSWORD },
      headers,
    );
    return reply.headers.get("set-cookie");
  };
  const [first] = (await signInWith("")).split(";");
  expect(await signInWith(first)).toMatch(/^__Host-.*Path=\/;.*Secure/);
  expect((await admin.get("/auth/devices")).items).toHaveLength(2);
});
