import type { Destination } from '@vtc/core/notifications/notification';
import { navigate, openTab } from '../../navigation/navigate';

const PLAIN_SCREENS = { inbox: 'Inbox', partners: 'Partners', platform: 'Platform' } as const;

export function openDestination(destination: Destination): void {
  switch (destination.kind) {
    case 'order':
      navigate('Order', { orderId: destination.id });
      break;
    case 'invoice':
      navigate('Invoice', { invoiceId: destination.id });
      break;
    case 'creditNote':
      navigate('CreditNote', { creditNoteId: destination.id });
      break;
    case 'overdueInvoices':
      openTab('Invoices', { filter: 'overdue' });
      break;
    default:
      navigate(PLAIN_SCREENS[destination.kind]);
  }
}
