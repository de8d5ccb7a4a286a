import sharp from 'sharp';
import type { TestDriver } from './test-driver';

async function bytesAt(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download refused: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** A document's files, fetched as the app fetches them. */
export async function downloadFiles(driver: TestDriver, { id }: { id: string }) {
  const links = await driver.must.getDocumentLinks({ params: { id } });
  return { pdf: await bytesAt(links.pdf), xml: links.facturx && (await bytesAt(links.facturx)) };
}

/** Three gold bars on a transparent ground, ready for `.png()` or `.jpeg()`. */
export function aLogo(background = '#9A7B3F') {
  const bars = [900, 660, 420].map((width, index) => ({
    input: { create: { width, height: 60, channels: 3, background } },
    left: 0,
    top: 40 + index * 110,
  }));
  return sharp({ create: { width: 900, height: 360, channels: 4, background: '#0000' } }).composite(
    bars,
  );
}
