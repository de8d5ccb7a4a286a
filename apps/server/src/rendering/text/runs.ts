import createBidi from 'bidi-js';
import { sortBy, sumBy } from 'es-toolkit';
import type { Face, Pdf, Pen, Weight } from './face';
import { FACES } from './faces';

interface Run {
  face: Face;
  text: string;
}

const UNPRINTED = /[\p{Cc}\p{Variation_Selector}\p{Bidi_Control}\u00ad\u2060]/gu;
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const REPLACEMENT = '\ufffd';

const bidi = createBidi();
const segmenter = new Intl.Segmenter('fr');

export const graphemesOf = (text: string): string[] =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

/** A glyph that a font lacks would break PDF/A, so what no font has is printed as U+FFFD. */
function runFor(grapheme: string, weight: Weight): Run {
  const face = FACES[weight].find((candidate) => candidate.covers(grapheme));
  return face ? { face, text: grapheme } : runFor(REPLACEMENT, weight);
}

/** The parts of a line from left to right, each in a face that covers it. */
function runsOf(line: string, weight: Weight): Run[] {
  const text = line.replace(UNPRINTED, '');
  const embedding = bidi.getEmbeddingLevels(text, 'ltr');
  const runs: (Run & { start: number; level: number; canGrow: boolean })[] = [];
  for (const { segment, index: start } of segmenter.segment(text)) {
    const level = embedding.levels[start] ?? 0;
    const isReversed = level % 2 === 1;
    const run = runFor((isReversed && bidi.getMirroredCharacter(segment)) || segment, weight);
    // A font orders a run by its script, so what goes against its script is placed on its own.
    const canGrow = isReversed === RIGHT_TO_LEFT_SCRIPT.test(segment);
    const last = runs.at(-1);
    if (canGrow && last?.canGrow && last.face === run.face && last.level === level) {
      last.text += run.text;
    } else {
      runs.push({ ...run, start, level, canGrow });
    }
  }
  const places = new Map(
    bidi.getReorderedIndices(text, embedding).map((index, place) => [index, place]),
  );
  return sortBy(runs, [({ start }) => places.get(start)]);
}

/** At a size of one point. */
export function widthOf(text: string, weight: Weight): number {
  const usual = FACES[weight][0];
  if (usual.covers(text)) return usual.widthOf(text);
  return sumBy(runsOf(text, weight), (run) => run.face.widthOf(run.text));
}

export function drawLine(pdf: Pdf, line: string, weight: Weight, pen: Pen): void {
  const usual = FACES[weight][0];
  if (usual.covers(line)) {
    usual.draw(pdf, line, pen);
    return;
  }
  let { x } = pen;
  for (const { face, text } of runsOf(line, weight)) {
    face.draw(pdf, text, { ...pen, x });
    x += face.widthOf(text) * pen.size;
  }
}
