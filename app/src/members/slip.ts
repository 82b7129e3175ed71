import { escape as escapeHtml } from "es-toolkit/string";
import { renderSVG } from "uqr";
import { i18n } from "../messages/i18n";

export interface Slip {
  title: string;
  instructions: string;
  validity: string;
  /** Whose it is, so that a stack of slips can be handed out. */
  name: string;
  link: string;
  facts: [label: string, value: string][];
}

/** A page to print and hand over. */
export function slipHtml({ title, instructions, validity, name, link, facts }: Slip): string {
  const rows = facts.map(([label, value]) => `<dt>${escapeHtml(label)}</dt><dd><bdi>${escapeHtml(value)}</bdi></dd>`);
  return `<!doctype html><html lang="${i18n.language}" dir="${i18n.dir()}"><meta charset="utf-8"><title>${escapeHtml(title)}</title>
    <style>
      body { font: 12pt system-ui, sans-serif; max-width: 12cm; margin: 1cm auto; padding: 1cm; border: 1px dashed }
      h1 { font-size: 16pt; margin-top: 0 } svg { width: 5cm } dd { margin: 0 0 8pt; font-weight: 600; font-size: 14pt; overflow-wrap: anywhere }
      dd:first-of-type { font: 700 20pt ui-monospace, monospace }
    </style>
    <h1>${escapeHtml(title)}</h1><p><b><bdi>${escapeHtml(name)}</bdi></b></p><p>${escapeHtml(instructions)}</p>
    ${renderSVG(link, { ecc: "M", border: 2 })}<dl>${rows.join("")}</dl><p>${escapeHtml(validity)}</p></html>`;
}
