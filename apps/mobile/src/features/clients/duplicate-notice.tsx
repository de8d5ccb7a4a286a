import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { SHARED_DETAIL_LABELS } from './client-wording';
import { type TypedIdentity, useDuplicate } from './use-duplicate';

interface DuplicateNoticeProps {
  typed: TypedIdentity;
  ownId: string;
  actionLabel: string;
  onPress(clientId: string): void;
}

/** Only a warning: two clients may well share a name or a switchboard. */
export function DuplicateNotice({
  typed,
  ownId,
  actionLabel,
  onPress,
}: DuplicateNoticeProps): ReactNode {
  const duplicate = useDuplicate(typed, ownId);
  if (!duplicate) return null;
  return (
    <Notice tone="warning" action={{ label: actionLabel, onPress: () => onPress(duplicate.of.id) }}>
      {`Doublon possible : votre client « ${duplicate.of.name} » a le même ${SHARED_DETAIL_LABELS[duplicate.shares]}.`}
    </Notice>
  );
}
