import { expect, test } from 'vitest';
import { describePlan } from './describe-plan';

const checkedAt = '2027-03-15T09:00:00.000Z';
/** Already the 15th in Paris. */
const APRIL = '2027-04-14T22:30:00.000Z';
const MAY = '2027-05-15T09:00:00.000Z';

test.each([
  ['renewing', APRIL, APRIL, 'Premium', 'Prochain renouvellement le 15 avril 2027.'],
  ['grace', APRIL, APRIL, 'Premium', 'Actif jusqu’au 15 avril 2027.'],
  [
    'cancelled',
    APRIL,
    MAY,
    'Premium',
    'Votre abonnement est résilié. Actif jusqu’au 15 avril 2027. Sans renouvellement, Premium vous est offert jusqu’au 15 mai 2027.',
  ],
  ['ended', null, MAY, 'Premium', 'Actif jusqu’au 15 mai 2027.'],
  [
    'ended',
    null,
    checkedAt,
    'Offre gratuite',
    '3 factures par mois. Courses et justificatifs illimités.',
  ],
])(
  'a subscription that is %s, paid to %s with Premium to %s, is put into words',
  (status, accessUntil, premiumUntil, name, words) => {
    const plan = describePlan(
      { checkedAt, premiumUntil, subscription: { status, accessUntil } },
      'Europe/Paris',
    );

    expect([plan.name, plan.sentences.join(' ')]).toEqual([name, words]);
  },
);
