import { formatMonth } from '@vtc/core/calendar/format-dates';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Quote } from '@vtc/core/quotes/quote';
import { desc } from 'drizzle-orm';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useLocalList } from '../../data/use-local-list';
import { navigate } from '../../navigation/navigate';
import { matchesSearch } from '../../sync/search';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchInput } from '../../ui/input';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { routeInWords } from '../orders/rides';
import { useProfile } from '../profile/use-profile';
import { QuoteBadge } from './quote-badge';
import { quotes } from './tables';

function QuoteRow({ quote }: { quote: Quote }): ReactNode {
  return (
    <Row
      title={quote.clientName}
      detail={`${quote.number} · ${routeInWords(quote.ride)}`}
      onPress={() => navigate('Quote', { quoteId: quote.id })}
      trailing={
        <>
          <Amount amount={quote.bill.gross} />
          <QuoteBadge quote={quote} />
        </>
      }
    />
  );
}

export function QuotesScreen(): ReactNode {
  const { timeZone } = useProfile();
  const [search, setSearch] = useState('');
  const list = useLocalList(['quotes', search], (db) =>
    db
      .select({ quote: quotes.record })
      .from(quotes)
      .where(matchesSearch(search, quotes.search))
      .orderBy(desc(quotes.issuedAt)),
  );
  const hint = search
    ? 'Cherchez un client, un lieu ou un numéro.'
    : 'Envoyez votre prix en PDF. Une fois accepté, le devis devient une course, sans rien ressaisir.';

  return (
    <Screen
      title="Devis"
      scrolls={false}
      footer={<Button label="Nouveau devis" icon={Plus} onPress={() => navigate('QuoteEditor')} />}
    >
      <SearchInput label="Rechercher un devis" value={search} onChangeText={setSearch} />
      <PagedList
        list={list}
        keyOf={({ quote }) => quote.id}
        groupOf={({ quote }) => formatMonth(dayAt(quote.issuedAt, timeZone))}
        renderItem={({ quote }) => <QuoteRow quote={quote} />}
        empty={<EmptyState icon={FilePen} title="Aucun devis" hint={hint} />}
      />
    </Screen>
  );
}
