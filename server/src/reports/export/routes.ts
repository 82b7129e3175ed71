import { id } from "@rollbook/core/records/field";
import { parseFields } from "@rollbook/core/records/parse-fields";
import { exportName, exportProgress, MEDIA_TYPES } from "@rollbook/core/reports/api";
import { printableReport } from "@rollbook/core/reports/printable";
import { QUERIES } from "@rollbook/core/reports/queries";
import type { DayRange } from "@rollbook/core/reports/ranges";
import { pickBy } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import type { Caller } from "../../access/caller";
import { exportEntry } from "../../audit/export-entry";
import { writeAs } from "../../commands/write";
import { archiveOf } from "../../exports/files/archive";
import { csvFiles } from "../../exports/files/csv";
import { workbookFiles } from "../../exports/files/workbook";
import { BINARY, documented, formSchema, jsonSchema } from "../../http/openapi";
import { queryOf, readPermitted } from "../../http/route";
import { languageOf } from "../../languages/language-of";
import type { Services } from "../../services";
import { openReport } from "../request";
import { gatherFigures } from "./figures";
import { ExportProgress } from "./progress";
import { gatherTables } from "./tables";
import { asCsvFile, asSheet, inLanguage } from "./wording";

const TICKET = { ticket: id };

export function exportRoutes(app: FastifyInstance, services: Services): void {
  const progress = new ExportProgress();

  /** Comes before the first byte, so nothing leaves unrecorded. */
  function auditExport(caller: Caller, query: object, { from, to }: DayRange): Promise<void> {
    const filters = pickBy({ ...query, from, to, ticket: null }, (value) => value !== null);
    return writeAs(services, caller, ({ audit }) => audit(exportEntry(caller.orgId, filters)));
  }

  const exporting = documented(() => ({
    summary: "A report and the rows behind it, as a zip of CSV files or as a workbook",
    query: formSchema(QUERIES.export),
    reply: { content: { [MEDIA_TYPES.zip]: BINARY, [MEDIA_TYPES.xlsx]: BINARY } },
  }));
  app.get("/orgs/:org/reports/export", exporting, async (request, reply) => {
    const { caller, query, read } = await openReport(services, request, "export");
    const language = languageOf(request);
    const t = inLanguage(language);
    const { tables, ...range } = await read(async (selection) => ({
      from: selection.from,
      to: selection.to,
      tables: await gatherTables(selection, query, t),
    }));
    await auditExport(caller, query, range);
    const worded = tables.map((table) => (query.format === "zip" ? asCsvFile : asSheet)(table, t));
    const archive = await progress.follow(caller, query.ticket, worded, async (followed) =>
      archiveOf(
        query.format === "zip" ? await csvFiles(followed) : workbookFiles(followed, language),
        services.writeQueue.giveWay,
      ),
    );
    reply.header("content-disposition", `attachment; filename="${exportName(range, query.format)}"`);
    return reply.type(MEDIA_TYPES[query.format]).send(archive);
  });

  const watching = documented(() => ({
    summary: "How much of the caller's export with this ticket has been sent",
    query: formSchema(TICKET),
    reply: jsonSchema(exportProgress),
  }));
  app.get("/orgs/:org/reports/export-progress", watching, async (request): Promise<typeof exportProgress.infer> => {
    const { caller } = await readPermitted(services, request, "reports.browse");
    const { ticket } = parseFields(TICKET, queryOf(request));
    return { share: progress.shareOf(caller, ticket) };
  });

  const printing = documented(() => ({
    summary: "All of a report's figures, for the app to print",
    query: formSchema(QUERIES.printable),
    reply: jsonSchema(printableReport),
  }));
  app.get("/orgs/:org/reports/printable", printing, async (request) => {
    const { caller, query, read } = await openReport(services, request, "printable");
    const { figures } = await read((selection) => gatherFigures(selection, query));
    await auditExport(caller, { ...query, format: "pdf" }, figures.attendance);
    return figures;
  });
}
