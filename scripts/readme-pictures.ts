import { mkdir, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { downloadFiles } from '@vtc/server/test/support/documents';
import { A_MONDAY_MORNING } from '@vtc/server/test/support/examples';
import { readPdf } from '@vtc/server/test/support/read-documents';
import { issueSample, SAMPLES } from '@vtc/server/test/support/sample-documents';
import { startScratchServer } from '@vtc/server/test/support/scratch-server';
import sharp from 'sharp';
import { chromiumPath, PHONE } from '../e2e/support/chromium';
import { openPhone } from '../e2e/support/phone';
import { serveWebApp } from '../e2e/support/web-app';

const OUTPUT_DIRECTORY = 'docs/pictures';

async function drawScreens(server) {
  const app = await serveWebApp();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const context = await browser.newContext({
    ...PHONE,
    baseURL: `http://localhost:${app.port}`,
    deviceScaleFactor: 1.5,
  });
  const { email, ...tokens } = await server.control('demo', {});
  const phone = await openPhone(context, server.url, { email, newSession: async () => tokens });
  const pictures = [];

  async function shoot(awaited) {
    await phone.text(awaited).first().waitFor();
    await phone.page.waitForTimeout(1_000);
    pictures.push(await phone.page.screenshot());
  }

  await shoot('Justificatif');
  await phone.tap('Justificatif');
  await shoot(/^EVTC/);
  await phone.tap('Retour');
  await phone.tap('Factures');
  await phone.tap(phone.control(/F-2027-/).first());
  await shoot('Total TTC');
  await phone.tap('Retour');
  await phone.tap('Accueil');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone
    .text(/^Chiffre d’affaires/)
    .first()
    .evaluate((title) => title.scrollIntoView());
  await shoot(/^Encaissé/);

  await sharp(pictures, { join: { across: pictures.length, shim: 24, background: '#0000' } })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/screens.png`);
  await Promise.all([browser.close(), app.stop()]);
}

async function drawInvoice(server) {
  const { driver, document } = await issueSample(server, SAMPLES.business);
  const { pdf } = await downloadFiles(driver, document);
  await writeFile(`${OUTPUT_DIRECTORY}/invoice.pdf`, pdf);
  const { data, width, height } = await (await readPdf(pdf)).pages[0].pixels();
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(900)
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/invoice.png`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const server = await startScratchServer();
try {
  await server.setClock(A_MONDAY_MORNING);
  await drawInvoice(server);
  await drawScreens(server);
} finally {
  await server.close();
}
