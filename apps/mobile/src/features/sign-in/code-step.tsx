import { routes } from '@vtc/core/contract/routes';
import type { ReactNode } from 'react';
import { TextField } from '../../forms/text-field';
import { useCheckedForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { type SignInCallbacks, useEnterCode, useSendCode } from './use-sign-in';

interface CodeStepProps extends SignInCallbacks {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack, ...callbacks }: CodeStepProps): ReactNode {
  const toast = useToast();
  const { control, handleSubmit } = useCheckedForm(routes.signIn.body, { email, code: '' });
  const enter = useEnterCode(callbacks);
  const resend = useSendCode(() => toast('Un nouveau code vient de partir.'));
  const submit = handleSubmit((values) => enter.run(values));

  return (
    <Screen
      title="Votre code"
      onBack={onBack}
      footer={<Button label="Se connecter" isPending={enter.isPending} onPress={submit} />}
    >
      <Text color="muted">
        Nous avons envoyé un code à <Text variant="strong">{email}</Text>. Pensez à regarder dans
        vos indésirables.
      </Text>
      <TextField
        control={control}
        name="code"
        label="Code à 6 chiffres"
        kind="digits"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <ProblemNotice problem={resend.problem ?? enter.problem} />
      <Button
        label="Renvoyer un code"
        variant="link"
        isPending={resend.isPending}
        onPress={() => resend.run({ email })}
      />
    </Screen>
  );
}
