import { parseQuery, type QueryName, type ReportFilter, type ReportQuery } from "@rollbook/core/reports/queries";
import { once } from "es-toolkit";
import type { FastifyRequest } from "fastify";
import type { Caller } from "../access/caller";
import { SqlRows } from "../database/sql-rows";
import { queryOf, readPermitted } from "../http/route";
import type { Services } from "../services";
import { openLedger } from "./ledger/ledger";
import { type Selection, select } from "./selection";

export interface ReportRequest<Name extends QueryName> {
  caller: Caller;
  query: ReportQuery<Name>;
  /** Runs `work` on one snapshot of the database, so that its figures agree with each other. */
  read<Result>(work: (selection: Selection) => Promise<Result>): Promise<Result>;
}

export async function openReport<Name extends QueryName>(
  services: Services,
  request: FastifyRequest,
  name: Name,
): Promise<ReportRequest<Name>> {
  const { caller, reader } = await readPermitted(services, request, "reports.browse");
  const query = parseQuery(name, queryOf(request));
  // As after a burst of writes, or a stop that came before the packer's turn.
  const catchUp = once(() => services.ledgerPacker.packNow(caller.orgId));
  return {
    caller,
    query,
    read: (work) =>
      services.database.report(async (sql) => {
        const snapshot = new SqlRows({ engine: services.database.engine, sql }, caller.orgId);
        const ledger = openLedger(snapshot, reader.actor.scope.sessions.rows, catchUp);
        return work(await select(reader.on(sql), ledger, query as ReportFilter));
      }),
  };
}
