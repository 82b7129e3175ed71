import type { Approvals, Decisions } from "@rollbook/core/approvals/api";
import { approvalsFrame, decisionRequest } from "@rollbook/core/approvals/api";
import type { SheetInput } from "@rollbook/core/attendance/commands";
import { isIn } from "@rollbook/core/records/filter";
import { parse } from "@rollbook/core/records/schema";
import { compact, keyBy, pick, upperFirst } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import type { Caller } from "../access/caller";
import type { ScopedReader } from "../access/scoped-reader";
import { documented, jsonSchema } from "../http/openapi";
import { readPermitted } from "../http/route";
import type { Services } from "../services";
import { withCarried } from "../sync/pull";
import { DECISIONS, decideOne } from "./decide";
import { countHeld } from "./hold";

const LISTED_AT_ONCE = 200;

async function listHeld({ database }: Services, caller: Caller, reader: ScopedReader): Promise<Approvals> {
  const held = await database.sql
    .selectFrom("heldWrites")
    .selectAll()
    .where("orgId", "=", caller.orgId)
    .orderBy("id")
    .limit(LISTED_AT_ONCE)
    .execute();
  const authors = keyBy(
    await reader.find(
      "members",
      isIn(
        "id",
        held.map(({ memberId }) => memberId),
      ),
    ),
    ({ id }) => id,
  );
  const items = held.map((row) => ({
    ...pick(row, ["id", "name", "reason", "madeAt", "arrivedAt"]),
    author: authors[row.memberId]?.displayName || String(authors[row.memberId]?.email),
    input: JSON.parse(row.input) as Partial<SheetInput>,
  }));
  const sessions = await reader.find("sessions", isIn("id", compact(items.map(({ input }) => input.sessionId))));
  return { items, rows: await withCarried(reader, { sessions }), total: await countHeld(database.sql, caller) };
}

export function approvalRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/approvals";

  const listing = documented(() => ({
    summary: "The oldest queued writes that wait for an Admin",
    reply: jsonSchema(approvalsFrame),
  }));
  app.get(path, listing, async (request) => {
    const { caller, reader } = await readPermitted(services, request, "approvals.browse");
    return listHeld(services, caller, reader);
  });

  for (const decision of Object.keys(DECISIONS) as (keyof typeof DECISIONS)[]) {
    const deciding = documented(() => ({
      summary: `${upperFirst(decision)} waiting writes`,
      body: jsonSchema(decisionRequest),
      reply: jsonSchema(approvalsFrame),
    }));
    app.post(`${path}/${decision}`, deciding, async (request): Promise<Decisions> => {
      const { caller } = await readPermitted(services, request, "approvals.browse");
      const items: Decisions["items"] = [];
      // In the order of arrival, so that a registration comes before the sheet that names the person.
      for (const id of parse(decisionRequest, request.body).ids.sort())
        items.push(await decideOne(services, caller, decision, id));
      return { items };
    });
  }
}
