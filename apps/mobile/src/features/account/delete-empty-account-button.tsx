import type { ReactNode } from 'react';
import { ConfirmButton } from '../../ui/confirm-button';
import { ProblemNotice } from '../../ui/notice';
import { useDeleteAccount } from './use-delete-account';

/** For onboarding, where the account has no profile and the settings cannot be opened. */
export function DeleteEmptyAccountButton(): ReactNode {
  const deletion = useDeleteAccount();
  return (
    <>
      <ProblemNotice problem={deletion.problem} />
      <ConfirmButton
        variant="link"
        label="Supprimer mon compte"
        question={'Supprimer votre compte\u00a0?'}
        consequence="Votre adresse e-mail sera effacée. Vous pourrez vous réinscrire plus tard."
        confirmLabel="Supprimer définitivement"
        isPending={deletion.isPending}
        onConfirm={deletion.run}
      />
    </>
  );
}
