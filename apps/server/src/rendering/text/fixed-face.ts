import { range } from 'es-toolkit';
import subsetFont from 'subset-font';
import invariant from 'tiny-invariant';
import { type Face, parseFont, readFontFile } from './face';
import { fontEmbedder } from './font-embedder';

const UNITS_PER_EM = 1000;
const CODES = 256;
/** Stands for the kerning of a pair that has not been met yet. */
const UNKNOWN = 2 ** 15 - 1;

/** WinAnsi, the encoding of this face, is Latin-1 but for these. It has one no-break space. */
const BEYOND_LATIN_1: Record<string, number> = {
  '€': 128,
  '…': 133,
  Œ: 140,
  '’': 146,
  '–': 150,
  '—': 151,
  œ: 156,
  '\u202f': 160,
};

const ASCII = String.fromCharCode(...range(32, 127));
const ACCENTED = 'àáâãäçéèêëíîïñóôõöùúûüßÀÂÇÉÈÊÎÔÖ';
const CHARACTERS = `${Object.keys(BEYOND_LATIN_1).join('')}${ASCII}${ACCENTED}\u00a0°«»·×`;

/** The code of each UTF-16 unit, which is 0 if the face lacks it, and the character of each code. */
const CODE_OF = new Uint8Array(2 ** 16);
const CHARACTER_OF = new Array<string>(CODES).fill('');
for (const character of CHARACTERS) {
  const code = BEYOND_LATIN_1[character] ?? character.charCodeAt(0);
  CODE_OF[character.charCodeAt(0)] = code;
  CHARACTER_OF[code] = character;
}

/** Each code as it is written inside a PDF string. */
const WRITTEN = range(CODES).map((code) => String.fromCharCode(code).replace(/[\\()]/, '\\$&'));

// V8 has many kinds of string, and would look `text.charCodeAt` up anew for every character.
const codeAt = (text: string, index: number): number =>
  CODE_OF[String.prototype.charCodeAt.call(text, index)] ?? 0;

/**
 * Shaping and subsetting a font take most of pdfkit's time. This face does both once per process:
 * it is cut down to the characters of French and its neighbours, and writes them straight out.
 */
export async function fixedFace(packagePath: string): Promise<Face> {
  const trimming = { targetFormat: 'truetype' as const, noHinting: true, keepFeatures: ['kern'] };
  const program = await subsetFont(readFontFile(packagePath), CHARACTERS, trimming);
  const font = parseFont(program);
  invariant(
    font.unitsPerEm === UNITS_PER_EM,
    'the font is drawn in the units that PDF measures in',
  );

  const widths = CHARACTER_OF.map((character) => font.layout(character).advanceWidth);
  const resourceNameIn = fontEmbedder(font, program, widths);
  const kernings = new Int16Array(CODES * CODES).fill(UNKNOWN);

  function measureKerning(before: number, code: number): number {
    const run = font.layout(`${CHARACTER_OF[before]}${CHARACTER_OF[code]}`);
    return run.glyphs.reduce((rest, glyph) => rest - glyph.advanceWidth, run.advanceWidth);
  }

  function kerningOf(before: number, code: number): number {
    const pair = before * CODES + code;
    if (kernings[pair] === UNKNOWN) kernings[pair] = measureKerning(before, code);
    return kernings[pair] ?? 0;
  }

  return {
    covers(text) {
      for (let index = 0, { length } = text; index < length; index += 1) {
        if (!codeAt(text, index)) return false;
      }
      return true;
    },
    widthOf(text) {
      let width = 0;
      let before = 0;
      for (let index = 0, { length } = text; index < length; index += 1) {
        const code = codeAt(text, index);
        width += kerningOf(before, code) + (widths[code] ?? 0);
        before = code;
      }
      return width / UNITS_PER_EM;
    },
    draw(pdf, text, { x, baseline, size }) {
      let shown = '';
      let before = 0;
      for (let index = 0, { length } = text; index < length; index += 1) {
        const code = codeAt(text, index);
        const kerning = kerningOf(before, code);
        if (kerning !== 0) shown += `)${-kerning}(`;
        shown += WRITTEN[code];
        before = code;
      }
      // pdfkit turns the page's y axis downwards, so the text matrix turns it back.
      const matrix = `1 0 0 -1 ${x.toFixed(1)} ${baseline.toFixed(1)}`;
      pdf.addContent(`BT /${resourceNameIn(pdf)} ${size} Tf ${matrix} Tm [(${shown})] TJ ET`);
    },
  };
}
