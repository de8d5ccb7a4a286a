import { formatDay } from '@vtc/core/calendar/format-dates';
import type { OutsideTakings } from '@vtc/core/declarations/outside-takings';
import { desc } from 'drizzle-orm';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { outsideTakings } from './tables';

function TakingsRow({
  id,
  source,
  collectedOn,
  gross,
  alreadyDeclared,
}: OutsideTakings): ReactNode {
  const day = formatDay(collectedOn);
  return (
    <Row
      title={source}
      detail={alreadyDeclared ? `Cumul déjà déclaré au ${day}` : day}
      trailing={<Amount amount={gross} />}
      onPress={() => navigate('TakingsEditor', { takingsId: id })}
    />
  );
}

export function OutsideTakingsScreen(): ReactNode {
  const { id, record, collectedOn } = outsideTakings;
  const list = useLocalList(['outsideTakings'], (db) =>
    db.select({ id, record }).from(outsideTakings).orderBy(desc(collectedOn), id),
  );
  return (
    <Screen
      title="Recettes hors application"
      scrolls={false}
      footer={
        <Button
          label="Ajouter des recettes"
          icon={Plus}
          onPress={() => navigate('TakingsEditor')}
        />
      }
    >
      <PagedList
        list={list}
        keyOf={(row) => row.id}
        renderItem={(row) => <TakingsRow {...row.record} />}
        empty={
          <EmptyState
            icon={HandCoins}
            title="Vous roulez aussi pour une plateforme&nbsp;?"
            hint="Ajoutez chaque mois vos recettes de plateforme, ainsi que votre chiffre d’affaires d’avant l’application pour cette année et la précédente. Sans eux, vos déclarations et vos seuils seraient faux."
          />
        }
      />
    </Screen>
  );
}
