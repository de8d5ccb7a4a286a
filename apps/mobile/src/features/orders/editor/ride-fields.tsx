import { LIMITS } from '@vtc/core/contract/limits';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../forms/choice-field';
import { CountField } from '../../../forms/count-field';
import { MomentField } from '../../../forms/date-fields';
import { ClientField } from '../../clients/client-field';
import { DetailFields } from './detail-fields';
import type { OrderForm } from './order-form';
import { PriceFields } from './price-fields';
import { RecentRoutes } from './recent-routes';
import { RouteFields } from './route-fields';

const KINDS = [
  { value: 'transfer', label: 'Transfert' },
  { value: 'hourlyHire', label: 'Mise à disposition' },
];

/** `timeNotices` stand under the date and the time. */
export function RideFields({
  form,
  timeNotices,
  isSavedOrder = false,
}: {
  form: OrderForm;
  timeNotices?: ReactNode;
  isSavedOrder?: boolean;
}): ReactNode {
  const { control } = form;
  return (
    <>
      <ClientField control={control} name="clientId" label="Client" />
      <RecentRoutes form={form} />
      <MomentField control={control} name="scheduledAt" label="Date et heure" />
      {timeNotices}
      <RouteFields form={form} />
      <ChoiceField control={control} name="kind" label="Prestation" options={KINDS} />
      <PriceFields form={form} isSavedOrder={isSavedOrder} />
      <CountField
        control={control}
        name="passengers"
        label="Passagers"
        min={1}
        max={LIMITS.passengers}
      />
      <DetailFields form={form} />
    </>
  );
}
