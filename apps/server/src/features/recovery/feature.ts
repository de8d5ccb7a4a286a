import { routes } from '@vtc/core/contract/routes';
import { lt } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { confirmNumbering, getNumbering } from './confirm-numbering';
import { noticeRestore } from './notice-restore';
import { lostNumbers } from './tables';

/** A year after the documents around them have been purged. */
const LOST_NUMBERS_KEPT_YEARS = 11;

async function purgeLostNumbers({ db, clock }: Context): Promise<void> {
  const year = new Date(clock.now()).getUTCFullYear();
  await db.delete(lostNumbers).where(lt(lostNumbers.year, year - LOST_NUMBERS_KEPT_YEARS));
}

export const recoveryFeature: Feature = {
  handlers: [
    onRead(routes.getNumbering, async (read) => ok(await getNumbering(read))),
    onWrite(routes.confirmNumbering, (write, { body }) => confirmNumbering(write, body)),
  ],
  sweeps: [
    { name: 'notice-restore', every: 'minute', run: noticeRestore },
    { name: 'purge-lost-numbers', every: 'hour', run: purgeLostNumbers },
  ],
};
