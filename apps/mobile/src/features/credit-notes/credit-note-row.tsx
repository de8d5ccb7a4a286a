import type { CreditNote } from '@vtc/core/credit-notes/credit-note';
import { cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';

export function CreditNoteRow({
  creditNote,
  hidesClient,
}: {
  creditNote: CreditNote;
  hidesClient?: boolean;
}): ReactNode {
  const { id, number, invoiceNumber, clientName, gross } = creditNote;
  const invoiceLabel = `Sur ${invoiceNumber}`;
  return (
    <Row
      title={hidesClient ? number : clientName}
      detail={hidesClient ? invoiceLabel : `${number}\n${invoiceLabel}`}
      trailing={
        <>
          <Amount amount={cents(-gross)} />
          <Badge label="Avoir" tone="muted" />
        </>
      }
      onPress={() => navigate('CreditNote', { creditNoteId: id })}
    />
  );
}
