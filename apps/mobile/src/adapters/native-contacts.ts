import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { err, ok } from 'neverthrow';
import type { Contacts } from '../ports/contacts';

export const nativeContacts: Contacts = {
  async pick() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return err('denied');
    const contact = await Contact.presentPicker();
    if (!contact) return ok(null);

    const [name, [phone], [email]] = await Promise.all([
      contact.getFullName(),
      contact.getPhones(),
      contact.getEmails(),
    ]);
    return ok({ name, phone: phone?.number ?? '', email: email?.address ?? '' });
  },
};
