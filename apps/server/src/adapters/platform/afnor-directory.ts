import { sirenOf } from '@vtc/core/identifiers/siret';
import { sortBy } from 'es-toolkit';
import { okAsync } from 'neverthrow';
import type { PlatformAnswer } from '../../ports/approved-platform';
import { type DirectoryLine, DirectoryPage } from './afnor-replies';
import type { AfnorService } from './afnor-service';

const PAGE_SIZE = 50;

function linesOf(
  directory: AfnorService,
  siren: string,
  ignore = 0,
): PlatformAnswer<DirectoryLine[]> {
  const search = { filters: { siren: { op: 'strict', value: siren } }, limit: PAGE_SIZE, ignore };
  return directory
    .json(DirectoryPage, '/v1/directory-line/search', search)
    .andThen(({ results, totalNumberOfResults }) => {
      const seen = ignore + results.length;
      // `limit` is only a maximum: a platform may give shorter pages.
      const hasMore =
        results.length >= PAGE_SIZE || (results.length > 0 && seen < totalNumberOfResults);
      return hasMore
        ? linesOf(directory, siren, seen).map((rest) => [...results, ...rest])
        : okAsync(results);
    });
}

/** The establishment's own address, or else the whole company's; never another establishment's. */
export function findAddress(directory: AfnorService, siret: string): PlatformAnswer<string | null> {
  return linesOf(directory, sirenOf(siret)).map((lines) => {
    // A longer address adds a routing code or a suffix, which names one department.
    const open = sortBy(
      lines.filter((line) => line.directoryLineStatus === 'Enabled'),
      [(line) => line.addressingIdentifier.length],
    );
    const chosen = open.find((line) => line.siret === siret) ?? open.find((line) => !line.siret);
    return chosen?.addressingIdentifier ?? null;
  });
}
