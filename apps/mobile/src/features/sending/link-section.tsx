import { routes } from '@vtc/core/contract/routes';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { useServerQuery } from '../../data/use-server-query';
import { useSharing } from '../../data/use-sharing';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Inline } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { smsLink, whatsAppLink } from '../orders/message-links';
import type { Addressed } from './queries';

const MESSAGING_APPS = [
  { label: 'WhatsApp', icon: MessageCircle, linkTo: whatsAppLink },
  { label: 'SMS', icon: MessageSquare, linkTo: smsLink },
];

interface LinkSectionProps extends Addressed {
  textWith(link: string): string;
}

export function LinkSection({ document, client, textWith }: LinkSectionProps): ReactNode {
  const toast = useToast();
  const { openLink } = useSharing();
  const request = { params: { id: document.id } };
  const hasLink = Boolean(useServerQuery(routes.getClientLink, request).data?.url);
  const send = useServerAction(routes.createClientLink, (_: typeof smsLink) => request, {
    // With no number, the messaging app asks for the contact.
    onDone: ({ url }, linkTo) => openLink(linkTo(client.phone ?? '', textWith(url))),
  });
  const revoke = useServerAction(routes.revokeClientLink, () => request, {
    onDone: () => toast('Lien désactivé'),
  });

  return (
    <Section title="Par message">
      <Inline wrap align="stretch">
        {MESSAGING_APPS.map(({ linkTo, ...app }) => (
          <Button
            key={app.label}
            {...app}
            variant="tile"
            disabled={send.isPending}
            onPress={() => send.run(linkTo)}
          />
        ))}
      </Inline>
      <ProblemNotice problem={send.problem ?? revoke.problem} />
      <Text variant="caption" color="muted">
        Le client reçoit un lien vers le PDF, qui s’ouvre sans compte.
      </Text>
      {hasLink && (
        <ConfirmButton
          label="Désactiver le lien"
          icon={Unlink}
          question={'Désactiver le lien\u00a0?'}
          consequence="Le lien déjà envoyé ne s’ouvrira plus. Un prochain message en contiendra un nouveau."
          confirmLabel="Désactiver"
          isPending={revoke.isPending}
          onConfirm={revoke.run}
        />
      )}
    </Section>
  );
}
