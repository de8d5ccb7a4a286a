import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import { ZERO } from '@vtc/core/money/cents';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { MonthStepper } from '../../ui/month-stepper';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';
import { PaymentRow } from './payment-row';
import { collectedInMonth, paymentsOfMonth } from './queries';

export function PaymentsScreen({ month: initialMonth }: { month?: CalendarDay }): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(initialMonth ?? today);
  const list = useLocalList(['payments', month], (db) => paymentsOfMonth(db, month));
  const collected = useLocalQuery(['collected', month], (db) => collectedInMonth(db, month));
  return (
    <Screen
      title="Encaissements"
      scrolls={false}
      actions={
        <IconButton
          label="Vérifier l’intégrité"
          icon={ShieldCheck}
          onPress={() => navigate('LedgerCheck')}
        />
      }
      footer={<Button label="Saisir un paiement" onPress={() => navigate('Debtors')} />}
    >
      <Sign>
        <Stack gap="none">
          <MonthStepper month={month} onChange={setMonth} />
          <Amount amount={collected.data ?? ZERO} variant="display" align="center" />
          <Text variant="caption" color="muted" align="center">
            Encaissé, remboursements déduits
          </Text>
        </Stack>
      </Sign>
      <PagedList
        list={list}
        keyOf={({ payment }) => payment.id}
        groupOf={({ payment }) => formatShortDay(payment.paidOn)}
        renderItem={({ payment }) => <PaymentRow payment={payment} />}
        empty={
          <EmptyState
            icon={Wallet}
            title="Aucun paiement pour ce mois"
            hint="Dès qu’un client vous règle, saisissez son paiement."
          />
        }
      />
    </Screen>
  );
}
