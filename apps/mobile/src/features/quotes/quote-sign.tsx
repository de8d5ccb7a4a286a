import { formatDay } from '@vtc/core/calendar/format-dates';
import { routes } from '@vtc/core/contract/routes';
import { canBeAccepted, type Quote } from '@vtc/core/quotes/quote';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { ConnectionRequired } from '../../ui/connection-required';
import { Inline, Stack } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';
import { QuoteBadge } from './quote-badge';

function AcceptButton({ quote }: { quote: Quote }): ReactNode {
  const accept = useServerAction(
    routes.acceptQuote,
    (_, orderId) => ({ params: { id: quote.id }, body: { orderId } }),
    { navigateOnDone: (order) => navigate('Order', { orderId: order.id }) },
  );
  return (
    <>
      <ConnectionRequired purpose="accepter le devis" />
      <ProblemNotice problem={accept.problem} />
      <Button label="Accepter et réserver" isPending={accept.isPending} onPress={accept.run} />
    </>
  );
}

export function QuoteSign({ quote }: { quote: Quote }): ReactNode {
  const { clientName, bill, validUntil, orderId } = quote;
  const today = useToday();
  return (
    <Sign>
      <Stack gap="xs">
        <Text variant="strong">{clientName}</Text>
        <Inline spread wrap>
          <Amount amount={bill.gross} variant="display" />
          <QuoteBadge quote={quote} />
        </Inline>
        {!orderId && (
          <Text variant="caption" color="muted">
            {`Valable jusqu’au ${formatDay(validUntil)}`}
          </Text>
        )}
      </Stack>
      {canBeAccepted(quote, today) && <AcceptButton quote={quote} />}
      {orderId && <Button label="Voir la course" onPress={() => navigate('Order', { orderId })} />}
    </Sign>
  );
}
