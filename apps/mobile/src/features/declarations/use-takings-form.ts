import { CalendarDay } from '@vtc/core/calendar/calendar-day';
import {
  getDefaultTakingsRate,
  type OutsideTakings,
  TakingsFields,
} from '@vtc/core/declarations/outside-takings';
import { Price } from '@vtc/core/money/price';
import { vatRegimeOn } from '@vtc/core/vat/vat-regime';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { amountAsTyped, typedAmount } from '../../forms/typed-values';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { usePorts } from '../../session/contexts';
import { useProfile, useToday } from '../profile/use-profile';
import { deleteTakingsCommand, saveTakingsCommand } from './commands';

const TakingsForm = TakingsFields.extend({ gross: typedAmount(Price) });

interface TakingsEditor {
  form: DraftForm<z.input<typeof TakingsForm>, TakingsFields>;
  /** Whether the driver charged VAT on the day that the form holds. */
  hasVat: boolean;
  submit: Action<TakingsFields>;
  remove: Action<void>;
}

export function useTakingsForm(takings: OutsideTakings | null): TakingsEditor {
  const { vatRegimes } = useProfile();
  const today = useToday();
  const { newId } = usePorts();
  const [params] = useState(() => ({ id: takings?.id ?? newId() }));
  const chargesVatOn = (day: string): boolean =>
    vatRegimeOn(vatRegimes, CalendarDay.catch(today).parse(day)).vatRate > 0;

  const schema = TakingsForm.refine(({ collectedOn }) => collectedOn <= today, {
    path: ['collectedOn'],
    error: 'La date ne peut pas dépasser aujourd’hui.',
  });
  const initialValues = {
    source: '',
    collectedOn: today,
    vatRate: getDefaultTakingsRate(vatRegimes, today),
    method: 'transfer' as const,
    alreadyDeclared: false,
    ...takings,
    reference: takings?.reference ?? '',
    gross: amountAsTyped(takings?.gross),
  };
  const form = useDraftForm(`takings.${takings?.id ?? 'new'}`, schema, initialValues, {
    pinnedField: 'collectedOn',
  });

  const collectedOn = CalendarDay.catch(today).parse(
    useWatch({ control: form.control, name: 'collectedOn' }),
  );
  const defaultRate = getDefaultTakingsRate(vatRegimes, collectedOn);
  const previousDefaultRate = useRef(defaultRate);
  const { getValues, setValue } = form;
  // The rate follows `collectedOn`, unless the driver has chosen another.
  useEffect(() => {
    if (defaultRate === previousDefaultRate.current) return;
    if (getValues('vatRate') === previousDefaultRate.current) setValue('vatRate', defaultRate);
    previousDefaultRate.current = defaultRate;
  }, [defaultRate, getValues, setValue]);

  const closeOnDone = { onDone: form.draft.forget, navigateOnDone: goBack };
  return {
    form,
    hasVat: chargesVatOn(collectedOn),
    submit: useSave((save, fields: TakingsFields) => {
      const vatRate = chargesVatOn(fields.collectedOn) ? fields.vatRate : 0;
      return save(saveTakingsCommand, { params, body: { ...fields, vatRate } });
    }, closeOnDone),
    remove: useSave((save) => save(deleteTakingsCommand, { params }), closeOnDone),
  };
}
