import type { Client } from './client';

export const billingEmailOf = (client: Pick<Client, 'billingEmail' | 'email'>): string | null =>
  client.billingEmail ?? client.email;
