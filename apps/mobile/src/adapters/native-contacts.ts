import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { err, fromPromise, ok } from 'neverthrow';
import type { Contacts, PickedContact } from '../ports/contacts';

async function read(contact: Contact): Promise<PickedContact> {
  const [name, [phone], [email]] = await Promise.all([
    contact.getFullName(),
    contact.getPhones(),
    contact.getEmails(),
  ]);
  return { name, phone: phone?.number ?? '', email: email?.address ?? '' };
}

export const nativeContacts: Contacts = {
  async pick() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return err('denied');
    const contact = await Contact.presentPicker();
    // With limited access, iOS lists every contact and lets the app read only those that were shared.
    return contact ? fromPromise(read(contact), () => 'denied' as const) : ok(null);
  },
};
