import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { useNow } from '../../../data/use-now';
import { Notice } from '../../../ui/notice';
import { ClashNotice } from '../clash-notice';
import type { OrderForm } from './order-form';
import { useTypedRide } from './use-typed-ride';

interface TimeNoticesProps {
  form: OrderForm;
  orderId: Id;
  isSavedOrder?: boolean;
}

export function TimeNotices({ form, orderId, isSavedOrder }: TimeNoticesProps): ReactNode {
  const ride = useTypedRide(form);
  const isPast = ride.scheduledAt <= useNow();
  if (isSavedOrder || !isPast) return <ClashNotice slot={ride} orderId={orderId} />;
  return (
    <Notice tone="warning">
      Cette heure est passée : la course sera enregistrée comme terminée, sans justificatif.
    </Notice>
  );
}
