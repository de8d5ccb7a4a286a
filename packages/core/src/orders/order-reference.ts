import type { BookingOrder } from './order';

/** Made from the id alone, so an order has one from the moment that it is saved offline. */
export const shortReference = ({ id }: Pick<BookingOrder, 'id'>): string =>
  `R-${id.slice(-6).toUpperCase()}`;

export const orderReference = (order: Pick<BookingOrder, 'id' | 'number'>): string =>
  order.number ?? shortReference(order);
