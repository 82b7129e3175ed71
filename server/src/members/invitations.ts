import { randomUUID } from "node:crypto";
import { ACCEPT_FORM, newPassword, type User } from "@rollbook/core/accounts/forms";
import { writeAudited } from "@rollbook/core/commands/write-audited";
import { invalid } from "@rollbook/core/problems/problem";
import { all, is } from "@rollbook/core/records/filter";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { hashCode, newCode } from "../accounts/codes";
import { refuseCommonPassword } from "../accounts/common-passwords";
import { requireSecondStep } from "../accounts/second-step";
import { throttled } from "../accounts/throttle";
import { findUser, hashPassword, insertUser, passwordMatches, type StoredUser } from "../accounts/users";
import { type Writer, withOrganizationLocked } from "../commands/write";
import { SqlRows } from "../database/sql-rows";
import type { Services } from "../services";

const VALID_MS = 14 * 24 * 60 * 60 * 1000;

/** Replaces any earlier code of the member. Only its hash is stored, so it is shown this once. */
export async function issueInvitation({ sql, organization, now }: Writer, memberId: string): Promise<string> {
  const code = newCode();
  const secret = { codeHash: hashCode(code), expiresAt: new Date(now + VALID_MS).toISOString() };
  await sql
    .insertInto("invitations")
    .values({ orgId: organization.id, memberId, ...secret })
    .onConflict((conflict) => conflict.columns(["orgId", "memberId"]).doUpdateSet(secret))
    .execute();
  return code;
}

export function acceptInvitation(services: Services, body: unknown): Promise<User> {
  const { email, code, password, name, twoStepCode } = parseFields(ACCEPT_FORM, body);
  const { database } = services;
  const codeHash = hashCode(code);
  return throttled(services, email, async () => {
    const invitation = await database.sql
      .selectFrom("invitations")
      .selectAll()
      .where("codeHash", "=", codeHash)
      .where("expiresAt", ">", new Date(services.now()).toISOString())
      .executeTakeFirst();
    if (!invitation) throw invalid("code", "bad-invitation");
    const { orgId, memberId } = invitation;
    const invited = all(is("id", memberId), is("email", email), is("status", "invited"));
    const [invitee] = await new SqlRows(database, orgId).find("members", invited);
    if (!invitee) throw invalid("code", "bad-invitation");

    const existing = await findUser(database.sql, email);
    if (existing && !(await passwordMatches(existing, password))) throw invalid("password", "existing-password");
    if (existing) await requireSecondStep(services, existing.id, twoStepCode);
    else await refuseCommonPassword("password", parseFields({ password: newPassword }, { password }).password, email);
    const user: StoredUser = existing ?? {
      id: randomUUID(),
      email,
      name: name || invitee.displayName,
      passwordHash: await hashPassword(password),
    };

    await withOrganizationLocked(services, { orgId, userId: user.id }, async ({ sql, tables, now }) => {
      // Checked again under the lock: the code may have been used or revoked while the password was hashed.
      const used = await sql
        .deleteFrom("invitations")
        .where("codeHash", "=", codeHash)
        .returning("memberId")
        .executeTakeFirst();
      const [before] = await tables.find("members", invited);
      if (!used || !before) throw invalid("code", "bad-invitation");
      if (!existing) await insertUser(sql, user, now);
      const after = {
        ...before,
        status: "active" as const,
        userId: user.id,
        displayName: user.name || before.displayName,
      };
      await writeAudited(tables, "members", [{ before, after }]);
    });
    return user;
  });
}
