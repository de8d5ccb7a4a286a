import PDFDocument from 'pdfkit';

/**
 * pdfkit makes an array of bytes for each operator, and a page has hundreds. This document keeps
 * them as text, and hands them over at once.
 */
export class BufferedPdf extends PDFDocument {
  #operators: string[] = [];

  override addContent(operator: string): this {
    this.#operators.push(operator);
    return this;
  }

  /** All drawing happens inside `paint`. */
  addPaintedPage(paint: () => void): void {
    this.addPage();
    paint();
    super.addContent(Buffer.from(this.#operators.splice(0).join('\n'), 'latin1'));
  }
}
