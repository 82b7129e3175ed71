import type { Language } from "@rollbook/core/languages/languages";
import { range } from "es-toolkit";
import { dir } from "i18next";
import type { ArchiveEntry } from "./archive";
import { MAIN, stylesXml, XML } from "./styles";
import { inParts, type Table } from "./table";
import { worksheetXml } from "./worksheet";

/** A spreadsheet's limit, less the header. A longer table goes on in the next sheet. */
const MAX_ROWS = 1_048_575;
const PACKAGE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function relations(targets: [kind: string, path: string][]): string {
  const entries = targets.map(
    ([kind, path], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `${XML}<Relationships xmlns="${PACKAGE}/relationships">${entries.join("")}</Relationships>`;
}

function contentTypes(parts: [kind: string, path: string][]): string {
  const entries = parts.map(
    ([kind, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
  );
  return `${XML}<Types xmlns="${PACKAGE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${entries.join("")}</Types>`;
}

/** The files inside an .xlsx. They are written here so that no more than a few rows are in memory at once. */
export function workbookFiles(tables: Table[], language: Language, maxRows = MAX_ROWS): ArchiveEntry[] {
  const isRightToLeft = dir(language) === "rtl";
  const sheets = tables
    .flatMap(({ name, columns, rows, rowCount }) => {
      const remaining = rows[Symbol.iterator]();
      return range(0, Math.max(rowCount, 1), maxRows).map((start, index) => ({
        title: index === 0 ? name : `${name} ${index + 1}`,
        content: worksheetXml(columns, inParts(remaining, Math.min(maxRows, rowCount - start)), isRightToLeft),
      }));
    })
    .map((sheet, index) => ({ ...sheet, number: index + 1, path: `worksheets/sheet${index + 1}.xml` }));
  const listed = sheets.map(({ title, number }) => `<sheet name="${title}" sheetId="${number}" r:id="rId${number}"/>`);
  const contents = sheets.map(({ path }): [string, string] => ["worksheet", path]).concat([["styles", "styles.xml"]]);
  const small = {
    "[Content_Types].xml": contentTypes([["sheet.main", "workbook.xml"], ...contents]),
    "_rels/.rels": relations([["officeDocument", "xl/workbook.xml"]]),
    "xl/workbook.xml": `${XML}<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>
<sheets>${listed.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": relations(contents),
    "xl/styles.xml": stylesXml(isRightToLeft),
  };
  return [
    ...Object.entries(small).map(([name, content]) => ({ name, content })),
    ...sheets.map(({ path, content }) => ({ name: `xl/${path}`, content })),
  ];
}
