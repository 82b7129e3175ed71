import { randomUUID } from "node:crypto";
import { requirePermission } from "@rollbook/core/access/permissions";
import { PROFILE_FORM, TEACHING_FORM } from "@rollbook/core/members/commands";
import { Problem } from "@rollbook/core/problems/problem";
import { writableKinds } from "@rollbook/core/records/collections";
import { signInName } from "@rollbook/core/records/field";
import { is } from "@rollbook/core/records/filter";
import { asObject } from "@rollbook/core/records/parse-fields";
import type { FastifyInstance } from "fastify";
import { endDevices } from "../accounts/devices";
import { belongsOnlyTo } from "../accounts/memberships";
import { issueResetCode } from "../accounts/passwords";
import { type Writer, writeAs } from "../commands/write";
import { documented, formSchema, objectOf, TEXT } from "../http/openapi";
import { callerOf, recordId } from "../http/route";
import { languageOf } from "../languages/language-of";
import { invitationMail } from "../mail/messages";
import { readRecord, recordSchema } from "../records/representation";
import type { Services } from "../services";
import { issueInvitation } from "./invitations";

async function invite(
  writer: Writer,
  values: Record<string, unknown>,
): Promise<{ email: string; invitationCode: string }> {
  const email = signInName.schema(values.email);
  const [known] = typeof email === "string" ? await writer.reader.find("members", is("email", email)) : [];
  const id = known?.id ?? randomUUID();
  await writer.run("members.invite", { id, values });
  const member = await readRecord(writer.reader, "members", id);
  return { ...member, email: String(email), invitationCode: await issueInvitation(writer, id) };
}

async function accountOf({ reader }: Writer, id: string): Promise<string> {
  requirePermission(reader.actor.member, "members.update");
  const { userId, status } = await reader.get("members", id);
  if (!userId || status !== "active") throw new Problem("not-joined");
  return userId;
}

async function resetCodeFor(writer: Writer, id: string): Promise<object> {
  const { sql, organization, now, audit } = writer;
  const userId = await accountOf(writer, id);
  // Whoever has an Admin's open laptop must not get past the question for the current password.
  if (id === writer.reader.actor.member.id) throw new Problem("forbidden");
  if (!(await belongsOnlyTo(sql, userId, organization.id))) throw new Problem("shared-account");
  await audit({ entity: "members", entityId: id, action: "update", changes: { resetCodeIssued: [false, true] } });
  return { id, resetCode: await issueResetCode(sql, userId, { by: "admin", orgId: organization.id }, now) };
}

export function memberRoutes(app: FastifyInstance, services: Services): void {
  const inviting = documented(() => ({
    summary: "Invite a member, or renew an invitation",
    body: formSchema({ ...writableKinds("members"), ...TEACHING_FORM }),
    reply: { allOf: [recordSchema("members"), objectOf({ invitationCode: TEXT, mailed: { type: "boolean" } })] },
  }));
  app.post("/orgs/:org/members", inviting, async (request) => {
    const [invitation, organizationName] = await writeAs(
      services,
      await callerOf(services, request),
      async (writer) => [await invite(writer, asObject(request.body)), writer.organization.name] as const,
    );
    const mailed = await services.mailer?.send(invitation.email, (url) =>
      invitationMail(url, organizationName, invitation.invitationCode, languageOf(request)),
    );
    return { ...invitation, mailed: mailed ?? false };
  });

  const resetting = documented(() => ({
    summary: "Issue a code with which a member sets a new password",
    reply: objectOf({ id: TEXT, resetCode: TEXT }),
  }));
  app.post("/orgs/:org/members/:id/reset-code", resetting, async (request) =>
    writeAs(services, await callerOf(services, request), (writer) => resetCodeFor(writer, recordId(request))),
  );

  const signingOut = documented(() => ({
    summary: "End a member's sign-ins, as when their phone is lost",
    reply: objectOf({ id: TEXT }),
  }));
  app.post("/orgs/:org/members/:id/sign-out", signingOut, async (request) => {
    const caller = await callerOf(services, request);
    const id = recordId(request);
    const userId = await writeAs(services, caller, async (writer) => {
      const account = await accountOf(writer, id);
      await writer.audit({ entity: "members", entityId: id, action: "update", changes: { signedOut: [false, true] } });
      return account;
    });
    await endDevices(services, userId);
    return { id };
  });

  const profile = documented(() => ({
    summary: "Change one's own name or phone",
    body: formSchema(PROFILE_FORM),
    reply: recordSchema("members"),
  }));
  app.patch("/orgs/:org/profile", profile, async (request) =>
    writeAs(services, await callerOf(services, request), async ({ run, reader }) => {
      await run("members.updateProfile", { values: asObject(request.body) });
      return readRecord(reader, "members", reader.actor.member.id);
    }),
  );
}
