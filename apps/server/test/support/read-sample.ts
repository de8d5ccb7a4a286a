import { downloadFiles } from './documents';
import { readPdf, readXml } from './read-documents';
import { issueSample } from './sample-documents';
import type { ScratchServer } from './scratch-server';

/** Issues a document, downloads it, and reads both of its files back. */
export async function readSample(server: ScratchServer, sample = {}) {
  const issued = await issueSample(server, sample);
  const files = await downloadFiles(issued.driver, issued.document);
  return { ...issued, files, pdf: await readPdf(files.pdf), xml: readXml(files.xml) };
}
