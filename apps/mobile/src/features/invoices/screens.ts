import { ClientDocumentsScreen } from './client-documents-screen';
import { DepositInvoiceScreen } from './deposit-invoice-screen';
import { InvoiceScreen } from './invoice-screen';
import { MonthlyInvoiceScreen } from './monthly-invoice-screen';

export const invoiceScreens = {
  Invoice: InvoiceScreen,
  ClientDocuments: ClientDocumentsScreen,
  MonthlyInvoice: MonthlyInvoiceScreen,
  DepositInvoice: DepositInvoiceScreen,
};
