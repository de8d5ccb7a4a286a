import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { NotificationsRow } from '../notifications/notifications-row';
import { LegalLinks } from '../premium/legal-links';
import { usePremium } from '../premium/use-premium';
import { useProfile } from '../profile/use-profile';
import { ReferralRow } from '../referrals/referral-row';
import { FullCopyButton } from './full-copy-button';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen(): ReactNode {
  const { isPremium } = usePremium();
  return (
    <Screen title="Réglages" subtitle={useProfile().email}>
      <Rows>
        <Row title="Profil" onPress={() => navigate('Profile')} />
        <Row title="Conditions de transport" onPress={() => navigate('CarriageTerms')} />
        <Row title="Facturation électronique" onPress={() => navigate('Platform')} />
        <Row
          title="Abonnement"
          detail={isPremium ? 'Premium' : 'Offre gratuite'}
          onPress={() => navigate('Subscription')}
        />
        <ReferralRow />
      </Rows>
      <Rows>
        <NotificationsRow />
      </Rows>
      <Section title="Vos données">
        <Rows>
          <Row
            title="Intégrité des factures"
            detail="Vérifie vos factures et encaissements"
            onPress={() => navigate('LedgerCheck')}
          />
          <Row title="Supprimer le compte" onPress={() => navigate('DeleteAccount')} />
        </Rows>
        <FullCopyButton variant="secondary" />
      </Section>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
