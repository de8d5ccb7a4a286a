import type { Invoice } from '@vtc/core/invoices/invoice';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ProblemNotice } from '../../ui/notice';
import { useInvoicePayments } from '../payments/use-invoice-payments';
import { useShareDocument } from './use-share-document';

/** Hidden for an invoice issued as paid, whose original already states its payment. */
export function PaidCopyButton({ invoice }: { invoice: Invoice }): ReactNode {
  const share = useShareDocument(
    { documentId: invoice.id, name: `${invoice.number}-acquittee` },
    'getPaidCopyLink',
  );
  const payments = useInvoicePayments(invoice.id);
  if (!payments.some(({ recordedAt }) => recordedAt > invoice.issuedAt)) return null;
  return (
    <>
      <ProblemNotice problem={share.problem} />
      <Button
        label="Facture acquittée"
        variant="secondary"
        icon={Share}
        isPending={share.isPending}
        onPress={share.run}
      />
    </>
  );
}
