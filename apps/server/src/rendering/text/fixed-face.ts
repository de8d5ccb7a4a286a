import subsetFont from 'subset-font';
import { type Face, parseFont, readFontFile } from './face';
import { fontEmbedder, hex } from './font-embedder';

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => index + 32));
const CHARACTERS = `${ASCII}àâçéèêëîïôùûüœÀÂÇÉÈÊÎÔŒ\u00a0\u202f€°«»’–—…·×`;

/**
 * Shaping and subsetting a font take most of pdfkit's time. This face does both once per process:
 * it is cut down to the characters of everyday French, and writes their glyphs straight to the page.
 */
export async function fixedFace(packagePath: string): Promise<Face> {
  const trimming = { targetFormat: 'truetype' as const, noHinting: true, keepFeatures: ['kern'] };
  const program = await subsetFont(readFontFile(packagePath), CHARACTERS, trimming);
  const font = parseFont(program);
  const glyphs = new Map(
    [...CHARACTERS].map((character) => {
      const { id, advanceWidth } = font.glyphForCodePoint(character.charCodeAt(0));
      return [character, { code: hex(id), width: advanceWidth }];
    }),
  );
  const resourceNameIn = fontEmbedder(font, program, CHARACTERS);
  const kernings = new Map<number, number>();

  /** In font units, between the character at `index` and the one before it. */
  function kerningAt(text: string, index: number): number {
    if (index === 0) return 0;
    const pair = text.charCodeAt(index - 1) * 0x10000 + text.charCodeAt(index);
    let kerning = kernings.get(pair);
    if (kerning === undefined) {
      const run = font.layout(text.slice(index - 1, index + 1));
      kerning = run.glyphs.reduce((rest, glyph) => rest - glyph.advanceWidth, run.advanceWidth);
      kernings.set(pair, kerning);
    }
    return kerning;
  }

  return {
    covers(text) {
      for (const character of text) if (!glyphs.has(character)) return false;
      return true;
    },
    widthOf(text) {
      let width = 0;
      for (let index = 0; index < text.length; index += 1) {
        width += kerningAt(text, index) + (glyphs.get(text.charAt(index))?.width ?? 0);
      }
      return width / font.unitsPerEm;
    },
    draw(pdf, text, { x, baseline, size }) {
      let shown = '';
      for (let index = 0; index < text.length; index += 1) {
        const kerning = kerningAt(text, index);
        if (kerning !== 0) shown += `>${-kerning}<`;
        shown += glyphs.get(text.charAt(index))?.code;
      }
      // pdfkit turns the page's y axis downwards, so the text matrix turns it back.
      const matrix = `1 0 0 -1 ${x.toFixed(2)} ${baseline.toFixed(2)}`;
      pdf.addContent(`BT /${resourceNameIn(pdf)} ${size} Tf ${matrix} Tm [<${shown}>] TJ ET`);
    },
  };
}
