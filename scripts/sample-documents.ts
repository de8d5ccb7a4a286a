import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { downloadFiles } from '@vtc/server/test/support/documents';
import { A_MONDAY_MORNING } from '@vtc/server/test/support/examples';
import { issueSample, SAMPLES } from '@vtc/server/test/support/sample-documents';
import { startScratchServer } from '@vtc/server/test/support/scratch-server';

// Writes one of each kind of Factur-X document, for a conformance checker or for a look.
const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npx tsx scripts/sample-documents.ts DIRECTORY');
  process.exit(2);
}

await mkdir(directory, { recursive: true });
const server = await startScratchServer();
try {
  await server.setClock(A_MONDAY_MORNING);
  for (const [name, sample] of Object.entries(SAMPLES)) {
    const { driver, document } = await issueSample(server, sample);
    const { pdf, xml } = await downloadFiles(driver, document);
    await writeFile(join(directory, `${name}.pdf`), pdf);
    await writeFile(join(directory, `${name}.xml`), xml);
  }
} finally {
  await server.close();
}
console.log(`Wrote ${Object.keys(SAMPLES).length} documents to ${directory}.`);
