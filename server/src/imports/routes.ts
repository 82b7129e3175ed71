import { importFrame, previewFrame, progressFrame } from "@rollbook/core/imports/api";
import { importOptions } from "@rollbook/core/imports/options";
import { invalid } from "@rollbook/core/problems/problem";
import { parse, type } from "@rollbook/core/records/schema";
import { ROSTER_LIMITS } from "@rollbook/core/rosters/limits";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { SqlRows } from "../database/sql-rows";
import { BINARY, documented, jsonSchema, listOf, objectOf, TEXT } from "../http/openapi";
import { callerOf, queryOf, readPermitted, recordId } from "../http/route";
import { languageOf } from "../languages/language-of";
import { writeBadRows } from "../rosters/rosters";
import type { Services } from "../services";
import { applyImport, toImportRecord } from "./apply";
import { previewOf } from "./preview";
import { planImport, problemsOf, readUpload } from "./reading";
import { forgetRoster } from "./recent-rosters";
import { importsOf, undoImport } from "./undo";
import { sendWorkbook, WORKBOOK } from "./workbook-reply";

const MANY_ROWS = 500;
const RECENT = 20;
const optionsQuery = type({ options: type("string.json.parse").to(importOptions) });

/** The file is sent again with each step and never stored, so any process can answer. */
function uploadRoutes(app: FastifyInstance, services: Services, running: Map<string, number>): void {
  const path = "/orgs/:org/imports";
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer", bodyLimit: ROSTER_LIMITS.bytes }, (_, body, done) =>
    done(null, body),
  );
  // Before the body is read, so that only someone who may import can make the server take a file in.
  app.addHook("onRequest", async (request) => void (await readPermitted(services, request, "imports.browse")));

  const about = (summary: string, reply: () => object) =>
    documented(() => ({
      summary,
      query: objectOf({ options: TEXT }),
      body: { content: { "application/octet-stream": BINARY } },
      reply: reply(),
    }));
  const read = async (request: FastifyRequest) => {
    const { caller, reader } = await readPermitted(services, request, "imports.browse");
    const file = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    const reading = await readUpload(reader, file, parse(optionsQuery, queryOf(request)).options);
    return {
      caller,
      reader,
      file,
      reading,
      plan: () => planImport(new SqlRows(services.database, caller.orgId), reader.actor, reading),
    };
  };

  app.post(
    `${path}/preview`,
    about("What importing a spreadsheet would do", () => jsonSchema(previewFrame)),
    async (request) => {
      const { reader, reading, plan } = await read(request);
      return previewOf(reader, reading, await plan());
    },
  );

  app.post(
    `${path}/bad-rows`,
    about("The rows that an import leaves out, with their causes", () => WORKBOOK),
    async (request, reply) => {
      const { file, reading, plan } = await read(request);
      if (reading.roster.refusal) throw invalid("file", "not-valid", { reason: reading.roster.refusal.message });
      return sendWorkbook(
        reply,
        "rows-to-fix",
        await writeBadRows(file, reading.rosterOptions, problemsOf(reading, await plan()), languageOf(request)),
      );
    },
  );

  app.put(
    `${path}/:id`,
    about("Import a spreadsheet's accepted rows, all or none", () => jsonSchema(importFrame)),
    async (request) => {
      const id = recordId(request, { chosenByCaller: true });
      const { caller, reading } = await read(request);
      const key = `${caller.userId} ${id}`;
      try {
        const record = await applyImport(services, caller, id, reading, (fraction) => running.set(key, fraction));
        forgetRoster(caller.userId);
        // Queries that were planned for empty tables would now read them whole.
        if (record.counts.added >= MANY_ROWS)
          services.database.analyze().catch((error: Error) => services.logFault("analyze failed", error));
        return record;
      } finally {
        running.delete(key);
      }
    },
  );
}

export function importRoutes(app: FastifyInstance, services: Services): void {
  const path = "/orgs/:org/imports";
  const running = new Map<string, number>();
  // In a scope of their own, so that no other route takes files or their larger limit.
  void app.register(async (uploads) => uploadRoutes(uploads, services, running));

  app.get(
    path,
    documented(() => ({ summary: "Recent imports", reply: objectOf({ items: listOf(jsonSchema(importFrame)) }) })),
    async (request) => {
      const { reader } = await readPermitted(services, request, "imports.browse");
      return {
        items: (
          await importsOf(services.database.sql, reader.actor).orderBy("version", "desc").limit(RECENT).execute()
        ).map(toImportRecord),
      };
    },
  );

  const progress = documented(() => ({
    summary: "How much of a running import this server process has written",
    reply: jsonSchema(progressFrame),
  }));
  app.get(`${path}/:id/progress`, progress, async (request) => {
    const { caller } = await readPermitted(services, request, "imports.browse");
    return { fraction: running.get(`${caller.userId} ${recordId(request)}`) ?? null };
  });

  app.post(
    `${path}/:id/undo`,
    documented(() => ({ summary: "Undo an import", reply: jsonSchema(importFrame) })),
    async (request) => undoImport(services, await callerOf(services, request), recordId(request)),
  );
}
