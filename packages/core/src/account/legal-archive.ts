import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { formatDay } from '../calendar/format-dates';

/** What outlives a deleted account. All is null for a driver who has issued nothing. */
export const LegalArchive = z.object({
  keptUntil: CalendarDay.nullable(),
  lastInvoiceNumber: z.string().nullable(),
  /** The end of the series, which may be a credit note. */
  lastNumber: z.string().nullable(),
});
export type LegalArchive = z.infer<typeof LegalArchive>;

export const SUBSCRIPTION_GOES_ON =
  'Un abonnement Premium ne s’arrête pas avec le compte\u00a0: résiliez-le dans l’App Store ou Google Play. Un nouveau compte ne pourra pas le reprendre.';

export function describeRetention({ keptUntil }: LegalArchive): string {
  if (!keptUntil) return 'Vous n’avez aucune facture\u00a0: rien n’est conservé.';
  return `La loi impose de garder dix ans vos factures, avoirs et encaissements. Ils restent archivés jusqu’au ${formatDay(keptUntil)} au plus tard, sans accès depuis l’application, puis sont détruits.`;
}

export function describeNumbering({ lastInvoiceNumber, lastNumber }: LegalArchive): string | null {
  if (!lastInvoiceNumber) return null;
  const last = lastNumber === lastInvoiceNumber ? 'ce numéro' : `l’avoir ${lastNumber}`;
  return `Votre dernière facture\u00a0: ${lastInvoiceNumber}. Si vous facturez de nouveau, reprenez après ${last}.`;
}
