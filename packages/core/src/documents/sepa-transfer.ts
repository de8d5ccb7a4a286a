import { formatDecimal } from '../money/format-money';
import { amountDue, type BillingSnapshot } from './billing-snapshot';

const LONGEST_NAME = 70;

/** What a banking app reads in a QR code to fill in a transfer: EPC069-12, version 2, in UTF-8. */
export function sepaTransferOf(snapshot: BillingSnapshot): string {
  const { seller, number } = snapshot;
  const [noBic, noPurpose, noStructuredReference] = ['', '', ''];
  return [
    'BCD',
    '002',
    '1',
    'SCT',
    noBic,
    [...seller.name].slice(0, LONGEST_NAME).join(''),
    seller.iban,
    `EUR${formatDecimal(amountDue(snapshot), '.')}`,
    noPurpose,
    noStructuredReference,
    number,
  ].join('\n');
}
