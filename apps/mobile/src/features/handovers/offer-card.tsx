import { formatInstant } from '@vtc/core/calendar/format-dates';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import type { Handover } from '@vtc/core/handovers/handover';
import { formatDistance } from '@vtc/core/orders/distance';
import { formatDuration } from '@vtc/core/orders/duration';
import { countOf } from '@vtc/core/text/count-of';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { ConnectionRequired } from '../../ui/connection-required';
import { AmountRow } from '../../ui/fact';
import { Inline, Stack } from '../../ui/layout';
import { Notice, ProblemNotice } from '../../ui/notice';
import { RouteLine } from '../../ui/route-line';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { FreeInvoicesLeft } from '../invoices/free-invoices-left';
import { ClashNotice } from '../orders/clash-notice';
import { placesOf } from '../orders/rides';
import { useProfile } from '../profile/use-profile';

function rideDetails({
  kind,
  passengers,
  distanceMeters,
  durationMinutes,
}: Handover['ride']): string {
  return compact([
    kind === 'hourlyHire' && 'Mise à disposition',
    countOf(passengers, 'passager'),
    distanceMeters && formatDistance(distanceMeters),
    durationMinutes && formatDuration(durationMinutes),
  ]).join(' · ');
}

function Answer({ offer: { id } }: { offer: Handover }): ReactNode {
  const { vtcRegistration } = useProfile();
  const toast = useToast();
  // The card of an offer that has just closed goes with the next sync, and its notice with it.
  const onProblem = ({ code, detail }: Problem): unknown =>
    code === 'handover_closed' && toast(detail);
  const refuse = useServerAction(routes.refuseHandover, () => ({ params: { id } }), { onProblem });
  const accept = useServerAction(routes.acceptHandover, () => ({ params: { id } }), {
    onProblem,
    navigateOnDone: ({ orderId }) => orderId && navigate('Order', { orderId }),
  });

  return (
    <>
      {!vtcRegistration && (
        <Notice
          tone="warning"
          action={{ label: 'Saisir mon numéro', onPress: () => navigate('VtcRegistration') }}
        >
          Pour accepter une course, il vous faut votre numéro au registre des VTC.
        </Notice>
      )}
      <ConnectionRequired purpose="répondre" />
      <ProblemNotice problem={accept.problem ?? refuse.problem} />
      <Inline wrap>
        <Stack grow minWidth={110}>
          <ConfirmButton
            label="Refuser"
            variant="secondary"
            disabled={accept.isPending}
            isPending={refuse.isPending}
            question={'Refuser cette course\u00a0?'}
            consequence="Votre partenaire sera prévenu. Un refus est définitif."
            confirmLabel="Refuser la course"
            onConfirm={refuse.run}
          />
        </Stack>
        <Stack grow minWidth={110}>
          <Button
            label="Accepter"
            disabled={refuse.isPending || !vtcRegistration}
            isPending={accept.isPending}
            onPress={accept.run}
          />
        </Stack>
      </Inline>
    </>
  );
}

export function OfferCard({ offer }: { offer: Handover }): ReactNode {
  const { ride, partnerName, subcontracted, price, message, expiresAt } = offer;
  const { timeZone } = useProfile();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color="muted">
          {subcontracted ? `Sous-traitance pour ${partnerName}` : `Proposée par ${partnerName}`}
        </Text>
        <Text variant="title" tabular>
          {formatInstant(ride.scheduledAt, timeZone)}
        </Text>
      </Stack>
      <RouteLine places={placesOf(ride)} />
      <Text variant="caption" color="muted">
        {rideDetails(ride)}
      </Text>
      {message && <Text>{`« ${message} »`}</Text>}
      <AmountRow
        label={`À facturer ${subcontracted ? 'au partenaire' : 'au client'} (TTC)`}
        amount={price}
        isTotal
      />
      <ClashNotice slot={ride} />
      <FreeInvoicesLeft />
      <Answer offer={offer} />
      <Text variant="caption" color="muted" align="center">
        {`Répondez avant le ${formatInstant(expiresAt, timeZone)}.`}
      </Text>
    </Card>
  );
}
