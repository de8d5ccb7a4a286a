import { formatDay } from '@vtc/core/calendar/format-dates';
import { ProfileFields } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { CheckField } from '../../forms/choice-field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { replaceScreen } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';
import { vatRegimeLabel } from './vat-options';

const VatForm = ProfileFields.pick({ vatNumber: true, vatOnDebits: true });

export function VatScreen(): ReactNode {
  const { vatNumber, vatOnDebits, vatRate, vatRegimes } = useProfile();
  const editor = useProfileForm('vat', VatForm, { vatNumber, vatOnDebits });
  const { control } = editor.form;
  return (
    <FormScreen title="TVA" {...editor}>
      <Rows>
        {vatRegimes.map((regime) => (
          <Row
            key={regime.since}
            title={vatRegimeLabel(regime.vatRate)}
            detail={regime.since ? `À partir du ${formatDay(regime.since)}` : 'Depuis le début'}
          />
        ))}
      </Rows>
      <Button
        label="Changer de régime"
        variant="secondary"
        onPress={() => replaceScreen('VatRegime')}
      />
      <TextField
        control={control}
        name="vatNumber"
        label="Numéro de TVA"
        hint="Laissé vide, il est calculé depuis votre SIRET dès que vous facturez la TVA."
        kind="code"
      />
      {vatRate > 0 && (
        <CheckField
          control={control}
          name="vatOnDebits"
          label="J’ai opté pour la TVA sur les débits"
          hint="Vaut pour vos prochaines factures. Sans cette option, la TVA est due à l’encaissement."
        />
      )}
    </FormScreen>
  );
}
