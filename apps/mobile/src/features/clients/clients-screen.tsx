import { searchWords } from '@vtc/core/text/search-words';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { navigate } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchInput } from '../../ui/input';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SyncIndicator } from '../sync/sync-indicator';
import { ClientRow } from './client-row';
import { useClientList } from './use-clients';

const initialOf = (name: string): string => searchWords(name)[0]?.match(/^[a-z]/)?.[0] ?? '#';

const openImport = (): void => navigate('ClientImport');

function NoClients({ isSearch }: { isSearch: boolean }): ReactNode {
  if (isSearch) {
    return (
      <EmptyState
        icon={SearchX}
        title="Aucun client trouvé"
        hint="Essayez un autre nom, un SIRET ou un numéro de téléphone."
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title="Ajoutez votre premier client"
      hint="Vous avez déjà une liste ? Reprenez-la depuis un fichier Excel ou CSV."
    >
      <Button label="Importer un fichier" variant="secondary" icon={FileUp} onPress={openImport} />
    </EmptyState>
  );
}

export function ClientsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const list = useClientList(search);
  return (
    <Screen
      title="Clients"
      scrolls={false}
      actions={
        <>
          <SyncIndicator />
          <IconButton label="Importer des clients" icon={FileUp} onPress={openImport} />
        </>
      }
      footer={
        <Button label="Nouveau client" icon={Plus} onPress={() => navigate('ClientEditor')} />
      }
    >
      <SearchInput
        label="Chercher un client"
        placeholder="Nom, SIRET ou téléphone"
        value={search}
        onChangeText={setSearch}
      />
      <PagedList
        list={list}
        scrollResetKey={search}
        keyOf={({ client }) => client.id}
        groupOf={({ client }) => initialOf(client.name)}
        renderItem={({ client }) => (
          <ClientRow client={client} onPress={() => navigate('Client', { clientId: client.id })} />
        )}
        empty={<NoClients isSearch={search !== ''} />}
      />
    </Screen>
  );
}
