import { randomUUID } from "node:crypto";
import type { SignInReply, User } from "@rollbook/core/accounts/forms";
import type { AccountEvent } from "@rollbook/core/audit/topics";
import { isProblem, Problem } from "@rollbook/core/problems/problem";
import { auditAccount } from "../audit/account-events";
import type { Services } from "../services";
import type { AccessClaims } from "./tokens";

export const REFRESH_SECONDS = 60 * 24 * 60 * 60;

export type Issued = Required<SignInReply>;
type Issuer = Pick<Services, "database" | "tokens" | "now">;

async function issue({ tokens }: Issuer, { id, email, name }: User, sid: string, generation: number): Promise<Issued> {
  return {
    accessToken: await tokens.sign("access", { sub: id, sid, email, name }),
    refreshToken: await tokens.sign("refresh", { sid, generation }),
    user: { id, email, name },
  };
}

/** A sign-in that was last used before this has lapsed. */
export function lapsedBefore(now: number): string {
  return new Date(now - REFRESH_SECONDS * 1000).toISOString();
}

export async function startSignIn(services: Issuer, user: User, device = ""): Promise<Issued> {
  const { sql } = services.database;
  const startedAt = new Date(services.now()).toISOString();
  const signIn = { id: randomUUID(), userId: user.id, generation: 0, device, startedAt, lastUsedAt: startedAt };
  await sql
    .deleteFrom("signIns")
    .where("userId", "=", user.id)
    .where("lastUsedAt", "<=", lapsedBefore(services.now()))
    .execute();
  await sql.insertInto("signIns").values(signIn).execute();
  await auditAccount(services, user.id, { event: "signed-in", device });
  return issue(services, user, signIn.id, signIn.generation);
}

export async function endSignIn(
  services: Services,
  refreshToken: string | undefined,
  event: AccountEvent = "signed-out",
): Promise<void> {
  const claims = await services.tokens.verify("refresh", refreshToken).catch((error: unknown) => {
    if (!isProblem(error, "signed-out")) throw error;
  });
  if (!claims) return;
  const ended = await services.database.sql
    .deleteFrom("signIns")
    .where("id", "=", claims.sid)
    .returningAll()
    .executeTakeFirst();
  if (ended && ended.lastUsedAt > lapsedBefore(services.now()))
    await auditAccount(services, ended.userId, { event, device: ended.device });
}

/**
 * Trades a refresh token for the next one. The token before the newest still works, and gives the same
 * answer, so a lost reply costs nothing. Any older one means that two parties hold the sign-in: it ends.
 */
export async function refreshSignIn(services: Services, refreshToken: string | undefined): Promise<Issued> {
  const { sql } = services.database;
  const { sid, generation } = await services.tokens.verify("refresh", refreshToken);
  const now = services.now();
  const signIn = await sql
    .updateTable("signIns")
    .set({ generation: generation + 1, lastUsedAt: new Date(now).toISOString() })
    .where("id", "=", sid)
    .where("generation", "in", [generation, generation + 1])
    .where("lastUsedAt", ">", lapsedBefore(now))
    .returning("userId")
    .executeTakeFirst();
  if (!signIn) {
    await endSignIn(services, refreshToken, "token-reused");
    throw new Problem("signed-out");
  }
  const user = await sql.selectFrom("users").selectAll().where("id", "=", signIn.userId).executeTakeFirstOrThrow();
  return issue(services, user, sid, generation + 1);
}

export async function verifySignIn(
  { database, tokens }: Services,
  accessToken: string | undefined,
): Promise<AccessClaims> {
  const claims = await tokens.verify("access", accessToken);
  const signIn = await database.sql
    .selectFrom("signIns")
    .select("userId")
    .where("id", "=", claims.sid)
    .executeTakeFirst();
  // Whoever has the signing key, as from a backup, must still not pass as another user.
  if (!signIn || signIn.userId !== claims.sub) throw new Problem("signed-out");
  return claims;
}
