import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aLogo, downloadFiles } from '../support/documents';
import { aQuoteFor } from '../support/quotes';
import { readPdf } from '../support/read-documents';
import { refusalOf } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const A_PNG = await aLogo('#ff0000').png().toBuffer();

const metadataOf = ({ image }) => sharp(Buffer.from(image.split(',')[1], 'base64')).metadata();

/** The RGB value of a pixel inside the logo's frame on the first page. */
async function readLogoColor(pdf) {
  const { pages } = await readPdf(pdf);
  const { data, width } = await pages[0].pixels();
  const offset = 4 * (166 * width + 160);
  return [...data.slice(offset, offset + 3)];
}

test('a logo heads the invoices issued while it is set', async () => {
  const driver = await server.aDriver();
  const before = await driver.invoiceRide();
  await driver.must.saveLogo({ body: A_PNG });
  const during = await driver.invoiceRide();
  await driver.must.removeLogo();

  expect(await readLogoColor((await downloadFiles(driver, before)).pdf)).toEqual([255, 255, 255]);
  expect(await readLogoColor((await downloadFiles(driver, during)).pdf)).toEqual([255, 0, 0]);
});

test('a quote keeps the logo that it was issued with', async () => {
  const driver = await server.aDriver();
  await driver.must.saveLogo({ body: A_PNG });
  const quote = await driver.must.issueQuote(aQuoteFor(await driver.addClient()));

  await driver.must.removeLogo();

  const links = await driver.must.getDocumentLinks({ params: { id: quote.id } });
  const pdf = Buffer.from(await (await fetch(links.pdf)).arrayBuffer());
  expect(await readLogoColor(pdf)).toEqual([255, 0, 0]);
});

test.each([
  ['a transparent PNG', aLogo().png(), [550, 220]],
  ['a WebP', aLogo().webp(), [550, 220]],
  ['a printer’s CMYK JPEG', sharp(A_PNG).toColourspace('cmyk').jpeg(), [550, 220]],
  ['a photograph taken sideways', aLogo().withMetadata({ orientation: 6 }).jpeg(), [88, 220]],
])('%s becomes a small, upright, opaque image', async (_, image, [width, height]) => {
  const driver = await server.aDriver();

  const logo = await driver.must.saveLogo({ body: await image.toBuffer() });

  expect(await metadataOf(logo)).toMatchObject({
    format: 'png',
    space: 'srgb',
    hasAlpha: false,
    width,
    height,
  });
});

test('an unusable file is refused for its own reason, and the logo stays', async () => {
  const driver = await server.aDriver();
  const logo = await driver.must.saveLogo({ body: A_PNG });
  const huge = sharp({ create: { width: 8_000, height: 7_000, channels: 3, background: 'white' } });
  const codeFor = async (body) => (await refusalOf(driver.api.saveLogo({ body }))).code;

  expect(await codeFor(Buffer.from('%PDF-1.7'))).toBe('logo_not_an_image');
  expect(
    await codeFor(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ).toBe('logo_not_an_image');
  expect(await codeFor(A_PNG.subarray(0, A_PNG.length / 2))).toBe('logo_damaged');
  expect(await codeFor(await huge.jpeg({ optimiseCoding: false }).toBuffer())).toBe(
    'logo_too_many_pixels',
  );
  expect(await driver.must.getLogo()).toEqual(logo);
});
