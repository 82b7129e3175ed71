import { randomUUID } from "node:crypto";
import { requirePermission } from "@rollbook/core/access/permissions";
import { writeAudited } from "@rollbook/core/commands/write-audited";
import { foundingMember } from "@rollbook/core/members/founder";
import {
  type Membership,
  ORGANIZATION_FORM,
  type Organization,
  SETTINGS_FORM,
} from "@rollbook/core/organizations/organization";
import { Problem } from "@rollbook/core/problems/problem";
import { parseChanges, parseFields } from "@rollbook/core/records/parse-fields";
import { mapValues } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { membershipIn } from "../access/caller";
import { membershipsOf } from "../accounts/memberships";
import { hasTwoStep } from "../accounts/second-step";
import { SqlTables } from "../commands/sql-tables";
import { type Writer, writeAs } from "../commands/write";
import { SqlRows } from "../database/sql-rows";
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
    requiresTwoStep: { type: "boolean" },
    createdAt: TEXT,
  });

async function changeSettings({ reader: { actor }, sql, audit }: Writer, body: unknown): Promise<Organization> {
  requirePermission(actor.member, "organization.update");
  const { id, ...before } = actor.organization;
  const changed = parseChanges(SETTINGS_FORM, body);
  if (changed.requiresTwoStep && !(await hasTwoStep(sql, String(actor.member.userId))))
    throw new Problem("two-step-off");
  const after = { ...before, ...changed };
  const stored = { ...after, requiresTwoStep: Number(after.requiresTwoStep) };
  await sql.updateTable("organizations").set(stored).where("id", "=", id).execute();
  const changes = mapValues(changed, (value, field) => [before[field], value]);
  await audit({ entity: "organizations", entityId: id, action: "update", changes });
  return { id, ...after };
}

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
    return { ...organization, requiresTwoStep: false };
  });

  const update = documented(() => ({
    summary: "Change an organization's settings",
    body: formSchema(SETTINGS_FORM, { partial: true }),
    reply: organizationSchema(),
  }));
  app.patch("/orgs/:org", update, async (request) =>
    writeAs(services, await callerOf(services, request), (writer) => changeSettings(writer, request.body)),
  );

  const list = documented(() => ({
    summary: "List the caller's organizations",
    reply: objectOf({
      items: listOf(
        objectOf({
          organization: organizationSchema(),
          member: recordSchema("members"),
          needsTwoStep: { type: "boolean" },
        }),
      ),
    }),
  }));
  app.get("/orgs", list, async (request) => {
    const { sub: userId } = await signedInUser(services, request);
    const items: Membership[] = [];
    for (const { orgId } of await membershipsOf(database.sql, userId)) {
      const row = await database.sql
        .selectFrom("organizations")
        .selectAll()
        .where("id", "=", orgId)
        .executeTakeFirstOrThrow();
      items.push(await membershipIn(new SqlRows(database, orgId), row, userId));
    }
    return { items: items.sort((a, b) => a.organization.name.localeCompare(b.organization.name)) };
  });
}
