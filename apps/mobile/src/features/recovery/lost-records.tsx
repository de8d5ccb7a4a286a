import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Amount } from '../../ui/amount';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { readLostRecords } from './read-lost-records';

export function LostRecordsSection(): ReactNode {
  const { documents = [], payments = [] } =
    useLocalQuery(['lost records'], readLostRecords).data ?? {};
  if (documents.length + payments.length === 0) return null;
  return (
    <Section title="Absent de la sauvegarde">
      <Text color="muted">
        Le serveur a perdu ces pièces, dont ce téléphone garde la trace. Signalez-les à votre
        comptable avant de refacturer leurs courses, et saisissez à nouveau les paiements.
      </Text>
      <Rows>
        {documents.map(({ id, number, clientName, issuedOn, gross }) => (
          <Row
            key={id}
            title={number}
            detail={`${clientName}, le ${formatNumericDay(issuedOn)}`}
            trailing={<Amount amount={gross} />}
          />
        ))}
        {payments.map(({ id, paidOn, allocations, amount }) => (
          <Row
            key={id}
            title={`Paiement du ${formatNumericDay(paidOn)}`}
            detail={allocations.map(({ invoiceNumber }) => invoiceNumber).join(', ')}
            trailing={<Amount amount={amount} />}
          />
        ))}
      </Rows>
    </Section>
  );
}
