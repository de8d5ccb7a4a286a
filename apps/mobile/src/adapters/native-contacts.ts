import type { Contacts } from '../ports/contacts';

export const nativeContacts: Contacts = {};
