import { once } from 'node:events';
import { APP_NAME } from '@vtc/core/app-name';
import type { Instant } from '@vtc/core/calendar/instant';
import { compact, memoize } from 'es-toolkit';
import type { Pdf } from '../text/face';
import { type Block, decorative, type Mark, move, type Optional, type Tag } from './box';
import { BufferedPdf } from './buffered-pdf';
import { paginate, type Section } from './paginate';

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = { side: 50, top: 48, bottom: 30, aboveFooter: 14 };

type Element = PDFKit.PDFStructureElement;

export interface Layout {
  title: string;
  author: string;
  /** The file's only date, so that the same layout always gives the same bytes. */
  createdAt: Instant;
  sections: readonly Optional<Section>[];
  footer(page: number, pageCount: number): Block;
}

function openPdf({ title, author, createdAt }: Layout): BufferedPdf {
  return new BufferedPdf({
    size: [A4.width, A4.height],
    margin: 0,
    autoFirstPage: false,
    pdfVersion: '1.7',
    subset: 'PDF/A-3a',
    tagged: true,
    lang: 'fr-FR',
    displayTitle: true,
    objectStreams: true,
    // No default font: pdfkit's is not embedded, which PDF/A forbids.
    font: '',
    info: { Title: title, Author: author, Creator: APP_NAME, CreationDate: new Date(createdAt) },
  });
}

/** For a colour written `#RRGGBB`. pdfkit would parse it anew, and write four times as much. */
const fillWith = memoize((color: string): string => {
  const channels = Array.from(Buffer.from(color.slice(1), 'hex'), (byte) =>
    (byte / 255).toFixed(3),
  );
  return `${channels.join(' ')} rg`;
});

function paintPages(pdf: BufferedPdf, pages: readonly Mark[][]): void {
  const root = pdf.struct('Document');
  const elements = new Map<Tag, Element>();
  pdf.addStructure(root);

  function enter(parent: Element, tag: Tag): Element {
    const known = elements.get(tag);
    if (known) return known;
    const element = pdf.struct(tag.type, { alt: tag.alt });
    parent.add(element);
    elements.set(tag, element);
    return element;
  }

  function beginContent(tags: readonly Tag[]): void {
    const tag = tags.at(-1);
    if (tag) tags.reduce(enter, root).add(pdf.markStructureContent(tag.type));
    else pdf.markContent('Artifact');
  }

  function paintMarks(marks: readonly Mark[]): void {
    let previous: Mark | undefined;
    for (const mark of marks) {
      // The lines of a paragraph or of a cell share their tags, and make one piece of content.
      if (mark.tags !== previous?.tags) {
        if (previous) pdf.endMarkedContent();
        beginContent(mark.tags);
      }
      if (mark.color !== previous?.color) pdf.addContent(fillWith(mark.color));
      mark.paint(pdf, MARGIN.side + mark.x, MARGIN.top + mark.y);
      previous = mark;
    }
    if (previous) pdf.endMarkedContent();
  }

  for (const marks of pages) pdf.addPaintedPage(() => paintMarks(marks));
}

/** A tagged PDF/A-3 on A4 pages. `finish` may add attachments and metadata. */
export async function writePdf(layout: Layout, finish?: (pdf: Pdf) => void): Promise<Buffer> {
  const width = A4.width - 2 * MARGIN.side;
  const footerTop = A4.height - MARGIN.top - MARGIN.bottom - layout.footer(1, 1)(width).height;
  const bodies = paginate(compact(layout.sections), {
    width,
    height: footerTop - MARGIN.aboveFooter,
  });
  const pages = bodies.map((body, index) => {
    const footer = decorative(layout.footer(index + 1, bodies.length))(width);
    return [...body, ...move(footer.marks, 0, footerTop)];
  });

  const pdf = openPdf(layout);
  paintPages(pdf, pages);
  finish?.(pdf);
  pdf.end();
  const chunks: Buffer[] = [];
  await once(
    pdf.on('data', (chunk) => chunks.push(chunk)),
    'end',
  );
  return Buffer.concat(chunks);
}
