import type { CreditNote } from '@vtc/core/credit-notes/credit-note';
import { cents } from '@vtc/core/money/cents';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';

export function CreditNoteRow({ creditNote }: { creditNote: CreditNote }): ReactNode {
  const { id, number, invoiceNumber, clientName, gross } = creditNote;
  return (
    <Row
      title={clientName}
      detail={`${number}\nSur ${invoiceNumber}`}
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
