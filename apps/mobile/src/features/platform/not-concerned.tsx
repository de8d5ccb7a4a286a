import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { SCREEN_TITLE } from './wording';

export function NotConcerned(): ReactNode {
  return (
    <Screen title={SCREEN_TITLE}>
      <Sign>
        <Text variant="heading">Rien à transmettre</Text>
        <Text>
          La TVA ne s’applique ni en Guyane ni à Mayotte. Les courses que vous y faites ne passent
          donc pas par une plateforme agréée. Continuez d’envoyer vos factures en PDF.
        </Text>
      </Sign>
    </Screen>
  );
}
