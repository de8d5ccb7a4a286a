import { type CalendarDay, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import { type PeriodFigures, periodFigures } from '@vtc/core/declarations/period-figures';
import type { TaxSettings } from '@vtc/core/declarations/tax-settings';
import { type ReactNode, useState } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { useSave } from '../../data/use-save';
import type { Db } from '../../sync/local-database';
import { Choice, type Option } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ProblemNotice } from '../../ui/notice';
import { PeriodStepper } from '../../ui/period-stepper';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';
import { changeTaxSettingsCommand } from './commands';
import { readRevenue } from './read-revenue';
import { UninvoicedRidesNotice } from './uninvoiced-rides-notice';
import { UrssafFigures } from './urssaf-figures';
import { VatFigures } from './vat-figures';

type Rhythm = TaxSettings['declaresBy'];

const RHYTHMS: Option<Rhythm>[] = [
  { value: 'month', label: 'Par mois' },
  { value: 'quarter', label: 'Par trimestre' },
];

interface PeriodWithFigures {
  /** Any day of the period. */
  day: CalendarDay;
  figures: PeriodFigures;
}

async function readPeriod(db: Db, day: CalendarDay, rhythm: Rhythm): Promise<PeriodWithFigures> {
  const period = periodOf(day, rhythm);
  return { day, figures: periodFigures(await readRevenue(db, period), period) };
}

/** The last closed period, which is the one due, or the current one if that has nothing to declare. */
async function readDefaultPeriod(
  db: Db,
  today: CalendarDay,
  rhythm: Rhythm,
): Promise<PeriodWithFigures> {
  const lastClosedPeriod = await readPeriod(
    db,
    shiftDay(periodOf(today, rhythm).from, { days: -1 }),
    rhythm,
  );
  const { turnover, vatByRate } = lastClosedPeriod.figures;
  return turnover !== 0 || vatByRate.length > 0 ? lastClosedPeriod : readPeriod(db, today, rhythm);
}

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
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState<CalendarDay>();
  const query = useLocalQuery(['periodFigures', selectedDay, today, settings.declaresBy], (db) =>
    selectedDay
      ? readPeriod(db, selectedDay, settings.declaresBy)
      : readDefaultPeriod(db, today, settings.declaresBy),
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
        {query.data && (
          <PeriodStepper
            unit={settings.declaresBy}
            day={selectedDay ?? query.data.day}
            onChange={setSelectedDay}
          />
        )}
      </Stack>
      <Loaded query={query}>
        {({ day, figures }) => (
          <>
            {periodOf(day, settings.declaresBy).to >= today && (
              <Text variant="caption" color="muted" align="center">
                Cette période n’est pas terminée.
              </Text>
            )}
            <UninvoicedRidesNotice period={periodOf(day, settings.declaresBy)} />
            {showsUrssaf && <UrssafFigures figures={figures} settings={settings} day={day} />}
            {showsVat && <VatFigures byRate={figures.vatByRate} leads={!showsUrssaf} />}
          </>
        )}
      </Loaded>
    </>
  );
}
