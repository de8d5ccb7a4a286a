import { routes } from '@vtc/core/contract/routes';
import type { VatReturns } from '@vtc/core/platform/connection';
import Building2 from 'lucide-react-native/icons/building-2';
import Inbox from 'lucide-react-native/icons/inbox';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Card, Rows } from '../../ui/card';
import { Notice, ProblemNotice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DutySign } from './duty-sign';
import { VatReturnsChoice } from './reporting-rhythm';
import { transmissions } from './tables';
import { SCREEN_TITLE } from './wording';

function PastTransmissionsLink(): ReactNode {
  const { data } = useLocalQuery(['transmissions', 'any'], (db) =>
    db.select({ id: transmissions.id }).from(transmissions).limit(1),
  );
  return (
    data?.[0] && (
      <>
        <Notice tone="warning">
          Ce que vous facturez et encaissez pendant l’arrêt ne sera pas transmis.
        </Notice>
        <Button
          label="Voir mes envois précédents"
          variant="secondary"
          onPress={() => navigate('PastTransmissions')}
        />
      </>
    )
  );
}

export function OptIn({ platformName }: { platformName: string }): ReactNode {
  const [vatReturns, setVatReturns] = useState<VatReturns>('quarterly');
  const connect = useServerAction(routes.connectPlatform, () => ({ body: { vatReturns } }));
  const footer = (
    <>
      <ProblemNotice problem={connect.problem} />
      <Button label="Activer la transmission" isPending={connect.isPending} onPress={connect.run} />
    </>
  );
  return (
    <Screen title={SCREEN_TITLE} footer={footer}>
      <DutySign />
      <PastTransmissionsLink />
      <Card>
        <VatReturnsChoice value={vatReturns} onChange={setVatReturns} />
      </Card>
      <Section title={`Avec ${platformName}`}>
        <Rows>
          <Row
            icon={Building2}
            title="Entreprises françaises"
            detail="Dès l’activation, chaque nouvelle facture leur est transmise, et ses encaissements sont déclarés."
          />
          <Row
            icon={Users}
            title="Particuliers"
            detail="Les impôts ne reçoivent que vos totaux par jour, sans aucun nom, à partir de la période en cours."
          />
          <Row
            icon={Inbox}
            title="Ce qui reste à votre charge"
            detail="Recevoir les factures de vos fournisseurs sur une plateforme, et déposer celles destinées à vos clients publics sur Chorus Pro."
          />
        </Rows>
      </Section>
    </Screen>
  );
}
