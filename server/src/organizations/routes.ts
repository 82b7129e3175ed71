import { randomUUID } from "node:crypto";
import { can } from "@rollbook/core/access/permissions";
import { writeAudited } from "@rollbook/core/commands/write-audited";
import { foundingMember } from "@rollbook/core/members/founder";
import { type Membership, ORGANIZATION_FORM, type Organization } from "@rollbook/core/organizations/organization";
import { Problem } from "@rollbook/core/problems/problem";
import { parseChanges, parseFields } from "@rollbook/core/records/parse-fields";
import { mapValues } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { readAs } from "../access/caller";
import { SqlTables } from "../commands/sql-tables";
import { writeAs } from "../commands/write";
import { documented, formSchema, kindSchema, listOf, objectOf, TEXT } from "../http/openapi";
import { callerOf, signedInUser } from "../http/route";
import { recordSchema } from "../records/representation";
import type { Services } from "../services";

const organizationSchema = (): object =>
  objectOf({
    id: TEXT,
    name: TEXT,
    country: TEXT,
    timeZone: TEXT,
    ageBands: kindSchema(ORGANIZATION_FORM.ageBands),
    createdAt: TEXT,
  });

export function organizationRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  const create = documented(() => ({
    summary: "Create an organization, as its Admin",
    body: formSchema(ORGANIZATION_FORM),
    reply: organizationSchema(),
  }));
  app.post("/orgs", create, async (request): Promise<Organization> => {
    const { sub: userId, email, name } = await signedInUser(services, request);
    const createdAt = new Date(services.now()).toISOString();
    const organization = { id: randomUUID(), ...parseFields(ORGANIZATION_FORM, request.body), createdAt };
    await database.sql.transaction().execute(async (sql) => {
      await sql
        .insertInto("organizations")
        .values({ ...organization, version: 1, epoch: randomUUID(), lastBeneficiaryNumber: 0 })
        .execute();
      const tables = new SqlTables(
        { engine: database.engine, sql },
        { orgId: organization.id, version: 1, userId, at: createdAt },
      );
      await writeAudited(tables, "members", [
        { after: foundingMember(randomUUID(), { id: userId, email, name }, createdAt) },
      ]);
    });
    return organization;
  });

  const update = documented(() => ({
    summary: "Change an organization's settings",
    body: formSchema(ORGANIZATION_FORM, { partial: true }),
    reply: organizationSchema(),
  }));
  app.patch("/orgs/:org", update, async (request) =>
    writeAs(
      services,
      await callerOf(services, request),
      async ({ reader: { actor }, sql, audit }): Promise<Organization> => {
        if (!can(actor.member, "organization.update")) throw new Problem("forbidden");
        const { id, ...before } = actor.organization;
        const changed = parseChanges(ORGANIZATION_FORM, request.body);
        await sql
          .updateTable("organizations")
          .set({ ...before, ...changed })
          .where("id", "=", id)
          .execute();
        await audit({
          entity: "organizations",
          entityId: id,
          action: "update",
          changes: mapValues(changed, (value, field) => [before[field], value]),
        });
        return { id, ...before, ...changed };
      },
    ),
  );

  const list = documented(() => ({
    summary: "List the caller's organizations",
    reply: objectOf({
      items: listOf(objectOf({ organization: organizationSchema(), member: recordSchema("members") })),
    }),
  }));
  app.get("/orgs", list, async (request) => {
    const { sub: userId } = await signedInUser(services, request);
    const own = await database.sql
      .selectFrom("members")
      .select("orgId")
      .where("userId", "=", userId)
      .where("status", "=", "active")
      .execute();
    const items: Membership[] = [];
    for (const { orgId } of own) {
      const { organization, member } = (await readAs(services, { userId, orgId: String(orgId) })).reader.actor;
      items.push({ organization, member });
    }
    return { items: items.sort((a, b) => a.organization.name.localeCompare(b.organization.name)) };
  });
}
