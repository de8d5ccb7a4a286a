import { describePlan } from '@vtc/core/premium/describe-plan';
import type { Entitlement } from '@vtc/core/premium/entitlement';
import {
  STORE_LABELS,
  type StoreName,
  type Subscription,
  type SubscriptionStatus,
} from '@vtc/core/premium/subscription';
import type { ReactNode } from 'react';
import { useSharing } from '../../data/use-sharing';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { FreeInvoicesLeft } from '../invoices/free-invoices-left';
import { useProfile } from '../profile/use-profile';
import { LegalLinks } from './legal-links';
import { PremiumBenefits } from './premium-benefits';
import { useEntitlement } from './use-premium';
import { usePurchase } from './use-purchase';

const TITLE = 'Abonnement';

const MANAGEMENT_PAGES: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const WARNINGS: Partial<Record<SubscriptionStatus, string>> = {
  grace: 'Le dernier paiement a échoué. Mettez à jour votre moyen de paiement pour garder Premium.',
  suspended: 'Votre abonnement est en pause ou attend un paiement. Réactivez-le dans la boutique.',
};

function MainAction({ subscription }: { subscription: Subscription | null }): ReactNode {
  const { openLink } = useSharing();
  if (!subscription || subscription.status === 'ended')
    return <Button label="Voir l’offre Premium" onPress={() => navigate('Paywall')} />;
  const { store } = subscription;
  return (
    <Button
      label={`Gérer sur ${STORE_LABELS[store]}`}
      onPress={() => openLink(MANAGEMENT_PAGES[store])}
    />
  );
}

function Plan({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { subscription } = entitlement;
  const { name, sentences } = describePlan(entitlement, useProfile().timeZone);
  const warning = subscription && WARNINGS[subscription.status];
  const restore = usePurchase('restore');

  const footer = (
    <>
      <ProblemNotice problem={restore.problem} />
      <MainAction subscription={subscription} />
      <Button
        label="Restaurer mes achats"
        variant="link"
        isPending={restore.isPending}
        onPress={() => restore.run()}
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <Sign>
        <Stack gap="xs">
          <Text variant="title">{name}</Text>
          {sentences.map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
        </Stack>
      </Sign>
      <FreeInvoicesLeft />
      {warning && <Notice tone="warning">{warning}</Notice>}
      <Section title="Avec Premium">
        <PremiumBenefits />
      </Section>
      <LegalLinks />
    </Screen>
  );
}

export function SubscriptionScreen(): ReactNode {
  return (
    <Loaded query={useEntitlement()} screenTitle={TITLE}>
      {(entitlement) => <Plan entitlement={entitlement} />}
    </Loaded>
  );
}
