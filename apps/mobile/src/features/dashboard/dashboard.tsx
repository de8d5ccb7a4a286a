import { countOf } from '@vtc/core/text/count-of';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { navigate, openTab } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Card, Rows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { InvoiceRow } from '../invoices/invoice-row';
import { useProfile, useToday } from '../profile/use-profile';
import { type DashboardFigures, readDashboard } from './read-dashboard';
import { RevenueChart } from './revenue-chart';

function Revenue({ collectedThisMonth, months, toBePaid }: DashboardFigures): ReactNode {
  const { vatRate } = useProfile();
  return (
    <Section title={vatRate > 0 ? 'Chiffre d’affaires TTC' : 'Chiffre d’affaires'}>
      <Card>
        <Touchable onPress={() => navigate('Payments')}>
          <Inline>
            <Stack gap="none" grow>
              <Text variant="caption" color="muted">
                Encaissé ce mois-ci
              </Text>
              <Amount amount={collectedThisMonth} variant="title" />
            </Stack>
            <Icon glyph={ChevronRight} color="outline" small />
          </Inline>
        </Touchable>
        {months.some(({ collected }) => collected !== 0) && <RevenueChart months={months} />}
      </Card>
      {toBePaid.count > 0 && (
        <Rows>
          <Row
            title="Reste à encaisser"
            detail={countOf(toBePaid.count, 'facture')}
            trailing={<Amount amount={toBePaid.balance} />}
            onPress={() => openTab('Invoices', { filter: 'toBePaid' })}
          />
        </Rows>
      )}
    </Section>
  );
}

function OverdueInvoices({ overdue, oldestOverdue }: DashboardFigures): ReactNode {
  return (
    <Section title="Factures en retard">
      <Rows>
        {overdue.count === 0 ? (
          <Row title="Aucun retard de paiement" />
        ) : (
          <Row
            title={`${countOf(overdue.count, 'facture')} en retard`}
            trailing={<Amount amount={overdue.balance} variant="heading" color="danger" />}
            onPress={() => openTab('Invoices', { filter: 'overdue' })}
          />
        )}
        {oldestOverdue.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </Rows>
    </Section>
  );
}

function TopClients({ topClients }: DashboardFigures): ReactNode {
  return (
    <Section title="Meilleurs clients">
      <Rows>
        {topClients.map(({ clientId, clientName, invoiced }, position) => (
          <Row
            key={clientId}
            title={clientName}
            leading={
              <Text variant="strong" color="muted" tabular>
                {position + 1}
              </Text>
            }
            trailing={<Amount amount={invoiced} />}
            onPress={() => navigate('Client', { clientId })}
          />
        ))}
      </Rows>
      <Text variant="caption" color="muted">
        Total facturé à chaque client, avoirs déduits.
      </Text>
    </Section>
  );
}

export function Dashboard(): ReactNode {
  const today = useToday();
  const query = useLocalQuery(['dashboard', today], (db) => readDashboard(db, today));
  return (
    <Loaded query={query}>
      {(figures) => (
        <>
          <Revenue {...figures} />
          {figures.topClients.length > 0 && (
            <>
              <OverdueInvoices {...figures} />
              <TopClients {...figures} />
            </>
          )}
        </>
      )}
    </Loaded>
  );
}
