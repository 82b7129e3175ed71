import { createHash } from "node:crypto";
import { Problem } from "@rollbook/core/problems/problem";
import type { Services } from "../services";

const MAX_ATTEMPTS = 10;
export const THROTTLE_SECONDS = 15 * 60;

/**
 * Allows ten failed attempts per sign-in name in 15 minutes. It counts by name, so that thirty teachers
 * behind one address do not lock each other out, and counts first, so that parallel guesses gain nothing.
 */
export async function throttled<Result>(
  { database, now }: Services,
  name: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const { sql } = database;
  // People type passwords into the name field by mistake.
  const nameHash = createHash("sha256").update(name).digest("base64");
  await sql
    .deleteFrom("signInAttempts")
    .where("firstAt", "<=", new Date(now() - THROTTLE_SECONDS * 1000).toISOString())
    .execute();
  const { attempts } = await sql
    .insertInto("signInAttempts")
    .values({ nameHash, attempts: 1, firstAt: new Date(now()).toISOString() })
    .onConflict((conflict) =>
      conflict.column("nameHash").doUpdateSet((row) => ({ attempts: row("signInAttempts.attempts", "+", 1) })),
    )
    .returning("attempts")
    .executeTakeFirstOrThrow();
  if (attempts > MAX_ATTEMPTS) throw new Problem("throttled");
  const result = await attempt();
  await sql.deleteFrom("signInAttempts").where("nameHash", "=", nameHash).execute();
  return result;
}
