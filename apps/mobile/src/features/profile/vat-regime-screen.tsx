import { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatDay } from '@vtc/core/calendar/format-dates';
import { territoryRatesOn } from '@vtc/core/vat/territory-rates';
import { VatRate } from '@vtc/core/vat/vat-rate';
import { findEarlierSwitchDay } from '@vtc/core/vat/vat-regime';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSave } from '../../data/use-save';
import { CheckField, ChoiceField } from '../../forms/choice-field';
import { DayField } from '../../forms/date-fields';
import { FormScreen } from '../../forms/form-screen';
import { useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { changeVatRegimeCommand } from './commands';
import { useProfile, useToday } from './use-profile';
import { VAT_HINT, vatOptions } from './vat-options';

const RegimeForm = z.object({
  vatRate: VatRate,
  since: CalendarDay,
  isCorrection: z.boolean(),
  movesSwitch: z.boolean(),
});

/** `since` is the day to suggest, when the law sets one. */
export function VatRegimeScreen({ since }: { since?: CalendarDay }): ReactNode {
  const { address, vatRate, vatRegimes } = useProfile();
  const today = useToday();
  const initialValues = {
    vatRate: vatRate || territoryRatesOn(address.postcode, today).transport,
    since: since ?? today,
    isCorrection: false,
    movesSwitch: false,
  };
  const form = useDraftForm(`profile.vatRegime${since ?? ''}`, RegimeForm, initialValues, {
    pinnedField: 'since',
  });
  const values = RegimeForm.safeParse(form.watch()).data;
  const earlierSwitchDay =
    values && !values.isCorrection ? findEarlierSwitchDay(vatRegimes, values) : undefined;
  const action = useSave(
    (save, { isCorrection, ...change }: z.infer<typeof RegimeForm>) =>
      save(changeVatRegimeCommand, {
        body: { ...change, since: isCorrection ? null : change.since },
      }),
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
    },
  );

  const { control } = form;
  return (
    <FormScreen title="Changer de régime de TVA" form={form} action={action}>
      <ChoiceField
        control={control}
        name="vatRate"
        label="TVA sur vos courses"
        hint={VAT_HINT}
        options={vatOptions(address.postcode, today)}
      />
      {!form.watch('isCorrection') && (
        <DayField
          control={control}
          name="since"
          label="À partir des courses du"
          hint="Les courses d’avant gardent leur régime, même facturées plus tard."
        />
      )}
      {earlierSwitchDay && (
        <>
          <Notice tone="warning">{`Ce régime s’applique déjà à partir du ${formatDay(earlierSwitchDay)}.`}</Notice>
          <CheckField control={control} name="movesSwitch" label="Le reporter à la date choisie" />
        </>
      )}
      <CheckField
        control={control}
        name="isCorrection"
        label="C’est mon régime depuis le début"
        hint="Pour corriger une erreur de saisie."
      />
      <Notice>
        Une facture déjà émise ne change pas. Si elle porte sur une course concernée, ouvrez-la et
        choisissez «&nbsp;Corriger&nbsp;». Vos recettes hors application postérieures à cette date
        suivent le nouveau régime.
      </Notice>
    </FormScreen>
  );
}
