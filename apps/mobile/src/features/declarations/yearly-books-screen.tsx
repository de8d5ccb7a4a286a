import { yearOf } from '@vtc/core/calendar/calendar-day';
import { routes } from '@vtc/core/contract/routes';
import {
  YEARLY_BOOK_FILES,
  type YearlyBook,
  yearlyBookFileName,
} from '@vtc/core/declarations/yearly-book';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useSharedDownload } from '../../data/use-shared-download';
import { Button } from '../../ui/button';
import { ConnectionRequired } from '../../ui/connection-required';
import { ProblemNotice } from '../../ui/notice';
import { PeriodStepper } from '../../ui/period-stepper';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';

function ShareButton({ label, ...book }: YearlyBook & { label: string }): ReactNode {
  const share = useSharedDownload<YearlyBook>({
    nameOf: yearlyBookFileName,
    mimeType: YEARLY_BOOK_FILES[book.kind].mimeType,
    linkTo: (body, session) => session.call(routes.linkToYearlyBook, { body }),
  });
  return (
    <>
      <Button
        label={label}
        icon={Share}
        variant={book.kind === 'receiptsPdf' ? 'primary' : 'secondary'}
        isPending={share.isPending}
        onPress={() => share.run(book)}
      />
      <ProblemNotice problem={share.problem} />
    </>
  );
}

export function YearlyBooksScreen(): ReactNode {
  const [day, setDay] = useState(useToday());
  const year = yearOf(day);
  return (
    <Screen
      title="Livre des recettes"
      footer={<ShareButton kind="receiptsPdf" year={year} label="Partager le livre en PDF" />}
    >
      <PeriodStepper unit="year" day={day} onChange={setDay} />
      <ConnectionRequired purpose="obtenir ces fichiers" />
      <Section title="Vos recettes de l’année">
        <Text color="muted">
          Chaque encaissement, par date, avec sa facture et son mode de règlement. Vos recettes de
          plateformes y figurent aussi.
        </Text>
        <ShareButton kind="receiptsCsv" year={year} label="Partager le CSV" />
      </Section>
      <Section title="Archive annuelle">
        <Text color="muted">
          Le registre scellé de vos factures, avoirs et paiements, à présenter en cas de contrôle.
          Enregistrez cette archive une fois l’année terminée, et gardez-la dix ans.
        </Text>
        <ShareButton kind="ledgerArchive" year={year} label="Partager l’archive" />
      </Section>
    </Screen>
  );
}
