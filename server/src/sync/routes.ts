import { is, NOTHING } from "@rollbook/core/records/filter";
import { parse, type } from "@rollbook/core/records/schema";
import { historyQuery, type PushReply, pushRequest, replyFrames } from "@rollbook/core/sync/protocol";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { WebSocket } from "ws";
import { readAs } from "../access/caller";
import { verifySignIn } from "../accounts/sign-ins";
import { documented, jsonSchema, objectOf, TEXT } from "../http/openapi";
import { callerOf, organizationId, queryOf } from "../http/route";
import type { Services } from "../services";
import { CHANGED, REFUSED } from "./change-feed";
import { pull, withMarks } from "./pull";
import { push } from "./push";

const GREETING_TIMEOUT_MS = 10_000;
const greeting = type("string.json.parse").to({ accessToken: "string" });

function admitSocket(services: Services, socket: WebSocket, request: FastifyRequest): void {
  const timeout = setTimeout(() => socket.close(REFUSED), GREETING_TIMEOUT_MS);
  socket.once("close", () => clearTimeout(timeout));
  socket.once("message", async (message) => {
    try {
      const { sub: userId, sid } = await verifySignIn(services, parse(greeting, String(message)).accessToken);
      const orgId = organizationId(request);
      await readAs(services, { userId, orgId });
      clearTimeout(timeout);
      if (socket.readyState !== socket.OPEN) return;
      services.changeFeed.add(orgId, { socket, signInId: sid });
      // Covers whatever changed between the device's last pull and this moment.
      socket.send(CHANGED);
    } catch {
      socket.close(REFUSED);
    }
  });
}

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/sync";

  const pulling = documented(() => ({
    summary: "A page of what changed since a cursor",
    query: objectOf({ cursor: TEXT }, []),
    reply: jsonSchema(replyFrames.pull),
  }));
  app.get(`${path}/pull`, pulling, async (request) => {
    const { reader, organization } = await readAs(services, await callerOf(services, request));
    return pull(reader, organization, queryOf(request).cursor);
  });

  const pushing = documented(() => ({
    summary: "Apply queued commands, each at most once",
    body: jsonSchema(pushRequest),
    reply: jsonSchema(replyFrames.push),
  }));
  app.post(`${path}/push`, pushing, async (request): Promise<PushReply> => {
    const caller = await callerOf(services, request);
    const { organization } = await readAs(services, caller);
    return {
      epoch: organization.epoch,
      outcomes: await push(services, caller, parse(pushRequest, request.body).envelopes),
    };
  });

  const history = documented(() => ({
    summary: "One day's sessions and staff attendance, or one session",
    query: jsonSchema(historyQuery),
    reply: jsonSchema(replyFrames.history),
  }));
  app.get(`${path}/history`, history, async (request) => {
    const { reader } = await readAs(services, await callerOf(services, request));
    const { date, sessionId } = parse(historyQuery, queryOf(request));
    const wanted = sessionId ? is("id", sessionId) : date ? is("date", date) : NOTHING;
    const staffAttendance = await reader.find("staffAttendance", date ? is("date", date) : NOTHING);
    return { rows: await withMarks(reader, { sessions: await reader.find("sessions", wanted), staffAttendance }) };
  });

  app.get(`${path}/changes`, { websocket: true }, (socket, request) => admitSocket(services, socket, request));
}
