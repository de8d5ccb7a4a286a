import { deflateSync } from 'node:zlib';
import type { Font } from 'fontkit';
import type { Pdf } from './face';

type Reference = PDFKit.PDFKitReference;

const NONSYMBOLIC = 32;

function addObject(pdf: Pdf, dictionary: object, stream?: Buffer): Reference {
  const reference = pdf.ref(dictionary);
  reference.end(stream);
  return reference;
}

/**
 * Compresses a font once, given the width of each WinAnsi code. The result adds the font to a PDF's
 * current page, and gives its name there.
 */
export function fontEmbedder(font: Font, program: Buffer, widths: number[]): (pdf: Pdf) => string {
  const resourceName = String(font.postscriptName);
  const name = `FRENCH+${resourceName}`;
  const packed = deflateSync(program);
  const metrics = {
    FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY],
    Ascent: font.ascent,
    Descent: font.descent,
    CapHeight: font.capHeight,
    ItalicAngle: 0,
    StemV: 0,
  };
  const firstCode = widths.findIndex((width) => width > 0);
  const embedded = new WeakMap<Pdf, Reference>();

  function embed(pdf: Pdf): Reference {
    return addObject(pdf, {
      Type: 'Font',
      Subtype: 'TrueType',
      BaseFont: name,
      Encoding: 'WinAnsiEncoding',
      FirstChar: firstCode,
      LastChar: widths.length - 1,
      Widths: widths.slice(firstCode),
      FontDescriptor: addObject(pdf, {
        Type: 'FontDescriptor',
        FontName: name,
        Flags: NONSYMBOLIC,
        ...metrics,
        FontFile2: addObject(pdf, { Filter: 'FlateDecode', Length1: program.length }, packed),
      }),
    });
  }

  return (pdf) => {
    if (!embedded.has(pdf)) embedded.set(pdf, embed(pdf));
    pdf.page.fonts[resourceName] ??= embedded.get(pdf);
    return resourceName;
  };
}
