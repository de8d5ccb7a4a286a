import { countOf } from '@vtc/core/text/count-of';
import { useAtomValue } from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { navigate } from '../../navigation/navigate';
import { syncStatusAtom } from '../../session/atoms';
import { useWorkspace } from '../../session/contexts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LostRecordsSection } from '../recovery/lost-records';
import { RefusedChange } from './refused-change';
import { type UnsentWork, useOutbox } from './use-outbox';

const TITLE = 'Synchronisation';

function SyncStatus({ queued, refused }: UnsentWork): ReactNode {
  const { problem } = useAtomValue(syncStatusAtom);
  const sync = useAction(useWorkspace().device.sync);

  const isSignedOut = problem?.code === 'sign_in_required';
  const footer = isSignedOut ? (
    <Button label="Se reconnecter" onPress={() => navigate('SignInAgain')} />
  ) : (
    <Button label="Synchroniser" isPending={sync.isPending} onPress={sync.run} />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {problem && <Notice tone="warning">{problem.detail}</Notice>}
      {queued > 0 && (
        <Notice>
          {countOf(queued, 'modification attend', 'modifications attendent')} sur ce téléphone.
          L’envoi {isSignedOut ? 'reprendra après votre reconnexion' : 'reprend tout seul'}.
        </Notice>
      )}
      {refused.length > 0 && (
        <Section title="À vérifier">
          {refused.map((entry) => (
            <RefusedChange key={entry.position} entry={entry} />
          ))}
        </Section>
      )}
      {!problem && queued + refused.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="Tout est à jour"
          hint="Vos données sont sur ce téléphone et sur le serveur."
        />
      )}
      <LostRecordsSection />
    </Screen>
  );
}

export function SyncScreen(): ReactNode {
  return (
    <Loaded query={useOutbox()} screenTitle={TITLE}>
      {(unsentWork) => <SyncStatus {...unsentWork} />}
    </Loaded>
  );
}
