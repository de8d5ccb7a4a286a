import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import { MOST_REPEATS } from '@vtc/core/repeated-rides/plan-repeats';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DayField } from '../../forms/date-fields';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Notice, ProblemNotice } from '../../ui/notice';
import { RouteLine } from '../../ui/route-line';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { passengerNameOf, placesOf, type Ride } from '../orders/rides';
import { useRide } from '../orders/use-ride';
import { useProfile } from '../profile/use-profile';
import { PlanSummary } from './plan-summary';
import { type RepetitionForm, useBookRepeats, useRepetition } from './use-repetition';
import { WeekdaysField } from './weekdays-field';

const TITLE = 'Répéter la course';

function CancelledRidesOption({ control, plan }: RepetitionForm): ReactNode {
  const { field } = useController({ control, name: 'rebooksCancelled' });
  const cancelledCount = plan?.isOk() ? plan.value.cancelled.length : 0;
  if (cancelledCount === 0) return null;
  return (
    <Rows>
      <Row
        title={`Recréer ${countOf(cancelledCount, 'course annulée', 'courses annulées')}`}
        checked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </Rows>
  );
}

function RepeatRide({ ride }: { ride: Ride }): ReactNode {
  const { order } = ride;
  const { time } = wallTimeAt(order.scheduledAt, useProfile().timeZone);
  const { control, plan } = useRepetition(order);
  const book = useBookRepeats(order);
  const times = plan?.isOk() ? plan.value.toBook : [];
  const footer = (
    <>
      <ProblemNotice problem={book.problem} />
      <Button
        label={`Créer ${times.length > 0 ? countOf(times.length, 'course') : 'les courses'}`}
        disabled={times.length === 0}
        isPending={book.isPending}
        onPress={() => book.run(times)}
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <Sign>
        <Text variant="heading">{`${time} · ${passengerNameOf(ride)}`}</Text>
        <RouteLine places={placesOf(order)} />
      </Sign>
      <WeekdaysField control={control} name="weekdays" label="Chaque semaine, le" />
      <DayField
        control={control}
        name="until"
        label="Jusqu’au"
        hint={`${MOST_REPEATS} courses à la fois au plus.`}
      />
      <CancelledRidesOption control={control} plan={plan} />
      {plan?.isOk() && <PlanSummary order={order} plan={plan.value} />}
      {plan?.isErr() && (
        <Notice tone="warning">{`Cela ferait plus de ${MOST_REPEATS} courses\u00a0: rapprochez la date de fin.`}</Notice>
      )}
    </Screen>
  );
}

export function RepeatOrderScreen({ orderId }: { orderId: Id }): ReactNode {
  return (
    <Loaded query={useRide(orderId)} screenTitle={TITLE}>
      {(ride) => <RepeatRide ride={ride} />}
    </Loaded>
  );
}
