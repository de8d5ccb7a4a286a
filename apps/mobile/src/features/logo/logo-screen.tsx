import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { ConnectionRequired } from '../../ui/connection-required';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LogoPreview } from './logo-preview';
import { useLogo } from './use-logo';

export function LogoScreen(): ReactNode {
  const { logo, change } = useLogo();
  const footer = (
    <>
      <ConnectionRequired purpose="changer de logo" />
      <ProblemNotice problem={change.problem} />
      <Button
        label={logo.data?.image ? 'Choisir une autre image' : 'Choisir une image'}
        isPending={change.isPending}
        onPress={() => change.run('choose')}
      />
    </>
  );

  return (
    <Screen title="Logo" footer={footer}>
      <Loaded query={logo}>
        {({ image }) =>
          image ? (
            <>
              <LogoPreview image={image} />
              <Text color="muted">
                Ce logo figure en tête de vos justificatifs, et de vos prochains devis et factures.
              </Text>
              <ConfirmButton
                label="Retirer le logo"
                question="Retirer le logo ?"
                consequence="Vos prochains documents porteront votre nom à la place. Les factures déjà émises ne changent pas."
                confirmLabel="Retirer"
                onConfirm={() => change.run('remove')}
              />
            </>
          ) : (
            <EmptyState
              icon={ImagePlus}
              title="Ajoutez votre logo"
              hint="Il figurera en tête de vos factures, devis et justificatifs. Choisissez une image PNG, JPEG ou WebP, de préférence sur fond blanc ou transparent."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
