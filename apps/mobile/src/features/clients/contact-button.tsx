import { toProblem } from '@vtc/core/contract/problems';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import type { PickedContact } from '../../ports/contacts';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ProblemNotice } from '../../ui/notice';

export function ContactButton({ onPick }: { onPick(contact: PickedContact): void }): ReactNode {
  const { contacts } = usePorts();
  const pick = useAction(
    async () => (await contacts.pick()).mapErr(() => toProblem({ code: 'contacts_denied' })),
    {
      onDone: (contact) => contact && onPick(contact),
    },
  );
  return (
    <Stack gap="xs">
      <Button
        label="Choisir dans mes contacts"
        variant="secondary"
        icon={BookUser}
        onPress={pick.run}
      />
      <ProblemNotice problem={pick.problem} />
    </Stack>
  );
}
