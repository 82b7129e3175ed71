import { timingSafeEqual } from "node:crypto";
import type { Role } from "@rollbook/core/records/choices";
import type { Caller } from "../access/caller";
import type { Tokens } from "../accounts/tokens";

/** When a device last synced, and in which role. No write can be dated before it. */
export interface SyncStamp {
  at: number;
  role: Role;
}

export function issueStamp(tokens: Tokens, { orgId, userId }: Caller, { at, role }: SyncStamp): string {
  return [at, role, tokens.seal([orgId, userId, at, role])].join(".");
}

/** Undefined unless this server issued it to this caller. */
export function readStamp(tokens: Tokens, caller: Caller, text = ""): SyncStamp | undefined {
  const [at, role] = text.split(".");
  const stamp = { at: Number(at), role: role as Role };
  const [given, genuine] = [Buffer.from(text), Buffer.from(issueStamp(tokens, caller, stamp))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? stamp : undefined;
}
