import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatDay } from '@vtc/core/calendar/format-dates';
import type { Contribution } from '@vtc/core/declarations/contributions';
import type { FranchiseGauge } from '@vtc/core/declarations/franchise-gauge';
import type { CeilingWarning } from '@vtc/core/declarations/micro-ceiling';
import { cents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';

export const CONTRIBUTION_LABELS: Record<Contribution['kind'], string> = {
  social: 'Cotisations sociales',
  socialWithAcre: 'Cotisations avec ACRE',
  training: 'Formation',
  chamberLevy: 'Chambre de métiers',
  flatIncomeTax: 'Versement libératoire',
  ownRate: 'Votre taux',
};

export function ceilingWording({ level, ceiling }: CeilingWarning): string {
  const limit = `plafond de la micro-entreprise (${formatMoney(ceiling)})`;
  const rule = 'Le régime prend fin après deux années de suite au-dessus.';
  return {
    near: `Vous approchez du ${limit}. ${rule}`,
    above: `Vous dépassez cette année le ${limit}. ${rule}`,
    aboveTwice: `Vous dépassez le ${limit} pour la deuxième année de suite\u00a0: le régime prendra fin le 1er janvier. Parlez-en à un comptable.`,
  }[level];
}

export function franchiseWording(
  { crossing, base, turnover }: FranchiseGauge,
  today: CalendarDay,
): string {
  if (!crossing) {
    return `Plus que ${formatMoney(cents(base - turnover))} avant le seuil de la franchise de TVA.`;
  }
  const { limit, year, vatFrom } = crossing;
  const day = formatDay(vatFrom);
  if (limit === 'upper') {
    return `Seuil majoré de la franchise dépassé le ${day}\u00a0: la TVA est due sur vos courses à compter de cette date.`;
  }
  const due = vatFrom > today ? `sera due à partir du ${day}` : `est due depuis le ${day}`;
  return `Seuil de la franchise dépassé en ${year}\u00a0: la TVA ${due}.`;
}
