import { DepositInvoiceScreen } from './deposit-invoice-screen';
import { InvoiceScreen } from './invoice-screen';
import { MonthlyInvoiceScreen } from './monthly-invoice-screen';

export const invoiceScreens = {
  Invoice: InvoiceScreen,
  MonthlyInvoice: MonthlyInvoiceScreen,
  DepositInvoice: DepositInvoiceScreen,
};
