import { randomUUID } from "node:crypto";
import { TEACHING_FORM } from "@rollbook/core/members/commands";
import { writableKinds } from "@rollbook/core/records/collections";
import { signInName } from "@rollbook/core/records/field";
import { is } from "@rollbook/core/records/filter";
import { asObject } from "@rollbook/core/records/parse-fields";
import type { FastifyInstance } from "fastify";
import { writeAs } from "../commands/write";
import { documented, formSchema, objectOf, TEXT } from "../http/openapi";
import { callerOf } from "../http/route";
import { readRecord, recordSchema } from "../records/representation";
import type { Services } from "../services";
import { issueInvitation } from "./invitations";

export function memberRoutes(app: FastifyInstance, services: Services): void {
  const invite = documented(() => ({
    summary: "Invite a member, or renew an invitation",
    body: formSchema({ ...writableKinds("members"), ...TEACHING_FORM }),
    reply: { allOf: [recordSchema("members"), objectOf({ invitationCode: TEXT })] },
  }));
  app.post("/orgs/:org/members", invite, async (request) =>
    writeAs(services, await callerOf(services, request), async (writer) => {
      const values = asObject(request.body);
      const email = signInName.schema(values.email);
      const [known] = typeof email === "string" ? await writer.reader.find("members", is("email", email)) : [];
      const id = known?.id ?? randomUUID();
      await writer.run("members.invite", { id, values });
      return { ...(await readRecord(writer.reader, "members", id)), invitationCode: await issueInvitation(writer, id) };
    }),
  );
}
