import { once } from "node:events";
import { TOKEN_MODE_HEADER } from "@rollbook/core/accounts/forms";
import { expect, test } from "vitest";
import WebSocket from "ws";
import { openDatabase } from "../database/open";
import { clientFor, newAdmin, PASSWORD, refusal } from "../testing/client";
import { testServer } from "../testing/test-server";
import { createServer } from "./server";

const PUBLIC_URL = "https://rollbook.example.org";
const server = testServer(() => ({ publicUrl: PUBLIC_URL }));
const OTHER_SITES = [
  { origin: "https://blog.example.org" },
  { origin: "http://rollbook.example.org" },
  { origin: "null" },
  { "sec-fetch-site": "same-site" },
  { "sec-fetch-site": "cross-site" },
];
const ownSites = () => [{}, { origin: PUBLIC_URL }, { origin: server.url }, { "sec-fetch-site": "same-origin" }];

test("only the server's own pages can use the cookie", async () => {
  const { email } = (await newAdmin(server.url)).session.user;
  const { send } = clientFor(server.url);
  const mode = { [TOKEN_MODE_HEADER]: "cookie" };
  const cookie = (await send("POST", "/auth/login", { email, password: PASSWORD }, mode)).headers.get("set-cookie");
  expect(cookie.split("; ")).toEqual(expect.arrayContaining(["HttpOnly", "Secure", "SameSite=Strict"]));
  const use = (path, site) => send("POST", path, {}, { ...mode, cookie: cookie.split(";")[0], ...site });
  for (const site of OTHER_SITES)
    for (const path of ["/auth/refresh", "/auth/logout"])
      expect(refusal(await use(path, site))).toBe("403 wrong-origin");
  for (const site of ownSites()) expect((await use("/auth/refresh", site)).status).toBe(200);
});

test("only the server's own pages, and clients that are no page, can open the socket", async () => {
  const open = async (headers) => {
    const socket = new WebSocket(`${server.url}/orgs/${crypto.randomUUID()}/sync/changes`, { headers });
    await once(socket, "open");
    socket.close();
  };
  for (const site of OTHER_SITES) await expect(open(site)).rejects.toThrow("403");
  for (const site of ownSites()) await open(site);
});

test("answers and refusals alike forbid foreign and inline scripts, framing, sniffing, caching and plain HTTP", async () => {
  for (const path of ["/health", "/orgs", "/nowhere"]) {
    const headers = Object.fromEntries((await fetch(server.url + path, { headers: OTHER_SITES[0] })).headers);
    expect(headers["content-security-policy"].split(";")).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      "strict-transport-security": "max-age=31536000; includeSubDomains",
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
    });
    expect(headers).not.toHaveProperty("access-control-allow-origin");
  }
});

test.each([
  [undefined, 403],
  [["10.0.0.0/8"], 403],
  [["loopback"], 200],
])("with %j as trusted proxies, a local proxy's word on the host gets %i", async (trustProxy, status) => {
  const app = await createServer({ database: await openDatabase(server.location), signUpOpen: true, trustProxy });
  const headers = { origin: PUBLIC_URL, "x-forwarded-host": "rollbook.example.org" };
  const reply = await app.inject({ method: "POST", url: "/auth/logout", body: {}, headers });
  await app.close();
  expect(reply.statusCode).toBe(status);
});
