import { type ReactNode, useState } from 'react';
import { goBack } from '../../navigation/navigate';
import { useWorkspace } from '../../session/contexts';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/fact';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeStep } from './code-step';
import { useSendCode } from './use-sign-in';

export function SignInAgainScreen(): ReactNode {
  const { session, device } = useWorkspace();
  const { email } = session;
  const [isSent, setSent] = useState(false);
  const send = useSendCode(() => setSent(true));

  if (isSent) {
    return (
      <CodeStep
        email={email}
        onBack={() => setSent(false)}
        onDone={() => void device.sync()}
        navigateOnDone={goBack}
      />
    );
  }
  return (
    <Screen
      title="Se reconnecter"
      footer={
        <Button
          label="Recevoir un code"
          isPending={send.isPending}
          onPress={() => send.run({ email })}
        />
      }
    >
      <Text>
        Votre connexion a expiré. Tout ce que vous avez saisi reste sur ce téléphone, et sera envoyé
        dès votre reconnexion.
      </Text>
      <Fact label="Votre compte" value={email} />
      <ProblemNotice problem={send.problem} />
    </Screen>
  );
}
