import { mapValues, zipObject } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Each file of a ZIP, by its path. */
export const unzipped = (bytes: Uint8Array) =>
  mapValues(unzipSync(bytes), (file) => Buffer.from(file));

export async function downloadZip({ url }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download refused: ${await response.text()}`);
  return unzipped(new Uint8Array(await response.arrayBuffer()));
}

export const exportOf = async (driver, options = {}) =>
  downloadZip(await driver.must.createExport({ body: { ...MARCH, ...options } }));

export const csvRows = (file: Buffer) =>
  Papa.parse(file.toString(), { delimiter: ';', header: true, skipEmptyLines: true }).data;

export const fecLines = (file: Buffer) =>
  file
    .toString()
    .split('\r\n')
    .slice(0, -1)
    .map((line) => line.split('\t'));

export function fecRows(file: Buffer) {
  const [names, ...lines] = fecLines(file);
  return lines.map((fields) => zipObject(names, fields));
}

/** `-22,00` or `-22.00` as -2200. An empty cell is zero. */
export const centsIn = (text: string) => Math.round(Number(text.replace(',', '.')) * 100);
