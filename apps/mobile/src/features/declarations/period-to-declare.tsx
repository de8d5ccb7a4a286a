import { periodOf } from '@vtc/core/calendar/calendar-day';
import { periodFigures } from '@vtc/core/declarations/period-figures';
import type { TaxSettings } from '@vtc/core/declarations/tax-settings';
import { type ReactNode, useState } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { useSave } from '../../data/use-save';
import { Choice, type Option } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { PeriodStepper } from '../../ui/period-stepper';
import { useToday } from '../profile/use-profile';
import { changeTaxSettingsCommand } from './commands';
import { readRevenue } from './read-revenue';
import { UrssafFigures } from './urssaf-figures';
import { VatFigures } from './vat-figures';

type Rhythm = TaxSettings['declaresBy'];

const RHYTHMS: Option<Rhythm>[] = [
  { value: 'month', label: 'Par mois' },
  { value: 'quarter', label: 'Par trimestre' },
];

interface PeriodToDeclareProps {
  settings: TaxSettings;
  showsUrssaf: boolean;
  showsVat: boolean;
}

export function PeriodToDeclare({
  settings,
  showsUrssaf,
  showsVat,
}: PeriodToDeclareProps): ReactNode {
  const [day, setDay] = useState(useToday());
  const period = periodOf(day, settings.declaresBy);
  const query = useLocalQuery(['periodFigures', period], async (db) =>
    periodFigures(await readRevenue(db, period), period),
  );
  const rhythm = useSave((save, declaresBy: Rhythm) =>
    save(changeTaxSettingsCommand, { params: { id: settings.id }, body: { declaresBy } }),
  );

  return (
    <>
      <Stack gap="sm">
        <Choice
          label="Rythme de vos déclarations"
          options={RHYTHMS}
          value={settings.declaresBy}
          onChange={rhythm.run}
        />
        <ProblemNotice problem={rhythm.problem} />
        <PeriodStepper unit={settings.declaresBy} day={day} onChange={setDay} />
      </Stack>
      <Loaded query={query}>
        {(figures) => (
          <>
            {showsUrssaf && <UrssafFigures figures={figures} settings={settings} day={day} />}
            {showsVat && <VatFigures byRate={figures.vatByRate} leads={!showsUrssaf} />}
          </>
        )}
      </Loaded>
    </>
  );
}
