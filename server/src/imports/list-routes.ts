import { ROSTER_KINDS } from "@rollbook/core/rosters/fields";
import type { FastifyInstance } from "fastify";
import { exportEntry } from "../audit/export-entry";
import { writeAs } from "../commands/write";
import { documented } from "../http/openapi";
import { readPermitted } from "../http/route";
import { languageOf } from "../languages/language-of";
import type { Services } from "../services";
import { listRows } from "./lists";
import { customColumns } from "./reading";
import { sendWorkbook, WORKBOOK } from "./workbook-reply";

export function listRoutes(app: FastifyInstance, services: Services): void {
  for (const kind of ROSTER_KINDS) {
    const list = `/orgs/:org/spreadsheets/${kind}`;
    app.get(
      `${list}/template`,
      documented(() => ({ summary: `An empty spreadsheet for ${kind}`, reply: WORKBOOK })),
      async (request, reply) => {
        const { reader } = await readPermitted(services, request, "imports.browse");
        const format = { kind, customFields: await customColumns(reader, kind) };
        const { writeTemplate } = await import("../rosters/writers/write-list");
        return sendWorkbook(reply, `${kind}-template`, await writeTemplate(format, languageOf(request)));
      },
    );
    app.get(
      list,
      documented(() => ({ summary: `The ${kind} in scope, as a spreadsheet that imports back`, reply: WORKBOOK })),
      async (request, reply) => {
        const { caller, reader } = await readPermitted(services, request, "imports.browse");
        const format = { kind, customFields: await customColumns(reader, kind) };
        const { writeList } = await import("../rosters/writers/write-list");
        const { file, rowCount } = await writeList(listRows(reader, kind), format, languageOf(request));
        await writeAs(services, caller, ({ audit }) =>
          audit(exportEntry(caller.orgId, { list: kind, rows: rowCount })),
        );
        return sendWorkbook(reply, kind, file);
      },
    );
  }
}
