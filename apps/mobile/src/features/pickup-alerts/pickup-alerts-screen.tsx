import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import { formatDuration } from '@vtc/core/orders/duration';
import { MOST_ALERTS, type PickupAlert } from '@vtc/core/pickup-alerts/plan-alerts';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Field } from '../../forms/field';
import { Rows } from '../../ui/card';
import { Choice, type Option } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { NotificationsPrompt } from '../notifications/notifications-prompt';
import { openDestination } from '../notifications/open-destination';
import { usePushPermission } from '../notifications/use-push-permission';
import { formatRideDay } from '../orders/ride-day';
import { useProfile, useToday } from '../profile/use-profile';
import { type Lead, useAlertPlan, useLead } from './use-alert-plan';

const ALERTS_SHOWN = 3;
const LEAD_LABEL = 'Délai avant la prise en charge';
const LEADS: Option<Lead>[] = [
  ...[15, 30, 45, 60, 90, 120].map((value) => ({ value, label: formatDuration(value) })),
  { value: 'off', label: 'Aucun rappel' },
];

function AlertRow({ alert }: { alert: PickupAlert }): ReactNode {
  const { day, time } = wallTimeAt(alert.ringsAt, useProfile().timeZone);
  return (
    <Row
      icon={AlarmClock}
      title={`${formatRideDay(day, useToday())} à ${time}`}
      detail={alert.body}
      onPress={() => openDestination(alert.opens)}
    />
  );
}

function NextAlerts(): ReactNode {
  const { permission } = usePushPermission();
  const { data: alerts } = useAlertPlan();
  if (permission !== 'granted') {
    return (
      <NotificationsPrompt>
        Sans les notifications, aucun rappel ne peut sonner.
      </NotificationsPrompt>
    );
  }
  return (
    <Section title="Prochains rappels">
      {alerts?.length === 0 ? (
        <Text color="muted">Aucun pour l’instant. Chaque nouvelle course aura le sien.</Text>
      ) : (
        <Rows>
          {alerts?.slice(0, ALERTS_SHOWN).map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </Rows>
      )}
      <Text variant="caption" color="muted">
        Ce téléphone retient les {MOST_ALERTS} prochains rappels. Il les met à jour, avec les
        changements faits sur un autre appareil, dès que l’application est ouverte.
      </Text>
      {Platform.OS === 'android' && (
        <Notice>
          {
            'Pour qu’ils sonnent à la minute près, autorisez «\u00a0Alarmes et rappels\u00a0» dans les réglages Android de l’application.'
          }
        </Notice>
      )}
    </Section>
  );
}

export function PickupAlertsScreen(): ReactNode {
  const [lead, setLead] = useLead();
  return (
    <Screen title="Rappels avant course">
      <Text color="muted">
        Votre téléphone vous prévient avant chaque course, même sans réseau.
      </Text>
      <Field label={LEAD_LABEL}>
        <Choice label={LEAD_LABEL} options={LEADS} value={lead} onChange={setLead} />
      </Field>
      {lead !== 'off' && <NextAlerts />}
    </Screen>
  );
}
