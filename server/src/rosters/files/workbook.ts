import { posix } from "node:path";
import { Refusal } from "../refusal";
import { readNumberFormats } from "./number-formats";
import type { Sheet } from "./sheet";
import { type Attributes, Parts, WORKBOOK_PART } from "./workbook-parts";
import { readSharedTexts, readWorksheet } from "./worksheet";

const pathOf = (relation: Attributes | undefined): string => posix.resolve("/xl", relation?.Target ?? "").slice(1);

async function readSheets(parts: Parts): Promise<Sheet[]> {
  const relations = await parts.elements("xl/_rels/workbook.xml.rels", "Relationships", "Relationship");
  const partFor = (kind: string): string => pathOf(relations.find(({ Type }) => Type?.endsWith(`/${kind}`)));
  const [settings] = await parts.elements(WORKBOOK_PART, "workbook", "workbookPr");
  const countsFrom1904 = settings?.date1904 === "1" || settings?.date1904 === "true";
  const shared = {
    texts: await readSharedTexts(parts, partFor("sharedStrings")),
    formats: await readNumberFormats(parts, partFor("styles"), countsFrom1904),
  };
  const sheets: Sheet[] = [];
  for (const { name = "", id } of await parts.elements(WORKBOOK_PART, "sheets", "sheet")) {
    const path = pathOf(relations.find(({ Id }) => Id === id));
    sheets.push({ name, rows: await readWorksheet(parts, path, shared), countsFrom1904 });
  }
  return sheets;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(await Parts.open(bytes));
  } catch (error) {
    // The libraries' errors are dropped, because they can quote a cell.
    throw error instanceof Refusal ? error : new Refusal("damaged");
  }
}
