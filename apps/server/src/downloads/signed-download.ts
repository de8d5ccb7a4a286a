import type { Download, Route } from '@vtc/core/contract/route';
import { Id } from '@vtc/core/identifiers/id';
import { err } from 'neverthrow';
import { z } from 'zod';
import type { Context } from '../context';
import { type DriverRead, readAs } from '../database/driver-scope';
import type { Outcome } from '../database/write-path';
import type { Call, Handler, ServedFile } from '../http/handlers';

interface DownloadKind<Claims> {
  route: Route & { path: `${string}/:token`; access: 'public'; answer: typeof Download };
  /** What the link says about the file, such as its period. */
  claims: z.ZodType<Claims>;
  serve(read: DriverRead, claims: Claims, context: Context): Outcome<ServedFile>;
}

interface SignedDownload<Claims> {
  /** The caller has checked that the driver may have this file. */
  linkTo(read: DriverRead, claims: Claims, context: Context): Promise<string>;
  handler: Handler;
}

/** A file of one driver's, made when its short-lived link is opened. The link dies with the account. */
export function signedDownload<Claims>(kind: DownloadKind<Claims>): SignedDownload<Claims> {
  const { route, serve } = kind;
  const link = {
    purpose: route.path,
    lifetimeMinutes: 10,
    claims: z.object({ ownerId: Id, claims: kind.claims }),
  };

  return {
    async linkTo({ driver }, claims, { signer, publicUrlOf }) {
      const token = await signer.sign(link, { ownerId: driver.id, claims });
      return publicUrlOf(route.path.replace(':token', token));
    },
    handler: {
      route,
      async handle({ context, request }: Call<{ params: { token: string } }>) {
        const linked = await context.signer.verify(link, request.params.token);
        const read = linked && (await readAs(context, linked.ownerId));
        return read ? serve(read, linked.claims, context) : err({ code: 'link_expired' });
      },
    },
  };
}
