import { routes } from '@vtc/core/contract/routes';
import { onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { correctInvoice } from './correct-invoice';
import { issueCreditNote } from './issue-credit-note';
import { creditNoteRecords } from './tables';

export const creditNoteFeature: Feature = {
  handlers: [
    onWrite(routes.issueCreditNote, (write, { body }) => issueCreditNote(write, body)),
    onWrite(routes.correctInvoice, (write, { params, body }) =>
      correctInvoice(write, params.id, body),
    ),
  ],
  feeds: { creditNote: creditNoteRecords },
};
