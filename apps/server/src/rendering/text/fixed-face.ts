import { escapeRegExp, range } from 'es-toolkit';
import subsetFont from 'subset-font';
import invariant from 'tiny-invariant';
import { type Face, parseFont, readFontFile } from './face';
import { fontEmbedder } from './font-embedder';

const UNITS_PER_EM = 1000;
const CODES = 256;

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
const COVERED = new RegExp(`^[${escapeRegExp(CHARACTERS)}]*$`);

/** Each code as it is written inside a PDF string. */
const WRITTEN = range(CODES).map((code) => String.fromCharCode(code).replace(/[\\()]/, '\\$&'));

function codeAt(text: string, index: number): number {
  const code = text.charCodeAt(index);
  return code < CODES ? code : (BEYOND_LATIN_1[text.charAt(index)] ?? 0);
}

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

  const widths = new Array<number>(CODES).fill(0);
  for (const character of CHARACTERS)
    widths[codeAt(character, 0)] = font.layout(character).advanceWidth;
  const resourceNameIn = fontEmbedder(font, program, widths);
  const kernings = new Array<number | undefined>(CODES * CODES);

  function kerningOf(pair: string): number {
    const run = font.layout(pair.replaceAll('\u202f', '\u00a0'));
    return run.glyphs.reduce((rest, glyph) => rest - glyph.advanceWidth, run.advanceWidth);
  }

  /** Between the character at `index` and the one before it. */
  function kerningAt(text: string, index: number): number {
    if (index === 0) return 0;
    const pair = codeAt(text, index - 1) * CODES + codeAt(text, index);
    kernings[pair] ??= kerningOf(text.slice(index - 1, index + 1));
    return kernings[pair];
  }

  return {
    covers: (text) => COVERED.test(text),
    widthOf(text) {
      let width = 0;
      for (let index = 0; index < text.length; index += 1) {
        width += kerningAt(text, index) + (widths[codeAt(text, index)] ?? 0);
      }
      return width / UNITS_PER_EM;
    },
    draw(pdf, text, { x, baseline, size }) {
      let shown = '';
      for (let index = 0; index < text.length; index += 1) {
        const kerning = kerningAt(text, index);
        if (kerning !== 0) shown += `)${-kerning}(`;
        shown += WRITTEN[codeAt(text, index)];
      }
      // pdfkit turns the page's y axis downwards, so the text matrix turns it back.
      const matrix = `1 0 0 -1 ${x.toFixed(1)} ${baseline.toFixed(1)}`;
      pdf.addContent(`BT /${resourceNameIn(pdf)} ${size} Tf ${matrix} Tm [(${shown})] TJ ET`);
    },
  };
}
