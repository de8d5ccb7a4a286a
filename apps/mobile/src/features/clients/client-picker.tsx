import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { SearchInput } from '../../ui/input';
import { Text } from '../../ui/text';
import { ClientRow } from './client-row';
import { useClientList } from './use-clients';

const MOST_SHOWN = 20;

interface ClientPickerProps {
  onPick(clientId: string): void;
  onNew(): void;
}

export function ClientPicker({ onPick, onNew }: ClientPickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const { data: rows } = useClientList(search);
  return (
    <>
      <SearchInput label="Nom ou SIRET" value={search} onChangeText={setSearch} />
      <Button label="Nouveau client" variant="secondary" icon={Plus} onPress={onNew} />
      <Rows>
        {rows?.slice(0, MOST_SHOWN).map(({ client }) => (
          <ClientRow key={client.id} client={client} onPress={() => onPick(client.id)} />
        ))}
      </Rows>
      {rows?.length === 0 && <Text color="muted">Aucun client trouvé.</Text>}
      {rows && rows.length > MOST_SHOWN && (
        <Text color="muted">Cherchez un nom pour voir les autres clients.</Text>
      )}
    </>
  );
}
