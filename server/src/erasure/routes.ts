import { idsFrame } from "@rollbook/core/erasure/api";
import { parse } from "@rollbook/core/records/schema";
import type { FastifyInstance } from "fastify";
import { readAs } from "../access/caller";
import { writeAs } from "../commands/write";
import { SqlRows } from "../database/sql-rows";
import { documented, jsonSchema } from "../http/openapi";
import { callerOf, recordId } from "../http/route";
import { readRecord, recordSchema } from "../records/representation";
import type { Services } from "../services";
import { erasedAmong } from "./erased-among";
import { keepPurging } from "./keep-purging";
import { notePurgeDue } from "./purge";
import { clearTraces } from "./traces";

export function erasureRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;
  const purge = keepPurging(app, services);

  const erasing = documented(() => ({
    summary: "Erase a person for good, keeping only their code, gender, birth year and marks",
    reply: recordSchema("beneficiaries"),
  }));
  app.post("/orgs/:org/beneficiaries/:id/erase", erasing, async (request) => {
    const caller = await callerOf(services, request);
    const id = recordId(request);
    const remains = await writeAs(services, caller, async ({ run, reader, sql }) => {
      await run("beneficiaries.erase", { id });
      await clearTraces(new SqlRows({ engine: database.engine, sql }, caller.orgId), id);
      await notePurgeDue(sql);
      return readRecord(reader, "beneficiaries", id);
    });
    await purge();
    return remains;
  });

  const asking = documented(() => ({
    summary: "Which of the records that a device still mentions are of erased people",
    body: jsonSchema(idsFrame),
    reply: jsonSchema(idsFrame),
  }));
  app.post("/orgs/:org/sync/erased", asking, async (request) => {
    const caller = await callerOf(services, request);
    await readAs(services, caller);
    return { ids: await erasedAmong(new SqlRows(database, caller.orgId), parse(idsFrame, request.body).ids) };
  });
}
