import { formatInstant } from '@vtc/core/calendar/format-dates';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import { formatMoney } from '@vtc/core/money/format-money';
import { duplicateOf } from '@vtc/core/orders/copy-ride';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { RepeatPlan } from '@vtc/core/repeated-rides/plan-repeats';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';

export function PlanSummary({ order, plan }: { order: BookingOrder; plan: RepeatPlan }): ReactNode {
  const profile = useProfile();
  const skipped = plan.alreadyBooked.length;
  const [first, ...later] = plan.toBook;
  const last = later.at(-1);
  if (!first && plan.cancelled.length > 0) return null;
  if (!first && skipped > 0) return <Notice>Toutes ces courses existent déjà.</Notice>;
  if (!first) return <Notice>Choisissez d’autres jours, ou une date de fin plus lointaine.</Notice>;

  const { gross } = billOrders([{ ...duplicateOf(order), scheduledAt: first }], profile);
  return (
    <Card>
      <Text variant="heading">{`${countOf(plan.toBook.length, 'course')} à ${formatMoney(gross)}`}</Text>
      <Inline wrap spread>
        <Fact label={last ? 'Première' : 'Date'} value={formatInstant(first, profile.timeZone)} />
        <Fact label="Dernière" value={last && formatInstant(last, profile.timeZone)} />
      </Inline>
      <Text variant="caption" color="muted">
        {skipped > 0 && `${countOf(skipped, 'autre existe', 'autres existent')} déjà. `}
        Le vol, la référence et les suppléments ne sont pas repris.
      </Text>
    </Card>
  );
}
