import { range } from 'es-toolkit';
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

/** A rectangle for each run of dark modules in one line of a QR code. */
function barsOf(modules: Uint8Array, line: number): string {
  let bars = '';
  for (let start = modules.indexOf(1); start >= 0;) {
    const light = modules.indexOf(0, start);
    const end = light < 0 ? modules.length : light;
    bars += `${start} ${line} ${end - start} 1 re\n`;
    start = modules.indexOf(1, end);
  }
  return bars;
}

export function qrCode(content: string, alt: string, side: number): Block {
  // Any mask is valid, and trying all eight would take as long as the rest of an invoice.
  const { modules } = QRCode.create([{ mode: 'byte', data: Buffer.from(content) }], {
    errorCorrectionLevel: 'M',
    maskPattern: 2,
  });
  const bars = range(modules.size).map((line) =>
    barsOf(modules.data.subarray(line * modules.size, (line + 1) * modules.size), line),
  );
  return figure(alt, side, (pdf, x, y) => {
    pdf.save().rect(x, y, side, side).fill('white');
    pdf.translate(x, y).scale(side / (modules.size + 2 * QUIET_ZONE));
    pdf.translate(QUIET_ZONE, QUIET_ZONE).addContent(bars.join(''));
    pdf.fill('black').restore();
  });
}
