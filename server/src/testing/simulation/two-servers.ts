import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer, request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { BUILT_COMMAND, startRollbook } from "../../../../scripts/start-rollbook";
import { openDatabase } from "../../database/open";
import { START } from "../test-server";
import { throwawayPostgres } from "./postgres-cluster";

/** Sends each request to the next process that is running, as a load balancer would. */
function balancerFor(processes) {
  let turn = 0;
  return createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    const running = processes.filter(Boolean);
    const { method, headers, url } = incoming;
    processes.lastAsked = running[turn++ % running.length];
    const passed = request(processes.lastAsked.url + url, { method, headers }, (answer) =>
      pipeline(answer, outgoing.writeHead(answer.statusCode, answer.headers), () => {}),
    );
    incoming.pipe(passed).on("error", () => outgoing.destroy());
  });
}

/** Like `testServer`, but two processes of the built command on one PostgreSQL, behind one address. */
export function twoServers() {
  const processes = [];
  const balancer = balancerFor(processes);
  let folder;
  let time;
  let interruptions = 0;
  const launch = () =>
    startRollbook(["serve"], servers.postgres.url, BUILT_COMMAND, {
      env: {
        CLOCK_FILE: join(folder, "clock"),
        NODE_OPTIONS: `--import ${new URL("./shared-clock.mjs", import.meta.url)}`,
      },
      keepLog: true,
    });
  const startBoth = () => Promise.all([0, 1].map(async (index) => (processes[index] ??= await launch())));

  const servers = {
    ...{ processes, url: "", postgres: undefined, database: undefined },
    get now() {
      return time;
    },
    set now(instant) {
      time = instant;
      writeFileSync(join(folder, "clock"), new Float64Array([instant]), { flag: "r+" });
    },
    /** By turns, kills the process that is answering or crashes PostgreSQL. The other process then serves alone for a while. */
    async interrupt(send, random) {
      await startBoth();
      const arrived = once(balancer, "request");
      const sent = send().catch(() => {});
      await arrived;
      await pause(random.between(0, 30));
      const killing = interruptions++ % 2 === 0;
      if (killing) {
        processes[processes.indexOf(processes.lastAsked)] = undefined;
        await processes.lastAsked.kill();
      } else await servers.postgres.stop("immediate").then(servers.postgres.start);
      await sent;
      return killing ? "server killed" : "PostgreSQL crashed";
    },
  };

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), "rollbook-clock-"));
    writeFileSync(join(folder, "clock"), "");
    servers.now = START;
    servers.postgres = await throwawayPostgres();
    await startBoth();
    servers.database = await openDatabase({ url: servers.postgres.url });
    await once(balancer.listen(0, "127.0.0.1"), "listening");
    servers.url = `http://127.0.0.1:${balancer.address().port}`;
  });
  beforeEach(async () => {
    servers.now = START;
    await startBoth();
  });
  afterAll(async () => {
    balancer.close().closeAllConnections();
    await Promise.all([servers.database?.close(), ...processes.map((running) => running?.stop())]);
    await servers.postgres.remove();
    rmSync(folder, { recursive: true });
  });
  return servers;
}
