import type { Destination } from '@vtc/core/orders/route-link';
import { atom, useAtom } from 'jotai';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useId, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Field, type FieldProps } from '../../forms/field';
import { Rows } from '../../ui/card';
import { Input } from '../../ui/input';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useRoomBelow } from '../../ui/scroller';
import { usePlaceSuggestions } from './use-place-suggestions';

/**
 * The field whose suggestions are showing. Losing the focus does not hide them, as a tap on one of
 * them takes the focus before it counts as a tap.
 */
const suggestingFieldAtom = atom<string | null>(null);

function Suggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick(place: Destination): void;
}): ReactNode {
  const places = usePlaceSuggestions(typed);
  if (places.length === 0) return null;
  return (
    <Rows>
      {places.map(({ isRecent, ...place }) => (
        <Row
          key={place.address}
          icon={isRecent ? History : MapPin}
          title={place.address}
          onPress={() => onPick(place)}
        />
      ))}
    </Rows>
  );
}

/** Holds a `Destination`. Any text will do; only a picked suggestion can bring coordinates. */
export function PlaceField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { address }: Destination = field.value;
  const id = useId();
  const [suggestingField, setSuggestingField] = useAtom(suggestingFieldAtom);
  const [isFocused, setFocused] = useState(false);
  const view = useRoomBelow(isFocused);

  function focus(): void {
    setFocused(true);
    setSuggestingField(id);
  }

  function pick(place: Destination): void {
    field.onChange(place);
    setSuggestingField(null);
    Keyboard.dismiss();
  }

  return (
    <Stack ref={view} collapsable={false} gap="xs">
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <Input
          ref={field.ref}
          label={label}
          placeholder="Adresse, gare, aéroport…"
          autoCorrect={false}
          value={address}
          isInvalid={fieldState.invalid}
          onFocus={focus}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => setSuggestingField(null)}
          onChangeText={(typed) => field.onChange({ address: typed, coordinates: null })}
        />
      </Field>
      {suggestingField === id && <Suggestions typed={address} onPick={pick} />}
    </Stack>
  );
}
