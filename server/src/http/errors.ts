import type { ProblemCode } from "@rollbook/core/problems/catalogue";
import { Problem } from "@rollbook/core/problems/problem";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { THROTTLE_SECONDS } from "../accounts/throttle";

const FASTIFY_REFUSALS: Record<number, ProblemCode> = {
  404: "no-such-route",
  413: "too-large",
  415: "wrong-media-type",
};

/** Leaves out the error's message, in which a database may quote a person's data. */
export function describeFault(error: Error & { code?: unknown }): object {
  const frames = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  return { name: error.name, code: error.code, frames };
}

function toProblem(error: FastifyError | Problem, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) return new Problem(FASTIFY_REFUSALS[statusCode] ?? "bad-request");
  request.log.error({ route: request.routeOptions.url, fault: describeFault(error) }, "request failed");
  return new Problem("internal");
}

export function replyWithProblem(error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply): void {
  const problem = toProblem(error, request);
  if (problem.code === "throttled") reply.header("retry-after", THROTTLE_SECONDS);
  if (problem.status === 401) reply.header("www-authenticate", "Bearer");
  reply.status(problem.status).type("application/problem+json").send(problem.toJSON());
}
