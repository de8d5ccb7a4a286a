import { legalNameOf } from '@vtc/core/law/seller-mentions';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar-sync';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Badge } from '../../ui/badge';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useOpenHandovers } from '../handovers/use-handovers';
import { PremiumBadge } from '../premium/premium-badge';
import { usePremium } from '../premium/use-premium';
import { useProfile } from '../profile/use-profile';
import { SyncIndicator, useSyncBadge } from '../sync/sync-indicator';

export function MoreScreen(): ReactNode {
  const profile = useProfile();
  const lacksMention = !(profile.vtcRegistration && profile.insurance && profile.mediator);
  const { offers } = useOpenHandovers();
  const syncBadge = useSyncBadge();
  const locked = !usePremium().isPremium && <PremiumBadge />;

  return (
    <Screen title="Plus" actions={<SyncIndicator />}>
      <Rows>
        <Row
          icon={Briefcase}
          title="Profil"
          detail={legalNameOf(profile)}
          trailing={lacksMention && <Badge label="À compléter" tone="warning" />}
          onPress={() => navigate('Profile')}
        />
      </Rows>
      <Section title="Vos courses">
        <Rows>
          <Row icon={FilePen} title="Devis" onPress={() => navigate('Quotes')} />
          <Row icon={Tag} title="Forfaits" onPress={() => navigate('FlatFares')} />
          <Row
            icon={Handshake}
            title="Partenaires"
            trailing={locked}
            onPress={() => navigate('Partners')}
          />
          <Row
            icon={Inbox}
            title="Courses reçues"
            trailing={
              offers.length > 0 && <Badge tone="warning" label={`${offers.length} en attente`} />
            }
            onPress={() => navigate('Inbox')}
          />
          <Row
            icon={AlarmClock}
            title="Rappels avant course"
            onPress={() => navigate('PickupAlerts')}
          />
          <Row icon={Calendar} title="Agenda" onPress={() => navigate('CalendarFeed')} />
        </Rows>
      </Section>
      <Section title="Vos comptes">
        <Rows>
          <Row
            icon={FolderDown}
            title="Export comptable"
            trailing={locked}
            onPress={() => navigate('Export')}
          />
          <Row icon={Wallet} title="Encaissements" onPress={() => navigate('Payments')} />
          <Row icon={Landmark} title="Déclarations" onPress={() => navigate('Declarations')} />
          <Row icon={Send} title="Facturation électronique" onPress={() => navigate('Platform')} />
        </Rows>
      </Section>
      <Section title="L’application">
        <Rows>
          <Row icon={Star} title="Abonnement" onPress={() => navigate('Subscription')} />
          <Row
            icon={Gift}
            title="Parrainage"
            trailing={locked}
            onPress={() => navigate('Referral')}
          />
          <Row
            icon={RefreshCw}
            title="Synchronisation"
            trailing={syncBadge && <Badge {...syncBadge} />}
            onPress={() => navigate('Sync')}
          />
          <Row icon={Settings} title="Réglages" onPress={() => navigate('Settings')} />
        </Rows>
      </Section>
    </Screen>
  );
}
