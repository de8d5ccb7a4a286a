import { calendarDay, type DayRange, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import { exportRoutes } from '@vtc/core/contract/features/exports';
import { Accounts, ExportRequest, exportFileName } from '@vtc/core/exports/export-request';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useNote } from '../../data/use-note';
import { type SharedDownload, useSharedDownload } from '../../data/use-shared-download';
import { useCheckedForm } from '../../forms/use-draft-form';
import { navigate } from '../../navigation/navigate';
import { useToday } from '../profile/use-profile';

const PAYWALL_REASON = 'L’export comptable fait partie de Premium.';

export interface Export {
  form: UseFormReturn<z.input<typeof ExportRequest>, unknown, ExportRequest>;
  period: DayRange;
  setPeriod(period: DayRange): void;
  zip: SharedDownload;
}

/** Opens on last month, with the options of the last export. */
export function useExport(): Export {
  const lastMonth = periodOf(shiftDay(useToday(), { months: -1 }), 'month');
  const [options, rememberOptions] = useNote<Omit<ExportRequest, keyof DayRange>>('export.options');
  const form = useCheckedForm(ExportRequest, {
    accounts: Accounts.parse({}),
    ...options,
    ...lastMonth,
  });
  const selection = useWatch({
    control: form.control,
    name: ['from', 'to', 'withPayments', 'withFec'],
  });
  const [from, to] = selection;

  const zip = useSharedDownload<ExportRequest>({
    nameOf: exportFileName,
    linkTo: (body, session) => session.call(exportRoutes.createExport, { body }),
    onProblem: ({ code }) =>
      code === 'premium_required' && navigate('Paywall', { reason: PAYWALL_REASON }),
  });
  const [submittedSelection, setSubmittedSelection] = useState<typeof selection>();
  const submit = form.handleSubmit((request) => {
    setSubmittedSelection(selection);
    rememberOptions(omit(request, ['from', 'to']));
    zip.run(request);
  });
  const showsProblem =
    isEqual(submittedSelection, selection) && zip.problem?.code !== 'premium_required';

  return {
    form,
    period: { from: calendarDay(from), to: calendarDay(to) },
    setPeriod: (period) => form.reset({ ...form.getValues(), ...period }),
    zip: { ...zip, run: () => void submit(), problem: showsProblem ? zip.problem : null },
  };
}
