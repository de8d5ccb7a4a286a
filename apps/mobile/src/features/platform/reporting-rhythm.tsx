import type { Frequency } from '@vtc/core/law/e-reporting';
import type { VatReturns } from '@vtc/core/platform/connection';
import { reportingFrequencies } from '@vtc/core/platform/reporting-period';
import type { ReactNode } from 'react';
import { Choice, type Option } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useProfile, useToday } from '../profile/use-profile';

const QUESTION = 'Vous déclarez la TVA';

const OPTIONS: Option<VatReturns>[] = [
  { value: 'quarterly', label: 'Chaque trimestre' },
  { value: 'monthly', label: 'Chaque mois' },
];

const EVERY: Record<Frequency, string> = {
  tenDays: 'tous les dix jours',
  month: 'chaque mois',
  twoMonths: 'tous les deux mois',
};

export function ReportingRhythm({ vatReturns }: { vatReturns: VatReturns }): ReactNode {
  const { vatRegimes } = useProfile();
  const { salesReport, paymentsReport } = reportingFrequencies(
    { vatRegimes, vatReturns },
    useToday(),
  );
  const payments =
    paymentsReport === salesReport
      ? 'avec leurs encaissements'
      : `et leurs encaissements ${EVERY[paymentsReport]}`;
  return (
    <Text variant="caption">
      Vos factures aux particuliers et aux entreprises étrangères sont déclarées{' '}
      {EVERY[salesReport]}, {payments}. Vos recettes hors application ne sont pas transmises.
    </Text>
  );
}

interface VatReturnsChoiceProps {
  value: VatReturns;
  onChange(value: VatReturns): void;
}

/** A driver under the franchise files no VAT return, and is asked nothing. */
export function VatReturnsChoice({ value, onChange }: VatReturnsChoiceProps): ReactNode {
  const chargesVat = useProfile().vatRate > 0;
  return (
    <Stack gap="sm">
      {chargesVat && <Text variant="strong">{QUESTION}</Text>}
      {chargesVat && (
        <Choice label={QUESTION} options={OPTIONS} value={value} onChange={onChange} />
      )}
      <ReportingRhythm vatReturns={value} />
    </Stack>
  );
}
