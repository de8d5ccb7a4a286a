import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { readAs } from '../../database/driver-scope';
import { onRead } from '../../http/handlers';
import type { Feature, Feeds } from '../feature';
import { noticeDriverIsAhead } from '../recovery/notice-restore';
import { listChanges } from './list-changes';

export function syncFeature(feeds: Feeds): Feature {
  return {
    handlers: [
      onRead(routes.listChanges, async (read, { query }, context) => {
        const page = await listChanges(read, feeds, query.after);
        if (page) return ok(page);

        await noticeDriverIsAhead(context, read.driver);
        const restored = await readAs(context, read.driver.id);
        const firstPage = restored && (await listChanges(restored, feeds, query.after));
        return firstPage ? ok(firstPage) : err({ code: 'sign_in_required' });
      }),
    ],
  };
}
