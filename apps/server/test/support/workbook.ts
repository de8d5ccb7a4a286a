import { escape as escapeXml, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

function cellXml(value: string | number, reference: string) {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

/** A sheet's rows as XML, from its top left corner. */
export const sheet = (rows: (string | number)[][]) =>
  rows
    .map((cells, row) => {
      const xml = cells.map((value, column) =>
        cellXml(value, `${String.fromCharCode(65 + column)}${row + 1}`),
      );
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** The bytes of an .xlsx file. */
export function workbook(...sheets: string[]) {
  const each = (xml: (id: number) => string) => sheets.map((_, place) => xml(place + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${each((id) => `<sheet name="Feuil${id}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each((id) => `<Relationship Id="rId${id}" Type="${RELATION}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      sheets.map((rows, place) => [
        `xl/worksheets/sheet${place + 1}.xml`,
        `<worksheet ${MAIN}><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(mapValues(parts, (xml) => strToU8(xml)));
}
