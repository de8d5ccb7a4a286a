import type { Partnership } from '@vtc/core/partners/partnership';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { NotificationsPrompt } from '../notifications/notifications-prompt';
import { usePremium } from '../premium/use-premium';
import { InvitationCard } from './invitation-card';
import { InviteSheet } from './invite-sheet';
import { PartnerSheet } from './partner-sheet';
import { awaitsMyAnswer, CHECK_PAPERS, partnerName, usePartnerships } from './use-partnerships';

function PartnerList({ partnerships }: { partnerships: Partnership[] }): ReactNode {
  const [opened, setOpened] = useState<Partnership | null>(null);
  const [received, others] = partition(
    sortBy(partnerships, ['status', partnerName]),
    awaitsMyAnswer,
  );
  return (
    <>
      <NotificationsPrompt>
        Soyez prévenu dès qu’un partenaire vous propose une course ou vous répond.
      </NotificationsPrompt>
      {received.length > 0 && (
        <Section title="Invitations reçues">
          {received.map((partnership) => (
            <InvitationCard key={partnership.id} partnership={partnership} />
          ))}
        </Section>
      )}
      {others.length > 0 && (
        <Rows>
          {others.map((partnership) => (
            <Row
              key={partnership.id}
              title={partnerName(partnership)}
              detail={partnership.business && partnership.email}
              trailing={partnership.status === 'invited' && <Badge tone="warning" label="Invité" />}
              onPress={() => setOpened(partnership)}
            />
          ))}
        </Rows>
      )}
      <Notice tone="muted">{CHECK_PAPERS}</Notice>
      {opened && <PartnerSheet partnership={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

export function PartnersScreen(): ReactNode {
  const { isPremium, ifPremium } = usePremium();
  const [isInviting, setInviting] = useState(false);
  const invite = (): void =>
    ifPremium('Les partenaires font partie de Premium.', () => setInviting(true));

  return (
    <Screen
      title="Partenaires"
      footer={
        <Button label="Inviter un confrère" icon={isPremium ? UserPlus : Lock} onPress={invite} />
      }
    >
      <Loaded query={usePartnerships()}>
        {({ partnerships }) =>
          partnerships.length > 0 ? (
            <PartnerList partnerships={partnerships} />
          ) : (
            <EmptyState
              icon={Handshake}
              title="Aucun partenaire"
              hint="Invitez un confrère de confiance pour lui confier les courses que vous ne pouvez pas assurer."
            />
          )
        }
      </Loaded>
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
