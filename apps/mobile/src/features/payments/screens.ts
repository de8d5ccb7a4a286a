import { DebtorsScreen } from './debtors-screen';
import { GroupedPaymentScreen } from './grouped-payment-screen';
import { LedgerCheckScreen } from './ledger-check-screen';
import { PaymentEditorScreen } from './payment-editor-screen';
import { PaymentScreen } from './payment-screen';
import { PaymentsScreen } from './payments-screen';

export const paymentScreens = {
  Payments: PaymentsScreen,
  Payment: PaymentScreen,
  PaymentEditor: PaymentEditorScreen,
  Debtors: DebtorsScreen,
  GroupedPayment: GroupedPaymentScreen,
  LedgerCheck: LedgerCheckScreen,
};
