import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onRead } from '../../http/handlers';
import type { Feature, Feeds } from '../feature';
import { listChanges } from './list-changes';

export function syncFeature(feeds: Feeds): Feature {
  return {
    handlers: [
      onRead(routes.listChanges, async (read, { query }) =>
        ok(await listChanges(read, feeds, query.after)),
      ),
    ],
  };
}
