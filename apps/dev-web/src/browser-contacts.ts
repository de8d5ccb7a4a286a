import type { Contacts } from '@vtc/mobile/src/ports/contacts';
import { ok } from 'neverthrow';

/** A desktop browser has no address book, so the same invented person is always picked. */
export const browserContacts: Contacts = {
  pick: async () =>
    ok({ name: 'Camille Exemple', phone: '+33 6 39 98 00 42', email: 'camille@client.example' }),
};
