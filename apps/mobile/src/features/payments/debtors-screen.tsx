import type { Cents } from '@vtc/core/money/cents';
import { countOf } from '@vtc/core/text/count-of';
import { count, desc, sql } from 'drizzle-orm';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { replaceScreen } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { INVOICE_FILTERS } from '../invoices/queries';
import { invoices } from '../invoices/tables';

const DEBTOR = {
  clientId: invoices.clientId,
  clientName: sql<string>`${invoices.record} ->> '$.clientName'`,
  unpaid: count(),
  balance: sql<Cents>`sum(${invoices.balance})`,
};

export function DebtorsScreen(): ReactNode {
  const debtors = useLocalList(['debtors'], (db) =>
    db
      .select(DEBTOR)
      .from(invoices)
      .where(INVOICE_FILTERS.toBePaid)
      .groupBy(DEBTOR.clientId)
      .orderBy(desc(DEBTOR.balance), DEBTOR.clientId),
  );
  return (
    <Screen title={'Qui vous a payé\u00a0?'} scrolls={false}>
      <PagedList
        list={debtors}
        keyOf={({ clientId }) => clientId}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Rien à encaisser"
            hint="Aucune facture n’attend de paiement."
          />
        }
        renderItem={({ clientId, clientName, unpaid, balance }) => (
          <Row
            title={clientName}
            detail={`${countOf(unpaid, 'facture')} à encaisser`}
            trailing={<Amount amount={balance} />}
            onPress={() => replaceScreen('GroupedPayment', { clientId })}
          />
        )}
      />
    </Screen>
  );
}
