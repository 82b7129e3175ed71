import { setImmediate as nextTurn } from "node:timers/promises";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { openDatabase } from "../database/open";
import { createServer } from "../http/server";
import { scratchDatabase } from "./scratch-database";

export const TODAY = "2027-03-10";
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const START = Date.parse(`${TODAY}T09:00:00Z`);

/** Moves a server's clock, and gives the clients access tokens that are valid then. */
export async function travel(server, instant, ...clients) {
  server.now = typeof instant === "string" ? Date.parse(instant) : instant;
  for (const client of clients) {
    const { refreshToken } = client.session;
    Object.assign(client.session, await client.ok("POST", "/auth/refresh", { refreshToken }));
  }
}

/** A real server on a real database for one test file, with a clock that each test may set. */
export function testServer(options = () => ({})) {
  const server = {
    now: START,
    url: "",
    database: undefined,
    app: undefined,
    location: undefined,
    travel: (instant, ...clients) => travel(server, instant, ...clients),
    /** Restarts the server after a request, before its reply gets out. */
    async interrupt(send) {
      await (await send()).arrayBuffer();
      await server.app.close();
      // `fetch` needs a whole turn of the event loop to notice that its connections are closed.
      await nextTurn().then(nextTurn);
      await start(Number(new URL(server.url).port));
      return "server restarted";
    },
  };
  async function start(port) {
    server.database = await openDatabase(server.location);
    server.app = await createServer({
      database: server.database,
      signUpOpen: true,
      now: () => server.now,
      ...(await options()),
    });
    server.url = await server.app.listen({ host: "127.0.0.1", port });
  }
  let scratch;
  beforeAll(async () => {
    scratch = await scratchDatabase(process.env.TEST_ENGINE === "postgres" ? process.env.TEST_DATABASE_URL : undefined);
    server.location = scratch.location;
    await start(0);
  });
  beforeEach(() => {
    server.now = START;
  });
  afterAll(async () => {
    await server.app.close();
    await scratch.remove();
  });
  return server;
}
