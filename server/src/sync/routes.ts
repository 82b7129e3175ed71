import { can } from "@rollbook/core/access/permissions";
import { Problem } from "@rollbook/core/problems/problem";
import type { Filter } from "@rollbook/core/records/filter";
import { parse, type } from "@rollbook/core/records/schema";
import { packAll } from "@rollbook/core/sync/packed-rows";
import type { PackedPull } from "@rollbook/core/sync/protocol";
import {
  olderQuery,
  PROTOCOL,
  PROTOCOL_HEADER,
  type PushReply,
  pushRequest,
  replyFrames,
} from "@rollbook/core/sync/protocol";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { WebSocket } from "ws";
import { readAs } from "../access/caller";
import { verifySignIn } from "../accounts/sign-ins";
import { countHeld } from "../approvals/hold";
import { documented, jsonSchema, objectOf, TEXT } from "../http/openapi";
import { callerOf, organizationId, queryOf } from "../http/route";
import type { Services } from "../services";
import { CHANGED, REFUSED } from "./change-feed";
import { readOlder } from "./older";
import { pull } from "./pull";
import { push } from "./push";
import { issueStamp } from "./stamp";

const GREETING_TIMEOUT_MS = 10_000;
const greeting = type("string.json.parse").to({ accessToken: "string" });

function admitSocket(services: Services, socket: WebSocket, request: FastifyRequest): void {
  const timeout = setTimeout(() => socket.close(REFUSED), GREETING_TIMEOUT_MS);
  socket.once("close", () => clearTimeout(timeout));
  socket.once("message", async (message) => {
    try {
      const { sub: userId, sid } = await verifySignIn(services, parse(greeting, String(message)).accessToken);
      const orgId = organizationId(request);
      const findScope = async (): Promise<Filter> =>
        (await readAs(services, { userId, orgId })).reader.actor.scope.sessions.rows;
      await findScope();
      clearTimeout(timeout);
      if (socket.readyState !== socket.OPEN) return;
      services.changeFeed.add(orgId, { socket, signInId: sid, findScope });
      // Covers whatever changed between the device's last pull and this moment.
      socket.send(CHANGED);
    } catch {
      socket.close(REFUSED);
    }
  });
}

function requireSameProtocol({ headers }: FastifyRequest): void {
  const protocol = Number(headers[PROTOCOL_HEADER] ?? PROTOCOL);
  if (protocol !== PROTOCOL) throw new Problem(protocol > PROTOCOL ? "server-too-old" : "app-too-old");
}

async function answerPull(services: Services, request: FastifyRequest): Promise<PackedPull> {
  const caller = await callerOf(services, request);
  const { reader, organization } = await readAs(services, caller);
  const { member, now } = reader.actor;
  const page = await pull(services.database, reader, organization, queryOf(request).cursor);
  const waiting =
    page.membership && (can(member, "approvals.browse") ? await countHeld(services.database.sql, caller) : 0);
  return {
    ...page,
    rows: packAll(page.rows),
    approvals: waiting,
    stamp: issueStamp(services.tokens, caller, { at: now, role: member.role }),
  };
}

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/sync";

  const pulling = documented(() => ({
    summary: "A page of what changed since a cursor",
    query: objectOf({ cursor: TEXT }, []),
    reply: jsonSchema(replyFrames.pull),
  }));
  app.get(`${path}/pull`, pulling, async (request): Promise<PackedPull> => {
    requireSameProtocol(request);
    return services.changeFeed.serve(answerPull(services, request));
  });

  const pushing = documented(() => ({
    summary: "Apply queued commands, each at most once",
    body: jsonSchema(pushRequest),
    reply: jsonSchema(replyFrames.push),
  }));
  app.post(`${path}/push`, pushing, async (request): Promise<PushReply> => {
    requireSameProtocol(request);
    return push(services, await callerOf(services, request), request.body);
  });

  const older = documented(() => ({
    summary: "One session, or up to a month of sessions and staff attendance",
    query: jsonSchema(olderQuery),
    reply: jsonSchema(replyFrames.older),
  }));
  app.get(`${path}/older`, older, async (request) => {
    const { reader } = await readAs(services, await callerOf(services, request));
    return { rows: await readOlder(reader, queryOf(request)) };
  });

  app.get(`${path}/changes`, { websocket: true }, (socket, request) => admitSocket(services, socket, request));
}
