import { z } from 'zod';
import { Id } from '../identifiers/id';

/** The app creates this channel, and the server addresses it. */
export const ANDROID_CHANNEL_ID = 'rides-and-invoices';

/** What a tap on a notification opens. */
export const Destination = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['order', 'invoice', 'creditNote']), id: Id }),
  z.object({ kind: z.enum(['overdueInvoices', 'inbox', 'partners', 'platform']) }),
]);
export type Destination = z.infer<typeof Destination>;

/** It passes through Apple or Google and shows on a locked phone: it names no client or address. */
export interface Notification {
  title: string;
  body: string;
  opens: Destination;
}

/** A phone's own APNs or FCM token. */
export const DeviceToken = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'Cet appareil ne peut pas être enregistré.'),
});
export type DeviceToken = z.infer<typeof DeviceToken>;
