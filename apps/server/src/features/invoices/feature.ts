import { routes } from '@vtc/core/contract/routes';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { announceOverdueInvoices } from './announce-overdue-invoices';
import { flagOverdueInvoices } from './flag-overdue-invoices';
import { getInvoice } from './get-invoice';
import { issueDepositInvoice } from './issue-deposit-invoice';
import { issueInvoice } from './issue-invoice';
import { invoiceRecords } from './tables';

export const invoiceFeature: Feature = {
  handlers: [
    onWrite(routes.issueInvoice, (write, { body }) => issueInvoice(write, body)),
    onWrite(routes.issueDepositInvoice, (write, { body }) => issueDepositInvoice(write, body)),
    onRead(routes.getInvoice, (read, { params }) => getInvoice(read, params.id)),
  ],
  sweeps: [flagOverdueInvoices, announceOverdueInvoices],
  feeds: { invoice: invoiceRecords },
};
