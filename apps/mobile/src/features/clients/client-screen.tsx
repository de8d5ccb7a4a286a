import type { Client } from '@vtc/core/clients/client';
import { clientCategory } from '@vtc/core/clients/client-category';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useSave } from '../../data/use-save';
import { useSharing } from '../../data/use-sharing';
import { goBack, navigate } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Inline } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { ClientBalance } from '../invoices/client-balance';
import { ClientDocuments } from '../invoices/client-documents';
import { ClientDetails } from './client-details';
import { NearestRides } from './client-rides';
import { CATEGORY_LABELS } from './client-wording';
import { deleteClientCommand } from './commands';
import { clientCollection } from './tables';
import { VerificationNotice } from './verification-notice';

function ContactTiles({ client: { phone, email } }: { client: Client }): ReactNode {
  const { openLink } = useSharing();
  if (!phone && !email) return null;
  return (
    <Inline wrap>
      {phone && (
        <Button
          variant="tile"
          icon={Phone}
          label="Appeler"
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {phone && (
        <Button
          variant="tile"
          icon={MessageSquare}
          label="SMS"
          onPress={() => openLink(`sms:${phone}`)}
        />
      )}
      {email && (
        <Button
          variant="tile"
          icon={Mail}
          label="E-mail"
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
    </Inline>
  );
}

function DeleteButton({ client }: { client: Client }): ReactNode {
  const toast = useToast();
  const deletion = useSave((save) => save(deleteClientCommand, { params: { id: client.id } }), {
    onDone: () => toast('Client supprimé'),
    navigateOnDone: goBack,
  });
  return (
    <>
      <ProblemNotice problem={deletion.problem} />
      <ConfirmButton
        label="Supprimer ce client"
        icon={Trash2}
        question="Supprimer ce client ?"
        consequence={`« ${client.name} » quittera votre liste de clients. Ses courses et ses factures sont conservées.`}
        confirmLabel="Supprimer"
        isPending={deletion.isPending}
        onConfirm={deletion.run}
      />
    </>
  );
}

function ClientPage({ client }: { client: Client }): ReactNode {
  const { id: clientId, deletedAt } = client;
  return (
    <Screen
      title={client.name}
      subtitle={CATEGORY_LABELS[clientCategory(client)]}
      actions={
        <IconButton
          label="Modifier"
          icon={Pencil}
          onPress={() => navigate('ClientEditor', { clientId })}
        />
      }
      footer={
        !deletedAt && (
          <Button
            label="Nouvelle course"
            icon={Plus}
            onPress={() => navigate('OrderEditor', { clientId })}
          />
        )
      }
    >
      {deletedAt ? (
        <Notice tone="muted">Ce client a été supprimé.</Notice>
      ) : (
        <VerificationNotice client={client} />
      )}
      <ClientBalance clientId={clientId} />
      <ContactTiles client={client} />
      <NearestRides client={client} />
      <ClientDocuments clientId={clientId} />
      <ClientDetails client={client} />
      {!deletedAt && <DeleteButton client={client} />}
    </Screen>
  );
}

export function ClientScreen({ clientId }: { clientId: string }): ReactNode {
  return (
    <Loaded query={useRecord(clientCollection, clientId)} screenTitle="Client">
      {(client) => <ClientPage client={client} />}
    </Loaded>
  );
}
