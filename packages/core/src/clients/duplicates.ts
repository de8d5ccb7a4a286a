import { z } from 'zod';
import { searchWords } from '../text/search-words';
import type { Client } from './client';

/** What two records of one client have in common, the surest sign first. */
export const SharedDetail = z.enum(['siret', 'email', 'phone', 'name']);
export type SharedDetail = z.infer<typeof SharedDetail>;

export type Identity = Pick<Client, SharedDetail>;

export interface Duplicate<Known> {
  of: Known;
  shares: SharedDetail;
}

interface DuplicateFinder<Known> {
  find(candidate: Identity): Duplicate<Known> | null;
  add(client: Known): void;
}

const TITLES = new Set('m mr mme mrs mlle monsieur madame dr sa sas sasu sarl eurl'.split(' '));

/** « Mme EXEMPLE Anaïs » and « Anais Exemple » are one name. */
export const comparableName = (name: string): string =>
  searchWords(name)
    .filter((word) => !TITLES.has(word))
    .sort()
    .join(' ');

function keysOf(client: Identity): { shares: SharedDetail; key: string }[] {
  const details = { ...client, name: comparableName(client.name) || client.name };
  return SharedDetail.options
    .filter((shares) => details[shares])
    .map((shares) => ({ shares, key: `${shares}:${details[shares]}` }));
}

/** Each search takes the same time, however many clients are known. */
export function duplicateFinder<Known extends Identity>(known: Known[]): DuplicateFinder<Known> {
  const byKey = new Map<string, Known>();

  function add(client: Known): void {
    for (const { key } of keysOf(client)) if (!byKey.has(key)) byKey.set(key, client);
  }

  function find(candidate: Identity): Duplicate<Known> | null {
    for (const { shares, key } of keysOf(candidate)) {
      const match = byKey.get(key);
      // The hotels of a chain share a name and a switchboard, and are billed apart.
      const isAnotherBranch = match?.siret && candidate.siret && match.siret !== candidate.siret;
      if (match && !isAnotherBranch) return { of: match, shares };
    }
    return null;
  }

  known.forEach(add);
  return { find, add };
}
