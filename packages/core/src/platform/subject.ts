import { formatDay, formatNumericDay } from '../calendar/format-dates';
import type { Transmission } from './transmission';

/** `du 1er au 30 septembre 2027`, `du 1er septembre au 31 octobre 2027`. No period spans two years. */
function formatPeriod({ from, to }: Transmission): string {
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  const start = formatDay(from)
    .split(' ')
    .slice(0, isOneMonth ? 1 : 2);
  return `du ${start.join(' ')} au ${formatDay(to)}`;
}

/** What a transmission carries, in the driver's words. */
export function subjectOf(transmission: Transmission): string {
  const { kind, documentNumber, from } = transmission;
  switch (kind) {
    case 'invoice':
      return `Facture ${documentNumber}`;
    case 'creditNote':
      return `Avoir ${documentNumber}`;
    case 'payment':
      return `Règlement du ${formatNumericDay(from)} sur ${documentNumber}`;
    case 'salesReport':
      return `Ventes ${formatPeriod(transmission)}`;
    case 'paymentsReport':
      return `Encaissements ${formatPeriod(transmission)}`;
  }
}
