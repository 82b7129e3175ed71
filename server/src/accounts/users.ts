import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { LOGIN_FORM, REGISTER_FORM, type User } from "@rollbook/core/accounts/forms";
import { invalid, Problem } from "@rollbook/core/problems/problem";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { auditAccount } from "../audit/account-events";
import type { Sql } from "../database/database";
import type { Services } from "../services";
import { refuseCommonPassword } from "./common-passwords";
import { requireSecondStep } from "./second-step";
import { throttled } from "./throttle";

/** OWASP's minimum for Argon2id, the library's default algorithm. It fits a 512 MB host. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export interface StoredUser extends User {
  /** Null for an account that no password opens, such as the demo's. */
  passwordHash: string | null;
}

// Keyboards differ in how they compose accented letters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(), ARGON2);
}

/** Takes as long for an unknown account as for a known one, so timing does not tell them apart. */
export async function passwordMatches(user: StoredUser | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

export function findUser(sql: Sql, email: string): Promise<StoredUser | undefined> {
  return sql.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

export async function insertUser(sql: Sql, user: StoredUser, now: number): Promise<void> {
  const inserted = await sql
    .insertInto("users")
    .values({ ...user, createdAt: new Date(now).toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) throw invalid("email", "email-taken");
}

export async function register({ database, now }: Services, body: unknown): Promise<User> {
  const { email, name, password } = parseFields(REGISTER_FORM, body);
  await refuseCommonPassword("password", password, email);
  const user = { id: randomUUID(), email, name, passwordHash: await hashPassword(password) };
  await insertUser(database.sql, user, now());
  return user;
}

export function logIn(services: Services, body: unknown, device: string): Promise<User> {
  const { email, password, twoStepCode } = parseFields(LOGIN_FORM, body);
  return throttled(services, email, async () => {
    const user = await findUser(services.database.sql, email);
    if (!(await passwordMatches(user, password)) || !user) {
      // Not waited for, because the delay would tell that the account exists.
      if (user)
        auditAccount(services, user.id, { event: "wrong-password", device }).catch((error: Error) =>
          services.logFault("audit failed", error),
        );
      throw new Problem("wrong-credentials");
    }
    await requireSecondStep(services, user.id, twoStepCode);
    return user;
  });
}
