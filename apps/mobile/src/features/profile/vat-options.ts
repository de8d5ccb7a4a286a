import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { vatRatesOffered } from '@vtc/core/vat/territory-rates';
import { formatRate, type VatRate } from '@vtc/core/vat/vat-rate';
import type { Option } from '../../ui/choice';

export const vatRegimeLabel = (rate: VatRate): string =>
  rate === 0 ? 'Sans TVA' : formatRate(rate);

export const VAT_HINT =
  '«\u00a0Sans TVA\u00a0» correspond à la franchise en base. Sinon, un transfert relève du taux réduit.';

export function vatOptions(postcode: string, day: CalendarDay): Option<VatRate>[] {
  return vatRatesOffered(postcode, day).map((value) => ({ value, label: vatRegimeLabel(value) }));
}
