import { createHash } from "node:crypto";
import { Problem } from "@rollbook/core/problems/problem";
import type { Services } from "../services";

const MAX_ATTEMPTS = 10;
export const THROTTLE_SECONDS = 15 * 60;

// People type passwords into the name field by mistake.
function hashName(name: string): string {
  return createHash("sha256").update(name).digest("base64");
}

/** Limits the attempts in 15 minutes. By name, so that thirty teachers behind one address do not lock each other out. */
export async function countAttempt(
  { database: { sql }, now }: Services,
  name: string,
  allowed = MAX_ATTEMPTS,
): Promise<void> {
  await sql
    .deleteFrom("signInAttempts")
    .where("firstAt", "<=", new Date(now() - THROTTLE_SECONDS * 1000).toISOString())
    .execute();
  const { attempts } = await sql
    .insertInto("signInAttempts")
    .values({ nameHash: hashName(name), attempts: 1, firstAt: new Date(now()).toISOString() })
    .onConflict((conflict) =>
      conflict.column("nameHash").doUpdateSet((row) => ({ attempts: row("signInAttempts.attempts", "+", 1) })),
    )
    .returning("attempts")
    .executeTakeFirstOrThrow();
  if (attempts > allowed) throw new Problem("throttled");
}

export async function forgetAttempts({ database }: Services, name: string): Promise<void> {
  await database.sql.deleteFrom("signInAttempts").where("nameHash", "=", hashName(name)).execute();
}

/** Counts before it tries, so that parallel guesses gain nothing. A success clears the count. */
export async function throttled<Result>(
  services: Services,
  name: string,
  attempt: () => Promise<Result>,
  allowed?: number,
): Promise<Result> {
  await countAttempt(services, name, allowed);
  const result = await attempt();
  await forgetAttempts(services, name);
  return result;
}
