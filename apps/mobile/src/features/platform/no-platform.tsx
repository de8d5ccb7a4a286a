import Building2 from 'lucide-react-native/icons/building-2';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Rows } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DutySign } from './duty-sign';
import { SCREEN_TITLE } from './wording';

export function NoPlatform(): ReactNode {
  return (
    <Screen title={SCREEN_TITLE}>
      <DutySign />
      <Notice tone="warning">
        L’application n’est reliée à aucune plateforme agréée : elle ne transmet rien à votre place.
      </Notice>
      <Section title="Ce que vous devez faire">
        <Rows>
          <Row
            icon={Landmark}
            title="Choisissez une plateforme"
            detail="Elle recevra aussi les factures de vos fournisseurs. La liste est sur impots.gouv.fr."
          />
          <Row
            icon={Building2}
            title="Déposez-y vos factures destinées aux entreprises"
            detail="Vos PDF sont déjà au format Factur-X. Signalez ensuite chaque encaissement à la plateforme. Pour un client public, passez par Chorus Pro."
          />
          <Row
            icon={Users}
            title="Déclarez-y vos autres ventes"
            detail="Celles aux particuliers et aux entreprises étrangères, avec leurs encaissements."
          />
        </Rows>
      </Section>
    </Screen>
  );
}
