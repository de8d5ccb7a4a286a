import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { Loaded } from '../../ui/loaded';
import { MonthlyClients } from './monthly-clients';
import { MonthlyRides } from './monthly-rides';
import { useMonthToInvoice } from './use-rides-to-invoice';

interface MonthlyInvoiceProps {
  clientId?: Id;
  month?: CalendarDay;
  correctedOrderIds?: Id[];
}

/** Asks for the client, unless it is given, then for the rides. */
export function MonthlyInvoiceScreen({
  clientId,
  month,
  correctedOrderIds,
}: MonthlyInvoiceProps): ReactNode {
  return (
    <Loaded query={useMonthToInvoice(clientId)} screenTitle="Facture mensuelle">
      {(latest) =>
        clientId ? (
          <MonthlyRides
            clientId={clientId}
            initialMonth={month ?? latest}
            correctedOrderIds={correctedOrderIds}
          />
        ) : (
          <MonthlyClients initialMonth={month ?? latest} />
        )
      }
    </Loaded>
  );
}
