import { toProblem } from '@vtc/core/contract/problems';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatSiret, Siret } from '@vtc/core/identifiers/siret';
import { isOtherBusiness } from '@vtc/core/profile/change-profile';
import { companyMentionsGiven, ProfileFields } from '@vtc/core/profile/profile';
import { ne } from 'drizzle-orm';
import { pick } from 'es-toolkit/object/pick';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { amountAsTyped } from '../../forms/typed-values';
import { Loaded } from '../../ui/loaded';
import { oldestInvoices } from '../invoices/queries';
import { invoices } from '../invoices/tables';
import { BusinessFields } from './business-fields';
import { BusinessFormFields } from './business-form';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const BusinessForm = BusinessFormFields.extend({
  siret: Siret,
  tradeName: ProfileFields.shape.tradeName,
}).superRefine(companyMentionsGiven);

const TITLE = 'Entreprise';

function BusinessEditor({ isSirenLocked }: { isSirenLocked: boolean }): ReactNode {
  const profile = useProfile();
  const schema = BusinessForm.refine(
    ({ siret }) => !isSirenLocked || !isOtherBusiness(profile, siret),
    { path: ['siret'], error: toProblem({ code: 'siren_fixed_by_invoices' }).detail },
  );
  const editor = useProfileForm('business', schema, {
    ...pick(profile, ['legalName', 'legalForm', 'tradeName', 'rcsCity', 'address']),
    siret: formatSiret(profile.siret),
    phone: formatPhone(profile.phone),
    shareCapital: amountAsTyped(profile.shareCapital),
  });
  const { control } = editor.form;
  return (
    <FormScreen title={TITLE} {...editor}>
      <TextField control={control} name="siret" label="SIRET" kind="digits" />
      <BusinessFields />
      <TextField
        control={control}
        name="tradeName"
        label="Nom commercial"
        kind="name"
        placeholder="Facultatif"
      />
    </FormScreen>
  );
}

export function BusinessScreen(): ReactNode {
  const query = useLocalQuery(['first live invoice'], (db) =>
    oldestInvoices(db, ne(invoices.status, 'credited_full'), 1),
  );
  return (
    <Loaded query={query} screenTitle={TITLE}>
      {(liveInvoices) => <BusinessEditor isSirenLocked={liveInvoices.length > 0} />}
    </Loaded>
  );
}
