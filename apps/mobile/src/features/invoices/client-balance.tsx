import type { Id } from '@vtc/core/identifiers/id';
import { formatMoney } from '@vtc/core/money/format-money';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { readClientBalance } from './read-client-balance';

export function ClientBalance({ clientId }: { clientId: Id }): ReactNode {
  const query = useLocalQuery(['client-balance', clientId], (db) =>
    readClientBalance(db, clientId),
  );
  return (
    <Loaded query={query}>
      {({ toBePaid, overdue, overpaid, oldestOverpaidId }) => (
        <Sign>
          <Stack gap="xs">
            <Text variant="label" color="muted">
              {toBePaid.count > 0
                ? `Reste dû sur ${countOf(toBePaid.count, 'facture')}`
                : 'Reste dû'}
            </Text>
            <Amount amount={toBePaid.balance} variant="display" />
            <Inline wrap>
              {overdue.count > 0 && (
                <Badge tone="danger" label={`Dont ${formatMoney(overdue.balance)} en retard`} />
              )}
              {overpaid > 0 && (
                <Badge tone="warning" label={`Trop-perçu de ${formatMoney(overpaid)}`} />
              )}
            </Inline>
          </Stack>
          {toBePaid.count > 0 && (
            <Button label="Encaisser" onPress={() => navigate('GroupedPayment', { clientId })} />
          )}
          {oldestOverpaidId && (
            <Button
              label="Rembourser"
              variant="secondary"
              onPress={() =>
                navigate('PaymentEditor', { invoiceId: oldestOverpaidId, kind: 'refund' })
              }
            />
          )}
        </Sign>
      )}
    </Loaded>
  );
}
