import { parseQuery, type QueryName, type ReportFilter, type ReportQuery } from "@rollbook/core/reports/queries";
import type { FastifyRequest } from "fastify";
import type { Caller } from "../access/caller";
import { queryOf, readPermitted } from "../http/route";
import type { Services } from "../services";
import type { createLedgers } from "./ledgers";
import { type Selection, select } from "./selection";

export interface ReportServices extends Services {
  ledgerFor: ReturnType<typeof createLedgers>;
}

export interface ReportRequest<Name extends QueryName> {
  caller: Caller;
  query: ReportQuery<Name>;
  /** Runs `work` on one snapshot of the database, so that its figures agree with each other. */
  read<Result>(work: (selection: Selection) => Promise<Result>): Promise<Result>;
}

export async function openReport<Name extends QueryName>(
  services: ReportServices,
  request: FastifyRequest,
  name: Name,
): Promise<ReportRequest<Name>> {
  const { caller, reader } = await readPermitted(services, request, "reports.browse");
  const query = parseQuery(name, queryOf(request));
  return {
    caller,
    query,
    read: (work) =>
      services.database.report(async (sql) => {
        const organization = sql.selectFrom("organizations").where("id", "=", caller.orgId);
        const { epoch, version } = await organization.select(["epoch", "version"]).executeTakeFirstOrThrow();
        const snapshot = { reader: reader.on(sql), version };
        return work(await select(snapshot, services.ledgerFor(reader, epoch), query as ReportFilter));
      }),
  };
}
