import { FULL_COPY_FILE_NAME } from '@vtc/core/contract/features/account';
import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import invariant from 'tiny-invariant';
import { z } from 'zod';
import { signedDownload } from '../../downloads/signed-download';
import { createZipFile } from '../../downloads/zip';
import { onRead } from '../../http/handlers';
import { openBooks } from '../exports/books';
import { estimateBytes } from '../exports/document-entries';
import type { Feature, Feeds } from '../feature';
import { deleteAccount } from './delete-account';
import { fullCopy } from './full-copy';
import { getLegalArchive } from './get-legal-archive';

export function accountFeature(feeds: Feeds): Feature {
  const copy = signedDownload({
    route: routes.downloadFullCopy,
    claims: z.null(),
    serve: async (read, _, context) =>
      ok(createZipFile(FULL_COPY_FILE_NAME, fullCopy(read, feeds, context), context.bulkThrottle)),
  });

  return {
    handlers: [
      onRead(
        routes.createFullCopy,
        async (read, _, context) =>
          ok({
            url: await copy.linkTo(read, null, context),
            estimatedBytes: await estimateBytes(context, await openBooks(read)),
          }),
        { rateLimit: 'exportsPerDriver' },
      ),
      copy.handler,
      onRead(routes.getLegalArchive, async (read) => ok(await getLegalArchive(read))),
      {
        route: routes.deleteAccount,
        handle({ context, caller }) {
          invariant(caller, 'an account is deleted by its signed-in driver');
          return deleteAccount(context, caller.driverId);
        },
      },
    ],
  };
}
