import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

/** Shown when the connection dropped between issuing a document and syncing its record. */
export function UnsyncedDocument({ title }: { title: string }): ReactNode {
  const hint = 'Le détail s’affichera ici dès le retour du réseau. Il n’y a rien à refaire.';
  return <EmptyState icon={CloudOff} title={title} hint={hint} />;
}
