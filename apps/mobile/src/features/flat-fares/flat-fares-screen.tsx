import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchInput } from '../../ui/input';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { FlatFareRow } from './flat-fare-row';
import { useFlatFareList } from './use-flat-fares';

export function FlatFaresScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const hint = search
    ? 'Cherchez un lieu ou un client.'
    : 'Fixez une fois le prix d’un trajet habituel. Il vous sera proposé à chaque nouvelle course.';
  return (
    <Screen
      title="Forfaits"
      scrolls={false}
      footer={
        <Button label="Nouveau forfait" icon={Plus} onPress={() => navigate('FlatFareEditor')} />
      }
    >
      <SearchInput label="Rechercher un forfait" value={search} onChangeText={setSearch} />
      <PagedList
        list={useFlatFareList(search)}
        keyOf={({ flatFare }) => flatFare.id}
        groupOf={({ client }) => client?.name ?? 'Tous les clients'}
        renderItem={({ flatFare }) => (
          <FlatFareRow
            flatFare={flatFare}
            onPress={() => navigate('FlatFareEditor', { flatFareId: flatFare.id })}
          />
        )}
        empty={<EmptyState icon={Tag} title="Aucun forfait" hint={hint} />}
      />
    </Screen>
  );
}
