import { BOTH_STEPS_FORM, CONFIRM_TWO_STEP_FORM, START_TWO_STEP_FORM } from "@rollbook/core/accounts/forms";
import type { RecoveryCodes, TwoStepKey, TwoStepStatus } from "@rollbook/core/accounts/security-api";
import { invalid, Problem } from "@rollbook/core/problems/problem";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { range } from "es-toolkit";
import { TOTP } from "otpauth";
import { auditAccount } from "../audit/account-events";
import type { Sql } from "../database/database";
import type { Services } from "../services";
import { hashCode, newCode } from "./codes";
import { endDevices } from "./devices";
import { hasTwoStep, spendCode } from "./second-step";
import { throttled } from "./throttle";
import type { AccessClaims } from "./tokens";
import { findUser, passwordMatches } from "./users";

const RECOVERY_CODES = 8;
/** 118 bits, too many to be guessed from a stolen hash. */
const RECOVERY_BLOCKS = 6;

function confirmPassword(services: Services, { email }: AccessClaims, password: string): Promise<void> {
  return throttled(services, email, async () => {
    const user = await findUser(services.database.sql, email);
    // The demo's accounts have none to confirm.
    if (user?.passwordHash !== null && !(await passwordMatches(user, password)))
      throw invalid("password", "wrong-password");
  });
}

async function confirmBothSteps(services: Services, claims: AccessClaims, body: unknown): Promise<void> {
  const { password, twoStepCode } = parseFields(BOTH_STEPS_FORM, body);
  if (!(await hasTwoStep(services.database.sql, claims.sub))) throw new Problem("two-step-off");
  await confirmPassword(services, claims, password);
  await spendCode(services, claims.sub, twoStepCode);
}

function replaceRecoveryCodes(sql: Sql, userId: string): Promise<RecoveryCodes> {
  const recoveryCodes = range(RECOVERY_CODES).map(() => newCode(RECOVERY_BLOCKS));
  const rows = recoveryCodes.map((code) => ({ userId, codeHash: hashCode(code) }));
  return sql.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("recoveryCodes").where("userId", "=", userId).execute();
    await transaction.insertInto("recoveryCodes").values(rows).execute();
    return { recoveryCodes };
  });
}

export async function describeTwoStep({ database: { sql } }: Services, { sub }: AccessClaims): Promise<TwoStepStatus> {
  const codes = await sql.selectFrom("recoveryCodes").select("userId").where("userId", "=", sub).execute();
  return { on: await hasTwoStep(sql, sub), recoveryCodesLeft: codes.length };
}

export async function startTwoStep(services: Services, claims: AccessClaims, body: unknown): Promise<TwoStepKey> {
  await confirmPassword(services, claims, parseFields(START_TWO_STEP_FORM, body).password);
  const generator = new TOTP({ issuer: "Rollbook", label: claims.email });
  const secret = generator.secret.base32;
  const stored = await services.database.sql
    .insertInto("twoStep")
    .values({ userId: claims.sub, secret, lastStep: null })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ secret }).where("twoStep.lastStep", "is", null))
    .returning("userId")
    .executeTakeFirst();
  if (!stored) throw new Problem("two-step-on");
  return { secret, uri: generator.toString() };
}

/** Ends the account's other sign-ins, so that each one that exists has passed both steps. */
export async function confirmTwoStep(
  services: Services,
  { sub, sid }: AccessClaims,
  body: unknown,
): Promise<RecoveryCodes> {
  const { sql } = services.database;
  const { twoStepCode } = parseFields(CONFIRM_TWO_STEP_FORM, body);
  if (await hasTwoStep(sql, sub)) throw new Problem("two-step-on");
  await spendCode(services, sub, twoStepCode);
  await endDevices(services, sub, { except: sid });
  await auditAccount(services, sub, { event: "two-step-on" });
  return replaceRecoveryCodes(sql, sub);
}

export async function renewRecoveryCodes(
  services: Services,
  claims: AccessClaims,
  body: unknown,
): Promise<RecoveryCodes> {
  await confirmBothSteps(services, claims, body);
  await auditAccount(services, claims.sub, { event: "recovery-codes-renewed" });
  return replaceRecoveryCodes(services.database.sql, claims.sub);
}

export async function removeTwoStep(
  services: Pick<Services, "database" | "now">,
  userId: string,
  event: "two-step-off" | "two-step-off-by-operator",
): Promise<void> {
  for (const table of ["recoveryCodes", "twoStep"] as const)
    await services.database.sql.deleteFrom(table).where("userId", "=", userId).execute();
  await auditAccount(services, userId, { event });
}

export async function stopTwoStep(services: Services, claims: AccessClaims, body: unknown): Promise<void> {
  await confirmBothSteps(services, claims, body);
  await removeTwoStep(services, claims.sub, "two-step-off");
}
