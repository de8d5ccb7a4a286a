import type { Client } from '@vtc/core/clients/client';
import {
  comparableName,
  type Duplicate,
  duplicateFinder,
  type SharedDetail,
} from '@vtc/core/clients/duplicates';
import { Email } from '@vtc/core/identifiers/email';
import { Phone } from '@vtc/core/identifiers/phone';
import { Siret } from '@vtc/core/identifiers/siret';
import { and, isNull, ne, or } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import { useLocalQuery } from '../../data/use-local-query';
import { matchesSearch } from '../../sync/search';
import { clients } from './tables';

const MOST_CANDIDATES = 200;

export type TypedIdentity = Partial<Record<SharedDetail, string>>;

/** The saved client, other than `ownId`, that what is being typed seems to repeat. */
export function useDuplicate(typed: TypedIdentity, ownId: string): Duplicate<Client> | null {
  const identity = {
    name: typed.name ?? '',
    siret: Siret.safeParse(typed.siret).data ?? null,
    email: Email.safeParse(typed.email).data ?? null,
    phone: Phone.safeParse(typed.phone).data ?? null,
  };

  const { data } = useLocalQuery(['duplicate-client', identity, ownId], async (db) => {
    const details = compact([
      comparableName(identity.name),
      identity.siret,
      identity.email,
      identity.phone,
    ]);
    if (details.length === 0) return null;
    const rows = await db
      .select({ client: clients.record })
      .from(clients)
      .where(
        and(
          isNull(clients.deletedAt),
          ne(clients.id, ownId),
          or(...details.map((detail) => matchesSearch(detail, clients.search))),
        ),
      )
      .limit(MOST_CANDIDATES);
    return duplicateFinder(rows.map(({ client }) => client)).find(identity);
  });
  return data ?? null;
}
