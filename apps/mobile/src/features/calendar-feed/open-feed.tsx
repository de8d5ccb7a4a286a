import { routes } from '@vtc/core/contract/routes';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServerAction } from '../../data/use-server-action';
import { useSharing } from '../../data/use-sharing';
import { Card, Rows } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { Fact } from '../../ui/fact';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

const GOOGLE_SUBSCRIPTION = 'https://calendar.google.com/calendar/r?cid=';

export function OpenFeed({ url }: { url: string }): ReactNode {
  const { openLink, shareText } = useSharing();
  const revoke = useServerAction(routes.revokeCalendarFeed, () => ({}));
  const webcalUrl = url.replace(/^https?/, 'webcal');
  return (
    <>
      <Card>
        <Fact label="Votre lien privé" value={url} />
        <Text variant="caption" color="muted">
          Toute personne qui a ce lien voit vos horaires, vos clients et vos trajets, mais ni vos
          prix ni vos notes.
        </Text>
      </Card>
      <Rows>
        {Platform.OS !== 'android' && (
          <Row
            icon={CalendarPlus}
            title="Ajouter à Apple Calendrier"
            onPress={() => openLink(webcalUrl)}
          />
        )}
        <Row
          icon={CalendarPlus}
          title="Ajouter à Google Agenda"
          onPress={() => openLink(GOOGLE_SUBSCRIPTION + encodeURIComponent(webcalUrl))}
        />
        <Row icon={Share} title="Copier ou envoyer le lien" onPress={() => shareText(url)} />
      </Rows>
      <Notice>
        Un agenda peut avoir une journée de retard. Pour les courses du jour, fiez-vous à
        l’application et à ses rappels.
      </Notice>
      <ProblemNotice problem={revoke.problem} />
      <ConfirmButton
        label="Désactiver le lien"
        question={'Désactiver ce lien\u00a0?'}
        consequence="Les agendas qui l’utilisent ne recevront plus vos courses. Vous pourrez en créer un autre."
        confirmLabel="Désactiver"
        isPending={revoke.isPending}
        onConfirm={revoke.run}
      />
    </>
  );
}
