import { once } from 'es-toolkit';
import { type Face, MAIN_FONT_FILES, parseFont, readFontFile, type Weight } from './face';
import { fixedFace } from './fixed-face';

/** A whole font, which pdfkit shapes and subsets. It is read when a text first calls for it. */
function fallbackFace(packagePath: string): Face {
  const font = once(() => parseFont(readFontFile(packagePath)));
  return {
    covers: (text) =>
      [...text].every((character) => font().hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
    widthOf: (text) => font().layout(text).advanceWidth / font().unitsPerEm,
    draw(pdf, text, { x, baseline, size }) {
      // With `features`, pdfkit shapes the run whole; without, it would reverse Arabic words.
      const options = { features: [], lineBreak: false, baseline: 'alphabetic' as const };
      pdf.font(font(), size).text(text, x, baseline, options);
    },
  };
}

const OTHER_SCRIPTS = [
  '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  '@fontsource/unifont/files/unifont-latin-400-normal.woff',
].map(fallbackFace);

async function facesOf(weight: Weight): Promise<[usual: Face, ...fallbacks: Face[]]> {
  const file = MAIN_FONT_FILES[weight];
  return [await fixedFace(file), fallbackFace(file), ...OTHER_SCRIPTS];
}

/** In order of preference. */
export const FACES = { regular: await facesOf('regular'), bold: await facesOf('bold') };
