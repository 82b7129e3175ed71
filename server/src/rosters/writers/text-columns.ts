import type { Blob } from "node:buffer";
import type { Stream } from "node:stream";
import type { Feature } from "write-excel-file/node";

const TEXT_STYLE = '<xf numFmtId="49" applyNumberFormat="1"></xf>';

function styleColumns(sheet: string): string {
  // The library numbers the styles that the cells use from 1, so the first unused number is that of the added style.
  let style = 1;
  while (sheet.includes(` s="${style}"`)) style++;
  return sheet.replaceAll("<col ", `<col style="${style}" `);
}

function addTextStyle(styles: string): string {
  return styles
    .replace(/<cellXfs count="(\d+)"/, (_, count: string) => `<cellXfs count="${Number(count) + 1}"`)
    .replace("</cellXfs>", `${TEXT_STYLE}</cellXfs>`);
}

/** Formats the empty cells as text, so that a phone typed later keeps its zero, and a date its day and month. */
export const textColumns: Feature<Stream | Buffer | Blob> = {
  files: {
    transform: {
      "xl/worksheets/sheet{id}.xml": { transform: styleColumns },
      "xl/styles.xml": { transform: addTextStyle },
    },
  },
};
