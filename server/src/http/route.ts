import type { Permission } from "@rollbook/core/access/permissions";
import { requirePermission } from "@rollbook/core/access/permissions";
import { Problem } from "@rollbook/core/problems/problem";
import { idSchema } from "@rollbook/core/records/field";
import { parse, type } from "@rollbook/core/records/schema";
import type { FastifyRequest } from "fastify";
import type { Caller } from "../access/caller";
import { readAs } from "../access/caller";
import type { ScopedReader } from "../access/scoped-reader";
import { verifySignIn } from "../accounts/sign-ins";
import type { AccessClaims } from "../accounts/tokens";
import type { Services } from "../services";

type PathParameters = { org?: string; id?: string };

const pathId = type({ id: idSchema });

export function signedInUser(services: Services, request: FastifyRequest): Promise<AccessClaims> {
  return verifySignIn(services, request.headers.authorization?.replace(/^Bearer /i, ""));
}

export function organizationId(request: FastifyRequest): string {
  const orgId = idSchema((request.params as PathParameters).org);
  if (orgId instanceof type.errors) throw new Problem("not-a-member");
  return orgId;
}

export async function callerOf(services: Services, request: FastifyRequest): Promise<Caller> {
  const { sub } = await signedInUser(services, request);
  return { userId: sub, orgId: organizationId(request) };
}

/** For a read that only some roles may make at all. */
export async function readPermitted(
  services: Services,
  request: FastifyRequest,
  permission: Permission,
): Promise<{ caller: Caller; reader: ScopedReader }> {
  const caller = await callerOf(services, request);
  const { reader } = await readAs(services, caller);
  requirePermission(reader.actor.member, permission);
  return { caller, reader };
}

/** An id that is no UUID names no record. Only a caller who chooses the id is told why. */
export function recordId(request: FastifyRequest, { chosenByCaller = false } = {}): string {
  const { id } = request.params as PathParameters;
  if (!chosenByCaller && !idSchema.allows(id)) throw new Problem("not-found");
  return parse(pathId, { id }).id;
}

/** Fastify's query object has no prototype, which form parsing would not take for plain input. */
export function queryOf(request: FastifyRequest): Record<string, unknown> {
  return { ...(request.query as object) };
}
