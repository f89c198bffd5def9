import { strToU8, zipSync } from 'fflate';

/** A number is a date cell, and `{ shared }` the text at that place in `sharedTexts`. */
type Cell = string | number | { shared: number };

const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function columnName(index: number): string {
  return (
    (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) +
    String.fromCharCode(65 + (index % 26))
  );
}

function cellXml(value: Cell, at: string): string {
  if (typeof value === 'number') return `<c r="${at}" s="1"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${at}" t="s"><v>${value.shared}</v></c>`;
  return `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function workbook(
  sheets: Record<string, Cell[][]>,
  { firstRow = 1, sharedTexts = [''] } = {},
): Uint8Array {
  const row = (cells: Cell[], index: number): string =>
    `<row r="${index + firstRow}">${cells.map((value, column) => cellXml(value, `${columnName(column)}${index + firstRow}`)).join('')}</row>`;
  const names = Object.keys(sheets);
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${TYPES}"><sheets>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${TYPES}/styles" Target="styles.xml"/>${names.map((name) => `<Relationship Id="${name}" Type="${TYPES}/worksheet" Target="${name}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${sharedTexts.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ...Object.fromEntries(
      names.map((name) => [
        `xl/${name}.xml`,
        `<worksheet xmlns:r="${TYPES}"><sheetData>${sheets[name]!.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
