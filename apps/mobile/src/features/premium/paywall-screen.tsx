import { useNavigation } from '@react-navigation/native';
import { APP_NAME } from '@vtc/core/app-name';
import { STORE_LABELS } from '@vtc/core/premium/subscription';
import type { ReactNode } from 'react';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { LegalLinks } from './legal-links';
import { PremiumBenefits } from './premium-benefits';
import { useMonthlyPrice, usePurchase } from './use-purchase';

export function PaywallScreen({ reason }: { reason?: string }): ReactNode {
  const navigation = useNavigation();
  const store = STORE_LABELS[usePorts().purchases.store];
  const price = useMonthlyPrice();
  // The driver may have left by themselves while the store was at work.
  const leave = (): unknown => navigation.isFocused() && navigation.goBack();
  const subscribe = usePurchase('subscribe', leave);
  const restore = usePurchase('restore', leave);

  const footer = (
    <>
      <ProblemNotice problem={subscribe.problem ?? restore.problem} />
      {subscribe.awaitsApproval && (
        <Notice>
          Votre paiement attend une validation. Premium s’activera dès qu’il sera accepté.
        </Notice>
      )}
      <Button
        label="S’abonner"
        disabled={!price.data || restore.isPending}
        isPending={subscribe.isPending}
        onPress={() => subscribe.run()}
      />
      <Button
        label="Restaurer mes achats"
        variant="link"
        disabled={subscribe.isPending}
        isPending={restore.isPending}
        onPress={() => restore.run()}
      />
    </>
  );

  return (
    <Screen title={`${APP_NAME} Premium`} footer={footer}>
      <Sign>
        <Text variant="strong">{reason ?? 'Toute votre activité, sans limite.'}</Text>
        <Stack gap="none">
          {price.data && (
            <Text variant="display">
              {price.data} <Text variant="heading">par mois</Text>
            </Text>
          )}
          <Text color="muted">{price.isPending ? 'Chargement du prix…' : 'Sans engagement'}</Text>
        </Stack>
      </Sign>
      {price.isError && (
        <Notice tone="warning" action={{ label: 'Réessayer', onPress: price.refetch }}>
          Impossible de joindre {store} pour afficher le prix.
        </Notice>
      )}
      <PremiumBenefits />
      <Stack gap="none">
        <Text variant="caption" color="muted" align="center">
          Renouvelé chaque mois par {store}, sauf résiliation au moins 24 heures avant l’échéance.
        </Text>
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
