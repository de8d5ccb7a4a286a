import type { ReactNode } from 'react';
import { Notice } from '../ui/notice';
import type { Draft } from './use-draft-form';

export function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  if (!draft.isResumed) return null;
  return (
    <Notice action={{ label: 'Effacer cette saisie', onPress: draft.discard }}>
      Votre dernière saisie a été reprise.
    </Notice>
  );
}
