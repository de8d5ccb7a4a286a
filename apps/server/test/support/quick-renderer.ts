import { facturXXml } from '../../src/rendering/factur-x/factur-x-xml';

/** For tests in which typesetting would take most of the time: a PDF is only its XML behind a PDF's first bytes. */
export const quickRenderer = {
  quote: async ({ number }) => Buffer.from(`%PDF-${number}`),
  renderPaidCopy: async ({ number }) => Buffer.from(`%PDF-${number}`),
  async facturX(snapshot) {
    const xml = facturXXml(snapshot);
    return { pdf: Buffer.from(`%PDF-${xml}`), xml: Buffer.from(xml) };
  },
};
