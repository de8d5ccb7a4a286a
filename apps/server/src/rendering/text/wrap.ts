import type { Weight } from './face';
import { graphemesOf, widthOf } from './runs';

interface Line {
  text: string;
  width: number;
}

/** Splits after each hyphen or slash, and into graphemes where a part is wider than `maxWidth`. */
function splitWord(word: string, weight: Weight, maxWidth: number): string[] {
  return word
    .split(/(?<=[-/])/)
    .flatMap((part) => (widthOf(part, weight) <= maxWidth ? [part] : graphemesOf(part)));
}

function wrapParagraph(paragraph: string, weight: Weight, room: number): Line[] {
  const spaceWidth = widthOf(' ', weight);
  const lines: Line[] = [];

  function append(text: string, width: number, separator: ' ' | ''): void {
    const line = lines.at(-1);
    const added = width + (separator ? spaceWidth : 0);
    if (line && line.width + added <= room) {
      line.text += separator + text;
      line.width += added;
    } else {
      lines.push({ text, width });
    }
  }

  for (const word of paragraph.split(' ')) {
    const width = widthOf(word, weight);
    if (width <= room) {
      append(word, width, ' ');
      continue;
    }
    for (const [index, fragment] of splitWord(word, weight, room).entries()) {
      append(fragment, widthOf(fragment, weight), index === 0 ? ' ' : '');
    }
  }
  return lines;
}

/** Breaks at spaces, and inside a word that is wider than a line. Widths are at a size of one point. */
export function wrap(text: string, weight: Weight, room: number): Line[] {
  const lines: Line[] = [];
  for (const paragraph of text.split('\n')) {
    const width = widthOf(paragraph, weight);
    if (width <= room) lines.push({ text: paragraph, width });
    else lines.push(...wrapParagraph(paragraph, weight, room));
  }
  return lines;
}
