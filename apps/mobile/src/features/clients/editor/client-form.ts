import type { Client } from '@vtc/core/clients/client';
import { ClientFields, NOT_APPLICABLE } from '@vtc/core/clients/client';
import type { ClientCategory } from '@vtc/core/clients/client-category';
import { clientCategory } from '@vtc/core/clients/client-category';
import type { Address } from '@vtc/core/identifiers/address';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatSiret } from '@vtc/core/identifiers/siret';
import { z } from 'zod';

type TextKey =
  'name' | 'phone' | 'email' | 'siret' | 'legalForm' | 'vatNumber' | 'contactName' | 'billingEmail';

export interface TypedClient
  extends Record<TextKey, string>,
    Pick<Client, 'paymentTermsDays' | 'remindsAutomatically' | 'language'> {
  category: ClientCategory;
  address: Address;
}

export function clientAsTyped(client: Client): TypedClient {
  return {
    category: clientCategory(client),
    name: client.name,
    phone: client.phone ? formatPhone(client.phone) : '',
    email: client.email ?? '',
    address: client.address ?? { street: '', postcode: '', city: '', country: 'FR' },
    siret: formatSiret(client.siret ?? ''),
    legalForm: client.legalForm ?? '',
    vatNumber: client.vatNumber ?? '',
    contactName: client.contactName ?? '',
    billingEmail: client.billingEmail ?? '',
    paymentTermsDays: client.paymentTermsDays,
    remindsAutomatically: client.remindsAutomatically,
    language: client.language,
  };
}

/** Fields that the category hides are cleared, so that no error can sit out of sight. */
function shownFields({ category, address, ...typed }: TypedClient): z.input<typeof ClientFields> {
  const hasAddress =
    category === 'foreignBusiness' || (address.street + address.postcode + address.city).trim();
  return {
    ...typed,
    type: category === 'consumer' ? 'private' : 'company',
    address: hasAddress ? address : null,
    ...NOT_APPLICABLE[category],
  };
}

export const ClientForm = z
  .custom<TypedClient>()
  .transform(shownFields)
  .pipe(ClientFields)
  .refine((client) => !client.remindsAutomatically || client.billingEmail || client.email, {
    path: ['billingEmail'],
    error: 'Indiquez l’adresse qui recevra les relances.',
  });
export type CheckedClient = z.output<typeof ClientForm>;
