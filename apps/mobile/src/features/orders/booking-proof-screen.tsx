import { toProblem } from '@vtc/core/contract/problems';
import {
  type BookingProof,
  bookingProof,
  CLIENT_UNREACHABLE_WARNING,
  PROOF_LEGAL_BASIS,
  PROOF_TITLE,
  type ProofItem,
} from '@vtc/core/orders/booking-proof';
import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { ShareDocumentButton } from '../documents/share-document-button';
import { useProfile } from '../profile/use-profile';
import type { Ride } from './rides';
import { useRide } from './use-ride';
import { useScreenOn } from './use-screen-on';
import { VtcRegistrationNotice } from './vtc-registration-notice';

/** What an officer checks first: that the booking came before the pickup, and where that is. */
const ON_THE_SIGN: ProofItem['key'][] = ['bookedAt', 'scheduledAt', 'pickup'];

function Items({ items }: { items: ProofItem[] }): ReactNode {
  return items.map(({ key, label, value, details }) => (
    <Stack key={key} gap="none" role="group" aria-label={label.fr}>
      <Text variant="caption" color="muted">
        {label.fr}
      </Text>
      <Text variant="heading">{value}</Text>
      {details.length > 0 && <Text variant="caption">{details.join('\n')}</Text>}
    </Stack>
  ));
}

function Proof({ proof, clientId }: { proof: BookingProof; clientId: string }): ReactNode {
  const [booking, parties] = partition(proof.items, ({ key }) => ON_THE_SIGN.includes(key));
  return (
    <>
      <Sign>
        <Items items={booking} />
      </Sign>
      <Card>
        <Items items={parties} />
      </Card>
      {proof.isClientUnreachable && (
        <Notice
          tone="warning"
          action={{
            label: 'Ajouter son téléphone',
            onPress: () => navigate('ClientEditor', { clientId }),
          }}
        >
          {CLIENT_UNREACHABLE_WARNING}
        </Notice>
      )}
      <Text variant="small" color="muted" align="center">
        {PROOF_LEGAL_BASIS}
      </Text>
    </>
  );
}

function RideProof({ ride }: { ride: Ride }): ReactNode {
  return bookingProof({ ...ride, profile: useProfile() }).match(
    (proof) => (
      <Screen
        title={PROOF_TITLE.fr}
        subtitle={`Bon de commande ${proof.reference}`}
        footer={<ShareDocumentButton documentId={ride.order.id} name={proof.reference} />}
      >
        <Proof proof={proof} clientId={ride.client.id} />
      </Screen>
    ),
    (refusal) => (
      <Screen title={PROOF_TITLE.fr}>
        {refusal.code === 'vtc_registration_missing' ? (
          <VtcRegistrationNotice />
        ) : (
          <Notice tone="warning">{toProblem(refusal).detail}</Notice>
        )}
      </Screen>
    ),
  );
}

export function BookingProofScreen({ orderId }: { orderId: string }): ReactNode {
  useScreenOn();
  return (
    <Loaded query={useRide(orderId)} screenTitle={PROOF_TITLE.fr}>
      {(ride) => <RideProof ride={ride} />}
    </Loaded>
  );
}
