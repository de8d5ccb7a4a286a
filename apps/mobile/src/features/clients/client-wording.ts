import type { Client, Language } from '@vtc/core/clients/client';
import { type ClientCategory, clientCategory } from '@vtc/core/clients/client-category';
import type { SharedDetail } from '@vtc/core/clients/duplicates';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { countOf } from '@vtc/core/text/count-of';
import { compact } from 'es-toolkit/array/compact';

export const CATEGORY_LABELS: Record<ClientCategory, string> = {
  consumer: 'Particulier',
  frenchBusiness: 'Entreprise',
  foreignBusiness: 'Société étrangère',
};

export const SHARED_DETAIL_LABELS: Record<SharedDetail, string> = {
  siret: 'SIRET',
  email: 'e-mail',
  phone: 'téléphone',
  name: 'nom',
};

export const LANGUAGE_LABELS: Record<Language, string> = {
  fr: 'Français',
  en: 'Français et anglais',
};

export const paymentTermsLabel = (days: number): string =>
  days === 0 ? 'À réception' : countOf(days, 'jour');

/** What tells a client from a namesake in a list. */
export function clientSummary(
  client: Pick<Client, 'type' | 'address' | 'phone' | 'email'>,
): string {
  const contact = client.phone ? formatPhone(client.phone) : client.email;
  if (client.type === 'private') return contact ?? CATEGORY_LABELS.consumer;
  return compact([CATEGORY_LABELS[clientCategory(client)], client.address?.city ?? contact]).join(
    ' · ',
  );
}
