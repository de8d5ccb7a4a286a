import { routes } from '@vtc/core/contract/routes';
import { Invitation } from '@vtc/core/partners/partnership';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { ConnectionRequired } from '../../ui/connection-required';
import { ProblemNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/toast';

const InvitationForm = Invitation.omit({ id: true });

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const toast = useToast();
  const { control, handleSubmit, draft } = useDraftForm('invitation', InvitationForm, {
    email: '',
  });
  const invite = useServerAction(
    routes.invitePartner,
    (email: string, id) => ({ body: { id, email } }),
    {
      onDone({ status }) {
        draft.forget();
        toast(status === 'active' ? 'Vous voilà partenaires' : 'Invitation envoyée');
        onClose();
      },
    },
  );
  const send = handleSubmit(({ email }) => invite.run(email));

  return (
    <Sheet title="Inviter un confrère" onClose={onClose}>
      <TextField
        control={control}
        name="email"
        kind="email"
        label="Son adresse e-mail"
        hint="Celle de son compte. Il n’a pas besoin de Premium pour accepter."
        autoFocus
        onSubmitEditing={() => send()}
      />
      <ConnectionRequired purpose="envoyer l’invitation" />
      <ProblemNotice problem={invite.problem} />
      <Button label="Envoyer l’invitation" isPending={invite.isPending} onPress={send} />
    </Sheet>
  );
}
