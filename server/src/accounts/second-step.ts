import { toAsciiDigits } from "@rollbook/core/languages/digits";
import { invalid, Problem } from "@rollbook/core/problems/problem";
import { TOTP } from "otpauth";
import { auditAccount } from "../audit/account-events";
import type { Sql } from "../database/database";
import type { Services } from "../services";
import { hashCode } from "./codes";
import { throttled } from "./throttle";

/** Fewer than for a password, because there are only a million codes. */
const MAX_ATTEMPTS = 5;

export async function hasTwoStep(sql: Sql, userId: string): Promise<boolean> {
  const confirmed = sql.selectFrom("twoStep").select("userId").where("lastStep", "is not", null);
  return (await confirmed.where("userId", "=", userId).executeTakeFirst()) !== undefined;
}

/** Allows for a clock that is one step off. The update lets only one of two requests with the same code through. */
async function spendAppCode({ database: { sql }, now }: Services, userId: string, token: string): Promise<boolean> {
  const stored = await sql.selectFrom("twoStep").select("secret").where("userId", "=", userId).executeTakeFirst();
  if (!stored) return false;
  const timestamp = now();
  const drift = new TOTP(stored).validate({ token, timestamp, window: 1 });
  if (drift === null) return false;
  const lastStep = TOTP.counter({ timestamp }) + drift;
  const spent = await sql
    .updateTable("twoStep")
    .set({ lastStep })
    .where("userId", "=", userId)
    .where("secret", "=", stored.secret)
    .where((row) => row("lastStep", "is", null).or("lastStep", "<", lastStep))
    .returning("userId")
    .executeTakeFirst();
  return spent !== undefined;
}

async function spendRecoveryCode(services: Services, userId: string, code: string): Promise<boolean> {
  const spent = await services.database.sql
    .deleteFrom("recoveryCodes")
    .where("userId", "=", userId)
    .where("codeHash", "=", hashCode(code))
    .returning("userId")
    .executeTakeFirst();
  if (spent) await auditAccount(services, userId, { event: "recovery-code-used" });
  return spent !== undefined;
}

/** Has a count of its own, which neither the right password nor a reset clears. */
export function spendCode(services: Services, userId: string, typed: string): Promise<void> {
  const code = toAsciiDigits(typed).replace(/\s/g, "");
  const spend = /^\d{6}$/.test(code) ? spendAppCode : spendRecoveryCode;
  const attempt = async (): Promise<void> => {
    if (await spend(services, userId, code)) return;
    await auditAccount(services, userId, { event: "wrong-two-step-code" });
    throw invalid("twoStepCode", "bad-two-step-code");
  };
  return throttled(services, `second step of ${userId}`, attempt, MAX_ATTEMPTS);
}

/** Every way of signing in calls this once its first step has passed, and before it changes anything. */
export async function requireSecondStep(services: Services, userId: string, code: string | null): Promise<void> {
  if (!(await hasTwoStep(services.database.sql, userId))) return;
  if (!code) throw new Problem("two-step-code-needed");
  await spendCode(services, userId, code);
}
