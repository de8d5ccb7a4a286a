import { routes } from '@vtc/core/contract/routes';
import type { ReactNode } from 'react';
import { useSharing } from '../../data/use-sharing';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';

export function LegalLinks(): ReactNode {
  const { serverUrl } = usePorts();
  const { openLink } = useSharing();
  return (
    <Stack gap="none">
      <Button
        label="Conditions d’utilisation"
        variant="link"
        onPress={() => openLink(serverUrl + routes.showTerms.path)}
      />
      <Button
        label="Politique de confidentialité"
        variant="link"
        onPress={() => openLink(serverUrl + routes.showPrivacyNotice.path)}
      />
    </Stack>
  );
}
