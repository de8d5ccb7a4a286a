import type { TaxSettings } from '@vtc/core/declarations/tax-settings';
import { inForceOn } from '@vtc/core/law/dated';
import { CHAMBER_LEVIES } from '@vtc/core/law/micro-enterprise';
import { formatMoney } from '@vtc/core/money/format-money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckField } from '../../forms/choice-field';
import { DayField } from '../../forms/date-fields';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Loaded } from '../../ui/loaded';
import { useProfile, useToday } from '../profile/use-profile';
import { useTaxSettingsForm } from './use-tax-settings-form';
import { useTaxStanding } from './use-tax-standing';

const TITLE = 'Ma situation';

function TaxSettingsEditor({ settings }: { settings: TaxSettings }): ReactNode {
  const editor = useTaxSettingsForm(settings);
  const { control } = editor.form;
  const isRecent = useWatch({ control, name: 'isRecent' });
  const isMicro = useProfile().legalForm === 'ME';
  const { waivedUpTo } = inForceOn(CHAMBER_LEVIES, useToday());
  return (
    <FormScreen title={TITLE} {...editor}>
      <CheckField
        control={control}
        name="isRecent"
        label="J’ai débuté cette année ou l’an dernier"
        hint="Les seuils de la première année sont réduits au prorata."
      />
      {isRecent && <DayField control={control} name="startedOn" label="Début d’activité" />}
      {isRecent && isMicro && (
        <CheckField
          control={control}
          name="hasAcre"
          label="Je bénéficie de l’ACRE"
          hint="Cotisations réduites pendant le trimestre de création et les trois suivants."
        />
      )}
      {isMicro && (
        <>
          <CheckField
            control={control}
            name="paysFlatIncomeTax"
            label="J’ai choisi le versement libératoire"
            hint="L’impôt sur le revenu se paie avec les cotisations."
          />
          <CheckField
            control={control}
            name="paysChamberLevy"
            label="Je paie la taxe de chambre de métiers"
            hint={`Elle n’est pas due jusqu’à ${formatMoney(waivedUpTo)} de chiffre d’affaires par an.`}
          />
          <TextField
            control={control}
            name="ownRate"
            label="Mon taux global"
            hint="Remplace tous les autres taux, par exemple en outre-mer."
            kind="decimal"
            unit="%"
            placeholder="Facultatif"
          />
        </>
      )}
    </FormScreen>
  );
}

export function TaxSettingsScreen(): ReactNode {
  return (
    <Loaded query={useTaxStanding()} screenTitle={TITLE}>
      {({ settings }) => <TaxSettingsEditor settings={settings} />}
    </Loaded>
  );
}
