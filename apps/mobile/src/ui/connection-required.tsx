import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { isOfflineAtom } from '../session/atoms';
import { Notice } from './notice';

/** Shown while the server is out of reach. `purpose` completes « Connexion requise pour… ». */
export function ConnectionRequired({ purpose }: { purpose: string }): ReactNode {
  return useAtomValue(isOfflineAtom) && <Notice>{`Connexion requise pour ${purpose}`}</Notice>;
}
