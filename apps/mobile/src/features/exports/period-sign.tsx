import type { DayRange } from '@vtc/core/calendar/calendar-day';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Amount } from '../../ui/amount';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { readPeriod } from './read-period';

function documentsInWords(invoices: number, creditNotes: number): string {
  const invoiced = invoices > 0 ? countOf(invoices, 'facture') : 'Aucune facture';
  return creditNotes > 0 ? `${invoiced}, ${countOf(creditNotes, 'avoir')}` : invoiced;
}

export function PeriodSign({ period }: { period: DayRange }): ReactNode {
  const figures = useLocalQuery(['exportPeriod', period], (db) => readPeriod(db, period));
  return (
    <Loaded query={figures}>
      {({ invoices, creditNotes, gross }) => (
        <Sign>
          <Stack gap="xs">
            <Text variant="strong">{documentsInWords(invoices, creditNotes)}</Text>
            <Amount amount={gross} variant="display" />
            <Text variant="caption" color="muted">
              Total TTC, avoirs déduits
            </Text>
          </Stack>
        </Sign>
      )}
    </Loaded>
  );
}
