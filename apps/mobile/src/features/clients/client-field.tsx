import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useRecord } from '../../data/use-local-query';
import { Field, type FieldProps } from '../../forms/field';
import { navigate } from '../../navigation/navigate';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/choice';
import { Inline, Stack } from '../../ui/layout';
import { PickerBox } from '../../ui/picker-box';
import { Sheet } from '../../ui/sheet';
import { ClientPicker } from './client-picker';
import { QuickClientForm } from './quick-client-form';
import { clientCollection } from './tables';
import { useRecentClients } from './use-clients';

const SHEET_TITLES = { picker: 'Choisir un client', newClient: 'Nouveau client' };

/** A screen returns no value, so the editor is handed an id, and this watches for it to be saved. */
function useAwaitedClient(onCreated: (clientId: string) => void): string {
  const { newId } = usePorts();
  const [awaitedId, setAwaitedId] = useState(newId);
  const isCreated = useRecord(clientCollection, awaitedId).data?.id === awaitedId;

  useEffect(() => {
    if (!isCreated) return;
    onCreated(awaitedId);
    setAwaitedId(newId());
  }, [isCreated, awaitedId, onCreated, newId]);
  return awaitedId;
}

/** Holds a client's id, or an empty text. */
export function ClientField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [sheet, setSheet] = useState<keyof typeof SHEET_TITLES | null>(null);
  const chosen = useRecord(clientCollection, field.value).data;
  const recent = useRecentClients();
  const newCompanyId = useAwaitedClient(field.onChange);

  function pick(clientId: string): void {
    field.onChange(clientId);
    setSheet(null);
  }

  function createCompany(): void {
    setSheet(null);
    navigate('ClientEditor', { newCompanyId });
  }

  return (
    <Stack gap="xs">
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <PickerBox
          icon={UserRound}
          label={label}
          prompt={SHEET_TITLES.picker}
          value={chosen?.name}
          isInvalid={fieldState.invalid}
          onPress={() => setSheet('picker')}
        />
      </Field>
      {!field.value && (
        <Inline wrap gap="xs">
          {recent.map((client) => (
            <Chip key={client.id} label={client.name} onPress={() => pick(client.id)} />
          ))}
          <Button
            label={SHEET_TITLES.newClient}
            variant="link"
            icon={Plus}
            onPress={() => setSheet('newClient')}
          />
        </Inline>
      )}
      {sheet && (
        <Sheet title={SHEET_TITLES[sheet]} onClose={() => setSheet(null)}>
          {sheet === 'picker' ? (
            <ClientPicker onPick={pick} onNew={() => setSheet('newClient')} />
          ) : (
            <QuickClientForm onPick={pick} onCompany={createCompany} />
          )}
        </Sheet>
      )}
    </Stack>
  );
}
