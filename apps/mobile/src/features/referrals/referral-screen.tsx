import { APP_NAME } from '@vtc/core/app-name';
import { routes } from '@vtc/core/contract/routes';
import { formatReferralCode, MOST_REFERRAL_MONTHS } from '@vtc/core/referrals/referral';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { useSharing } from '../../data/use-sharing';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { usePremium } from '../premium/use-premium';
import { EarnedMonths } from './earned-months';
import { ReferralCodeEntry } from './referral-code-entry';

const invitationWith = (code: string): string =>
  `Je fais mes bons de commande et mes factures VTC avec l’application ${APP_NAME}. Mon code de parrainage, à saisir à l’inscription : ${code}`;

export function ReferralScreen(): ReactNode {
  const { isPremium, ifPremium } = usePremium();
  const { shareText } = useSharing();
  const standing = useServerQuery(routes.getReferralStanding, {}, { keep: true });
  const own = useServerQuery(routes.getReferralCode, isPremium ? {} : null, { keep: true });
  const code = own.data && formatReferralCode(own.data.code);

  const footer = code ? (
    <Button
      label="Partager mon code"
      icon={Share}
      onPress={() => shareText(invitationWith(code))}
    />
  ) : (
    <>
      <ProblemNotice problem={standing.data && own.error} />
      <Button
        label="Obtenir mon code"
        icon={isPremium ? undefined : Lock}
        isPending={own.isFetching}
        onPress={() => ifPremium('Le parrainage fait partie de Premium.', own.refetch)}
      />
    </>
  );

  return (
    <Screen title="Parrainage" footer={footer}>
      <Sign>
        {code ? (
          <Stack gap="none">
            <Text color="muted">Votre code</Text>
            <Text variant="display" selectable>
              {code}
            </Text>
          </Stack>
        ) : (
          <Text variant="title">Jusqu’à {MOST_REFERRAL_MONTHS} mois offerts</Text>
        )}
        <Text>
          Un confrère saisit votre code à son inscription. À la fin de son premier mois payé, vous
          gagnez un mois de Premium.
        </Text>
      </Sign>
      <Loaded query={standing}>{(value) => <EarnedMonths {...value} />}</Loaded>
      {standing.data && <ReferralCodeEntry />}
    </Screen>
  );
}
