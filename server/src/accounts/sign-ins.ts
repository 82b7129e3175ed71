import { randomUUID } from "node:crypto";
import type { SignInReply, User } from "@rollbook/core/accounts/forms";
import { Problem } from "@rollbook/core/problems/problem";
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

export async function startSignIn(services: Issuer, user: User): Promise<Issued> {
  const signIn = {
    id: randomUUID(),
    userId: user.id,
    generation: 0,
    lastUsedAt: new Date(services.now()).toISOString(),
  };
  await services.database.sql.insertInto("signIns").values(signIn).execute();
  return issue(services, user, signIn.id, signIn.generation);
}

export async function endSignIn({ database, tokens }: Services, refreshToken: string | undefined): Promise<void> {
  const { sid } = await tokens.verify("refresh", refreshToken);
  await database.sql.deleteFrom("signIns").where("id", "=", sid).execute();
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
    .where("lastUsedAt", ">", new Date(now - REFRESH_SECONDS * 1000).toISOString())
    .returning("userId")
    .executeTakeFirst();
  if (!signIn) {
    await endSignIn(services, refreshToken);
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
  const signIn = await database.sql.selectFrom("signIns").select("id").where("id", "=", claims.sid).executeTakeFirst();
  if (!signIn) throw new Problem("signed-out");
  return claims;
}
