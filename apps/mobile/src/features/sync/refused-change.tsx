import { formatInstant } from '@vtc/core/calendar/format-dates';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useSave } from '../../data/use-save';
import { navigate } from '../../navigation/navigate';
import { useWorkspace } from '../../session/contexts';
import { commandNamed } from '../../sync/command';
import type { Decision } from '../../sync/refusals';
import type { OutboxEntry } from '../../sync/tables';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { ProblemNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { clientCollection } from '../clients/tables';
import { localData } from '../local-data';
import { orderCollection } from '../orders/tables';
import { useProfile } from '../profile/use-profile';

/** A change that the server turned down. It waits here until the driver decides. */
export function RefusedChange({ entry }: { entry: OutboxEntry }): ReactNode {
  const { device } = useWorkspace();
  const { timeZone } = useProfile();
  const client = useRecord(clientCollection, entry.recordId).data;
  const order = useRecord(orderCollection, entry.recordId).data;
  const decide = useSave((_, decision: Decision) => device.decide(entry.position, decision));

  return (
    <Card>
      <Text variant="strong">{commandNamed(localData, entry.command).label}</Text>
      {client && <Text color="muted">{client.name}</Text>}
      {order && (
        <Text color="muted">{`${formatInstant(order.scheduledAt, timeZone)} · ${order.pickup}`}</Text>
      )}
      <ProblemNotice problem={decide.problem ?? entry.problem} />
      {client && (
        <Button
          label="Corriger le client"
          variant="secondary"
          onPress={() => navigate('ClientEditor', { clientId: client.id })}
        />
      )}
      {order && (
        <Button
          label="Ouvrir la course"
          variant="secondary"
          onPress={() => navigate('Order', { orderId: order.id })}
        />
      )}
      <Button label="Renvoyer" variant="secondary" onPress={() => decide.run('retry')} />
      <ConfirmButton
        label="Abandonner"
        variant="link"
        question={'Abandonner cette saisie\u00a0?'}
        consequence={
          entry.creates
            ? 'Elle n’existe que sur ce téléphone, et sera effacée pour de bon.'
            : 'Votre modification sera effacée, et la version du serveur conservée.'
        }
        confirmLabel="Abandonner la saisie"
        onConfirm={() => decide.run('discard')}
      />
    </Card>
  );
}
