import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { fromPromise, type ResultAsync } from 'neverthrow';
import type { RemoteFile } from '../ports/sharing';
import { usePorts } from '../session/contexts';
import { useToast } from '../ui/toast';

interface SharingActions {
  shareFile(file: RemoteFile): ResultAsync<void, Problem>;
  shareText(text: string): void;
  openLink(url: string): void;
}

/** The sharing port, with its failures put into French. */
export function useSharing(): SharingActions {
  const { sharing } = usePorts();
  const toast = useToast();
  const sayNoApp = (): void => toast('Aucune application de ce téléphone ne peut s’en charger.');
  return {
    shareFile: (file) =>
      fromPromise(sharing.shareFile(file), () => toProblem({ code: 'unreachable' })),
    shareText: (text) => void sharing.shareText(text).catch(sayNoApp),
    openLink: (url) => void sharing.openLink(url).catch(sayNoApp),
  };
}
