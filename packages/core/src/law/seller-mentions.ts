import { formatSiret, sirenOf } from '../identifiers/siret';
import { formatMoney } from '../money/format-money';
import { isSoleTrader } from '../profile/legal-form';
import type { Profile } from '../profile/profile';
import type { Wording } from './wording';

const SAYS_SOLE_TRADER = /^E\.?I\.?\s|[\s(]E\.?I\.?\)?$|entrepreneur individuel/i;

/** C. com. R526-27: a sole trader's name always comes with « EI ». */
export function legalNameOf(seller: Pick<Profile, 'legalName' | 'legalForm'>): string {
  const { legalName, legalForm } = seller;
  return isSoleTrader(legalForm) && !SAYS_SOLE_TRADER.test(legalName)
    ? `${legalName} EI`
    : legalName;
}

/** C. com. R123-238: « SASU au capital de 1 000 € ». */
export function legalStatusOf(seller: Pick<Profile, 'legalForm' | 'shareCapital'>): string {
  const { legalForm, shareCapital } = seller;
  if (isSoleTrader(legalForm)) return 'Entrepreneur individuel';
  const form = legalForm === 'other' ? 'Société' : legalForm;
  return shareCapital
    ? `${form} au capital de ${formatMoney(shareCapital).replace(',00', '')}`
    : form;
}

/** C. com. R123-237: « 123 456 782 RCS Paris ». */
export function tradeRegisterOf({
  siret,
  rcsCity,
}: Pick<Profile, 'siret' | 'rcsCity'>): string | null {
  return rcsCity && `${formatSiret(sirenOf(siret))} RCS ${rcsCity}`;
}

/** C. artisanat L132-1, C. transports L3120-4. */
export function insuranceMention({ insurance }: Pick<Profile, 'insurance'>): Wording | null {
  if (!insurance) return null;
  const { insurer, contact, policyNumber, coverage } = insurance;
  return {
    fr: `Assurance RC professionnelle : ${insurer}, ${contact}, contrat n° ${policyNumber}, couverture : ${coverage}`,
    en: `Professional liability insurance: ${insurer}, policy ${policyNumber}`,
  };
}

/** C. conso. L616-1, R616-1. */
export function mediatorMention({ mediator }: Pick<Profile, 'mediator'>): Wording | null {
  if (!mediator) return null;
  const { name, address, website } = mediator;
  return {
    fr: `Médiateur de la consommation : ${name}, ${address}, ${website}`,
    en: `Consumer mediator: ${name}, ${website}`,
  };
}
