import { useQuery } from '@tanstack/react-query';
import { LastSequence } from '@vtc/core/contract/features/recovery';
import { toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { documentNumber } from '@vtc/core/numbering/document-number';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { valueOrThrow } from '../../data/problem-of';
import { useServerAction } from '../../data/use-server-action';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { typedWholeNumber } from '../../forms/typed-values';
import { useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { useWorkspace } from '../../session/contexts';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { type KnownNumbers, lastKnownNumber } from './last-known-number';
import { LostRecordsSection } from './lost-records';

const TITLE = 'Dernier numéro de facture';

function ConfirmNumberingForm({ year, lastSequence, lastLost }: KnownNumbers): ReactNode {
  const tooLow = toProblem({ code: 'last_number_too_low', lastSequence }).detail;
  const schema = z.object({
    lastSequence: typedWholeNumber(LastSequence.min(lastSequence, tooLow)),
  });
  const form = useDraftForm('confirm-numbering', schema, { lastSequence: String(lastSequence) });
  const action = useServerAction(
    routes.confirmNumbering,
    (typed: z.infer<typeof schema>) => ({ body: { ...typed, year, lastLost } }),
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
    },
  );
  const hint = `Pour ${documentNumber('invoice', year, 12).number}, indiquez 12. Les avoirs comptent aussi. Vérifiez dans vos envois et sur vos autres téléphones\u00a0: ce choix est définitif.`;

  return (
    <FormScreen title={TITLE} form={form} action={action} submitLabel="Confirmer">
      <Notice tone="warning">
        Après un incident, nous avons restauré une sauvegarde. Pour qu’aucun numéro de facture ne
        serve deux fois, confirmez le dernier que vous avez utilisé.
      </Notice>
      <TextField
        control={form.control}
        name="lastSequence"
        label={`Dernier numéro de ${year}`}
        hint={hint}
        kind="digits"
      />
      <LostRecordsSection />
    </FormScreen>
  );
}

export function ConfirmNumberingScreen(): ReactNode {
  const workspace = useWorkspace();
  const query = useQuery({
    queryKey: ['last known number'],
    queryFn: () => lastKnownNumber(workspace).then(valueOrThrow),
    gcTime: 0,
  });
  return (
    <Loaded query={query} screenTitle={TITLE}>
      {(numbering) => <ConfirmNumberingForm {...numbering} />}
    </Loaded>
  );
}
