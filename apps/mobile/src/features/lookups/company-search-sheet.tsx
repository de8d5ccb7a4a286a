import { SHORTEST_SEARCH } from '@vtc/core/contract/features/lookups';
import { routes } from '@vtc/core/contract/routes';
import { formatAddress } from '@vtc/core/identifiers/address';
import { formatSiret } from '@vtc/core/identifiers/siret';
import type { Company } from '@vtc/core/lookups/company';
import { type ReactNode, useState } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { useSettled } from '../../data/use-settled';
import { Rows } from '../../ui/card';
import { SearchInput } from '../../ui/input';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface CompanySearchSheetProps {
  /** What to search for first. */
  name: string;
  onPick(company: Company): void;
  onClose(): void;
}

function Results({ text, onPick }: { text: string; onPick(company: Company): void }): ReactNode {
  const search = useServerQuery(routes.searchCompanies, { query: { text } });
  if (search.data?.companies.length === 0) {
    return <Text color="muted">Aucune entreprise de ce nom. Essayez sa raison sociale.</Text>;
  }
  return (
    <Loaded query={search}>
      {({ companies }) => (
        <Rows>
          {companies.map((company) => (
            <Row
              key={company.siret}
              title={company.name ?? formatSiret(company.siret)}
              detail={company.address && formatAddress(company.address, '\n')}
              onPress={() => onPick(company)}
            />
          ))}
        </Rows>
      )}
    </Loaded>
  );
}

export function CompanySearchSheet({ name, onPick, onClose }: CompanySearchSheetProps): ReactNode {
  const [typed, setTyped] = useState(name);
  const text = useSettled(typed.trim());
  return (
    <Sheet title="Chercher une entreprise" onClose={onClose}>
      <SearchInput label="Nom et ville" value={typed} onChangeText={setTyped} autoFocus />
      {text.length >= SHORTEST_SEARCH && <Results text={text} onPick={onPick} />}
    </Sheet>
  );
}
