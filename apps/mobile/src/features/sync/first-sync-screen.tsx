import { countOf } from '@vtc/core/text/count-of';
import { useAtomValue, useSetAtom } from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { signOutAtom, syncStatusAtom } from '../../session/atoms';
import { usePorts, useWorkspace } from '../../session/contexts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProblemNotice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function FirstSyncScreen(): ReactNode {
  const ports = usePorts();
  const { device } = useWorkspace();
  const signOut = useSetAtom(signOutAtom);
  const { problem, progress } = useAtomValue(syncStatusAtom);

  const footer = problem && (
    <>
      <ProblemNotice problem={problem} />
      <Button label="Réessayer" onPress={device.sync} />
      <Button label="Se déconnecter" variant="link" onPress={() => signOut(ports)} />
    </>
  );
  return (
    <Screen title="Un instant" footer={footer}>
      <EmptyState
        icon={CloudDownload}
        title="Nous préparons ce téléphone"
        hint="Vos courses et vos factures s’ouvriront ensuite même sans réseau."
      />
      {progress?.total ? (
        <ProgressBar label="Téléchargement" share={progress.received / progress.total} />
      ) : null}
      {progress && (
        <Text color="muted" align="center" tabular>
          {countOf(progress.received, 'élément reçu', 'éléments reçus')}
        </Text>
      )}
    </Screen>
  );
}
