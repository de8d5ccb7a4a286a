import { routes } from '@vtc/core/contract/routes';
import { ReferralCode } from '@vtc/core/referrals/referral';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { useServerQuery } from '../../data/use-server-query';
import { TextField } from '../../forms/text-field';
import { useCheckedForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { Notice, ProblemNotice } from '../../ui/notice';

/** Where a new driver names their referrer. It saves by itself, and vanishes when it is too late. */
export function ReferralCodeEntry(): ReactNode {
  const codeEntry = useServerQuery(routes.getReferralStanding, {}, { keep: true }).data?.codeEntry;
  const { control, handleSubmit } = useCheckedForm(routes.enterReferralCode.body, { code: '' });
  const enter = useServerAction(routes.enterReferralCode, (body: { code: string }) => ({ body }));
  const submit = handleSubmit((values) => enter.run(values));

  // A driver who types the code and goes straight on with onboarding must not lose it.
  function sendOnceComplete(typed: string): void {
    if (ReferralCode.safeParse(typed).success) enter.run({ code: typed });
  }

  if (codeEntry === 'closed') return null;
  if (codeEntry === 'entered')
    return <Notice tone="positive">Code de parrainage enregistré.</Notice>;
  return (
    <Fold title="J’ai un code de parrainage">
      <TextField
        control={control}
        name="code"
        label="Code de parrainage"
        kind="code"
        onChangeText={sendOnceComplete}
        onSubmitEditing={submit}
      />
      <ProblemNotice problem={enter.problem} />
      <Button
        label="Valider le code"
        variant="secondary"
        isPending={enter.isPending}
        onPress={submit}
      />
    </Fold>
  );
}
