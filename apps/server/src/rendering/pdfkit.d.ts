import type { Font } from 'fontkit';

// What pdfkit accepts beyond its published types.
declare global {
  namespace PDFKit {
    interface PDFDocumentOptions {
      objectStreams?: boolean;
    }
    namespace Mixins {
      interface PDFFont {
        font(parsed: Font, size: number): this;
      }
    }
  }
}
