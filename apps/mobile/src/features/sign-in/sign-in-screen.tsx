import { APP_NAME } from '@vtc/core/app-name';
import { routes } from '@vtc/core/contract/routes';
import { type ReactNode, useState } from 'react';
import { TextField } from '../../forms/text-field';
import { useCheckedForm } from '../../forms/use-draft-form';
import { AppMark } from '../../ui/app-mark';
import { Button } from '../../ui/button';
import { ProblemNotice } from '../../ui/notice';
import { RouteLine } from '../../ui/route-line';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { CodeStep } from './code-step';
import { useSendCode } from './use-sign-in';

const JOURNEY = [
  'La réservation, en quelques secondes',
  'Le justificatif, même sans réseau',
  'La facture, en un geste',
];

export function SignInScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useCheckedForm(routes.sendSignInCode.body, { email: '' });
  const send = useSendCode(setSentTo);
  const submit = handleSubmit((values) => send.run(values));

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Screen
      title={APP_NAME}
      footer={<Button label="Recevoir un code" isPending={send.isPending} onPress={submit} />}
    >
      <Sign>
        <AppMark />
        <Text variant="title">Vos courses VTC, du bon de commande à la facture.</Text>
        <RouteLine places={JOURNEY} />
      </Sign>
      <TextField
        control={control}
        name="email"
        label="Adresse e-mail"
        hint={'Pas de mot de passe\u00a0: un code vous connecte, ou crée votre compte.'}
        kind="email"
        autoComplete="email"
        onSubmitEditing={submit}
      />
      <ProblemNotice problem={send.problem} />
    </Screen>
  );
}
