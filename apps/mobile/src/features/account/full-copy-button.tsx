import { accountRoutes, FULL_COPY_FILE_NAME } from '@vtc/core/contract/features/account';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useSharedDownload } from '../../data/use-shared-download';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';

export function FullCopyButton({ variant }: { variant: 'primary' | 'secondary' }): ReactNode {
  const copy = useSharedDownload({
    nameOf: () => FULL_COPY_FILE_NAME,
    linkTo: (_, session) => session.call(accountRoutes.createFullCopy, {}),
  });
  return (
    <Stack>
      <ProblemNotice problem={copy.problem} />
      {copy.isPending && (
        <ProgressBar label="Téléchargement de la copie" share={copy.percent / 100} />
      )}
      <Button
        label="Télécharger mes données"
        icon={Download}
        variant={variant}
        isPending={copy.isPending}
        onPress={copy.run}
      />
    </Stack>
  );
}
