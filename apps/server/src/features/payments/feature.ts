import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { checkLedger } from '../ledger/check-ledger';
import { purgeLedgers } from '../ledger/purge-ledgers';
import { recordPayment } from './record-payment';
import { reversePayment } from './reverse-payment';
import { paymentRecords } from './tables';

export const paymentFeature: Feature = {
  handlers: [
    onWrite(routes.recordPayment, (write, { body }) => recordPayment(write, 'payment', body)),
    onWrite(routes.recordRefund, (write, { body }) => recordPayment(write, 'refund', body)),
    onWrite(routes.reversePayment, (write, { params, body }) =>
      reversePayment(write, { id: body.id, paymentId: params.id }),
    ),
    onRead(routes.checkLedger, async (read, _, { bulkThrottle }) =>
      ok(await checkLedger(read, bulkThrottle)),
    ),
  ],
  sweeps: [purgeLedgers],
  feeds: { payment: paymentRecords },
};
