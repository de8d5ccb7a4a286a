import type { CalendarDay } from '../calendar/calendar-day';
import type { ClientCategory } from '../clients/client-category';
import { type Dated, inForceOn } from './dated';
import type { Wording } from './wording';

export interface PaymentMentions {
  latePenalties: Wording;
  /** Only a business owes it. */
  recoveryIndemnity: Wording | null;
  earlyPaymentDiscount: Wording;
}

const NO_DISCOUNT: Wording = {
  fr: 'Escompte pour paiement anticipé : néant',
  en: 'No discount for early payment',
};

const FOR_BUSINESSES: Dated<{ mentions: PaymentMentions }> = [
  {
    since: '2013-01-01',
    source: 'C. com. L441-9, L441-10 II, D441-5',
    mentions: {
      latePenalties: {
        fr: 'Pénalités de retard : taux de refinancement de la BCE majoré de 10 points, exigibles sans rappel dès le lendemain de l’échéance.',
        en: 'Late payment interest: ECB refinancing rate plus 10 points, owed without notice from the day after the due date.',
      },
      recoveryIndemnity: {
        fr: 'Indemnité forfaitaire pour frais de recouvrement en cas de retard de paiement : 40 €',
        en: 'Fixed recovery fee for late payment: €40',
      },
      earlyPaymentDiscount: NO_DISCOUNT,
    },
  },
];

const FOR_CONSUMERS: Dated<{ mentions: PaymentMentions }> = [
  {
    since: '2016-10-01',
    source: 'C. civ. 1231-6',
    mentions: {
      latePenalties: {
        fr: 'En cas de retard de paiement, des intérêts au taux légal courent après mise en demeure.',
        en: 'Late payment bears interest at the French legal rate after formal notice.',
      },
      recoveryIndemnity: null,
      earlyPaymentDiscount: NO_DISCOUNT,
    },
  },
];

export function paymentMentionsOn(day: CalendarDay, category: ClientCategory): PaymentMentions {
  return inForceOn(category === 'consumer' ? FOR_CONSUMERS : FOR_BUSINESSES, day).mentions;
}
