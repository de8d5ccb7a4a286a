import { yearOf } from '@vtc/core/calendar/calendar-day';
import { isUnderFranchise } from '@vtc/core/declarations/franchise-gauge';
import { CHECKED_YEAR, reliesOnEarlierFigures } from '@vtc/core/law/checked-year';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useProfile, useToday } from '../profile/use-profile';
import { FranchiseSection } from './franchise-section';
import { FranchiseWarning } from './franchise-warning';
import { PeriodToDeclare } from './period-to-declare';
import { type TaxStanding, useTaxStanding } from './use-tax-standing';
import { ceilingWording } from './wording';

function Declarations({ settings, gauge, ceilingWarning }: TaxStanding): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const isMicro = profile.legalForm === 'ME';
  const hasFranchise = isUnderFranchise(profile, today);
  const hasChargedVat = profile.vatRegimes.some(
    ({ since, vatRate }) => vatRate > 0 && (since ?? today) <= today,
  );
  const usesLegalFigures = isMicro || hasFranchise;

  return (
    <>
      {hasFranchise && <FranchiseWarning gauge={gauge} />}
      {isMicro && ceilingWarning && (
        <Notice tone="warning">{ceilingWording(ceilingWarning)}</Notice>
      )}
      {(isMicro || hasChargedVat) && (
        <PeriodToDeclare settings={settings} showsUrssaf={isMicro} showsVat={hasChargedVat} />
      )}
      {hasFranchise && <FranchiseSection gauge={gauge} startedOn={settings.startedOn} />}
      {usesLegalFigures && reliesOnEarlierFigures(today) && (
        <Notice tone="muted">
          {`Taux et seuils de ${CHECKED_YEAR}. Ceux de ${yearOf(today)} ont pu changer\u00a0: vérifiez-les sur urssaf.fr et impots.gouv.fr.`}
        </Notice>
      )}
      <Rows>
        <Row
          icon={HandCoins}
          title="Recettes hors application"
          detail="Plateformes, activité antérieure"
          onPress={() => navigate('OutsideTakings')}
        />
        <Row
          icon={BookOpen}
          title="Livre des recettes"
          detail="PDF, CSV et archive annuelle"
          onPress={() => navigate('YearlyBooks')}
        />
        {usesLegalFigures && (
          <Row
            icon={SlidersHorizontal}
            title="Ma situation"
            detail={isMicro ? 'ACRE, versement libératoire, taux' : 'Début d’activité'}
            onPress={() => navigate('TaxSettings')}
          />
        )}
      </Rows>
    </>
  );
}

export function DeclarationsScreen(): ReactNode {
  const standing = useTaxStanding();
  return (
    <Screen title="Déclarations">
      <Loaded query={standing}>{(loaded) => <Declarations {...loaded} />}</Loaded>
    </Screen>
  );
}
