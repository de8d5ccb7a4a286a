import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { estimateContributions } from '@vtc/core/declarations/contributions';
import type { PeriodFigures } from '@vtc/core/declarations/period-figures';
import type { TaxSettings } from '@vtc/core/declarations/tax-settings';
import { sumCents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import { formatRate } from '@vtc/core/vat/vat-rate';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { AmountRow } from '../../ui/fact';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';
import { FigureSign } from './figure-sign';
import { CONTRIBUTION_LABELS } from './wording';

interface UrssafFiguresProps {
  figures: PeriodFigures;
  settings: TaxSettings;
  day: CalendarDay;
}

export function UrssafFigures({ figures, settings, day }: UrssafFiguresProps): ReactNode {
  const { postcode } = useProfile().address;
  const { turnover, outsideTurnover } = figures;
  const contributions = estimateContributions(turnover, { settings, postcode, day });
  const total = sumCents(contributions, ({ amount }) => amount);
  const outside = outsideTurnover
    ? `, dont ${formatMoney(outsideTurnover)} hors application`
    : '. Aucune recette de plateforme saisie.';
  return (
    <>
      <FigureSign
        label="À déclarer à l’URSSAF"
        amount={turnover}
        caption={`Chiffre d’affaires encaissé HT${outside}`}
      />
      <Section title="Estimation des cotisations">
        <Card>
          {contributions.map(({ kind, rate, amount }) => (
            <AmountRow
              key={kind}
              label={`${CONTRIBUTION_LABELS[kind]} (${formatRate(rate)})`}
              amount={amount}
            />
          ))}
          <AmountRow label="Total estimé" amount={total} isTotal />
          <Text variant="caption" color="muted">
            Déclarez en prestations de services (BIC). Seul le calcul de l’URSSAF fait foi.
          </Text>
        </Card>
      </Section>
    </>
  );
}
