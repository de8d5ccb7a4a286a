import { sumTotals, type TotalsAtRate } from '@vtc/core/money/totals';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { Fragment, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { AmountRow } from '../../ui/fact';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FigureSign } from './figure-sign';

interface VatFiguresProps {
  byRate: TotalsAtRate[];
  /** Whether VAT is the screen's main figure. */
  leads: boolean;
}

export function VatFigures({ byRate, leads }: VatFiguresProps): ReactNode {
  const total = { label: 'TVA collectée', amount: sumTotals(byRate).vat };
  return (
    <>
      {leads && <FigureSign {...total} caption="Exigible sur cette période" />}
      <Section title="TVA par taux">
        <Card>
          {byRate.map(({ vatRate, net, vat }) => (
            <Fragment key={vatRate}>
              <AmountRow label={`Base HT à ${formatRate(vatRate)}`} amount={net} />
              <AmountRow label={`TVA à ${formatRate(vatRate)}`} amount={vat} />
            </Fragment>
          ))}
          {byRate.length === 0 && <Text>Aucune TVA collectée sur cette période.</Text>}
          {!leads && byRate.length > 0 && <AmountRow {...total} isTotal />}
          <Text variant="caption" color="muted">
            La TVA déductible sur vos dépenses n’est pas comptée ici.
          </Text>
        </Card>
      </Section>
    </>
  );
}
