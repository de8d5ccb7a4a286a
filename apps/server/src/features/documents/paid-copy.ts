import type { DocumentLinks } from '@vtc/core/contract/features/documents';
import { routes } from '@vtc/core/contract/routes';
import { Id } from '@vtc/core/identifiers/id';
import type { Payment } from '@vtc/core/payments/payment';
import { err, ok } from 'neverthrow';
import { z } from 'zod';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { signedDownload } from '../../downloads/signed-download';
import { getInvoice } from '../invoices/get-invoice';
import { findActivePayments } from '../payments/find-active-payments';
import { loadSnapshotAndLogo } from './document-files';

async function getLastPayment(read: DriverRead, invoiceId: Id): Outcome<Payment> {
  const invoice = await getInvoice(read, invoiceId);
  if (invoice.isErr()) return err(invoice.error);
  const payment = (await findActivePayments(read, [invoice.value])).at(-1);
  return payment && invoice.value.status === 'paid'
    ? ok(payment)
    : err({ code: 'invoice_not_paid' });
}

/** Rendered on each request and never stored, because a payment can be reversed. */
export const paidCopyDownload = signedDownload({
  route: routes.downloadPaidCopy,
  claims: z.object({ id: Id }),
  async serve(read, { id }, context) {
    return (await getLastPayment(read, id)).asyncMap(async ({ paidOn, method }) => {
      const { snapshot, logo } = await loadSnapshotAndLogo(context, {
        ownerId: read.driver.id,
        id,
      });
      const paidSnapshot = { ...snapshot, prepaid: snapshot.gross, payment: { paidOn, method } };
      return {
        contentType: 'application/pdf',
        content: await context.renderer.renderPaidCopy(paidSnapshot, logo),
        fileName: `${snapshot.number}-acquittee.pdf`,
      };
    });
  },
});

export async function getPaidCopyLink(
  read: DriverRead,
  id: Id,
  context: Context,
): Outcome<DocumentLinks> {
  return (await getLastPayment(read, id)).asyncMap(async () => ({
    pdf: await paidCopyDownload.linkTo(read, { id }, context),
  }));
}
