import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import invariant from 'tiny-invariant';

export type Pdf = PDFKit.PDFDocument;
export type Weight = 'regular' | 'bold';

export interface Pen {
  x: number;
  baseline: number;
  size: number;
}

/** One font, ready to measure and draw text that it covers. */
export interface Face {
  covers(text: string): boolean;
  /** At a size of one point. */
  widthOf(text: string): number;
  draw(pdf: Pdf, text: string, pen: Pen): void;
}

export const MAIN_FONT_FILES: Record<Weight, string> = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
};

export function readFontFile(packagePath: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(packagePath));
}

export function parseFont(file: Buffer): Font {
  const font = create(file);
  invariant(font && 'layout' in font, 'a font file holds one font');
  return font;
}
