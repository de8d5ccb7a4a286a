import type { Contacts } from '@vtc/mobile/src/ports/contacts';

export const browserContacts: Contacts = {};
