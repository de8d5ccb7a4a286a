import { formatDay, formatNumericDay } from '../calendar/format-dates';
import { formatMoney } from '../money/format-money';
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
      return `Règlement de ${documentNumber} le ${formatNumericDay(from)}`;
    case 'salesReport':
      return `Ventes ${formatPeriod(transmission)}`;
    case 'paymentsReport':
      return `Encaissements ${formatPeriod(transmission)}`;
  }
}

export function describeUnsent(unsent: Transmission[]): string | null {
  if (unsent.length === 0) return null;
  return [
    'Ces envois n’ont pas abouti. Transmettez-les vous-même par une plateforme agréée\u00a0:',
    ...unsent.map((each) => `– ${subjectOf(each)}\u00a0: ${formatMoney(each.gross)}`),
  ].join('\n');
}
