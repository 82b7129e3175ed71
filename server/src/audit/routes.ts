import { AUDIT_FILTERS } from "@rollbook/core/audit/topics";
import { historyFrame } from "@rollbook/core/history/api";
import { id, optional } from "@rollbook/core/records/field";
import { parseFields } from "@rollbook/core/records/parse-fields";
import type { FastifyInstance } from "fastify";
import { documented, formSchema, jsonSchema } from "../http/openapi";
import { queryOf, readPermitted, recordId } from "../http/route";
import type { Services } from "../services";
import { readEntries, requireOrderedDays } from "./entries";

const PAGE_SIZE = 50;
const HISTORY_QUERY = { cursor: optional(id) };
const AUDIT_QUERY = { ...AUDIT_FILTERS, ...HISTORY_QUERY };

export function auditRoutes(app: FastifyInstance, services: Services): void {
  const history = documented(() => ({
    summary: "Who changed what in a record or a sheet, with old and new values",
    query: formSchema(HISTORY_QUERY),
    reply: jsonSchema(historyFrame),
  }));
  app.get("/orgs/:org/history/:id", history, async (request) => {
    const { reader } = await readPermitted(services, request, "history.browse");
    const query = { ...parseFields(HISTORY_QUERY, queryOf(request)), recordId: recordId(request) };
    return readEntries(services.database, reader.actor.organization, query, PAGE_SIZE);
  });

  const audit = documented(() => ({
    summary: "The organization's changes, sign-ins, imports and exports",
    query: formSchema(AUDIT_QUERY),
    reply: jsonSchema(historyFrame),
  }));
  app.get("/orgs/:org/audit", audit, async (request) => {
    const { reader } = await readPermitted(services, request, "history.browse");
    const query = parseFields(AUDIT_QUERY, queryOf(request));
    requireOrderedDays(query);
    return readEntries(services.database, reader.actor.organization, query, PAGE_SIZE);
  });
}
