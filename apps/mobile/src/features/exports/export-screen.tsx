import { ACCOUNT_LABELS, Accounts } from '@vtc/core/exports/export-request';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckField } from '../../forms/choice-field';
import { TextField } from '../../forms/text-field';
import { Button } from '../../ui/button';
import { ConnectionRequired } from '../../ui/connection-required';
import { Fold } from '../../ui/fold';
import { ProblemNotice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PremiumBadge } from '../premium/premium-badge';
import { usePremium } from '../premium/use-premium';
import { PeriodFields } from './period-fields';
import { PeriodSign } from './period-sign';
import { useExport } from './use-export';

export function ExportScreen(): ReactNode {
  const { form, period, setPeriod, zip } = useExport();
  const { control, formState } = form;
  const withFec = useWatch({ control, name: 'withFec' });
  const locked = !usePremium().isPremium && <PremiumBadge />;

  const footer = (
    <>
      {zip.problem ? (
        <ProblemNotice problem={zip.problem} />
      ) : (
        <ConnectionRequired purpose="exporter" />
      )}
      {zip.isPending && (
        <ProgressBar label="Téléchargement de l’export" share={zip.percent / 100} />
      )}
      <Button label="Exporter" icon={Share} isPending={zip.isPending} onPress={zip.run} />
    </>
  );

  return (
    <Screen title="Export comptable" actions={locked} footer={footer}>
      <PeriodFields form={form} period={period} setPeriod={setPeriod} />
      <PeriodSign period={period} />
      <Text color="muted">
        Un fichier ZIP pour votre comptable, avec les PDF, les fichiers Factur-X et le journal des
        ventes en CSV.
      </Text>
      <Section title="En option">
        <CheckField
          control={control}
          name="withPayments"
          label="Journal des encaissements"
          hint="Chaque paiement, avec sa TVA"
        />
        <CheckField
          control={control}
          name="withFec"
          label="Journal des ventes au format FEC"
          hint="À importer dans un logiciel comptable"
        />
        {(withFec || formState.errors.accounts) && (
          <Fold title="Numéros de compte" mustShow={Boolean(formState.errors.accounts)}>
            {Accounts.keyof().options.map((account) => (
              <TextField
                key={account}
                kind="code"
                control={control}
                name={`accounts.${account}`}
                label={ACCOUNT_LABELS[account]}
              />
            ))}
          </Fold>
        )}
      </Section>
    </Screen>
  );
}
