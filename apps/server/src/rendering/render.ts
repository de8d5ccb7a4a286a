import type { Renderer } from '../ports/renderer';
import { attachFacturX } from './factur-x/attach-factur-x';
import { facturXXml } from './factur-x/factur-x-xml';
import { buildBillingLayout } from './layouts/billing-layout';
import { proofLayout } from './layouts/proof-layout';
import { quoteLayout } from './layouts/quote-layout';
import { reportLayout } from './layouts/report-layout';
import { writePdf } from './page/write-pdf';

/** Renders on the calling thread. */
export const render: Renderer = {
  async facturX(snapshot, logo) {
    const xml = Buffer.from(facturXXml(snapshot));
    const layout = buildBillingLayout(snapshot, logo);
    return {
      xml,
      pdf: await writePdf(layout, (pdf) => attachFacturX(pdf, xml, snapshot.issuedAt)),
    };
  },
  renderPaidCopy: (snapshot, logo) =>
    writePdf(buildBillingLayout(snapshot, logo, { isPaidCopy: true })),
  bookingProof: (proof, logo) => writePdf(proofLayout(proof, logo)),
  quote: (quote, logo) => writePdf(quoteLayout(quote, logo)),
  report: (report) => writePdf(reportLayout(report)),
};
