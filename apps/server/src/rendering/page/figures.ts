import QRCode from 'qrcode';
import type { Block, Mark } from './box';

/** In modules. A reader needs this much white around the code. */
const QUIET_ZONE = 4;

function figure(alt: string, height: number, paint: Mark['paint']): Block {
  const tags = [{ type: 'Figure' as const, alt }];
  return () => ({ height, marks: [{ x: 0, y: 0, height, color: '#000000', tags, paint }] });
}

/** Scaled to fit the frame, and set against its top left corner. */
export function picture(
  image: Uint8Array,
  alt: string,
  frame: [width: number, height: number],
): Block {
  return figure(alt, frame[1], (pdf, x, y) => pdf.image(Buffer.from(image), x, y, { fit: frame }));
}

export function qrCode(content: string, alt: string, side: number): Block {
  // Any mask is valid, and trying all eight would take as long as the rest of an invoice.
  const { modules } = QRCode.create([{ mode: 'byte', data: Buffer.from(content) }], {
    errorCorrectionLevel: 'M',
    maskPattern: 2,
  });
  const grid = modules.data.join('');
  const bars: string[] = [];
  for (let line = 0; line < modules.size; line += 1) {
    const bits = grid.slice(line * modules.size, (line + 1) * modules.size);
    for (const bar of bits.matchAll(/1+/g)) bars.push(`${bar.index} ${line} ${bar[0].length} 1 re`);
  }
  return figure(alt, side, (pdf, x, y) => {
    pdf.save().rect(x, y, side, side).fill('white');
    pdf.translate(x, y).scale(side / (modules.size + 2 * QUIET_ZONE));
    pdf.translate(QUIET_ZONE, QUIET_ZONE).addContent(bars.join('\n'));
    pdf.fill('black').restore();
  });
}
