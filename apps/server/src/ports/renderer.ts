import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import type { ProofSnapshot } from '@vtc/core/documents/proof-snapshot';
import type { QuoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import type { Report } from '@vtc/core/documents/report';

export interface FacturXFiles {
  /** Holds `xml` as an attachment. */
  pdf: Buffer;
  xml: Buffer;
}

/** Makes PDFs. The same content always gives the same bytes. A logo is a PNG. */
export interface Renderer {
  facturX(snapshot: BillingSnapshot, logo: Uint8Array | null): Promise<FacturXFiles>;
  /** A PDF marked as a duplicate. It has no XML, so it cannot be imported as a second invoice. */
  renderPaidCopy(snapshot: BillingSnapshot, logo: Uint8Array | null): Promise<Buffer>;
  bookingProof(proof: ProofSnapshot, logo: Uint8Array | null): Promise<Buffer>;
  quote(quote: QuoteSnapshot, logo: Uint8Array | null): Promise<Buffer>;
  report(report: Report): Promise<Buffer>;
}
