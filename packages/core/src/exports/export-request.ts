import { z } from 'zod';
import { CalendarDay, type DayRange, periodOf, shiftDay } from '../calendar/calendar-day';
import { LIMITS } from '../contract/limits';

const AccountNumber = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\d{3}[0-9A-Z]{0,12}$/, 'Indiquez un numéro de compte, comme 706000.');

/** The accounts of the sales journal in FEC layout. The defaults are the plan comptable général's. */
export const Accounts = z.object({
  clients: AccountNumber.default('411000'),
  deposits: AccountNumber.default('419100'),
  sales: AccountNumber.default('706000'),
  pendingVat: AccountNumber.default('445740'),
  collectedVat: AccountNumber.default('445710'),
  bank: AccountNumber.default('512000'),
  cash: AccountNumber.default('530000'),
});
export type Accounts = z.infer<typeof Accounts>;

export const ACCOUNT_LABELS: Record<keyof Accounts, string> = {
  clients: 'Clients',
  deposits: 'Avances et acomptes reçus',
  sales: 'Prestations de services',
  pendingVat: 'TVA en attente',
  collectedVat: 'TVA collectée',
  bank: 'Banque',
  cash: 'Caisse',
};

export const ExportRequest = z
  .object({
    from: CalendarDay,
    to: CalendarDay,
    withPayments: z.boolean().default(false),
    withFec: z.boolean().default(false),
    accounts: Accounts.prefault({}),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'La date de fin ne peut pas précéder la date de début.',
  })
  .refine(({ from, to }) => to < shiftDay(from, { years: LIMITS.exportYears }), {
    path: ['to'],
    error: `Un export couvre ${LIMITS.exportYears}\u00a0ans au plus.`,
  });
export type ExportRequest = z.infer<typeof ExportRequest>;

export function exportFileName({ from, to }: DayRange): string {
  const month = periodOf(from, 'month');
  const isMonth = from === month.from && to === month.to;
  return `export-comptable-${isMonth ? from.slice(0, 7) : `${from}-au-${to}`}.zip`;
}
