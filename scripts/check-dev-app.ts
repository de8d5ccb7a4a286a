import { chromium } from '@playwright/test';
import { chromiumPath } from '../e2e/support/chromium';

// Opens the address that `npm run dev` printed, as a newcomer would, and goes as far as a proof.
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage();
page.setDefaultTimeout(600_000);
await page.goto(process.argv[2]);
await page.getByRole('button', { name: 'Essayer avec des données inventées' }).click();
await page.getByRole('button', { name: 'Justificatif' }).click();
await page.getByText('EVTC075000000').waitFor();
await browser.close();
console.log('The dev app opens on its demo driver.');
