import {
  describeNumbering,
  describeRetention,
  type LegalArchive,
  SUBSCRIPTION_GOES_ON,
} from '@vtc/core/account/legal-archive';
import { accountRoutes } from '@vtc/core/contract/features/account';
import type { ReactNode } from 'react';
import { freshOnly } from '../../data/fresh-only';
import { useServerQuery } from '../../data/use-server-query';
import { navigate } from '../../navigation/navigate';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useEntitlement } from '../premium/use-premium';
import { FullCopyButton } from './full-copy-button';
import { useDeleteAccount } from './use-delete-account';

const TITLE = 'Supprimer le compte';
const IRREVERSIBLE = 'C’est définitif\u00a0: vous ne pourrez plus rien télécharger.';

function Paragraph({ title, children }: { title: string; children: string }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="strong">{title}</Text>
      <Text color="muted">{children}</Text>
    </Stack>
  );
}

function Consequences({ archive }: { archive: LegalArchive }): ReactNode {
  const deletion = useDeleteAccount();
  const numbering = describeNumbering(archive);
  // The warning stays while the entitlement is unknown.
  const mayBeSubscribed = useEntitlement().data?.subscription !== null;
  const footer = (
    <>
      <ProblemNotice problem={deletion.problem} />
      <ConfirmButton
        label="Supprimer mon compte"
        question={'Supprimer votre compte\u00a0?'}
        consequence={mayBeSubscribed ? `${IRREVERSIBLE} ${SUBSCRIPTION_GOES_ON}` : IRREVERSIBLE}
        confirmLabel="Supprimer définitivement"
        isPending={deletion.isPending}
        onConfirm={deletion.run}
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <Sign>
        <Stack gap="xs">
          <Text variant="strong">Gardez d’abord une copie</Text>
          <Text>Elle est gratuite et réunit vos factures, courses, clients et tout le reste.</Text>
        </Stack>
        <FullCopyButton variant="primary" />
      </Sign>
      <Card>
        <Paragraph title="Ce qui est effacé">
          Profil, clients, courses, devis et partenaires, sur ce téléphone comme chez nous. Vos
          appareils sont déconnectés, et les liens envoyés à vos clients ne s’ouvrent plus.
        </Paragraph>
        <Paragraph title="Ce qui reste">{describeRetention(archive)}</Paragraph>
        {numbering && <Paragraph title="Votre numérotation">{numbering}</Paragraph>}
      </Card>
      {mayBeSubscribed && (
        <Notice
          tone="warning"
          action={{ label: 'Voir mon abonnement', onPress: () => navigate('Subscription') }}
        >
          {SUBSCRIPTION_GOES_ON}
        </Notice>
      )}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const archive = useServerQuery(accountRoutes.getLegalArchive, {});
  return (
    <Loaded query={freshOnly(archive)} screenTitle={TITLE}>
      {(kept) => <Consequences archive={kept} />}
    </Loaded>
  );
}
