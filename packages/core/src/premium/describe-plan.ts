import { compact } from 'es-toolkit/array/compact';
import { formatDay } from '../calendar/format-dates';
import type { Instant } from '../calendar/instant';
import { dayAt, type TimeZone } from '../calendar/time-zone';
import { type Entitlement, isSubscribed } from './entitlement';
import { FREE_INVOICES_PER_MONTH } from './free-tier';
import { isPremium } from './is-premium';

interface PlanWording {
  name: string;
  sentences: string[];
}

const FREE_PLAN: PlanWording = {
  name: 'Offre gratuite',
  sentences: [
    `${FREE_INVOICES_PER_MONTH} factures par mois.`,
    'Courses et justificatifs illimités.',
  ],
};

/** What the driver has, and what happens next. */
export function describePlan(entitlement: Entitlement, zone: TimeZone): PlanWording {
  const { premiumUntil, subscription, checkedAt } = entitlement;
  const dayOf = (moment: Instant): string => formatDay(dayAt(moment, zone));

  if (!premiumUntil || !isPremium(entitlement, checkedAt)) return FREE_PLAN;
  if (!subscription?.accessUntil || !isSubscribed(entitlement))
    return { name: 'Premium', sentences: [`Actif jusqu’au ${dayOf(premiumUntil)}.`] };

  const { status, accessUntil } = subscription;
  const sentences = [
    status === 'cancelled' && 'Votre abonnement est résilié.',
    status === 'renewing'
      ? `Prochain renouvellement le ${dayOf(accessUntil)}.`
      : `Actif jusqu’au ${dayOf(accessUntil)}.`,
    premiumUntil > accessUntil &&
      `Sans renouvellement, Premium vous est offert jusqu’au ${dayOf(premiumUntil)}.`,
  ];
  return { name: 'Premium', sentences: compact(sentences) };
}
