import { CalendarDay } from '@vtc/core/calendar/calendar-day';
import {
  ContributionRate,
  RATE_EXPECTED,
  TaxSettings,
  type TaxSettingsChanges,
} from '@vtc/core/declarations/tax-settings';
import { cents } from '@vtc/core/money/cents';
import { parseAmount } from '@vtc/core/money/parse-amount';
import { orNull } from '@vtc/core/text/text-fields';
import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';
import { z } from 'zod';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { changedFields } from '../../forms/changed-fields';
import { amountAsTyped, typedNumber } from '../../forms/typed-values';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { useToday } from '../profile/use-profile';
import { changeTaxSettingsCommand } from './commands';

// Basis points are to a percentage what cents are to euros, so both are read and written alike.
const TypedRate = typedNumber(
  (typed) => parseAmount(typed.replace('%', '')).mapErr(() => RATE_EXPECTED),
  ContributionRate,
);

const SettingsForm = TaxSettings.omit({ id: true, declaresBy: true })
  .extend({ isRecent: z.boolean(), startedOn: CalendarDay, ownRate: orNull(TypedRate) })
  .transform(
    ({ isRecent, ...fields }): TaxSettingsChanges =>
      isRecent ? fields : { ...fields, startedOn: null, hasAcre: false },
  );

export function useTaxSettingsForm(settings: TaxSettings): {
  form: DraftForm<z.input<typeof SettingsForm>, TaxSettingsChanges>;
  action: Action<TaxSettingsChanges>;
} {
  const [opened] = useState(settings);
  const today = useToday();
  const form = useDraftForm('taxSettings', SettingsForm, {
    ...pick(opened, ['hasAcre', 'paysFlatIncomeTax', 'paysChamberLevy']),
    isRecent: opened.startedOn !== null,
    startedOn: opened.startedOn ?? today,
    ownRate: opened.ownRate === null ? '' : amountAsTyped(cents(opened.ownRate)),
  });
  const action = useSave(
    (save, values: TaxSettingsChanges) =>
      save(changeTaxSettingsCommand, {
        params: { id: opened.id },
        body: changedFields(opened, values),
      }),
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
    },
  );
  return { form, action };
}
