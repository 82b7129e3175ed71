import { throttle } from "es-toolkit";
import {
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
  type LogLevel,
} from "fastify";
import { type Outage, outageOf } from "./outage";

const REPEAT_OUTAGE_MS = 10_000;

export type LogFault = (what: string, error: Error, request?: FastifyRequest) => void;

/** Leaves out the error's message, in which a database may quote a person's data. */
export function describeFault(error: Error & { code?: unknown }): object {
  const frames = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  return { name: error.name, code: error.code, frames };
}

/** Gives the route's pattern, because an address can hold a name or a one-time code. */
function describeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions?.url };
}

/** Lines of JSON on standard error. The serializers hold Fastify's and its plugins' own lines to the same rules. */
export function loggingOptions(level: LogLevel): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logger: {
      level,
      stream: process.stderr,
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        req: describeRequest,
        err: (error) => ({ ...describeFault(error), type: error.name, message: "", stack: "" }),
      },
    },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", async (request, { statusCode: status, elapsedTime }) => {
    if (status === 403 || status === 429) request.log.info({ req: request, status }, "request refused");
    else request.log.debug({ req: request, status, ms: Math.round(elapsedTime) }, "request");
  });
}

export function faultLogger({ log }: FastifyInstance): LogFault {
  // An outage fails every request, and its log must not be what fills the disk.
  const nowAndThen = (message: string): ((details: object) => void) =>
    throttle((details: object) => log.error(details, message), REPEAT_OUTAGE_MS, { edges: ["leading"] });
  const outages: Record<Outage, (details: object) => void> = {
    "disk-full": nowAndThen("the database's disk is full"),
    "database-away": nowAndThen("the database cannot be reached"),
  };
  return (what, error, request) => {
    const outage = outageOf(error);
    if (outage) outages[outage]({ outage, code: ((error.cause ?? error) as { code?: string }).code });
    else log.error({ ...(request && { req: request }), fault: describeFault(error) }, what);
  };
}
