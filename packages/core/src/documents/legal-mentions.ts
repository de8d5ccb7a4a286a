import type { CalendarDay } from '../calendar/calendar-day';
import type { Bill } from '../invoices/invoice';
import { type PaymentMentions, paymentMentionsOn } from '../law/payment-mentions';
import {
  OPERATION_CATEGORY,
  VAT_ON_DEBITS,
  type VatExemption,
  vatExemptionOn,
} from '../law/vat-mentions';
import type { Wording } from '../law/wording';
import type { Profile } from '../profile/profile';
import type { Buyer } from './parties';

export interface LegalMentions extends PaymentMentions {
  operationCategory: Wording;
  vatExemption: VatExemption | null;
  vatOnDebits: Wording | null;
}

export const chargesVat = ({ vatBreakdown }: Bill): boolean =>
  vatBreakdown.some(({ vatRate }) => vatRate > 0);

/** The mentions that the law asks of this bill, in the words in force on its day. */
export function legalMentions(
  profile: Profile,
  buyer: Buyer,
  bill: Bill & { issuedOn: CalendarDay },
): LegalMentions {
  const hasExemptLine = bill.vatBreakdown.some(({ vatRate }) => vatRate === 0);
  return {
    ...paymentMentionsOn(bill.issuedOn, buyer.category),
    operationCategory: OPERATION_CATEGORY,
    vatExemption: hasExemptLine ? vatExemptionOn(bill.issuedOn, profile.address.postcode) : null,
    vatOnDebits: profile.vatOnDebits && chargesVat(bill) ? VAT_ON_DEBITS : null,
  };
}
