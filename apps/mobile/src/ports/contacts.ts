export type Contacts = object;
