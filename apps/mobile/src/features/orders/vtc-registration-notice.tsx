import { toProblem } from '@vtc/core/contract/problems';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { useProfile } from '../profile/use-profile';

export function VtcRegistrationNotice(): ReactNode {
  if (useProfile().vtcRegistration) return null;
  return (
    <Notice
      tone="warning"
      action={{ label: 'Saisir mon numéro', onPress: () => navigate('VtcRegistration') }}
    >
      {toProblem({ code: 'vtc_registration_missing' }).detail}
    </Notice>
  );
}
