import { yearOf } from '@vtc/core/calendar/calendar-day';
import { routes } from '@vtc/core/contract/routes';
import { documentNumber } from '@vtc/core/numbering/document-number';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { FormScreen } from '../../forms/form-screen';
import { useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { useToast } from '../../ui/toast';
import { NextNumberField, NextNumberForm } from './next-number-field';
import { useToday } from './use-profile';

export function NumberingScreen(): ReactNode {
  const toast = useToast();
  const year = yearOf(useToday());
  const form = useDraftForm('profile.numbering', NextNumberForm, { nextInvoiceNumber: '' });
  const action = useServerAction(
    routes.setNextInvoiceNumber,
    (body: { nextInvoiceNumber: number }) => ({ body }),
    {
      onDone(_, { nextInvoiceNumber }) {
        toast(
          `Votre prochaine facture sera la ${documentNumber('invoice', year, nextInvoiceNumber).number}.`,
        );
        form.draft.forget();
      },
      navigateOnDone: goBack,
    },
  );
  return (
    <FormScreen title="Numérotation" form={form} action={action}>
      <NextNumberField />
    </FormScreen>
  );
}
