import { deflateSync } from 'node:zlib';
import { chunk, range } from 'es-toolkit';
import type { Font } from 'fontkit';
import invariant from 'tiny-invariant';
import type { Pdf } from './face';

type Reference = PDFKit.PDFKitReference;

const SYMBOLIC = 4;
const MOST_MAPPINGS_PER_SECTION = 100;

export const hex = (code: number): string => code.toString(16).padStart(4, '0');

/** pdfkit writes a plain string as a PDF name, and a boxed one as PDF text. */
const pdfText = (text: string): object => Object(text);

function addObject(pdf: Pdf, dictionary: object, stream?: Buffer): Reference {
  const reference = pdf.ref(dictionary);
  reference.end(stream);
  return reference;
}

/** What lets a reader search and copy the text. */
function unicodeMapOf(font: Font, characters: string): string {
  const mappings = [...characters].map((character) => {
    const code = character.charCodeAt(0);
    return `<${hex(font.glyphForCodePoint(code).id)}> <${hex(code)}>`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...chunk(mappings, MOST_MAPPINGS_PER_SECTION).map(
      (section) => `${section.length} beginbfchar\n${section.join('\n')}\nendbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Compresses a font once. The result adds it to a PDF's current page, and gives its name there. */
export function fontEmbedder(
  font: Font,
  program: Buffer,
  characters: string,
): (pdf: Pdf) => string {
  invariant(font.unitsPerEm === 1000, 'the font is drawn in the units that PDF measures in');
  const name = `FRENCH+${font.postscriptName}`;
  const resourceName = String(font.postscriptName);
  const packedProgram = deflateSync(program);
  const packedMap = deflateSync(unicodeMapOf(font, characters));
  const widths = range(font.numGlyphs).map((id) => font.getGlyph(id)?.advanceWidth ?? 0);
  const embedded = new WeakMap<Pdf, Reference>();

  function embed(pdf: Pdf): Reference {
    const descriptor = addObject(pdf, {
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC,
      FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY],
      ItalicAngle: 0,
      Ascent: font.ascent,
      Descent: font.descent,
      CapHeight: font.capHeight,
      StemV: 0,
      FontFile2: addObject(pdf, { Filter: 'FlateDecode', Length1: program.length }, packedProgram),
    });
    const glyphs = addObject(pdf, {
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: { Registry: pdfText('Adobe'), Ordering: pdfText('Identity'), Supplement: 0 },
      FontDescriptor: descriptor,
      W: [0, widths],
      CIDToGIDMap: 'Identity',
    });
    return addObject(pdf, {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [glyphs],
      ToUnicode: addObject(pdf, { Filter: 'FlateDecode' }, packedMap),
    });
  }

  return (pdf) => {
    if (!embedded.has(pdf)) embedded.set(pdf, embed(pdf));
    pdf.page.fonts[resourceName] = embedded.get(pdf);
    return resourceName;
  };
}
