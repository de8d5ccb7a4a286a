import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { navigate, openTab } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { Choice, type Option } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { SearchInput } from '../../ui/input';
import { Screen } from '../../ui/screen';
import { SyncIndicator } from '../sync/sync-indicator';
import { DocumentList } from './document-list';
import { FreeInvoicesLeft } from './free-invoices-left';
import type { InvoiceFilter } from './queries';

const FILTERS: Option<InvoiceFilter>[] = [
  { value: 'all', label: 'Toutes' },
  { value: 'toBePaid', label: 'À encaisser' },
  { value: 'overdue', label: 'En retard' },
  { value: 'paid', label: 'Payées' },
  { value: 'credited', label: 'Avoirs' },
];

const NOTHING: Record<InvoiceFilter, { title: string; hint: string }> = {
  all: { title: 'Aucune facture', hint: 'Ouvrez une course terminée pour émettre sa facture.' },
  toBePaid: { title: 'Rien à encaisser', hint: 'Aucune facture n’attend de paiement.' },
  overdue: { title: 'Aucun retard', hint: 'Aucune facture n’a dépassé son échéance.' },
  paid: { title: 'Aucune facture payée', hint: 'Ouvrez une facture pour noter son paiement.' },
  credited: { title: 'Aucun avoir', hint: 'Un avoir s’émet depuis la facture à corriger.' },
};

function NoDocuments({ filter, search }: { filter: InvoiceFilter; search: string }): ReactNode {
  if (!search.trim()) return <EmptyState icon={FileText} {...NOTHING[filter]} />;
  const hint =
    'Essayez un autre filtre, ou cherchez un client, un passager, un numéro, un montant.';
  return <EmptyState icon={SearchX} title="Aucun résultat" hint={hint} />;
}

/** The filter is a parameter of the tab, so that the dashboard's figures can set it. */
export function InvoicesScreen({ filter = 'all' }: { filter?: InvoiceFilter }): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Factures"
      scrolls={false}
      actions={
        <>
          <SyncIndicator />
          <IconButton label="Encaissements" icon={Wallet} onPress={() => navigate('Payments')} />
        </>
      }
      footer={
        <>
          <FreeInvoicesLeft />
          <Button
            label="Facture mensuelle"
            icon={CalendarRange}
            onPress={() => navigate('MonthlyInvoice')}
          />
        </>
      }
    >
      <SearchInput
        label="Rechercher une facture"
        placeholder="Client, numéro ou montant"
        value={search}
        onChangeText={setSearch}
      />
      <Choice
        label="Filtre"
        options={FILTERS}
        value={filter}
        onChange={(chosen) => openTab('Invoices', { filter: chosen })}
        layout="scroll"
      />
      <DocumentList
        filter={filter}
        search={search}
        empty={<NoDocuments filter={filter} search={search} />}
      />
    </Screen>
  );
}
