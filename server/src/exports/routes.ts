import type { Readable } from "node:stream";
import type { Actor } from "@rollbook/core/access/actor";
import { requirePermission } from "@rollbook/core/access/permissions";
import { AUDIT_FILTERS, type AuditFilters } from "@rollbook/core/audit/topics";
import { type Download, downloadFrame } from "@rollbook/core/exports/api";
import type { Organization } from "@rollbook/core/organizations/organization";
import type { Kinds } from "@rollbook/core/records/field";
import { parseChanges } from "@rollbook/core/records/parse-fields";
import type { FastifyInstance } from "fastify";
import { readAs } from "../access/caller";
import { requireOrderedDays } from "../audit/entries";
import { exportEntry } from "../audit/export-entry";
import { writeAs } from "../commands/write";
import { BINARY, documented, formSchema, jsonSchema } from "../http/openapi";
import { callerOf } from "../http/route";
import type { Services } from "../services";
import { everythingOf } from "./everything";
import { archiveOf } from "./files/archive";
import { streamOf } from "./files/stream";
import { asCsv } from "./formats";
import { auditTable } from "./tables";
import { issueTicket, spendTicket } from "./tickets";

interface Export {
  summary: string;
  form: Kinds;
  extension: string;
  mediaType: string;
  open(services: Services, organization: Organization, filters: AuditFilters): Readable | Promise<Readable>;
}

const EXPORTS: Record<"everything" | "audit", Export> = {
  everything: {
    summary: "Prepare a zip of all of the organization's records, history and photos",
    form: {},
    extension: "zip",
    mediaType: "application/zip",
    open: ({ database, writeQueue }, organization) =>
      archiveOf(everythingOf(database, organization), writeQueue.giveWay),
  },
  audit: {
    summary: "Prepare a CSV file of the audit log",
    form: AUDIT_FILTERS,
    extension: "csv",
    mediaType: "text/csv; charset=utf-8",
    open: ({ database, writeQueue }, ...asked) => streamOf(asCsv(auditTable(database, ...asked)), writeQueue.giveWay),
  },
};

type Requested = { kind: keyof typeof EXPORTS; name: string; filters: AuditFilters };

function requireExporter({ member }: Actor): void {
  requirePermission(member, "organization.export");
}

export function downloadRoutes(app: FastifyInstance, services: Services): void {
  for (const [kind, { summary, form, extension }] of Object.entries(EXPORTS)) {
    const preparing = documented(() => ({ summary, body: formSchema(form), reply: jsonSchema(downloadFrame) }));
    app.post(`/orgs/:org/exports/${kind}`, preparing, async (request): Promise<Download> => {
      const caller = await callerOf(services, request);
      return writeAs(services, caller, async ({ reader: { actor }, sql, audit, now }) => {
        requireExporter(actor);
        const filters = parseChanges(form, request.body ?? {});
        requireOrderedDays(filters);
        await audit(exportEntry(caller.orgId, { kind, ...filters }));
        const name = `rollbook-${kind}-${actor.today}.${extension}`;
        return { name, path: `/auth/downloads/${await issueTicket(sql, caller, { kind, name, filters }, now)}` };
      });
    });
  }

  const fetching = documented(() => ({
    summary: "A prepared export. The address works once, for a minute.",
    reply: { content: { "*/*": BINARY } },
    public: true,
  }));
  // A HEAD request would spend the ticket.
  app.get("/auth/downloads/:ticket", { ...fetching, exposeHeadRoute: false }, async ({ params }, reply) => {
    const { ticket } = params as { ticket: string };
    const { request, ...caller } = await spendTicket<Requested>(services.database.sql, ticket, services.now());
    const { actor } = (await readAs(services, caller)).reader;
    requireExporter(actor);
    const { mediaType, open } = EXPORTS[request.kind];
    reply.header("content-disposition", `attachment; filename="${request.name}"`).type(mediaType);
    return reply.send(await open(services, actor.organization, request.filters));
  });
}
