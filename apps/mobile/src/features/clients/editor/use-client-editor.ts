import type { Client } from '@vtc/core/clients/client';
import { sirenOf } from '@vtc/core/identifiers/siret';
import type { Company } from '@vtc/core/lookups/company';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import type { Action } from '../../../data/use-action';
import { useSave } from '../../../data/use-save';
import { changedFields } from '../../../forms/changed-fields';
import type { DraftForm } from '../../../forms/use-draft-form';
import { useDraftForm } from '../../../forms/use-draft-form';
import type { CompanySearch } from '../../lookups/use-company';
import { useCompany } from '../../lookups/use-company';
import { changeClientCommand, createClientCommand } from '../commands';
import type { CheckedClient, TypedClient } from './client-form';
import { ClientForm, clientAsTyped } from './client-form';

interface ClientEditor {
  form: DraftForm<TypedClient, CheckedClient>;
  register: CompanySearch;
  save: Action<CheckedClient>;
}

type FormAccess = Pick<UseFormReturn<TypedClient>, 'setValue' | 'getValues'>;

function fillIn({ setValue, getValues }: FormAccess, company: Company): void {
  const options = { shouldValidate: true };
  if (company.name) setValue('name', company.name, options);
  if (company.address) setValue('address', company.address, options);
  setValue('legalForm', company.legalForm ?? '');
  const isOwnVatNumber = getValues('vatNumber').replace(/\D/g, '').endsWith(sirenOf(company.siret));
  if (!isOwnVatNumber) setValue('vatNumber', company.vatNumber ?? '', options);
}

/** Fills the form once for each new SIRET, so that the driver's own corrections stay. */
function useRegister({ control, setValue, getValues }: ClientEditor['form']): CompanySearch {
  const [category, typedSiret] = useWatch({ control, name: ['category', 'siret'] });
  const register = useCompany(category === 'frenchBusiness' ? typedSiret : '');
  const filledSiret = useRef(typedSiret.replace(/\D/g, ''));
  const { company } = register;

  useEffect(() => {
    if (!company || company.siret === filledSiret.current) return;
    filledSiret.current = company.siret;
    fillIn({ setValue, getValues }, company);
  }, [company, setValue, getValues]);
  return register;
}

export function useClientEditor(
  client: Client,
  { isNew, onSaved }: { isNew: boolean; onSaved(): void },
): ClientEditor {
  const [whenOpened] = useState(client);
  const { id, type } = whenOpened;
  const form = useDraftForm(`client.${isNew ? type : id}`, ClientForm, clientAsTyped(whenOpened));
  const register = useRegister(form);

  const saving = useSave(
    (save, fields: CheckedClient) =>
      isNew
        ? save(createClientCommand, { body: { id, ...fields } })
        : save(changeClientCommand, { params: { id }, body: changedFields(whenOpened, fields) }),
    {
      onDone: form.draft.forget,
      navigateOnDone: onSaved,
    },
  );

  function run(fields: CheckedClient): void {
    const isUnknown = register.status === 'notFound' && fields.siret !== whenOpened.siret;
    if (isUnknown) form.setFocus('siret');
    else saving.run(fields);
  }

  return { form, register, save: { ...saving, run } };
}
