import { countryName } from '@vtc/core/identifiers/country';
import { COUNTRY_NAMES } from '@vtc/core/identifiers/country-names';
import { matchesWords } from '@vtc/core/text/matches-words';
import { searchWords } from '@vtc/core/text/search-words';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Rows } from '../ui/card';
import { SearchInput } from '../ui/input';
import { PickerBox } from '../ui/picker-box';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Field, type FieldProps } from './field';

/** Offered before anything is typed. */
const FREQUENT_COUNTRIES = ['BE', 'CH', 'GB', 'DE', 'US', 'IT', 'ES', 'MC', 'LU', 'FR'];

function countriesMatching(typed: string): string[] {
  const words = searchWords(typed);
  if (words.length === 0) return FREQUENT_COUNTRIES;
  return Object.keys(COUNTRY_NAMES).filter((country) =>
    matchesWords(words, searchWords(countryName(country))),
  );
}

function Countries({ onPick }: { onPick(country: string): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const countries = countriesMatching(typed);
  return (
    <>
      <SearchInput label="Chercher un pays" value={typed} onChangeText={setTyped} />
      {countries.length === 0 && <Text color="muted">Aucun pays de ce nom en français.</Text>}
      <Rows>
        {countries.map((country) => (
          <Row key={country} title={countryName(country)} onPress={() => onPick(country)} />
        ))}
      </Rows>
    </>
  );
}

/** Holds an ISO code, or an empty text. */
export function CountryField<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
}: FieldProps<Typed, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setPicking] = useState(false);

  function pick(country: string): void {
    field.onChange(country);
    setPicking(false);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerBox
        icon={Globe}
        label={label}
        prompt="Choisir le pays"
        value={countryName(field.value)}
        isInvalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet title={label} onClose={() => setPicking(false)}>
          <Countries onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
}
