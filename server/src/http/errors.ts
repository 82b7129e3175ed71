import type { ProblemCode } from "@rollbook/core/problems/catalogue";
import { Problem } from "@rollbook/core/problems/problem";
import type { FastifyError, FastifyReply } from "fastify";
import { THROTTLE_SECONDS } from "../accounts/throttle";
import { outageOf } from "./outage";

const FASTIFY_REFUSALS: Record<number, ProblemCode> = {
  404: "no-such-route",
  413: "too-large",
  415: "wrong-media-type",
};

/** Undefined for a fault, which is not the request's doing. */
export function refusalOf(error: FastifyError | Problem): Problem | undefined {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  return statusCode < 500 ? new Problem(FASTIFY_REFUSALS[statusCode] ?? "bad-request") : undefined;
}

export function replyWithProblem(error: FastifyError | Problem, reply: FastifyReply): void {
  const problem = refusalOf(error) ?? new Problem(outageOf(error) ?? "internal");
  if (problem.code === "throttled") reply.header("retry-after", THROTTLE_SECONDS);
  if (problem.status === 401) reply.header("www-authenticate", "Bearer");
  reply.status(problem.status).type("application/problem+json").send(problem.toJSON());
}
