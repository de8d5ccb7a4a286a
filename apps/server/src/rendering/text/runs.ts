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

function mixedRunsOf(text: string, weight: Weight): Run[] {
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
  const visualOrder = bidi.getReorderedIndices(text, embedding);
  return sortBy(runs, [({ start }) => visualOrder.indexOf(start)]);
}

/** The parts of a line from left to right, each in a face that covers it. */
function runsOf(text: string, weight: Weight): Run[] {
  const [face] = FACES[weight];
  return face.covers(text) ? [{ face, text }] : mixedRunsOf(text.replace(UNPRINTED, ''), weight);
}

/** At a size of one point. */
export function widthOf(text: string, weight: Weight): number {
  return sumBy(runsOf(text, weight), (run) => run.face.widthOf(run.text));
}

export function drawLine(pdf: Pdf, line: string, weight: Weight, pen: Pen): void {
  let { x } = pen;
  for (const { face, text } of runsOf(line, weight)) {
    face.draw(pdf, text, { ...pen, x });
    x += face.widthOf(text) * pen.size;
  }
}
