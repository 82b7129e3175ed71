export const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

/** Positions among the `cellXfs` of `STYLES`. */
export const STYLE = { heading: 1, numberHeading: 2, date: 3, rate: 4, number: 5, text: 6, digits: 7 };

function cellFormat(numberFormat: number, alignment: string, isHeading = false): string {
  return `<xf numFmtId="${numberFormat}" fontId="${isHeading ? 1 : 0}" fillId="${isHeading ? 2 : 0}" borderId="0" xfId="0"
applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">${alignment}</xf>`;
}

/** An alignment names a side of the screen, whichever way the sheet runs. */
export function stylesXml(isRightToLeft: boolean): string {
  const start = `<alignment horizontal="${isRightToLeft ? "right" : "left"}"/>`;
  // Indented, so that a heading stays clear of its filter button.
  const end = '<alignment horizontal="right" indent="2"/>';
  // A right-to-left sheet would otherwise show +962… with its plus sign last.
  const digits = start.replace("/>", ' readingOrder="1"/>');
  return `${XML}<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="0.0"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FF17593F"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="8">${cellFormat(0, start)}${cellFormat(0, start, true)}${cellFormat(0, end, true)}
${cellFormat(164, start)}${cellFormat(165, end)}${cellFormat(0, end)}${cellFormat(49, start)}${cellFormat(49, digits)}</cellXfs>
</styleSheet>`;
}
