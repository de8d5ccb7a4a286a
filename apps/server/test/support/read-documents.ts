import { range } from 'es-toolkit';
import { XmlDocument } from 'libxml2-wasm';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A PDF as an independent reader sees it. In its text, any run of spaces is one plain space. */
export async function readPdf(bytes: Uint8Array) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    range(document.numPages).map(async (index) => {
      const page = await document.getPage(index + 1);
      const { items } = await page.getTextContent();
      const text = items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' ');
      const pieces = items
        .filter(({ str }) => str.trim())
        .map(({ str, transform: [, , , , left, bottom], width, height }) => ({
          str,
          left,
          bottom,
          right: left + width,
          top: bottom + height,
        }));

      async function pixels() {
        const viewport = page.getViewport({ scale: 3 });
        const { context } = document.canvasFactory.create(viewport.width, viewport.height);
        await page.render({ canvasContext: context, viewport }).promise;
        return context.getImageData(0, 0, viewport.width, viewport.height);
      }
      return { text, pieces, pixels };
    }),
  );
  return { document, pages, text: pages.map((page) => page.text).join(' ') };
}

/** Parses strictly. The result gives the texts found at a path such as `BuyerTradeParty/Name`. */
export function readXml(bytes: Uint8Array) {
  const document = XmlDocument.fromBuffer(bytes);
  const step = (name: string) => (name.startsWith('@') ? name : `*[local-name()="${name}"]`);
  return (path: string) =>
    document.find(`//${path.split('/').map(step).join('/')}`).map((node) => node.content);
}
