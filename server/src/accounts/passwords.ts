import { FORGOT_FORM, PASSWORD_FORM, RESET_FORM, type User } from "@rollbook/core/accounts/forms";
import type { Language } from "@rollbook/core/languages/languages";
import { invalid } from "@rollbook/core/problems/problem";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { auditAccount } from "../audit/account-events";
import type { Sql } from "../database/database";
import { resetMail } from "../mail/messages";
import type { Services } from "../services";
import { hashCode, newCode } from "./codes";
import { refuseCommonPassword } from "./common-passwords";
import { wakeDevices } from "./devices";
import { belongsOnlyTo } from "./memberships";
import { requireSecondStep } from "./second-step";
import { countAttempt, forgetAttempts, throttled } from "./throttle";
import type { AccessClaims } from "./tokens";
import { findUser, hashPassword, passwordMatches } from "./users";

const HOUR_MS = 60 * 60 * 1000;
/** A code that someone has to carry to its owner needs longer than one in a mailbox. */
const VALID_MS = { mail: HOUR_MS, admin: 48 * HOUR_MS, operator: 48 * HOUR_MS };

export type ResetOrigin = { by: "mail" | "operator" } | { by: "admin"; orgId: string };

/** Each origin has its own code, so asking for a mail cannot spoil a code that an Admin handed out. */
export async function issueResetCode(sql: Sql, userId: string, origin: ResetOrigin, now: number): Promise<string> {
  const code = newCode();
  const secret = {
    codeHash: hashCode(code),
    expiresAt: new Date(now + VALID_MS[origin.by]).toISOString(),
    issuingOrgId: origin.by === "admin" ? origin.orgId : null,
  };
  await sql
    .insertInto("resetCodes")
    .values({ userId, origin: origin.by, ...secret })
    .onConflict((conflict) => conflict.columns(["userId", "origin"]).doUpdateSet(secret))
    .execute();
  return code;
}

/** Ends every sign-in but `keptSignInId`, and every reset code: whoever knew the old password is out. */
async function storePassword(sql: Sql, userId: string, passwordHash: string, keptSignInId?: string): Promise<void> {
  await sql.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
  await sql.deleteFrom("resetCodes").where("userId", "=", userId).execute();
  const signIns = sql.deleteFrom("signIns").where("userId", "=", userId);
  await (keptSignInId ? signIns.where("id", "!=", keptSignInId) : signIns).execute();
}

export async function changePassword(
  services: Services,
  { email, sub, sid }: AccessClaims,
  body: unknown,
): Promise<void> {
  const { sql } = services.database;
  const { currentPassword, newPassword } = parseFields(PASSWORD_FORM, body);
  await refuseCommonPassword("newPassword", newPassword, email);
  await throttled(services, email, async () => {
    if (!(await passwordMatches(await findUser(sql, email), currentPassword)))
      throw invalid("currentPassword", "wrong-password");
    const passwordHash = await hashPassword(newPassword);
    await sql.transaction().execute((transaction) => storePassword(transaction, sub, passwordHash, sid));
  });
  await wakeDevices(services, sub);
  await auditAccount(services, sub, { event: "password-changed" });
}

/** Answers alike whether or not the account exists, and waits for neither the code nor the mail, whose delay would tell. */
export async function mailResetCode(services: Services, body: unknown, language: Language): Promise<void> {
  const { database, mailer, now } = services;
  const { email } = parseFields(FORGOT_FORM, body);
  await countAttempt(services, `mail to ${email}`);
  const user = await findUser(database.sql, email);
  if (!user || !mailer) return;
  issueResetCode(database.sql, user.id, { by: "mail" }, now())
    .then((code) => mailer.send(email, (publicUrl) => resetMail(publicUrl, code, language)))
    .catch((error: Error) => services.logFault("reset mail failed", error));
}

export async function resetPassword(services: Services, body: unknown): Promise<User> {
  const { sql } = services.database;
  const { email, code, password, twoStepCode } = parseFields(RESET_FORM, body);
  await refuseCommonPassword("password", password, email);
  // Counted apart from sign-ins, because it is the way out for someone who has used those up.
  return throttled(services, `reset of ${email}`, async () => {
    const [user, passwordHash] = await Promise.all([findUser(sql, email), hashPassword(password)]);
    if (!user) throw invalid("code", "bad-reset-code");
    const given = { userId: user.id, codeHash: hashCode(code) };
    const valid = await sql
      .selectFrom("resetCodes")
      .select("issuingOrgId")
      .where((row) => row.and(given))
      .where("expiresAt", ">", new Date(services.now()).toISOString())
      .executeTakeFirst();
    if (!valid || (valid.issuingOrgId && !(await belongsOnlyTo(sql, user.id, valid.issuingOrgId))))
      throw invalid("code", "bad-reset-code");
    await requireSecondStep(services, user.id, twoStepCode);
    await sql.transaction().execute(async (transaction) => {
      const spending = transaction.deleteFrom("resetCodes").where((row) => row.and(given));
      if (!(await spending.returning("userId").executeTakeFirst())) throw invalid("code", "bad-reset-code");
      await storePassword(transaction, user.id, passwordHash);
    });
    await forgetAttempts(services, email);
    await wakeDevices(services, user.id);
    await auditAccount(services, user.id, { event: "password-reset" });
    return user;
  });
}
